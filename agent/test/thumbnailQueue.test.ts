import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { DiskCache } from '../src/thumbnails/diskCache.ts';
import { NewestFirst } from '../src/thumbnails/newestFirst.ts';

test('waiting jobs run newest first, and abandoned ones never', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(fc.boolean()), async (stillWanted) => {
            const queue = new NewestFirst(1);
            const busy = Promise.withResolvers<void>();
            const ran: number[] = [];
            const ask = (isWanted: boolean, job: () => Promise<unknown>) => queue.run(() => isWanted, job);
            void ask(true, () => busy.promise);
            const jobs = stillWanted.map((isWanted, at) => ask(isWanted, async () => ran.push(at)));
            busy.resolve();
            await Promise.allSettled(jobs);

            expect(ran).toEqual([...stillWanted.keys()].filter((at) => stillWanted[at]).reverse());
        }),
    );
});

async function tempFolder() {
    const folder = await mkdtemp(join(tmpdir(), 'nfa-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    return folder;
}

test('the cache drops the least recently used past its limit, counting the files of earlier runs', async () => {
    const folder = await tempFolder();
    const block = Buffer.alloc(4096);
    const cache = new DiskCache(folder, 3 * block.length);
    for (const key of ['a', 'b', 'c', 'd']) await cache.write(key, block);
    await expect.poll(() => readdir(folder)).toEqual(['b', 'c', 'd']);
    await cache.read('b');
    await cache.write('e', block);
    await expect.poll(() => readdir(folder)).toEqual(['b', 'd', 'e']);

    await new DiskCache(folder, block.length).write('f', block);
    await expect.poll(() => readdir(folder)).toEqual(['f']);
});

test('a cache that cannot be written fails no request, and an emptied file is a miss', async () => {
    const folder = await tempFolder();
    await writeFile(join(folder, 'empty'), '');
    await expect(new DiskCache(join(folder, 'empty'), 4096).write('a', Buffer.of(1))).resolves.toBeUndefined();
    expect(await new DiskCache(folder, 4096).read('empty')).toBeUndefined();
});
