import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSongs } from '../support/generateMedia.ts';
import { HAS_SAMPLES, NO_SAMPLES, SAMPLES } from '../support/samples.ts';
import { expect, test } from './fixtures.ts';
import { QUALITIES, setQualityInSettings, WebPlayer } from './webPlayer.ts';

const SAMPLE_VIDEOS = join(SAMPLES, 'videos');

for (const quality of QUALITIES) {
    test(`S1, S5: songs of eight formats play and seek at ${quality}`, async ({ app, stack }) => {
        const names = await generateSongs(stack.share, { seconds: 40 });
        // Off Wi-Fi nothing is cached, so each song is streamed.
        await app.setNetwork('cellular');
        await app.openDevice(stack);
        await setQualityInSettings(app, quality);
        const player = new WebPlayer(app, 'audio');
        for (const name of names) {
            await test.step(name, async () => {
                const { source } = await player.open(name);
                if (name.endsWith('.wma')) expect(source).toMatch(/\.m3u8$/);
                if (name.endsWith('.mp3')) expect(source).toMatch(quality === 'Original' ? /\.mp3$/ : /\.m3u8$/);
                expect(await player.seekTo(0.8)).toBeLessThan(2);
                await player.untilPlaying();
                await player.press('Close');
            });
        }
    });

    test(`S1, S5: the sample videos play and seek at ${quality}`, async ({ app, stack }) => {
        test.skip(!HAS_SAMPLES, NO_SAMPLES);
        const names = await readdir(SAMPLE_VIDEOS);
        for (const name of names) await cp(join(SAMPLE_VIDEOS, name), join(stack.share, name));
        await app.openDevice(stack);
        await setQualityInSettings(app, quality);
        const player = new WebPlayer(app, 'video');
        for (const name of names) {
            await test.step(name, async () => {
                const { duration } = await player.open(name);
                const frames = (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames;
                expect(await player.element.evaluate(frames)).toBeGreaterThan(0);
                expect(await player.seekTo(0.8)).toBeLessThan(duration / 10);
                await player.press('Close');
            });
        }
    });
}
