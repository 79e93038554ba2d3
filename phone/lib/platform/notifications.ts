import {
    AndroidImportance,
    getPermissionsAsync,
    requestPermissionsAsync,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export interface Notifications {
    askPermission(): Promise<void>;
    /** Replaces the one before. Shows nothing without permission, or while the app is in front. */
    show(title: string, body: string): Promise<void>;
}

const CHANNEL = 'backup-results';

export const notifications: Notifications = {
    async askPermission() {
        // Android asks the user only once a channel exists.
        if (Platform.OS === 'android') {
            await setNotificationChannelAsync(CHANNEL, { name: 'Backup results', importance: AndroidImportance.LOW });
        }
        await requestPermissionsAsync({ ios: { allowAlert: true } });
    },

    async show(title, body) {
        if (!(await getPermissionsAsync()).granted) return;
        await scheduleNotificationAsync({
            identifier: CHANNEL,
            content: { title, body, sound: false },
            trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
        });
    },
};
