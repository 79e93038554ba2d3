import { baseName, foldText, joinPath, parentPath, ROOT_PATH, sharePathSchema } from '@nfa/common';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import PQueue from 'p-queue';
import { undefinedIfMissing } from '../../share/fileErrors.ts';
import { isUndecodable, type Located, type Share } from '../../share/share.ts';
import { stampOf } from '../../share/versions.ts';
import { inspectNames, readFolder, toDiskEntry } from '../disk/readFolder.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { folderIdOf, indexedNames, renameFolder, saveEntries, saveFolderTime } from '../store/names.ts';
import type { WatchedFolder, WatchedFolders } from './watchedFolders.ts';

const NAMES_PER_WRITE = 1000;

type Scope = 'everything' | 'new names';

interface Parts {
    share: Share;
    store: IndexStore;
    watched: WatchedFolders;
    stopped: AbortSignal;
    /** Asks for a later call of `scanFolder`. */
    requestScan: (path: string) => void;
}

/** Looking a name up cannot show that it is gone where the disk takes another spelling for it, or cannot spell it. */
function needsWholeScan(names: string[]): boolean {
    return new Set(names.map(foldText)).size < names.length || names.some(isUndecodable);
}

/** Copies names, sizes and times from the disk into the index. Its paths pass through no link. */
export class NameScanner {
    readonly #parts: Parts;
    // Looking at the disk and writing down what was seen is one turn, so that an older look never lands last.
    readonly #turns = new PQueue({ concurrency: 1 });
    readonly #scans = new Map<string, Promise<unknown>>();

    constructor(parts: Parts) {
        this.#parts = parts;
    }

    get isScanning(): boolean {
        return this.#scans.size > 0;
    }

    /** `'new names'` takes it on trust that the entries already indexed have not changed. */
    scanFolder(path: string, scope: Scope = 'everything'): Promise<void> {
        const scan = Promise.resolve(this.scanUnderWay(path)).then(() => this.#scan(path, scope));
        const ended: Promise<unknown> = scan
            .catch(() => undefined)
            .then(() => this.#scans.get(path) === ended && this.#scans.delete(path));
        this.#scans.set(path, ended);
        return scan;
    }

    scanUnderWay(path: string): Promise<unknown> | undefined {
        return this.#scans.get(path);
    }

    /** Takes in the changes that events have pointed at. */
    catchUp(folder: WatchedFolder): Promise<void> {
        const done = Promise.resolve(folder.catchingUp).then(() => this.#takeChanges(folder));
        folder.catchingUp = done.catch(() => void (folder.isScanned = false));
        return done;
    }

    /** Takes in one entry at once, with any folders above it that the index lacks. */
    async scanEntry(path: string): Promise<void> {
        if (path === ROOT_PATH) return;
        const folder = parentPath(path);
        if ((await folderIdOf(this.#parts.store, folder)) === undefined) await this.scanEntry(folder);
        await this.#update(folder, [baseName(path)]);
    }

    async renameEntry(path: string, name: string): Promise<void> {
        await this.#turns.add(() => renameFolder(this.#parts.store, path, name));
        await this.#update(parentPath(path), [baseName(path)], foldText(name) === foldText(baseName(path)));
    }

    async #scan(path: string, scope: Scope): Promise<void> {
        const { share, store, watched } = this.#parts;
        const located = await this.#locate(path);
        const earlier = watched.get(path);
        if (!located) {
            // It may only have a new name, which the folder above will tell by its inode.
            if (earlier) earlier.isScanned = false;
            return;
        }
        if (scope === 'new names' && earlier?.stamp === stampOf(located.stats)) return;
        await share.assertAvailable();

        const folder = watched.begin(located);
        const gone = new Set(await indexedNames(store, path));
        const names = await readFolder(share, located.realPath).then(
            (items) => items.map(({ name }) => name),
            (error: unknown) => (systemCodeOf(error) === 'EACCES' ? [] : (undefinedIfMissing(error) ?? [])),
        );
        const added = names.filter((name) => !gone.delete(name));
        await this.#update(path, [...gone], true);
        await this.#update(path, scope === 'everything' ? names : added);
        folder.isScanned = true;
    }

    async #takeChanges(folder: WatchedFolder): Promise<void> {
        const located = folder.changedNames.size > 0 && (await this.#locate(folder.path));
        if (!located) return;
        const names = [...folder.changedNames];
        folder.changedNames.clear();
        if (needsWholeScan(names)) {
            folder.isScanned = false;
            return this.#parts.requestScan(folder.path);
        }
        await this.#update(folder.path, names);
        await saveFolderTime(this.#parts.store, folder.path, toDiskEntry('', located.stats).modifiedMs);
        folder.stamp = stampOf(located.stats);
    }

    async #locate(path: string): Promise<Located | undefined> {
        const { share, stopped } = this.#parts;
        const located = await share.locate(path).catch(undefinedIfMissing);
        stopped.throwIfAborted();
        return located?.stats.isDirectory() && share.pathOf(located.realPath) === path ? located : undefined;
    }

    async #update(path: string, names: string[], areGone = false): Promise<void> {
        for (let start = 0; start < names.length; start += NAMES_PER_WRITE) {
            await this.#turns.add(() => this.#updateSome(path, names.slice(start, start + NAMES_PER_WRITE), areGone));
        }
    }

    async #updateSome(path: string, names: string[], areGone: boolean): Promise<void> {
        const { share, store, watched, requestScan } = this.#parts;
        const [located, folderId] = await Promise.all([this.#locate(path), folderIdOf(store, path)]);
        if (!located || folderId === undefined) return watched.forget(path);

        const entries = areGone ? [] : await inspectNames(share, located.realPath, names);
        // Everything looks deleted on a disk that has just been unmounted.
        if (entries.length < names.length) await share.assertAvailable();

        const subfolders = entries.filter(({ isFile, isLink }) => !isFile && !isLink);
        const inodes = new Map(subfolders.map(({ name, inode }) => [name, inode]));
        const namesByInode = new Map(subfolders.map(({ name, inode }) => [inode, name]));
        for (const gone of names.filter((name) => !inodes.has(name))) {
            const newName = namesByInode.get(watched.get(joinPath(path, gone))?.inode ?? NaN);
            if (newName) await renameFolder(store, joinPath(path, gone), newName);
        }
        await saveEntries(store, folderId, names, entries);

        for (const name of names) {
            const child = joinPath(path, name);
            const isKnown = inodes.has(name) && watched.get(child)?.inode === inodes.get(name);
            if (!isKnown) watched.forget(child);
            if (!inodes.has(name) || !sharePathSchema.safeParse(child).success) continue;
            watched.get(path)?.subfolders.add(child);
            if (!watched.get(child)?.isScanned) requestScan(child);
        }
    }
}
