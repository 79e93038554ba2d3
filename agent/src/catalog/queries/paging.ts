import type { FilesQuery } from '@nfa/common';
import { readCursor, writeCursor, type Listing, type Position } from '../cursor.ts';
import type { IndexStore, Values } from '../store/indexStore.ts';

export interface OrderedQuery {
    columns: string;
    from: string;
    where: string[];
    values?: Values;
    /** Columns that together differ for every row. */
    orderBy: string[];
    isDescending?: boolean;
    /** Gives one row for each value of `orderBy`. */
    isGrouped?: boolean;
}

interface Window {
    limit: number;
    cursor?: string;
    skip?: number;
}

type Placed<Row> = Row & { position: string };
export type Slice<Row> = Omit<Listing<Row>, 'total'>;

function rowsAfter<Row>(
    store: IndexStore,
    query: OrderedQuery,
    after: Position | undefined,
    limit: number,
    skip = 0,
): Promise<Placed<Row>[]> {
    const order = query.orderBy.join();
    const bounds = Object.fromEntries(after?.map((value, index) => [`after${index}`, value]) ?? []);
    const names = Object.keys(bounds).map((name) => `$${name}`);
    const beyond = after ? `(${order}) ${query.isDescending ? '<' : '>'} (${names.join()})` : 'true';
    return store.select(
        `SELECT ${query.columns}, json_array(${order}) AS position FROM ${query.from}
        WHERE ${[...query.where, beyond].join(' AND ')} ${query.isGrouped ? `GROUP BY ${order}` : ''}
        ORDER BY ${query.orderBy.map((column) => (query.isDescending ? `${column} DESC` : column)).join()}
        LIMIT $limit OFFSET $skip`,
        { ...query.values, ...bounds, limit, skip },
    );
}

/** `rows` holds one more than `limit` where another page follows. */
function toSlice<Row>(list: string, rows: Placed<Row>[], limit: number, lead: (row: Row) => Position): Slice<Row> {
    const last = rows.length > limit && rows[limit - 1];
    return {
        entries: rows.slice(0, limit),
        nextCursor: last ? writeCursor(list, [...lead(last), ...(JSON.parse(last.position) as Position)]) : null,
    };
}

/** `skip` counts only on the first page. */
export async function slice<Row>(
    store: IndexStore,
    list: string,
    query: OrderedQuery,
    { limit, cursor, skip }: Window,
): Promise<Slice<Row>> {
    const after = readCursor(list, query.orderBy.length, cursor);
    return toSlice(list, await rowsAfter<Row>(store, query, after, limit + 1, after ? 0 : skip), limit, () => []);
}

/** Folders lead in both directions. Asking for them and the files apart lets one index serve either way. */
export async function sliceFoldersFirst<Row extends { isFile: number }>(
    store: IndexStore,
    query: OrderedQuery,
    { sort, order, limit, cursor }: FilesQuery,
): Promise<Slice<Row>> {
    const list = `${sort} ${order}`;
    const after = readCursor(list, 1 + query.orderBy.length, cursor);
    const rows: Placed<Row>[] = [];
    for (let isFile = after?.[0] ? 1 : 0; isFile <= 1 && rows.length <= limit; isFile++) {
        const part = { ...query, where: [`e.isFile = ${isFile}`, ...query.where], isDescending: order === 'desc' };
        const start = after?.[0] === isFile ? after.slice(1) : undefined;
        rows.push(...(await rowsAfter<Row>(store, part, start, limit + 1 - rows.length)));
    }
    return toSlice(list, rows, limit, ({ isFile }) => [isFile]);
}
