import { MIB } from '@nfa/common';
import { LRUCache } from 'lru-cache';
import type { Conversion } from './conversion.ts';
import type { SegmentSource } from './ffmpegSegments.ts';
import { Run } from './run.ts';

export const MAX_RUNS = 4;
const KEPT_BYTES = 48 * MIB;
const KEPT_MS = 10 * 60_000;
const IDLE_MS = 8000;
const FAILURE_KEPT_MS = 20_000;
/** Sound is so cheap that most songs are converted in one run. */
const AHEAD_SEC = { video: 30, audio: 300 };

interface Wait {
    conversion: Conversion;
    index: number;
    resolve: (segment: Buffer) => void;
    reject: (error: unknown) => void;
}

function keyOf(conversion: Conversion, index: number): string {
    return `${conversion.key}/${index}`;
}

/**
 * Decides which runs of ffmpeg exist and which may work. It follows requests, not viewers: two people at different
 * points of a film get a run each.
 */
export class Converter {
    readonly #source: SegmentSource;
    readonly #runs = new Set<Run>();
    /** In order of arrival. */
    readonly #waits = new Set<Wait>();
    readonly #segments = new LRUCache<string, Buffer>({
        maxSize: KEPT_BYTES,
        sizeCalculation: ({ length }) => length,
        ttl: KEPT_MS,
        ttlAutopurge: true,
    });
    /** By segment where a run broke off, and also by conversion once a player has met that. */
    readonly #failures = new LRUCache<string, Error>({ max: 200, ttl: FAILURE_KEPT_MS });
    #idleCheck?: NodeJS.Timeout;

    constructor(source: SegmentSource) {
        this.#source = source;
    }

    async segment(conversion: Conversion, index: number, signal: AbortSignal): Promise<Buffer> {
        const segment = this.#segments.get(keyOf(conversion, index)) ?? (await this.#wait(conversion, index, signal));
        this.workAhead(conversion, index);
        return segment;
    }

    /** Has what follows `index` made, as far as that takes nothing from a player that is waiting. */
    workAhead(conversion: Conversion, index: number): void {
        const ahead = Math.ceil(AHEAD_SEC[conversion.facts.video ? 'video' : 'audio'] / conversion.segmentSec);
        let gap = index;
        while (this.#segments.has(keyOf(conversion, gap))) gap++;
        if (gap >= conversion.segmentCount || this.#failures.has(keyOf(conversion, gap))) return;

        const isRunningLow = gap - index < ahead / 2;
        const run = this.#runFor(conversion, gap) ?? (isRunningLow ? this.#startIfRoom(conversion, gap) : undefined);
        if (!run) return;
        run.horizon = Math.max(run.horizon, index + ahead);
        run.usedAt = performance.now();
        this.#schedule();
    }

    isTooSlow({ key }: Conversion): boolean {
        return this.#runs.values().some((run) => run.conversion.key === key && !run.isStopping && run.pace.isTooSlow);
    }

    failureOf({ key }: Conversion): Error | undefined {
        return this.#failures.get(key);
    }

    /** Ends a conversion's runs as soon as no request waits on them. Another viewer's next request starts a new one. */
    release(key: string): void {
        for (const run of this.#runs) if (run.conversion.key === key) run.usedAt = -Infinity;
        this.#schedule();
    }

    close(): void {
        clearTimeout(this.#idleCheck);
        for (const wait of this.#waits) wait.reject(new Error('The agent is stopping'));
        this.#waits.clear();
        for (const run of this.#runs) run.stop();
    }

    #wait(conversion: Conversion, index: number, signal: AbortSignal): Promise<Buffer> {
        signal.throwIfAborted();
        const { promise, resolve, reject } = Promise.withResolvers<Buffer>();
        const wait = { conversion, index, resolve, reject };
        signal.addEventListener('abort', () => {
            reject(signal.reason);
            if (this.#waits.delete(wait)) this.#schedule();
        });
        this.#waits.add(wait);
        // A seek most likely leaves a run behind. Someone who only plays on ends none, or two viewers would take turns.
        if (this.#segments.has(keyOf(conversion, index - 1)) || this.#runFor(conversion, index)) this.#schedule();
        else this.release(conversion.key);
        return promise;
    }

    #runFor(conversion: Conversion, index: number): Run | undefined {
        return this.#runs.values().find((run) => run.isAboutToMake(conversion, index));
    }

    #schedule(): void {
        const awaited = [...this.#waits].map(
            ({ conversion, index }) => this.#runFor(conversion, index) ?? this.#startIfRoom(conversion, index),
        );
        const runs = [...this.#runs].sort((one, other) => one.usedAt - other.usedAt);
        let needsRoom = awaited.includes(undefined) && !runs.some((run) => run.isStopping);
        for (const run of runs) {
            if (awaited.includes(run)) run.proceed();
            else if (needsRoom || this.#isSpent(run)) {
                run.stop();
                needsRoom = false;
            } else if (awaited.length === 0 && run.next <= run.horizon) run.proceed();
        }
        clearTimeout(this.#idleCheck);
        if (runs.length > 0) this.#idleCheck = setTimeout(() => this.#schedule(), IDLE_MS / 16).unref();
    }

    #isSpent(run: Run): boolean {
        return performance.now() - run.usedAt > IDLE_MS || this.#segments.has(keyOf(run.conversion, run.next));
    }

    #startIfRoom(conversion: Conversion, first: number): Run | undefined {
        if (this.#runs.size >= MAX_RUNS) return undefined;
        const run = new Run(conversion, first);
        this.#runs.add(run);
        void run
            .work(this.#source, (index, segment) => this.#deliver(run, index, segment))
            .catch((error: Error) => this.#fail(run, error))
            .finally(() => {
                this.#runs.delete(run);
                this.#schedule();
            });
        return run;
    }

    #deliver(run: Run, index: number, segment: Buffer): void {
        const key = keyOf(run.conversion, index);
        this.#segments.set(key, segment);
        for (const wait of this.#waits) {
            if (keyOf(wait.conversion, wait.index) !== key) continue;
            this.#waits.delete(wait);
            run.usedAt = performance.now();
            wait.resolve(segment);
        }
        this.#schedule();
    }

    #fail(run: Run, error: Error): void {
        const key = keyOf(run.conversion, run.next);
        this.#failures.set(key, error);
        for (const wait of this.#waits) {
            if (keyOf(wait.conversion, wait.index) !== key) continue;
            this.#waits.delete(wait);
            this.#failures.set(run.conversion.key, error);
            wait.reject(error);
        }
    }
}
