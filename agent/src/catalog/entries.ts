import { join, relative } from 'node:path';
import { joinPath, type FileEntry } from '@nfa/common';
import { mimeTypeOf } from '../files/mimeTypes.ts';

/** What a folder says of one of its entries. */
export interface Listed {
    name: string;
    /** A number, since it is the first thing that lists are sorted by. */
    isFile: 0 | 1;
    size: number;
    modifiedMs: number;
}

/** What the index adds once it has read the file. */
export interface Details {
    takenAt?: string | null;
    width?: number | null;
    height?: number | null;
    durationSec?: number | null;
    liveVideoPath?: string | null;
}

export type EntryRow = Listed & Details;

export function toFileEntry(deviceId: string, folder: string, row: EntryRow): FileEntry {
    return {
        deviceId,
        path: joinPath(folder, row.name),
        name: row.name,
        isFolder: !row.isFile,
        size: row.size,
        mimeType: row.isFile ? mimeTypeOf(row.name) : 'inode/directory',
        modifiedAt: new Date(row.modifiedMs).toISOString(),
        takenAt: row.takenAt ?? undefined,
        width: row.width ?? undefined,
        height: row.height ?? undefined,
        durationSec: row.durationSec ?? undefined,
        liveVideoPath: row.liveVideoPath ?? undefined,
    };
}

/** What was found below a link to a folder keeps the path by which it was asked for. */
export function rebase(path: string, indexedFolder: string, askedFolder: string): string {
    return indexedFolder === askedFolder ? path : join(askedFolder, relative(indexedFolder, path));
}
