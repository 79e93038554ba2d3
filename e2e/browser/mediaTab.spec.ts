import { join } from 'node:path';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { expect, expectAccessible, test } from './fixtures.ts';
import { WebPlayer } from './webPlayer.ts';

test('Media lists music by artist and album, and videos, and feeds both players', async ({ page, app, stack }) => {
    await app.openDevice(stack, 'Media');
    await expect(app.text('No music yet')).toBeVisible();

    const tags = { title: 'Opener', artist: 'Guest', album_artist: 'Various', album: 'Hits' };
    await generateSong(join(stack.share, 'a.mp3'), { seconds: 90, tags });
    await generateVideo(join(stack.share, 'film.mp4'));
    for (const [view, text] of [
        ['tracks', 'Opener'],
        ['videos', 'durationSec'],
    ] as const) {
        await expect.poll(async () => (await stack.request('/media', { params: { view } })).text()).toContain(text);
    }
    await app.goToTab('Files');
    await app.goToTab('Media');
    await app.text('Various').click();
    await app.text('Hits').click();
    const songs = new WebPlayer(app, 'audio');
    await songs.open('Opener');
    await expectAccessible(page);

    await app.button('Back').click();
    await app.button('Back').click();
    await page.getByRole('radio', { name: 'Videos' }).click();
    await new WebPlayer(app, 'video').open('film.mp4');
    expect((await songs.state()).isPaused).toBe(true);
});

test.describe(() => {
    test.use({ stackOptions: { agentArgs: ['--firmware', '0.0.9'] } });

    test('Acceptance 10: firmware below the minimum shows the update note', async ({ page, app, stack }) => {
        await app.openDevice(stack, 'Media');
        await expect(app.text('Update device firmware to use the media library')).toBeVisible();
        await expectAccessible(page);
    });
});
