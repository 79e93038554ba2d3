import { startStandIn } from '../standIn/standIn.ts';
import { expect, expectAccessible, test } from './fixtures.ts';

test('Acceptance 9: 950 of 1000 GB shows 95.0 % in the warning colour of either theme', async ({ page, app }) => {
    const standIn = await startStandIn();
    try {
        await standIn.reportStatus({
            volumes: [{ name: 'Volume 1', usedBytes: 950e9, totalBytes: 1000e9, health: 'failed' }],
        });
        await app.openDevice(standIn, 'Settings');
        await app.button('Status').click();
        for (const [colorScheme, warning] of [
            ['light', 'rgb(163, 82, 0)'],
            ['dark', 'rgb(255, 179, 64)'],
        ] as const) {
            await page.emulateMedia({ colorScheme });
            await expect(app.text('95.0 %')).toHaveCSS('color', warning);
            await expect(page.getByRole('progressbar').locator('div')).toHaveCSS('background-color', warning);
        }
        await expect(app.text('A disk has failed')).toBeVisible();
        await expectAccessible(page);
    } finally {
        await standIn.close();
    }
});

test('on the smallest phone, Settings leads from Devices to the real device’s Status', async ({ page, app, stack }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.signIn(stack);
    await app.button('Settings').click();
    await expect(app.button('Sign out')).toBeVisible();
    await expectAccessible(page);
    await app.button('Status').click();
    await expect(app.text(/^\d+\.\d %$/).first()).toBeVisible();
    await expect(app.text(stack.deviceId)).toBeVisible();
    await expectAccessible(page);

    await stack.agent.stop();
    await app.button('Check again').click();
    await expect(app.text('Device unreachable')).toBeVisible();
    await expect(app.button('Retry')).toBeVisible();
    await app.button('Back').click();
    await app.button('Devices').click();
    await expect(app.button('Add device')).toBeVisible();
});
