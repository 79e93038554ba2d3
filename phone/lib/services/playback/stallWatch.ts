/** Shorter gaps pass unheard, or are the player's own. */
const NOTICEABLE_MS = 500;
const LONG_WAIT_MS = 8_000;
const REPEATED_STALLS = 3;
const MEMORY_MS = 60_000;

/** Times a player's waits for data. One after a start or a seek is expected, and counts only when it is long. */
export class StallWatch {
    #wait: { since: number; isExpected: boolean } | null = null;
    #stallTimes: number[] = [];

    expectWait(now: number): void {
        this.#wait = { since: now, isExpected: true };
    }

    note(isBuffering: boolean, now: number): void {
        if (isBuffering) {
            this.#wait ??= { since: now, isExpected: false };
            return;
        }
        if (this.#wait?.isExpected === false && this.waitedMs(now) >= NOTICEABLE_MS) {
            this.#stallTimes = [now, ...this.#stallTimes].slice(0, REPEATED_STALLS);
        }
        this.#wait = null;
    }

    waitedMs(now: number): number {
        return this.#wait ? now - this.#wait.since : 0;
    }

    isStruggling(now: number): boolean {
        const recentStalls = this.#stallTimes.filter((time) => now - time < MEMORY_MS);
        return recentStalls.length === REPEATED_STALLS || this.waitedMs(now) >= LONG_WAIT_MS;
    }
}
