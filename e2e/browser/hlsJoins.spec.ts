import { join } from 'node:path';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { openHls } from '../support/hls.ts';
import { expect, test } from './fixtures.ts';

test('S1: Chromium plays to the end through segments that each came from a different ffmpeg', async ({
    page,
    stack,
}) => {
    await generateVideo(join(stack.share, 'film.avi'), { seconds: 9 });
    await generateSong(join(stack.share, 'song.wma'), { seconds: 9 });
    await page.goto(`${stack.url}/health`);

    for (const path of ['/film.avi', '/song.wma']) {
        const hls = await openHls(stack, path, { startSec: 9 });
        await hls.readAll('backwards');
        const played = await page.evaluate(async (src) => {
            const video = Object.assign(document.createElement('video'), { src, muted: true });
            document.body.append(video);
            await video.play();
            video.playbackRate = 4;
            await new Promise((resolve, reject) => Object.assign(video, { onended: resolve, onerror: reject }));
            return { stretches: video.buffered.length, endSec: video.currentTime };
        }, hls.url.href);

        expect(played).toEqual({ stretches: 1, endSec: expect.closeTo(9, 0) });
    }
});
