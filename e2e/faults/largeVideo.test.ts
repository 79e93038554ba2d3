import { once } from 'node:events';
import { join } from 'node:path';
import { LIMITS } from '@nfa/common';
import { expect, test } from 'vitest';
import { makeAsset } from '../nodePhone/assets.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { sha256OfFile } from '../support/hashes.ts';
import { stagedFiles, storedFiles } from '../support/uploads.ts';
import { startBackupRig } from './backupRig.ts';

const SIZE = IS_FULL_RUN ? 1e9 : 6e7;

test.each(['app', 'gateway', 'agent'] as const)(
    `U14: ${SIZE / 1e6} MB pass a 10 MB body cap, and killing the %s at 90 % resends one chunk at most`,
    { timeout: 600_000 },
    async (victim) => {
        const { stack, proxy, phone, killAndRestart, backupFolder } = await startBackupRig();
        const video = await makeAsset(stack.tempDir, 1, { 'IMG_0001.MOV': SIZE });
        await phone.setLibrary([video]);

        phone.startRun();
        while (proxy.mediaBytes < 0.9 * SIZE) await once(proxy, 'bytes');
        await killAndRestart[victim]();
        await phone.untilComplete();

        expect(proxy.mediaBytes).toBeLessThanOrEqual(SIZE + LIMITS.uploadChunkBytes);
        expect(await storedFiles(backupFolder)).toEqual([video.name]);
        expect(await sha256OfFile(join(backupFolder, video.name))).toBe(await sha256OfFile(video.files[0]!.uri));
        expect(await stagedFiles(stack.share)).toEqual([]);
    },
);
