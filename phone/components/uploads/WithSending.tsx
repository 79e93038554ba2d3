import type { ReactElement } from 'react';
import { FailureView } from '@/components/ui/FailureView';
import { Loading } from '@/components/ui/Loading';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useLoaded } from '@/hooks/useLoaded';
import { photoLibrary, type LibraryAccess } from '@/lib/platform/photoLibrary';
import type { DeviceSending } from '@/lib/services/backup/backupEngine';
import { canRead } from '@/lib/services/backup/backupState';
import { backupEngine } from '@/lib/services/backup/startBackup';

export interface SendingProps extends DeviceSending {
    access: LibraryAccess;
    /** Resolves with whether the library may be read now. */
    ensureAccess: () => Promise<boolean>;
}

const readAccess = (): Promise<LibraryAccess> => photoLibrary.access();

/** Shows a page once this device's queues and the state of the photo permission are known. */
export function WithSending({ children }: { children: (props: SendingProps) => ReactElement }): ReactElement {
    const deviceId = useDeviceId();
    const engine = useLoaded(backupEngine);
    const access = useLoaded(readAccess);
    const failed = [engine, access].find(({ failure }) => failure);
    if (failed?.failure) return <FailureView failure={failed.failure} onRetry={failed.reload} />;
    if (!engine.value || !access.value) return <Loading />;

    const ensureAccess = async (): Promise<boolean> => {
        if (canRead(await readAccess())) return true;
        return canRead(await photoLibrary.requestAccess().finally(access.reload));
    };
    return children({ ...engine.value.device(deviceId), access: access.value, ensureAccess });
}
