import { ROOT_PATH } from '@nfa/common';
import type { Album, Artist, FileEntry, FilesQuery, MediaQuery, Page, PhotoDay, PhotosQuery, Track } from '@nfa/common';
import type { Share } from '../share/share.ts';
import type { Listing } from './cursor.ts';
import { DiskListings } from './disk/diskListings.ts';
import { rebase, toFileEntry, type EntryRow } from './entries.ts';
import type { Index, LiveIndex } from './liveIndex.ts';
import type { FoundRow } from './queries/columns.ts';
import { addDetails, countEntries, listFolder } from './queries/folders.ts';
import { listAlbums, listArtists, listTracks, type TrackRow } from './queries/music.ts';
import { listDays, listPhotos, listVideos } from './queries/photos.ts';
import { search } from './queries/search.ts';

/** A folder up to this size is read from the disk each time, which is quick and rests on no event. */
const SMALL_FOLDER = 500;

/** The lists that clients ask for. */
export class Library {
    readonly #share: Share;
    readonly #index: LiveIndex;
    readonly #deviceId: string;
    readonly #disk: DiskListings;

    constructor(share: Share, index: LiveIndex, deviceId: string) {
        this.#share = share;
        this.#index = index;
        this.#deviceId = deviceId;
        this.#disk = new DiskListings(share);
    }

    folder(query: FilesQuery): Promise<Page<FileEntry>> {
        return this.#page(
            (index) => this.#listFolder(index, query),
            (row) => toFileEntry(this.#deviceId, query.path, row),
        );
    }

    async search(query: FilesQuery): Promise<Page<FileEntry>> {
        const share = this.#share;
        const path =
            query.path === ROOT_PATH ? ROOT_PATH : share.pathOf((await share.locateFolder(query.path)).realPath);
        return this.#page(
            ({ store }) => search(store, path, query),
            (row) => toFileEntry(this.#deviceId, rebase(row.folder, path, query.path), row),
        );
    }

    photos(query: PhotosQuery): Promise<Page<FileEntry>> {
        return this.#page(({ store }) => listPhotos(store, query), this.#toEntry);
    }

    days(): Promise<PhotoDay[]> {
        return this.#index.use(({ store, indexer }) => {
            indexer.noteVisit();
            return listDays(store);
        });
    }

    artists(query: MediaQuery): Promise<Page<Artist>> {
        return this.#page(
            ({ store }) => listArtists(store, query),
            ({ name, albumCount, trackCount }) => ({ name, albumCount, trackCount }),
        );
    }

    albums(query: MediaQuery): Promise<Page<Album>> {
        return this.#page(
            ({ store }) => listAlbums(store, query),
            (row) => ({
                name: row.album,
                artist: row.albumArtist,
                trackCount: row.trackCount,
                cover: this.#toEntry(row),
            }),
        );
    }

    tracks(query: MediaQuery): Promise<Page<Track>> {
        return this.#page(({ store }) => listTracks(store, query), this.#toTrack);
    }

    videos(query: MediaQuery): Promise<Page<FileEntry>> {
        return this.#page(({ store }) => listVideos(store, query), this.#toEntry);
    }

    readonly #toEntry = (row: FoundRow): FileEntry => toFileEntry(this.#deviceId, row.folder, row);

    readonly #toTrack = (row: TrackRow): Track => {
        const { title, artist, albumArtist, album, disc, track } = row;
        return { ...this.#toEntry(row), title, artist, albumArtist, album, disc, track };
    };

    #page<Row, Entry>(
        list: (index: Index) => Promise<Listing<Row>>,
        present: (row: Row) => Entry,
    ): Promise<Page<Entry>> {
        return this.#index.use(async (index) => {
            index.indexer.noteVisit();
            // Taken first, so that a page which says that indexing has ended lacks nothing.
            const indexing = index.indexer.isIndexing;
            const { entries, total, nextCursor } = await list(index);
            return { entries: entries.map(present), total, nextCursor, indexing };
        });
    }

    async #listFolder({ store, indexer }: Index, query: FilesQuery): Promise<Listing<EntryRow>> {
        const folder = await this.#share.locateFolder(query.path);
        const path = this.#share.pathOf(folder.realPath);
        const isLarge = (await countEntries(store, path)) > SMALL_FOLDER;
        // Asked of a small folder too, since it sets the index right where an event was missed.
        const isCurrent = indexer.isCurrent(folder);
        if (isLarge && (await isCurrent)) return listFolder(store, path, query);

        const listing = await this.#disk.page(folder, query);
        await this.#share.assertAvailable();
        return { ...listing, entries: await addDetails(store, path, listing.entries) };
    }
}
