import type { WatchLauncher } from './launcher';

// Read at once, since navigation soon rewrites the address.
const text = new URLSearchParams(window.location.search).get('device');

export const watchLauncher: WatchLauncher = (onDeviceId) => {
    if (text !== null) onDeviceId(text);
    return () => undefined;
};
