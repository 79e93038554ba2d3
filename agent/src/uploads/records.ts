import { join } from 'node:path';
import type { ErrorCode } from '@nfa/common';
import { openDatabase, type Migration } from '@nfa/common/server/database';
import { QueryTypes, type Sequelize } from 'sequelize';

const MIGRATIONS: Migration[] = [
    [
        `CREATE TABLE resumables (
            id TEXT PRIMARY KEY, stagedPath TEXT NOT NULL, size INTEGER NOT NULL, targetFolder TEXT NOT NULL,
            name TEXT NOT NULL, sha256 TEXT, takenAt TEXT, refusal TEXT, createdMs INTEGER NOT NULL
        )`,
        `CREATE TABLE hashes (
            realPath TEXT PRIMARY KEY, stamp TEXT NOT NULL, sha256 TEXT NOT NULL, isSynced INTEGER NOT NULL
        ) WITHOUT ROWID`,
        'CREATE TABLE mountPoints (realPath TEXT PRIMARY KEY)',
    ],
];

/** A tus upload. Its offset is not here: the staged file's size is the only truth about that. */
export interface Resumable {
    id: string;
    stagedPath: string;
    size: number;
    targetFolder: string;
    name: string;
    sha256: string | null;
    takenAt: string | null;
    /** Why its complete bytes were not published. */
    refusal: ErrorCode | null;
    createdMs: number;
}

export interface FileHash {
    sha256: string;
    /** Whether the file and its name are known to have reached the disk. */
    isSynced: boolean;
}

/** What uploads remember across restarts. Losing it costs bytes sent or hashed again, and never a file. */
export class UploadRecords {
    readonly #database: Sequelize;

    private constructor(database: Sequelize) {
        this.#database = database;
    }

    static async open(dataDir: string): Promise<UploadRecords> {
        const database = await openDatabase(join(dataDir, 'uploads.sqlite'), MIGRATIONS);
        await database.query('PRAGMA synchronous = NORMAL');
        return new UploadRecords(database);
    }

    async resumable(id: string): Promise<Resumable | undefined> {
        return (await this.#select<Resumable>('* FROM resumables WHERE id = $id', { id }))[0];
    }

    resumablesCreatedBefore(timeMs: number): Promise<Resumable[]> {
        return this.#select('* FROM resumables WHERE createdMs < $timeMs', { timeMs });
    }

    /** Those that lack only a free name come first. */
    resumablesOf(content: Pick<Resumable, 'targetFolder' | 'size' | 'sha256'>): Promise<Resumable[]> {
        return this.#select(
            `* FROM resumables WHERE targetFolder = $targetFolder AND size = $size AND sha256 = $sha256
            ORDER BY refusal IS NULL, createdMs DESC`,
            content,
        );
    }

    async saveResumable(resumable: Resumable): Promise<void> {
        await this.#database.query(
            `REPLACE INTO resumables
            VALUES ($id, $stagedPath, $size, $targetFolder, $name, $sha256, $takenAt, $refusal, $createdMs)`,
            { bind: { ...resumable } },
        );
    }

    async removeResumable(id: string): Promise<void> {
        await this.#database.query('DELETE FROM resumables WHERE id = $id', { bind: { id } });
    }

    async hash(realPath: string, stamp: string): Promise<FileHash | undefined> {
        const [row] = await this.#select<{ sha256: string; isSynced: number }>(
            'sha256, isSynced FROM hashes WHERE realPath = $realPath AND stamp = $stamp',
            { realPath, stamp },
        );
        return row && { sha256: row.sha256, isSynced: row.isSynced === 1 };
    }

    async saveHash(realPath: string, stamp: string, hash: FileHash): Promise<void> {
        await this.#database.query('REPLACE INTO hashes VALUES ($realPath, $stamp, $sha256, $isSynced)', {
            bind: { realPath, stamp, ...hash },
        });
    }

    async mountPoints(): Promise<string[]> {
        return (await this.#select<{ realPath: string }>('* FROM mountPoints', {})).map(({ realPath }) => realPath);
    }

    async saveMountPoint(realPath: string): Promise<void> {
        await this.#database.query('REPLACE INTO mountPoints VALUES ($realPath)', { bind: { realPath } });
    }

    close(): Promise<void> {
        return this.#database.close();
    }

    #select<Row extends object>(query: string, bind: Record<string, unknown>): Promise<Row[]> {
        return this.#database.query<Row>(`SELECT ${query}`, { bind, type: QueryTypes.SELECT });
    }
}
