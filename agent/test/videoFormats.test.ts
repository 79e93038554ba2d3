import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GIB, MIB } from '@nfa/common';
import { afterAll, expect, test } from 'vitest';
import { makeTempFolder, removeFolder } from '../../e2e/support/folders.ts';
import { generateVideo } from '../../e2e/support/generateMedia.ts';
import { read } from '../src/catalog/metadata/readVideo.ts';

const folder = await makeTempFolder();
afterAll(() => removeFolder(folder));

const utcTime = '2019-12-30T03:01:14Z';

test.each([
    { name: 'clip.mp4', dates: { utcTime } },
    { name: 'long.mov', dates: { utcTime }, paddedTo: GIB },
    { name: 'fragments.mp4', dates: { utcTime }, args: ['-movflags', 'frag_keyframe+empty_moov'] },
    { name: 'clip.3gp', dates: { utcTime } },
    { name: 'clip.mkv', dates: { utcTime } },
    { name: 'clip.avi' },
    { name: 'clip.flv' },
    { name: 'clip.m2ts' },
    { name: 'clip.mts' },
])('$name gives its size and length', async ({ name, dates, paddedTo, args = [] }) => {
    const shape = { width: 32, height: 16 };
    const options = { ...shape, seconds: 2, args: [...args, '-metadata', `creation_time=${utcTime}`] };
    const realPath = await generateVideo(join(folder, name), options);
    const bytes = await readFile(realPath);
    const size = paddedTo ?? bytes.length;
    const bytesAt = (at: number, length: number) => Buffer.concat([bytes.subarray(at)], Math.min(length, size - at));

    const metadata = await read({ realPath, size, bytesAt });
    expect(metadata).toMatchObject({ ...shape, ...dates, durationSec: expect.closeTo(2, 0) });
});

test('a huge file that is a video only by name is hardly read', async () => {
    let bytesRead = 0;
    const bytesAt = (_position: number, length: number) => {
        bytesRead += length;
        return Buffer.alloc(length);
    };
    expect(await read({ realPath: '/zeros.mp4', size: 4 * GIB, bytesAt })).toEqual({});
    expect(bytesRead).toBeLessThan(MIB);
});
