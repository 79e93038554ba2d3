import * as fs from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { Share } from '../src/share/share.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

vi.mock('node:fs', async (original) => {
    const real = await original<typeof fs>();
    return { ...real, watch: vi.fn(real.watch) };
});
afterEach(() => {
    vi.mocked(fs.watch).mockReset();
    vi.restoreAllMocks();
    vi.useRealTimers();
});

function runOutOfWatches() {
    vi.mocked(fs.watch).mockImplementation(() => {
        throw Object.assign(new Error('System limit for number of file watchers reached'), { code: 'ENOSPC' });
    });
}

test('with no watches left, listings stay true and a visit brings the rest up to date', async () => {
    runOutOfWatches();
    const many = Array.from({ length: 600 }, (_, index) => [`Large/${index}`, '']);
    const device = await TestDevice.indexed({ ...Object.fromEntries(many), 'Trip/old.jpg': photo() });

    await device.write({ 'Large/7': 'edited in place', 'Trip/Day/new.jpg': photo(), 'Large/added': '12' });
    fs.rmSync(device.onDisk('Trip/old.jpg'));
    expect(await device.catalog.filesOfSize(await device.share.locate('/Large'), [2])).toMatchObject([
        { path: '/Large/added' },
    ]);
    expect((await device.list('/Large', { sort: 'size', order: 'desc' }))[0]).toBe('7');
    await expect.poll(() => device.names('/photos')).toEqual(['new.jpg']);
});

test.each(['with', 'without'])('B9: an idle agent %s watches leaves the share alone for a week', async (having) => {
    if (having === 'without') runOutOfWatches();
    vi.useFakeTimers({
        toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'],
        shouldAdvanceTime: true,
    });
    const device = await TestDevice.indexed({ 'Docs/a.txt': '' });
    // Waits for any scan that the last request began.
    await device.catalog.filesOfSize(await device.share.locate('/'), []);
    const looks = [vi.spyOn(Share.prototype, 'locate'), vi.spyOn(Share.prototype, 'assertAvailable')];

    await vi.advanceTimersByTimeAsync(7 * 86_400_000);
    for (const look of looks) expect(look).not.toHaveBeenCalled();
});

test('a change is found even when the system dropped its event', async ({ skip }) => {
    const limitFile = '/proc/sys/fs/inotify/max_queued_events';
    const queueLength = fs.existsSync(limitFile) ? Number(fs.readFileSync(limitFile, 'utf8')) : Infinity;
    skip(queueLength > 100_000, 'This system has no event queue that a test can fill');
    const device = await TestDevice.indexed({ 'Busy/0': '', 'Busy/1': '', 'Quiet/': '' });

    // The agent shares this thread, so it reads no event until the loop ends.
    for (let event = 0; event <= queueLength; event++) fs.utimesSync(device.onDisk(`Busy/${event % 2}`), event, event);
    fs.writeFileSync(device.onDisk('Quiet/unheard.txt'), '');
    await expect.poll(() => device.find('unheard')).toEqual(['/Quiet/unheard.txt']);
});
