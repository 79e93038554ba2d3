import { parentPath, ROOT_PATH, type FileEntry } from '@nfa/common';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { RemoteView } from '@/components/ui/RemoteView';
import { Sheet } from '@/components/ui/Sheet';
import { useRemoteList } from '@/hooks/useRemote';
import { Breadcrumb } from './Breadcrumb';
import { askForNewFolder } from './entryActions';
import { EntryRow } from './EntryRow';

interface FolderPickerProps {
    visible: boolean;
    deviceId: string;
    initialPath: string;
    onPick: (path: string) => void;
    /** Also called after `onPick`. */
    onClose: () => void;
}

export function FolderPicker({ visible, ...picker }: FolderPickerProps): ReactElement | null {
    return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker({ deviceId, initialPath, onPick, onClose }: Omit<FolderPickerProps, 'visible'>): ReactElement {
    const [path, setPath] = useState(initialPath);
    const list = useRemoteList<FileEntry>({ deviceId, route: '/files', params: { path } });
    // A target folder need not exist until something is sent to it.
    if (list.error?.code === 'not_found' && path !== ROOT_PATH) setPath(parentPath(path));

    const pick = (): void => {
        onPick(path);
        onClose();
    };
    const footer = (
        <>
            <Button label="Choose this folder" disabled={!list.data} onPress={pick} />
            <Button
                kind="plain"
                icon="newFolder"
                label="New folder"
                disabled={list.error !== null}
                onPress={() => askForNewFolder(deviceId, path, setPath)}
            />
        </>
    );

    return (
        <Sheet title="Choose a folder" isOpen onClose={onClose} footer={footer}>
            <Breadcrumb path={path} onOpen={setPath} />
            <RemoteView remote={list}>
                {(entries) => {
                    const folders = entries.filter(({ isFolder }) => isFolder);
                    if (folders.length === 0) return <Placeholder icon="folder" title="No folders here" />;
                    return (
                        <FlashList
                            key={path}
                            data={folders}
                            keyExtractor={(folder) => folder.path}
                            renderItem={({ item }) => <EntryRow entry={item} onPress={() => setPath(item.path)} />}
                            // Folders come first, so the first file ends them.
                            onEndReached={folders.length === entries.length ? list.loadMore : null}
                        />
                    );
                }}
            </RemoteView>
        </Sheet>
    );
}
