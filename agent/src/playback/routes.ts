import {
    ApiError,
    type ConversionStatus,
    parseInput,
    pathQuerySchema,
    playbackQuerySchema,
    streamQualitySchema,
} from '@nfa/common';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import { type Request, type Response, Router } from 'express';
import { z } from 'zod';
import type { AgentContext, Feature } from '../feature.ts';
import { probeWithLength } from '../ffmpeg/probe.ts';
import { sendFile } from '../files/sendFile.ts';
import type { Located } from '../share/share.ts';
import { leadingTagBytes } from '../songs/id3.ts';
import { answerPlayback } from './answer.ts';
import { type Conversion, planConversion, playlistOf } from './conversion.ts';
import { Converter } from './converter.ts';
import { ffmpegSegments } from './ffmpegSegments.ts';

const HLS = '/stream/hls/:quality/:version';
const LONGEST_WAIT_MS = 90_000;
const TOO_SLOW = 'The device cannot convert this file as fast as it plays';

const folderSchema = z.object({ quality: streamQualitySchema.exclude(['original']), version: z.string() });

function statusOf(converter: Converter, conversion: Conversion): ConversionStatus {
    const failure = converter.failureOf(conversion);
    if (failure instanceof ApiError) return { state: 'failed', message: failure.message };
    if (failure) return { state: 'failed', message: 'The device could not convert this file. Try again.' };
    return converter.isTooSlow(conversion) ? { state: 'too_slow', message: TOO_SLOW } : { state: 'ok' };
}

/** Chromium fetches the first segment twice from a server that takes no ranges. */
function sendSegment(request: Request, response: Response, segment: Buffer): void {
    const ranges = request.range(segment.length);
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${segment.length}`);
    const body = range ? segment.subarray(range.start, range.end + 1) : segment;
    response
        .type('video/mp2t')
        .set({ 'Accept-Ranges': 'bytes', 'Cache-Control': 'private, max-age=3600', 'Content-Length': body.length })
        .end(body);
}

export function playbackFeature({ share }: AgentContext): Feature {
    const converter = new Converter(ffmpegSegments);

    /** Under `/stream`, the gateway sets `path` from the ticket. */
    const fileOf = (request: Request): Promise<Located> =>
        share.locateFile(parseInput(pathQuerySchema, request.query).path);

    async function conversionOf(request: Request): Promise<Conversion> {
        const { quality, version } = parseInput(folderSchema, request.params);
        const file = await fileOf(request);
        const conversion = planConversion(file, await probeWithLength(file), quality);
        if (conversion.key === `${quality}/${version}`) return conversion;
        throw new ApiError('precondition_failed', 'The file has changed. Play it again.');
    }

    const router = Router()
        .get('/playback', async (request, response) => {
            const query = parseInput(playbackQuerySchema, request.query);
            const base = parseInput(z.string(), request.get(RELAY_HEADERS.streamBase));
            response.set('Cache-Control', 'no-store').json(await answerPlayback(share, converter, query, base));
        })
        .get('/stream/original/:name', async (request, response) => sendFile(request, response, await fileOf(request)))
        .get('/stream/sound/:name', async (request, response) => {
            const file = await fileOf(request);
            await sendFile(request, response, file, await leadingTagBytes(file));
        })
        .get(`${HLS}/index.m3u8`, async (request, response) => {
            const playlist = Buffer.from(playlistOf(await conversionOf(request)));
            response.type('application/vnd.apple.mpegurl').set('Cache-Control', 'private, no-cache').send(playlist);
        })
        .get(`${HLS}/status`, async (request, response) => {
            response.set('Cache-Control', 'no-store').json(statusOf(converter, await conversionOf(request)));
        })
        .get(`${HLS}/:index.ts`, async (request, response) => {
            const conversion = await conversionOf(request);
            const index = /^\d+$/.test(request.params.index) ? Number(request.params.index) : Infinity;
            if (index >= conversion.segmentCount) throw new ApiError('not_found', 'This stream has no such segment');
            if (response.closed) return;

            const waiting = new AbortController();
            const giveUp = (): void => waiting.abort(new ApiError('internal', TOO_SLOW, { reason: 'too_slow' }));
            const deadline = setTimeout(giveUp, LONGEST_WAIT_MS);
            response.once('close', giveUp);
            const segment = await converter
                .segment(conversion, index, waiting.signal)
                .finally(() => clearTimeout(deadline));
            sendSegment(request, response, segment);
        })
        .delete(`${HLS}/:name`, (request, response) => {
            converter.release(`${request.params.quality}/${request.params.version}`);
            response.status(204).end();
        })
        .delete(
            ['/stream/original/:name', '/stream/sound/:name'],
            (_request, response) => void response.status(204).end(),
        );

    return { router, close: () => converter.close() };
}
