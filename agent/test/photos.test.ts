import { cp, readFile, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { dayOf, pageSchema, photoSchema, type PhotoDay } from '@nfa/common';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { bodyOf } from '../../e2e/support/client.ts';
import { HAS_SAMPLES, NO_SAMPLES, SAMPLES } from '../../e2e/support/samples.ts';
import { photo, video } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

afterEach(() => vi.unstubAllEnvs());

const EVENING = '2019-12-29T19:01:14-08:00';

const daysOf = (device: TestDevice) => bodyOf<PhotoDay[]>(device.request('/photos/days'));

async function datesOf(device: TestDevice) {
    return Object.fromEntries((await device.all('/photos')).map(({ name, takenAt }) => [name, takenAt]));
}

/** As the upload routes do it. */
async function store(device: TestDevice, path: string, bytes: Buffer, takenAt: string) {
    await device.write({ [path]: bytes });
    await utimes(device.onDisk(path), new Date(), new Date(takenAt));
    return device.catalog.noteStored(path, takenAt);
}

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
    'B7: evening shots keep their day on a device in %s',
    async (zone) => {
        vi.stubEnv('TZ', zone);
        const creation_time = '2019-12-30T03:01:14Z';
        const device = await TestDevice.indexed({
            'phone.jpg': photo({ time: '2019:12:29 19:01:14', offset: '-08:00' }),
            'camera.jpg': photo({ time: '2019:12:29 23:59:59', offset: '   :  ' }),
            'apple.mov': await video({ creation_time, 'com.apple.quicktime.creationdate': '2019-12-29T19:01:14-0800' }),
            'samsung.mp4': await video({ creation_time, 'com.samsung.android.utc_offset': '-0800' }),
        });
        await store(device, '/utc only.mp4', await video({ creation_time }), EVENING);

        expect(await datesOf(device)).toEqual({
            'phone.jpg': EVENING,
            'camera.jpg': '2019-12-29T23:59:59',
            'apple.mov': EVENING,
            'samsung.mp4': EVENING,
            'utc only.mp4': EVENING,
        });
        expect(await daysOf(device)).toEqual([{ day: '2019-12-29', count: 5 }]);
    },
);

test('a file with no usable date of its own takes its modified time, in the zone of the device', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const files = {
        'plain.jpg': photo(),
        'unset clock.jpg': photo({ time: '0000:00:00 00:00:00' }),
        'no such day.jpg': photo({ time: '2023:02:30 10:00:00' }),
        'damaged.heic': 'not a picture',
        'damaged.mkv': 'not a film',
        'empty.png': '',
    };
    const device = await TestDevice.prepare(files);
    for (const name in files) await utimes(device.onDisk(name), new Date(), new Date(EVENING));
    await device.startIndexed();

    expect(Object.values(await datesOf(device))).toEqual(Array(6).fill(EVENING));
});

test("a stored file is in its folder, Search and Photos at once, under the camera's date if it has one", async () => {
    const device = await TestDevice.indexed();
    const entry = await store(device, '/New/Trip/beach.jpg', photo({ time: '2001:02:03 04:05:06' }), EVENING);

    expect(entry).toMatchObject({ path: '/New/Trip/beach.jpg', takenAt: '2001-02-03T04:05:06', width: 16, height: 8 });
    expect(await device.all('/photos')).toEqual([entry]);
    expect(await device.all('/files', { q: 'beach' })).toEqual([entry]);
    expect(await device.all('/files', { path: '/New/Trip' })).toEqual([entry]);
});

test('U16: a given date outlives renames, the data folder, a change of zone and a restore from a copy', async () => {
    const device = await TestDevice.indexed();
    await store(device, '/Backup/a.jpg', photo(), EVENING);
    await store(device, '/Backup/b.png', Buffer.from('b'), '2021-06-01T00:30:00+05:45');
    await store(device, '/Backup/c.dng', Buffer.from('c'), '2022-03-04T05:06:07');
    await device.rename('/Backup/a.jpg', 'renamed.jpg');
    await device.stop();

    await rename(device.onDisk('Backup/b.png'), device.onDisk('moved.png'));
    await cp(device.shareDir, join(device.home, 'restored'), { recursive: true, preserveTimestamps: true });
    device.shareDir = join(device.home, 'restored');
    await rm(device.dataDir, { recursive: true });
    vi.stubEnv('TZ', 'Asia/Tokyo');
    await device.startIndexed();

    expect(await datesOf(device)).toEqual({ 'renamed.jpg': EVENING, 'moved.png': '2021-06-01T00:30:00+05:45' });
    expect(await device.all('/files', { q: 'c.dng' })).toMatchObject([{ takenAt: '2022-03-04T05:06:07' }]);
});

test('files of one size and instant keep their own given offsets', async () => {
    const device = await TestDevice.indexed();
    const dates = { 'west.jpg': EVENING, 'east.jpg': '2019-12-30T04:01:14+01:00' };
    for (const [name, takenAt] of Object.entries(dates)) await store(device, `/${name}`, photo(), takenAt);
    await device.stop();
    await rm(device.dataDir, { recursive: true });

    expect(await datesOf(await device.startIndexed())).toEqual(dates);
});

test('U9: a Live Photo is one item, paired by its identifier and never by name', async () => {
    const contentId = '602FEBB7-0000-4799-96E6-9C8484D873C7';
    const motion = await video({ 'com.apple.quicktime.content.identifier': contentId });
    const device = await TestDevice.indexed({
        'Trip/live.jpg': photo({ contentId }),
        'Trip/other name.mov': motion,
        'Copies/live.mov': motion,
        'Trip/namesake.jpg': photo(),
        'Trip/namesake.mov': await video(),
    });
    const items = async () =>
        Object.fromEntries(
            (await device.all('/photos')).map(({ name, liveVideoPath = null }) => [name, liveVideoPath]),
        );
    const unpaired = { 'namesake.jpg': null, 'namesake.mov': null };

    expect(await items()).toEqual({ ...unpaired, 'live.jpg': '/Trip/other name.mov' });
    expect((await device.page('/photos')).total).toBe(3);
    expect(await device.names('/media', { view: 'videos' })).toEqual(['namesake.mov']);
    expect(await device.list('/Trip')).toHaveLength(4);

    await device.delete('/Trip/other name.mov');
    await device.rename('/Trip/live.jpg', 'renamed.jpg');
    expect(await items()).toEqual({ ...unpaired, 'renamed.jpg': '/Copies/live.mov' });
    await device.delete('/Trip/renamed.jpg');
    expect(await items()).toEqual({ ...unpaired, 'live.mov': null });
});

test('day counts, order, from and skip all describe one list', async () => {
    const day = fc.integer({ min: 10, max: 20 }).map((date) => `2024-01-${date}`);
    const shot = fc.record({
        time: fc.tuple(day, fc.constantFrom('00:00:00', '12:00:00', '23:59:59')).map((parts) => parts.join(' ')),
        offset: fc.constantFrom(undefined, '-11:00', '+13:00'),
    });
    const files = (await fc.sample(shot, { numRuns: 40 })).map((tags, index) => [
        `${index % 3}/${Math.floor(index / 3)}.jpg`,
        photo(tags),
    ]);
    const device = await TestDevice.indexed(Object.fromEntries(files));
    const newest = pageSchema(photoSchema).parse(await device.page('/photos')).entries;

    const wallClocks = newest.map(({ takenAt }) => takenAt.slice(0, 19));
    expect(wallClocks).toHaveLength(40);
    expect(wallClocks).toEqual(wallClocks.toSorted().reverse());
    expect((await daysOf(device)).flatMap(({ day, count }) => Array(count).fill(day))).toEqual(wallClocks.map(dayOf));

    const query = {
        order: fc.constantFrom('newest', 'oldest'),
        from: day,
        skip: fc.nat(12),
        limit: fc.integer({ min: 3, max: 20 }),
    };
    const agrees = fc.asyncProperty(fc.record(query), async (params) => {
        const expected =
            params.order === 'newest'
                ? newest.filter(({ takenAt }) => dayOf(takenAt) <= params.from)
                : newest.filter(({ takenAt }) => dayOf(takenAt) >= params.from).reverse();
        expect(await device.all('/photos', params)).toEqual(expected.slice(params.skip));
    });
    await fc.assert(agrees, { numRuns: 40 });
});

test('files from real cameras get the time and the upright size that they record', async ({ skip }) => {
    skip(!HAS_SAMPLES, NO_SAMPLES);
    const device = await TestDevice.prepare();
    const expected = JSON.parse(await readFile(join(SAMPLES, 'expected.json'), 'utf8'));
    const paths = Object.keys(expected).filter((path) => !path.startsWith('documents/'));
    for (const path of paths) await device.write({ [path]: await readFile(join(SAMPLES, path)) });
    await device.startIndexed();

    const entries = [
        ...(await device.all('/files', { type: 'photo' })),
        ...(await device.all('/files', { type: 'video' })),
    ];
    expect(entries).toHaveLength(paths.length);
    for (const entry of entries) {
        const { DateTimeOriginal, offset, creationDate, width, height, duration } = expected[entry.path.slice(1)];
        const recorded = DateTimeOriginal ? DateTimeOriginal + (offset ?? '') : creationDate;
        expect.soft(entry).toMatchObject({ name: entry.name, width, height, ...(recorded && { takenAt: recorded }) });
        if (!recorded)
            expect.soft(Date.parse(entry.modifiedAt) - Date.parse(entry.takenAt!), entry.name).toBeLessThan(1000);
        if (duration) expect.soft(entry.durationSec, entry.name).toBeCloseTo(duration, 1);
    }
    const photos = await device.all('/photos');
    expect(photos).toHaveLength(paths.length - 1);
    expect(photos.flatMap(({ liveVideoPath }) => liveVideoPath ?? [])).toEqual(['/videos/IMG_3582.mov']);
});
