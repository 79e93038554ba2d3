import * as Linking from 'expo-linking';

/** Calls back with the device id, as written, of the link that started the app and of each later one. */
export type WatchLauncher = (onDeviceId: (text: string) => void) => () => void;

const DEVICE_LINK = /^nasfileaccess:\/+device\/([^/?#]*)/i;

export const watchLauncher: WatchLauncher = (onDeviceId) => {
    const read = (url: string | null): void => {
        const text = DEVICE_LINK.exec(url ?? '')?.[1];
        if (text !== undefined) onDeviceId(text.replaceAll('%20', ' '));
    };
    void Linking.getInitialURL().then(read);
    const subscription = Linking.addEventListener('url', ({ url }) => read(url));
    return () => subscription.remove();
};
