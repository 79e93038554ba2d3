import { createVideoPlayer as createNativePlayer, type VideoPlayer as NativePlayer } from 'expo-video';
import { AppState } from 'react-native';
import { knownSeconds, REPORT_INTERVAL_MS, type Player, type PlayerReport, type ReportListener } from './player';

// Left to itself, iOS fetches as far ahead as the link allows, on mobile data too.
const BUFFER_AHEAD_SEC = 30;

export interface VideoPlayer<Picture = NativePlayer> extends Player {
    /** What `VideoSurface` draws. */
    picture: Picture;
}

export function createVideoPlayer(onReport: ReportListener): VideoPlayer {
    const native = createNativePlayer(null);
    native.timeUpdateEventInterval = REPORT_INTERVAL_MS / 1000;
    native.bufferOptions = { preferredForwardBufferDuration: BUFFER_AHEAD_SEC };
    native.audioMixingMode = 'doNotMix';

    /** Until a source is in place, the native player's events are still about the one before. */
    let current: { isInPlace: boolean; startSec: number } | undefined;
    let wantsPlay = false;

    function activityNow(): PlayerReport['activity'] {
        if (native.status === 'error') return 'broken';
        if (native.playing) return 'playing';
        return native.status === 'readyToPlay' && !wantsPlay ? 'paused' : 'buffering';
    }

    const send = (activity: PlayerReport['activity']): void =>
        onReport({
            activity,
            positionSec: current?.isInPlace ? knownSeconds(native.currentTime) : (current?.startSec ?? 0),
            durationSec: knownSeconds(native.duration),
        });

    function report(activity = activityNow()): void {
        if (current?.isInPlace) send(activity);
    }

    function setPlaying(shouldPlay: boolean): void {
        wantsPlay = shouldPlay;
        if (shouldPlay) native.play();
        else native.pause();
    }

    const subscriptions = [
        native.addListener('timeUpdate', () => report()),
        native.addListener('statusChange', () => report()),
        native.addListener('playingChange', () => {
            // Stopping with data at hand is the system's doing: a call, or unplugged headphones.
            if (current?.isInPlace && native.status === 'readyToPlay') wantsPlay = native.playing;
            report();
        }),
        // Android also says this of an emptied player.
        native.addListener('playToEnd', () => knownSeconds(native.duration) > 0 && report('ended')),
        AppState.addEventListener('change', (state) => {
            if (state !== 'background') return;
            // The library pauses here, but says nothing if the video was still buffering.
            wantsPlay = false;
            send('paused');
        }),
    ];

    return {
        picture: native,
        load({ uri, kind }, start) {
            const loading = (current = { isInPlace: false as boolean, startSec: start.positionSec });
            wantsPlay = start.wantsPlay;
            // The library's cache stays off: it knows neither the cache limit nor accounts.
            native.replaceAsync({ uri, contentType: kind === 'hls' ? 'hls' : 'progressive', useCaching: false }).then(
                () => {
                    if (current !== loading) return;
                    loading.isInPlace = true;
                    if (loading.startSec > 0) native.currentTime = loading.startSec;
                    setPlaying(wantsPlay);
                },
                () => current === loading && send('broken'),
            );
        },
        standBy() {
            if (current) void native.replaceAsync(null);
            current = undefined;
        },
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        seekTo(positionSec) {
            if (current?.isInPlace) native.currentTime = positionSec;
            else if (current) current.startSec = positionSec;
        },
        release() {
            current = undefined;
            subscriptions.forEach((subscription) => subscription.remove());
            native.release();
        },
    };
}
