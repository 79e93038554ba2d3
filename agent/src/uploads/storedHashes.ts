import { createHash } from 'node:crypto';
import type { Stats } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { KIB } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { SizedFile } from '../catalog/queries/search.ts';
import { undefinedIfMissing } from '../share/fileErrors.ts';
import type { Share } from '../share/share.ts';
import { syncFolder } from '../share/syncFolder.ts';
import { stampOf } from '../share/versions.ts';
import type { FileHash, UploadRecords } from './records.ts';
import { sha256OfFile } from './sha256OfFile.ts';
import { SharedWork } from './sharedWork.ts';

const log = createLog('uploads');

/** A smaller file is read faster than its hash is looked up. */
const WORTH_RECORDING_BYTES = 16 * KIB;

const MOST_IN_MEMORY = 150_000;

export interface Content {
    size: number;
    sha256: string;
}

/** Says what the share's files hold. A recorded hash counts only while the file's stamp is unchanged. */
export class StoredHashes {
    readonly #share: Share;
    readonly #records: UploadRecords;
    readonly #recent = new LRUCache<string, string>({ maxSize: MOST_IN_MEMORY, sizeCalculation: () => 1 });
    // More at once would make a spinning disk seek instead of read.
    readonly #reading = new PQueue({ concurrency: 3 });
    readonly #hashing = new SharedWork<FileHash | undefined>();

    constructor(share: Share, records: UploadRecords) {
        this.#share = share;
        this.#records = records;
    }

    /** True only where the file holds these bytes now and would after a power cut: the phone's copy may then go. */
    async holds(path: string, { size, sha256 }: Content): Promise<boolean> {
        const file = await this.#share.locate(path).catch(undefinedIfUnreadable);
        if (!file?.stats.isFile() || file.stats.size !== size) return false;
        const hash = await this.#hash(file.realPath, file.stats).catch(undefinedIfUnreadable);
        if (hash?.sha256 !== sha256) return false;
        // It was copied in by another program, or published just before a crash.
        if (!hash.isSynced) await Promise.all([file.realPath, dirname(file.realPath)].map(syncFolder));
        return true;
    }

    /** Good for ruling a file out without touching the disk again. Empty where it cannot be read, or is being written. */
    async likelySha256({ path, size, changedMs }: SizedFile): Promise<string> {
        const key = `${size}-${changedMs}-${path}`;
        const known = this.#recent.get(key);
        if (known) return known;
        const hash = await this.#share
            .locate(path)
            .then(({ realPath, stats }) => (stats.isFile() ? this.#hash(realPath, stats) : undefined))
            .catch(undefinedIfUnreadable);
        this.#recent.set(key, hash?.sha256);
        return hash?.sha256 ?? '';
    }

    async record(realPath: string, stats: Stats, hash: FileHash): Promise<void> {
        if (stats.size < WORTH_RECORDING_BYTES) return;
        await this.#records
            .saveHash(realPath, stampOf(stats), hash)
            .catch((error: unknown) => log.warn('A hash was not recorded, so its file will be read again', error));
    }

    async #read(realPath: string, { size }: Stats): Promise<string> {
        if (size < WORTH_RECORDING_BYTES)
            return createHash('sha256')
                .update(await readFile(realPath))
                .digest('hex');
        return this.#reading.add(() => sha256OfFile(realPath), { priority: -size });
    }

    #hash(realPath: string, stats: Stats): Promise<FileHash | undefined> {
        const stamp = stampOf(stats);
        return this.#hashing.join(stamp + realPath, async () => {
            const known = stats.size >= WORTH_RECORDING_BYTES && (await this.#records.hash(realPath, stamp));
            if (known) return known;
            const hash = { sha256: await this.#read(realPath, stats), isSynced: false };
            if (stampOf(await stat(realPath)) !== stamp) return undefined;
            await this.record(realPath, stats, hash);
            return hash;
        });
    }
}

function undefinedIfUnreadable(error: unknown): undefined {
    return ['EACCES', 'EPERM', 'EIO'].includes(systemCodeOf(error) ?? '') ? undefined : undefinedIfMissing(error);
}
