import { createElementPlayer } from './elementPlayer';
import type { ReportListener } from './player';
import type { VideoPlayer } from './videoPlayer';

export function createVideoPlayer(onReport: ReportListener): VideoPlayer<HTMLVideoElement> {
    const element = document.createElement('video');
    element.playsInline = true;
    element.preload = 'auto';
    Object.assign(element.style, { width: '100%', height: '100%' });
    return { ...createElementPlayer(element, onReport), picture: element };
}
