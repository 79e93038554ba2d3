import { kindOf, LIMITS, parentPath, type FileEntry, type Page } from '@nfa/common';
import { send, type Endpoint } from '../api/client';
import { Failure } from '../api/failure';
import { folderListing } from '../files/folderListing';
import { entryOfSaved, savedStore } from '../saved/savedFiles';

/** The songs of a paged route, read only as far as the one after the song that plays. */
export class SongList {
    /** Just the first song, until its place among the others is known. */
    songs: readonly FileEntry[];
    readonly #endpoint: Endpoint;
    #listed: FileEntry[] = [];
    /** Undefined before the first page, and null after the last. */
    #cursor: string | null | undefined;
    #reading: Promise<void> = Promise.resolve();

    constructor(first: FileEntry, endpoint: Endpoint) {
        this.songs = [first];
        this.#endpoint = endpoint;
    }

    /** In the order that Files shows. */
    static ofFolder(song: FileEntry): SongList {
        return new SongList(song, folderListing(song.deviceId, parentPath(song.path)));
    }

    neighbourOf(song: FileEntry, step: 1 | -1): FileEntry | undefined {
        return this.songs[indexIn(this.songs, song) + step];
    }

    /** Never rejects. After a failure, the next call goes on from the same page. */
    readPast(song: FileEntry, signal: AbortSignal): Promise<void> {
        return (this.#reading = this.#reading
            .then(() => this.#readPages(song, signal))
            .catch((error: unknown) => {
                if (Failure.from(error).isPassing && this.songs.length === 1) this.#useSavedSongs(song);
            }));
    }

    async #readPages(song: FileEntry, signal: AbortSignal): Promise<void> {
        const hasNext = (): boolean => indexIn(this.#listed.slice(0, -1), song) >= 0;
        while (this.#cursor !== null && !hasNext()) {
            const params = { ...this.#endpoint.params, limit: LIMITS.pageSize, cursor: this.#cursor };
            const { data } = await send<Page<FileEntry>>({ ...this.#endpoint, params, signal });
            this.#listed = this.#listed.concat(data.entries.filter(isSong));
            this.#cursor = data.nextCursor;
            if (indexIn(this.#listed, song) >= 0) this.songs = this.#listed;
        }
    }

    /** With the device out of reach, a saved song is followed by the other saved ones. */
    #useSavedSongs(song: FileEntry): void {
        const saved = savedStore
            .getState()
            .files.filter(({ state, deviceId }) => state === 'done' && deviceId === song.deviceId)
            .map(entryOfSaved)
            .filter(isSong)
            .sort((one, other) => one.path.localeCompare(other.path, undefined, { numeric: true }));
        if (indexIn(saved, song) < 0) return;
        this.songs = saved;
        this.#cursor = null;
    }
}

function isSong(entry: FileEntry): boolean {
    return kindOf(entry) === 'audio';
}

function indexIn(songs: readonly FileEntry[], song: FileEntry): number {
    return songs.findIndex(({ path }) => path === song.path);
}
