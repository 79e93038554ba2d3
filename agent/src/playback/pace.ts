const REMEMBERED_SEGMENTS = 8;
/** Opening the file and reaching the first frame say nothing of the pace. */
const START_UP_MS = 3000;
const SHORTEST_TRIAL_MS = 5000;

/** Whether segments are made as fast as they play. Time spent resting ahead of the player does not count. */
export class Pace {
    readonly #segmentMs: number;
    #spentMs: number[] = [];
    #workingSince?: number = performance.now() + START_UP_MS;

    constructor(segmentSec: number) {
        this.#segmentMs = segmentSec * 1000;
    }

    finishSegment(): void {
        this.#spentMs = [...this.#spentMs, this.#currentMs].slice(-REMEMBERED_SEGMENTS);
        this.#workingSince = undefined;
    }

    startSegment(): void {
        this.#workingSince = performance.now();
    }

    /** Takes the segment under way as about to finish, so a near miss is not called slow. */
    get isTooSlow(): boolean {
        const totalMs = this.#spentMs.reduce((sum, spent) => sum + spent, this.#currentMs);
        return totalMs > Math.max(SHORTEST_TRIAL_MS, (this.#spentMs.length + 1) * this.#segmentMs);
    }

    get #currentMs(): number {
        return Math.max(0, performance.now() - (this.#workingSince ?? Infinity));
    }
}
