import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { expect, test } from './fixtures.ts';
import { WebPlayer } from './webPlayer.ts';

test('a new owner signs up, links a device, and opens a photo, a song and a video', async ({ page, app, stack }) => {
    const folder = join(stack.share, 'Holiday');
    await generateSong(join(folder, 'song.mp3'), { seconds: 60 });
    const film = await generateVideo(join(folder, 'film.mp4'), { seconds: 60, fps: 10 });
    execFileSync('ffmpeg', ['-v', 'error', '-i', film, '-frames:v', '1', join(folder, 'photo.jpg')]);

    await page.goto(stack.url);
    await app.button('Create account').click();
    await app.fillIn({ 'Confirm password': 'long enough 1', Password: 'long enough 1', 'E-mail': 'new@example.org' });
    await page.getByRole('checkbox').click();
    await app.button('Create account').click();
    await app.button('Add device').click();
    await app.fillIn({ 'Device id': stack.deviceId, 'Admin password': stack.adminPassword });
    await app.button('Add device').click();
    await app.text('Home NAS').click();
    await app.text('Holiday').click();

    await app.text('photo.jpg').click();
    const fillsTheWidth = (images: HTMLImageElement[]) =>
        images.some((image) => image.naturalWidth === 320 && image.clientWidth >= 320);
    await expect.poll(() => page.locator('img:visible').evaluateAll(fillsTheWidth)).toBe(true);
    await app.button('Close').click();

    for (const [name, tag] of [
        ['song.mp3', 'audio'],
        ['film.mp4', 'video'],
    ] as const) {
        const player = new WebPlayer(app, tag);
        await player.open(name);
        expect(await player.seekTo(0.5)).toBeLessThan(2);
        expect((await player.untilPlaying()).position).toBeGreaterThan(28);
        await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:[345]\d of 1:00$/);
        await player.press('Close');
    }
});
