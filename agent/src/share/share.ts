import type { Stats } from 'node:fs';
import { lstat, mkdir, realpath, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import {
    ApiError,
    baseName,
    isWithin,
    MESSAGES,
    parentPath,
    parseInput,
    pathSegments,
    renameSchema,
    ROOT_PATH,
} from '@nfa/common';
import { StartupError, systemCodeOf } from '@nfa/common/server/systemErrors';
import { isMissing, undefinedIfMissing } from './fileErrors.ts';
import { assertNotHidden, isHiddenName } from './hiddenNames.ts';
import { Presence } from './presence.ts';
import { syncFolder } from './syncFolder.ts';

/** Something that exists inside the share. */
export interface Located {
    /** As clients know it. */
    path: string;
    /** On the disk, with every link followed. */
    realPath: string;
    stats: Stats;
}

/** Node puts this character in place of bytes that are not UTF-8, after which the name no longer opens. */
export function isUndecodable(name: string): boolean {
    return name.includes('\ufffd');
}

/** `isWithin` for the disk, which may take `/DATA` for `/data`. */
async function liesWithin(folder: string, path: string): Promise<boolean> {
    if (isWithin(folder, path)) return true;
    if (!isWithin(folder.normalize().toUpperCase(), path.normalize().toUpperCase())) return false;
    const lookalike = ROOT_PATH + pathSegments(path).slice(0, pathSegments(folder).length).join('/');
    const [first, second] = await Promise.all([folder, lookalike].map((one) => lstat(one).catch(undefinedIfMissing)));
    return first?.dev === second?.dev && first?.ino === second?.ino;
}

/** The only way from a client's path to the disk. Paths must have passed `sharePathSchema`. */
export class Share {
    readonly root: string;
    readonly #presence: Presence;
    /** Undefined where the agent's data folder lies outside the share. */
    readonly #dataDir: string | undefined;

    private constructor(presence: Presence, dataDir: string) {
        this.root = presence.root;
        this.#presence = presence;
        this.#dataDir = isWithin(this.root, dataDir) ? dataDir : undefined;
    }

    static async open(shareDir: string, dataDir: string): Promise<Share> {
        const realDataDir = await realpath(dataDir);
        if (realDataDir === (await realpath(shareDir).catch(() => undefined))) {
            throw new StartupError('The data folder holds secrets, so it cannot be the folder to share.');
        }
        return new Share(await Presence.open(shareDir, dataDir), realDataDir);
    }

    /** Call before every write. */
    async assertAvailable(): Promise<void> {
        if (!(await this.#presence.isPresent())) throw new ApiError('share_unavailable', MESSAGES.shareUnavailable);
    }

    /** The path by which clients reach a place in the share without passing a link. */
    pathOf(realPath: string): string {
        return ROOT_PATH + relative(this.root, realPath);
    }

    /** Tells which of a folder's names clients see. */
    visibilityIn(realFolder: string): (name: string) => boolean {
        const secret = this.#dataDir && parentPath(this.#dataDir) === realFolder && baseName(this.#dataDir);
        return (name) => !isHiddenName(name) && name !== secret;
    }

    async locate(path: string): Promise<Located> {
        try {
            const realPath = await realpath(join(this.root, path));
            await this.#assertVisible(path, realPath);
            return { path, realPath, stats: await stat(realPath) };
        } catch (error) {
            await this.assertAvailable();
            if (!isMissing(error) || !isUndecodable(path)) throw error;
            throw new ApiError(
                'not_found',
                'This name is in an old text encoding. Rename it on the device to open it.',
            );
        }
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

    /** What is about to be renamed or deleted. Where that is a link, this is the link and not its target. */
    async locateForChange(path: string): Promise<Located> {
        if (path === ROOT_PATH) throw new ApiError('invalid', 'The shared folder itself cannot be renamed or deleted');
        await this.assertAvailable();
        const realPath = join((await this.locate(parentPath(path))).realPath, baseName(path));
        await this.#assertVisible(path, realPath);
        if (this.#dataDir && (await liesWithin(realPath, this.#dataDir))) {
            throw new ApiError('forbidden', "This folder holds the device's own settings, so it must stay");
        }
        return { path, realPath, stats: await lstat(realPath) };
    }

    /** Makes a folder and any missing ones above it. Fails where the name is taken. */
    async makeFolder(path: string): Promise<Located> {
        parseInput(renameSchema, { name: baseName(path) });
        assertNotHidden(path);
        const parent = await this.ensureFolder(parentPath(path));
        await mkdir(join(parent.realPath, baseName(path)));
        await syncFolder(parent.realPath);
        return this.locateFolder(path);
    }

    /** A folder to write in, made first if it is missing. */
    async ensureFolder(path: string): Promise<Located> {
        await this.assertAvailable();
        const existing = await this.locateFolder(path).catch(undefinedIfMissing);
        if (existing) return existing;
        return this.makeFolder(path).catch((error: unknown) => {
            if (systemCodeOf(error) !== 'EEXIST') throw error;
            return this.locateFolder(path);
        });
    }

    async #assertVisible(path: string, realPath: string): Promise<void> {
        const isVisible =
            isWithin(this.root, realPath) &&
            !pathSegments(path + this.pathOf(realPath)).some(isHiddenName) &&
            !(this.#dataDir && (await liesWithin(this.#dataDir, realPath)));
        if (!isVisible) throw new ApiError('not_found', MESSAGES.fileGone);
    }
}
