import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIB } from '@nfa/common';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../support/hashes.ts';
import { canMount, memoryDisk, mount } from '../support/mounts.ts';
import { someBytes } from '../support/noise.ts';
import { rawForm, rawRequest } from '../support/rawUpload.ts';
import { bodyOf, call, linkDevice, outcome, startAgent, startStack } from '../support/stack.ts';
import { patchHeaders, stagedFiles, storedFiles, uploadClient } from '../support/uploads.ts';

const stack = await startStack();
afterAll(() => stack.close());
const { multipart, check, create, patch, offset, terminate } = uploadClient(stack);
const inShare = (path: string) => join(stack.share, path);
const film = someBytes(5 * MIB, 'film');
const createFilm = (targetFolder: string) => create(film.length, { targetFolder, name: 'a.mov', sha256: sha256(film) });
const hashAt = async (path: string) => sha256(await readFile(path));

test('B4: nothing is written to the bare folder of an unmounted disk, and uploads go on when it is back', async () => {
    const { route } = await createFilm('/Away');
    await patch(route, 0, film.subarray(0, MIB));
    await rename(stack.share, `${stack.share}-away`);
    await mkdir(stack.share);

    expect(await outcome(multipart('bytes', { targetFolder: '/Away' }))).toBe('404 share_unavailable');
    expect(await outcome((await createFilm('/Away')).response)).toBe('404 share_unavailable');
    expect(await outcome(patch(route, MIB, film.subarray(MIB)))).toBe('404 share_unavailable');
    expect(await check('/Away', { 'a.mov': film })).toMatchObject({ code: 'share_unavailable' });
    expect(await outcome(stack.request('/status'))).toBe('404 share_unavailable');
    expect(await readdir(stack.share)).toEqual([]);

    await rmdir(stack.share);
    await rename(`${stack.share}-away`, stack.share);
    expect(await outcome(patch(route, MIB, film.subarray(MIB)))).toBe('204');
    expect(await hashAt(inShare('Away/a.mov'))).toBe(sha256(film));
});

describe.runIf(canMount())('on disks of their own (skipped without the right to mount)', () => {
    const mountForTest = (point: string, ...args: string[]) => onTestFinished(mount(point, ...args));

    test('U13: lack of room is refused before the bytes travel, counting uploads under way', async () => {
        mountForTest(inShare('Small'), ...memoryDisk(8));
        const first = await createFilm('/Small/First');
        expect((await check('/Small', {})).freeBytes).toBeLessThan(3 * MIB);
        expect(await outcome((await createFilm('/Small')).response)).toBe('507 device_full');
        const form = await rawForm(stack, '/Small', 'b.jpg', film.length);
        await form.write('its first bytes');
        expect(await form.status).toBe(507);
        form.cut();

        await terminate(first.route);
        expect(await outcome(multipart(film, { targetFolder: '/Small/Deep', name: 'b.jpg' }))).toBe('201');
        expect(await bodyOf(stack.request('/status'))).toMatchObject({
            volumes: [
                { name: 'share' },
                { name: 'Small', usedBytes: 5 * MIB, totalBytes: 8 * MIB, freeBytes: 3 * MIB, health: null },
            ],
        });
    });

    test('U13: a disk that fills up midway says so, and the upload goes on when there is room', async () => {
        mountForTest(inShare('Filling'), ...memoryDisk(12));
        const { route } = await createFilm('/Filling');
        const chunk = rawRequest(stack, 'PATCH', route, { ...patchHeaders(0), 'Content-Length': film.length });
        const form = await rawForm(stack, '/Filling', 'b.jpg', film.length);
        for (const request of [chunk, form]) await request.write(film.subarray(0, MIB));
        await expect
            .poll(() => bodyOf(stack.request('/status')))
            .toMatchObject({ volumes: [{}, { usedBytes: 2 * MIB }] });

        await writeFile(inShare('Filling/ballast'), Buffer.alloc(9 * MIB));
        for (const request of [chunk, form]) {
            await request.write(film.subarray(MIB));
            expect(await request.status).toBe(507);
            request.cut();
        }
        expect(await storedFiles(inShare('Filling'))).toEqual(['ballast']);

        await rm(inShare('Filling/ballast'));
        const kept = await offset(route);
        expect(kept).toBeGreaterThanOrEqual(MIB);
        expect(await outcome(patch(route, kept, film.subarray(kept)))).toBe('204');
        expect(await hashAt(inShare('Filling/a.mov'))).toBe(sha256(film));
    });

    test('B4: nothing is written where a second disk is usually mounted, also after a restart', async () => {
        const unmount = mount(inShare('Second'), ...memoryDisk(1));
        onTestFinished(unmount);
        const send = () => outcome(multipart('bytes', { targetFolder: '/Second/Backup' }));
        expect(await send()).toBe('201');
        unmount();
        await stack.agent.start();

        expect(await send()).toBe('404 share_unavailable');
        expect(await readdir(inShare('Second'))).toEqual([]);
        await stack.request('/folders', { method: 'POST', params: { path: '/Second/Backup' } });
        expect(await send()).toBe('201');
    });

    test('a bind mount in the share takes uploads, and a read-only one refuses them', async () => {
        const elsewhere = join(stack.tempDir, 'elsewhere');
        await mkdir(elsewhere);
        mountForTest(inShare('Bound'), '--bind', elsewhere);
        mountForTest(inShare('Locked'), '--bind', '-o', 'ro', elsewhere);

        expect(await outcome(patch((await createFilm('/Bound/New')).route, 0, film))).toBe('204');
        expect(await hashAt(join(elsewhere, 'New/a.mov'))).toBe(sha256(film));
        expect(await outcome(multipart('bytes', { targetFolder: '/Locked' }))).toBe('403 forbidden');
        expect((await check('/Locked', { 'b.mov': film })).files[0]?.storedAt).toBe('/Locked/New/a.mov');
        expect(await stagedFiles(stack.share)).toEqual([]);
    });

    test('U6: whatever was called stored survives a power cut', async ({ skip }) => {
        skip(!existsSync('/dev/loop-control') || !existsSync('/sbin/mkfs.ext4'), 'needs loop devices and mkfs.ext4');
        const [image, survivor, recovered] = ['disk.img', 'after.img', 'after'].map((name) =>
            join(stack.tempDir, name),
        );
        execFileSync('/sbin/mkfs.ext4', ['-q', image, '48M']);
        // Nothing reaches the image unless it is synced, so a copy of the image is what a power cut would leave.
        mountForTest(inShare('Fragile'), '-o', 'loop,commit=600', image);

        await multipart('a photo', { targetFolder: '/Fragile/New', name: 'a.jpg' });
        await patch((await createFilm('/Fragile/New')).route, 0, film);
        await writeFile(inShare('Fragile/New/copied.jpg'), 'copied in');
        expect((await check('/Fragile', { 'c.jpg': 'copied in' })).files[0]?.storedAt).toBe('/Fragile/New/copied.jpg');
        await copyFile(image, survivor);

        mountForTest(recovered, '-o', 'loop', survivor);
        const hashes = ['a.jpg', 'a.mov', 'copied.jpg'].map((name) => hashAt(join(recovered, 'New', name)));
        expect(await Promise.all(hashes)).toEqual(['a photo', film, 'copied in'].map(sha256));
    });
});

test("U16: the phone's date survives the loss of the agent's data folder, in another time zone too", async () => {
    const takenAt = '2019-07-01T19:01:14-08:00';
    await multipart('no camera data', { targetFolder: '/Dated', name: 'a.png', takenAt });
    await patch((await create(film.length, { targetFolder: '/Dated', name: 'b.mov', takenAt })).route, 0, film);
    await stack.agent.stop('SIGKILL');

    const { url, share, account, adminPassword } = stack;
    const agent = await startAgent({ url, share, dataDir: join(stack.tempDir, 'new'), env: { TZ: 'Asia/Tokyo' } });
    onTestFinished(async () => void (await agent.stop()));
    await linkDevice(url, account, agent.deviceId, adminPassword);
    const photos = () =>
        call(`${url}/devices/${agent.deviceId}/photos?from=2019-12-31`, { token: account.sessionToken });
    await expect.poll(() => bodyOf(photos())).toMatchObject({ entries: [{ takenAt }, { takenAt }] });
});
