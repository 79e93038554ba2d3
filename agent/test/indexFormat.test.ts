import { appendFile, cp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '@nfa/common/server/database';
import { expect, test } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { MIGRATIONS } from '../src/catalog/store/migrations.ts';
import { OWN_FOLDER } from '../src/share/hiddenNames.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

/** What the first release wrote for a share at /srv/share. It must never be made anew. */
const FORMAT_1 = join(import.meta.dirname, 'fixtures/catalog-1');
const USER_VERSION_AT = 60;

const indexOf = (device: TestDevice) => join(device.dataDir, 'index.sqlite');

test('a data folder of format 1 opens, and answers while the disk is away', async () => {
    const device = await TestDevice.prepare();
    await cp(join(FORMAT_1, 'data'), device.dataDir, { recursive: true });
    const record = join(device.dataDir, 'share.json');
    await writeFile(record, (await readFile(record, 'utf8')).replaceAll('/srv/share', device.shareDir));
    const database = await openDatabase(indexOf(device), MIGRATIONS.slice(0, 1));
    await database.query('UPDATE share SET root = $1', { bind: [device.shareDir] });
    await database.close();
    await device.startIndexed();

    expect(await outcome(device.request('/files'))).toBe('404 share_unavailable');
    expect(await device.find('beach')).toEqual(['/Trip/beach.jpg']);
    expect(await device.names('/photos')).toEqual(['given.png', 'beach.jpg']);
    expect(await device.all('/media', { view: 'tracks', artist: 'Choir' })).toMatchObject([{ title: 'Tune' }]);
    expect(await outcome(device.delete('/given.png', { 'Idempotency-Key': 'earlier' }))).toBe('204');
});

test('given dates of format 1 are read from the share, also beside a line that was cut short', async () => {
    const takenAt = '2019-12-29T19:01:14-08:00';
    const device = await TestDevice.prepare({ 'given.png': 'given', 'later.png': 'sent later' });
    await utimes(device.onDisk('given.png'), 0, new Date(takenAt));
    await cp(join(FORMAT_1, 'ownFolder'), device.onDisk(OWN_FOLDER), { recursive: true });
    await appendFile(device.onDisk(`${OWN_FOLDER}/dates.jsonl`), '\n{"format":1,"si');
    await (await device.start()).catalog.noteStored('/later.png', takenAt);
    await device.stop();
    await rm(device.dataDir, { recursive: true });

    expect(await (await device.startIndexed()).all('/photos')).toMatchObject([{ takenAt }, { takenAt }]);
});

test.each<[string, (bytes: Buffer) => Buffer]>([
    ['overwritten', (bytes) => bytes.fill('junk')],
    ['cut short', (bytes) => bytes.subarray(0, 10_000)],
    ['spoiled in the middle', (bytes) => bytes.fill('junk', 8 * 4096, 12 * 4096)],
])('an index that is %s is rebuilt', async (_, damage) => {
    const device = await TestDevice.indexed({ 'Trip/beach.jpg': photo() });
    await device.stop();
    await writeFile(indexOf(device), damage(await readFile(indexOf(device))));
    await device.start();

    expect(await device.list('/Trip')).toEqual(['beach.jpg']);
    await device.untilIndexed();
    expect([await device.names('/photos'), await device.find('be')]).toEqual([['beach.jpg'], ['/Trip/beach.jpg']]);
});

test('an index from a newer release is refused and left as it is', async () => {
    const device = await TestDevice.indexed();
    await device.stop();
    const newer = await readFile(indexOf(device));
    newer.writeUInt32BE(MIGRATIONS.length + 1, USER_VERSION_AT);
    await writeFile(indexOf(device), newer);

    await expect(device.start()).rejects.toThrow('written by a newer release');
    expect(newer.equals(await readFile(indexOf(device)))).toBe(true);
});

test('sharing another folder shows nothing of the earlier one', async () => {
    const device = await TestDevice.indexed({ 'private.txt': '', 'Public/': '' });
    device.shareDir = device.onDisk('Public');

    expect(await (await device.start()).find('private')).toEqual([]);
    expect(await device.list()).toEqual([]);
});
