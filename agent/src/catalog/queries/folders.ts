import type { FilesQuery } from '@nfa/common';
import type { Listing } from '../cursor.ts';
import type { EntryRow, Listed } from '../entries.ts';
import { SORT_COLUMNS } from '../sortKey.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { ENTRY_COLUMNS, WITH_SHOT } from './columns.ts';
import { sliceFoldersFirst } from './paging.ts';

const IN_FOLDER = 'e.folderId = (SELECT id FROM folders WHERE path = $path)';

export function countEntries(store: IndexStore, path: string): Promise<number> {
    return store.count(`entries e WHERE ${IN_FOLDER}`, { path });
}

export async function listFolder(store: IndexStore, path: string, query: FilesQuery): Promise<Listing<EntryRow>> {
    const entries = {
        columns: ENTRY_COLUMNS,
        from: `entries e ${WITH_SHOT}`,
        where: [IN_FOLDER],
        values: { path },
        orderBy: SORT_COLUMNS[query.sort],
    };
    return { ...(await sliceFoldersFirst<EntryRow>(store, entries, query)), total: await countEntries(store, path) };
}

/** Adds what the index knows to entries that came from the disk, where it knows this version of the file. */
export async function addDetails(store: IndexStore, path: string, listed: Listed[]): Promise<EntryRow[]> {
    const rows = await store.select<EntryRow>(
        `SELECT ${ENTRY_COLUMNS} FROM json_each($names) CROSS JOIN entries e ON ${IN_FOLDER} AND e.name = value ${WITH_SHOT}`,
        { path, names: JSON.stringify(listed.filter(({ isFile }) => isFile).map(({ name }) => name)) },
    );
    const known = new Map(rows.map((row) => [row.name, row]));
    return listed.map((entry) => {
        const row = known.get(entry.name);
        return row?.isFile && row.size === entry.size && row.modifiedMs === entry.modifiedMs ? row : entry;
    });
}
