import { join } from 'node:path';
import { generateSong, generateVideo } from '../support/generateMedia.ts';
import { expect, expectAccessible, test } from './fixtures.ts';

const ARTIST = 'An orchestra with a name far too long for the header of any phone';

test.use({ viewport: { width: 320, height: 568 }, stackOptions: { files: { 'notes.txt': 'Water the plants' } } });

test('the screens, sheets and dialogs that other tests pass by are accessible on the smallest phone', async ({
    page,
    app,
    stack,
}) => {
    const check = async (shown: string | RegExp) => {
        await expect(app.text(shown).first()).toBeVisible();
        await expectAccessible(page);
    };
    await generateSong(join(stack.share, 'song.mp3'), { seconds: 1, tags: { artist: ARTIST, album: 'Hits' } });
    await generateVideo(join(stack.share, 'film.mp4'), { seconds: 1 });

    await app.openDevice(stack);
    await app.button(/^notes.txt/).click({ button: 'right' });
    await page.getByRole('menuitem', { name: 'Rename' }).click();
    await check('Rename file');
    await app.button('Cancel').click();
    await app.button(/^notes.txt/).click();
    await check('Water the plants');

    await app.goToTab('Photos');
    await app.button(/choose a month$/).click();
    await check('Jan');
    await app.button('Close').click();

    await app.goToTab('Media');
    await page.getByRole('radio', { name: 'Videos' }).click();
    await check('film.mp4');
    await page.getByRole('radio', { name: 'Music' }).click();
    await check(ARTIST);
    await app.text(ARTIST).click();
    await check('Hits');
    const back = (await app.button('Back').boundingBox())!;
    expect((await app.text(ARTIST).boundingBox())!.x).toBeGreaterThan(back.x + back.width);

    await app.goToTab('Saved');
    await check('No saved files');

    await app.goToTab('Settings');
    await app.button('Backup').click();
    await check('Backup is off');
    await app.button(/^Albums/).click();
    await check('Add a folder');
    await app.button('Close').click();
    await app.button(/^Target folder/).click();
    await check('No folders here');
});
