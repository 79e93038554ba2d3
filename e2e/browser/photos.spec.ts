import { photosOn, untilIndexed } from '../support/photoDays.ts';
import { startStack, writeTree, type Stack } from '../support/stack.ts';
import { expect, expectAccessible, TABLET, test } from './fixtures.ts';
import type { WebApp } from './webApp.ts';

const MONTHLY = Array.from({ length: 24 }, (_, month) => [
    new Date(Date.UTC(2022, month, 20)).toISOString().slice(0, 10),
    9,
]);
let stack: Stack;

test.beforeAll(async () => {
    stack = await startStack({
        files: await photosOn({ ...Object.fromEntries(MONTHLY), '2022-06-03': 2, '2024-01-12': 3 }),
    });
    await untilIndexed(stack);
});
test.afterAll(() => stack.close());

const tile = (app: WebApp, name: string) => app.button(`Photo ${name}.jpg`);

async function expectAtTop(app: WebApp, heading: string) {
    const distance = async () => {
        const boxes = await Promise.all([
            app.text(heading).boundingBox(),
            app.page.getByTestId('photo-grid').boundingBox(),
        ]);
        return Math.abs(boxes[0]!.y - boxes[1]!.y);
    };
    await expect.poll(distance).toBeLessThan(24);
}

async function goToJune2022(app: WebApp) {
    await app.button(/choose a month$/).click();
    await app.button('Earlier year').click();
    await app.button('Earlier year').click();
    await app.button('Jun, 11 photos').click();
}

test('Acceptance 11: a date on the calendar scrolls to its group, loading no months between', async ({ app, page }) => {
    const starts: string[] = [];
    page.on('request', (request) => starts.push(new URL(request.url()).searchParams.get('from') ?? ''));
    await app.openDevice(stack, 'Photos');
    await goToJune2022(app);
    await expect(app.button(/^Sat 4 June 2022/)).toBeDisabled();
    await app.button('Fri 3 June 2022, 2 photos').click();
    await expectAtTop(app, 'Friday, 3 June 2022');
    await expect(tile(app, '2022-06-03 1').locator('img')).toBeInViewport();
    expect(starts).toContain('2022-06-30');
    expect(starts.filter((day) => day > '2022-10' && day < '2023-07')).toEqual([]);
    await expectAccessible(page);

    await tile(app, '2022-06-03 1').hover();
    await page.mouse.wheel(0, -800);
    await expect(tile(app, '2022-07-20 1')).toBeInViewport();
    await expect(app.button('July 2022, choose a month')).toBeVisible();
});

test('Acceptance 11: the slideshow advances every 4 s, with the next picture fetched ahead', async ({ app, page }) => {
    const slide = (name: string) => app.button(new RegExp(`^${name}.jpg, `));
    const fetched = (name: string) =>
        page.waitForResponse((response) => {
            const query = new URL(response.url()).searchParams;
            return query.get('size') === 'screen' && query.get('path') === `/Camera/${name}.jpg`;
        });
    await page.clock.install();
    await app.openDevice(stack, 'Photos');
    await expect(tile(app, '2024-01-12 3')).toBeVisible();
    await page.clock.pauseAt(Date.now() + 5000);

    const names = ['2024-01-12 3', '2024-01-12 2', '2024-01-12 1', '2023-12-20 9'];
    const fetches = names.map(fetched);
    await app.button('Slideshow').click();
    for (const [index, name] of names.entries()) {
        await expect(slide(name)).toBeVisible();
        await fetches[index + 1];
        await page.clock.runFor(3900);
        await expect(slide(name)).toBeVisible();
        await page.clock.runFor(100);
    }
});

test('the sort toggle starts from the oldest day', async ({ app }) => {
    await app.openDevice(stack, 'Photos');
    await app.button('Sort, newest first').click();
    await expectAtTop(app, 'Thursday, 20 January 2022');
    await expect(app.button(/^Photo /).first()).toHaveAccessibleName('Photo 2022-01-20 1.jpg');
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });
        test('B7: an evening shot keeps its day and its time', async ({ app }) => {
            await app.openDevice(stack, 'Photos');
            await expectAtTop(app, 'Friday, 12 January 2024');
            await expect(app.button('Fri 12 January 2024, 3 photos, shown')).toBeInViewport();
            await tile(app, '2024-01-12 1').click();
            await expect(app.text('12 Jan 2024, 19:01')).toBeVisible();
        });
    });
}

test('thumbnails that scrolled away are dropped, and failed ones come back', async ({ app, page }) => {
    await page.route(/thumbnail.*2022-06-20/, (route) => route.abort(), { times: 9 });
    const asked = page.waitForRequest(/thumbnail.*2023-11-20.1\./);
    await page.route(/thumbnail.*2023-11-20/, () => undefined);
    await app.openDevice(stack, 'Photos');
    await asked;

    const dropped = page.waitForEvent('requestfailed', (request) => request.url().includes('2023-11-20'));
    await goToJune2022(app);
    expect((await dropped).failure()?.errorText).toBe('net::ERR_ABORTED');
    await expect(tile(app, '2022-06-20 9').locator('img')).toBeVisible();
});

test('the grid keeps its place when photos arrive, the window changes or the viewer closes', async ({ app, page }) => {
    await app.openDevice(stack, 'Photos');
    await goToJune2022(app);
    await tile(app, '2022-06-20 9').click();
    await writeTree(stack.share, await photosOn({ '2022-06-25': 7 }));
    await expect.poll(async () => (await stack.request('/photos/days')).text()).toContain('2022-06-25');
    await app.button('Close').click();
    await expect(app.button('Sat 25 June 2022, 7 photos')).toBeEnabled();
    await expectAtTop(app, 'Monday, 20 June 2022');
    await expect(tile(app, '2022-06-20 9')).toBeInViewport();
    await page.setViewportSize(TABLET);
    await expect.poll(async () => (await tile(app, '2022-06-20 4').boundingBox())?.x).toBeGreaterThan(500);
    await expectAtTop(app, 'Monday, 20 June 2022');
});
