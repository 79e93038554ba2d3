import { chmodSync, mkdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { fileEntrySchema, filesQuerySchema, pageSchema } from '@nfa/common';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { DiskListings } from '../src/catalog/disk/diskListings.ts';
import { sortKeyOf } from '../src/catalog/sortKey.ts';
import { TestDevice } from './support/device.ts';

afterEach(() => vi.restoreAllMocks());

/** Enough for the index to serve the folder. */
const LARGE = 600;
const ORDERS = ['name', 'modified', 'size'].flatMap((sort) => ['asc', 'desc'].map((order) => ({ sort, order })));

const oddName = fc.string({
    unit: fc.constantFrom(...'aAbé0019 _-ßＡ中😀\u0301\uf8ff\x01'),
    minLength: 1,
    maxLength: 6,
});

/** Every tenth is a folder, and many share a size or a time. */
function fill(device: TestDevice, names: string[]) {
    names.forEach((name, index) => {
        if (index % 10 === 9) mkdirSync(device.onDisk(name));
        else writeFileSync(device.onDisk(name), 'x'.repeat(index % 7));
        utimesSync(device.onDisk(name), 0, 1_700_000_000 + (index % 13));
    });
}

const numbered = (count: number) => Array.from({ length: count }, (_, index) => `item ${index}`);

test('folders come first, and names in natural order', async () => {
    const files = ['a1.txt', 'A2.txt', 'a010.txt', 'a99999999999999999999.txt', 'b.txt', 'École.txt', 'f.txt'];
    const device = await TestDevice.indexed(
        Object.fromEntries([...files, 'z 9/', 'Z 10/'].map((path) => [path, 'abc'])),
    );

    expect(await device.list()).toEqual(['z 9', 'Z 10', ...files]);
    expect(await device.list('/', { order: 'desc', limit: 2 })).toEqual(['Z 10', 'z 9', ...files.toReversed()]);
    const { entries } = pageSchema(fileEntrySchema.strict()).parse(await device.page('/files'));
    expect(entries[2]).toMatchObject({
        deviceId: 'DEVICE',
        path: '/a1.txt',
        isFolder: false,
        size: 3,
        mimeType: 'text/plain',
    });
    expect(await device.page('/files', { path: '/z 9' })).toEqual({
        entries: [],
        total: 0,
        nextCursor: null,
        indexing: false,
    });
});

test('sort keys of different names differ, and compare alike as UTF-16 and as UTF-8', async () => {
    const name = fc.oneof(oddName, fc.string({ unit: 'binary' }));
    const agree = fc.asyncProperty(name, name, async (first, second) => {
        const [left, right] = [sortKeyOf(first), sortKeyOf(second)];
        expect(Buffer.compare(Buffer.from(left), Buffer.from(right))).toBe(
            first === second ? 0 : left < right ? -1 : 1,
        );
    });
    await fc.assert(agree, { numRuns: 2000 });
});

test('the index and the disk give the same pages and the same cursors', async () => {
    const device = await TestDevice.prepare();
    const names = [...new Set(await fc.sample(oddName, { numRuns: 2 * LARGE }))];
    fill(device, names);
    await device.startIndexed();
    const disk = new DiskListings(device.share);
    const fromDisk = vi.spyOn(DiskListings.prototype, 'page');

    for (const order of ORDERS) {
        for (let cursor: string | null = ''; cursor !== null;) {
            const params = { ...order, limit: 70, cursor };
            const expected = await disk.page(await device.share.locate('/'), filesQuerySchema.parse(params));
            fromDisk.mockClear();
            const entries = expected.entries.map(({ name, size }) => ({ name, size }));
            expect(await device.page('/files', params)).toMatchObject({ ...expected, entries, total: names.length });
            expect(fromDisk).not.toHaveBeenCalled();
            cursor = expected.nextCursor;
        }
    }
});

test.each([60, LARGE + 200])(
    'paging through %i entries while others come and go repeats none and skips none',
    async (count) => {
        const device = await TestDevice.prepare();
        const present = numbered(count);
        fill(device, present);
        await device.startIndexed();

        let serial = 0;
        const holds = fc.asyncProperty(
            fc.constantFrom(...ORDERS),
            fc.array(fc.nat(count - 1), { minLength: 20 }),
            async (order, picks) => {
                const stayed = new Set(present);
                const waiting = [...picks];
                const entries = await device.all('/files', { ...order, limit: Math.ceil(count / 5) }, () => {
                    for (const pick of waiting.splice(0, 4)) {
                        rmSync(device.onDisk(present[pick]), { recursive: true });
                        stayed.delete(present[pick]);
                        present[pick] = `item ${(pick * 7) % count} new ${serial++}`;
                        fill(device, [present[pick]]);
                    }
                });
                const seen = new Set(entries.map(({ name }) => name));
                expect(seen.size).toBe(entries.length);
                expect([...stayed.difference(seen)]).toEqual([]);
            },
        );
        await fc.assert(holds, { numRuns: 12 });
    },
);

test.each([20, LARGE])(
    'B6: a folder of %i shows a change made on the device at its very next refresh',
    async (count) => {
        const device = await TestDevice.prepare();
        fill(device, numbered(count));
        await device.startIndexed();
        const newestFile = async () =>
            (await device.all('/files', { sort: 'modified', order: 'desc' })).find(({ isFolder }) => !isFolder);

        writeFileSync(device.onDisk('copied in'), 'new');
        expect(await newestFile()).toMatchObject({ name: 'copied in', size: 3 });
        rmSync(device.onDisk('copied in'));
        expect((await device.page('/files')).total).toBe(count);
        writeFileSync(device.onDisk('item 3'), 'edited in place');
        expect(await newestFile()).toMatchObject({ name: 'item 3', size: 15 });

        await device.stop();
        rmSync(device.onDisk('item 3'));
        await device.start();
        expect(await device.list()).toHaveLength(count - 1);
    },
);

test('B5: an entry that cannot be read fails neither its folder nor the index, and an error is no empty page', async () => {
    const device = await TestDevice.prepare({ 'good.txt': '' });
    writeFileSync(Buffer.from(device.onDisk('café.txt'), 'latin1'), '');
    await device.startIndexed();

    expect(await device.list()).toEqual(['caf\ufffd.txt', 'good.txt']);
    expect(await device.text('/caf\ufffd.txt')).toContain('old text encoding');
    expect(await outcome(device.request('/files?path=/missing'))).toBe('404 not_found');
});

test('B5: a folder that may not be read is listed, says so when opened, and is indexed once it may', async ({
    skip,
}) => {
    skip(process.getuid?.() === 0, 'Root may read everything');
    const device = await TestDevice.prepare({ 'Locked/inner.txt': '', 'Open/outer.txt': '' });
    chmodSync(device.onDisk('Locked'), 0o400);
    await device.startIndexed();
    const whileLocked = [
        await device.list(),
        await outcome(device.request('/files?path=/Locked')),
        await device.find('.txt'),
    ];
    chmodSync(device.onDisk('Locked'), 0o700);

    expect(whileLocked).toEqual([['Locked', 'Open'], '403 forbidden', ['/Open/outer.txt']]);
    await expect.poll(() => device.find('inner')).toEqual(['/Locked/inner.txt']);
});

test('bad paging input is refused', async () => {
    const device = await TestDevice.indexed({ a: '', b: '' });
    const { nextCursor } = await device.page('/files', { limit: 1 });

    const queries = [
        'limit=0',
        'limit=1001',
        'limit=x',
        'sort=colour',
        'cursor=nonsense',
        `sort=size&cursor=${nextCursor}`,
    ];
    for (const url of [
        ...queries.map((query) => `/files?${query}`),
        `/photos?cursor=${nextCursor}`,
        '/photos?from=2024-13-01',
    ]) {
        expect(await outcome(device.request(url)), url).toBe('400 invalid');
    }
});

test('lists answer 304 until they change', async () => {
    const device = await TestDevice.indexed();
    const routes = ['/files', '/files?q=clip', '/photos', '/photos/days', '/media?view=videos'];
    const tags = await Promise.all(routes.map(async (route) => (await device.request(route)).headers.get('ETag')!));
    const revalidate = () =>
        Promise.all(
            routes.map((route, index) => outcome(device.request(route, { headers: { 'If-None-Match': tags[index] } }))),
        );

    expect(await revalidate()).toEqual(Array(5).fill('304'));
    await device.write({ 'clip.mp4': '' });
    await expect.poll(revalidate).toEqual(Array(5).fill('200'));
});
