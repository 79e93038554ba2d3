import { hash } from 'node:crypto';
import {
    ApiError,
    filesQuerySchema,
    mediaQuerySchema,
    MESSAGES,
    parseInput,
    photosQuerySchema,
    supportsMediaLibrary,
} from '@nfa/common';
import { Router, type Request, type RequestHandler } from 'express';
import type { AgentContext, Feature } from '../feature.ts';
import { clientHolds } from '../files/entityTags.ts';

/** Answers with JSON, or with 304 where the client already has just that. */
function revalidated(answer: (request: Request) => Promise<unknown>): RequestHandler {
    return async (request, response) => {
        const body = Buffer.from(JSON.stringify(await answer(request)));
        const tag = `"${hash('sha1', body, 'base64url')}"`;
        response.set({ ETag: `W/${tag}`, 'Cache-Control': 'private, no-cache' });
        if (clientHolds(request, tag)) response.status(304).end();
        else response.type('json').send(body);
    };
}

export function catalogFeature({ catalog: { library }, device }: AgentContext): Feature {
    const files = revalidated((request) => {
        const query = parseInput(filesQuerySchema, request.query);
        return query.q || query.type ? library.search(query) : library.folder(query);
    });
    const photos = revalidated((request) => library.photos(parseInput(photosQuerySchema, request.query)));
    const days = revalidated(() => library.days());
    const media = revalidated((request) => {
        if (!supportsMediaLibrary(device.model, device.firmware)) {
            throw new ApiError('firmware_too_old', MESSAGES.firmwareTooOld);
        }
        const query = parseInput(mediaQuerySchema, request.query);
        return library[query.view](query);
    });
    return {
        router: Router().get('/files', files).get('/photos', photos).get('/photos/days', days).get('/media', media),
    };
}
