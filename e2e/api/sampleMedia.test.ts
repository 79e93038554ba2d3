import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { decodeFrames, inspect } from '../support/decodeMedia.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { bytesOf, openHls } from '../support/hls.ts';
import { HAS_SAMPLES, NO_SAMPLES, SAMPLES } from '../support/samples.ts';
import { type Stack, startStack } from '../support/stack.ts';

const read = (name: string) => readFileSync(join(SAMPLES, name));
const expected: Record<string, { width: number; height: number; duration: number }> = HAS_SAMPLES
    ? JSON.parse(read('expected.json').toString())
    : {};
const names = Object.keys(expected).filter((name) => /^(photos|videos)\//.test(name));

describe.skipIf(!HAS_SAMPLES)(HAS_SAMPLES ? 'files from real cameras' : NO_SAMPLES, () => {
    let stack: Stack;
    beforeAll(async () => {
        stack = await startStack({ files: Object.fromEntries(names.map((name) => [name, read(name)])) });
    });
    afterAll(() => stack.close());

    const thumbnail = (name: string, size = 'grid') =>
        bytesOf(stack.request('/thumbnail', { params: { path: `/${name}`, size } }));
    const sketch = async (name: string, size?: string) =>
        sharp(await thumbnail(name, size))
            .resize(8, 8, { fit: 'fill' })
            .removeAlpha()
            .raw()
            .toBuffer();
    const distance = (one: Buffer, other: Buffer) =>
        one.reduce((sum, value, at) => sum + Math.abs(value - other[at]!), 0) / one.length;

    /** A sketch must be nearer to its model than to the model turned or mirrored. */
    async function expectSameWayUp(shown: Buffer, model: Buffer) {
        const copy = () => sharp(model, { raw: { width: 8, height: 8, channels: 3 } });
        for (const wrong of [copy().flip(), copy().flop(), ...[90, 180, 270].map((angle) => copy().rotate(angle))]) {
            expect(distance(shown, model)).toBeLessThan(distance(shown, await wrong.raw().toBuffer()));
        }
    }

    test.each(names)('B8: the thumbnail of %s has its upright shape', async (name) => {
        const { width, height } = await sharp(await thumbnail(name)).metadata();
        const whole = expected[name]!;
        expect(Math.abs(width / height / (whole.width / whole.height) - 1)).toBeLessThan(0.01);
        if (!/heic$/i.test(name)) expect(Math.min(width, height)).toBe(Math.min(360, whole.width, whole.height));
    });

    test.each([2, 3, 4, 5, 6, 7, 8])('B8: orientation %i looks like orientation 1', async (number) => {
        await expectSameWayUp(await sketch(`photos/Landscape_${number}.jpg`), await sketch('photos/Landscape_1.jpg'));
    });

    test('B8: an iOS 18 HEIC matches its video half at both sizes, and keeps its colour profile', async () => {
        const [still, video] = ['photos/IMG_3582.HEIC', await sketch('videos/IMG_3582.mov')];
        await expectSameWayUp(await sketch(still), video);
        await expectSameWayUp(await sketch(still, 'screen'), video);
        const { icc } = await sharp(read(still)).metadata();
        expect(await sharp(await thumbnail(still, 'screen')).metadata()).toMatchObject({
            width: 1536,
            height: 2048,
            icc,
        });
    });

    const qualities = IS_FULL_RUN ? ['medium', 'low'] : ['low'];
    const videos = names.filter((name) => name.startsWith('videos/'));
    test.each(videos.flatMap((name) => qualities.map((quality) => [name, quality] as const)))(
        'S1, S2: %s at %s can be sought to 80 %% at once, and is upright',
        async (name, quality) => {
            const { width, height, duration } = expected[name]!;
            const hls = await openHls(stack, `/${name}`, { quality, startSec: 0.8 * duration });
            const sought = await inspect(await hls.read(hls.indexAt(0.8 * duration)));
            const opening = await hls.read(0);
            await hls.close();

            expect(Math.abs(hls.lengthSec - duration)).toBeLessThan(0.1);
            expect(sought.complaints).toBe('');
            // The stream's clock starts at one second.
            expect(Math.min(...sought.video!.times.map((time) => Math.abs(time - 1 - 0.8 * duration)))).toBeLessThan(
                0.05,
            );
            expect(sought.video!.width / sought.video!.height).toBeCloseTo(width / height, 1);
            await expectSameWayUp((await decodeFrames(opening, 8, 8))[0]!, await sketch(name));
        },
    );
});
