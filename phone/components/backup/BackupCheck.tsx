import { useEffect, useRef, useState, type ReactElement } from 'react';
import { confirm } from '@/components/ui/dialogs';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { toastFailure } from '@/components/ui/toastFailure';
import { formatCount, formatNumber } from '@/lib/format';
import { Failure } from '@/lib/services/api/failure';
import { countUnsent, type BackupState } from '@/lib/services/backup/backupState';
import type { LedgerCheck } from '@/lib/services/backup/checkBackup';
import type { DeviceBackup } from '@/lib/services/backup/deviceBackup';

function describeCheck({ checked, missing }: LedgerCheck, state: BackupState): string {
    if (checked === 0) return 'Nothing has been backed up yet.';
    const beyondReach = state.config.enabled ? missing - state.missing : 0;
    const unsent = countUnsent(state);
    const sentences = [
        `The device holds ${formatNumber(checked - missing)} of ${formatCount(checked, 'backed-up item')}.`,
        beyondReach > 0 &&
            `${formatCount(beyondReach, 'missing item')} can no longer be found in the chosen albums either.`,
        unsent > 0 && `${formatCount(unsent, 'item')} still to be sent.`,
    ];
    return sentences.filter(Boolean).join(' ');
}

export function BackupCheck({ backup }: { backup: DeviceBackup }): ReactElement {
    const [progress, setProgress] = useState<number | null>(null);
    const [result, setResult] = useState<string>();
    const running = useRef<AbortController>(null);
    useEffect(() => {
        running.current = new AbortController();
        // Nobody asked for this one, so a device that is out of reach is no error.
        backup.spotCheck(running.current.signal).catch(() => undefined);
        return () => running.current?.abort();
    }, [backup]);

    const check = async (): Promise<void> => {
        running.current?.abort();
        const { signal } = (running.current = new AbortController());
        setProgress(0);
        try {
            setResult(describeCheck(await backup.check({ signal, onProgress: setProgress }), backup.store.getState()));
        } catch (error) {
            return setResult(`Could not check: ${Failure.from(error).message}`);
        } finally {
            setProgress(null);
        }
        const { missing } = backup.store.getState();
        const question = {
            title: `Resend ${formatCount(missing, 'missing item')}?`,
            message: 'What was deleted on the device stays deleted unless you send it again.',
            confirmLabel: 'Resend',
        };
        if (missing > 0 && !signal.aborted && (await confirm(question))) await backup.resendMissing();
    };

    return (
        <FormGroup footnote="Asks the device what it really holds. Do this before you delete photos from this phone.">
            <FormRow
                icon="check"
                tone="accent"
                label="Check backup"
                detail={progress === null ? result : `Checking… ${Math.floor(progress * 100)} %`}
                disabled={progress !== null}
                onPress={() => toastFailure(check())}
            />
        </FormGroup>
    );
}
