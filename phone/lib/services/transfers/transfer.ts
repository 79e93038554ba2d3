import { REQUEST_TIMEOUT_MS } from '@nfa/common';
import { onSuspension } from '@/lib/platform/foreground';
import { send } from '../api/client';
import { Failure } from '../api/failure';
import { recheckNetwork } from '../connection';

/** What a native request needs in order to obey the queue. */
export interface Carriage {
    signal: AbortSignal;
    wifiOnly: boolean;
    /** Call whenever bytes move. */
    noteProgress: () => void;
}

interface TransferOptions {
    deviceId: string;
    signal: AbortSignal;
    isWifiOnly: () => boolean;
    onAccepted: () => void;
}

/** One attempt at one task. */
export class Transfer {
    /** Aborts when the task is removed, the sign-in ends, or the network no longer allows the task. */
    readonly signal: AbortSignal;
    readonly #options: TransferOptions;

    constructor(options: TransferOptions) {
        this.signal = options.signal;
        this.#options = options;
    }

    /** Throws unless the task may use the network as it is right now. */
    async confirmNetwork(): Promise<void> {
        // The queue hears of a change at once, and aborts the signal.
        if (this.#options.isWifiOnly()) await recheckNetwork();
        if (this.signal.aborted) throw Failure.cancelled();
    }

    /**
     * Runs one request that carries file bytes, under the Wi-Fi rule and the stall watchdog.
     * The request throws a `Failure` for a refusal; any other error means that no answer came.
     * `graceMs` is how much longer than usual it may be silent.
     */
    async carry<Result>(request: (carriage: Carriage) => Promise<Result>, graceMs = 0): Promise<Result> {
        await this.confirmNetwork();
        const controller = new AbortController();
        const stop = (): void => controller.abort();
        let watchdog: ReturnType<typeof setTimeout> | undefined = setTimeout(stop, REQUEST_TIMEOUT_MS + graceMs);
        const noteProgress = (): void => {
            clearTimeout(watchdog);
            watchdog &&= setTimeout(stop, REQUEST_TIMEOUT_MS + graceMs);
        };
        let wasSuspended = false;
        const stopWatchingApp = onSuspension(() => (wasSuspended = true));
        this.signal.addEventListener('abort', stop);
        try {
            if (this.signal.aborted) throw Failure.cancelled();
            const wifiOnly = this.#options.isWifiOnly();
            const result = await request({ signal: controller.signal, wifiOnly, noteProgress });
            this.#options.onAccepted();
            return result;
        } catch (error) {
            if (this.signal.aborted) throw Failure.cancelled();
            const hasStalled = controller.signal.aborted;
            if (error instanceof Failure && !hasStalled) throw error;
            if (wasSuspended) throw Failure.ofOutage('offline');
            // If the device is out of reach this throws, and the queue holds. Otherwise the fault is this task's.
            await send({ deviceId: this.#options.deviceId, route: '/status', signal: this.signal });
            throw new Failure('internal', hasStalled ? 'The transfer stalled' : 'The transfer broke off');
        } finally {
            clearTimeout(watchdog);
            watchdog = undefined;
            stopWatchingApp();
            this.signal.removeEventListener('abort', stop);
        }
    }
}
