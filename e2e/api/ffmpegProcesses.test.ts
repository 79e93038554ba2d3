import { execFileSync } from 'node:child_process';
import { copyFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { askPlayback, openHls, processesOf } from '../support/hls.ts';
import { listenOnLoopback } from '../support/listen.ts';
import { bodyOf, makeTempFolder, removeFolder, type Stack, startStack } from '../support/stack.ts';

let stack: Stack;
let film: string;

beforeAll(async () => {
    stack = await startStack();
    const [picture, sound] = ['color=gray:s=64x48:r=10,noise=alls=80:allf=t', false as const];
    film = await generateVideo(join(stack.tempDir, 'film.mp4'), { seconds: 600, fps: 10, picture, sound });
});
afterAll(() => stack.close());

const running = () => processesOf({ parent: stack.agent.pid });

async function startWatching(name: string) {
    await copyFile(film, join(stack.share, name));
    const hls = await openHls(stack, `/${name}`);
    await hls.read(0);
    return hls;
}

test('S6: closing the player stops its ffmpeg, and playing on starts another', async () => {
    const hls = await startWatching('closed.mp4');
    const pids = await running();
    expect(pids).toHaveLength(1);

    expect((await hls.close()).status).toBe(204);
    // Requests keep a run from going idle, so only the closing can have ended it.
    await expect.poll(() => hls.read(0).then(() => processesOf({ pids }))).toEqual([]);
    expect((await hls.read(100)).length).toBeGreaterThan(0);
});

test('S6: conversions are capped in number, all get their turn, and all stop once abandoned', async () => {
    let isDone = false;
    const watching = Promise.all([...Array(10).keys()].map((at) => startWatching(`${at}.mp4`)));
    void watching.finally(() => (isDone = true));
    const counts = [];
    while (!isDone) counts.push((await running()).length);

    expect(await watching).toHaveLength(10);
    expect(Math.max(...counts)).toBeGreaterThan(0);
    expect(Math.max(...counts)).toBeLessThanOrEqual(4);
    await expect.poll(running, { interval: 500 }).toEqual([]);
});

test.each(['SIGTERM', 'SIGKILL'] as const)('S6: no ffmpeg outlives an agent ended by %s', async (signal) => {
    await startWatching(`${signal}.mp4`);
    const pids = await running();
    expect(pids).not.toEqual([]);

    await stack.agent.stop(signal);
    await expect.poll(() => processesOf({ pids })).toEqual([]);
    await stack.agent.start();
    await stack.untilOnline();
});

test('a playlist or script disguised as a video opens no other file and no URL', async () => {
    let connections = 0;
    const server = createServer((_request, response) => response.end()).on('connection', () => connections++);
    onTestFinished(() => void server.close());
    const url = `${await listenOnLoopback(server)}/part.ts`;
    const other = await generateVideo(join(stack.share, 'other.ts'), { seconds: 2 });
    const playlist = (target: string) => `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${target}\n#EXT-X-ENDLIST\n`;

    for (const text of [playlist(url), playlist(other), 'ffconcat version 1.0\nfile other.ts\nduration 2\n']) {
        for (const path of ['/disguised.mp4', '/disguised.m3u8']) {
            await writeFile(join(stack.share, path), text);
            expect((await stack.request('/playback', { params: { path, quality: 'low' } })).status).toBe(415);
            expect((await stack.request('/thumbnail', { params: { path } })).status).toBe(415);
        }
    }
    expect(connections).toBe(0);
});

async function startStackWithPath(path: (emptyFolder: string) => string) {
    const programs = await makeTempFolder();
    const own = await startStack({ env: { PATH: path(programs) } });
    onTestFinished(() => own.close().then(() => removeFolder(programs)));
    await generateVideo(join(own.share, 'large.mp4'), { seconds: 3, kbitPerSec: 5000 });
    await generateVideo(join(own.share, 'film.avi'), { seconds: 1 });
    return { own, programs };
}

test('without ffmpeg, originals still play and the answer says why there is no conversion', async () => {
    const { own } = await startStackWithPath((emptyFolder) => emptyFolder);
    await generateSong(join(own.share, 'song.mp3'), { seconds: 2, tags: { title: 'One' }, args: ['-b:a', '128k'] });
    const missing = { kind: 'file', quality: 'original', notConverted: 'ffmpeg_missing' };

    const large = await askPlayback(own, '/large.mp4', { quality: 'low' });
    expect(large).toMatchObject({ ...missing, originalPlayable: true });
    expect(await askPlayback(own, '/film.avi')).toMatchObject({ ...missing, originalPlayable: false });
    expect(await askPlayback(own, '/large.mp4')).not.toHaveProperty('notConverted');
    const song = await askPlayback(own, '/song.mp3', { quality: 'medium' });
    expect([song.title, song.notConverted]).toEqual(['One', undefined]);
    const thumbnail = await own.request('/thumbnail', { params: { path: '/large.mp4' } });
    expect(await thumbnail.json()).toMatchObject({ code: 'unsupported_type', reason: 'ffmpeg_missing' });
});

test('a player learns that the device cannot keep up, and is offered the original', async () => {
    const { own, programs } = await startStackWithPath((folder) => folder + delimiter + process.env.PATH);
    const ffmpeg = execFileSync('sh', ['-c', 'command -v ffmpeg']).toString().trim();
    await writeFile(join(programs, 'ffmpeg'), `#!/bin/sh\nexec '${ffmpeg}' -readrate 0.01 "$@"\n`, { mode: 0o755 });

    const hls = await openHls(own, '/large.mp4');
    const player = new AbortController();
    const waiting = fetch(hls.segments[0]!.url, player).catch(() => 'gave up');
    await expect
        .poll(() => bodyOf(fetch(new URL(hls.playback.statusUrl!, own.url))), { interval: 500 })
        .toEqual({ state: 'too_slow', message: expect.any(String) });

    const offer = await askPlayback(own, '/large.mp4', { quality: 'medium' });
    expect(offer).toMatchObject({ kind: 'file', notConverted: 'too_slow', originalPlayable: true });
    expect(await askPlayback(own, '/large.mp4', { accept: 'none' })).toMatchObject({ kind: 'hls' });
    player.abort();
    expect(await waiting).toBe('gave up');
});
