import type { ReactElement } from 'react';
import { MenuButton } from '@/components/ui/MenuButton';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useStack } from '@/hooks/useStack';
import { askForNewFolder } from './entryActions';

interface FolderMenuProps {
    path: string;
    isReadOnly: boolean;
    onRefresh: () => Promise<void>;
}

export function FolderMenu({ path, isReadOnly, onRefresh }: FolderMenuProps): ReactElement {
    const deviceId = useDeviceId();
    const stack = useStack();
    const upload = (): void => stack.navigate('Upload', { targetFolder: path });
    return (
        <MenuButton
            label="Folder actions"
            actions={[
                {
                    title: 'New folder',
                    icon: 'newFolder',
                    disabled: isReadOnly,
                    onPress: () => askForNewFolder(deviceId, path),
                },
                { title: 'Upload here', icon: 'upload', disabled: isReadOnly, onPress: upload },
                { title: 'Refresh', icon: 'retry', onPress: () => void onRefresh() },
            ]}
        />
    );
}
