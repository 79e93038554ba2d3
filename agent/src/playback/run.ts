import type { Conversion } from './conversion.ts';
import type { SegmentSource } from './ffmpegSegments.ts';
import { Pace } from './pace.ts';

/** Waiting for one more segment of a run under way is about as quick as starting another. */
const REACH_SEGMENTS = 1;

/** One ffmpeg, working forward from one point of a file. */
export class Run {
    readonly conversion: Conversion;
    readonly pace: Pace;
    /** The segment that it makes next. */
    next: number;
    /** The last segment worth making before anyone asks for it. */
    horizon = 0;
    usedAt = performance.now();
    readonly #stopping = new AbortController();
    #wake?: () => void;

    constructor(conversion: Conversion, first: number) {
        this.conversion = conversion;
        this.pace = new Pace(conversion.segmentSec);
        this.next = first;
    }

    get isStopping(): boolean {
        return this.#stopping.signal.aborted;
    }

    isAboutToMake({ key }: Conversion, index: number): boolean {
        const ahead = index - this.next;
        return key === this.conversion.key && !this.isStopping && ahead >= 0 && ahead <= REACH_SEGMENTS;
    }

    /** Rests after each segment until `proceed` is called. Settles when the process has gone. */
    async work(source: SegmentSource, deliver: (index: number, segment: Buffer) => void): Promise<void> {
        try {
            for await (const segment of source(this.conversion, this.next, this.#stopping.signal)) {
                if (this.isStopping) return;
                this.pace.finishSegment();
                const woken = new Promise<void>((resolve) => (this.#wake = resolve));
                deliver(this.next++, segment);
                if (this.next === this.conversion.segmentCount) return;
                await woken;
                this.pace.startSegment();
            }
        } catch (error) {
            if (!this.isStopping) throw error;
        }
    }

    proceed(): void {
        this.#wake?.();
    }

    stop(): void {
        this.#stopping.abort();
        this.proceed();
    }
}
