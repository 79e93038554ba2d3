import type { Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { makeTempFolder, removeFolder } from '../support/stack.ts';
import { expect, expectAccessible, test } from './fixtures.ts';
import { WebPlayer } from './webPlayer.ts';

let share: string;

test.beforeAll(async () => {
    share = await makeTempFolder();
    await generateSong(join(share, '1.mp3'), { seconds: 90, cover: 'teal', tags: { title: 'One', artist: 'Band' } });
    await writeFile(join(share, '2.mp3'), 'no sound in here');
    await generateSong(join(share, '3.mp3'), { seconds: 90, tags: { title: 'Three' } });
    await generateVideo(join(share, 'film.mp4'), { seconds: 120, fps: 10, kbitPerSec: 4000 });
});
test.afterAll(() => removeFolder(share));
test.use({ stackOptions: ({ browserName: _ }, provide) => provide({ share }) });

/** Fills with the requests that carry or stop media, as `METHOD url`. */
function watchMediaRequests(page: Page) {
    const seen: string[] = [];
    page.on('request', (request) => {
        if (/\/stream\/|\/files\/content/.test(request.url())) seen.push(`${request.method()} ${request.url()}`);
    });
    return seen;
}

test('Acceptance 6: a tapped MP3 plays, goes on through the tabs, and is handed to the system', async ({
    page,
    app,
    stack,
}) => {
    await app.openDevice(stack);
    const player = new WebPlayer(app, 'audio');
    await player.open('1.mp3', /\.mp3$/);
    await expect(app.text('Band')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Cover' })).toBeVisible();
    await expectAccessible(page);

    await player.press('Close');
    await app.goToTab('Settings');
    await player.untilPlaying();
    await expectAccessible(page);
    expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('One');
    await player.press('Pause');
    await player.press('Stop playing');
    await expect(player.element).toHaveCount(0);
});

test('a damaged song gives a message and the queue moves on, with nothing fetched ahead on mobile data', async ({
    page,
    app,
    stack,
}) => {
    await app.setNetwork('cellular');
    await app.openDevice(stack);
    const requests = watchMediaRequests(page);
    const player = new WebPlayer(app, 'audio');
    const { source } = await player.open('1.mp3', /medium/);
    await expect(app.text('Mobile data • Medium')).toBeVisible();
    await expect(app.text('Up next: 2')).toBeVisible();
    await player.untilPlaying();
    expect(requests.filter((request) => !request.includes(source.replace('index.m3u8', '')))).toEqual([]);

    await player.seekTo(0.98);
    await expect(app.text(/^2\.mp3: .*damaged/)).toBeVisible();
    await expect(app.text('Three')).toBeVisible();
    await player.untilPlaying();
});

test('a song that was heard on Wi-Fi plays again with no media bytes sent', async ({ page, app, stack }) => {
    await app.openDevice(stack);
    const player = new WebPlayer(app, 'audio');
    // The app turns to the next song once this one is in the cache.
    const cached = page.waitForRequest(/playback.*2\.mp3/);
    await player.open('1.mp3');
    await cached;

    await app.setNetwork('cellular');
    await page.reload();
    const requests = watchMediaRequests(page);
    await app.text('Home NAS').click();
    await player.open('1.mp3', /^blob:/);
    expect(await player.seekTo(0.8)).toBeLessThan(2);
    await expect(app.text('On this phone')).toBeVisible();
    await expect(app.text('Band')).toBeVisible();
    expect(requests).toEqual([]);
});

for (const [name, tag] of [
    ['3.mp3', 'audio'],
    ['film.mp4', 'video'],
] as const) {
    test(`S3, S4: ${tag} goes on with no tap after a lost signal, an agent restart and a dead ticket`, async ({
        app,
        stack,
    }) => {
        await app.setNetwork('cellular');
        await app.openDevice(stack);
        const player = new WebPlayer(app, tag);
        const { duration, source: firstSource } = await player.open(name, /medium/);
        async function expectToGoOnFrom(fraction: number) {
            const { position, source } = await player.untilPlaying();
            expect(position / duration).toBeGreaterThan(fraction - 0.02);
            expect(position / duration).toBeLessThan(fraction + 0.15);
            return source;
        }

        // Each seek leads past what the player has buffered.
        await app.setNetwork('offline');
        await player.tapSeekBar(0.8);
        await expect(app.text('No connection. Playback will go on by itself.')).toBeVisible();
        await app.setNetwork('cellular');
        await expectToGoOnFrom(0.8);

        await stack.agent.stop('SIGKILL');
        await player.tapSeekBar(0.55);
        await expect(app.text('Device unreachable. Playback will go on by itself.')).toBeVisible();
        await stack.agent.start();
        await expectToGoOnFrom(0.55);

        await player.press('Pause');
        await stack.gateway.stop();
        await rm(join(stack.gateway.dataDir, 'ticket.key'));
        await stack.gateway.start();
        await stack.untilOnline();
        await player.tapSeekBar(0.35);
        await player.press('Play');
        expect(await expectToGoOnFrom(0.35)).not.toBe(firstSource);
    });
}

test('S4, S6: a film follows the network and the chosen quality in place, and closing stops its conversion', async ({
    page,
    app,
    stack,
}) => {
    await app.openDevice(stack);
    const requests = watchMediaRequests(page);
    const player = new WebPlayer(app, 'video');
    await player.open('film.mp4', /original/);
    await player.seekTo(0.5);

    await app.setNetwork('cellular');
    await expect(app.button('Quality: Mobile data • Medium')).toBeVisible();
    expect((await player.untilPlaying()).position).toBeGreaterThan(59);
    await player.chooseQuality('Low');
    await expect(app.button('Quality: Mobile data • Low')).toBeVisible();
    expect((await player.untilPlaying()).position).toBeGreaterThan(59);
    expect(requests.filter((request) => request.endsWith('/0.ts'))).toEqual([]);

    await page.getByRole('slider').press('Space');
    await expect(app.button('Play')).toBeVisible();
    await expectAccessible(page);
    await player.press('Full screen');
    await expect(app.button('Exit full screen')).toBeVisible();
    await player.press('Close');
    await page.waitForFunction(() => !document.fullscreenElement);
    const stopped = () => requests.flatMap((request) => /^DELETE .*\/(medium|low)\//.exec(request)?.[1] ?? []);
    await expect.poll(stopped).toEqual(['medium', 'low']);
    expect((await player.open('film.mp4')).position).toBeGreaterThan(59);
});

test('a browser with no HLS of its own plays a conversion too', async ({ page, app, stack }) => {
    await page.addInitScript(() => (HTMLMediaElement.prototype.canPlayType = () => ''));
    await app.setNetwork('cellular');
    await app.openDevice(stack);
    const player = new WebPlayer(app, 'video');
    await player.open('film.mp4', /^blob:/);
    expect(await player.seekTo(0.8)).toBeLessThan(2);
});

test.describe(() => {
    test.use({ stackOptions: ({ browserName: _ }, provide) => provide({ share, env: { PATH: share } }) });

    test('a device with no ffmpeg offers the original with its size, and sends none of it unasked', async ({
        page,
        app,
        stack,
    }) => {
        await app.setNetwork('cellular');
        await app.openDevice(stack);
        const requests = watchMediaRequests(page);
        await app.text('film.mp4').click();
        await expect(page.getByRole('alert')).toContainText('no ffmpeg');
        expect(requests).toEqual([]);
        await app.button(/^Play original \(6\d(\.\d)? MB\)$/).click();
        await new WebPlayer(app, 'video').untilPlaying(/original/);
    });
});
