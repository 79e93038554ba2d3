import { baseName, joinPath, parentPath, type FileEntry } from '@nfa/common';
import type { Located, Share } from '../share/share.ts';
import { toDiskEntry } from './disk/readFolder.ts';
import { rebase, toFileEntry } from './entries.ts';
import { Library } from './library.ts';
import { LiveIndex } from './liveIndex.ts';
import { addDetails } from './queries/folders.ts';
import { filesOfSize, type SizedFile } from './queries/search.ts';
import { appendGivenDate, saveGivenDates } from './store/givenDates.ts';

/** What the agent knows of its share. Features tell it of their own changes, which then show without waiting for an event. */
export class Catalog {
    readonly library: Library;
    readonly #share: Share;
    readonly #index: LiveIndex;
    readonly #deviceId: string;

    private constructor(share: Share, index: LiveIndex, deviceId: string) {
        this.library = new Library(share, index, deviceId);
        this.#share = share;
        this.#index = index;
        this.#deviceId = deviceId;
    }

    static async open(share: Share, dataDir: string, deviceId: string): Promise<Catalog> {
        return new Catalog(share, await LiveIndex.open(share, dataDir), deviceId);
    }

    /**
     * Takes in something that the agent itself just stored. `givenTakenAt` is the date from the phone's library.
     * It is tied to the file's modified time, so set that first.
     */
    async noteStored(path: string, givenTakenAt?: string): Promise<FileEntry> {
        const [{ stats }, indexed] = await Promise.all([this.#share.locate(path), this.#indexedPath(path)]);
        const entry = toDiskEntry(baseName(path), stats);
        const dates = givenTakenAt ? [await appendGivenDate(this.#share, entry, givenTakenAt)] : [];
        const rows = await this.#index.tryTo(async ({ store, indexer }) => {
            await Promise.all([saveGivenDates(store, dates), indexer.names.scanEntry(indexed)]);
            await indexer.metadata.readNow(indexed);
            return addDetails(store, parentPath(indexed), [entry]);
        });
        return toFileEntry(this.#deviceId, parentPath(path), rows?.[0] ?? { ...entry, takenAt: givenTakenAt });
    }

    async noteRenamed(from: string, to: string): Promise<FileEntry> {
        if (from !== to) {
            await this.#index.tryTo(async ({ indexer }) =>
                indexer.names.renameEntry(await this.#indexedPath(from), baseName(to)),
            );
        }
        return this.noteStored(to);
    }

    async noteDeleted(path: string): Promise<void> {
        await this.#index.tryTo(async ({ indexer }) => indexer.names.scanEntry(await this.#indexedPath(path)));
    }

    /** The files at any depth in a folder that now have one of these sizes. Links are not followed. */
    async filesOfSize(folder: Located, sizes: number[]): Promise<SizedFile[]> {
        const path = this.#share.pathOf(folder.realPath);
        const files = await this.#index.tryTo(async ({ store, indexer }) =>
            filesOfSize(store, path, sizes, await indexer.bringUpToDate(path)),
        );
        return (files ?? []).map((file) => ({ ...file, path: rebase(file.path, path, folder.path) }));
    }

    close(): Promise<void> {
        return this.#index.close();
    }

    /** The index knows each folder by the one path that passes no link. */
    async #indexedPath(path: string): Promise<string> {
        const { realPath } = await this.#share.locate(parentPath(path));
        return joinPath(this.#share.pathOf(realPath), baseName(path));
    }
}
