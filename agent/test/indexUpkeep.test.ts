import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { writeTree } from '../../e2e/support/folders.ts';
import { IS_FULL_RUN } from '../../e2e/support/fullRun.ts';
import { ReaderThread } from '../src/catalog/metadata/readerThread.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

afterEach(() => vi.restoreAllMocks());

const photosOf = async (device: TestDevice) =>
    (await device.all('/photos')).map(({ path, takenAt }) => `${path} ${takenAt?.slice(0, 4)}`);
const photoOf = (year: number) => photo({ time: `${year}:01:01 12:00:00` });

test('B6: a tree moved in from elsewhere reaches Photos and Search, and so do later changes deep inside it', async () => {
    const device = await TestDevice.indexed();
    await writeTree(device.home, { 'card/DCIM/100/a.jpg': photoOf(2001) });

    renameSync(join(device.home, 'card'), device.onDisk('card'));
    await expect.poll(() => photosOf(device)).toEqual(['/card/DCIM/100/a.jpg 2001']);
    const read = vi.spyOn(ReaderThread.prototype, 'read');
    renameSync(device.onDisk('card'), device.onDisk('Trip'));
    await expect.poll(() => device.find('a.jpg')).toEqual(['/Trip/DCIM/100/a.jpg']);
    expect([await photosOf(device), read.mock.calls]).toEqual([['/Trip/DCIM/100/a.jpg 2001'], []]);
    await device.write({ 'Trip/DCIM/100/a.jpg': photoOf(2002), 'Trip/DCIM/101/b.jpg': photoOf(2003) });
    await expect.poll(() => photosOf(device)).toEqual(['/Trip/DCIM/101/b.jpg 2003', '/Trip/DCIM/100/a.jpg 2002']);
    rmSync(device.onDisk('Trip'), { recursive: true });
    await expect.poll(() => photosOf(device)).toEqual([]);
});

test('after any run of changes on the device, the index comes to agree with the disk', async () => {
    const device = await TestDevice.indexed();
    const path = fc
        .array(fc.constantFrom('xx1', 'xx2', 'XX2'), { minLength: 1, maxLength: 3 })
        .map((names) => device.onDisk(names.join('/')));
    const actions = {
        write: (file: string) => writeFileSync(file, ''),
        makeFolder: (folder: string) => mkdirSync(folder, { recursive: true }),
        remove: (item: string) => rmSync(item, { recursive: true }),
        move: renameSync,
    };
    const change = fc.tuple(fc.constantFrom('write', 'makeFolder', 'remove', 'move', 'move'), path, path);

    const converges = fc.asyncProperty(fc.array(change, { minLength: 8 }), async (changes) => {
        for (const [action, from, to] of changes)
            await Promise.try(actions[action], from, to).catch(() => 'impossible');
        const onDisk = (await readdir(device.shareDir, { recursive: true })).filter((path) => /xx/i.test(path));
        await expect
            .poll(async () => (await device.find('xx')).sort())
            .toEqual(onDisk.map((path) => `/${path}`).sort());
    });
    await fc.assert(converges, { numRuns: IS_FULL_RUN ? 200 : 15, endOnFailure: true });
});

test('a restart takes in what changed meanwhile, and reads no other file again', async () => {
    const device = await TestDevice.indexed({
        'same.jpg': photoOf(2001),
        'edited.jpg': photoOf(2002),
        'Gone/a.jpg': photo(),
    });
    await device.stop();
    rmSync(device.onDisk('Gone'), { recursive: true });
    await device.write({ 'edited.jpg': photoOf(2003), 'new.jpg': photoOf(2004) });

    const read = vi.spyOn(ReaderThread.prototype, 'read');
    await device.startIndexed();
    expect(await photosOf(device)).toEqual(['/new.jpg 2004', '/edited.jpg 2003', '/same.jpg 2001']);
    expect(read).toHaveBeenCalledTimes(2);
});

test('names are listed and found while metadata is still being read', async () => {
    const device = await TestDevice.prepare({ 'Trip/beach.jpg': photoOf(2001) });
    const slowFile = Promise.withResolvers<object>();
    vi.spyOn(ReaderThread.prototype, 'read').mockReturnValueOnce(slowFile.promise);
    await device.start();

    await expect.poll(() => device.page('/files', { q: 'beach' })).toMatchObject({ total: 1, indexing: true });
    expect(await device.list('/Trip')).toEqual(['beach.jpg']);

    slowFile.resolve({ failure: 'unreadable' });
    await device.untilIndexed();
    expect(await device.names('/photos')).toEqual(['beach.jpg']);
    expect(await photosOf(await device.startIndexed())).toEqual(['/Trip/beach.jpg 2001']);
});

test('a lookup by size is true of the disk at that moment, during the first scan too', async () => {
    const device = await TestDevice.prepare({ 'Backup/2020/a': '123', 'Backup/b': '1', 'Backup 2/c': '123' });
    await device.start();
    const ofSize = async (...sizes: number[]) =>
        (await device.catalog.filesOfSize(await device.share.locate('/Backup'), sizes)).map(({ path }) => path).sort();

    expect(await ofSize(3, 4)).toEqual(['/Backup/2020/a']);
    await device.untilIndexed();
    rmSync(device.onDisk('Backup/2020/a'));
    await device.write({ 'Backup/b': '1234', 'Backup/New/Deep/d': '123' });
    expect(await ofSize(3, 4)).toEqual(['/Backup/New/Deep/d', '/Backup/b']);
});
