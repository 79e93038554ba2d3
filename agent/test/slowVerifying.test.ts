import { createServer } from 'node:http';
import { join } from 'node:path';
import { UPLOAD_HEADERS } from '@nfa/common';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../../e2e/support/hashes.ts';
import { listenOnLoopback } from '../../e2e/support/listen.ts';
import { call, makeTempFolder, removeFolder, writeTree, type CallOptions } from '../../e2e/support/stack.ts';
import { uploadClient } from '../../e2e/support/uploads.ts';
import type { AgentContext } from '../src/feature.ts';
import { Share } from '../src/share/share.ts';
import { uploadsFeature } from '../src/uploads/routes.ts';

test('a slow device answers 202 to clients that prefer it, and the verdict when they ask again', async () => {
    const dataDir = await makeTempFolder();
    onTestFinished(() => removeFolder(dataDir));
    await writeTree(dataDir, { 'share/': '' });
    const slowStep = Promise.withResolvers<void>();
    const catalog = {
        noteStored: (path: string) => slowStep.promise.then(() => ({ path })),
        filesOfSize: () => slowStep.promise.then(() => []),
    };
    const share = await Share.open(join(dataDir, 'share'), dataDir);
    const feature = await uploadsFeature({ share, dataDir, catalog } as unknown as AgentContext);
    const server = createServer(express().use(feature.router));
    onTestFinished(() => feature.close?.());
    onTestFinished(() => server.close().closeAllConnections());
    const url = await listenOnLoopback(server);
    const request = (route: string, options?: CallOptions) => call(url + route, options);

    const { create, patch } = uploadClient({ request });
    const headers = UPLOAD_HEADERS.preferAsync;
    const json = { targetFolder: '/', files: [{ name: 'b.mov', size: 5, sha256: sha256('other') }] };
    const { route } = await create(4, { targetFolder: '/', name: 'a.mov' });
    const patient = request('/upload/check', { json });
    const early = await Promise.all([
        patch(route, 0, Buffer.from('film'), headers),
        request('/upload/check', { json, headers }),
    ]);
    expect(early.map(({ status }) => status)).toEqual([202, 202]);

    const verdict = patch(route, 4, undefined, headers);
    slowStep.resolve();
    expect((await verdict).headers.get(UPLOAD_HEADERS.storedAt)).toBe('%2Fa.mov');
    expect((await patient).status).toBe(200);
});
