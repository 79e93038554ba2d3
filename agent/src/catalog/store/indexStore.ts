import { rm } from 'node:fs/promises';
import { openDatabase } from '@nfa/common/server/database';
import { createLog, messageOf } from '@nfa/common/server/log';
import { LRUCache } from 'lru-cache';
import { QueryTypes, type Sequelize } from 'sequelize';
import { MIGRATIONS } from './migrations.ts';

const log = createLog('index');

const WRITER_SETTINGS = [
    // A power cut may lose the last writes, which the scan at the next start makes again.
    'synchronous = NORMAL',
    // A scan writes the same pages over and over, so rarer checkpoints copy far less.
    'wal_autocheckpoint = 8000',
    'cache_size = -6000',
    // So that a replaced row fires its delete trigger.
    'recursive_triggers = ON',
];

export type Values = Record<string, string | number | undefined>;

export function isDamage(error: unknown): boolean {
    return /SQLITE_(CORRUPT|NOTADB)|no such table/.test(messageOf(error));
}

/** SQLite refuses a value that the statement does not name. */
function namedIn(sql: string, values: Values): Values {
    return Object.fromEntries([...sql.matchAll(/\$(\w+)/g)].map(([, name = '']) => [name, values[name]]));
}

/**
 * The index's database. Reads have a connection of their own, so they never wait for a write. Each write is one
 * statement, which makes it all or nothing.
 */
export class IndexStore {
    readonly #writer: Sequelize;
    readonly #reader: Sequelize;
    readonly #summaries = new LRUCache<string, Promise<object[]>>({ max: 50 });

    private constructor(writer: Sequelize, reader: Sequelize) {
        this.#writer = writer;
        this.#reader = reader;
    }

    /** Starts afresh where the file is damaged or describes another share. */
    static async open(file: string, shareRoot: string): Promise<IndexStore> {
        const store = await IndexStore.#connect(file, shareRoot).catch((error: unknown) => {
            if (!isDamage(error)) throw error;
            log.warn('The index is damaged and will be rebuilt', error);
        });
        return store ?? IndexStore.replace(file, shareRoot);
    }

    static async replace(file: string, shareRoot: string): Promise<IndexStore> {
        for (const ending of ['-wal', '-shm', '']) await rm(file + ending, { force: true });
        return (await IndexStore.#connect(file, shareRoot))!;
    }

    static async #connect(file: string, root: string): Promise<IndexStore | undefined> {
        const writer = await openDatabase(file, MIGRATIONS);
        let store: IndexStore | undefined;
        try {
            for (const setting of WRITER_SETTINGS) await writer.query(`PRAGMA ${setting}`);
            await writer.query('INSERT OR IGNORE INTO share VALUES ($root)', { bind: { root } });
            const shares = await writer.query('SELECT root FROM share', { type: QueryTypes.SELECT });
            if (shares.length === 1) store = new IndexStore(writer, await openDatabase(file, MIGRATIONS));
            return store;
        } finally {
            if (!store) await writer.close();
        }
    }

    select<Row extends object>(sql: string, values: Values = {}): Promise<Row[]> {
        return this.#reader.query<Row>(sql, { bind: namedIn(sql, values), type: QueryTypes.SELECT });
    }

    /** For a query that passes over many rows to give a few. Its answer is kept until the index changes. */
    summarize<Row extends object>(sql: string, values: Values = {}): Promise<Row[]> {
        const key = JSON.stringify([sql, namedIn(sql, values)]);
        if (!this.#summaries.has(key)) {
            const rows = this.select<Row>(sql, values);
            this.#summaries.set(key, rows);
            rows.catch(() => this.#summaries.delete(key));
        }
        return this.#summaries.get(key) as Promise<Row[]>;
    }

    async count(source: string, values?: Values): Promise<number> {
        const [row] = await this.summarize<{ total: number }>(`SELECT count(*) AS total FROM ${source}`, values);
        return row?.total ?? 0;
    }

    async write(sql: string, values: Values = {}): Promise<void> {
        const changes = await this.#writer.query(sql, { bind: namedIn(sql, values), type: QueryTypes.BULKUPDATE });
        if (changes > 0) this.#summaries.clear();
    }

    /** Runs a statement that reads `rows`, which all have the same fields, as the table `batch`. */
    async writeBatch(rows: object[], sql: string, values: Values = {}): Promise<void> {
        if (!rows[0]) return;
        const columns = Object.keys(rows[0]).map((field, index) => `value ->> ${index} AS ${field}`);
        await this.write(`WITH batch AS MATERIALIZED (SELECT ${columns.join()} FROM jsonb_each($batch)) ${sql}`, {
            ...values,
            batch: JSON.stringify(rows.map(Object.values)),
        });
    }

    async close(): Promise<void> {
        await this.#reader.close();
        await this.#writer.close();
    }
}
