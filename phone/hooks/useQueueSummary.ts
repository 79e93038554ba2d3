import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueueSummary } from '@/lib/services/uploads/queueSummary';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';

/** Does not follow the progress of single tasks. */
export function useQueueSummary(lane: UploadLane): QueueSummary {
    return useStore(
        lane.tasks.store,
        useShallow((queue) => queue),
    );
}
