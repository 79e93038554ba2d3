import { call } from '../support/stack.ts';
import { expect, expectAccessible, test } from './fixtures.ts';

test('Acceptance 1: registering on a fresh install lands on Devices with the empty state', async ({
    page,
    app,
    stack,
}) => {
    await page.goto(stack.url);
    await app.fillIn({ 'E-mail': 'Owner@example.org' });
    await expectAccessible(page);
    await app.button('Create account').click();
    await app.fillIn({ 'Confirm password': 'long enough 1', Password: 'long enough 1' });
    await app.button('Create account').click();
    await expect(app.text('Accept the terms to create an account')).toBeVisible();
    await expectAccessible(page);

    await app.button('Read the terms').click();
    await expect(app.text('No warranty')).toBeVisible();
    await expectAccessible(page);
    await app.button('Back').click();
    await page.getByRole('checkbox').press('Space');
    await app.button('Create account').click();
    await expect(app.text('Account already exists')).toBeVisible();

    await app.fillIn({ 'E-mail': 'new@example.org' });
    await app.button('Create account').click();
    await expect(app.text('No devices linked yet')).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await expect(app.button('Add device')).toBeVisible();
});

test('an unreachable server shows a toast and keeps the form filled', async ({ page, app, stack }) => {
    await page.goto(stack.url);
    await app.fillIn({ 'E-mail': stack.account.email, Password: stack.account.password });
    await stack.gateway.stop();
    await app.field('Password').press('Enter');
    await expect(app.text('Server unreachable. Trying again…')).toBeVisible();
    await app.button('Cancel').click();
    await expect(app.field('Password')).toHaveValue(stack.account.password);

    await stack.gateway.start();
    await app.button('Sign in').click();
    await expect(app.text('Home NAS')).toBeVisible();
});

test('a server that takes over 15 s shows a toast, keeps the form, and is tried again', async ({
    page,
    app,
    stack,
}) => {
    await page.goto(stack.url);
    await app.fillIn({ 'E-mail': stack.account.email, Password: stack.account.password });
    await page.route('**/auth/login', () => undefined);
    await app.button('Sign in').click();
    await expect(app.text('Server unreachable. Trying again…')).toBeVisible();
    await expect(app.field('Password')).toHaveValue(stack.account.password);

    await page.unrouteAll();
    await expect(app.text('Home NAS')).toBeVisible();
});

test('a 401 inside a device returns to Sign in with the address filled in', async ({ app, stack }) => {
    const { email, password } = stack.account;
    await app.openDevice(stack, 'Settings');
    await expect(app.text('Home NAS')).toBeVisible();
    await call(`${stack.url}/auth/logout`, { json: { email, password } });
    await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(app.text('Your sign-in has ended. Sign in again.')).toBeVisible();
    await expect(app.field('E-mail')).toHaveValue(email);
});

test('signing out works with no connection, and lasts', async ({ page, app, stack }) => {
    await app.signIn(stack);
    await app.button('Settings').click();
    await app.setNetwork('offline');
    await app.button('Sign out').click();
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(app.button('Sign in')).toBeVisible();

    await app.setNetwork('wifi');
    await page.reload();
    await expect(app.button('Sign in')).toBeVisible();
});
