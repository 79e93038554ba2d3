import type { Stats } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ApiError, baseName, KIB, MESSAGES } from '@nfa/common';
import type { Request, Response } from 'express';
import { READ_FLAGS } from '../share/openFlags.ts';
import type { Located } from '../share/share.ts';
import { entityTagOf } from '../share/versions.ts';
import { clientHolds, listsTag } from './entityTags.ts';
import { mimeTypeOf } from './mimeTypes.ts';

const CHUNK_BYTES = 512 * KIB;

interface ByteRange {
    start: number;
    /** Inclusive. */
    end: number;
}

/** Undefined where the whole file is the answer, which HTTP allows for a malformed or multiple range. */
function requestedRange(request: Request, response: Response, size: number): ByteRange | undefined {
    const condition = request.get('If-Range');
    if (condition && condition !== response.get('ETag') && condition !== response.get('Last-Modified')) return;
    if (!request.get('Range')?.startsWith('bytes=')) return;

    // Express refuses a suffix that is longer than the file, where HTTP asks for all of it.
    const suffix = Number(/^bytes=-(\d+)$/.exec(request.get('Range') ?? '')?.[1]);
    if (size > 0 && suffix > size) return { start: 0, end: size - 1 };

    const ranges = request.range(size, { combine: true });
    if (ranges === -1) {
        response.set('Content-Range', `bytes */${size}`);
        throw new ApiError('range_not_satisfiable', MESSAGES.rangePastEnd);
    }
    return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Withholds the last chunk of a file that changed meanwhile, so that a mix of two versions never looks complete. */
async function* readChunks(file: FileHandle, stats: Stats, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    for (let position = start; position <= end;) {
        const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, end + 1 - position));
        const { bytesRead } = await file.read(buffer, 0, buffer.length, position);
        position += bytesRead;
        if (bytesRead === 0 || (position > end && (await file.stat()).mtimeMs !== stats.mtimeMs)) {
            throw new Error('The file changed while it was being sent');
        }
        yield buffer.subarray(0, bytesRead);
    }
}

/**
 * Answers GET or HEAD with a file, honouring ranges and conditions. The type and the download's name come from
 * `located.path`. A Cache-Control header that is already set stays. The file is served as if it began at `skipBytes`.
 */
export async function sendFile(
    request: Request,
    response: Response,
    located: Pick<Located, 'path' | 'realPath'>,
    skipBytes = 0,
): Promise<void> {
    const file = await open(located.realPath, READ_FLAGS);
    try {
        const stats = await file.stat();
        if (!stats.isFile()) throw new ApiError('invalid', 'This path is not a file');
        const tag = entityTagOf(stats);
        if (!listsTag(request.get('If-Match') ?? '*', tag)) {
            throw new ApiError('precondition_failed', MESSAGES.fileChanged);
        }

        response.set({
            ETag: tag,
            'Last-Modified': stats.mtime.toUTCString(),
            'Accept-Ranges': 'bytes',
            // Compressing on the way would break lengths and ranges.
            'Cache-Control': `${response.get('Cache-Control') ?? 'private, no-cache'}, no-transform`,
        });
        if (clientHolds(request, tag)) return void response.status(304).end();

        const size = Math.max(0, stats.size - skipBytes);
        const part = requestedRange(request, response, size);
        const { start, end } = part ?? { start: 0, end: size - 1 };
        if (part) response.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
        const range = { start: start + skipBytes, end: end + skipBytes };
        const name = baseName(located.path);
        // A stored page or drawing must never run as part of the web app.
        response
            .attachment(name)
            .setHeader('Content-Type', mimeTypeOf(name))
            .set({
                'Content-Length': range.end + 1 - range.start,
                'Content-Security-Policy': "sandbox; default-src 'none'",
                'X-Content-Type-Options': 'nosniff',
            });
        if (request.method === 'HEAD') response.end();
        else await pipeline(readChunks(file, stats, range), response);
    } finally {
        await file.close();
    }
}
