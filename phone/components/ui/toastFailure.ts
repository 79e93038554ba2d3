import { showToast } from '@/lib/platform/toast';
import { Failure } from '@/lib/services/api/failure';

/** Lets something that a tap started run on, and says so if it fails. */
export function toastFailure(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
        const { code, message } = Failure.from(error);
        if (code !== 'cancelled') showToast(message, 'error');
    });
}
