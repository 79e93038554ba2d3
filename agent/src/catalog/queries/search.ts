import { foldText, ROOT_PATH, type FileEntry, type FilesQuery } from '@nfa/common';
import type { Listing } from '../cursor.ts';
import { SORT_COLUMNS } from '../sortKey.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { FOLDER_IS_WITHIN, FOUND_COLUMNS, WITH_FOLDER, WITH_SHOT, type FoundRow } from './columns.ts';
import { sliceFoldersFirst } from './paging.ts';

export type SizedFile = Pick<FileEntry, 'path' | 'size'> & { changedMs: number };

/** Past this many matches, walking all names in order fills a page sooner than sorting the matches does. */
const FEW_MATCHES = 3000;
const MOST_LOOKUPS = 50_000;

/** The ids of the matches as JSON, where the text is long enough to have trigrams and few names hold it. */
async function fewMatches(store: IndexStore, text: string): Promise<string | undefined> {
    if ([...text].length < 3 || text.includes('\0')) return undefined;
    const [matches] = await store.select<{ ids: string }>(
        `SELECT json_group_array(rowid) AS ids
        FROM (SELECT rowid FROM trigrams WHERE trigrams MATCH $phrase LIMIT ${FEW_MATCHES + 1})
        HAVING count(*) <= ${FEW_MATCHES}`,
        { phrase: `"${text.replaceAll('"', '""')}"` },
    );
    return matches?.ids;
}

export async function search(store: IndexStore, path: string, query: FilesQuery): Promise<Listing<FoundRow>> {
    const text = foldText(query.q ?? '');
    const ids = await fewMatches(store, text);
    const candidates = ids ? 'json_each($ids) CROSS JOIN entries e ON e.id = value' : 'entries e INDEXED BY allNames';
    const where = ['instr(e.folded, $text)'];
    if (query.type) where.push('e.kind = $kind');
    if (path !== ROOT_PATH) where.push(`+e.folderId IN (SELECT id FROM folders f WHERE ${FOLDER_IS_WITHIN})`);

    const values = { text, ids, path, kind: query.type };
    const total = await store.count(`${candidates} WHERE ${where.join(' AND ')}`, values);
    if (total === 0) return { entries: [], nextCursor: null, total };

    const from = `${candidates} ${WITH_FOLDER} ${WITH_SHOT}`;
    const orderBy = [...SORT_COLUMNS[query.sort], 'folderId'];
    const matches = { columns: FOUND_COLUMNS, from, where, values, orderBy };
    return { ...(await sliceFoldersFirst<FoundRow>(store, matches, query)), total };
}

export function filesOfSize(store: IndexStore, path: string, sizes: number[], folders: number): Promise<SizedFile[]> {
    // The plus sign makes SQLite read all sizes in a folder, in place of looking each wanted one up.
    const size = folders * sizes.length > MOST_LOOKUPS ? '+size' : 'size';
    return store.select(
        `SELECT rtrim(f.path, '/') || '/' || name AS path, size, changedMs
        FROM folders f CROSS JOIN entries e INDEXED BY entriesBySize ON e.folderId = f.id
        WHERE ${FOLDER_IS_WITHIN} AND isFile = 1 AND ${size} IN (SELECT value FROM json_each($sizes)) AND NOT isLink`,
        { path, sizes: JSON.stringify(sizes) },
    );
}
