import type { Stats } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError, isWithin, MESSAGES } from '@nfa/common';

/** The agent's own hidden folder in the share, for its marker and staged uploads. It is never listed or served. */
export const OWN_FOLDER = '.nas-file-access';

/** Something that exists inside the share. */
export interface Located {
    /** As clients know it. */
    path: string;
    /** On the disk, with every link followed. */
    realPath: string;
    stats: Stats;
}

/** The only way from a client's path to the disk. Paths must have passed `sharePathSchema`. */
export class Share {
    readonly root: string;
    readonly #dataDir: string;

    private constructor(root: string, dataDir: string) {
        this.root = root;
        this.#dataDir = dataDir;
    }

    static async open(shareDir: string, dataDir: string): Promise<Share> {
        return new Share(await realpath(shareDir), await realpath(dataDir));
    }

    /** Call before every write. */
    async assertAvailable(): Promise<void> {
        await stat(this.root).catch(() => {
            throw new ApiError('share_unavailable', MESSAGES.shareUnavailable);
        });
    }

    async locate(path: string): Promise<Located> {
        const realPath = await realpath(join(this.root, path));
        if (!isWithin(this.root, realPath) || isWithin(this.#dataDir, realPath)) {
            throw new ApiError('not_found', MESSAGES.fileGone);
        }
        return { path, realPath, stats: await stat(realPath) };
    }

    async locateFile(path: string): Promise<Located> {
        const located = await this.locate(path);
        if (!located.stats.isFile()) throw new ApiError('invalid', 'This path is not a file');
        return located;
    }

    async locateFolder(path: string): Promise<Located> {
        const located = await this.locate(path);
        if (!located.stats.isDirectory()) throw new ApiError('invalid', 'This path is not a folder');
        return located;
    }
}
