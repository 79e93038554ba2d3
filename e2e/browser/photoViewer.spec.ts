import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { photo } from '../../agent/test/support/cameraFiles.ts';
import { generateVideo } from '../support/generateMedia.ts';
import { photosOn, untilIndexed } from '../support/photoDays.ts';
import { makeTempFolder, removeFolder, startStack, type Stack } from '../support/stack.ts';
import { expect, expectAccessible, PHONE, test } from './fixtures.ts';

const contentId = '6B7A4C1E-0F52-4D3A-9C11-2E8F5A7D9B30';
let stack: Stack;

test.beforeAll(async () => {
    const share = await makeTempFolder();
    const clip = (name: string, tag: string) =>
        generateVideo(join(share, name), {
            seconds: 2,
            width: 64,
            height: 48,
            args: ['-metadata', tag, '-movflags', 'use_metadata_tags'],
        });
    await clip('live.mov', `com.apple.quicktime.content.identifier=${contentId}`);
    await clip('clip.mov', 'creation_time=2023-06-01T12:00:00Z');
    const files = {
        'live.jpg': photo({ time: '2020:01:01 12:00:00', contentId }),
        'damaged.jpg': 'not a picture',
        ...(await photosOn({ '2024-01-12': 3, '2023-12-01': 1 })),
    };
    stack = await startStack({ share, files });
    await untilIndexed(stack);
});
test.afterAll(() => stack.close().then(() => removeFolder(stack.share)));

const picture = (page: Page, name: string) => page.getByRole('img', { name, exact: true });
const widthOf = async (page: Page, name: string) => Math.round((await picture(page, name).boundingBox())!.width);

function recordRequests(page: Page, pattern: RegExp): string[] {
    const urls: string[] = [];
    page.on('request', (request) => pattern.test(request.url()) && urls.push(request.url()));
    return urls;
}

/** Moves each finger in a straight line. */
async function touch(page: Page, ...fingers: [fromX: number, fromY: number, toX: number, toY: number][]) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
        const between = (from: number, to: number) => from + ((to - from) * step) / 10;
        const touchPoints = fingers.map(([x, y, toX, toY], id) => ({ id, x: between(x, toX), y: between(y, toY) }));
        await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a photo opens from its folder, pages by swipe, key and button, and costs nothing the second time', async ({
    app,
    page,
}) => {
    const fetched = recordRequests(page, /size=screen|files\/content/);
    await app.openDevice(stack);
    await app.button(/^Camera, /).click();
    await app.button(/^2024-01-12 1.jpg/).click();
    await expect(picture(page, '2024-01-12 1.jpg')).toHaveJSProperty('naturalWidth', 64);
    await expectAccessible(page);

    await touch(page, [330, 250, 60, 250]);
    await expect(picture(page, '2024-01-12 2.jpg')).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('ArrowRight');
    await expect(picture(page, '2024-01-12 3.jpg')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Next')).toBeHidden();
    await app.button('Previous').click();
    await app.button('Info').click();
    await expect(page.getByRole('dialog')).toContainText(/12 Jan 2024, 19:02.*64 × 48.*\/Camera/);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(app.text('Dimensions')).toBeHidden();
    await touch(page, [200, 200, 200, 600]);

    const count = fetched.length;
    await app.button(/^2024-01-12 2.jpg/).click();
    await expect(picture(page, '2024-01-12 2.jpg')).toHaveJSProperty('naturalWidth', 64);
    expect(fetched).toHaveLength(count);
    expect(fetched.join()).not.toContain('files/content');
});

test('zooming fetches the original on Wi-Fi, and on mobile data only on request', async ({ app, page }) => {
    const originals = recordRequests(page, /files\/content/);
    await app.setNetwork('cellular');
    await app.openDevice(stack, 'Photos');
    await app.button('Photo 2024-01-12 3.jpg').click();
    await expect(picture(page, '2024-01-12 3.jpg')).toBeVisible();
    await page.mouse.dblclick(200, 400);
    await expect.poll(() => widthOf(page, '2024-01-12 3.jpg')).toBe(PHONE.width * 2.5);
    expect(originals).toEqual([]);
    await app.button('More').click();
    await page.getByRole('menuitem', { name: 'Load original' }).click();
    const placeOf = async (name: string) =>
        Object.values((await picture(page, name).boundingBox())!).map((side) => side.toFixed(1));
    expect(await placeOf('2024-01-12 3.jpg, original')).toEqual(await placeOf('2024-01-12 3.jpg'));

    await app.button('Next').click();
    await expect(picture(page, '2024-01-12 2.jpg')).toBeInViewport({ ratio: 1 });
    await app.setNetwork('wifi');
    await touch(page, [170, 380, 110, 150], [220, 460, 280, 690]);
    await expect.poll(() => widthOf(page, '2024-01-12 2.jpg')).toBeGreaterThan(PHONE.width * 2);
    await expect(picture(page, '2024-01-12 2.jpg, original')).toBeVisible();
    expect(originals).toHaveLength(2);
});

test('paging crosses months, and a video loads nothing until it is played', async ({ app, page }) => {
    const streams = recordRequests(page, /playback|stream|files\/content/);
    await app.openDevice(stack, 'Photos');
    await app.button('Photo 2024-01-12 1.jpg').click();
    await app.button('Next').click();
    await expect(picture(page, '2023-12-01 1.jpg')).toBeInViewport();
    await app.button('Next').click();
    await expect(picture(page, 'clip.mov')).toBeInViewport();
    expect(streams).toEqual([]);
    await app.button('Play').click();
    await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
});

test('U9: a Live Photo is one item, and its motion plays over the still', async ({ app, page }) => {
    await app.openDevice(stack, 'Photos');
    await app.button('Sort, newest first').click();
    await expect(app.button(/^Video clip.mov/)).toBeVisible();
    await expect(app.button(/live\./)).toHaveCount(1);
    await app.button('Live Photo live.jpg').click();
    const moved = page.waitForFunction(() => document.querySelector('video')?.currentTime);
    await app.button('Live').click();
    await moved;
    await expect(page.locator('video')).toHaveCount(0);
    await expect(picture(page, 'live.jpg')).toBeVisible();
});

test('a photo that cannot be decoded offers "Open in"', async ({ app }) => {
    await app.openDevice(stack);
    await app.button(/^damaged.jpg/).click();
    await expect(app.button('Open in')).toBeVisible();
});

test('a slideshow passes over videos and damaged files, and goes on by itself after an outage', async ({
    app,
    page,
}) => {
    await app.openDevice(stack, 'Photos');
    await app.button('Slideshow').click();
    await app.button('Pause').click();
    await expect(picture(page, '2024-01-12 3.jpg')).toBeVisible();
    await expectAccessible(page);
    await app.button('Interval, 4 s').click();
    await page.getByRole('menu').getByText('2 seconds').click();

    await app.setNetwork('offline');
    await app.button('Play').click();
    await expect(app.text('No connection')).toBeVisible();
    const fetched = recordRequests(page, /size=screen/);
    await app.setNetwork('cellular');
    await picture(page, 'live.jpg').waitFor();
    expect(fetched.join()).not.toContain('clip.mov');
});
