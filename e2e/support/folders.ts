import { mkdir, mkdtemp, realpath, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Contents by path. A path that ends in a slash is an empty folder. */
export type FileTree = Record<string, string | Uint8Array>;

export async function makeTempFolder(): Promise<string> {
    return realpath(await mkdtemp(join(tmpdir(), 'nfa-')));
}

export function removeFolder(folder: string): Promise<void> {
    return rm(folder, { recursive: true, force: true, maxRetries: 3 });
}

export async function writeTree(root: string, files: FileTree): Promise<void> {
    await mkdir(root, { recursive: true });
    for (const [path, contents] of Object.entries(files)) {
        const isFolder = path.endsWith('/');
        await mkdir(isFolder ? join(root, path) : dirname(join(root, path)), { recursive: true });
        if (!isFolder) await writeFile(join(root, path), contents);
    }
}

/** A file of zeros that takes no room on the disk. */
export async function writeSparseFile(path: string, size: number): Promise<void> {
    await writeFile(path, '');
    await truncate(path, size);
}
