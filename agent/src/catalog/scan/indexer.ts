import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, ROOT_PATH } from '@nfa/common';
import type { Located, Share } from '../../share/share.ts';
import { stampOf } from '../../share/versions.ts';
import { MetadataReader } from '../metadata/metadataReader.ts';
import { loadGivenDates } from '../store/givenDates.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { Chore } from './chore.ts';
import { diskOf, type Disk } from './diskOf.ts';
import { NameScanner } from './nameScanner.ts';
import { WatchedFolders, type WatchedFolder } from './watchedFolders.ts';

/** Lets the events of one copy gather. */
const GATHER_MS = 300;

/** A listing that the index cannot serve by then comes from the disk. */
const LONGEST_WAIT_MS = 200;

/** Unwatched folders are read again no sooner than this, and for a tenth of the time at most. */
const SHORTEST_REST_MS = 2000;
const REST_PER_SCAN = 10;

/** Decides what is read when. Every step follows from a start, an event or a visit: no clock wakes the disks. */
export class Indexer {
    readonly names: NameScanner;
    readonly metadata: MetadataReader;
    readonly #share: Share;
    readonly #store: IndexStore;
    readonly #onFailure: (error: unknown) => void;
    readonly #watched: WatchedFolders;
    readonly #stop = new AbortController();

    readonly #toScan = new Set<string>();
    readonly #changed = new Set<WatchedFolder>();
    readonly #scanning = this.#chore(() => this.#scan());
    readonly #following = this.#chore(() => this.#followChanges());
    readonly #reading = this.#chore(() => this.#readMetadata());
    readonly #revisiting = this.#chore(() => this.#revisit());

    #meeting: Promise<void> | undefined;
    #isIndexing = true;
    #disk: Disk | undefined;
    #restUntil = 0;

    constructor(share: Share, store: IndexStore, onFailure: (error: unknown) => void) {
        this.#share = share;
        this.#store = store;
        this.#onFailure = onFailure;
        const requestScan = (path: string): void => this.#requestScan(path);
        this.#watched = new WatchedFolders(share, {
            trackLost: requestScan,
            namesChanged: (folder) => {
                this.#changed.add(folder);
                this.#following.wake();
            },
        });
        this.names = new NameScanner({ share, store, watched: this.#watched, stopped: this.#stop.signal, requestScan });
        this.metadata = new MetadataReader(share, store);
        requestScan(ROOT_PATH);
    }

    /** True until the whole share, metadata included, has been read since the agent started or its disk came back. */
    get isIndexing(): boolean {
        return this.#isIndexing;
    }

    /** Someone is using the device, so this is the time to look at whatever no watch covers. */
    noteVisit(): void {
        if (this.#scanning.isBusy) return;
        if (!this.#watched.get(ROOT_PATH)) this.#requestScan(ROOT_PATH);
        else if (!this.#revisiting.isBusy && performance.now() > this.#restUntil) this.#revisiting.wake();
    }

    /** Whether the index can vouch for this folder as it is now. */
    async isCurrent({ realPath, stats }: Located): Promise<boolean> {
        const folder = this.#watched.get(this.#share.pathOf(realPath));
        if (!folder || !this.#isFollowed(folder)) return false;
        const stampBefore = folder.stamp;
        const caughtUp = this.names.catchUp(folder).catch((error: unknown) => this.#fail(error));
        if (await Promise.race([caughtUp, sleep(LONGEST_WAIT_MS, 'late', { ref: false })])) return false;
        const hasChangedUnheard = folder.stamp === stampBefore && folder.stamp !== stampOf(stats);
        if (hasChangedUnheard) this.#requestScan(folder.path);
        return this.#isFollowed(folder);
    }

    /** Does now whatever is still to do for the names at any depth in a folder. Gives the number of folders. */
    async bringUpToDate(top: string): Promise<number> {
        await this.#meetShare();
        if (!this.#watched.get(top)) await this.names.scanEntry(top);
        const paths = [top];
        for (const path of paths) {
            await this.names.scanUnderWay(path);
            const folder = this.#watched.get(path);
            if (folder) await this.names.catchUp(folder);
            if (this.#toScan.delete(path) || !folder?.isScanned) await this.names.scanFolder(path);
            else if (!this.#isFollowed(folder)) await this.names.scanFolder(path, 'new names');
            this.#watched.get(path)?.subfolders.forEach((subfolder) => paths.push(subfolder));
        }
        this.#reading.wake();
        return paths.length;
    }

    async close(): Promise<void> {
        this.#stop.abort();
        this.metadata.close();
        for (const chore of [this.#revisiting, this.#scanning, this.#following, this.#reading]) await chore.rested();
        this.#watched.forgetAll();
    }

    #isFollowed(folder: WatchedFolder): boolean {
        const isTrusted = folder.isScanned && !this.#toScan.has(folder.path);
        return isTrusted && this.#watched.isWatched(folder) && !this.#disk?.isOnNetwork;
    }

    #requestScan(path: string): void {
        this.#toScan.add(path);
        this.#scanning.wake();
    }

    async #scan(): Promise<void> {
        for (const path of this.#toScan) {
            this.#stop.signal.throwIfAborted();
            this.#toScan.delete(path);
            await this.#meetShare();
            await this.names.scanFolder(path).catch((error: unknown) => this.#fail(error));
        }
        this.#reading.wake();
    }

    /** What comes before the first scan, and again after the disk has been away. */
    async #meetShare(): Promise<void> {
        if (!this.#meeting) await this.#share.assertAvailable();
        this.#meeting ??= (async () => {
            this.#isIndexing = true;
            this.#disk = await diskOf(this.#share.root);
            await loadGivenDates(this.#share, this.#store);
        })().catch((error: unknown) => this.#fail(error));
        await this.#meeting;
    }

    async #followChanges(): Promise<void> {
        await sleep(GATHER_MS, undefined, { signal: this.#stop.signal });
        for (const folder of [...this.#changed]) {
            this.#changed.delete(folder);
            await this.names.catchUp(folder).catch((error: unknown) => this.#fail(error));
        }
        this.#reading.wake();
    }

    async #readMetadata(): Promise<void> {
        if (this.#isIndexing) await this.#scanning.rested();
        if (await this.metadata.readSome()) this.#reading.wake();
        else if (!this.#scanning.isBusy && !this.names.isScanning) this.#isIndexing = false;
    }

    async #revisit(): Promise<void> {
        await this.#share.assertAvailable();
        // No watch hears of a disk that is mounted over the share's folder.
        if ((await diskOf(this.#share.root)).id !== this.#disk?.id) {
            this.#forgetDisk();
            return this.#requestScan(ROOT_PATH);
        }
        const startedAt = performance.now();
        for (const folder of this.#watched.all()) {
            if (!this.#isFollowed(folder)) this.#requestScan(folder.path);
        }
        await this.#scanning.rested();
        this.#reading.wake();
        const now = performance.now();
        this.#restUntil = now + Math.max(SHORTEST_REST_MS, REST_PER_SCAN * (now - startedAt));
    }

    #chore(step: () => Promise<void>): Chore {
        return new Chore(async () => {
            if (!this.#stop.signal.aborted) await step().catch((error: unknown) => this.#fail(error));
        });
    }

    #fail(error: unknown): void {
        if (this.#stop.signal.aborted) return;
        if (!(error instanceof ApiError && error.code === 'share_unavailable')) return this.#onFailure(error);
        // The index stays as it is, and each visit looks whether the disk is back.
        this.#forgetDisk();
        this.#isIndexing = false;
    }

    #forgetDisk(): void {
        this.#meeting = undefined;
        this.#toScan.clear();
        this.#changed.clear();
        this.#watched.forgetAll();
    }
}
