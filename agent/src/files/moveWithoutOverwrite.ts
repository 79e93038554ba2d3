import { randomInt } from 'node:crypto';
import { link, lstat, mkdir, readdir, rename, rmdir, unlink, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { foldText, withClashSuffix } from '@nfa/common';
import { systemCodeOf } from '@nfa/common/server/systemErrors';

/** Claims the name with an empty file or folder, which fails if it is taken, and then replaces only that. */
async function moveOntoPlaceholder(from: string, to: string, isFolder: boolean): Promise<void> {
    await (isFolder ? mkdir(to) : writeFile(to, '', { flag: 'wx' }));
    try {
        await rename(from, to);
    } catch (error) {
        await (isFolder ? rmdir(to) : unlink(to)).catch(() => undefined);
        throw error;
    }
}

/**
 * Moves within one disk, and fails with EEXIST where `to` is taken, even by something that appears at the same
 * moment. A plain rename would replace it without a word. `beforePlaceholder` is called where a crash could leave an
 * empty file at `to`.
 */
export async function moveWithoutOverwrite(
    from: string,
    to: string,
    beforePlaceholder?: () => Promise<void>,
): Promise<void> {
    const stats = await lstat(from);
    if (!stats.isFile()) return moveOntoPlaceholder(from, to, stats.isDirectory());
    try {
        await link(from, to);
    } catch (error) {
        if (['EEXIST', 'EXDEV'].includes(systemCodeOf(error) ?? '')) throw error;
        // FAT and many network disks have no hard links, and Linux allows none to another user's file.
        await beforePlaceholder?.();
        return moveOntoPlaceholder(from, to, false);
    }
    try {
        await unlink(from);
    } catch (error) {
        if (systemCodeOf(error) === 'ENOENT') return;
        await unlink(to);
        throw error;
    }
}

/** Gives something a new name in its folder. The name may differ only in case, also on a disk that ignores case. */
export async function renameInPlace(from: string, name: string): Promise<void> {
    const folder = dirname(from);
    const to = join(folder, name);
    if (to === from) return;
    try {
        await moveWithoutOverwrite(from, to);
    } catch (error) {
        const isRespelling = systemCodeOf(error) === 'EEXIST' && foldText(name) === foldText(basename(from));
        if (!isRespelling || (await readdir(folder)).includes(name)) throw error;
        // The item may be in its own way, so it steps aside, under a name that stays in sight after a crash.
        const aside = join(folder, withClashSuffix(name, randomInt(1e6, 1e7)));
        await moveWithoutOverwrite(from, aside);
        await moveWithoutOverwrite(aside, to).catch(async (failure: unknown) => {
            await moveWithoutOverwrite(aside, from);
            throw failure;
        });
    }
}
