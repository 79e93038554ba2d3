import { fileEntrySchema, LIMITS, UPLOAD_HEADERS } from '@nfa/common';
import { uploader, type Slice } from '@/lib/platform/uploader';
import { send } from '../api/client';
import { Failure } from '../api/failure';
import { STILL_WORKING } from './deviceCheck';
import type { Attempt, Uplink } from './uplink';
import type { HashedFile } from './uploadTask';

export interface Shipment {
    file: HashedFile;
    fields: { targetFolder: string; name: string; sha256: string; takenAt?: string };
    onSent: (bytes: number) => void;
}

const TUS = { 'Tus-Resumable': '1.0.0', ...UPLOAD_HEADERS.preferAsync };

function base64Of(text: string): string {
    return btoa(String.fromCharCode(...new TextEncoder().encode(text)));
}

function chunkHeaders(offset: number): Record<string, string> {
    return {
        ...TUS,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(offset),
    };
}

export function needsChunks({ size }: HashedFile): boolean {
    return size > LIMITS.uploadChunkBytes;
}

/** Resolves with the file's path, once the device has verified and stored it. */
export async function sendWhole(uplink: Uplink, attempt: Attempt, { file, fields, onSent }: Shipment): Promise<string> {
    const { uri, size } = file;
    const onProgress = (fraction: number): void => onSent(fraction * size);
    const body = await uplink.send(attempt, { method: 'POST', route: '/upload', uri, size, fields, onProgress });
    const entry = fileEntrySchema.safeParse(body).data;
    if (entry?.size !== size) throw Failure.strangeAnswer();
    return entry.path;
}

/** The device knows an unfinished upload by its folder, size and hash, so starting one also resumes it. */
async function startOrResume(attempt: Attempt, { file, fields }: Shipment): Promise<{ route: string; offset: number }> {
    const metadata = Object.entries(fields).map(([key, value]) => `${key} ${base64Of(value)}`);
    const { headers } = await send({
        deviceId: attempt.deviceId,
        route: '/uploads',
        method: 'POST',
        headers: { ...TUS, 'Upload-Length': String(file.size), 'Upload-Metadata': metadata.join(',') },
        signal: attempt.transfer.signal,
    });
    const route = /\/uploads\/[^/]+$/.exec(String(headers.location))?.[0];
    if (!route) throw Failure.strangeAnswer();
    return { route, offset: Number(headers['upload-offset'] ?? 0) };
}

async function sendRest(
    uplink: Uplink,
    attempt: Attempt,
    shipment: Shipment,
    route: string,
    from: number,
): Promise<void> {
    const { file, onSent } = shipment;
    const endAfter = (start: number): number => Math.min(start + LIMITS.uploadChunkBytes, file.size);
    const cut = (start: number): Promise<Slice> | undefined => {
        const slice = start < file.size ? uploader.slice(file.uri, start, endAfter(start)) : undefined;
        // Its failure is met when its turn comes.
        slice?.catch(() => undefined);
        return slice;
    };
    let next = cut(from);
    try {
        for (let start = from; next; start = endAfter(start)) {
            const slice = await next;
            const size = endAfter(start) - start;
            // Cut while this one travels, so that the link never waits for the disk.
            next = cut(start + size);
            const request = { route, headers: chunkHeaders(start), uri: slice.uri, size };
            const onProgress = (fraction: number): void => onSent(start + fraction * size);
            await uplink.send(attempt, { ...request, method: 'PATCH', onProgress }).finally(() => slice.release());
        }
    } finally {
        (await next?.catch(() => undefined))?.release();
    }
}

/** An empty chunk at the very end asks how the upload turned out. All bytes having left is not yet success. */
async function awaitVerdict(attempt: Attempt, route: string, size: number): Promise<string> {
    const { deviceId, transfer } = attempt;
    const response = await send({
        deviceId,
        route,
        method: 'PATCH',
        headers: chunkHeaders(size),
        data: '',
        signal: transfer.signal,
    });
    if (response.status === STILL_WORKING) return awaitVerdict(attempt, route, size);
    const storedAt: unknown = response.headers[UPLOAD_HEADERS.storedAt];
    if (typeof storedAt !== 'string') throw Failure.strangeAnswer();
    return decodeURIComponent(storedAt);
}

/** As `sendWhole`, over tus. */
export async function sendInChunks(uplink: Uplink, attempt: Attempt, shipment: Shipment): Promise<string> {
    const { route, offset } = await startOrResume(attempt, shipment);
    attempt.report({ stagedAt: route, hasSent: true });
    await sendRest(uplink, attempt, shipment, route, offset);
    attempt.report({ note: 'The device is checking it' });
    const path = await awaitVerdict(attempt, route, shipment.file.size);
    attempt.report({ stagedAt: undefined });
    return path;
}

/** Frees the room of a cancelled upload. If this does not get through, the device lets it expire. */
export async function discardStaged(deviceId: string, route: string): Promise<void> {
    await send({ deviceId, route, method: 'DELETE', headers: TUS }).catch(() => undefined);
}
