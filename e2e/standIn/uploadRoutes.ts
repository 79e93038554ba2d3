import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import {
    ApiError,
    joinPath,
    MESSAGES,
    parentPath,
    parseInput,
    UPLOAD_HEADERS,
    uploadCheckSchema,
    uploadFieldsSchema,
    type UploadFields,
} from '@nfa/common';
import { Metadata } from '@tus/server';
import { Router, type Request } from 'express';
import { entryAt, items, pathsWithin, put, status } from './tree.ts';

interface Resumable {
    fields: UploadFields;
    size: number;
    bytes: Buffer;
    state?: 'refused' | 'stored';
}

/** An upload's id is its place here. */
const resumables: (Resumable | undefined)[] = [];

const freeBytes = () => status.volumes.reduce((sum, volume) => sum + volume.totalBytes - volume.usedBytes, 0);

function assertRoom(size: number): void {
    if (size > freeBytes()) throw new ApiError('device_full', MESSAGES.deviceFull);
}

function holds(path: string | undefined, sha256: string): boolean {
    const bytes = items.get(path ?? '')?.bytes;
    return bytes !== undefined && hash('sha256', bytes) === sha256;
}

function namesakeIn(folder: string, name: string): string | undefined {
    const wanted = joinPath(folder, name).normalize().toLowerCase();
    return pathsWithin(folder).find((path) => parentPath(path) === folder && path.normalize().toLowerCase() === wanted);
}

function store(bytes: Buffer, { targetFolder, name, takenAt, sha256 = hash('sha256', bytes) }: UploadFields) {
    if (sha256 !== hash('sha256', bytes)) throw new ApiError('checksum_mismatch', 'The file arrived changed');
    const namesake = namesakeIn(targetFolder, name);
    if (!namesake) return { code: 201, entry: put(joinPath(targetFolder, name), bytes, takenAt) };
    if (!holds(namesake, sha256)) throw new ApiError('name_taken', MESSAGES.nameTaken);
    return { code: 200, entry: entryAt(namesake) };
}

function resumableOf({ params }: Request): Resumable {
    const resumable = resumables[Number(params.upload)];
    if (!resumable) throw new ApiError('not_found', 'This upload is no longer on the device');
    return resumable;
}

export const uploadRoutes = Router()
    .post('/upload', async (request, response) => {
        const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
        const form = await new Response(await buffer(request), { headers }).formData().catch(() => []);
        const { file, ...fields } = Object.fromEntries(form);
        if (!(file instanceof File)) throw new ApiError('invalid', 'The form has no file');
        assertRoom(file.size);
        const bytes = Buffer.from(await file.arrayBuffer());
        const { code, entry } = store(bytes, parseInput(uploadFieldsSchema, { name: file.name, ...fields }));
        response.status(code).json(entry);
    })
    .post('/upload/check', (request, response) => {
        const { targetFolder, files } = parseInput(uploadCheckSchema, request.body);
        const findings = files.map(({ name, sha256 }) => {
            const namesake = namesakeIn(targetFolder, name);
            const storedAt = [namesake, ...pathsWithin(targetFolder)].find((path) => holds(path, sha256)) ?? null;
            return { storedAt, nameTaken: namesake !== undefined };
        });
        response.json({ files: findings, freeBytes: freeBytes() });
    })
    .post('/uploads', (request, response) => {
        const fields = parseInput(uploadFieldsSchema, Metadata.parse(request.get('Upload-Metadata')));
        const size = Number(request.get('Upload-Length'));
        assertRoom(size);
        const mayGoOn = (other?: Resumable) =>
            fields.sha256 &&
            other?.fields.sha256 === fields.sha256 &&
            other.fields.targetFolder === fields.targetFolder &&
            (other.state ? other.state === 'refused' : request.get('Prefer')?.includes('resume'));
        const earlier = resumables.findIndex(mayGoOn);
        const id = earlier < 0 ? resumables.length : earlier;
        const { bytes } = (resumables[id] = { bytes: Buffer.alloc(0), ...resumables[id], fields, size });
        response.set({ Location: `${request.baseUrl}/uploads/${id}`, 'Upload-Offset': bytes.length });
        response.status(201).end();
    })
    .head('/uploads/:upload', (request, response) => {
        const { bytes, size } = resumableOf(request);
        response.set({ 'Upload-Offset': bytes.length, 'Upload-Length': size }).end();
    })
    .patch('/uploads/:upload', async (request, response) => {
        const [resumable, chunk] = [resumableOf(request), await buffer(request)];
        const isInStep = Number(request.get('Upload-Offset')) === resumable.bytes.length;
        if (isInStep) resumable.bytes = Buffer.concat([resumable.bytes, chunk]);
        response.set('Upload-Offset', String(resumable.bytes.length));
        if (!isInStep) return void response.status(409).json(new ApiError('precondition_failed', 'Wrong offset'));
        if (resumable.bytes.length === resumable.size) {
            try {
                response.set(
                    UPLOAD_HEADERS.storedAt,
                    encodeURIComponent(store(resumable.bytes, resumable.fields).entry.path),
                );
                resumable.state = 'stored';
            } catch (error) {
                if ((error as ApiError).code === 'name_taken') resumable.state = 'refused';
                else delete resumables[Number(request.params.upload)];
                throw error;
            }
        }
        response.status(204).end();
    })
    .delete('/uploads/:upload', (request, response) => {
        delete resumables[resumables.indexOf(resumableOf(request))];
        response.status(204).end();
    });
