import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, rmdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, type TestContext } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { writeTree } from '../../e2e/support/folders.ts';
import { memoryDisk } from '../../e2e/support/mounts.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

const FILES = { 'Trip/a.jpg': photo() };

async function expectAway(device: TestDevice) {
    const answers = [
        device.request('/files'),
        device.request('/files?path=/Trip'),
        device.read('/Trip/a.jpg'),
        device.makeFolder('/New'),
        device.rename('/Trip', 'Other'),
        device.delete('/Trip'),
    ];
    expect(await Promise.all(answers.map(outcome))).toEqual(Array(6).fill('404 share_unavailable'));
    await device.untilIndexed();
    expect(await device.names('/photos')).toEqual(['a.jpg']);
}

async function expectBack(device: TestDevice) {
    expect(await device.list('/Trip')).toEqual(['a.jpg']);
    expect(await device.names('/photos')).toEqual(['a.jpg']);
    expect(await outcome(device.makeFolder('/New'))).toBe('201');
    await device.write({ 'Trip/later.txt': '' });
    await expect.poll(() => device.find('later')).toEqual(['/Trip/later.txt']);
}

/** A small disk in memory that holds FILES, and the means to mount it on the share's folder. */
async function deviceWithDisk({ skip }: TestContext) {
    const device = await TestDevice.prepare();
    const disk = join(device.home, 'disk');
    mkdirSync(disk);
    skip(spawnSync('mount', [...memoryDisk(1), disk]).status !== 0, 'Mounting needs root');
    onTestFinished(() => void spawnSync('umount', ['--lazy', device.shareDir, disk]));
    await writeTree(disk, FILES);
    return {
        device,
        mount: (options = 'bind') => execFileSync('mount', ['-o', options, disk, device.shareDir]),
        unmount: () => execFileSync('umount', ['--lazy', device.shareDir]),
    };
}

test.each(['runs', 'starts'])(
    'B4: an empty folder in place of the share while the agent %s loses nothing',
    async (moment) => {
        const device = await TestDevice.indexed(FILES);
        const away = join(device.home, 'away');

        renameSync(device.shareDir, away);
        if (moment === 'starts') await device.start();
        await expectAway(device);
        mkdirSync(device.shareDir);
        if (moment === 'starts') await device.start();
        await expectAway(device);
        expect(readdirSync(device.shareDir)).toEqual([]);

        rmdirSync(device.shareDir);
        renameSync(away, device.shareDir);
        await expectBack(device);
    },
);

test('B4: a bare mount point is not the share, even with stray files or an older marker in it', async (context) => {
    const { device, mount, unmount } = await deviceWithDisk(context);
    await device.write({ 'stray.log': '' });
    await device.startIndexed();

    mount();
    await expect.poll(() => device.names('/photos')).toEqual(['a.jpg']);
    unmount();
    await expectAway(device);
    await expectAway(await device.start());
    mount();
    await expectBack(device);
});

test('B4: a read-only share browses, refuses writes, and is missed when it is away', async (context) => {
    const { device, mount, unmount } = await deviceWithDisk(context);
    mount('bind,ro');
    await device.startIndexed();

    expect(await device.list('/Trip')).toEqual(['a.jpg']);
    const writes = [device.makeFolder('/New'), device.rename('/Trip/a.jpg', 'b.jpg'), device.delete('/Trip')];
    expect(await Promise.all(writes.map(outcome))).toEqual(Array(3).fill('403 forbidden'));
    unmount();
    await expectAway(await device.start());
});

test('a share stays available when its owner removes the marker, or all the files', async () => {
    const device = await TestDevice.indexed(FILES);

    rmSync(device.onDisk('.nas-file-access'), { recursive: true });
    expect(await outcome(device.delete('/Trip'))).toBe('204');
    expect(await (await device.start()).list()).toEqual([]);
});
