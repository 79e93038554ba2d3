import type Hls from 'hls.js';
import { knownSeconds, type Player, type PlayerReport, type ReportListener } from './player';

const EVENTS = ['timeupdate', 'playing', 'pause', 'waiting', 'seeking', 'seeked', 'canplay', 'ended', 'error'];

function activityOf(element: HTMLMediaElement): PlayerReport['activity'] {
    if (element.error) return 'broken';
    if (element.ended) return 'ended';
    if (element.seeking || element.readyState < element.HAVE_CURRENT_DATA) return 'buffering';
    // A browser that lacks the picture's codec plays the sound alone, with no error.
    if (element instanceof HTMLVideoElement && element.videoWidth === 0) return 'broken';
    if (element.paused) return 'paused';
    return element.readyState < element.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

/** Chromium plays HLS itself, but wherever it is to start it first has the opening segments converted. */
function needsHlsLibrary(element: HTMLMediaElement, startSec: number): boolean {
    return 'MediaSource' in window && (startSec > 0 || !element.canPlayType('application/vnd.apple.mpegurl'));
}

/**
 * Songs and videos in a browser. The web sides of expo-audio and expo-video do not serve: between them they hide
 * errors and stalls, cannot load without playing, and have no HLS where the browser lacks it.
 */
export function createElementPlayer(element: HTMLMediaElement, onReport: ReportListener): Player {
    let loaded: { hls?: Hls } | undefined;

    const report = (activity = activityOf(element)): void =>
        onReport({ activity, positionSec: element.currentTime, durationSec: knownSeconds(element.duration) });
    for (const name of EVENTS) element.addEventListener(name, () => loaded && report());

    function play(): void {
        if (!loaded) return;
        element.play().catch((error: DOMException) => {
            // The browser wants a tap first. Its other refusals arrive as events.
            if (error.name === 'NotAllowedError') report('paused');
        });
    }

    function unload(): void {
        const hls = loaded?.hls;
        loaded = undefined;
        hls?.destroy();
        element.pause();
        element.removeAttribute('src');
        element.load();
    }

    async function attachHls(uri: string, startPosition: number): Promise<void> {
        const target = loaded;
        const { default: HlsPlayer } = await import('hls.js');
        if (!target || target !== loaded) return;
        const wantsPlay = !element.paused;
        target.hls = new HlsPlayer({ startPosition, maxMaxBufferLength: 30 });
        target.hls.on(HlsPlayer.Events.ERROR, (_event, { fatal }) => fatal && report('broken'));
        target.hls.loadSource(uri);
        target.hls.attachMedia(element);
        if (wantsPlay) play();
    }

    return {
        load({ uri, kind }, { positionSec, wantsPlay }) {
            unload();
            loaded = {};
            if (kind === 'hls' && needsHlsLibrary(element, positionSec)) {
                attachHls(uri, positionSec).catch(() => report('broken'));
            } else {
                element.src = uri;
                element.currentTime = positionSec;
            }
            if (wantsPlay) play();
        },
        standBy: unload,
        play,
        pause: () => element.pause(),
        seekTo: (positionSec) => void (element.currentTime = positionSec),
        release: unload,
    };
}
