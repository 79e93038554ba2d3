import { baseName, toAllowedName, type FileEntry } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import type { LocalPath } from '@/lib/platform/localFiles';
import type { Variant } from '../downloads/fileSources';

export interface OfflineFile {
    id: string;
    deviceId: string;
    remotePath: string;
    localUri: LocalPath;
    size: number;
    savedAt: string;
    state: 'queued' | 'downloading' | 'done' | 'failed';
    progress: number;
    mimeType: string;
    modifiedAt: string;
}

/** The signed-in account's saved files, newest first. */
export const savedStore = createStore<{ files: readonly OfflineFile[] }>(() => ({ files: [] }));

export function entryOfSaved({ deviceId, remotePath, size, mimeType, modifiedAt }: OfflineFile): FileEntry {
    return { deviceId, path: remotePath, name: baseName(remotePath), isFolder: false, size, mimeType, modifiedAt };
}

export function folderOfSaved(id: string): LocalPath {
    return `kept/saved/${id}`;
}

export function pathOfSaved(id: string, name: string, variant: Variant): LocalPath {
    return `${folderOfSaved(id)}/${variant === 'screen' ? 'screen.jpg' : `file/${toAllowedName(name)}`}`;
}

export function isCopyOf(file: OfflineFile, entry: FileEntry): boolean {
    return file.deviceId === entry.deviceId && file.remotePath === entry.path;
}

export function savedPathOf(entry: FileEntry, variant: Variant): LocalPath | null {
    const saved = savedStore
        .getState()
        .files.find(
            (file) =>
                file.state === 'done' &&
                isCopyOf(file, entry) &&
                file.size === entry.size &&
                file.modifiedAt === entry.modifiedAt,
        );
    return saved ? pathOfSaved(saved.id, entry.name, variant) : null;
}
