import type { Action } from '@/components/ui/Button';
import type { IconName } from '@/constants/icons';
import { formatNumber, formatSize, joinDetails } from '@/lib/format';
import type { WaitReason } from '@/lib/services/transfers/waitReason';
import type { QueueSummary } from '@/lib/services/uploads/queueSummary';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';
import { UPLOAD_STATES, type UploadTask } from '@/lib/services/uploads/uploadTask';

export const WAITS: Record<WaitReason, { icon: IconName; advice: string }> = {
    wifi: { icon: 'wifi', advice: 'Sending starts by itself on Wi-Fi.' },
    unknown_network: { icon: 'wifi', advice: '“Wi-Fi only” is on, and this connection does not say what kind it is.' },
    offline: { icon: 'offline', advice: 'Sending goes on by itself when you are back online.' },
    gateway_down: { icon: 'offline', advice: 'Sending goes on by itself when the server answers.' },
    device_unreachable: { icon: 'offline', advice: 'Check that it is switched on and connected to the Internet.' },
    device_full: { icon: 'warning', advice: 'Free some space on the device, and sending goes on by itself.' },
    share_unavailable: { icon: 'warning', advice: 'Connect the disk, and sending goes on by itself.' },
    rate_limited: { icon: 'waiting', advice: 'Sending goes on by itself in a moment.' },
    unauthorized: { icon: 'lock', advice: 'Sending goes on once you have signed in again.' },
};

/** Nothing for mobile data: one stray tap must not send a whole library over it. */
export function remedyFor(reason: WaitReason, lane: UploadLane): Action | undefined {
    if (reason === 'unknown_network') return { label: 'Send now', onPress: () => lane.sendNow() };
    return reason === 'wifi' || reason === 'offline' ? undefined : { label: 'Retry', onPress: () => lane.tryNow() };
}

/** `2 uploading • 40 queued • 7 done`. */
export function describeCounts(counts: QueueSummary['counts']): string {
    return joinDetails(...UPLOAD_STATES.map((state) => counts[state] > 0 && `${formatNumber(counts[state])} ${state}`));
}

export function describeSent({ note, progress, size }: UploadTask): string {
    return note ?? `${Math.floor(progress * 100)} % of ${formatSize(size)}`;
}
