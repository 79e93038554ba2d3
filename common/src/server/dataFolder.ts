import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { messageOf } from './log.ts';
import { StartupError, systemCodeOf } from './systemErrors.ts';

/** Node has no file locks. SQLite's are the system's own, so a crash leaves no stale one behind. */
async function lock(file: string): Promise<AsyncDisposable> {
    const holder = await new Promise<sqlite3.Database>((resolve, reject) => {
        const opened: sqlite3.Database = new sqlite3.Database(file, (error) =>
            error ? reject(error) : resolve(opened),
        );
    });
    const release = promisify(holder.close.bind(holder));
    try {
        await promisify(holder.exec.bind(holder))('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    } catch (error) {
        await release();
        throw error;
    }
    return { [Symbol.asyncDispose]: release };
}

/** Makes the data folder, and keeps any other process of the same role out of it until disposed. */
export async function claimDataFolder(dataDir: string, role: 'gateway' | 'agent'): Promise<AsyncDisposable> {
    try {
        await mkdir(dataDir, { recursive: true, mode: 0o700 });
        return await lock(join(dataDir, `${role}.lock`));
    } catch (error) {
        throw new StartupError(
            systemCodeOf(error) === 'SQLITE_BUSY'
                ? `Another ${role} is already using the data folder ${dataDir}. Stop it, or choose another --data-dir.`
                : `The data folder ${dataDir} cannot be used: ${messageOf(error)}`,
        );
    }
}
