import type { FileEntry } from '@nfa/common';
import type { MenuAction } from '@/components/ui/ContextMenu';
import { confirm, prompt } from '@/components/ui/dialogs';
import { showToast } from '@/lib/platform/toast';
import { Failure } from '@/lib/services/api/failure';
import { deleteEntry, makeFolder, renameEntry } from '@/lib/services/files/changes';
import { openIn } from '@/lib/services/openIn';
import { saveOffline } from '@/lib/services/saved/saveOffline';

export function askForNewFolder(deviceId: string, parent: string, onMade?: (path: string) => void): void {
    void prompt({
        title: 'New folder',
        label: 'Name',
        confirmLabel: 'Create',
        submit: async (name, signal) => {
            const path = await makeFolder(deviceId, parent, name, signal);
            onMade?.(path);
        },
    });
}

function askToRename(entry: FileEntry): Promise<boolean> {
    return prompt({
        title: entry.isFolder ? 'Rename folder' : 'Rename file',
        label: 'Name',
        initialValue: entry.name,
        confirmLabel: 'Rename',
        submit: (name, signal) => renameEntry(entry, name, signal),
    });
}

async function askToDelete(entry: FileEntry): Promise<boolean> {
    const doomed = entry.isFolder ? 'This folder and everything in it' : 'This file';
    const isConfirmed = await confirm({
        title: `Delete “${entry.name}”?`,
        message: `${doomed} will be deleted from the device. This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
        await deleteEntry(entry);
        return true;
    } catch (error) {
        showToast(`Could not delete “${entry.name}”. ${Failure.from(error).message}`, 'error');
        return false;
    }
}

/** `onGone` is called once the entry's path no longer leads to it. */
export function changeActions(entry: FileEntry, disabled: boolean, onGone?: () => void): MenuAction[] {
    const ask = (question: typeof askToRename) => () => void question(entry).then((isDone) => isDone && onGone?.());
    return [
        { title: 'Rename', icon: 'rename', disabled, onPress: ask(askToRename) },
        { title: 'Delete', icon: 'delete', disabled, isDestructive: true, onPress: ask(askToDelete) },
    ];
}

export function copyActions(entry: FileEntry, disabled: boolean): MenuAction[] {
    if (entry.isFolder) return [];
    return [
        { title: 'Save offline', icon: 'download', disabled, onPress: () => void saveOffline(entry) },
        { title: 'Open in', icon: 'openIn', disabled, onPress: () => void openIn(entry) },
    ];
}
