import { join } from 'node:path';
import { createLog } from '@nfa/common/server/log';
import type { Share } from '../share/share.ts';
import { Indexer } from './scan/indexer.ts';
import { IndexStore, isDamage } from './store/indexStore.ts';

const log = createLog('index');

export interface Index {
    store: IndexStore;
    indexer: Indexer;
}

/** The index and its upkeep. Damage can show at any moment, and then a new index takes its place. */
export class LiveIndex {
    readonly #share: Share;
    readonly #file: string;
    #current: Index;
    #rebuilding: Promise<void> | undefined;
    #isClosed = false;

    private constructor(share: Share, file: string, store: IndexStore) {
        this.#share = share;
        this.#file = file;
        this.#current = this.#start(store);
    }

    static async open(share: Share, dataDir: string): Promise<LiveIndex> {
        const file = join(dataDir, 'index.sqlite');
        return new LiveIndex(share, file, await IndexStore.open(file, share.root));
    }

    async use<Result>(work: (index: Index) => Promise<Result>): Promise<Result> {
        await this.#rebuilding;
        const index = this.#current;
        try {
            return await work(index);
        } catch (error) {
            if (isDamage(error)) this.#rebuild(index.store, error);
            await this.#rebuilding;
            if (index === this.#current) throw error;
            return work(this.#current);
        }
    }

    /** For work that a request can do without: files must list, upload and delete when the index's disk is full. */
    tryTo<Result>(work: (index: Index) => Promise<Result>): Promise<Result | undefined> {
        return this.use(work).catch((error: unknown) => void log.warn('Went on without the index', error));
    }

    async close(): Promise<void> {
        this.#isClosed = true;
        await this.#rebuilding;
        await this.#stop();
    }

    #start(store: IndexStore): Index {
        const indexer = new Indexer(this.#share, store, (error) =>
            isDamage(error) ? this.#rebuild(store, error) : log.warn('Part of the share was not indexed', error),
        );
        return { store, indexer };
    }

    async #stop(): Promise<void> {
        await this.#current.indexer.close();
        await this.#current.store.close();
    }

    #rebuild(damaged: IndexStore, cause: unknown): void {
        if (this.#isClosed || this.#rebuilding || damaged !== this.#current.store) return;
        log.warn('The index is damaged and will be rebuilt', cause);
        this.#rebuilding = this.#stop()
            .then(() => IndexStore.replace(this.#file, this.#share.root))
            .then((store) => void (this.#current = this.#start(store)))
            .catch((error: unknown) => log.error('Could not rebuild the index. Start the agent again', error))
            .finally(() => (this.#rebuilding = undefined));
    }
}
