import type { WatchLauncher } from './launcher';

export const watchLauncher: WatchLauncher = (onDeviceId) => {
    const text = new URLSearchParams(window.location.search).get('device');
    if (text !== null) onDeviceId(text);
    return () => undefined;
};
