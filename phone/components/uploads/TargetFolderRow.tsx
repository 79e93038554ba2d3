import { useState, type ReactElement } from 'react';
import { FolderPicker } from '@/components/files/FolderPicker';
import { FormRow } from '@/components/ui/FormRow';
import { useDeviceId } from '@/hooks/useDeviceId';

export function TargetFolderRow({ path, onPick }: { path: string; onPick: (path: string) => void }): ReactElement {
    const deviceId = useDeviceId();
    const [isPicking, setIsPicking] = useState(false);
    return (
        <>
            <FormRow icon="folder" label="Target folder" value={path} onPress={() => setIsPicking(true)} />
            <FolderPicker
                visible={isPicking}
                deviceId={deviceId}
                initialPath={path}
                onPick={onPick}
                onClose={() => setIsPicking(false)}
            />
        </>
    );
}
