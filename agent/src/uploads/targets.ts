import { access, constants, readdir, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { ApiError, baseName, isWithin, MESSAGES, newNameSchema, parentPath, parseInput, ROOT_PATH } from '@nfa/common';
import { undefinedIfMissing } from '../share/fileErrors.ts';
import { assertNotHidden, isHiddenName } from '../share/hiddenNames.ts';
import type { Located, Share } from '../share/share.ts';
import type { UploadRecords } from './records.ts';

export interface Target {
    /** The target folder, or the nearest one above it that exists. */
    nearest: Located;
    /** The highest folder on the same disk that the agent may write in. */
    stagingHome: string;
}

/** Finds where on the disks a target folder lies, and refuses one that could not safely be made. */
export class Targets {
    readonly #share: Share;
    readonly #records: UploadRecords;
    /** Where uploads have met another disk inside the share. */
    readonly #mountPoints: Set<string>;

    constructor(share: Share, records: UploadRecords, mountPoints: string[]) {
        this.#share = share;
        this.#records = records;
        this.#mountPoints = new Set(mountPoints.filter((point) => isWithin(share.root, point)));
    }

    async find(targetFolder: string): Promise<Target> {
        assertNotHidden(targetFolder);
        await this.#share.assertAvailable();
        const nearest = await this.#nearestFolder(targetFolder);
        let [top, stagingHome] = [nearest.realPath, nearest.realPath];
        while (top !== this.#share.root && (await stat(dirname(top))).dev === nearest.stats.dev) {
            top = dirname(top);
            if (
                await access(top, constants.W_OK).then(
                    () => true,
                    () => false,
                )
            )
                stagingHome = top;
        }
        await this.#assertMounted(join(nearest.realPath, relative(nearest.path, targetFolder)), top);
        if (top !== this.#share.root && !this.#mountPoints.has(top)) {
            this.#mountPoints.add(top);
            await this.#records.saveMountPoint(top);
        }
        return { nearest, stagingHome };
    }

    async #nearestFolder(path: string): Promise<Located> {
        if (path === ROOT_PATH) return this.#share.locateFolder(path);
        const folder = await this.#share.locateFolder(path).catch(undefinedIfMissing);
        if (folder) return folder;
        parseInput(newNameSchema, baseName(path));
        return this.#nearestFolder(parentPath(path));
    }

    /** Photos written under a bare mount point would vanish from sight when its disk came back. */
    async #assertMounted(realTarget: string, topOfItsDisk: string): Promise<void> {
        for (const point of this.#mountPoints) {
            if (!isWithin(point, realTarget) || isWithin(point, topOfItsDisk)) continue;
            // Once it holds files of its own, it has become an ordinary folder.
            const names = (await readdir(point).catch(undefinedIfMissing)) ?? [];
            if (names.every(isHiddenName)) throw new ApiError('share_unavailable', MESSAGES.shareUnavailable);
        }
    }
}
