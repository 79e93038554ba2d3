import { retryDelayMs } from '@nfa/common';
import { Failure } from './failure';
import { waitToRetry } from './retries';

const RECOVERY_INTERVAL_MS = 30_000;

/**
 * For what a screen is waiting to show: each passing failure is reported at once, and after the three retries the
 * attempts go on at a slow pace, so that the screen recovers by itself. Rejects with any other failure.
 */
export async function untilRecovered<Result>(
    attempt: () => Promise<Result>,
    onFailure: (failure: Failure) => void,
    signal: AbortSignal,
): Promise<Result> {
    for (let failures = 1; !signal.aborted; failures++) {
        try {
            return await attempt();
        } catch (error) {
            if (signal.aborted) break;
            const failure = Failure.from(error);
            if (!failure.isPassing) throw failure;
            onFailure(failure);
            await waitToRetry(retryDelayMs(failures) ?? RECOVERY_INTERVAL_MS, signal);
        }
    }
    throw Failure.cancelled();
}
