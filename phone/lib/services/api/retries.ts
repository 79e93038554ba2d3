import { retryDelayMs } from '@nfa/common';
import { showToast } from '@/lib/platform/toast';
import { onReconnect } from '../connection';
import { Failure } from './failure';

/** Waits out a backoff. It ends early when the connection returns or the signal aborts. */
export function waitToRetry(delayMs: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        const finish = (): void => {
            clearTimeout(timer);
            stopListening();
            signal?.removeEventListener('abort', finish);
            resolve();
        };
        const timer = setTimeout(finish, signal?.aborted ? 0 : delayMs);
        const stopListening = onReconnect(finish);
        signal?.addEventListener('abort', finish);
    });
}

function toastFirstFailure({ message }: Failure, failures: number): void {
    if (failures === 1) showToast(`${message.replace(/\.$/, '')}. Trying again…`, 'error');
}

/** Runs something that the user asked for, with the three retries. */
export async function withRetries<Result>(
    attempt: () => Promise<Result>,
    signal?: AbortSignal,
    beforeRetry: (failure: Failure, failures: number) => void = toastFirstFailure,
): Promise<Result> {
    for (let failures = 1; !signal?.aborted; failures++) {
        try {
            return await attempt();
        } catch (error) {
            const delayMs = retryDelayMs(failures);
            if (!(error instanceof Failure) || !error.isPassing || delayMs === null) throw error;
            beforeRetry(error, failures);
            await waitToRetry(delayMs, signal);
        }
    }
    throw Failure.cancelled();
}
