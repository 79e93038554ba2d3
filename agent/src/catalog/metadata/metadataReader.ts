import { join } from 'node:path';
import { baseName, parentPath } from '@nfa/common';
import { workerUrl } from '@nfa/common/server/workers';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Share } from '../../share/share.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { filesDueForReading, mediaFilesAt, saveReadings, type MediaFile } from '../store/readings.ts';
import type { Metadata } from './metadata.ts';
import { ReaderThread } from './readerThread.ts';

const FILES_PER_WRITE = 100;

/** Fills in dates, sizes and tags for the files whose names are in the index. */
export class MetadataReader {
    readonly #share: Share;
    readonly #store: IndexStore;
    readonly #thread = new ReaderThread(workerUrl('metadata', import.meta.url));
    // Enough to keep the thread busy, and few enough for an upload not to wait behind them.
    readonly #turns = new PQueue({ concurrency: 8 });
    // An upload is met three times: when it is stored, by the watch, and when its sender asks how it went.
    readonly #recent = new LRUCache<string, Promise<Metadata>>({ max: FILES_PER_WRITE });

    constructor(share: Share, store: IndexStore) {
        this.#share = share;
        this.#store = store;
    }

    /** Reads some of the files that are due, and tells whether there were any. */
    async readSome(): Promise<boolean> {
        const files = await filesDueForReading(this.#store, FILES_PER_WRITE);
        await this.#read(files, 0);
        return files.length > 0;
    }

    async readNow(path: string): Promise<void> {
        await this.#read(await mediaFilesAt(this.#store, parentPath(path), baseName(path)), 1);
    }

    close(): void {
        this.#thread.close();
    }

    async #metadataOf(file: MediaFile): Promise<Metadata> {
        const version = JSON.stringify(file);
        const realPath = join(this.#share.root, file.folder, file.name);
        const reading = this.#recent.get(version) ?? this.#thread.read({ realPath, kind: file.kind });
        this.#recent.set(version, reading);
        if ((await reading).failure) this.#recent.delete(version);
        return reading;
    }

    async #read(files: MediaFile[], priority: number): Promise<void> {
        const tasks = files.map((file) => async () => ({ file, metadata: await this.#metadataOf(file) }));
        const readings = await this.#turns.addAll(tasks, { priority });
        if (readings.some(({ metadata }) => metadata.failure)) await this.#share.assertAvailable();
        await saveReadings(this.#store, readings);
    }
}
