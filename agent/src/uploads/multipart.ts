import { finished, type Readable } from 'node:stream';
import { ApiError, LIMITS } from '@nfa/common';
import busboy, { type Busboy } from 'busboy';
import type { Request } from 'express';
import type { UploadParts } from './parts.ts';
import { parseUploadFields, publish, type Published } from './publish.ts';
import type { StagedFile } from './stagedFile.ts';

const MOST_FIELDS = 32;

function invalidForm(problem: string): ApiError {
    return new ApiError('invalid', `${problem}. Send a multipart form with "targetFolder" and then one "file".`);
}

function openForm({ headers }: Request): Busboy {
    try {
        // A longer field is cut at a length that its rule still refuses.
        const limits = { files: 1, fields: MOST_FIELDS, fieldSize: LIMITS.pathBytes + 1 };
        return busboy({ headers, limits, defParamCharset: 'utf8' });
    } catch {
        throw invalidForm('The request is not a form');
    }
}

/** Settles once the form has ended properly and its file is taken, or at the first problem. */
async function readForm(
    request: Request,
    fields: Record<string, string>,
    takeFile: (bytes: Readable) => Promise<void>,
): Promise<void> {
    const form = openForm(request);
    const { promise: ended, resolve, reject } = Promise.withResolvers<void>();
    const rejectAsBroken = (): void => reject(invalidForm('The form is damaged or was cut short'));
    let taking: Promise<void> | undefined;

    form.on('field', (key, value) => (fields[key] = value || (fields[key] ?? '')));
    form.on('file', (key, bytes, { filename = '' }) => {
        bytes.on('error', () => undefined);
        if (key !== 'file') return reject(invalidForm('The form has a file under another key'));
        if (!fields.targetFolder) return reject(invalidForm('No target folder came before the file'));
        fields.name ||= filename;
        taking = takeFile(bytes);
        taking.catch(reject);
    });
    form.on('filesLimit', () => reject(invalidForm('The form has more than one file')));
    form.on('fieldsLimit', () => reject(invalidForm(`The form has more than ${MOST_FIELDS} fields`)));
    form.on('error', rejectAsBroken).on('finish', resolve);
    finished(request, (error) => error && rejectAsBroken());
    request.pipe(form);

    try {
        await ended;
        await taking;
    } finally {
        // The rest is read and dropped, since some clients look at the answer only after sending everything.
        request.unpipe(form).resume();
        form.destroy();
        await taking?.catch(() => undefined);
    }
}

export async function receiveMultipart(parts: UploadParts, request: Request): Promise<Published> {
    const fields: Record<string, string> = {};
    let staged: StagedFile | undefined;
    try {
        await readForm(request, fields, async (bytes) => {
            const target = await parts.targets.find(parseUploadFields(fields).targetFolder);
            staged = await parts.staging.begin(target, Number(request.get('Content-Length') ?? 0), 'single');
            await staged.append(bytes);
        });
        if (!staged) throw invalidForm('The form has no file');
        return await publish(parts, staged, parseUploadFields(fields));
    } finally {
        if (staged) await parts.staging.discard(staged.path);
    }
}
