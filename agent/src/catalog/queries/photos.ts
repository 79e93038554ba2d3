import type { MediaQuery, PhotoDay, PhotosQuery } from '@nfa/common';
import type { Listing } from '../cursor.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { FOUND_COLUMNS, WITH_FOLDER, type FoundRow } from './columns.ts';
import { slice } from './paging.ts';

/** The video half of a Live Photo is reached through its photo. */
const IS_OWN_ITEM = 's.isLiveHalf = 0';

/** Newest first. */
export function listDays(store: IndexStore): Promise<PhotoDay[]> {
    return store.summarize(
        `SELECT substr(timeKey, 1, 10) AS day, count(*) AS count FROM shots s WHERE ${IS_OWN_ITEM}
        GROUP BY day ORDER BY day DESC`,
    );
}

export async function listPhotos(store: IndexStore, query: PhotosQuery): Promise<Listing<FoundRow>> {
    const isDescending = query.order === 'newest';
    const where = [IS_OWN_ITEM];
    // The keys of a day all go on with `T`.
    if (query.from && !query.cursor) where.push(isDescending ? "timeKey < $day || 'U'" : 'timeKey > $day');
    const shots = {
        columns: FOUND_COLUMNS,
        from: `shots s CROSS JOIN entries e ON e.id = s.entryId ${WITH_FOLDER}`,
        where,
        values: { day: query.from },
        orderBy: ['timeKey', 's.entryId'],
        isDescending,
    };
    const page = await slice<FoundRow>(store, query.order, shots, query);
    return { ...page, total: await store.count(`shots s WHERE ${IS_OWN_ITEM}`) };
}

export async function listVideos(store: IndexStore, query: MediaQuery): Promise<Listing<FoundRow>> {
    const from = 'entries e INDEXED BY videosByName CROSS JOIN shots s ON s.entryId = e.id';
    const where = ["e.kind = 'video'", IS_OWN_ITEM];
    const videos = { columns: FOUND_COLUMNS, from: `${from} ${WITH_FOLDER}`, where, orderBy: ['sortKey', 'folderId'] };
    const page = await slice<FoundRow>(store, query.view, videos, query);
    return { ...page, total: await store.count(`${from} WHERE ${where.join(' AND ')}`) };
}
