import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { someBytes } from '../support/noise.ts';
import { writeTree } from '../support/stack.ts';
import { storedFiles } from '../support/uploads.ts';
import { expect, expectAccessible, test } from './fixtures.ts';
import type { WebApp } from './webApp.ts';

const CAMERA = {
    'a.jpg': someBytes(300_000, 'a'),
    'b é #1.jpg': someBytes(2000, 'b'),
    'raw/c.dng': someBytes(9e6, 'c'),
};
const STORED = ['a.jpg', 'b é #1.jpg', 'c.dng'];

let camera: string;
let mediaRequests: string[];

test.beforeEach(async ({ page, stack }) => {
    camera = join(stack.tempDir, 'Camera');
    await writeTree(camera, { ...CAMERA, 'notes.txt': 'not a photo', '._a.jpg': 'litter' });
    mediaRequests = [];
    page.on('request', (request) => /\/upload$|\/uploads/.test(request.url()) && mediaRequests.push(request.url()));
});

async function pick(app: WebApp, button: string, paths: string | string[]) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.button(button).click();
    await (await chooser).setFiles(paths);
}

async function switchBackupOn(app: WebApp) {
    await app.button('Backup').click();
    await app.page.getByRole('switch', { name: 'Back up photos and videos' }).click();
    await pick(app, 'Add a folder', camera);
}

test('Acceptance 8: three photos stay queued on mobile data, are done on Wi-Fi, and a rerun uploads nothing', async ({
    app,
    page,
    stack,
}) => {
    const target = join(stack.share, 'Photos/Backup');
    await app.setNetwork('cellular');
    await app.openDevice(stack, 'Settings');
    await switchBackupOn(app);
    await expect(app.text('Waiting for Wi-Fi, 3 photos')).toBeVisible();
    await expectAccessible(page);
    await app.button(/^Backup queue/).click();
    await expect(app.text('Queued • Waiting for Wi-Fi')).toHaveCount(3);
    expect(mediaRequests).toEqual([]);

    await app.setNetwork('wifi');
    await expect(app.text(/^Done •/)).toHaveCount(3);
    await expectAccessible(page);
    await app.button('Close').click();
    await expect(app.text('3 of 3 backed up')).toBeVisible();
    expect(await storedFiles(target)).toEqual(STORED);
    for (const [index, bytes] of Object.values(CAMERA).entries()) {
        expect(bytes.equals(await readFile(join(target, STORED[index]!)))).toBe(true);
    }

    mediaRequests.length = 0;
    await app.button('Back up now').click();
    await expect(app.text('Nothing new to back up')).toBeVisible();
    await page.reload();
    await page.getByTestId(`device-${stack.deviceId}`).click();
    await app.goToTab('Settings');
    await app.button('Backup').click();
    await pick(app, 'Add a folder', camera);
    await expect(app.text('3 of 3 backed up')).toBeVisible();
    expect(mediaRequests).toEqual([]);
});

test('a laptop that cannot tell its network offers "Send now", and a check resends what the device lost', async ({
    app,
    stack,
}) => {
    await app.setNetwork('unknown');
    await app.openDevice(stack, 'Settings');
    await switchBackupOn(app);
    await expect(app.text('Cannot tell if this is Wi-Fi, 3 photos')).toBeVisible();
    await app.button('Send now').click();
    await expect(app.text('3 of 3 backed up')).toBeVisible();

    await app.setNetwork('wifi');
    await rm(join(stack.share, 'Photos/Backup/a.jpg'));
    await app.button('Check backup').click();
    await expect(app.text('Resend 1 missing item?')).toBeVisible();
    await app.button('Resend').click();
    await expect.poll(() => storedFiles(join(stack.share, 'Photos/Backup'))).toEqual(STORED);
});

test('picked photos go to the chosen folder, a cancelled one does not, and a repeat is skipped', async ({
    app,
    page,
    stack,
}) => {
    await writeTree(stack.share, { 'Trip/a.jpg': 'another photo' });
    await app.setNetwork('cellular');
    await app.openDevice(stack, 'Settings');
    await app.button('Upload').click();
    await app.button(/^Target folder/).click();
    await app.button(/^Trip/).click();
    await app.button('Choose this folder').click();
    await pick(app, 'Choose photos', [join(camera, 'a.jpg'), join(camera, 'raw/c.dng')]);
    await app.button('Cancel c.dng').click();
    await expectAccessible(page);
    await app.button('Use mobile data').click();
    await app.button('Send').click();
    await expect(app.text('Done • 300 KB • Stored as a_1.jpg')).toBeVisible();
    expect(await storedFiles(stack.share)).toEqual(['Trip/a.jpg', 'Trip/a_1.jpg']);

    await pick(app, 'Choose album', camera);
    await expect(app.text('Waiting for Wi-Fi, 3 photos')).toBeVisible();
    await app.setNetwork('wifi');
    await expect(app.text('1 skipped • 3 done')).toBeVisible();
    await expect(app.text('Skipped • Already on the device as a_1.jpg')).toBeVisible();
});
