import { useEffect, useSyncExternalStore } from 'react';
import type { FullScreen } from './useFullScreen';

function subscribe(onChange: () => void): () => void {
    document.addEventListener('fullscreenchange', onChange);
    return () => document.removeEventListener('fullscreenchange', onChange);
}

// The whole page and not the video alone, so that the app's own controls and notices come along.
function enter(): void {
    void document.documentElement.requestFullscreen();
}

function leave(): void {
    if (document.fullscreenElement) void document.exitFullscreen();
}

export function useFullScreen(): FullScreen {
    const isOn = useSyncExternalStore(subscribe, () => Boolean(document.fullscreenElement));
    useEffect(() => leave, []);
    return { isOn, toggle: document.fullscreenEnabled ? (isOn ? leave : enter) : undefined };
}
