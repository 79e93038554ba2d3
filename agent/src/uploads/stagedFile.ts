import { createHash } from 'node:crypto';
import { createWriteStream, type Stats } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { KIB } from '@nfa/common';
import { stampOf } from '../share/versions.ts';
import { sha256OfFile } from './sha256OfFile.ts';

/** Chunks that wait longer outlive the collector's cheap passes, and then pile up by tens of megabytes. */
const WRITE_BUFFER_BYTES = 128 * KIB;

/** A plain pipeline would drop the bytes that wait to be written when the source breaks off. */
async function writeAll(
    source: AsyncIterable<Buffer>,
    file: Writable,
    onChunk: (chunk: Buffer) => void,
): Promise<void> {
    let breakOff: Error | undefined;
    await pipeline(async function* () {
        try {
            for await (const chunk of source) {
                onChunk(chunk);
                yield chunk;
            }
        } catch (error) {
            breakOff = error as Error;
        }
    }, file);
    if (breakOff) throw breakOff;
}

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

    constructor(path: string, stats: Stats) {
        this.path = path;
        this.disk = stats.dev;
        this.size = stats.size;
        if (stats.size === 0) this.#hashedStamp = stampOf(stats);
    }

    /** Keeps what was written, also when the source breaks off. */
    async append(source: AsyncIterable<Buffer>): Promise<void> {
        const before = await stat(this.path);
        const hash = stampOf(before) === this.#hashedStamp ? this.#runningHash : undefined;
        this.#hashedStamp = undefined;
        let received = before.size;
        const file = createWriteStream(this.path, {
            flags: 'r+',
            start: before.size,
            highWaterMark: WRITE_BUFFER_BYTES,
        });
        try {
            await writeAll(source, file, (chunk) => {
                hash?.update(chunk);
                this.size = received += chunk.length;
                this.writtenAt = Date.now();
            });
        } finally {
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

    /** Dates a file that was just verified, and forces it to the disk. */
    async seal(modifiedAt: Date): Promise<void> {
        await using file = await open(this.path, 'r+');
        // Some FAT and network mounts let only their owner set times, which is no reason to refuse a photo.
        await file.utimes(new Date(), modifiedAt).catch(() => undefined);
        try {
            await file.sync();
        } catch (error) {
            // The system reports lost writes only once, so a second try would pass with the bytes still missing.
            await rm(this.path, { force: true });
            throw error;
        }
        // Should its name be taken, the next try need not read it again.
        if (this.#digest) this.#digest.stamp = stampOf(await file.stat());
    }
}
