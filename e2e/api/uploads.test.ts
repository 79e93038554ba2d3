import { appendFile, readFile, rm, stat, symlink, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIB, withClashSuffix } from '@nfa/common';
import { afterAll, describe, expect, test } from 'vitest';
import { sha256 } from '../support/hashes.ts';
import { someBytes } from '../support/noise.ts';
import { rawForm } from '../support/rawUpload.ts';
import { outcome, startStack, writeTree } from '../support/stack.ts';
import { stagedFiles, storedFiles, uploadClient } from '../support/uploads.ts';

const stack = await startStack({ files: { 'plain.txt': 'a file' } });
afterAll(() => stack.close());
const { multipart, check } = uploadClient(stack);
const inShare = (path: string) => join(stack.share, path);

describe('multipart', () => {
    test('stores the bytes in folders that it makes, dated as taken, and lists them at once', async () => {
        const bytes = someBytes(3 * MIB, 'photo');
        const fields = { targetFolder: '/New/Été', name: '50% #1 + a&b.jpg', takenAt: '2019:07:01 19:01:14-0800' };
        const response = await multipart(bytes, { ...fields, sha256: sha256(bytes).toUpperCase() });
        const path = '/New/Été/50% #1 + a&b.jpg';

        expect(response.status).toBe(201);
        expect(await response.json()).toMatchObject({ path, size: bytes.length, takenAt: '2019-07-01T19:01:14-08:00' });
        expect(sha256(await readFile(inShare(path)))).toBe(sha256(bytes));
        expect((await stat(inShare(path))).mtime.toISOString()).toBe('2019-07-02T03:01:14.000Z');
        const listing = await stack.request('/files', { params: { path: '/New/Été' } });
        expect(await listing.json()).toMatchObject({ entries: [{ path }] });
    });

    test("takes the file's own name, an empty file, and optional fields left empty", async () => {
        const response = await multipart(
            '',
            { targetFolder: '/Bare', name: '', sha256: '', takenAt: '' },
            '写真 é.txt',
        );
        expect(await response.json()).toMatchObject({ path: '/Bare/写真 é.txt', size: 0 });
    });

    test('U2: names that differ only in case or Unicode form clash, and nothing is overwritten', async () => {
        await writeTree(stack.share, { ['Twins/Café.jpg'.normalize('NFD')]: 'first' });
        for (const name of ['Café.jpg', 'CAFÉ.JPG', 'Café.jpg'.normalize('NFD')]) {
            expect(await outcome(multipart('other', { targetFolder: '/Twins', name }))).toBe('409 name_taken');
            expect(await outcome(multipart('first', { targetFolder: '/Twins', name }))).toBe('200');
        }
        expect(await outcome(multipart('other', { targetFolder: '/Twins', name: 'Cafe.jpg' }))).toBe('201');
        expect(await storedFiles(inShare('Twins'))).toHaveLength(2);
    });

    test('U2: different files sent at once under one name, in any case, all survive', async () => {
        const shots = Array.from({ length: 12 }, (_, index) => `shot ${index}`);
        const send = async (bytes: string, name: string, clashes = 0): Promise<string> => {
            const result = await outcome(
                multipart(bytes, { targetFolder: '/Race/Deep', name: withClashSuffix(name, clashes) }),
            );
            return result === '409 name_taken' ? send(bytes, name, clashes + 1) : result;
        };
        const results = await Promise.all(shots.map((shot, index) => send(shot, index % 2 ? 'IMG.JPG' : 'img.jpg')));

        expect(new Set(results)).toEqual(new Set(['201']));
        const names = await storedFiles(inShare('Race/Deep'));
        expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(shots.length);
        const stored = await Promise.all(names.map((name) => readFile(inShare(`Race/Deep/${name}`), 'utf8')));
        expect(stored.sort()).toEqual(shots.sort());
    });

    test('U3: the same bytes sent again, or several times at once, leave one file', async () => {
        const bytes = someBytes(100_000, 'again');
        const send = () => outcome(multipart(bytes, { targetFolder: '/Again', name: 'a.jpg' }));
        expect((await Promise.all([send(), send(), send()])).sort()).toEqual(['200', '200', '201']);
        expect(await send()).toBe('200');
        expect(await storedFiles(inShare('Again'))).toEqual(['a.jpg']);
    });

    test('U6: bytes that do not match their hash are not stored', async () => {
        const fields = { targetFolder: '/Damaged', name: 'a.jpg', sha256: sha256('as sent') };
        expect(await outcome(multipart('as received', fields))).toBe('400 checksum_mismatch');
        await expect(stat(inShare('Damaged'))).rejects.toThrow('ENOENT');
        expect(await stagedFiles(stack.share)).toEqual([]);
    });

    test('U6: a file on its way has no real name, and a cut one leaves nothing', async () => {
        const form = await rawForm(stack, '/Cut', 'a.jpg', 2 * MIB);
        await form.write(someBytes(MIB, 'cut'));
        await expect.poll(() => stagedFiles(stack.share)).toHaveLength(1);
        expect(await storedFiles(inShare('Cut'))).toEqual([]);

        form.cut();
        await expect.poll(() => stagedFiles(stack.share)).toEqual([]);
        expect(await storedFiles(inShare('Cut'))).toEqual([]);
    });

    test.each([
        [{ targetFolder: '/../outside' }, '..'],
        [{ targetFolder: 'relative' }, 'start with /'],
        [{ targetFolder: '/plain.txt/inside' }, 'not a folder'],
        [{ targetFolder: '/Fine/what?' }, 'cannot contain'],
        [{ targetFolder: '/.nas-file-access' }, 'system files'],
        [{ targetFolder: `/${'long/'.repeat(1000)}` }, 'at most'],
        [{ targetFolder: '/', name: '../up.jpg' }, 'cannot contain'],
        [{ targetFolder: '/', name: 'é'.repeat(128) }, '255'],
        [{ targetFolder: '/', name: '._hidden.jpg' }, 'system files'],
        [{ targetFolder: '/', sha256: 'abc' }, 'hexadecimal'],
        [{ targetFolder: '/', takenAt: 'yesterday' }, 'takenAt'],
        [{ name: 'a.jpg' }, 'No target folder'],
    ])('refuses bad field %# and says why', async (fields, cause) => {
        const before = await storedFiles(stack.share);
        const response = await multipart('bytes', fields);
        expect(await response.json()).toMatchObject({ code: 'invalid', message: expect.stringContaining(cause) });
        expect(await storedFiles(stack.share)).toEqual(before);
    });

    test('refuses what is not one whole form with one file', async () => {
        const post = (body: string, type = 'multipart/form-data; boundary=b') =>
            outcome(stack.request('/upload', { method: 'POST', headers: { 'Content-Type': type }, body }));
        const folder = '--b\r\nContent-Disposition: form-data; name="targetFolder"\r\n\r\n/Odd\r\n';
        const file = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nbytes\r\n';

        expect(await post('{}', 'application/json')).toBe('400 invalid');
        expect(await post('targetFolder=/Odd', 'application/x-www-form-urlencoded')).toBe('400 invalid');
        for (const body of ['', `${folder}--b--`, folder + file, `${folder}${file}${file}--b--`]) {
            expect(await post(body)).toBe('400 invalid');
        }
        expect(await storedFiles(inShare('Odd'))).toEqual([]);
        expect(await stagedFiles(stack.share)).toEqual([]);
        expect(await post(`${folder}${file}--b--`)).toBe('201');
    });

    test('writes nothing through a link that leaves the share', async () => {
        const outside = join(stack.tempDir, 'outside');
        await writeTree(outside, { 'private.jpg': 'private' });
        await symlink(outside, inShare('Exit'));
        await symlink(join(outside, 'private.jpg'), inShare('linked.jpg'));

        expect(await outcome(multipart('bytes', { targetFolder: '/Exit/Sub' }))).toBe('404 not_found');
        expect(await outcome(multipart('private', { targetFolder: '/', name: 'linked.jpg' }))).toBe('409 name_taken');
        expect((await check('/', { 'a.jpg': 'private' })).files[0]?.storedAt).toBeNull();
        expect(await storedFiles(outside)).toEqual(['private.jpg']);
    });

    test('an early refusal reaches a client that reads only after sending everything', async () => {
        const form = await rawForm(stack, '/what?', 'a.jpg', 48 * MIB);
        await form.write(Buffer.alloc(48 * MIB));
        await form.end();
        expect(await form.status).toBe(400);
        form.cut();
    });
});

describe('the check by hash', () => {
    const storedAt = async (folder: string, name: string, bytes: string | Buffer) =>
        (await check(folder, { [name]: bytes })).files[0]?.storedAt;

    test('answers in order, at any depth, and counts neither the bin nor other folders', async () => {
        await writeTree(inShare('Check'), {
            'copy.jpg': 'aaa',
            'A.jpg': 'aaa',
            '2019/July/x.jpg': 'bbb',
            '#recycle/c.jpg': 'ccc',
        });
        await writeTree(inShare('Checked'), { 'd.jpg': 'ddd' });

        const { files } = await check('/Check', { 'a.jpg': 'aaa', 'b.jpg': 'bbb', 'c.jpg': 'ccc', 'COPY.jpg': 'ddd' });
        expect(files).toEqual([
            { storedAt: '/Check/A.jpg', nameTaken: true },
            { storedAt: '/Check/2019/July/x.jpg', nameTaken: false },
            { storedAt: null, nameTaken: false },
            { storedAt: null, nameTaken: true },
        ]);
    });

    test('a folder that is missing holds nothing, and is not made', async () => {
        expect((await check('/Not/Yet', { 'plain.txt': 'a file' })).files).toEqual([
            { storedAt: null, nameTaken: false },
        ]);
        await expect(stat(inShare('Not'))).rejects.toThrow('ENOENT');
    });

    test('follows what other programs did a moment ago', async () => {
        await writeTree(stack.share, { 'Live/': '' });
        expect(await storedAt('/Live', 'a.jpg', 'whole file')).toBeNull();
        await writeFile(inShare('Live/copied.jpg'), 'whole');
        expect(await storedAt('/Live', 'a.jpg', 'whole file')).toBeNull();
        await appendFile(inShare('Live/copied.jpg'), ' file');
        expect(await storedAt('/Live', 'a.jpg', 'whole file')).toBe('/Live/copied.jpg');
        await rm(inShare('Live/copied.jpg'));
        expect(await storedAt('/Live', 'a.jpg', 'whole file')).toBeNull();
    });

    test('is not misled by an edit that keeps the size and the modified time', async () => {
        const [original, edited] = [someBytes(100_000, 'original'), someBytes(100_000, 'edited')];
        const takenAt = '2020-01-01T00:00:00Z';
        await multipart(original, { targetFolder: '/Edit', name: 'a.jpg', takenAt });
        expect(await storedAt('/Edit', 'other.jpg', original)).toBe('/Edit/a.jpg');

        await writeFile(inShare('Edit/a.jpg'), edited);
        await utimes(inShare('Edit/a.jpg'), new Date(takenAt), new Date(takenAt));
        expect(await storedAt('/Edit', 'a.jpg', original)).toBeNull();
        expect(await storedAt('/Edit', 'other.jpg', edited)).toBe('/Edit/a.jpg');
    });

    test('takes 500 files and refuses 501', async () => {
        const many = (count: number) =>
            Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.jpg`, 'x']));
        expect((await check('/Check', many(500))).files).toHaveLength(500);
        expect(await check('/Check', many(501))).toMatchObject({ code: 'invalid' });
    });
});
