import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.NFA_APP_ID ?? 'org.example.nasfileaccess';
const PHOTOS_PERMISSION = 'Your photos and videos are read only to send them to your own storage device.';

/** Android's default of 6 MB holds neither the backup records of a large library nor the cached lists. */
export const ANDROID_RECORDS_MB = 256;

const withRoomForRecords: ConfigPlugin = (base) =>
    withGradleProperties(base, (gradle) => {
        const key = 'AsyncStorage_db_size_in_MB';
        const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
        return { ...gradle, modResults: [...others, { type: 'property', key, value: String(ANDROID_RECORDS_MB) }] };
    });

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
        // Asset ids belong to one phone, so its backup records must never be restored onto another. For a transfer
        // by cable, expo-secure-store's rules leave them out; on iOS, async-storage keeps them out of backups itself.
        allowBackup: false,
        // Libraries and the project template ask for these, and the app uses none of them.
        blockedPermissions: [
            'SYSTEM_ALERT_WINDOW',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
            'DOWNLOAD_WITHOUT_NOTIFICATION',
        ].map((name) => `android.permission.${name}`),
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
                // The Backup screen says when access is limited; iOS would also ask at every start.
                preventAutomaticLimitedAccessAlert: true,
                // Without this, Android hands over copies with their GPS position removed.
                isAccessMediaLocationEnabled: true,
            },
        ],
        [
            'expo-image-picker',
            { photosPermission: PHOTOS_PERMISSION, cameraPermission: false, microphonePermission: false },
        ],
        'expo-background-task',
        // Release builds are minified, and the PDF renderer's native half finds these classes by their names.
        ['expo-build-properties', { android: { extraProguardRules: '-keep class io.legere.pdfiumandroid.** { *; }' } }],
        ['expo-notifications', { enableRemoteNotifications: false }],
    ],
};

export default withRoomForRecords(config);
