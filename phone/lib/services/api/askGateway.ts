import { send, type Call } from './client';
import { Failure } from './failure';
import { withRetries } from './retries';

/** Sends a form. Only silence is retried: a refusal, such as a mistyped device id, is shown at once. */
export async function askGateway(call: Call, onSilence?: () => void): Promise<unknown> {
    const attempt = (): Promise<{ data: unknown } | Failure> =>
        send(call).catch((error: unknown) => {
            const failure = Failure.from(error);
            if (!['gateway_down', 'offline', 'cancelled'].includes(failure.code)) return failure;
            onSilence?.();
            throw failure;
        });
    const outcome = await withRetries(attempt, call.signal);
    if (outcome instanceof Failure) throw outcome;
    return outcome.data;
}
