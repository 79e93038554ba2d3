import { useState, type ReactElement } from 'react';
import { FormRow } from '@/components/ui/FormRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { Sheet } from '@/components/ui/Sheet';
import { describeCounts } from '@/components/uploads/queueWording';
import { TaskRows } from '@/components/uploads/TaskRows';
import { useQueueSummary } from '@/hooks/useQueueSummary';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';

const NOTHING_WAITING = (
    <Placeholder icon="done" title="Nothing is waiting" message="New photos show here while they are backed up." />
);

export function BackupQueueRow({ lane }: { lane: UploadLane }): ReactElement {
    const { counts } = useQueueSummary(lane);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <FormRow
                icon="list"
                label="Backup queue"
                detail={describeCounts(counts) || 'Nothing is waiting'}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title="Backup queue" isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <TaskRows lane={lane} canCancel={false} empty={NOTHING_WAITING} />
            </Sheet>
        </>
    );
}
