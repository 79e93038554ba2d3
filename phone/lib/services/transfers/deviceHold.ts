import { retryDelayMs } from '@nfa/common';
import type { WaitReason } from './waitReason';

const LONGEST_HOLD_MS = 30_000;
/** A server that answers some requests and refuses others must not be asked in a tight loop. */
const SHORTEST_HOLD_MS = 1_000;

/** Keeps a device's tasks back while it cannot take them, and now and then lets one try. */
export class DeviceHold {
    reason: WaitReason | null = null;
    readonly #onChange: () => void;
    #holdsInARow = 0;
    #heldAt = 0;
    #timer: ReturnType<typeof setTimeout> | undefined;

    constructor(onChange: () => void) {
        this.#onChange = onChange;
    }

    /** How many tasks may run, where `usual` would without a hold. */
    allowance(usual: number): number {
        if (this.reason === null) return usual;
        return this.#timer === undefined ? 1 : 0;
    }

    begin(reason: WaitReason): void {
        this.reason = reason;
        if (this.#timer !== undefined) return;
        this.#heldAt = Date.now();
        this.#tryAfter(retryDelayMs(++this.#holdsInARow) ?? LONGEST_HOLD_MS);
    }

    /** There is cause to think that the device is back. */
    shorten(): void {
        if (this.#timer === undefined) return;
        this.#tryAfter(Math.min(this.#heldAt + SHORTEST_HOLD_MS - Date.now(), SHORTEST_HOLD_MS));
    }

    /** The device took something. That ends a trial, but not a hold that another task has just begun. */
    noteSuccess(): void {
        if (this.reason === null || this.#timer !== undefined) return;
        this.end();
        this.#onChange();
    }

    allowTrial(): void {
        clearTimeout(this.#timer);
        this.#timer = undefined;
    }

    end(): void {
        this.allowTrial();
        this.reason = null;
        this.#holdsInARow = 0;
    }

    #tryAfter(delayMs: number): void {
        this.allowTrial();
        if (delayMs > 0) this.#timer = setTimeout(() => this.#tryAfter(0), delayMs);
        else this.#onChange();
    }
}
