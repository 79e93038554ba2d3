import { joinPath, type UploadCheck, type UploadCheckResult } from '@nfa/common';
import type { Located } from '../share/share.ts';
import { forEachAtOnce } from './forEachAtOnce.ts';
import type { UploadParts } from './parts.ts';
import type { Content } from './storedHashes.ts';

const FILES_AT_ONCE = 16;

interface Question extends Content {
    storedAt: string | null;
    namesake: string | undefined;
}

export async function checkUploads(
    parts: UploadParts,
    { targetFolder, files }: UploadCheck,
): Promise<UploadCheckResult> {
    const { targets, staging, listings, hashes } = parts;
    const { nearest: folder, stagingHome } = await targets.find(targetFolder);
    // Otherwise a disk that is full of abandoned uploads would keep the app from ever starting another.
    await staging.sweep(stagingHome);
    const listing = folder.path === targetFolder ? await listings.current(folder.realPath) : undefined;
    const questions = files.map((file): Question => ({
        ...file,
        storedAt: null,
        namesake: listing?.namesake(file.name),
    }));

    await forEachAtOnce(FILES_AT_ONCE, questions, async (question) => {
        const path = question.namesake && joinPath(targetFolder, question.namesake);
        if (path && (await hashes.holds(path, question))) question.storedAt = path;
    });
    const open = questions.filter(({ storedAt }) => storedAt === null);
    if (listing && open.length > 0) await lookUnderOtherNames(parts, folder, open);

    return {
        files: questions.map(({ storedAt, namesake }) => ({ storedAt, nameTaken: namesake !== undefined })),
        freeBytes: await staging.room.freeBytes(folder.realPath, folder.stats.dev),
    };
}

/** Only a file of the same size can hold the same bytes, so few are ever hashed. */
async function lookUnderOtherNames(
    { catalog, hashes }: UploadParts,
    folder: Located,
    questions: Question[],
): Promise<void> {
    const byHash = Map.groupBy(questions, ({ sha256 }) => sha256);
    const candidates = await catalog.filesOfSize(folder, [...new Set(questions.map(({ size }) => size))]);
    await forEachAtOnce(FILES_AT_ONCE, candidates, async (file) => {
        for (const question of byHash.get(await hashes.likelySha256(file)) ?? []) {
            if (question.storedAt === null && (await hashes.holds(file.path, question)))
                question.storedAt ??= file.path;
        }
    });
}
