import type { Notifications } from './notifications';

// Safari on an iPhone has none.
const isOffered = 'Notification' in window;

export const notifications: Notifications = {
    async askPermission() {
        if (isOffered) await Notification.requestPermission();
    },

    show: (title, body) =>
        new Promise((resolve) => {
            if (isOffered && Notification.permission === 'granted' && document.hidden) {
                new Notification(title, { body, tag: 'backup-results' });
            }
            resolve();
        }),
};
