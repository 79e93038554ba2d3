import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sharePathSchema } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { moveWithoutOverwrite } from '../files/moveWithoutOverwrite.ts';
import { undefinedIfMissing } from '../share/fileErrors.ts';
import { OWN_FOLDER } from '../share/hiddenNames.ts';
import type { Share } from '../share/share.ts';
import { Room } from './room.ts';
import { StagedFile } from './stagedFile.ts';
import type { Target } from './targets.ts';

const log = createLog('uploads');

const HOUR_MS = 3_600_000;
/** Long enough for a phone to come back to Wi-Fi after a trip. */
export const RESUMABLE_FOR_MS = 7 * 24 * HOUR_MS;

/** Also the staged file's extension. A `single` one lives only as long as its request. */
export type StagedKind = 'single' | 'resumable';

const OWN_NAME = /^[\da-f-]{45}\.(single|resumable|placeholder)$/;

/** Where uploads wait until they are whole: a hidden folder on their target's own disk. */
export class Staging {
    readonly room = new Room();
    readonly #share: Share;
    readonly #inUse = new Map<string, StagedFile>();
    readonly #sweptAt = new Map<string, number>();
    /** Starts the names of this process's files, to tell them from what a crash left. */
    readonly #run = randomUUID().slice(0, 8);

    constructor(share: Share) {
        this.#share = share;
    }

    /** An empty file with room held for `size` bytes. */
    async begin({ nearest, stagingHome }: Target, size: number, kind: StagedKind): Promise<StagedFile> {
        await access(nearest.realPath, constants.W_OK);
        return this.beginUnder(stagingHome, size, kind);
    }

    async beginUnder(realFolder: string, size: number, kind: StagedKind): Promise<StagedFile> {
        await mkdir(stagingFolderIn(realFolder), { recursive: true });
        await this.sweep(realFolder);
        const path = join(stagingFolderIn(realFolder), this.#newName(kind));
        await writeFile(path, '', { flag: 'wx' });
        const staged = new StagedFile(path, await stat(path));
        this.#inUse.set(path, staged);
        await this.room.claim(staged, size).catch(async (error: unknown) => {
            await this.discard(path);
            throw error;
        });
        return staged;
    }

    /** The staged file as the disk has it now, unless it was published or has expired. */
    async find(path: string): Promise<StagedFile | undefined> {
        const stats = await stat(path).catch(undefinedIfMissing);
        if (!stats) return void (await this.#share.assertAvailable());
        const staged = this.#inUse.get(path) ?? new StagedFile(path, stats);
        this.#inUse.set(path, staged);
        staged.size = stats.size;
        return staged;
    }

    /** A disk with no hard links holds an empty file under the name for an instant. A note lets `sweep` undo that. */
    async moveOut(staged: StagedFile, realPath: string): Promise<void> {
        let note: string | undefined;
        try {
            await moveWithoutOverwrite(staged.path, realPath, async () => {
                if (staged.size === 0) return;
                note = join(dirname(staged.path), this.#newName('placeholder'));
                await writeFile(note, this.#share.pathOf(realPath), { flush: true });
            });
        } finally {
            if (note) await rm(note, { force: true });
        }
    }

    async discard(path: string): Promise<void> {
        const staged = this.#inUse.get(path);
        if (staged) this.room.release(staged);
        this.#inUse.delete(path);
        await rm(path, { force: true });
    }

    /** Removes abandoned files. No timer calls this, since that would wake the disk of an idle device. */
    async sweep(realFolder: string): Promise<void> {
        if (Date.now() - (this.#sweptAt.get(realFolder) ?? 0) < HOUR_MS) return;
        this.#sweptAt.set(realFolder, Date.now());
        await this.#removeAbandoned(stagingFolderIn(realFolder)).catch((error: unknown) =>
            log.warn('Abandoned uploads stay for now', error),
        );
    }

    async #removeAbandoned(folder: string): Promise<void> {
        const names = (await readdir(folder).catch(undefinedIfMissing)) ?? [];
        for (const name of names.filter((one) => OWN_NAME.test(one))) {
            const path = join(folder, name);
            const stats = await stat(path).catch(undefinedIfMissing);
            if (!stats?.isFile()) continue;
            const isLeftByCrash = !name.endsWith('.resumable') && !name.startsWith(this.#run);
            if (isLeftByCrash && name.endsWith('.placeholder')) await this.#removePlaceholder(path);
            // The modified time may already be the capture date, so age goes by the status-change time.
            if (isLeftByCrash || Date.now() - stats.ctimeMs > RESUMABLE_FOR_MS) await this.discard(path);
        }
    }

    async #removePlaceholder(note: string): Promise<void> {
        const path = sharePathSchema.safeParse(await readFile(note, 'utf8')).data;
        const found = path ? await this.#share.locateFile(path).catch(() => undefined) : undefined;
        if (found?.stats.size === 0) await rm(found.realPath);
    }

    #newName(extension: StagedKind | 'placeholder'): string {
        return `${this.#run}-${randomUUID()}.${extension}`;
    }
}

function stagingFolderIn(realFolder: string): string {
    return join(realFolder, OWN_FOLDER, 'uploads-v1');
}

export function isStagedUnder(realFolder: string, staged: StagedFile): boolean {
    return dirname(staged.path) === stagingFolderIn(realFolder);
}
