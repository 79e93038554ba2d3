import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createLog } from '@nfa/common/server/log';
import { LRUCache } from 'lru-cache';

const log = createLog('thumbnails');
const BLOCK_BYTES = 4096;

/** Files in one folder, the least recently used deleted past a total size. Its failures cost only speed. */
export class DiskCache {
    readonly #folder: string;
    readonly #used: LRUCache<string, true>;
    /** Settles once the files of earlier runs count towards the limit. Reads need not wait for it. */
    readonly #counted: Promise<void>;

    constructor(folder: string, maxBytes: number) {
        this.#folder = folder;
        this.#used = new LRUCache({
            maxSize: maxBytes,
            dispose: (_present, key, reason) => void (reason === 'evict' && this.#remove(key)),
        });
        this.#counted = this.#countEarlierFiles();
    }

    async read(key: string): Promise<Buffer | undefined> {
        this.#used.get(key);
        const bytes = await readFile(join(this.#folder, key)).catch(() => undefined);
        // A power cut can leave a renamed file empty.
        return bytes?.length ? bytes : undefined;
    }

    async write(key: string, bytes: Buffer): Promise<void> {
        const partial = `${key}.part`;
        try {
            await mkdir(this.#folder, { recursive: true, mode: 0o700 });
            await writeFile(join(this.#folder, partial), bytes);
            await rename(join(this.#folder, partial), join(this.#folder, key));
            const { length } = bytes;
            void this.#counted.then(() => this.#count(key, length));
        } catch (error) {
            log.warn('A thumbnail could not be cached', error);
            await this.#remove(partial);
        }
    }

    #count(key: string, bytes: number): void {
        this.#used.set(key, true, { size: Math.max(1, Math.ceil(bytes / BLOCK_BYTES)) * BLOCK_BYTES });
    }

    async #countEarlierFiles(): Promise<void> {
        const files = [];
        for (const name of await readdir(this.#folder).catch(() => [])) {
            const stats = await stat(join(this.#folder, name)).catch(() => undefined);
            if (stats) files.push({ name, size: stats.size, usedAt: Math.max(stats.atimeMs, stats.mtimeMs) });
        }
        files.sort((one, other) => one.usedAt - other.usedAt).forEach(({ name, size }) => this.#count(name, size));
    }

    async #remove(name: string): Promise<void> {
        await rm(join(this.#folder, name), { force: true }).catch((error: unknown) =>
            log.warn('A cached thumbnail could not be removed', error),
        );
    }
}
