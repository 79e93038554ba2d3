import type { Artist, MediaQuery, Track } from '@nfa/common';
import type { Listing } from '../cursor.ts';
import { groupKeyOf } from '../sortKey.ts';
import type { IndexStore } from '../store/indexStore.ts';
import { LISTED_COLUMNS, WITH_FOLDER, type FoundRow } from './columns.ts';
import { slice, type OrderedQuery } from './paging.ts';

export type TrackRow = FoundRow & Pick<Track, 'title' | 'artist' | 'albumArtist' | 'album' | 'disc' | 'track'>;

const SONGS = `tracks t CROSS JOIN entries e ON e.id = t.entryId ${WITH_FOLDER}`;
const SONG_COLUMNS = `f.path AS folder, ${LISTED_COLUMNS}, title, artist, albumArtist, album, disc, track, durationSec`;

async function listMusic<Row>(
    store: IndexStore,
    query: MediaQuery,
    shape: Omit<OrderedQuery, 'where'>,
): Promise<Listing<Row>> {
    const values = { artist: groupKeyOf(query.artist ?? ''), album: groupKeyOf(query.album ?? '') };
    const where = [query.artist ? 'artistKey = $artist' : 'true', query.album ? 'albumKey = $album' : 'true'];
    const matches = `tracks WHERE ${where.join(' AND ')}`;
    const counted = shape.isGrouped ? `(SELECT DISTINCT ${shape.orderBy.join()} FROM ${matches})` : matches;
    const page = await slice<Row>(store, query.view, { ...shape, where, values }, query);
    return { ...page, total: await store.count(counted, values) };
}

/** Album artists, so that a compilation stays whole. */
export function listArtists(store: IndexStore, query: MediaQuery): Promise<Listing<Artist>> {
    const columns = 'min(albumArtist) AS name, count(DISTINCT albumKey) AS albumCount, count(*) AS trackCount';
    return listMusic(store, query, { columns, from: 'tracks', orderBy: ['artistKey'], isGrouped: true });
}

/** The first track of each album: beside min(), SQLite takes the plain columns from the row that holds the minimum. */
export function listAlbums(store: IndexStore, query: MediaQuery): Promise<Listing<TrackRow & { trackCount: number }>> {
    const columns = `${SONG_COLUMNS}, min(trackKey), count(*) AS trackCount`;
    return listMusic(store, query, { columns, from: SONGS, orderBy: ['albumKey', 'artistKey'], isGrouped: true });
}

export function listTracks(store: IndexStore, query: MediaQuery): Promise<Listing<TrackRow>> {
    const orderBy = ['artistKey', 'albumKey', 'trackKey', 't.entryId'];
    return listMusic(store, query, { columns: SONG_COLUMNS, from: SONGS, orderBy });
}
