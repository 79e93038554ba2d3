import { join } from 'node:path';
import { listDevices, PROJECT_ROOT, register, startAgent } from '../support/stack.ts';
import { expect, expectAccessible, PHONE, TABLET, test } from './fixtures.ts';

test.use({ stackOptions: { files: { 'Papers/Tax/2024.txt': 'paid' } } });

test('Acceptance 2: an unsupported model gets a message that names the other app, and is not saved', async ({
    page,
    app,
    stack,
}) => {
    const account = await register(stack.url);
    const old = await startAgent({ ...stack, dataDir: join(stack.tempDir, 'old'), args: ['--model', 'linux-mips'] });
    try {
        await app.signIn({ ...stack, account });
        await app.button('Add device').click();
        await app.fillIn({ 'Device id': old.deviceId, 'Admin password': stack.adminPassword });
        await app.button('Add device').click();
        await expect(page.getByRole('alert')).toContainText('VLC');
        await expectAccessible(page);
        expect(await listDevices(stack.url, account)).toEqual([]);
    } finally {
        await old.stop();
    }

    await app.button('Back').click();
    await expect(app.text('Discard what you typed?')).toBeVisible();
    await app.button('Cancel').click();
    await app.fillIn({ 'Device id': stack.deviceId });
    await app.button('Add device').click();
    await expect(app.text('Home NAS')).toBeVisible();
});

test('Devices follows the device going and coming back, and its menu opens by long press or key', async ({
    page,
    app,
    stack,
}) => {
    await app.signIn(stack);
    await expect(app.text('Online')).toBeVisible();
    await expectAccessible(page);
    await stack.agent.stop();
    await expect(app.text(/^Offline • Last seen/)).toBeVisible();
    await stack.agent.start();
    await expect(app.text('Online')).toBeVisible();

    await app.button(/^Home NAS/).hover();
    await page.mouse.down();
    await expect(page.getByRole('menu')).toBeVisible();
    await page.mouse.up();
    await expect(page.getByRole('menuitem')).toHaveCount(4);
    await page.keyboard.press('Escape');

    await app.button(/^Home NAS/).press('ContextMenu');
    await expect(page.getByRole('menuitem', { name: 'Backup' })).toBeFocused();
    await expectAccessible(page);
    await page.keyboard.press('ArrowUp');
    await page.keyboard.press('Enter');
    await app.button('Unlink').click();
    await expect(app.text('No devices linked yet')).toBeVisible();
});

test('the launcher link opens Files after signing in, then silently, and explains an unknown id', async ({
    page,
    app,
    stack,
}) => {
    const link = `${stack.url}/?device=${stack.deviceId.toLowerCase()}`;
    await app.signIn({ ...stack, url: link });
    await expect(app.text('Papers')).toBeVisible();
    await page.goto(link);
    await expect(app.text('Papers')).toBeVisible();

    await page.goto(`${stack.url}/?device=aaaa-bbbb`);
    await expect(app.text('Device AAAA-BBBB is not linked to this account')).toBeVisible();
    await expectAccessible(page);
});

test('the browser’s Back and Forward walk the screens, but not past signing out', async ({ page, app, stack }) => {
    await app.openDevice(stack);
    await app.text('Papers').click();
    await app.text('Tax').click();
    await expect(app.text('2024.txt')).toBeVisible();
    await page.goBack();
    await expect(app.text('2024.txt')).toBeHidden();
    await page.goForward();
    await expect(app.text('2024.txt')).toBeVisible();

    await app.goToTab('Settings');
    await app.button('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(app.button('Sign in')).toBeVisible();
    await page.goBack();
    await expect(app.button('Sign in')).toBeVisible();
});

test('Acceptance 12: a tablet shows the chosen background, and a phone with the same settings does not', async ({
    page,
    app,
    stack,
}) => {
    const picture = page.getByTestId('background-picture').locator('img:visible');
    await page.setViewportSize(TABLET);
    await app.signIn(stack);
    await app.button('Settings').click();
    const choosing = page.waitForEvent('filechooser');
    await app.button('Choose picture').click();
    await (await choosing).setFiles(join(PROJECT_ROOT, 'phone/assets/icon.png'));
    await expect(picture).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await expect(picture).toHaveJSProperty('naturalWidth', 1024);

    await page.setViewportSize(PHONE);
    await app.button('Settings').click();
    await expect(app.button('Sign out')).toBeVisible();
    await expect(picture).toHaveCount(0);
    await expect(app.text('Background picture')).toHaveCount(0);
});
