import { statfs } from 'node:fs/promises';
import { ApiError, MESSAGES, MIB } from '@nfa/common';
import type { StagedFile } from './stagedFile.ts';

/** An upload that has been silent this long no longer holds room against others. */
const CLAIM_MS = 60_000;
/** Left free for folders, dates and the index: a hundredth of the disk, up to this. */
const MOST_SPARE_BYTES = 64 * MIB;

interface Claim {
    finalSize: number;
    claimedAt: number;
}

/** The room on each disk, less what the uploads under way are still to write. */
export class Room {
    readonly #claims = new Map<StagedFile, Claim>();

    async freeBytes(realPath: string, disk: number): Promise<number> {
        return Math.max(0, (await usableBytes(realPath)) - this.#claimedBytes(disk));
    }

    async claim(staged: StagedFile, finalSize: number): Promise<void> {
        const usable = await usableBytes(staged.path);
        this.release(staged);
        if (finalSize - staged.size > usable - this.#claimedBytes(staged.disk)) {
            throw new ApiError('device_full', MESSAGES.deviceFull);
        }
        this.#claims.set(staged, { finalSize, claimedAt: Date.now() });
    }

    release(staged: StagedFile): void {
        this.#claims.delete(staged);
    }

    #claimedBytes(disk: number): number {
        let bytes = 0;
        for (const [staged, claim] of this.#claims) {
            if (Date.now() - Math.max(claim.claimedAt, staged.writtenAt) > CLAIM_MS) this.release(staged);
            else if (staged.disk === disk) bytes += Math.max(0, claim.finalSize - staged.size);
        }
        return bytes;
    }
}

async function usableBytes(realPath: string): Promise<number> {
    const { bavail, blocks, bsize } = await statfs(realPath);
    // Some network file systems give no figures. There a full disk shows when a write fails.
    if (blocks === 0) return Number.MAX_SAFE_INTEGER;
    const spare = Math.min(MOST_SPARE_BYTES, Math.ceil((blocks * bsize) / 100));
    return Math.min(Number.MAX_SAFE_INTEGER, bavail * bsize - spare);
}
