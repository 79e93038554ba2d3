import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.NFA_APP_ID ?? 'org.example.nasfileaccess';
const PHOTOS_PERMISSION = 'Your photos and videos are read only to send them to your own storage device.';

const config: ExpoConfig = {
    name: 'Nas File Access',
    slug: 'nas-file-access',
    version,
    scheme: 'nasfileaccess',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        infoPlist: { NSLocalNetworkUsageDescription: 'This is needed when your server is on your home network.' },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#E0003C' },
    },
    web: { output: 'single', favicon: './assets/logo.png' },
    plugins: [
        ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, dark: { backgroundColor: '#000000' } }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
        'expo-video',
        [
            'expo-media-library',
            {
                photosPermission: PHOTOS_PERMISSION,
                savePhotosPermission: false,
                granularPermissions: ['photo', 'video'],
                // Without this, Android hands over copies with their GPS position removed.
                isAccessMediaLocationEnabled: true,
            },
        ],
        [
            'expo-image-picker',
            { photosPermission: PHOTOS_PERMISSION, cameraPermission: false, microphonePermission: false },
        ],
        'expo-background-task',
        ['expo-notifications', { enableRemoteNotifications: false }],
    ],
};

export default config;
