import type { EntryRow } from '../entries.ts';
import { GIVEN_DATE } from '../store/givenDates.ts';

// Throughout the queries, `e` is an entry, `f` its folder, `s` its row in shots and `t` its row in tracks.

export type FoundRow = EntryRow & { folder: string };

/** A copy in the photo's own folder is preferred. */
const LIVE_VIDEO_PATH = `CASE WHEN s.contentId IS NOT NULL AND NOT s.isVideo THEN (
    SELECT path FROM (
        SELECT rtrim(vf.path, '/') || '/' || ve.name AS path, ve.folderId = e.folderId AS isBeside
        FROM shots v CROSS JOIN entries ve ON ve.id = v.entryId CROSS JOIN folders vf ON vf.id = ve.folderId
        WHERE v.contentId = s.contentId AND v.isVideo = 1)
    ORDER BY isBeside DESC, path LIMIT 1) END`;

export const LISTED_COLUMNS = 'e.name, e.isFile, e.size, e.modifiedMs';
export const ENTRY_COLUMNS = `${LISTED_COLUMNS}, coalesce(s.takenAt, ${GIVEN_DATE}) AS takenAt,
    s.width, s.height, s.durationSec, ${LIVE_VIDEO_PATH} AS liveVideoPath`;
export const FOUND_COLUMNS = `f.path AS folder, ${ENTRY_COLUMNS}`;

// CROSS JOIN holds SQLite to the order in which the tables are written.
export const WITH_FOLDER = 'CROSS JOIN folders f ON f.id = e.folderId';
export const WITH_SHOT = 'LEFT JOIN shots s ON s.entryId = e.id';

/** The folder `$path` and all below it. The character after `/` is `0`. */
export const FOLDER_IS_WITHIN =
    "(f.path = $path OR (f.path > rtrim($path, '/') || '/' AND f.path < rtrim($path, '/') || '0'))";
