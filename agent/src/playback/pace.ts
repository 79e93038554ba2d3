const REMEMBERED_SEGMENTS = 6;
/** A device is called slow only after this long of work. */
const TRIAL_MS = 8000;

/** Whether segments are made as fast as they play. Time spent resting ahead of the player does not count. */
export class Pace {
    readonly #segmentMs: number;
    readonly #spentMs: number[] = [];
    #workingSince?: number = performance.now();

    constructor(segmentSec: number) {
        this.#segmentMs = segmentSec * 1000;
    }

    finishSegment(): void {
        this.#spentMs.push(this.#currentMs);
        this.#spentMs.splice(0, this.#spentMs.length - REMEMBERED_SEGMENTS);
        this.#workingSince = undefined;
    }

    startSegment(): void {
        this.#workingSince = performance.now();
    }

    get isTooSlow(): boolean {
        const times = this.#currentMs > this.#segmentMs ? [...this.#spentMs, this.#currentMs] : this.#spentMs;
        const totalMs = times.reduce((sum, spent) => sum + spent, 0);
        // Most must be late, so that one long wait, for a seek or a sleeping disk, is not held against the device.
        const isMostlyLate = times.filter((spent) => spent > this.#segmentMs).length > times.length / 2;
        const isBehind = totalMs > Math.max(TRIAL_MS, times.length * this.#segmentMs);
        return (isMostlyLate && isBehind) || this.#currentMs > TRIAL_MS;
    }

    get #currentMs(): number {
        return this.#workingSince === undefined ? 0 : performance.now() - this.#workingSince;
    }
}
