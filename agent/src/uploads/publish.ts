import { open, stat } from 'node:fs/promises';
import { join } from 'node:path';
import {
    ApiError,
    joinPath,
    MESSAGES,
    parseInput,
    uploadFieldsSchema,
    type FileEntry,
    type UploadFields,
} from '@nfa/common';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import PQueue from 'p-queue';
import { assertNotHidden } from '../share/hiddenNames.ts';
import type { Located } from '../share/share.ts';
import { syncFolder } from '../share/syncFolder.ts';
import type { UploadParts } from './parts.ts';
import type { StagedFile } from './stagedFile.ts';
import { isStagedUnder } from './staging.ts';

export interface Published {
    entry: FileEntry;
    /** False where the name already held these bytes. */
    isNew: boolean;
}

type VerifiedFields = UploadFields & { sha256: string };

// One at a time, so that no upload ends in a folder that another has made and not yet synced.
const folderMaking = new PQueue({ concurrency: 1 });

/** Forms and tus clients send a field that was left empty; it counts as not given. */
export function parseUploadFields(given: Record<string, string | null | undefined> = {}): UploadFields {
    const fields = parseInput(
        uploadFieldsSchema,
        Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
    );
    assertNotHidden(fields.name);
    return fields;
}

/** The one way by which uploaded bytes get a real name: verify, sync, name without overwriting, sync, index. */
export async function publish(parts: UploadParts, staged: StagedFile, fields: UploadFields): Promise<Published> {
    const { share, catalog, hashes } = parts;
    const sha256 = await verify(staged, fields.sha256);
    const folder = await folderMaking.add(() => share.ensureFolder(fields.targetFolder));
    const namesake = await moveIn(parts, staged, folder, { ...fields, sha256 });

    const path = joinPath(folder.path, namesake ?? fields.name);
    if (namesake !== undefined && !(await hashes.holds(path, { size: staged.size, sha256 }))) {
        throw new ApiError('name_taken', MESSAGES.nameTaken);
    }
    const isNew = namesake === undefined;
    const [entry] = await Promise.all([
        catalog.noteStored(path, fields.takenAt),
        isNew && syncName(parts, folder, { ...fields, sha256 }),
    ]);
    return { entry, isNew };
}

async function syncName({ hashes }: UploadParts, folder: Located, { name, sha256 }: VerifiedFields): Promise<void> {
    const realPath = join(folder.realPath, name);
    const [stats] = await Promise.all([stat(realPath), syncFolder(folder.realPath)]);
    await hashes.record(realPath, stats, { sha256, isSynced: true });
}

export function checksumMismatch(): ApiError {
    return new ApiError('checksum_mismatch', 'The file arrived changed, so it was not stored. Send it again.');
}

async function verify(staged: StagedFile, expected: string | undefined): Promise<string> {
    const sha256 = await staged.sha256();
    if (expected !== undefined && sha256 !== expected) throw checksumMismatch();
    return sha256;
}

/** Gives the name that was in the way, if one was. */
async function moveIn(
    parts: UploadParts,
    staged: StagedFile,
    folder: Located,
    fields: VerifiedFields,
): Promise<string | undefined> {
    const { name, takenAt } = fields;
    const realPath = join(folder.realPath, name);
    await staged.seal(new Date(takenAt ?? Date.now()));
    try {
        return await parts.listings.takeName(folder.realPath, name, () => parts.staging.moveOut(staged, realPath));
    } catch (error) {
        if (systemCodeOf(error) === 'EEXIST') return name;
        if (systemCodeOf(error) !== 'EXDEV' || isStagedUnder(folder.realPath, staged)) throw error;
        return copyIn(parts, staged, folder, fields);
    }
}

/** Bind mounts, pooled disks and folder quotas look like one disk, yet let no file be moved in. */
async function copyIn(
    parts: UploadParts,
    staged: StagedFile,
    folder: Located,
    fields: VerifiedFields,
): Promise<string | undefined> {
    const copy = await parts.staging.beginUnder(folder.realPath, staged.size, 'single');
    try {
        await using original = await open(staged.path);
        await copy.append(original.createReadStream());
        await verify(copy, fields.sha256);
        return await moveIn(parts, copy, folder, fields);
    } finally {
        await parts.staging.discard(copy.path);
    }
}
