import { photoLibrary } from '@/lib/platform/photoLibrary';

/** After a scan, changes to the library wait this many times its length, so that an iCloud sync cannot keep it busy. */
const REST_FACTOR = 5;
const LONGEST_REST_MS = 30_000;

/** Runs a scan on request and when the library changes, and never two at once. */
export class Rescans {
    readonly #scan: () => Promise<void>;
    #last: Promise<void> = Promise.resolve();
    #next: Promise<void> | undefined;
    #restsUntil = 0;
    #timer: ReturnType<typeof setTimeout> | undefined;
    #stopWatching: (() => void) | undefined;

    /** `scan` never rejects. */
    constructor(scan: () => Promise<void>) {
        this.#scan = scan;
    }

    /** Resolves after a scan that began no earlier than this call. */
    request(): Promise<void> {
        return (this.#next ??= this.#last =
            this.#last.then(async () => {
                this.#next = undefined;
                const startedAt = Date.now();
                await this.#scan();
                this.#restsUntil = Date.now() + Math.min((Date.now() - startedAt) * REST_FACTOR, LONGEST_REST_MS);
            }));
    }

    followLibrary(isWanted: boolean): void {
        if (isWanted) {
            this.#stopWatching ??= photoLibrary.watch(() => this.#requestAfterRest());
            return;
        }
        clearTimeout(this.#timer);
        this.#stopWatching?.();
        this.#stopWatching = undefined;
    }

    #requestAfterRest(): void {
        const restMs = this.#restsUntil - Date.now();
        clearTimeout(this.#timer);
        if (restMs > 0) this.#timer = setTimeout(() => void this.request(), restMs);
        else void this.request();
    }
}
