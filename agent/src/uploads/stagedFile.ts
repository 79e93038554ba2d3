import { createHash } from 'node:crypto';
import type { Stats } from 'node:fs';
import { open, rm, stat, type FileHandle } from 'node:fs/promises';
import { stampOf } from '../share/versions.ts';
import { sha256OfFile } from './sha256OfFile.ts';
import { writeAll } from './writeAll.ts';

/** The bytes of one upload, under a hidden name. They are hashed as they arrive, so verifying takes no time. */
export class StagedFile {
    readonly path: string;
    readonly disk: number;
    size: number;
    writtenAt = 0;
    readonly #runningHash = createHash('sha256');
    /** The state of the file that the running hash covers. A restart, a failed write or an outsider breaks the match. */
    #hashedStamp: string | undefined;
    #digest: { stamp: string; sha256: string } | undefined;
    #syncingAhead: Promise<void> | undefined;

    constructor(path: string, stats: Stats) {
        this.path = path;
        this.disk = stats.dev;
        this.size = stats.size;
        if (stats.size === 0) this.#hashedStamp = stampOf(stats);
    }

    /** Keeps what was written, also when the source breaks off. */
    async append(source: AsyncIterable<Buffer>): Promise<void> {
        await using file = await open(this.path, 'r+');
        const before = await file.stat();
        const hash = stampOf(before) === this.#hashedStamp ? this.#runningHash : undefined;
        this.#hashedStamp = undefined;
        let received = before.size;
        try {
            await writeAll(source, { file, position: before.size }, (chunk) => {
                hash?.update(chunk);
                this.size = received += chunk.length;
                this.writtenAt = Date.now();
            });
        } finally {
            // A network disk settles a file's size and times when it is closed.
            await file.close();
            const after = await stat(this.path);
            this.size = after.size;
            if (hash && after.size === received) this.#hashedStamp = stampOf(after);
        }
    }

    async sha256(): Promise<string> {
        const stamp = stampOf(await stat(this.path));
        if (this.#digest?.stamp !== stamp) {
            const isInStep = stamp === this.#hashedStamp;
            const sha256 = isInStep ? this.#runningHash.copy().digest('hex') : await sha256OfFile(this.path);
            this.#digest = { stamp, sha256 };
        }
        return this.#digest.sha256;
    }

    /** Starts the disk on what has come so far, which leaves little to wait for after a film's last chunk. */
    syncAhead(): void {
        const sync = async (): Promise<void> => {
            await using file = await open(this.path, 'r+');
            await this.#syncOrDrop(file);
        };
        this.#syncingAhead ??= sync()
            .catch(() => undefined)
            .finally(() => (this.#syncingAhead = undefined));
    }

    /** Dates a file that was just verified, and forces it to the disk. */
    async seal(modifiedAt: Date): Promise<void> {
        await this.#syncingAhead;
        await using file = await open(this.path, 'r+');
        // Some FAT and network mounts let only their owner set times, which is no reason to refuse a photo.
        await file.utimes(new Date(), modifiedAt).catch(() => undefined);
        await this.#syncOrDrop(file);
        // Should its name be taken, the next try need not read it again.
        if (this.#digest) this.#digest.stamp = stampOf(await file.stat());
    }

    async #syncOrDrop(file: FileHandle): Promise<void> {
        try {
            await file.sync();
        } catch (error) {
            // The system reports lost writes only once, so a second try would pass with the bytes still missing.
            await rm(this.path, { force: true });
            throw error;
        }
    }
}
