import type { Failure } from '../api/failure';
import { notices } from './notices';
import type { Approach } from './sourceFinder';
import type { Notice, Source } from './streamState';

const RETRY_INTERVAL_MS = 2_000;
/** Long enough for a tunnel. Sound that came back by itself much later would startle. */
const OUTAGE_PATIENCE_MS = 4 * 60_000;
/** Playing this long shows that the last trouble was not the file's. */
const PROOF_SEC = 2;
const ALLOWED_IN_A_ROW = { broken: 2, stuck: 1 };

/** Players do not say why they fail. This tells a bad link from a bad file by what happens on trying again. */
export class Recovery {
    approach: Approach = 'nearest';
    #inARow = { broken: 0, stuck: 0 };
    #playedSec = 0;
    #hasPlayed = false;
    #outage: { since: number; retryAt: number } | null = null;

    notePlayed(seconds: number): void {
        this.#playedSec += Math.max(0, seconds);
        if (this.#playedSec < PROOF_SEC) return;
        this.#hasPlayed = true;
        this.#inARow = { broken: 0, stuck: 0 };
        this.#outage = null;
    }

    /** Returns whether another try is worthwhile. */
    noteTrouble(trouble: 'broken' | 'stuck', { playback }: Source): boolean {
        const count = ++this.#inARow[trouble];
        this.#playedSec = 0;
        if (!playback) this.approach = 'device';
        else if (playback.kind === 'file' && count > 1) this.approach = 'converted';
        return count <= ALLOWED_IN_A_ROW[trouble];
    }

    /** The device gave no source. */
    noteRefusal(failure: Failure, now: number): { phase: 'waiting' | 'stopped' | 'failed'; notice: Notice } {
        const refused = notices.refused(failure.message);
        if (!failure.isPassing || failure.code === 'internal') return { phase: 'failed', notice: refused };
        if (this.approach === 'device' && !this.#hasPlayed) return { phase: 'failed', notice: notices.needsDevice() };

        // The outage explains whatever broke just before it.
        this.#inARow = { broken: 0, stuck: 0 };
        if (this.approach === 'converted' && this.#playedSec === 0) this.approach = 'nearest';
        this.#outage = { since: this.#outage?.since ?? now, retryAt: now + RETRY_INTERVAL_MS };
        if (now - this.#outage.since >= OUTAGE_PATIENCE_MS) return { phase: 'stopped', notice: refused };
        return { phase: 'waiting', notice: notices.waiting(failure) };
    }

    isRetryDue(now: number): boolean {
        return this.#outage !== null && now >= this.#outage.retryAt;
    }
}
