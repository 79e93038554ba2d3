import { constants, lstat as lstatWithCallback, type Dirent, type Stats } from 'node:fs';
import { access, readdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { joinPath } from '@nfa/common';
import { isMissing } from '../../share/fileErrors.ts';
import { isUndecodable, type Share } from '../../share/share.ts';
import type { Listed } from '../entries.ts';

// Half the cost of the one in fs/promises, which counts over 200,000 files.
const lstat = promisify(lstatWithCallback);

/** Requests share the thread pool with these calls, and must not queue behind thousands. */
const CALLS_AT_ONCE = 32;
const LAST_ISO_DATE_MS = Date.UTC(9999, 11, 30);

export interface DiskEntry extends Listed {
    isLink: boolean;
    changedMs: number;
    inode: number;
}

export function toDiskEntry(name: string, stats: Stats, isLink = false): DiskEntry {
    const isFolder = stats.isDirectory();
    return {
        name,
        isFile: isFolder ? 0 : 1,
        isLink,
        size: isFolder ? 0 : stats.size,
        modifiedMs: Math.min(Math.round(stats.mtimeMs), LAST_ISO_DATE_MS),
        changedMs: Math.round(stats.ctimeMs),
        inode: stats.ino,
    };
}

/** The visible files, folders and links. Pipes, sockets and devices are left out. */
export async function readFolder(share: Share, realFolder: string): Promise<Dirent[]> {
    await access(realFolder, constants.X_OK);
    const isVisible = share.visibilityIn(realFolder);
    const items = await readdir(realFolder, { withFileTypes: true });
    return items.filter(
        (item) => isVisible(item.name) && (item.isFile() || item.isDirectory() || item.isSymbolicLink()),
    );
}

async function inspect(share: Share, realFolder: string, name: string): Promise<DiskEntry | undefined> {
    const realPath = joinPath(realFolder, name);
    try {
        const own = await lstat(realPath);
        const isLink = own.isSymbolicLink();
        const stats = isLink ? (await share.locate(share.pathOf(realPath)).catch(() => undefined))?.stats : own;
        return stats?.isFile() || stats?.isDirectory() ? toDiskEntry(name, stats, isLink) : undefined;
    } catch (error) {
        if (isMissing(error) && !isUndecodable(name)) return undefined;
        // It stays in sight, or someone might delete its folder as an empty one.
        return { name, isFile: 1, isLink: false, size: 0, modifiedMs: 0, changedMs: 0, inode: 0 };
    }
}

/** What the disk holds under these names now, in their order, less what is gone and links that lead nowhere visible. */
export async function inspectNames(share: Share, realFolder: string, names: string[]): Promise<DiskEntry[]> {
    const entries: DiskEntry[] = [];
    for (let start = 0; start < names.length; start += CALLS_AT_ONCE) {
        const some = names.slice(start, start + CALLS_AT_ONCE);
        for (const entry of await Promise.all(some.map((name) => inspect(share, realFolder, name)))) {
            if (entry) entries.push(entry);
        }
    }
    return entries;
}
