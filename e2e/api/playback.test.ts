import { copyFile, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { decodeFrames, inspect } from '../support/decodeMedia.ts';
import { generateHdrVideo, generateSong, generateSongs, generateVideo, HDR_COLOUR } from '../support/generateMedia.ts';
import { askPlayback, bytesOf, openHls } from '../support/hls.ts';
import { bodyOf, type Stack, startStack } from '../support/stack.ts';

let stack: Stack;
const inShare = (name: string) => join(stack.share, name);

beforeAll(async () => {
    stack = await startStack();
    await generateSongs(stack.share, { seconds: 2, sound: 'anoisesrc=r=44100:seed=1' });
    await generateSong(inShare('small.mp3'), { seconds: 1, cover: 'red', args: ['-b:a', '96k'] });
    await generateVideo(inShare('small.mp4'), { seconds: 2, kbitPerSec: 500 });
    await generateVideo(inShare('middling.mp4'), { seconds: 2, kbitPerSec: 1800 });
    await generateVideo(inShare('4-4-4.mp4'), { seconds: 1, args: ['-pix_fmt', 'yuv444p'] });
    await generateVideo(inShare('film.mkv'), { seconds: 1 });
    await generateVideo(inShare('film.avi'), { seconds: 1 });
    await copyFile(inShare('film.avi'), inShare('really an AVI.mp4'));
});
afterAll(() => stack.close());

async function converted(name: string, quality = 'medium') {
    const hls = await openHls(stack, `/${name}`, { quality });
    const stream = await hls.readAll();
    return { hls, stream, ...(await inspect(stream)) };
}

describe('choosing what to serve', () => {
    test.each([
        ['mp3.mp3', 'original', undefined, 'original'],
        ['mp3.mp3', 'medium', undefined, 'medium'],
        ['mp3.mp3', ' LOW ', undefined, 'low'],
        ['small.mp3', 'low', undefined, 'original'],
        ['small.mp4', 'low', undefined, 'original'],
        ['middling.mp4', 'medium', undefined, 'original'],
        ['middling.mp4', 'low', undefined, 'low'],
        ['aac.m4a', 'original', '', 'original'],
        ['alac.m4a', 'original', 'm4a,alac', 'original'],
        ['flac.flac', 'original', 'audio/x-flac', 'original'],
        ['wav.wav', 'original', 'wav,pcm', 'original'],
        ['opus.opus', 'original', 'ogg,opus,unheard-of', 'original'],
        ['film.mkv', 'original', 'Matroska, H.264 , mp4a.40.2', 'original'],
    ])('%s asked at %s with accept=%s is served at %s', async (name, quality, accept, served) => {
        expect(await askPlayback(stack, `/${name}`, { quality, accept })).toMatchObject({
            quality: served,
            kind: served === 'original' ? 'file' : 'hls',
            size: (await stat(inShare(name))).size,
            originalPlayable: true,
        });
    });

    test.each(['wma.wma', 'alac.m4a', 'ogg.ogg', 'film.avi', 'film.mkv', 'really an AVI.mp4', '4-4-4.mp4'])(
        'S5: %s, which the client cannot play, is converted even at original',
        async (name) => {
            const hls = await openHls(stack, `/${name}`, { quality: 'original', accept: undefined });
            expect(hls.playback).toMatchObject({ quality: 'medium', originalPlayable: false });
            const { video, audio } = await inspect(await hls.readAll());
            expect(audio?.codec_name).toBe('aac');
            if (hls.playback.width) expect(video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p' });
        },
    );

    test('the original is the file itself, by range', async () => {
        const { url } = await askPlayback(stack, '/small.mp4');
        const part = await fetch(new URL(url, stack.url), { headers: { range: 'bytes=1000-1999' } });
        expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/mp4']);
        expect(await bytesOf(part)).toEqual((await readFile(inShare('small.mp4'))).subarray(1000, 2000));
    });

    test("an MP3's sound can be had without the tag before it", async () => {
        const { soundUrl } = await askPlayback(stack, '/small.mp3');
        const sound = await bytesOf(fetch(new URL(soundUrl!, stack.url)));
        expect(sound.toString('hex', 0, 2)).toBe('fffb');
        expect(sound).toEqual((await readFile(inShare('small.mp3'))).subarray(-sound.length));
        expect(await askPlayback(stack, '/mp3.mp3', { quality: 'low' })).not.toHaveProperty('soundUrl');
    });

    test('a segment can be read by range', async () => {
        const hls = await openHls(stack, '/film.avi');
        const part = await bytesOf(fetch(hls.segments[0]!.url, { headers: { range: 'bytes=188-' } }));
        expect(part.equals((await hls.read(0)).subarray(188))).toBe(true);
    });

    test("a song's answer carries its tags", async () => {
        const tags = { title: 'Água', artist: 'Bänd', album: 'First' };
        await generateSong(inShare('tagged.flac'), { seconds: 2, tags: { ...tags, artist: 'BÃ¤nd' }, cover: 'blue' });
        expect(await askPlayback(stack, '/tagged.flac')).toMatchObject({ ...tags, hasCover: true, durationSec: 2 });
        expect(await askPlayback(stack, '/wav.wav')).toMatchObject({ hasCover: false });
    });
});

describe('what a conversion holds', () => {
    test('medium is 720p near 2 Mbit/s, and low is 360p under 1 Mbit/s with its sound', async () => {
        const picture = 'testsrc2=s=480x270:r=12,noise=alls=60:allf=t,scale=1920:1080:flags=neighbor';
        await generateVideo(inShare('busy.mp4'), { seconds: 6, picture });
        const [medium, low] = [await converted('busy.mp4'), await converted('busy.mp4', 'low')];
        const megabits = ({ length }: Buffer) => (length * 8) / 6e6;

        expect(medium.video).toMatchObject({ width: 1280, height: 720 });
        expect(Math.abs(megabits(medium.stream) - 2.1)).toBeLessThan(0.5);
        expect(low.video).toMatchObject({ width: 640, height: 360 });
        expect(Math.abs(megabits(low.stream) - 0.75)).toBeLessThan(0.25);
    });

    test.each([
        ['small', 'scale=320:180', [320, 180]],
        ['odd', 'scale=321:183,setsar=1', [320, 182]],
        ['anamorphic', 'scale=1440:1080,setsar=4/3', [1280, 720]],
    ])('a picture of %s size keeps its shape and is not enlarged', async (name, filter, size) => {
        await generateVideo(inShare(`${name}.mkv`), { seconds: 0.1, args: ['-vf', filter, '-pix_fmt', 'yuv444p'] });
        const { video } = await converted(`${name}.mkv`);
        expect([video?.width, video?.height]).toEqual(size);
    });

    test('5.1 sound becomes stereo', async () => {
        await generateVideo(inShare('surround.mkv'), { seconds: 1, args: ['-ac', '6', '-c:a', 'ac3'] });
        expect((await converted('surround.mkv')).audio).toMatchObject({ codec_name: 'aac', channels: 2 });
    });

    test('a broadcast that switches to 5.1 repeats no sound', async () => {
        const part = async (channels: string, startSec: string) =>
            readFile(
                await generateVideo(join(stack.tempDir, 'part.ts'), {
                    seconds: 3,
                    args: ['-c:a', 'ac3', '-ac', channels, '-output_ts_offset', startSec],
                }),
            );
        await writeFile(inShare('broadcast.mts'), [await part('2', '0'), await part('6', '3')]);
        const { audio } = await converted('broadcast.mts');
        expect((audio!.times.length * 1024) / 48000).toBeCloseTo(6, 0);
    });

    test.each(['medium', 'low'])('S2: a portrait video is upright at %s', async (quality) => {
        // The sensor's left edge, white here, is the top once the phone is held upright.
        const picture = 'color=black:s=320x180,drawbox=0:0:160:180:white:fill';
        await generateVideo(inShare('portrait.mp4'), { seconds: 1, picture, portrait: true });
        const { video, stream } = await converted('portrait.mp4', quality);
        const [frame] = await decodeFrames(stream, 1, 2);
        expect(video).toMatchObject({ width: 180, height: 320 });
        expect(frame![0]! - frame![3]!).toBeGreaterThan(200);
    });

    test.each(['smpte2084', 'arib-std-b67'] as const)('S2: %s HDR is tone-mapped everywhere', async (transfer) => {
        const path = `/${transfer}.mp4`;
        await generateHdrVideo(inShare(path), transfer);
        const medium = await converted(path.slice(1));
        const afterASeek = await (await openHls(stack, path, { quality: 'low', startSec: 4 })).read(2);
        const thumbnail = await bytesOf(stack.request('/thumbnail', { params: { path } }));

        expect(medium.video).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
        for (const picture of [medium.stream, afterASeek, thumbnail]) {
            const frames = await decodeFrames(picture, 1, 1);
            const errors = frames.flatMap((frame) => HDR_COLOUR.map((value, at) => Math.abs(value - frame[at]!)));
            expect(errors).not.toHaveLength(0);
            expect(Math.max(...errors)).toBeLessThan(12);
        }
    });

    test('B1: a name that looks like an option, a pattern or a protocol is only a name', async () => {
        const name = "-i concat:%03d 50% #1 [a] 'b';$(c).avi";
        await copyFile(inShare('film.avi'), inShare(name));
        expect((await converted(name)).video?.codec_name).toBe('h264');
        expect((await stack.request('/thumbnail', { params: { path: `/${name}` } })).status).toBe(200);
    });
});

describe('bad input', () => {
    const DAMAGED = { code: 'unsupported_type', reason: 'damaged', message: expect.stringContaining('damaged') };

    test.each([
        ['empty.mp3', ''],
        ['words.mp3', 'not a song '.repeat(5000)],
        ['words.mp4', 'not a film '.repeat(5000)],
    ])('%s is refused as damaged', async (name, contents) => {
        await writeFile(inShare(name), contents);
        const answer = await stack.request('/playback', { params: { path: `/${name}`, quality: 'medium' } });
        expect([answer.status, await answer.json()]).toEqual([415, DAMAGED]);
    });

    test.each(['cut.mp4', 'cut.mkv', 'cut.flac'])('%s plays as far as it goes, then says why not', async (name) => {
        const file = await (name.endsWith('flac') ? generateSong : generateVideo)(inShare(name), { seconds: 30 });
        await truncate(file, Math.round((await stat(file)).size / 3));
        const hls = await openHls(stack, `/${name}`);

        expect((await inspect(await hls.read(0))).complaints).toBe('');
        expect(await (await fetch(hls.segments.at(-2)!.url)).json()).toEqual(DAMAGED);
        const status = await bodyOf(fetch(new URL(hls.playback.statusUrl!, stack.url)));
        expect(status).toEqual({ state: 'failed', message: DAMAGED.message });
        await expect(openHls(stack, `/${name}`)).rejects.toThrow('damaged');
    });

    test('segments of a file that has been replaced are refused, not mixed in', async () => {
        await copyFile(inShare('film.avi'), inShare('changing.avi'));
        const before = await openHls(stack, '/changing.avi');
        await before.read(0);
        await copyFile(inShare('middling.mp4'), inShare('changing.avi'));

        expect((await fetch(before.segments[0]!.url)).status).toBe(412);
        expect((await openHls(stack, '/changing.avi')).lengthSec).toBeCloseTo(2, 1);
    });

    test.each(['1.ts', '-1.ts', '0.5.ts', 'x.ts', '1e99.ts'])('the segment %s does not exist', async (name) => {
        const { url } = await openHls(stack, '/film.avi');
        expect((await fetch(new URL(name, url))).status).toBe(404);
    });
});
