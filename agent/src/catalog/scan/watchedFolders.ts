import { watch, type FSWatcher } from 'node:fs';
import { baseName, joinPath, parentPath, ROOT_PATH } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import type { Located, Share } from '../../share/share.ts';
import { stampOf } from '../../share/versions.ts';

const log = createLog('index');

/** Linux drops events once 16,384 wait, and Node does not say so. A burst of this size may have been cut short. */
const SUSPECT_BURST = 8000;

/** macOS reports a whole tree through one watch, and copes badly with many. Linux needs one for each folder. */
const ONE_WATCH_SEES_ALL = process.platform === 'darwin';

export interface WatchedFolder {
    readonly path: string;
    readonly inode: number;
    /** Paths, also of those that the scan has yet to enter. */
    readonly subfolders: Set<string>;
    /** The names that events have pointed at since the index last agreed with the disk. */
    readonly changedNames: Set<string>;
    /** The folder's stamp at that time. */
    stamp: string;
    isScanned: boolean;
    watcher?: FSWatcher;
    catchingUp?: Promise<void>;
}

interface Listener {
    namesChanged(folder: WatchedFolder): void;
    /** Anything in this folder may have changed, and its watch may have ended. */
    trackLost(path: string): void;
}

/** The folders that the scan has met, each with the system's watch on it. */
export class WatchedFolders {
    readonly #share: Share;
    readonly #listener: Listener;
    readonly #folders = new Map<string, WatchedFolder>();
    #burst = 0;
    #hasRunOut = false;

    constructor(share: Share, listener: Listener) {
        this.#share = share;
        this.#listener = listener;
    }

    get(path: string): WatchedFolder | undefined {
        return this.#folders.get(path);
    }

    all(): WatchedFolder[] {
        return [...this.#folders.values()];
    }

    isWatched({ path }: WatchedFolder): boolean {
        return this.get(ONE_WATCH_SEES_ALL ? ROOT_PATH : path)?.watcher !== undefined;
    }

    /** Call before reading the folder, so that no change falls between the two. */
    begin({ path, realPath, stats }: Located): WatchedFolder {
        const earlier = this.get(path);
        const folder: WatchedFolder = {
            path,
            inode: stats.ino,
            subfolders: earlier?.subfolders ?? new Set(),
            changedNames: new Set(),
            stamp: stampOf(stats),
            isScanned: false,
        };
        this.#folders.set(path, folder);
        if (path === ROOT_PATH || !ONE_WATCH_SEES_ALL) this.#watch(folder, realPath);
        earlier?.watcher?.close();
        return folder;
    }

    /** Also forgets everything below. */
    forget(path: string): void {
        const folder = this.get(path);
        this.#folders.delete(path);
        this.get(parentPath(path))?.subfolders.delete(path);
        folder?.watcher?.close();
        for (const subfolder of folder?.subfolders ?? []) this.forget(subfolder);
    }

    forgetAll(): void {
        for (const path of this.#folders.keys()) this.forget(path);
    }

    #watch(folder: WatchedFolder, realPath: string): void {
        try {
            folder.watcher = watch(realPath, { recursive: ONE_WATCH_SEES_ALL, persistent: false }, (event, name) => {
                this.#countEvent();
                // A folder that is moved, removed or unmounted reports its own name.
                if (!name || (event === 'rename' && name === baseName(realPath))) this.#listener.trackLost(folder.path);
                if (name) this.#noteChange(joinPath(realPath, name));
            }).on('error', () => (folder.watcher = undefined));
        } catch (error) {
            if (this.#hasRunOut || !['ENOSPC', 'EMFILE'].includes(systemCodeOf(error) ?? '')) return;
            this.#hasRunOut = true;
            log.warn(
                'The system has no file watches left, so some folders are read again whenever the device is opened. ' +
                    'Raise fs.inotify.max_user_watches to spare the disks.',
            );
        }
    }

    #noteChange(realPath: string): void {
        const [realFolder, name] = [parentPath(realPath), baseName(realPath)];
        const folder = this.get(this.#share.pathOf(realFolder));
        if (!folder || !this.#share.visibilityIn(realFolder)(name)) return;
        folder.changedNames.add(name);
        this.#listener.namesChanged(folder);
    }

    #countEvent(): void {
        if (this.#burst++ > 0) return;
        setImmediate(() => {
            if (this.#burst >= SUSPECT_BURST) for (const { path } of this.all()) this.#listener.trackLost(path);
            this.#burst = 0;
        });
    }
}
