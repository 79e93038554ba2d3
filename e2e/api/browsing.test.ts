import type { FileEntry, Page, PhotoDay } from '@nfa/common';
import { expect, onTestFinished, test } from 'vitest';
import { photo } from '../../agent/test/support/cameraFiles.ts';
import { bodyOf, startStack } from '../support/stack.ts';

test('an agent that is killed during its first scan completes the index after a restart', async () => {
    const picture = photo({ time: '2024:01:12 19:01:14' });
    const paths = Array.from({ length: 1500 }, (_, index) => `${index % 50}/50% #${index} + a&b.jpg`);
    const stack = await startStack({ files: Object.fromEntries(paths.map((path) => [path, picture])) });
    onTestFinished(stack.close);
    const search = () => bodyOf<Page<FileEntry>>(stack.request('/files', { params: { q: '+ a&b', limit: 1 } }));

    await expect.poll(async () => (await search()).total).toBeGreaterThan(0);
    await stack.agent.stop('SIGKILL');
    await stack.agent.start();

    await expect.poll(search).toMatchObject({ total: paths.length, indexing: false });
    expect(await bodyOf<PhotoDay[]>(stack.request('/photos/days'))).toEqual([
        { day: '2024-01-12', count: paths.length },
    ]);
});
