import { copyFile, readdir, readFile, symlink, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Color } from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { bytesOf, processesOf } from '../support/hls.ts';
import { type CallOptions, type Stack, startStack } from '../support/stack.ts';

let stack: Stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.close());

const inShare = (name: string) => join(stack.share, name);
const decoders = () => processesOf({ parent: stack.agent.pid }, 'decode.worker');
const plain = (background: Color, width = 900, height = 600) =>
    sharp({ create: { width, height, channels: 3, background } });
const ask = (name: string, { params, ...options }: CallOptions = {}) =>
    stack.request('/thumbnail', { params: { path: `/${name}`, ...params }, ...options });

async function thumbnail(name: string, size = 'grid') {
    const picture = sharp(await bytesOf(ask(name, { params: { size } })));
    const { r, g, b } = (await picture.stats()).dominant;
    return {
        ...(await picture.metadata()),
        picture,
        hue: ['red', 'green', 'blue'][[r, g, b].indexOf(Math.max(r, g, b))],
    };
}

test.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const)(
    'B8: a %s is told by its content',
    async (format) => {
        const name = `${format}.${format === 'jpeg' ? 'heic' : 'jpeg'}`;
        await plain('red').toFormat(format, { effort: 1 }).toFile(inShare(name));
        expect(await thumbnail(name)).toMatchObject({ width: 540, height: 360, hue: 'red' });
        expect(await thumbnail(name, 'screen')).toMatchObject({ width: 900, height: 600, hue: 'red' });
    },
);

// By the EXIF standard: the corner, in reading order, where the first stored pixel is shown.
test.each([0, 1, 3, 2, 0, 1, 3, 2].map((corner, at) => [at + 1, corner]))(
    'B8: EXIF orientation %i comes out upright',
    async (orientation, corner) => {
        const stored = plain('white', 60, 40).extend({ right: 60, bottom: 40, background: 'black' });
        await stored.withMetadata({ orientation }).toFile(inShare(`${orientation}.jpg`));
        const { picture, width, exif } = await thumbnail(`${orientation}.jpg`);
        const corners = [...(await picture.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer())];

        expect([width, exif]).toEqual([orientation > 4 ? 80 : 120, undefined]);
        expect(corners.indexOf(Math.max(...corners))).toBe(corner);
    },
);

test('transparency is kept', async () => {
    await plain('red').ensureAlpha(0.5).toFile(inShare('clear.png'));
    expect((await ask('clear.png')).headers.get('content-type')).toBe('image/webp');
    expect(await thumbnail('clear.png')).toMatchObject({ format: 'webp', hasAlpha: true });
});

test('a heavy picture is decoded in a process that then exits', async () => {
    await plain('blue', 4600, 3000).jpeg({ progressive: true }).toFile(inShare('heavy.jpg'));
    const [shown] = await Promise.all([thumbnail('heavy.jpg', 'screen'), expect.poll(decoders).toHaveLength(2)]);
    expect(shown).toMatchObject({ width: 2048, height: 1336, hue: 'blue' });
    await expect.poll(decoders).toHaveLength(1);
});

test('a decoder that dies is replaced, and none outlives the agent', async () => {
    await Promise.all(['before.png', 'after.png'].map((name) => plain('red').toFile(inShare(name))));
    await thumbnail('before.png');
    (await decoders()).forEach((pid) => process.kill(pid, 'SIGKILL'));
    await expect.poll(async () => (await ask('after.png')).status).toBe(200);

    const pids = await decoders();
    expect(pids).toHaveLength(1);
    await stack.agent.stop('SIGKILL');
    await expect.poll(() => processesOf({ pids }, 'decode.worker')).toEqual([]);
    await stack.agent.start();
    await stack.untilOnline();
});

test('a thumbnail is cached outside the share, and renewed by an edit that keeps size and date', async () => {
    const save = async (colour: string) => {
        await plain(colour).png({ compressionLevel: 0 }).toFile(inShare('edited.png'));
        await utimes(inShare('edited.png'), 1e9, 1e9);
    };
    await save('red');
    const first = await ask('edited.png', { params: { v: 1 } });
    const etag = first.headers.get('etag')!;
    const headers = { 'if-none-match': etag };
    expect(first.headers.get('cache-control')).toContain('immutable');
    expect(await readdir(join(stack.agent.dataDir, 'thumbnails'))).toContain(JSON.parse(etag));
    expect((await ask('edited.png', { headers })).status).toBe(304);

    await save('blue');
    expect((await ask('edited.png', { headers })).status).toBe(200);
    expect((await thumbnail('edited.png')).hue).toBe('blue');
});

test.each(['film.mp4', 'film.mts', 'film.avi'])('%s shows a frame from after its black opening', async (name) => {
    const picture = "color=green:s=160x90:r=5,drawbox=c=black:t=fill:enable='lt(t,2)'";
    await generateVideo(inShare(name), { seconds: 40, fps: 5, picture, sound: false });
    expect(await thumbnail(name)).toMatchObject({ width: 160, height: 90, hue: 'green' });
});

test("a song shows its own cover, else its folder's", async () => {
    await generateSong(inShare('album/own.mp3'), { seconds: 1, cover: 'red' });
    await generateSong(inShare('album/bare.flac'), { seconds: 1 });
    expect(await (await ask('album/bare.flac')).json()).toMatchObject({ code: 'unsupported_type', reason: 'no_cover' });

    await plain('blue').toFile(inShare('album/Folder.JPG'));
    expect([(await thumbnail('album/own.mp3')).hue, (await thumbnail('album/bare.flac')).hue]).toEqual(['red', 'blue']);
    await plain('green').toFile(inShare('album/Folder.JPG'));
    expect((await thumbnail('album/bare.flac')).hue).toBe('green');
});

test('neither a cover that is a link nor a name with options reaches outside the share', async () => {
    await generateSong(inShare('linked/song.mp3'), { seconds: 1 });
    await plain('red').toFile(join(stack.tempDir, 'private.jpg'));
    await symlink(join(stack.tempDir, 'private.jpg'), inShare('linked/cover.jpg'));
    await plain('blue').toFile(inShare('blue.jpg'));
    await copyFile(inShare('blue.jpg'), inShare('linked/cover.jpg[shrink=2]'));

    expect((await ask('linked/song.mp3')).status).toBe(415);
    expect((await thumbnail('linked/cover.jpg[shrink=2]')).hue).toBe('blue');
});

test('a picture past the pixel limit is refused by its header', async () => {
    const jpeg = await plain('red').jpeg().toBuffer();
    const sizeAt = jpeg.indexOf(Buffer.of(0xff, 0xc0)) + 5;
    await writeFile(inShare('vast.jpg'), jpeg.fill(0xf0, sizeAt, sizeAt + 4));
    expect(await (await ask('vast.jpg')).json()).toEqual({
        code: 'too_large',
        message: expect.stringContaining('250'),
    });
});

test.each([
    ['empty.jpg', ''],
    ['header only.jpg', '\xff\xd8\xff\xe0 and nothing more'],
    ['header only.heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic and nothing more'],
    ['drawing.png', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['notes.txt', 'words'],
])('B8: %s has no thumbnail, and still downloads', async (name, contents) => {
    await writeFile(inShare(name), contents, 'latin1');
    const answer = await ask(name, { params: { v: 1 } });
    expect([answer.status, answer.headers.get('cache-control')]).toEqual([415, 'no-store']);
    const download = stack.request('/files/content', { params: { path: `/${name}` } });
    expect(await bytesOf(download)).toEqual(await readFile(inShare(name)));
});
