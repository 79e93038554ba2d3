import { connectionStore } from '../connection';
import { notices } from './notices';
import { conversionStateOf, type ConversionState } from './sourceFinder';
import { StallWatch } from './stallWatch';
import type { Notice, Source } from './streamState';

const STATUS_INTERVAL_MS = 2_000;
const CUT_OFF_MS = 1_000;
const STUCK_MS = 20_000;

interface Verdict {
    /** Loading again may cure the first two. The others are the phase to halt in. */
    trouble: 'cut_off' | 'stuck' | 'stopped' | 'failed' | null;
    advice: Notice | null;
}

/** Tells why one loaded source keeps its player waiting: the link, or the device's conversion. */
export class StreamHealth {
    readonly source: Source;
    readonly stalls = new StallWatch();
    #conversion: ConversionState = 'ok';
    #nextStatusAt = 0;

    constructor(source: Source, now: number) {
        this.source = source;
        this.stalls.expectWait(now);
    }

    check(now: number): Verdict {
        const waitedMs = this.stalls.waitedMs(now);
        const isStruggling = this.stalls.isStruggling(now);
        const isInDoubt = isStruggling || waitedMs >= STATUS_INTERVAL_MS || this.#conversion !== 'ok';
        if (isInDoubt && now >= this.#nextStatusAt) void this.#askStatus();

        const { playback } = this.source;
        const isStuck = waitedMs >= (this.#conversion === 'lost' ? CUT_OFF_MS : STUCK_MS);
        if (!playback) return { trouble: isStuck ? 'stuck' : null, advice: null };
        if (waitedMs >= CUT_OFF_MS && connectionStore.getState().network === 'offline') {
            return { trouble: 'cut_off', advice: null };
        }
        if (this.#conversion === 'failed') return { trouble: 'failed', advice: notices.unplayable() };
        if (this.#conversion === 'too_slow') {
            return { trouble: isStuck ? 'stopped' : null, advice: notices.notConverted('too_slow', playback) };
        }
        return { trouble: isStuck ? 'stuck' : null, advice: isStruggling ? notices.stalling() : null };
    }

    async #askStatus(): Promise<void> {
        this.#nextStatusAt = Infinity;
        this.#conversion = await conversionStateOf(this.source);
        this.#nextStatusAt = Date.now() + STATUS_INTERVAL_MS;
    }
}
