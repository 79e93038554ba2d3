import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ApiError, type UploadFields } from '@nfa/common';
import { DataStore, Upload } from '@tus/server';
import { undefinedIfMissing } from '../share/fileErrors.ts';
import { checkUploads } from './check.ts';
import type { UploadParts } from './parts.ts';
import { checksumMismatch, parseUploadFields, publish } from './publish.ts';
import type { Resumable } from './records.ts';
import { SharedWork } from './sharedWork.ts';
import { unlessSlow } from './slowWork.ts';
import { RESUMABLE_FOR_MS } from './staging.ts';

function uploadGone(): ApiError {
    return new ApiError('not_found', 'This upload is no longer on the device. Start it again.');
}

function metadataOf({ targetFolder, name, sha256, takenAt }: Resumable): Record<string, string> {
    return { targetFolder, name, ...(sha256 && { sha256 }), ...(takenAt && { takenAt }) };
}

/** Keeps tus uploads in the staging folders. Each step can be repeated, whatever a crash cut short. */
export class ResumableStore extends DataStore {
    override extensions = ['creation', 'termination'];
    readonly #parts: UploadParts;
    readonly #publishing = new SharedWork<string>();

    constructor(parts: UploadParts) {
        super();
        this.#parts = parts;
    }

    /** The id of an upload of these very bytes that found its name taken or, if allowed, broke off. Else a new one. */
    async idFor({ targetFolder, sha256 }: UploadFields, size: number, mayBePartial: boolean): Promise<string> {
        const { records, staging } = this.#parts;
        const earlier = sha256 ? await records.resumablesOf({ targetFolder, size, sha256 }) : [];
        for (const { id, stagedPath, refusal } of earlier) {
            if (refusal !== 'name_taken' && !mayBePartial) continue;
            await this.#afterPublishing(id);
            if (await staging.find(stagedPath)) return id;
        }
        return randomUUID();
    }

    override async create(upload: Upload): Promise<Upload> {
        const { records, targets, staging } = this.#parts;
        const { id, size = 0 } = upload;
        const fields = parseUploadFields(upload.metadata);
        const earlier = await records.resumable(id);
        const kept = earlier && (await staging.find(earlier.stagedPath));
        const staged = kept ?? (await staging.begin(await targets.find(fields.targetFolder), size, 'resumable'));
        if (kept && kept.size < size) await staging.room.claim(kept, size);
        const progress = { stagedPath: staged.path, refusal: earlier?.refusal ?? null, createdMs: Date.now() };
        await records.saveResumable({ id, size, sha256: null, takenAt: null, ...fields, ...progress });
        await this.#forgetExpired();

        upload.offset = staged.size;
        // A plain tus client sends no PATCH once it sees the full offset. One that does hears of a refusal then.
        if (kept?.size === size) await unlessSlow(this.finish(id).catch(() => undefined));
        return upload;
    }

    override async getUpload(id: string): Promise<Upload> {
        const resumable = await this.#resumable(id);
        const { size, stagedPath } = resumable;
        const staged = await this.#parts.staging.find(stagedPath);
        // With no staged bytes, the offset is full only if they were published.
        if (!staged) await unlessSlow(this.finish(id));
        return new Upload({ id, size, offset: staged?.size ?? size, metadata: metadataOf(resumable) });
    }

    override async write(bytes: Readable, id: string, offset: number): Promise<number> {
        const { size, stagedPath } = await this.#resumable(id);
        if (offset === size) return finished(bytes.resume()).then(() => size);
        const staged = await this.#parts.staging.find(stagedPath);
        if (!staged) throw uploadGone();
        await this.#parts.staging.room.claim(staged, size);
        await staged.append(bytes);
        if (staged.size < size) staged.syncAhead();
        return staged.size;
    }

    override async remove(id: string): Promise<void> {
        await this.#afterPublishing(id);
        await this.#parts.staging.discard((await this.#resumable(id)).stagedPath);
        await this.#parts.records.removeResumable(id);
    }

    /** Publishes a complete upload, or finds where that was done. Gives the file's path. */
    finish(id: string): Promise<string> {
        return this.#publishing.join(id, async () => this.#publish(await this.#resumable(id)));
    }

    /** Repeats a verdict on the bytes, which a client that was told to ask again has not heard. */
    async assertNotMismatched(id: string): Promise<void> {
        if ((await this.#parts.records.resumable(id))?.refusal === 'checksum_mismatch') throw checksumMismatch();
    }

    async #publish(resumable: Resumable): Promise<string> {
        const { records, staging } = this.#parts;
        const staged = await staging.find(resumable.stagedPath);
        if (!staged) return this.#findPublished(resumable);
        if (staged.size !== resumable.size) throw uploadGone();
        if (resumable.sha256 === null) {
            resumable.sha256 = await staged.sha256();
            await records.saveResumable(resumable);
        }
        try {
            const { entry } = await publish(this.#parts, staged, parseUploadFields(metadataOf(resumable)));
            await staging.discard(staged.path);
            return entry.path;
        } catch (error) {
            const refusal = error instanceof ApiError ? error.code : null;
            if (refusal === 'name_taken' || refusal === 'checksum_mismatch')
                await records.saveResumable({ ...resumable, refusal });
            if (refusal === 'checksum_mismatch') await staging.discard(staged.path);
            throw error;
        }
    }

    async #findPublished({ targetFolder, name, size, sha256, takenAt }: Resumable): Promise<string> {
        const files = sha256 === null ? [] : [{ name, size, sha256 }];
        const storedAt = (await checkUploads(this.#parts, { targetFolder, files })).files[0]?.storedAt;
        if (!storedAt) throw uploadGone();
        // A crash may have come between naming the file and indexing it.
        return (await this.#parts.catalog.noteStored(storedAt, takenAt ?? undefined)).path;
    }

    async #resumable(id: string): Promise<Resumable> {
        const resumable = await this.#parts.records.resumable(id);
        if (!resumable) throw uploadGone();
        return resumable;
    }

    async #afterPublishing(id: string): Promise<void> {
        await this.#publishing.running(id)?.catch(() => undefined);
    }

    async #forgetExpired(): Promise<void> {
        const { records } = this.#parts;
        for (const { id, stagedPath } of await records.resumablesCreatedBefore(Date.now() - RESUMABLE_FOR_MS)) {
            if (!(await stat(stagedPath).catch(undefinedIfMissing))) await records.removeResumable(id);
        }
    }
}
