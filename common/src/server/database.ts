import { QueryTypes, Sequelize } from 'sequelize';
import sqlite3 from 'sqlite3';
import { assertKnownFormat } from './storedFiles.ts';

/** The statements that take a database from one format version to the next. */
export type Migration = readonly string[];

/** Opens a SQLite file in WAL mode. Its `user_version` is the format version: the number of migrations applied. */
export async function openDatabase(file: string, migrations: readonly Migration[]): Promise<Sequelize> {
    const database = new Sequelize({ dialect: 'sqlite', dialectModule: sqlite3, storage: file, logging: false });
    // Outside the try: closing a connection that never opened does not return.
    await database.connectionManager.getConnection({ type: 'write' });
    try {
        const [stored] = await database.query<{ user_version: number }>('SELECT * FROM pragma_user_version', {
            type: QueryTypes.SELECT,
        });
        const version = stored?.user_version ?? 0;
        assertKnownFormat(file, version, migrations.length);

        await database.query('PRAGMA journal_mode = WAL');
        if (version < migrations.length) {
            const pending = migrations.slice(version).flat();
            for (const statement of ['BEGIN', ...pending, `PRAGMA user_version = ${migrations.length}`, 'COMMIT']) {
                await database.query(statement);
            }
        }
        return database;
    } catch (error) {
        await database.close();
        throw error;
    }
}
