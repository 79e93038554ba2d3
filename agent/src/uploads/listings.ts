import { readdir, stat } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Share } from '../share/share.ts';
import { stampOf } from '../share/versions.ts';

const MOST_NAMES = 500_000;
const KEEP_MS = 10 * 60_000;
/** A change within one tick of a disk's clock leaves the folder's stamp as it was. FAT's tick is the longest. */
const CLOCK_TICK_MS = 2_500;
/** Up to this many names, reading a folder again costs less than storing a photo. */
const FEW_NAMES = 1_000;

/** Equal for names that a Mac, Windows or a FAT disk would take for one. */
function clashKey(name: string): string {
    return name.normalize('NFD').toUpperCase();
}

class Listing {
    readonly names = new Set<string>();
    readonly #byClashKey = new Map<string, string>();
    stamp = '';
    /** Whether an unchanged stamp proves unchanged names. */
    isSettled = false;
    readAt = 0;

    add(name: string): void {
        this.names.add(name);
        this.#byClashKey.set(clashKey(name), name);
    }

    /** The name in this folder that `name` clashes with. */
    namesake(name: string): string | undefined {
        return this.names.has(name) ? name : this.#byClashKey.get(clashKey(name));
    }
}

/** The names in the folders that uploads go to, so that a huge folder is not read again for each photo. */
export class Listings {
    readonly #share: Share;
    readonly #turns = new PQueue({ concurrency: 1 });
    readonly #cache = new LRUCache<string, Listing>({
        maxSize: MOST_NAMES,
        sizeCalculation: ({ names }) => Math.min(MOST_NAMES, names.size + 1),
        ttl: KEEP_MS,
        ttlAutopurge: true,
    });

    constructor(share: Share) {
        this.#share = share;
    }

    /** Holds every name that was in the folder when this was called. */
    current(realFolder: string): Promise<Listing> {
        const askedAt = performance.now();
        return this.#turns.add(() => this.#read(realFolder, ({ readAt }) => readAt > askedAt));
    }

    /** Gives the name that is in the way. With none, it runs `create`, while no other upload can take a name. */
    takeName(realFolder: string, name: string, create?: () => Promise<void>): Promise<string | undefined> {
        return this.#turns.add(async () => {
            const listing = await this.#read(realFolder, ({ names }) => names.size > FEW_NAMES);
            const namesake = listing.namesake(name);
            if (namesake !== undefined || !create) return namesake;
            await create();
            listing.add(name);
            listing.stamp = stampOf(await stat(realFolder));
            listing.isSettled = false;
            return undefined;
        });
    }

    async #read(realFolder: string, trustsStamp: (listing: Listing) => boolean): Promise<Listing> {
        const readAt = performance.now();
        const stats = await stat(realFolder);
        const known = this.#cache.get(realFolder);
        if (known?.stamp === stampOf(stats) && (known.isSettled || trustsStamp(known))) return known;

        const isSettled = Date.now() - Math.max(stats.ctimeMs, stats.mtimeMs) > CLOCK_TICK_MS;
        const names = (await readdir(realFolder)).filter(this.#share.visibilityIn(realFolder));
        const isSame = known?.names.size === names.length && names.every((name) => known.names.has(name));
        const listing = isSame ? known : new Listing();
        if (!isSame) for (const name of names) listing.add(name);
        this.#cache.set(realFolder, Object.assign(listing, { stamp: stampOf(stats), isSettled, readAt }));
        return listing;
    }
}
