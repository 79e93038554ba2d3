import type { ReactElement } from 'react';
import { FormGroup } from '@/components/ui/FormGroup';
import { useQueueSummary } from '@/hooks/useQueueSummary';
import { describeCounts } from '@/components/uploads/queueWording';
import type { DeviceBackup } from '@/lib/services/backup/deviceBackup';
import { BackupQueueRow } from './BackupQueueRow';

/** Backup's share of the queue, for the Upload screen. */
export function BackupLink({ backup }: { backup: DeviceBackup }): ReactElement | null {
    const { counts } = useQueueSummary(backup.lane);
    if (!describeCounts(counts)) return null;
    return (
        <FormGroup footnote="What you upload here goes ahead of backup.">
            <BackupQueueRow lane={backup.lane} />
        </FormGroup>
    );
}
