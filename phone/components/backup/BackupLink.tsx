import type { ReactElement } from 'react';
import { FormGroup } from '@/components/ui/FormGroup';
import { useQueueSummary } from '@/hooks/useQueueSummary';
import { describeCounts } from '@/components/uploads/queueWording';
import type { DeviceBackup } from '@/lib/services/backup/deviceBackup';
import { countLeft } from '@/lib/services/uploads/queueSummary';
import { BackupQueueRow } from './BackupQueueRow';

/** Backup's share of the queue, for the Upload screen. */
export function BackupLink({ backup }: { backup: DeviceBackup }): ReactElement | null {
    const queue = useQueueSummary(backup.lane);
    if (!describeCounts(queue.counts)) return null;
    return (
        <FormGroup footnote={countLeft(queue) > 0 ? 'What you upload here goes ahead of backup.' : undefined}>
            <BackupQueueRow lane={backup.lane} />
        </FormGroup>
    );
}
