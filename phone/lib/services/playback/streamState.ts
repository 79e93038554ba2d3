import type { Playback, StreamQuality } from '@nfa/common';
import type { PlayerSource } from '@/lib/platform/players/player';

export interface Source extends PlayerSource {
    /** The device's answer, or null for a saved or cached copy. */
    playback: Playback | null;
}

/** Something to tell the user, with the one thing that they can do about it. */
export interface Notice {
    message: string;
    offer?:
        { kind: 'retry' } | { kind: 'quality'; quality: StreamQuality } | { kind: 'original' | 'openIn'; size: number };
}

export interface StreamState {
    /**
     * `waiting` is for the connection, and ends by itself. `stopped` is for the user, who has a notice to answer.
     * `failed` is the fault of this one file, so a queue moves on.
     */
    phase: 'buffering' | 'ready' | 'waiting' | 'stopped' | 'failed' | 'ended';
    wantsPlay: boolean;
    positionSec: number;
    /** Zero until known. */
    durationSec: number;
    /** The latest that was loaded. */
    source: Source | null;
    notice: Notice | null;
}
