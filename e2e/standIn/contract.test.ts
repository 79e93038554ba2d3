import {
    accountSchema,
    albumSchema,
    artistSchema,
    deviceSchema,
    diskStatusSchema,
    fileEntrySchema,
    pageSchema,
    photoSchema,
    playbackSchema,
    trackSchema,
    UNKNOWN_ALBUM,
    UNKNOWN_ARTIST,
    UPLOAD_HEADERS,
    uploadCheckResultSchema,
} from '@nfa/common';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { ZodType } from 'zod';
import { song } from '../../agent/test/support/cameraFiles.ts';
import { sha256 } from '../support/hashes.ts';
import {
    bodyOf,
    call,
    linkDevice,
    listDevices,
    outcome,
    register,
    signIn,
    startStack,
    type CallOptions,
} from '../support/stack.ts';
import { uploadClient } from '../support/uploads.ts';
import { startStandIn } from './standIn.ts';

const files = {
    'Docs/file10.txt': '0123456789',
    'Docs/File2.txt': 'a longer text than that',
    'Docs/Résumé.pdf': 'pdf',
    'Docs/Zoo/': '',
    'Change/a.pdf': 'a',
    'Change/Old/c.pdf': 'c',
    'Music/Humming.mp3': song({}),
};

describe.each([
    ['the real gateway and agent', startStack],
    ['the stand-in', startStandIn],
])('%s', (_name, start) => {
    let backend: Awaited<ReturnType<typeof start>>;
    const request = (route: string, options?: CallOptions) => backend.request(route, options);
    const post = (route: string, json: object, token?: string) => outcome(call(backend.url + route, { json, token }));
    const uploads = uploadClient({ request });

    async function page<Entry>(route: string, params: CallOptions['params'], entry: ZodType<Entry>) {
        return pageSchema(entry).parse(await bodyOf(request(route, { params })));
    }
    const names = async (params: CallOptions['params'], route = '/files') =>
        (await page(route, params, fileEntrySchema)).entries.map(({ name }) => name);

    beforeAll(async () => {
        backend = await start({ files });
    });
    afterAll(() => backend.close());

    test('registers, signs in and signs out', async () => {
        const account = await register(backend.url);
        const { email, password } = account;
        expect(await post('/auth/register', { email: ` ${email.toUpperCase()}`, password })).toBe('409 account_exists');
        expect(await post('/auth/register', { email: 'new@example.org', password: 'short' })).toBe('400 invalid');
        expect(await post('/auth/login', { email, password: 'not the password 1' })).toBe('401 unauthorized');

        const second = accountSchema.parse(await signIn(backend.url, account));
        expect(await post('/auth/logout', {}, account.sessionToken)).toBe('204');
        await expect(listDevices(backend.url, account)).rejects.toThrow('401');
        expect(await listDevices(backend.url, second)).toEqual([]);
        expect(await post('/auth/logout', { email, password })).toBe('204');
        await expect(listDevices(backend.url, second)).rejects.toThrow('401');
    });

    test('reaches a device only while it is linked', async () => {
        const { url, deviceId: id, adminPassword } = backend;
        const account = await register(url);
        const token = account.sessionToken;
        expect(await post('/devices', { id, adminPassword: 'wrong' }, token)).toBe('403 wrong_admin_password');
        expect(await post('/devices', { id: 'NONE', adminPassword }, token)).toBe('404 device_unreachable');

        const device = deviceSchema.parse(await linkDevice(url, account, id.toLowerCase(), adminPassword));
        expect(device).toMatchObject({ id, name: 'Home NAS', online: true, mediaLibrarySupported: true });
        expect(diskStatusSchema.parse(await bodyOf(request('/status', { token }))).deviceId).toBe(id);
        expect(await outcome(call(`${url}/devices/${id}`, { method: 'DELETE', token }))).toBe('204');
        expect(await outcome(request('/status', { token }))).toBe('404 device_unreachable');
    });

    test('lists, sorts, pages and searches', async () => {
        const path = '/Docs';
        const first = await page('/files', { path, limit: 3 }, fileEntrySchema);
        expect(first).toMatchObject({
            total: 4,
            entries: [
                { path: '/Docs/Zoo', isFolder: true, size: 0, mimeType: 'inode/directory' },
                { name: 'File2.txt' },
                { name: 'file10.txt', size: 10, mimeType: 'text/plain', deviceId: backend.deviceId },
            ],
        });
        expect(await names({ path, cursor: first.nextCursor! })).toEqual(['Résumé.pdf']);
        expect(await names({ path, sort: 'size' })).toEqual(['Zoo', 'Résumé.pdf', 'file10.txt', 'File2.txt']);
        expect(await names({ path, order: 'desc', limit: 2 })).toEqual(['Zoo', 'Résumé.pdf']);
        await expect.poll(() => names({ path: '/', q: 'RESUME', type: 'document' })).toEqual(['Résumé.pdf']);
        for (const params of [
            { path: '/../x' },
            { path, q: 'r' },
            { path, cursor: '?' },
            { path: '/Docs/File2.txt' },
        ]) {
            expect(await outcome(request('/files', { params }))).toBe('400 invalid');
        }
        expect(await outcome(request('/files', { params: { path: '/Gone' } }))).toBe('404 not_found');
    });

    test('serves content by range and tag', async () => {
        const read = (headers = {}) => request('/files/content', { params: { path: '/Docs/file10.txt' }, headers });
        const part = await read({ Range: 'bytes=2-4' });
        expect([part.status, part.headers.get('Content-Range'), await part.text()]).toEqual([
            206,
            'bytes 2-4/10',
            '234',
        ]);
        expect(await (await read({ Range: 'bytes=2-4', 'If-Range': '"older"' })).text()).toBe('0123456789');
        expect((await read({ 'If-None-Match': part.headers.get('ETag'), 'Cache-Control': 'max-age=0' })).status).toBe(
            304,
        );
        expect(await outcome(read({ Range: 'bytes=10-' }))).toBe('416 range_not_satisfiable');
    });

    test('makes folders, renames and deletes', async () => {
        const change = (method: string, path: string, name?: string) =>
            outcome(
                request(method === 'POST' ? '/folders' : '/files', {
                    method,
                    params: { path },
                    json: name && { name },
                }),
            );
        expect(await change('PATCH', '/Change/a.pdf', 'b?.pdf')).toBe('400 invalid');
        expect(await change('PATCH', '/Change/a.pdf', 'Old')).toBe('409 name_taken');
        expect(await change('PATCH', '/Change/Old', 'New')).toBe('200');
        expect(await names({ path: '/Change/New' })).toEqual(['c.pdf']);
        expect(await change('POST', '/Change/New')).toBe('409 name_taken');
        expect(await change('POST', '/Change/Made')).toBe('201');
        expect(await change('DELETE', '//.')).toBe('400 invalid');
        expect(await change('DELETE', '/Change/New')).toBe('204');
        expect(await change('DELETE', '/Change/New')).toBe('404 not_found');
        expect(await names({ path: '/Change' })).toEqual(['Made', 'a.pdf']);
    });

    test('takes a form once, knows its hash, and shows it under its day', async () => {
        const fields = { targetFolder: '/Up/Form', name: 'a.jpg', takenAt: '2024-01-12T19:01:14-08:00' };
        expect(await outcome(uploads.multipart('one', fields))).toBe('201');
        expect(await outcome(uploads.multipart('one', fields))).toBe('200');
        expect(await outcome(uploads.multipart('two', { ...fields, name: 'A.JPG' }))).toBe('409 name_taken');
        expect(await outcome(uploads.multipart('two', { ...fields, sha256: sha256('2') }))).toBe(
            '400 checksum_mismatch',
        );
        expect(
            uploadCheckResultSchema.parse(await uploads.check('/Up', { 'a.jpg': 'one', form: 'two' })).files,
        ).toEqual([
            { storedAt: '/Up/Form/a.jpg', nameTaken: false },
            { storedAt: null, nameTaken: true },
        ]);

        await uploads.multipart('older', { ...fields, name: 'b.jpg', takenAt: '2020-05-05T10:00:00' });
        expect((await page('/photos', {}, photoSchema)).entries[0]?.takenAt).toBe(fields.takenAt);
        expect(await names({ order: 'oldest' }, '/photos')).toEqual(['b.jpg', 'a.jpg']);
        expect(await names({ from: '2023-01-01' }, '/photos')).toEqual(['b.jpg']);
        expect(await bodyOf(request('/photos/days'))).toEqual([
            { day: '2024-01-12', count: 1 },
            { day: '2020-05-05', count: 1 },
        ]);
    });

    test('resumes a tus upload, and keeps its bytes for the next name', async () => {
        const bytes = Buffer.from('abcdef');
        const fields = { targetFolder: '/Up/Tus', name: 'a.bin', sha256: sha256(bytes) };
        await uploads.multipart('in the way', { targetFolder: '/Up/Tus' }, 'a.bin');
        await uploads.patch((await uploads.create(6, fields)).route, 0, bytes.subarray(0, 2));

        const { route, offset } = await uploads.create(6, fields, UPLOAD_HEADERS.preferAsync);
        expect([offset, await uploads.offset(route)]).toEqual([2, 2]);
        expect(await outcome(uploads.patch(route, 0, bytes))).toBe('409 precondition_failed');
        expect(await outcome(uploads.patch(route, 2, bytes.subarray(2)))).toBe('409 name_taken');
        const next = await uploads.create(6, { ...fields, name: 'a_1.bin' });
        const last = await uploads.patch(next.route, next.offset);
        expect(last.headers.get(UPLOAD_HEADERS.storedAt)).toBe(encodeURIComponent('/Up/Tus/a_1.bin'));
        expect(await outcome(uploads.terminate(next.route))).toBe('204');
        expect(await outcome(uploads.patch(next.route, 6))).toBe('404 not_found');
        expect(await outcome((await uploads.create(2 ** 52, fields)).response)).toBe('507 device_full');
    });

    test('lists an untagged song, and plays it by ticket', async () => {
        await expect
            .poll(async () => (await page('/media', {}, artistSchema)).entries)
            .toEqual([{ name: UNKNOWN_ARTIST, albumCount: 1, trackCount: 1 }]);
        const albums = await page('/media', { view: 'albums', artist: UNKNOWN_ARTIST }, albumSchema);
        expect(albums.entries).toMatchObject([{ name: UNKNOWN_ALBUM, trackCount: 1 }]);
        expect((await page('/media', { view: 'tracks' }, trackSchema)).entries).toMatchObject([{ title: 'Humming' }]);

        const playback = playbackSchema.parse(
            await bodyOf(request('/playback', { params: { path: '/Music/Humming.mp3' } })),
        );
        expect(playback).toMatchObject({ kind: 'file', quality: 'original' });
        const played = await (await fetch(new URL(playback.url, backend.url))).arrayBuffer();
        expect(Buffer.from(played)).toEqual(Buffer.from(files['Music/Humming.mp3']));
    });
});
