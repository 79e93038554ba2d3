import { baseName, parentPath, type FileEntry, type FilesQuery, type Page } from '@nfa/common';
import type { Share } from '../share/share.ts';
import { DiskListings } from './disk/diskListings.ts';
import { toDiskEntry } from './disk/readFolder.ts';
import { toFileEntry } from './entries.ts';

export class Catalog {
    readonly #share: Share;
    readonly #deviceId: string;
    readonly #disk: DiskListings;

    private constructor(share: Share, deviceId: string) {
        this.#share = share;
        this.#disk = new DiskListings(share);
        this.#deviceId = deviceId;
    }

    static open(share: Share, _dataDir: string, deviceId: string): Promise<Catalog> {
        return Promise.resolve(new Catalog(share, deviceId));
    }

    /** Takes in a file that the agent itself just stored. `givenTakenAt` is the date from the phone's library. */
    async noteStored(path: string, givenTakenAt?: string): Promise<FileEntry> {
        const { stats } = await this.#share.locate(path);
        const row = { ...toDiskEntry(baseName(path), stats), takenAt: givenTakenAt };
        return toFileEntry(this.#deviceId, parentPath(path), row);
    }

    noteRenamed(_from: string, to: string): Promise<FileEntry> {
        return this.noteStored(to);
    }

    async noteDeleted(_path: string): Promise<void> {}

    async list(query: FilesQuery): Promise<Page<FileEntry>> {
        const listing = await this.#disk.page(await this.#share.locateFolder(query.path), query);
        await this.#share.assertAvailable();
        const entries = listing.entries.map((row) => toFileEntry(this.#deviceId, query.path, row));
        return { ...listing, entries, indexing: false };
    }

    async close(): Promise<void> {}
}
