import type { ReactElement } from 'react';
import { BackupActivity } from '@/components/backup/BackupActivity';
import { BackupCheck } from '@/components/backup/BackupCheck';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { StatusCard } from '@/components/backup/StatusCard';
import { FormPage } from '@/components/ui/FormPage';
import { AccessDenied, AccessLimited } from '@/components/uploads/AccessNotice';
import { WithSending } from '@/components/uploads/WithSending';

export default function BackupScreen(): ReactElement {
    return (
        <WithSending>
            {(sending) => (
                <FormPage>
                    {sending.access === 'denied' ? <AccessDenied /> : <StatusCard backup={sending.backup} />}
                    {sending.access === 'limited' && <AccessLimited consequence="The others are not backed up." />}
                    <BackupSettings {...sending} />
                    <BackupActivity {...sending} />
                    <BackupCheck backup={sending.backup} />
                </FormPage>
            )}
        </WithSending>
    );
}
