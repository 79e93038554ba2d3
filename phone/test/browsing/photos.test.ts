import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { photosOn, untilIndexed } from '../../../e2e/support/photoDays.ts';
import { launchApp, goToTab, openDevice, press, quitApp, startStack, switchNetwork, type Stack } from '../support/app';

const VIEWPORT = { width: 390, height: 600 };
let stack: Stack;

beforeAll(async () => {
    stack = await startStack({ files: await photosOn({ '2024-01-30': 3, '2024-01-20': 50, '2024-01-12': 2 }) });
    await untilIndexed(stack);
});
afterAll(() => stack.close());
beforeEach(async () => {
    await openDevice(stack, { tab: 'Photos' });
    await screen.findByLabelText('Photo 2024-01-30 3.jpg');
});
afterEach(() => jest.useRealTimers());

/** Picks a day, and answers the list's request to scroll as a native scroll view would. */
async function pickDay(name: string) {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    const grid = screen.getByTestId('photo-grid');
    await fireEvent(grid, 'layout', { nativeEvent: { layout: VIEWPORT } });
    await fireEvent(grid, 'contentSizeChange', VIEWPORT.width, 3100);
    await press(name);
    const contentOffset = { x: 0, y: scrollToOffset.mock.lastCall[0].offset };
    const contentSize = { ...VIEWPORT, height: 3100 };
    await fireEvent.scroll(grid, { nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT } });
}

test('Acceptance 11: a date on the calendar scrolls the grid to that day’s group', async () => {
    expect(screen.queryByText('Friday, 12 January 2024')).toBeNull();
    expect(screen.getByLabelText('Sat 13 January 2024, 0 photos')).toBeDisabled();
    await pickDay('Fri 12 January 2024, 2 photos');
    expect(await screen.findByText('Friday, 12 January 2024')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo 2024-01-12 1.jpg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fri 12 January 2024, 2 photos, shown')).toBeOnTheScreen();
});

test('Acceptance 11: the slideshow advances every 4 s, and goes round to the first photo', async () => {
    await pickDay('Fri 12 January 2024, 2 photos');
    const { Slideshow } = require('@/lib/services/photos/slideshow');
    const run = jest.spyOn(Slideshow.prototype, 'run');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await fireEvent.press(screen.getByLabelText('Slideshow'));

    for (const name of ['2024-01-12 2', '2024-01-12 1', '2024-01-30 3']) {
        // The clock stands still while the next picture comes over the real network.
        while (!run.mock.contexts[0].store.getState().upcoming) await act(() => pause(20));
        await act(async () => jest.advanceTimersByTime(3999));
        expect(screen.getByLabelText(new RegExp(`^${name}.jpg, `))).toBeOnTheScreen();
        await act(async () => jest.advanceTimersByTime(1));
    }
});

test('B7: a photo opens at screen size under the time on its camera, and a swipe brings the next', async () => {
    await press('Photo 2024-01-30 1.jpg');
    const [{ uri }] = (await screen.findByLabelText('2024-01-30 1.jpg')).props.source;
    expect((await readFile(fileURLToPath(uri))).toString('hex', 0, 2)).toBe('ffd8');
    expect(screen.getByText('30 Jan 2024, 19:01')).toBeOnTheScreen();

    await screen.findByLabelText('2024-01-20 50.jpg', { includeHiddenElements: true });
    await act(async () =>
        fireGestureHandler(
            getByGestureTestId('viewer-pan'),
            [0, -100, -200].map((translationX) => ({ translationX })),
        ),
    );
    expect(await screen.findByText('20 Jan 2024, 19:50')).toBeOnTheScreen();
});

test('a zoom waits for Wi-Fi before it fetches the original', async () => {
    await switchNetwork('cellular');
    const fetchToCache = jest.spyOn(require('@/lib/services/cache/streamCache'), 'fetchToCache');
    await press('Photo 2024-01-30 1.jpg');
    await screen.findByLabelText('2024-01-30 1.jpg');
    await act(async () => fireGestureHandler(getByGestureTestId('viewer-double-tap')));
    expect(new Set(fetchToCache.mock.calls.map(([, { variant }]) => variant))).toEqual(new Set(['screen']));
    await switchNetwork('wifi');
    expect(await screen.findByLabelText('2024-01-30 1.jpg, original')).toBeOnTheScreen();
});

test('after a cold start offline, the grid shows the photos that it knew', async () => {
    await quitApp();
    await switchNetwork('offline');
    await launchApp();
    await fireEvent.press(await screen.findByTestId(`device-${stack.deviceId}`));
    await goToTab('Photos');
    expect(await screen.findByLabelText('Photo 2024-01-30 3.jpg')).toBeOnTheScreen();
    expect(screen.getByText('Offline, showing cached list')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Slideshow')).toBeDisabled());
});
