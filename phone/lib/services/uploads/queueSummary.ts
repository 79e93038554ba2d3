import { formatCount } from '@/lib/format';
import { WAIT_MESSAGES, type WaitReason } from '../transfers/waitReason';
import type { UploadState } from './uploadTask';

export interface QueueSummary {
    counts: Record<UploadState, number>;
    /** Among the queued and uploading. */
    videosLeft: number;
    waitReason: WaitReason | null;
}

export function countLeft({ counts }: QueueSummary): number {
    return counts.queued + counts.uploading;
}

/** `3 photos`, `2 photos and 1 video`. */
export function describeLeft(queue: QueueSummary): string {
    const { videosLeft } = queue;
    const photosLeft = countLeft(queue) - videosLeft;
    const parts = [
        photosLeft > 0 && formatCount(photosLeft, 'photo'),
        videosLeft > 0 && formatCount(videosLeft, 'video'),
    ];
    return parts.filter(Boolean).join(' and ');
}

/** `Waiting for Wi-Fi, 3 photos`, or null while nothing waits. */
export function describeWait(queue: QueueSummary): string | null {
    return queue.waitReason && countLeft(queue) > 0
        ? `${WAIT_MESSAGES[queue.waitReason]}, ${describeLeft(queue)}`
        : null;
}
