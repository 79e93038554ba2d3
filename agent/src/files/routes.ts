import { joinPath, LIMITS, parentPath, parseInput, pathQuerySchema, renameSchema } from '@nfa/common';
import { json, Router, type Request, type Response } from 'express';
import type { AgentContext, Feature } from '../feature.ts';
import { assertNotHidden } from '../share/hiddenNames.ts';
import { renameInPlace } from './moveWithoutOverwrite.ts';
import { removeTree } from './removeTree.ts';
import { Replies, type Reply } from './replies.ts';
import { sendFile } from './sendFile.ts';

export async function filesFeature({ share, catalog, dataDir }: AgentContext): Promise<Feature> {
    const replies = await Replies.open(dataDir);
    const router = Router();

    async function change(request: Request, response: Response, perform: () => Promise<Reply>): Promise<void> {
        const description = [request.method, request.query.path, request.body];
        const { status, body } = await replies.once(request.get('Idempotency-Key'), description, perform);
        response.status(status).json(body);
    }

    router.get('/files/content', async (request, response) => {
        const { path } = parseInput(pathQuerySchema, request.query);
        await sendFile(request, response, await share.locateFile(path));
    });

    router.patch('/files', json({ limit: LIMITS.jsonBodyBytes }), async (request, response) => {
        const { path } = parseInput(pathQuerySchema, request.query);
        const { name } = parseInput(renameSchema, request.body);
        assertNotHidden(name);
        await change(request, response, async () => {
            const { realPath } = await share.locateForChange(path);
            // A link that leaves the share has no entry to answer with.
            await share.locate(path);
            await renameInPlace(realPath, name);
            return { status: 200, body: await catalog.noteRenamed(path, joinPath(parentPath(path), name)) };
        });
    });

    router.delete('/files', async (request, response) => {
        const { path } = parseInput(pathQuerySchema, request.query);
        await change(request, response, async () => {
            await removeTree(Buffer.from((await share.locateForChange(path)).realPath));
            await catalog.noteDeleted(path);
            return { status: 204 };
        });
    });

    router.post('/folders', async (request, response) => {
        const { path } = parseInput(pathQuerySchema, request.query);
        await change(request, response, async () => {
            await share.makeFolder(path);
            return { status: 201, body: await catalog.noteStored(path) };
        });
    });

    return { router };
}
