import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { countLeft, type QueueSummary } from '@/lib/services/uploads/queueSummary';

/** Keeps the screen on while it shows a queue that is moving, since iOS suspends the app when the phone locks. */
export function StayAwake({ queue }: { queue: QueueSummary }): ReactElement | null {
    return useIsFocused() && countLeft(queue) > 0 && !queue.waitReason ? <KeepAwake /> : null;
}
