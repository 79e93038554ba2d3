import { link, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIB, UPLOAD_HEADERS } from '@nfa/common';
import { afterAll, afterEach, expect, test } from 'vitest';
import { sha256 } from '../support/hashes.ts';
import { someBytes } from '../support/noise.ts';
import { rawForm, rawRequest } from '../support/rawUpload.ts';
import { outcome, startStack, writeTree } from '../support/stack.ts';
import { patchHeaders, stagedFiles, storedFiles, uploadClient } from '../support/uploads.ts';

const stack = await startStack();
afterAll(() => stack.close());
afterEach(async () => expect(await stagedFiles(stack.share)).toEqual([]));

const client = uploadClient(stack);
const { patch, offset } = client;
const film = someBytes(3 * MIB, 'film');
const inShare = (path: string) => join(stack.share, path);
const create = (targetFolder: string, name = 'a.mov', headers = {}) =>
    client.create(film.length, { targetFolder, name, sha256: sha256(film) }, headers);
const onlyStagedFile = async () => (await stagedFiles(stack.share))[0]!;

async function expectFilmAt(path: string) {
    expect(sha256(await readFile(inShare(path)))).toBe(sha256(film));
}

/** Leaves a PATCH hanging once its first mebibyte is on the disk. */
async function stalledPatch(route: string) {
    const request = rawRequest(stack, 'PATCH', route, { ...patchHeaders(0), 'Content-Length': film.length });
    await request.write(film.subarray(0, MIB));
    await expect.poll(async () => (await stat(await onlyStagedFile())).size).toBe(MIB);
    return request;
}

test('U6: the file gets its name with the last chunk, and not before', async () => {
    const { response, route } = await create('/Chunks', 'é 1.mov');
    expect(response.status).toBe(201);
    expect(response.headers.get('Location')).toBe(`/devices/${stack.deviceId}${route}`);

    expect(await outcome(patch(route, 0, film.subarray(0, MIB)))).toBe('204');
    expect(await offset(route)).toBe(MIB);
    expect(await storedFiles(inShare('Chunks'))).toEqual([]);

    const last = await patch(route, MIB, film.subarray(MIB));
    expect(last.status).toBe(204);
    expect(last.headers.get(UPLOAD_HEADERS.storedAt)).toBe(encodeURIComponent('/Chunks/é 1.mov'));
    await expectFilmAt('Chunks/é 1.mov');
});

test('an empty file needs no PATCH', async () => {
    await client.create(0, { targetFolder: '/Empty', name: 'a.txt' });
    expect(await storedFiles(inShare('Empty'))).toEqual(['a.txt']);
});

test('U3: after a lost last reply, asking again succeeds only while the file is there', async () => {
    const { route } = await client.create(film.length, { targetFolder: '/Lost', name: 'a.mov' });
    await patch(route, 0, film);
    expect(await offset(route)).toBe(film.length);
    expect(await outcome(patch(route, film.length))).toBe('204');
    expect(await outcome(patch((await create('/Lost')).route, 0, film))).toBe('204');
    expect(await storedFiles(inShare('Lost'))).toEqual(['a.mov']);

    await rm(inShare('Lost/a.mov'));
    expect(await outcome(patch(route, film.length))).toBe('404 not_found');
});

test('U2: a taken name keeps the bytes, so the next name sends nothing again', async () => {
    await writeTree(inShare('Taken'), { 'A.MOV': 'first', 'a_1.mov': 'second' });
    expect(await outcome(patch((await create('/Taken')).route, 0, film))).toBe('409 name_taken');

    const second = await create('/Taken', 'a_1.mov');
    expect(second.offset).toBe(film.length);
    expect(await outcome(patch(second.route, film.length))).toBe('409 name_taken');

    const third = await create('/Taken', 'a_2.mov');
    await expectFilmAt('Taken/a_2.mov');
    expect(await offset(third.route)).toBe(film.length);
    expect(await outcome(patch(third.route, film.length))).toBe('204');
    expect(await readFile(inShare('Taken/A.MOV'), 'utf8')).toBe('first');
});

test('U6: bytes that changed on the way, or while staged, are refused each time and dropped', async () => {
    const { route } = await create('/Damaged');
    expect(await outcome(patch(route, 0, someBytes(film.length, 'other')))).toBe('400 checksum_mismatch');
    expect(await outcome(patch(route, film.length))).toBe('400 checksum_mismatch');

    const again = await create('/Damaged', 'a.mov', UPLOAD_HEADERS.preferAsync);
    expect(await outcome(patch(again.route, 0, film.subarray(0, MIB)))).toBe('204');
    expect(await offset(again.route)).toBe(MIB);
    await writeFile(inShare('zeros'), Buffer.alloc(MIB));
    await rename(inShare('zeros'), await onlyStagedFile());
    expect(await outcome(patch(again.route, MIB, film.subarray(MIB)))).toBe('400 checksum_mismatch');
    expect(await storedFiles(inShare('Damaged'))).toEqual([]);
});

test('a wrong offset, surplus bytes and bad metadata are refused, and lose nothing', async () => {
    const { route } = await create('/Wrong');
    await patch(route, 0, film.subarray(0, MIB));

    const wrong = await patch(route, 0, film);
    expect(wrong.headers.get('Upload-Offset')).toBe(String(MIB));
    expect(wrong.headers.get('Content-Type')).toContain('json');
    expect(await outcome(wrong)).toBe('409 precondition_failed');
    expect(await outcome(patch(route, MIB, film))).toBe('413 too_large');
    expect(await outcome(patch('/uploads/unknown', 0))).toBe('404 not_found');
    expect(await outcome((await create('/Wrong', 'a?.mov')).response)).toBe('400 invalid');
    expect(await outcome((await client.create(-1, { targetFolder: '/', name: 'a' })).response)).toBe('400 invalid');
    expect(await outcome(stack.request('/uploads', { method: 'POST' }))).toBe('412 precondition_failed');
    expect(await outcome((await client.create(2 ** 52, { targetFolder: '/', name: 'a' })).response)).toBe(
        '507 device_full',
    );
    expect(await offset(route)).toBe(MIB);

    expect(await outcome(client.terminate(route))).toBe('204');
});

test.each(['cut', 'left hanging'])(
    'U14: a PATCH that is %s keeps its bytes and does not block the next',
    async (how) => {
        const { route } = await create(`/${how}`);
        const request = await stalledPatch(route);
        if (how === 'cut') request.cut();

        expect(await offset(route)).toBe(MIB);
        // Late bytes of the abandoned request must not reach the file.
        await request.write('late').catch(() => undefined);
        expect(await outcome(patch(route, MIB, film.subarray(MIB)))).toBe('204');
        await expectFilmAt(`${how}/a.mov`);
        request.cut();
    },
);

test('U14: an upload goes on after the agent is killed, for a client that asks to resume', async () => {
    const request = await stalledPatch((await create('/Killed')).route);
    const form = await rawForm(stack, '/Killed', 'b.jpg', MIB);
    await form.write('the start of a photo');
    await expect.poll(() => stagedFiles(stack.share)).toHaveLength(2);
    await stack.agent.stop('SIGKILL');
    await stack.agent.start();
    [request, form].forEach(({ cut }) => cut());

    const plain = await create('/Killed');
    expect(plain.offset).toBe(0);
    await client.terminate(plain.route);
    const resumed = await create('/Killed', 'a.mov', UPLOAD_HEADERS.preferAsync);
    expect(resumed.offset).toBe(MIB);
    expect(await outcome(patch(resumed.route, MIB, film.subarray(MIB)))).toBe('204');
    await expectFilmAt('Killed/a.mov');
    expect(await storedFiles(inShare('Killed'))).toEqual(['a.mov']);
});

test.each([
    ['linked', link],
    ['moved', rename],
])('U3: a crash just after the file was %s into place leaves one file', async (folder, place) => {
    // A taken name stops the upload with its bytes whole; the test then takes the next step itself.
    await writeTree(inShare(folder), { 'a.mov': 'in the way' });
    const { route } = await create(`/${folder}`);
    await patch(route, 0, film);
    await rm(inShare(`${folder}/a.mov`));
    await place(await onlyStagedFile(), inShare(`${folder}/a.mov`));

    expect(await outcome(patch(route, film.length))).toBe('204');
    expect(await storedFiles(inShare(folder))).toEqual(['a.mov']);
    await expectFilmAt(`${folder}/a.mov`);
});
