import { createHash } from 'node:crypto';
import { constants, createReadStream, type Stats } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { MIB } from '@nfa/common';
import { stampOf } from '../share/stamp.ts';

export async function sha256OfFile(realPath: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(realPath, { highWaterMark: MIB / 4 })) hash.update(chunk as Buffer);
    return hash.digest('hex');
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
    #reread: { stamp: string; sha256: string } | undefined;

    constructor(path: string, stats: Stats) {
        this.path = path;
        this.disk = stats.dev;
        this.size = stats.size;
        if (stats.size === 0) this.#hashedStamp = stampOf(stats);
    }

    /** Keeps what was written, also when the source breaks off. */
    async append(source: AsyncIterable<Buffer>): Promise<void> {
        await using file = await open(this.path, constants.O_WRONLY | constants.O_APPEND);
        const before = await file.stat();
        const isInStep = stampOf(before) === this.#hashedStamp;
        this.#hashedStamp = undefined;
        let written = before.size;
        try {
            for await (const chunk of source) {
                await file.appendFile(chunk);
                this.size = written += chunk.length;
                this.writtenAt = Date.now();
                if (isInStep) this.#runningHash.update(chunk);
            }
        } finally {
            const after = await file.stat();
            this.size = after.size;
            if (isInStep && after.size === written) this.#hashedStamp = stampOf(after);
        }
    }

    async sha256(): Promise<string> {
        const stamp = stampOf(await stat(this.path));
        if (stamp === this.#hashedStamp) return this.#runningHash.copy().digest('hex');
        if (this.#reread?.stamp !== stamp) this.#reread = { stamp, sha256: await sha256OfFile(this.path) };
        return this.#reread.sha256;
    }

    /** Dates the file and forces it to the disk. */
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
    }
}
