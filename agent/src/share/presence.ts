import { randomUUID } from 'node:crypto';
import { mkdir, opendir, realpath, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { createLog, messageOf } from '@nfa/common/server/log';
import { StartupError } from '@nfa/common/server/systemErrors';
import { z } from 'zod';
import { isHiddenName, OWN_FOLDER } from './hiddenNames.ts';
import { readVersionedJson, writeVersionedJson } from './versionedJson.ts';
import { stampOf } from './versions.ts';

const log = createLog('share');

const markerSchema = z.object({ id: z.string() });
const recordSchema = z.object({
    shareDir: z.string(),
    root: z.string(),
    mountPoint: z.string(),
    /** Missing where the share could not be written to. */
    markerId: z.string().optional(),
});

type ShareRecord = z.infer<typeof recordSchema>;

async function mountPointOf(folder: string): Promise<string> {
    const parent = dirname(folder);
    const isTop = parent === folder || (await stat(parent)).dev !== (await stat(folder)).dev;
    return isTop ? folder : mountPointOf(parent);
}

async function holdsFiles(folder: string): Promise<boolean> {
    for await (const { name } of await opendir(folder)) {
        if (!isHiddenName(name)) return true;
    }
    return false;
}

/** Tells the real share from the bare folder that is left in its place while its disk is not mounted. */
export class Presence {
    readonly root: string;
    readonly #shareDir: string;
    readonly #recordFile: string;
    readonly #markerFile: string;
    #record: ShareRecord | undefined;
    #confirmedStamp: string | undefined;
    #examination: Promise<boolean> | undefined;

    private constructor(root: string, shareDir: string, recordFile: string, record: ShareRecord | undefined) {
        this.root = root;
        this.#shareDir = shareDir;
        this.#recordFile = recordFile;
        this.#markerFile = join(root, OWN_FOLDER, 'marker.json');
        this.#record = record;
    }

    static async open(givenDir: string, dataDir: string): Promise<Presence> {
        const shareDir = resolve(givenDir);
        const recordFile = join(dataDir, 'share.json');
        const stored = await readVersionedJson(recordFile, recordSchema);
        const record = stored?.shareDir === shareDir ? stored : undefined;

        let root = record?.root;
        try {
            await (await opendir(shareDir)).close();
            root = await realpath(shareDir);
        } catch (error) {
            if (!root) throw new StartupError(`The folder to share cannot be opened: ${messageOf(error)}`);
        }

        const presence = new Presence(root, shareDir, recordFile, record);
        if (!(await presence.isPresent())) {
            log.warn(`Waiting for the disk of ${shareDir}. If it was replaced, delete ${recordFile} and start again.`);
        }
        return presence;
    }

    async isPresent(): Promise<boolean> {
        try {
            const stamp = stampOf(await stat(this.root));
            if (stamp === this.#confirmedStamp) return true;
            this.#examination ??= this.#examine()
                .then((isPresent) => {
                    this.#confirmedStamp = isPresent ? stamp : undefined;
                    return isPresent;
                })
                .finally(() => (this.#examination = undefined));
            return await this.#examination;
        } catch (error) {
            if (error instanceof StartupError) throw error;
            return false;
        }
    }

    async #examine(): Promise<boolean> {
        const known = this.#record;
        const marker = await readVersionedJson(this.#markerFile, markerSchema).catch((error: unknown) => {
            // One that belongs to another user of the device counts as none.
            if (error instanceof StartupError) throw error;
        });
        const mountPoint = await mountPointOf(this.root);
        const hasFiles = await holdsFiles(this.root);

        if (known && (!marker || marker.id !== known.markerId)) {
            // Stray files under a bare mount point lie on a disk that is mounted higher up.
            if (!hasFiles || mountPoint.length < known.mountPoint.length) return false;
        }

        const markerId = marker?.id ?? (await this.#writeMarker().catch(() => undefined));
        const record = { shareDir: this.#shareDir, root: this.root, mountPoint, markerId };
        // An empty share with no marker would look unmounted from then on, so it is not recorded.
        if ((markerId || hasFiles) && JSON.stringify(record) !== JSON.stringify(known)) {
            this.#record = record;
            await writeVersionedJson(this.#recordFile, record);
        }
        return true;
    }

    async #writeMarker(): Promise<string> {
        const id = randomUUID();
        await mkdir(dirname(this.#markerFile), { recursive: true });
        await writeVersionedJson(this.#markerFile, { id });
        return id;
    }
}
