import type { FileSort, FilesQuery } from '@nfa/common';
import { LRUCache } from 'lru-cache';
import { isUndecodable, type Located, type Share } from '../../share/share.ts';
import { stampOf } from '../../share/versions.ts';
import { readCursor, writeCursor, type Listing } from '../cursor.ts';
import type { Listed } from '../entries.ts';
import { SORT_COLUMNS, sortKeyOf } from '../sortKey.ts';
import { inspectNames, readFolder } from './readFolder.ts';

const NAMES_KEPT = 500_000;
const KEEP_MS = 30_000;

interface Ranked {
    name: string;
    isFile: number;
    /** The size or time that is sorted by, if any. */
    value: number;
    sortKey: string;
}

type Rank = Omit<Ranked, 'name'>;

function comparatorFor({ order }: FilesQuery): (left: Rank, right: Rank) => number {
    const direction = order === 'asc' ? 1 : -1;
    return (left, right) =>
        left.isFile - right.isFile ||
        direction * (left.value - right.value || (left.sortKey < right.sortKey ? -1 : +(left.sortKey > right.sortKey)));
}

/** Pages of a folder straight from the disk, in the order and with the cursors of the index. */
export class DiskListings {
    readonly #share: Share;
    readonly #sorted = new LRUCache<string, { version: string; ranked: Ranked[] }>({
        maxSize: NAMES_KEPT,
        sizeCalculation: ({ ranked }) => ranked.length,
        ttl: KEEP_MS,
        ttlAutopurge: true,
    });

    constructor(share: Share) {
        this.#share = share;
    }

    async page(folder: Located, query: FilesQuery): Promise<Listing<Listed>> {
        const list = `${query.sort} ${query.order}`;
        const position = readCursor(list, 1 + SORT_COLUMNS[query.sort].length, query.cursor);
        const compare = comparatorFor(query);

        const version = `${list} ${stampOf(folder.stats)}`;
        const kept = position && this.#sorted.get(folder.realPath);
        const ranked =
            kept?.version === version ? kept.ranked : (await this.#rank(folder.realPath, query.sort)).sort(compare);
        if (ranked.length > query.limit) this.#sorted.set(folder.realPath, { version, ranked });

        const after = position && {
            isFile: Number(position[0]),
            value: query.sort === 'name' ? 0 : Number(position[1]),
            sortKey: String(position.at(-1)),
        };
        const start = after ? ranked.findLastIndex((item) => compare(item, after) <= 0) + 1 : 0;
        const names = ranked.slice(start, start + query.limit).map(({ name }) => name);
        const last = start + query.limit < ranked.length ? ranked[start + query.limit - 1] : undefined;
        return {
            entries: await inspectNames(this.#share, folder.realPath, names),
            total: ranked.length,
            nextCursor: last
                ? writeCursor(list, [last.isFile, ...(query.sort === 'name' ? [] : [last.value]), last.sortKey])
                : null,
        };
    }

    /** Sorting by name needs no call for each entry, which is what makes a huge folder open at once. */
    async #rank(realFolder: string, sort: FileSort): Promise<Ranked[]> {
        const ranked: Ranked[] = [];
        const toInspect = new Set<string>();
        for (const item of await readFolder(this.#share, realFolder)) {
            const { name } = item;
            if (sort !== 'name' || item.isSymbolicLink() || isUndecodable(name)) toInspect.add(name);
            else ranked.push({ name, isFile: +item.isFile(), value: 0, sortKey: sortKeyOf(name) });
        }
        for (const { name, isFile, size, modifiedMs } of await inspectNames(this.#share, realFolder, [...toInspect])) {
            ranked.push({
                name,
                isFile,
                value: { name: 0, size, modified: modifiedMs }[sort],
                sortKey: sortKeyOf(name),
            });
        }
        return ranked;
    }
}
