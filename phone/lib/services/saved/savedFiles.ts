import { baseName, toAllowedName, type FileEntry } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import type { LocalPath } from '@/lib/platform/localFiles';
import type { Failure } from '../api/failure';
import { RENDITIONS, type Variant } from '../downloads/fileSources';
import type { WaitReason } from '../transfers/waitReason';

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
    /** Of the version that the pieces on the disk belong to. */
    etag?: string;
    error?: string;
}

export interface SavedState {
    /** The signed-in account's, newest first. */
    files: readonly OfflineFile[];
    isLoading: boolean;
    error: Failure | null;
    /** By device id. */
    waitReasons: Record<string, WaitReason | null>;
}

export const savedStore = createStore<SavedState>(() => ({ files: [], isLoading: true, error: null, waitReasons: {} }));

export function entryOfSaved({ deviceId, remotePath, size, mimeType, modifiedAt }: OfflineFile): FileEntry {
    return { deviceId, path: remotePath, name: baseName(remotePath), isFolder: false, size, mimeType, modifiedAt };
}

export function folderOfSaved(id: string): LocalPath {
    return `kept/saved/${id}`;
}

export function pathOfSaved(id: string, name: string, variant: Variant): LocalPath {
    const leaf = variant === 'original' ? `file/${toAllowedName(name)}` : `${variant}.${RENDITIONS[variant].extension}`;
    return `${folderOfSaved(id)}/${leaf}`;
}

/** Whether it holds this very version of the file. */
export function isCopyOf(file: OfflineFile, { deviceId, path, size, modifiedAt }: FileEntry): boolean {
    return (
        file.deviceId === deviceId && file.remotePath === path && file.size === size && file.modifiedAt === modifiedAt
    );
}

export function savedPathOf(entry: FileEntry, variant: Variant): LocalPath | null {
    const saved = savedStore.getState().files.find((file) => file.state === 'done' && isCopyOf(file, entry));
    return saved ? pathOfSaved(saved.id, entry.name, variant) : null;
}
