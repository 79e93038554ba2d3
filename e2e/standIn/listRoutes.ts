import {
    ApiError,
    dayOf,
    filesQuerySchema,
    foldText,
    kindOf,
    mediaQuerySchema,
    MESSAGES,
    parentPath,
    parseInput,
    photosQuerySchema,
    ROOT_PATH,
    splitExtension,
    supportsMediaLibrary,
    takenAtOf,
    UNKNOWN_ALBUM,
    UNKNOWN_ARTIST,
    type FileEntry,
    type FileKind,
    type Page,
    type Photo,
    type Track,
} from '@nfa/common';
import { Router } from 'express';
import { device, entryAt, itemAt, pathsWithin } from './tree.ts';

type Comparison = (left: FileEntry, right: FileEntry) => number;

const COMPARISONS = {
    name: (left, right) => left.name.localeCompare(right.name, 'en', { numeric: true }),
    modified: (left, right) => left.modifiedAt.localeCompare(right.modifiedAt),
    size: (left, right) => left.size - right.size,
} satisfies Record<string, Comparison>;

function pageOf<Entry>(all: Entry[], { limit, cursor }: { limit: number; cursor?: string }, first = 0): Page<Entry> {
    const start = Number(cursor ?? first);
    if (!(start >= 0)) throw new ApiError('invalid', 'The cursor is not valid');
    const end = start + limit;
    return {
        entries: all.slice(start, end),
        total: all.length,
        nextCursor: end < all.length ? String(end) : null,
        indexing: false,
    };
}

function entriesOfKind(...kinds: FileKind[]): FileEntry[] {
    const entries = pathsWithin(ROOT_PATH).map(entryAt);
    return entries.filter((entry) => kinds.includes(kindOf(entry))).sort(COMPARISONS.name);
}

function photosNewestFirst(): Photo[] {
    return entriesOfKind('photo', 'video')
        .map((entry) => ({ ...entry, takenAt: entry.takenAt ?? takenAtOf(new Date(entry.modifiedAt)) }))
        .sort((left, right) => right.takenAt.localeCompare(left.takenAt));
}

/** No file is looked into, so every song is an untagged one. */
function untagged(entry: FileEntry): Track {
    const tags = { artist: UNKNOWN_ARTIST, albumArtist: UNKNOWN_ARTIST, album: UNKNOWN_ALBUM, disc: null, track: null };
    return { ...entry, ...tags, title: splitExtension(entry.name).stem };
}

export const listRoutes = Router()
    .get('/files', (request, response) => {
        const { path, q, type, sort, order, ...paging } = parseInput(filesQuerySchema, request.query);
        itemAt(path, 'folder');
        const matches = (entry: FileEntry) =>
            foldText(entry.name).includes(foldText(q ?? '')) && (!type || kindOf(entry) === type);
        const inOrder: Comparison = (left, right) =>
            Number(right.isFolder) - Number(left.isFolder) ||
            (COMPARISONS[sort](left, right) || COMPARISONS.name(left, right)) * (order === 'asc' ? 1 : -1);
        const below = pathsWithin(path).slice(1).map(entryAt);
        const entries = below.filter(q || type ? matches : (entry) => parentPath(entry.path) === path);
        response.json(pageOf(entries.sort(inOrder), paging));
    })
    .get('/photos', (request, response) => {
        const { order, from, skip, ...paging } = parseInput(photosQuerySchema, request.query);
        const photos = order === 'newest' ? photosNewestFirst() : photosNewestFirst().reverse();
        const passed = photos.filter(
            ({ takenAt }) => from && (order === 'newest' ? dayOf(takenAt) > from : dayOf(takenAt) < from),
        );
        response.json(pageOf(photos, paging, passed.length + skip));
    })
    .get('/photos/days', (_request, response) => {
        const byDay = Map.groupBy(photosNewestFirst(), ({ takenAt }) => dayOf(takenAt));
        response.json([...byDay].map(([day, photos]) => ({ day, count: photos.length })));
    })
    .get('/media', (request, response) => {
        if (!supportsMediaLibrary(device.model, device.firmware))
            throw new ApiError('firmware_too_old', MESSAGES.firmwareTooOld);
        const {
            view,
            artist = UNKNOWN_ARTIST,
            album = UNKNOWN_ALBUM,
            ...paging
        } = parseInput(mediaQuerySchema, request.query);
        const songs = entriesOfKind('audio').map(untagged);
        const tracks = songs.filter((track) => track.artist === artist && track.album === album);
        const trackCount = tracks.length;
        const views: Record<typeof view, unknown[]> = {
            artists: tracks.slice(0, 1).map(() => ({ name: artist, albumCount: 1, trackCount })),
            albums: tracks.slice(0, 1).map((cover) => ({ name: album, artist, trackCount, cover })),
            tracks,
            videos: entriesOfKind('video'),
        };
        response.json(pageOf(views[view], paging));
    });
