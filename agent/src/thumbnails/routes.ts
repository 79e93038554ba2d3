import { kindOf, parseInput, thumbnailQuerySchema } from '@nfa/common';
import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';
import { clientHolds } from '../files/entityTags.ts';
import { folderCoverOf } from '../songs/folderCover.ts';
import { thumbnailKey, Thumbnails } from './thumbnails.ts';

export function thumbnailsFeature({ share, dataDir }: AgentContext): Feature {
    const thumbnails = new Thumbnails(dataDir);

    const router = Router().get('/thumbnail', async (request, response) => {
        const { path, size } = parseInput(thumbnailQuerySchema, request.query);
        const file = await share.locateFile(path);
        const isSong = kindOf({ name: path }) === 'audio';
        const wanted = { file, size, folderCover: isSong ? await folderCoverOf(share, file) : undefined };

        const tag = `"${thumbnailKey(wanted)}"`;
        // With `v`, the client changes the URL when the file changes. It cannot know when a folder's cover does.
        const isLasting = 'v' in request.query && !wanted.folderCover;
        response.set({
            ETag: tag,
            'Cache-Control': `private, ${isLasting ? 'max-age=31536000, immutable' : 'no-cache'}`,
        });
        if (clientHolds(request, tag)) return void response.status(304).end();

        const thumbnail = await thumbnails.get(wanted, () => !response.closed);
        response.type(thumbnail.toString('latin1', 0, 4) === 'RIFF' ? 'image/webp' : 'image/jpeg').send(thumbnail);
    });

    return { router, close: () => thumbnails.close() };
}
