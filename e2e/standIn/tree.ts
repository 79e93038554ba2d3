import {
    ApiError,
    baseName,
    GIB,
    isWithin,
    MESSAGES,
    parentPath,
    ROOT_PATH,
    type DiskStatus,
    type FileEntry,
} from '@nfa/common';
import { VERSION } from '@nfa/common/server/version';
import mime from 'mime';

export interface Item {
    /** A folder has none. */
    bytes?: Buffer;
    modifiedAt: string;
    takenAt?: string;
}

export const device = { id: '', adminPassword: '', name: 'Home NAS', model: 'linux-x64', firmware: VERSION };

export const status: Pick<DiskStatus, 'volumes' | 'temperatureC' | 'uptimeSec'> = {
    volumes: [{ name: 'share', usedBytes: 100 * GIB, totalBytes: 1000 * GIB, health: null }],
    temperatureC: null,
    uptimeSec: 3600,
};

export const items = new Map<string, Item>([[ROOT_PATH, { modifiedAt: new Date().toISOString() }]]);

export function itemAt(path: string, kind?: 'file' | 'folder'): Item {
    const item = items.get(path);
    if (!item) throw new ApiError('not_found', MESSAGES.fileGone);
    if (kind && kind !== (item.bytes ? 'file' : 'folder')) throw new ApiError('invalid', `This path is not a ${kind}`);
    return item;
}

export function entryAt(path: string): FileEntry {
    const { bytes, ...times } = itemAt(path);
    const mimeType = bytes ? (mime.getType(path) ?? 'application/octet-stream') : 'inode/directory';
    return {
        deviceId: device.id,
        path,
        name: baseName(path),
        isFolder: !bytes,
        size: bytes?.length ?? 0,
        mimeType,
        ...times,
    };
}

/** The folder itself, then everything below it. */
export function pathsWithin(folder: string): string[] {
    return [...items.keys()].filter((path) => isWithin(folder, path)).sort();
}

export function assertFree(path: string): void {
    if (items.has(path)) throw new ApiError('name_taken', MESSAGES.nameTaken);
}

export function ensureFolder(path: string): void {
    if (items.has(path)) itemAt(path, 'folder');
    else put(path);
}

export function put(path: string, bytes?: Buffer, takenAt?: string): FileEntry {
    assertFree(path);
    ensureFolder(parentPath(path));
    items.set(path, { bytes, takenAt, modifiedAt: new Date(takenAt ?? Date.now()).toISOString() });
    return entryAt(path);
}
