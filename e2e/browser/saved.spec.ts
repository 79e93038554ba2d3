import { readdir, readFile } from 'node:fs/promises';
import { docx, pdf } from '../support/generateDocuments.ts';
import { expect, expectAccessible, test } from './fixtures.ts';

const MANUAL = pdf(10_000_000);

test.use({ stackOptions: { files: { '50% #1 manual.pdf': MANUAL, 'letter.docx': docx(['Dear all']) } } });

async function choose(app, row: RegExp, action: string) {
    await app.button(row).click({ button: 'right' });
    await app.page.getByRole('menuitem', { name: action }).click();
}

test('Acceptance 7: a saved 10 MB file opens in airplane mode, and Files shows its cached list', async ({
    app,
    page,
    stack,
}) => {
    await app.openDevice(stack);
    await choose(app, /^50%/, 'Save offline');
    await choose(app, /^letter/, 'Save offline');
    await app.goToTab('Saved');
    await expect(app.text('2 files • 10 MB used')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.setNetwork('offline');
    await expectAccessible(page);

    await app.button(/^50%/).click();
    const canvas = page.getByRole('img', { name: 'Page 1 of 1' });
    const bottomPixel = () =>
        canvas.evaluate((drawn) => [...drawn.getContext('2d').getImageData(9, drawn.height - 9, 1, 1).data]);
    await expect.poll(bottomPixel).toEqual([255, 0, 0, 255]);

    const [download] = await Promise.all([page.waitForEvent('download'), app.button('Open in').click()]);
    expect(download.suggestedFilename()).toBe('50% #1 manual.pdf');
    expect((await readFile(await download.path())).equals(MANUAL)).toBe(true);

    await app.goToTab('Saved');
    await app.button(/^letter/).click();
    await expect(page.frameLocator('iframe').getByText('Dear all')).toBeVisible();

    await app.goToTab('Files');
    await expect(app.text('Offline, showing cached list')).toBeVisible();
});

test('B10: the app starts with its gateway down and shows Saved, where a swipe deletes only the local copy', async ({
    app,
    page,
    stack,
}) => {
    await app.openDevice(stack);
    await choose(app, /^letter/, 'Save offline');
    await app.goToTab('Saved');
    await expect(app.text(/^1 file •/)).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await stack.gateway.stop();
    await page.goto(`${stack.url}/?device=${stack.deviceId}`);
    await app.goToTab('Saved');

    await app.button(/^letter/).hover();
    const { y } = await app.button(/^letter/).boundingBox();
    await page.mouse.down();
    await page.mouse.move(20, y + 30, { steps: 8 });
    await page.mouse.up();
    await app.button('Delete letter.docx from phone').click();

    await expect(app.text('No saved files')).toBeVisible();
    expect(await readdir(stack.share)).toContain('letter.docx');
});
