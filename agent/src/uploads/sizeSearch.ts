import { lstat } from 'node:fs';
import { promisify } from 'node:util';
import { joinPath } from '@nfa/common';
import type { Listed, Listings } from './listings.ts';
import { forEachAtOnce } from './slowWork.ts';

/** Writing into a file leaves its folder's stamp alone, so this many of the latest files are looked at every time. */
const WATCHED_FILES = 1_000;
const AT_ONCE = 64;

// The promise API's own lstat takes over twice as long, which shows with 100,000 files.
const quickLstat = promisify(lstat);

export interface Candidate {
    realPath: string;
    facts: NonNullable<Listed['facts']>;
}

function measure(realFolder: string, items: Listed[]): Promise<void> {
    return forEachAtOnce(AT_ONCE, items, async (item) => {
        const stats = await quickLstat(joinPath(realFolder, item.name)).catch(() => undefined);
        if (!stats || (item.facts?.changedMs === stats.ctimeMs && item.facts.size === stats.size)) return;
        const kind = stats.isFile() ? 'file' : stats.isDirectory() ? 'folder' : 'other';
        item.facts = { kind, size: stats.size, changedMs: stats.ctimeMs };
    });
}

/** The files at any depth in a folder that have one of these sizes. Links are not followed. */
export async function filesOfSize(listings: Listings, realTop: string, sizes: Set<number>): Promise<Candidate[]> {
    const tree = new Map<string, Listed[]>([[realTop, []]]);
    const changeTimes: number[] = [];
    for (const realFolder of tree.keys()) {
        // A folder that cannot be read proves nothing about the bytes in it.
        const items = [...((await listings.current(realFolder).catch(() => undefined))?.items.values() ?? [])];
        const unseen = items.filter(({ facts }) => !facts);
        await measure(realFolder, unseen);
        tree.set(realFolder, items);
        for (const { name, facts } of items) {
            if (facts?.kind === 'folder') tree.set(joinPath(realFolder, name), []);
            if (facts) changeTimes.push(facts.changedMs);
        }
    }

    const settledUntil =
        Float64Array.from(changeTimes)
            .sort()
            .at(-1 - WATCHED_FILES) ?? -Infinity;
    const found: Candidate[] = [];
    for (const [realFolder, items] of tree) {
        const latest = items.filter(({ facts }) => facts && facts.changedMs > settledUntil);
        await measure(realFolder, latest);
        for (const { name, facts } of items) {
            if (facts?.kind === 'file' && sizes.has(facts.size))
                found.push({ realPath: joinPath(realFolder, name), facts });
        }
    }
    return found;
}
