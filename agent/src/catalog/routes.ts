import { hash } from 'node:crypto';
import { filesQuerySchema, parseInput } from '@nfa/common';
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

export function catalogFeature({ catalog }: AgentContext): Feature {
    const router = Router();
    router.get(
        '/files',
        revalidated(({ query }) => catalog.list(parseInput(filesQuerySchema, query))),
    );
    return { router };
}
