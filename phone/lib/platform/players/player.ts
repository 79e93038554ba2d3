export interface PlayerSource {
    uri: string;
    kind: 'file' | 'hls';
}

export interface PlayerReport {
    /** `paused` and `playing` also tell of calls, unplugged headphones and the lock screen's buttons. */
    activity: 'playing' | 'paused' | 'buffering' | 'ended' | 'broken';
    positionSec: number;
    /** Zero until known. */
    durationSec: number;
}

export type ReportListener = (report: PlayerReport) => void;

/** What songs and videos have in common. A player holds one source and never fetches another. */
export interface Player {
    load(source: PlayerSource, start: { positionSec: number; wantsPlay: boolean }): void;
    /** Stops fetching, while the next source is being found. */
    standBy(wantsPlay: boolean): void;
    play(): void;
    pause(): void;
    seekTo(positionSec: number): void;
    release(): void;
}

export interface SongLabel {
    title: string;
    artist?: string;
    album?: string;
    coverUri?: string;
}

export interface SongPlayer extends Player {
    showOnLockScreen(label: SongLabel): void;
}

export interface SongListener {
    onReport: ReportListener;
    /** The lock screen's or a headset's buttons. */
    onNext: () => void;
    onPrevious: () => void;
}

export const REPORT_INTERVAL_MS = 500;

/** Players give NaN, Infinity or a huge negative number for a time that they do not know. */
export function knownSeconds(seconds: number): number {
    return Number.isFinite(seconds) && seconds > 0 ? seconds : 0;
}
