import { lstat, readdir, rmdir, unlink } from 'node:fs/promises';
import { undefinedIfMissing } from '../share/fileErrors.ts';

const CALLS_AT_ONCE = 16;

/**
 * Deletes a file, a link or a whole folder, following no link. Node's own `rm` starts on all of a folder's files at
 * once, which for a huge one takes hundreds of megabytes and stalls other requests. Paths are bytes, so that names
 * which are not UTF-8 go too.
 */
export async function removeTree(realPath: Buffer): Promise<void> {
    if (!(await lstat(realPath)).isDirectory()) return unlink(realPath);

    const unlinks: Buffer[] = [];
    const unlinkSome = (): Promise<unknown> =>
        Promise.all(unlinks.splice(0).map((file) => unlink(file).catch(undefinedIfMissing)));
    for (const item of await readdir(realPath, { withFileTypes: true, encoding: 'buffer' })) {
        const child = Buffer.concat([realPath, Buffer.from('/'), item.name]);
        if (item.isDirectory()) await removeTree(child).catch(undefinedIfMissing);
        else if (unlinks.push(child) === CALLS_AT_ONCE) await unlinkSome();
    }
    await unlinkSome();
    await rmdir(realPath);
}
