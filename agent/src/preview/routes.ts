import { documentRefusal, extensionOf, LIMITS, parseInput, pathQuerySchema } from '@nfa/common';
import { Router } from 'express';
import PQueue from 'p-queue';
import type { AgentContext, Feature } from '../feature.ts';
import { convertOffice } from './convertOffice.ts';
import { previewPage } from './previewPage.ts';

const FORMATS = ['docx', 'xlsx', 'pptx', 'odt', 'ods', 'odp', 'rtf'] as const;

export function previewFeature({ share }: AgentContext): Feature {
    const oneAtATime = new PQueue({ concurrency: 1 });

    const router = Router().get('/preview', async (request, response) => {
        const { path, realPath, stats } = await share.locateFile(parseInput(pathQuerySchema, request.query).path);
        const format = FORMATS.find((known) => known === extensionOf(path));
        if (!format) throw documentRefusal('unknown_format');
        if (stats.size > LIMITS.officeBytes) throw documentRefusal('oversized');

        const result = await oneAtATime.add(async () => (response.closed ? null : convertOffice({ realPath, format })));
        if (!result) return;
        if ('problem' in result) throw documentRefusal(result.problem);
        response.type('html').send(previewPage(result.body));
    });

    return { router, close: () => oneAtATime.clear() };
}
