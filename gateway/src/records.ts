import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, type Migration } from '@nfa/common/server/database';
import { messageOf } from '@nfa/common/server/log';
import { OWNER_ONLY } from '@nfa/common/server/secrets';
import { StartupError } from '@nfa/common/server/systemErrors';
import { QueryTypes, type Sequelize } from 'sequelize';

/** Times are milliseconds since 1970. */
const MIGRATIONS: Migration[] = [
    [
        `CREATE TABLE accounts (
            id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE, passwordHash TEXT NOT NULL, createdAt INTEGER NOT NULL)`,
        `CREATE TABLE sessions (
            tokenHash TEXT PRIMARY KEY, accountId TEXT NOT NULL REFERENCES accounts,
            createdAt INTEGER NOT NULL, usedAt INTEGER NOT NULL)`,
        `CREATE TABLE devices (
            id TEXT PRIMARY KEY, name TEXT NOT NULL, model TEXT NOT NULL, firmware TEXT NOT NULL,
            lastSeen INTEGER NOT NULL)`,
        `CREATE TABLE links (
            id TEXT PRIMARY KEY, accountId TEXT NOT NULL REFERENCES accounts, deviceId TEXT NOT NULL REFERENCES devices,
            passwordId TEXT NOT NULL, linkedAt INTEGER NOT NULL, UNIQUE (accountId, deviceId))`,
    ],
];

type Value = string | number;

export function recordsFile(dataDir: string): string {
    return join(dataDir, 'gateway.sqlite');
}

/** The gateway's database. Values are bound to `$1`, `$2`… */
export class Records implements AsyncDisposable {
    readonly #database: Sequelize;

    private constructor(database: Sequelize) {
        this.#database = database;
    }

    static async open(dataDir: string): Promise<Records> {
        const file = recordsFile(dataDir);
        // SQLite would make the file readable by all. Its side files take this mode too.
        await appendFile(file, '', { mode: OWNER_ONLY });
        try {
            return new Records(await openDatabase(file, MIGRATIONS));
        } catch (error) {
            if (error instanceof StartupError) throw error;
            throw new StartupError(
                `${file} cannot be opened (${messageOf(error)}). If it is damaged, restore a backup.`,
            );
        }
    }

    select<Row extends object>(sql: string, ...bind: Value[]): Promise<Row[]> {
        return this.#database.query<Row>(sql, { bind, type: QueryTypes.SELECT });
    }

    /** Gives the number of rows changed. */
    change(sql: string, ...bind: Value[]): Promise<number> {
        return this.#database.query(sql, { bind, type: QueryTypes.BULKUPDATE });
    }

    [Symbol.asyncDispose](): Promise<void> {
        return this.#database.close();
    }
}
