import { photoLibrary } from '@/lib/platform/photoLibrary';

/** After a scan, changes to the library wait this many times its length, so that an iCloud sync cannot keep it busy. */
const REST_FACTOR = 5;
const LONGEST_REST_MS = 30_000;

/** Runs a scan on request and when the library changes, and never two at once. */
export class Rescans {
    readonly #scan: () => Promise<void>;
    readonly #onLooking: (isLooking: boolean) => void;
    #last: Promise<void> = Promise.resolve();
    #next: Promise<void> | undefined;
    #restsUntil = 0;
    #timer: ReturnType<typeof setTimeout> | undefined;
    #stopWatching: (() => void) | undefined;

    /** `scan` never rejects. `onLooking` hears when a scan falls due, and when none is due or running any more. */
    constructor(scan: () => Promise<void>, onLooking: (isLooking: boolean) => void) {
        this.#scan = scan;
        this.#onLooking = onLooking;
    }

    /** Resolves after a scan that began no earlier than this call. */
    request(): Promise<void> {
        this.#clearTimer();
        this.#onLooking(true);
        this.#next ??= this.#last.then(() => this.#run());
        return (this.#last = this.#next);
    }

    followLibrary(isWanted: boolean): void {
        if (isWanted) {
            this.#stopWatching ??= photoLibrary.watch(() => this.#requestAfterRest());
            return;
        }
        this.#clearTimer();
        this.#stopWatching?.();
        this.#stopWatching = undefined;
    }

    async #run(): Promise<void> {
        this.#next = undefined;
        const startedAt = Date.now();
        await this.#scan();
        this.#restsUntil = Date.now() + Math.min((Date.now() - startedAt) * REST_FACTOR, LONGEST_REST_MS);
        if (this.#next === undefined && this.#timer === undefined) this.#onLooking(false);
    }

    #requestAfterRest(): void {
        const restMs = this.#restsUntil - Date.now();
        if (restMs <= 0) return void this.request();
        this.#onLooking(true);
        this.#timer ??= setTimeout(() => void this.request(), Math.min(restMs, LONGEST_REST_MS));
    }

    #clearTimer(): void {
        clearTimeout(this.#timer);
        this.#timer = undefined;
    }
}
