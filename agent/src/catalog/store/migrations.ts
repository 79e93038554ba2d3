import type { Migration } from '@nfa/common/server/database';

const NAMES = [
    'CREATE TABLE share (root TEXT PRIMARY KEY)',

    `CREATE TABLE folders (
        id INTEGER PRIMARY KEY,
        entryId INTEGER UNIQUE REFERENCES entries ON DELETE CASCADE,
        path TEXT NOT NULL UNIQUE)`,
    `CREATE TABLE entries (
        id INTEGER PRIMARY KEY,
        folderId INTEGER NOT NULL REFERENCES folders ON DELETE CASCADE,
        name TEXT NOT NULL, sortKey TEXT NOT NULL, folded TEXT NOT NULL,
        kind TEXT NOT NULL, isFile INTEGER NOT NULL, isLink INTEGER NOT NULL,
        size INTEGER NOT NULL, modifiedMs INTEGER NOT NULL, changedMs INTEGER NOT NULL, inode INTEGER NOT NULL,
        reading TEXT CHECK (reading IN ('due', 'failed')),
        UNIQUE (folderId, name))`,
    "INSERT INTO folders (path) VALUES ('/')",
    'CREATE INDEX entriesByName ON entries (folderId, isFile, sortKey)',
    'CREATE INDEX entriesByTime ON entries (folderId, isFile, modifiedMs, sortKey)',
    'CREATE INDEX entriesBySize ON entries (folderId, isFile, size, sortKey)',
    'CREATE INDEX allNames ON entries (isFile, sortKey, folderId, kind, folded)',
    "CREATE INDEX videosByName ON entries (sortKey, folderId) WHERE kind = 'video'",
    "CREATE INDEX dueForReading ON entries (id) WHERE reading = 'due'",

    `CREATE TRIGGER folderAdded AFTER INSERT ON entries WHEN NOT new.isFile AND NOT new.isLink BEGIN
        INSERT INTO folders (entryId, path)
        SELECT new.id, rtrim(path, '/') || '/' || new.name FROM folders WHERE id = new.folderId;
    END`,
    `CREATE TRIGGER folderRenamed AFTER UPDATE OF name ON entries WHEN NOT new.isFile BEGIN
        UPDATE folders SET path = above || new.name || substr(path, length(above || old.name) + 1)
        FROM (SELECT rtrim(path, '/') || '/' AS above FROM folders WHERE id = new.folderId)
        WHERE entryId = new.id OR (path > above || old.name || '/' AND path < above || old.name || '0');
    END`,

    `CREATE VIRTUAL TABLE trigrams USING fts5 (
        folded, content = entries, content_rowid = id, columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    `CREATE TRIGGER nameAdded AFTER INSERT ON entries BEGIN
        INSERT INTO trigrams (rowid, folded) VALUES (new.id, new.folded);
    END`,
    `CREATE TRIGGER nameRemoved AFTER DELETE ON entries BEGIN
        INSERT INTO trigrams (trigrams, rowid, folded) VALUES ('delete', old.id, old.folded);
    END`,
    `CREATE TRIGGER nameChanged AFTER UPDATE OF folded ON entries BEGIN
        INSERT INTO trigrams (trigrams, rowid, folded) VALUES ('delete', old.id, old.folded);
        INSERT INTO trigrams (rowid, folded) VALUES (new.id, new.folded);
    END`,
];

const PHOTOS_AND_VIDEOS = [
    `CREATE TABLE givenDates (
        size INTEGER, modifiedSec INTEGER, inode INTEGER, takenAt TEXT NOT NULL,
        PRIMARY KEY (size, modifiedSec, inode)) WITHOUT ROWID`,
    `CREATE TABLE shots (
        entryId INTEGER PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
        takenAt TEXT NOT NULL, timeKey TEXT NOT NULL,
        width INTEGER, height INTEGER, durationSec REAL,
        contentId TEXT, isVideo INTEGER NOT NULL, isLiveHalf INTEGER NOT NULL DEFAULT 0)`,
    'CREATE INDEX timeline ON shots (isLiveHalf, timeKey)',
    'CREATE INDEX livePhotos ON shots (contentId, isVideo, isLiveHalf) WHERE contentId IS NOT NULL',
    `CREATE TRIGGER paired AFTER INSERT ON shots WHEN new.contentId IS NOT NULL BEGIN
        UPDATE shots SET isLiveHalf = 1 WHERE contentId = new.contentId AND isVideo = 1 AND isLiveHalf = 0
        AND EXISTS (SELECT 1 FROM shots WHERE contentId = new.contentId AND isVideo = 0);
    END`,
    `CREATE TRIGGER unpaired AFTER DELETE ON shots WHEN old.contentId IS NOT NULL
        AND NOT EXISTS (SELECT 1 FROM shots WHERE contentId = old.contentId AND isVideo = 0) BEGIN
        UPDATE shots SET isLiveHalf = 0 WHERE contentId = old.contentId AND isVideo = 1 AND isLiveHalf = 1;
    END`,
];

const MUSIC = [
    `CREATE TABLE tracks (
        entryId INTEGER PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
        title TEXT NOT NULL, artist TEXT NOT NULL, albumArtist TEXT NOT NULL, album TEXT NOT NULL,
        disc INTEGER, track INTEGER, durationSec REAL,
        artistKey TEXT NOT NULL, albumKey TEXT NOT NULL, trackKey TEXT NOT NULL)`,
    'CREATE INDEX tracksByArtist ON tracks (artistKey, albumKey, trackKey)',
    'CREATE INDEX tracksByAlbum ON tracks (albumKey, artistKey, trackKey)',
];

export const MIGRATIONS: Migration[] = [[...NAMES, ...PHOTOS_AND_VIDEOS, ...MUSIC]];
