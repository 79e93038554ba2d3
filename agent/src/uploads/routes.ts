import { LIMITS, parseInput, uploadCheckSchema } from '@nfa/common';
import { json, Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';
import { checkUploads } from './check.ts';
import { Listings } from './listings.ts';
import { receiveMultipart } from './multipart.ts';
import type { UploadParts } from './parts.ts';
import { UploadRecords } from './records.ts';
import { RESUMABLE_ROUTE, resumableHandler } from './resumable.ts';
import { asPreferred } from './slowWork.ts';
import { Staging } from './staging.ts';
import { StoredHashes } from './storedHashes.ts';
import { Targets } from './targets.ts';

export async function uploadsFeature({ share, catalog, dataDir }: AgentContext): Promise<Feature> {
    const records = await UploadRecords.open(dataDir);
    const parts: UploadParts = {
        share,
        catalog,
        records,
        targets: new Targets(share, records, await records.mountPoints()),
        staging: new Staging(share),
        listings: new Listings(share),
        hashes: new StoredHashes(share, records),
    };
    await parts.staging.sweep(share.root);

    const router = Router();
    router.post('/upload', async (request, response) => {
        const { entry, isNew } = await receiveMultipart(parts, request);
        response.status(isNew ? 201 : 200).json(entry);
    });

    router.post('/upload/check', json({ limit: LIMITS.jsonBodyBytes }), async (request, response) => {
        const result = await asPreferred(request, checkUploads(parts, parseInput(uploadCheckSchema, request.body)));
        if (result) response.json(result);
        else response.status(202).end();
    });

    const resumable = resumableHandler(parts);
    router.route(RESUMABLE_ROUTE).options(resumable).post(resumable);
    router.route(`${RESUMABLE_ROUTE}/:id`).options(resumable).head(resumable).patch(resumable).delete(resumable);

    return { router, close: () => records.close() };
}
