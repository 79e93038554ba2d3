import { hash, randomUUID } from 'node:crypto';
import {
    ApiError,
    baseName,
    joinPath,
    parentPath,
    parseInput,
    pathQuerySchema,
    playbackQuerySchema,
    renameSchema,
    ROOT_PATH,
    type Playback,
} from '@nfa/common';
import { Router, type Request, type Response } from 'express';
import { assertFree, device, entryAt, itemAt, items, pathsWithin, put, status } from './tree.ts';

const tickets = new Map<string, string>();

const pathOf = (request: Request) => parseInput(pathQuerySchema, request.query).path;

function pathToChange(request: Request): string {
    const path = pathOf(request);
    if (path === ROOT_PATH) throw new ApiError('invalid', 'The shared folder itself cannot be renamed or deleted');
    return entryAt(path).path;
}

function sendContent(request: Request, response: Response, path: string): void {
    const bytes = itemAt(path, 'file').bytes!;
    const tag = `"${hash('sha1', bytes)}"`;
    response.set({ ETag: tag, 'Accept-Ranges': 'bytes' }).type(entryAt(path).mimeType);
    const ranges = (request.get('If-Range') ?? tag) === tag ? request.range(bytes.length) : undefined;
    if (ranges === -1) throw new ApiError('range_not_satisfiable', 'The range lies past the end of the file');
    if (typeof ranges !== 'object') return void response.send(bytes);
    const { start, end } = ranges[0]!;
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${bytes.length}`);
    response.send(bytes.subarray(start, end + 1));
}

export const ticketRoutes = Router()
    .get('/stream/:ticket', (request, response) =>
        sendContent(request, response, tickets.get(request.params.ticket) ?? ''),
    )
    .delete('/stream/:ticket', (_request, response) => response.status(204).end());

export const fileRoutes = Router()
    .get('/status', (_request, response) => {
        response.json({
            deviceId: device.id,
            firmware: device.firmware,
            fetchedAt: new Date().toISOString(),
            ...status,
        });
    })
    // Nothing is converted here: a picture is its own thumbnail, and everything plays as it is.
    .get(['/files/content', '/thumbnail'], (request, response) => sendContent(request, response, pathOf(request)))
    .get('/playback', (request, response) => {
        const { path, size } = entryAt(parseInput(playbackQuerySchema, request.query).path);
        const ticket = randomUUID();
        tickets.set(ticket, path);
        const url = `/stream/${ticket}`;
        response.json({ url, kind: 'file', quality: 'original', size, originalPlayable: true } satisfies Playback);
    })
    .patch('/files', (request, response) => {
        const from = pathToChange(request);
        const to = joinPath(parentPath(from), parseInput(renameSchema, request.body).name);
        if (to !== from) assertFree(to);
        for (const path of pathsWithin(from)) {
            const item = itemAt(path);
            items.delete(path);
            items.set(to + path.slice(from.length), item);
        }
        response.json(entryAt(to));
    })
    .delete('/files', (request, response) => {
        for (const path of pathsWithin(pathToChange(request))) items.delete(path);
        response.status(204).end();
    })
    .post('/folders', (request, response) => {
        parseInput(renameSchema, { name: baseName(pathOf(request)) });
        response.status(201).json(put(pathOf(request)));
    });
