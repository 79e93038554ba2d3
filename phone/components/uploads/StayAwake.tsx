import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { countLeft, type QueueSummary } from '@/lib/services/uploads/queueSummary';

function Awake(): null {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}

/** Keeps the screen on while it shows a queue that is moving, since iOS suspends the app when the phone locks. */
export function StayAwake({ queue }: { queue: QueueSummary }): ReactElement | null {
    return useIsFocused() && countLeft(queue) > 0 && !queue.waitReason ? <Awake /> : null;
}
