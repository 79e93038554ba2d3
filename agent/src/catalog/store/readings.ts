import { splitExtension, takenAtOf, UNKNOWN_ALBUM, UNKNOWN_ARTIST } from '@nfa/common';
import type { MediaKind, Metadata } from '../metadata/metadata.ts';
import { groupKeyOf, sortKeyOf } from '../sortKey.ts';
import { GIVEN_DATE } from './givenDates.ts';
import type { IndexStore } from './indexStore.ts';

export interface MediaFile {
    id: number;
    folder: string;
    name: string;
    kind: MediaKind;
    size: number;
    modifiedMs: number;
    changedMs: number;
}

export interface Reading {
    file: MediaFile;
    metadata: Metadata;
}

const FILES = `SELECT e.id, f.path AS folder, name, kind, size, modifiedMs, changedMs
    FROM entries e JOIN folders f ON f.id = e.folderId`;

/** The rows of a batch whose file has not changed or moved while it was being read. */
const STILL_TRUE = `batch b CROSS JOIN entries e ON e.id = b.id AND e.name = b.name AND e.changedMs = b.changedMs
    CROSS JOIN folders f ON f.id = e.folderId AND f.path = b.folder`;

/** The last found come first, so that a new photo does not wait for the rest of a first scan. */
export function filesDueForReading(store: IndexStore, limit: number): Promise<MediaFile[]> {
    return store.select(`${FILES} WHERE reading = 'due' ORDER BY e.id DESC LIMIT $limit`, { limit });
}

export function mediaFilesAt(store: IndexStore, folder: string, name: string): Promise<MediaFile[]> {
    const isMedia = "kind IN ('photo', 'video', 'audio') AND NOT isLink";
    return store.select(`${FILES} WHERE f.path = $folder AND name = $name AND ${isMedia}`, { folder, name });
}

function saveShots(store: IndexStore, readings: Reading[]): Promise<void> {
    const takenAt = `coalesce(cameraTime, ${GIVEN_DATE}, lastResort)`;
    return store.writeBatch(
        readings.map(({ file, metadata: { cameraTime, utcTime, width, height, durationSec, contentId } }) => {
            const lastResort = utcTime ?? takenAtOf(new Date(file.modifiedMs));
            return { cameraTime, lastResort, width, height, durationSec, contentId, ...file };
        }),
        `REPLACE INTO shots (entryId, takenAt, timeKey, width, height, durationSec, contentId, isVideo)
        SELECT e.id, ${takenAt}, substr(${takenAt}, 1, 19) || e.sortKey, width, height, durationSec, contentId,
            e.kind = 'video'
        FROM ${STILL_TRUE}`,
    );
}

function toTrackRow({ file, metadata }: Reading): object {
    const { title = splitExtension(file.name).stem, album = UNKNOWN_ALBUM, disc, track, durationSec } = metadata;
    const { artist = metadata.albumArtist ?? UNKNOWN_ARTIST, albumArtist = artist } = metadata;
    const keys = {
        artistKey: groupKeyOf(albumArtist),
        albumKey: groupKeyOf(album),
        // A song with no number follows those that have one.
        trackKey: sortKeyOf(`${disc ?? 1} ${track ?? 'none'} ${file.name}`),
    };
    return { title, artist, albumArtist, album, disc, track, durationSec, ...keys, ...file };
}

export async function saveReadings(store: IndexStore, readings: Reading[]): Promise<void> {
    const present = readings.filter(({ metadata }) => metadata.failure !== 'missing');
    const { songs = [], shots = [] } = Object.groupBy(present, ({ file }) =>
        file.kind === 'audio' ? 'songs' : 'shots',
    );
    await saveShots(store, shots);

    const columns = 'title, artist, albumArtist, album, disc, track, durationSec, artistKey, albumKey, trackKey';
    await store.writeBatch(
        songs.map(toTrackRow),
        `REPLACE INTO tracks (entryId, ${columns}) SELECT e.id, ${columns} FROM ${STILL_TRUE}`,
    );
    await store.writeBatch(
        readings.map(({ file, metadata }) => ({ outcome: metadata.failure && 'failed', ...file })),
        `UPDATE entries SET reading = done.outcome FROM (SELECT e.id, outcome FROM ${STILL_TRUE}) AS done
        WHERE entries.id = done.id`,
    );
}
