import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { photosOn } from '../support/photoDays.ts';
import { expect, expectAccessible, test } from './fixtures.ts';
import type { WebApp } from './webApp.ts';

const CACHED = 'Offline, showing cached list';
const ODD_NAME = '50% #1 + a&b.txt';
const files = {
    'a.pdf': 'first',
    'notes.txt': 'a longer second',
    'Work/Old/Résumé.txt': 'career',
    [`Work/${ODD_NAME}`]: 'odd',
    ...(await photosOn({ '2024-01-12': 1 })),
};

const row = (app: WebApp, name: string) => app.page.getByRole('button', { name: `${name}, ` });
const menuItem = (app: WebApp, name: string) => app.page.getByRole('menu').getByText(name, { exact: true });

async function choose(app: WebApp, name: string, action: string) {
    await row(app, name).click({ button: 'right' });
    await menuItem(app, action).click();
}

async function refresh(app: WebApp) {
    await app.button('Folder actions').click();
    const answer = app.page.waitForResponse(/\/files\?/);
    await menuItem(app, 'Refresh').click();
    return answer;
}

test('Acceptance 3: an empty share says so, and takes a new folder', async ({ app, stack }) => {
    await app.openDevice(stack);
    await expect(app.text('This folder is empty')).toBeVisible();

    await app.button('Folder actions').click();
    await menuItem(app, 'New folder').click();
    await app.fillIn({ Name: ' Trips ' });
    await app.button('Create').click();
    await expect(row(app, 'Trips')).toBeVisible();
    expect(await readdir(stack.share)).toContain('Trips');
});

test.describe('a share with files', () => {
    test.use({ stackOptions: { files } });
    test.beforeEach(({ app, stack }) => app.openDevice(stack));

    test('Acceptance 4: a bad or taken name is refused, and a good one is kept', async ({ app, page, stack }) => {
        await row(app, 'a.pdf').hover();
        await page.mouse.down();
        await expect(page.getByRole('menuitem')).toContainText(['Rename', 'Delete', 'Save offline', 'Open in']);
        await page.mouse.up();
        await menuItem(app, 'Rename').click();
        for (const [Name, refusal] of [
            ['b?.pdf', /cannot contain/],
            ['notes.txt', /already exists/],
        ] as const) {
            await app.fillIn({ Name });
            await app.button('Rename').click();
            await expect(app.text(refusal)).toBeVisible();
            await expect(app.field('Name')).toHaveValue(Name);
        }
        await app.fillIn({ Name: 'b.pdf' });
        await app.button('Rename').click();
        await expect(row(app, 'b.pdf')).toBeVisible();

        expect((await refresh(app)).status()).toBe(304);
        await expect(row(app, 'b.pdf')).toBeVisible();
        await expect(row(app, 'a.pdf')).toBeHidden();
        expect(await readdir(stack.share)).toContain('b.pdf');
    });

    test('Acceptance 5: a file is deleted after confirming, and a folder warns first', async ({ app, stack }) => {
        await choose(app, 'Work', 'Delete');
        await expect(app.text(/everything in it/)).toBeVisible();
        await app.button('Cancel').click();
        await choose(app, 'a.pdf', 'Delete');
        await app.button('Delete').click();
        await expect(row(app, 'a.pdf')).toBeHidden();

        await refresh(app);
        await expect(app.text('3 items')).toBeVisible();
        await expect(row(app, 'Work')).toBeVisible();
        expect(await readdir(stack.share)).not.toContain('a.pdf');
    });

    test('a delete that is retried after a lost reply spares a newer file of that name', async ({
        app,
        page,
        stack,
    }) => {
        await choose(app, 'a.pdf', 'Delete');
        await page.route(
            /a\.pdf/,
            async (route) => {
                await route.fetch();
                await writeFile(join(stack.share, 'a.pdf'), 'the newer one');
                await route.abort();
            },
            { times: 1 },
        );
        const retried = page.waitForResponse(/a\.pdf/);
        await app.button('Delete').click();
        expect((await retried).status()).toBe(204);
        await expect(row(app, 'a.pdf')).toContainText('13 B');
    });

    test('a folder is sorted, shown as a grid, and left by its breadcrumb', async ({ app, page }) => {
        await app.button('Sort').click();
        await menuItem(app, 'Largest first').click();
        const topOf = async (name: string) => (await row(app, name).boundingBox())?.y ?? NaN;
        await expect.poll(async () => (await topOf('a.pdf')) - (await topOf('notes.txt'))).toBeGreaterThan(0);
        await expectAccessible(page);

        await app.button('Show as grid').click();
        await expect.poll(async () => (await topOf('Work')) - (await topOf('Camera'))).toBe(0);
        await row(app, 'Work').click();
        await row(app, 'Old').click();
        await app.button('Work').click();
        await expect(row(app, ODD_NAME)).toBeVisible();
        await app.button('Back').click();
        await expect(row(app, 'a.pdf')).toBeVisible();
    });

    test('the folder picker walks into folders and makes one', async ({ app, page }) => {
        await app.button('Folder actions').click();
        await menuItem(app, 'Upload here').click();
        await app.button(/^Target folder/).click();
        await page.getByRole('dialog').getByText('Work').click();
        await app.button('New folder').click();
        await app.fillIn({ Name: 'Scans' });
        await app.button('Create').click();
        await expect(app.text('No folders here')).toBeVisible();
        await app.button('Choose this folder').click();
        await expect(app.text('/Work/Scans')).toBeVisible();
    });

    test('search finds names on the device, and saved files on the phone', async ({ app, page }) => {
        await app.button('Search').click();
        const field = page.getByRole('searchbox');
        await field.fill('r');
        await expect(app.text('Type at least 2 characters')).toBeVisible();
        await field.fill('% #1 + a&');
        await expect(app.text(`/Work/${ODD_NAME}`)).toBeVisible();
        await page.getByRole('radio', { name: 'Photos' }).click();
        await expect(app.text('No results')).toBeVisible();
        await page.getByRole('radio', { name: 'Documents' }).click();
        await field.fill(' RESUME ');
        await expect(app.text('/Work/Old/Résumé.txt')).toBeVisible();
        await expectAccessible(page);
        await choose(app, 'Résumé.txt', 'Save offline');

        await page.getByRole('radio', { name: 'Phone' }).click();
        await expect(app.text('/Work/Old/Résumé.txt')).toBeVisible();
        await app.setNetwork('offline');
        await field.fill('notes');
        await expect(app.text('No results')).toBeVisible();
        await field.fill('sume');
        await app.text('Résumé.txt').click();
        await expect(app.text('career')).toBeVisible();
    });

    test('B5: a folder that fails or is gone never reads as empty', async ({ app, page, stack }) => {
        await page.route(/path=.*Work/, (route) => route.fulfill({ status: 500 }));
        await row(app, 'Work').click();
        await expect(app.text('This could not be loaded')).toBeVisible();
        await expect(app.text('This folder is empty')).toBeHidden();
        await page.unrouteAll();
        await expect(row(app, 'Old')).toBeVisible();

        await rm(join(stack.share, 'Work'), { recursive: true });
        await refresh(app);
        await expect(app.text(/no longer on the device/)).toBeVisible();
        await expect(app.text('This folder is empty')).toBeHidden();
    });

    test('a stopped agent shows "Device unreachable" with Retry', async ({ app, stack }) => {
        await expect(row(app, 'Work')).toBeVisible();
        await stack.agent.stop();
        await row(app, 'Work').click();
        await expect(app.text('Device unreachable')).toBeVisible();
        await expect(app.button('Retry')).toBeVisible();
        await stack.agent.start();
        await expect(row(app, 'Old')).toBeVisible({ timeout: 60_000 });
    });

    test('offline, the cached list shows with its actions disabled, and recovers by itself', async ({
        app,
        page,
        stack,
    }) => {
        await expect(row(app, 'a.pdf')).toBeVisible();
        await app.setNetwork('offline');
        await expect(app.text(CACHED)).toBeVisible();
        await row(app, 'a.pdf').click({ button: 'right' });
        await expect(page.getByRole('menuitem', { disabled: true })).toHaveCount(4);
        await page.mouse.click(5, 5);
        await row(app, 'Work').click();
        await expect(app.text('No connection')).toBeVisible();
        await app.button('Back').click();

        await writeFile(join(stack.share, 'new.txt'), '');
        await app.setNetwork('cellular');
        await expect(row(app, 'new.txt')).toBeVisible();
        await expect(app.text(CACHED)).toBeHidden();
    });

    test('B10: a cold start with the gateway down keeps the sign-in and shows cached lists', async ({
        app,
        page,
        stack,
    }) => {
        await row(app, 'Camera').click();
        await expect(row(app, '2024-01-12 1.jpg').locator('img')).toBeVisible();
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await stack.gateway.stop();
        await page.reload();
        await page.getByTestId(`device-${stack.deviceId}`).click();
        await expect(row(app, 'a.pdf')).toBeVisible();
        await expect(app.text('Server unreachable')).toBeVisible();
        await expect(app.text(CACHED)).toBeVisible();
        await row(app, 'Camera').click();
        await expect(row(app, '2024-01-12 1.jpg').locator('img')).toBeVisible();
    });
});

test.describe('a long folder', () => {
    const folders = Array.from({ length: 450 }, (_, index) => [`Folder ${index + 1}/`, '']);
    test.use({ stackOptions: { files: Object.fromEntries(folders) } });

    test('scrolls past its first page, and keeps its place on the way back', async ({ app, page, stack }) => {
        await app.openDevice(stack);
        await row(app, 'Folder 1').hover();
        await expect(async () => {
            await page.mouse.wheel(0, 20_000);
            await expect(row(app, 'Folder 450')).toBeInViewport({ timeout: 500 });
        }).toPass();
        // The tap comes while the list is still moving.
        await row(app, 'Folder 448').evaluate((folder: HTMLElement) => {
            folder.scrollIntoView({ block: 'end' });
            requestAnimationFrame(() => folder.click());
        });
        await expect(app.text('This folder is empty')).toBeVisible();
        await app.button('Back').click();
        await expect(row(app, 'Folder 448')).toBeInViewport();
    });
});
