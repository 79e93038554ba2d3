import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { GIB, KIB, MIB } from '@nfa/common';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startCuttableLink, type CuttableLink } from '../support/cuttableLink.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { someBytes } from '../support/noise.ts';
import { beginDownload } from '../support/rawHttp.ts';
import { rawForm } from '../support/rawUpload.ts';
import { outcome, startStack, writeSparseFile, type Stack } from '../support/stack.ts';
import { noteLevels, WITH_MEMORY_PROBE } from '../support/usage.ts';

const CUTS_EACH_WAY = IS_FULL_RUN ? 100 : 10;
const RUDE_CLIENTS = IS_FULL_RUN ? 100 : 20;
/** The control socket and a warm pool. */
const WARM_CONNECTIONS = 33;
const FILM = someBytes(4 * MIB, 'film');

let link: CuttableLink;
let stack: Stack;
let aboveLevel: () => string[];

beforeAll(async () => {
    const tunnelVia = async (url: string) => (link = await startCuttableLink(url)).url;
    stack = await startStack({ files: { 'film.bin': FILM, 'Backup/': '' }, tunnelVia, env: WITH_MEMORY_PROBE });
    await writeSparseFile(join(stack.share, 'huge.bin'), 4 * GIB);
    await vi.waitUntil(() => link.size() === WARM_CONNECTIONS, 30_000);
    aboveLevel = await noteLevels(stack);
});

afterEach(async () => {
    await stack.untilOnline();
    await expect.poll(link.size).toBe(WARM_CONNECTIONS);
    await expect.poll(aboveLevel, { timeout: 90_000, interval: 1000 }).toEqual([]);
    expect(stack.gateway.output() + stack.agent.output()).not.toMatch(/request failed|Warning/);
});

afterAll(async () => {
    await stack.close();
    link.close();
});

/** Every second cut takes the whole tunnel, and each falls at another place in the file. */
async function cutInMidTransfer<Transfer>(turn: number, begin: () => Promise<Transfer>) {
    await expect.poll(async () => (await stack.request('/files', { method: 'HEAD' })).status).toBe(200);
    const [cutOne, transfer] = await Promise.all([
        link.silenceAfter(MIB + KIB + ((turn * 370_001) % (2 * MIB))),
        begin(),
    ]);
    if (turn % 2 === 0) cutOne();
    else link.cut();
    return transfer;
}

test('a download that is cut fails, and resumes to the very same bytes', { timeout: 600_000 }, async () => {
    for (let turn = 0; turn < CUTS_EACH_WAY; turn++) {
        const pieces: Uint8Array[] = [];
        const { download, ended } = await cutInMidTransfer(turn, async () => {
            const download = (await beginDownload(stack, '/film.bin')).on('data', (piece) => pieces.push(piece));
            return { download, ended: finished(download) };
        });
        await expect(ended).rejects.toThrow('aborted');

        const headers = { range: `bytes=${Buffer.concat(pieces).length}-`, 'if-range': download.headers.etag! };
        const rest = await vi.waitFor(async () => {
            const answer = await stack.request('/files/content', { params: { path: '/film.bin' }, headers });
            expect(answer.status).toBe(206);
            return answer.bytes();
        }, 30_000);
        expect(Buffer.concat([...pieces, rest]).equals(FILM)).toBe(true);
    }
});

test(
    'an upload that is cut is refused and leaves no file, and the next one is whole',
    { timeout: 600_000 },
    async () => {
        const body = new FormData();
        body.set('targetFolder', '/Backup');
        body.set('file', new File([FILM], 'film.bin'));
        const upload = () => stack.request('/upload', { method: 'POST', body });
        for (let turn = 0; turn < CUTS_EACH_WAY; turn++) {
            const { answer } = await cutInMidTransfer(turn, async () => ({ answer: upload() }));
            expect(await outcome(answer)).toBe('404 device_unreachable');
            expect(await readdir(join(stack.share, 'Backup'))).toEqual([]);
        }
        await expect.poll(async () => (await upload()).status).toBe(201);
        expect(FILM.equals(await readFile(join(stack.share, 'Backup/film.bin')))).toBe(true);
    },
);

test('a request that meets a just-dead socket is sent again only when that is safe', async () => {
    link.cutOnSight('GET /files');
    expect((await stack.request('/files')).status).toBe(200);

    const newFolder = { method: 'POST', params: { path: '/New' } };
    link.cutOnSight('POST /folders');
    expect(await outcome(stack.request('/folders', newFolder))).toBe('404 device_unreachable');
    link.cutOnSight('POST /folders');
    expect((await stack.request('/folders', { ...newFolder, headers: { 'idempotency-key': 'one' } })).status).toBe(201);
});

test('clients that stall hold up no other, and leave nothing behind when they hang up', async () => {
    const many = <Client>(start: (index: number) => Promise<Client>) =>
        Promise.all(Array.from({ length: RUDE_CLIENTS }, (_, index) => start(index)));
    const downloads = await many(() => beginDownload(stack, '/huge.bin'));
    const uploads = await many((index) => rawForm(stack, '/Backup', `${index}.bin`, 8 * MIB));
    await Promise.all(uploads.map((upload) => upload.write(FILM.subarray(0, 100 * KIB))));

    const beside = await stack.request('/files/content', { params: { path: '/film.bin' } });
    expect(FILM.equals(await beside.bytes())).toBe(true);
    downloads.forEach((download) => download.destroy());
    uploads.forEach((upload) => upload.cut());
});

test('a link that goes silent without closing fails its requests and is redialled', async () => {
    const download = await beginDownload(stack, '/huge.bin');
    link.silence();
    const unanswered = outcome(stack.request('/folders', { method: 'POST', params: { path: '/Unheard' } }));
    await expect(finished(download.resume())).rejects.toThrow('aborted');
    expect(await unanswered).toBe('404 device_unreachable');
    await expect.poll(async () => (await stack.request('/files')).status).toBe(200);
});
