import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { toastFailure } from '@/components/ui/toastFailure';
import type { SendingProps } from '@/components/uploads/WithSending';
import { useLoaded } from '@/hooks/useLoaded';
import { formatDateTime } from '@/lib/format';
import { backgroundRuns } from '@/lib/platform/backgroundRuns';
import { showToast } from '@/lib/platform/toast';
import { BackupQueueRow } from './BackupQueueRow';

const readAvailability = (): Promise<boolean> => backgroundRuns.isAvailable();

export function BackupActivity({ backup, ensureAccess }: SendingProps): ReactElement {
    const { enabled, lastRunAt, lastSuccessAt } = useStore(backup.store, ({ config }) => config);
    const { value: runsInBackground } = useLoaded(readAvailability);
    const footnote = runsInBackground
        ? 'The phone decides when backup may run in the background. Opening the app always catches up.'
        : 'Backup runs only while the app is open.';

    const runNow = async (): Promise<void> => {
        if (!(await ensureAccess())) return;
        const { counts } = backup.lane.tasks.store.getState();
        await backup.run();
        const isUnchanged = counts === backup.lane.tasks.store.getState().counts && counts.queued === 0;
        if (isUnchanged && !backup.store.getState().problem) showToast('Nothing new to back up');
    };

    return (
        <FormGroup footnote={runsInBackground === undefined ? undefined : footnote}>
            <FormRow icon="waiting" label="Last run" value={lastRunAt ? formatDateTime(lastRunAt) : 'Never'} />
            {lastSuccessAt !== lastRunAt && (
                <FormRow
                    icon="done"
                    label="Last success"
                    value={lastSuccessAt ? formatDateTime(lastSuccessAt) : 'Never'}
                />
            )}
            {enabled && <BackupQueueRow lane={backup.lane} />}
            {enabled && (
                <FormRow icon="retry" tone="accent" label="Back up now" onPress={() => toastFailure(runNow())} />
            )}
        </FormGroup>
    );
}
