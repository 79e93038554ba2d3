import type { FileEntry } from '@nfa/common';
import { accountKey, records } from '../storage/records';

const VIDEOS_REMEMBERED = 200;
/** This close to either end, a video starts from its beginning. */
const EDGE_SEC = 5;

type Point = [video: string, positionSec: number];

function keyOf({ deviceId, path, size }: FileEntry): string {
    return `${deviceId} ${size} ${path}`;
}

/** Where one account left its latest videos. */
export class ResumePoints {
    readonly #rowKey: string;
    /** Latest first. */
    #points: Point[] = [];

    constructor(accountId: string) {
        this.#rowKey = accountKey(accountId, 'resumePoints');
    }

    async restore(): Promise<void> {
        this.#points = (await records.read<Point[]>(this.#rowKey).catch(() => undefined)) ?? [];
    }

    positionOf(video: FileEntry): number {
        return this.#points.find(([key]) => key === keyOf(video))?.[1] ?? 0;
    }

    note(video: FileEntry, { positionSec, durationSec }: { positionSec: number; durationSec: number }): void {
        // A video that never loaded keeps its point.
        if (durationSec === 0) return;
        const isMidway = positionSec > EDGE_SEC && positionSec < durationSec - EDGE_SEC;
        if (!isMidway && this.positionOf(video) === 0) return;
        const others = this.#points.filter(([key]) => key !== keyOf(video));
        this.#points = isMidway ? [[keyOf(video), positionSec], ...others.slice(0, VIDEOS_REMEMBERED - 1)] : others;
        // A failed write costs only the place in a video.
        records.write({ [this.#rowKey]: this.#points }).catch(() => undefined);
    }
}
