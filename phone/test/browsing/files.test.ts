import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { writeTree } from '../../../e2e/support/folders.ts';
import {
    answerDialog,
    chooseFromMenu,
    launchApp,
    menuOf,
    openDevice,
    press,
    quitApp,
    startStack,
    switchNetwork,
    type Stack,
} from '../support/app';

const CACHED = 'Offline, showing cached list';
const backListeners = jest.spyOn(BackHandler, 'addEventListener');
let stack: Stack;

beforeAll(async () => (stack = await startStack()));
afterAll(() => stack.close());

async function pullToRefresh() {
    const { reload } = screen.getByTestId('entry-list').props.refreshControl.props;
    await act(() => reload());
}

test('Acceptance 3: an empty share says so', async () => {
    await openDevice(stack);
    expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
});

describe('a share with files', () => {
    beforeEach(async () => {
        backListeners.mockClear();
        await writeTree(stack.share, { 'a.pdf': 'first', 'Work/plan.txt': 'second' });
        await openDevice(stack);
        await screen.findByText('a.pdf');
    });

    test('Acceptance 4: a bad name is refused, and a good one shows after a refresh', async () => {
        await chooseFromMenu(/^a\.pdf, /, 'Rename');
        await answerDialog('Rename', 'b?.pdf');
        expect(await answerDialog('Rename', 'b.pdf')).toContain('A name cannot contain');
        await screen.findByText('b.pdf');

        await writeFile(join(stack.share, 'copied in.txt'), '');
        await pullToRefresh();
        expect(screen.getByText('copied in.txt')).toBeOnTheScreen();
        expect(screen.getByText('b.pdf')).toBeOnTheScreen();
        expect(screen.queryByText('a.pdf')).toBeNull();
    });

    test('Acceptance 5: a confirmed delete removes the file, and a refresh agrees', async () => {
        await chooseFromMenu(/^Work, /, 'Delete');
        expect(await answerDialog('Cancel')).toContain('everything in it');
        await chooseFromMenu(/^a\.pdf, /, 'Delete');
        await answerDialog('Delete');
        await waitFor(() => expect(screen.queryAllByText('a.pdf').length).toBe(0));

        await pullToRefresh();
        expect(screen.queryByText('a.pdf')).toBeNull();
        expect(await readdir(stack.share)).not.toContain('a.pdf');
        expect(await readdir(stack.share)).toContain('Work');
    });

    test('the system’s back button goes up a folder', async () => {
        await press(/^Work, /);
        await screen.findByText('plan.txt');
        await act(async () => backListeners.mock.calls.findLast(([, listener]) => listener()));
        expect(await screen.findByText('a.pdf')).toBeOnTheScreen();
        expect(screen.queryByText('plan.txt')).toBeNull();
    });

    test('B5: a folder that is gone does not read as empty', async () => {
        await rm(join(stack.share, 'Work'), { recursive: true });
        await press(/^Work, /);
        expect(await screen.findByText(/no longer on the device/)).toBeOnTheScreen();
        expect(screen.queryByText('This folder is empty')).toBeNull();
    });

    test('a stopped agent shows "Device unreachable" with Retry', async () => {
        await act(() => stack.agent.stop());
        await press(/^Work, /);
        expect(await screen.findByText('Device unreachable')).toBeOnTheScreen();
        const retry = screen.getByRole('button', { name: 'Retry' });
        await act(() => stack.agent.start());
        await fireEvent.press(retry);
        expect(await screen.findByText('plan.txt')).toBeOnTheScreen();
    });

    test('a cold start offline shows the cached list with its actions disabled, and recovers by itself', async () => {
        await quitApp();
        await switchNetwork('offline');
        await launchApp();
        await fireEvent.press(await screen.findByTestId(`device-${stack.deviceId}`));
        expect((await menuOf(/^a\.pdf, /)).props.actions.map(({ disabled }) => disabled)).toEqual([
            true,
            true,
            true,
            true,
        ]);
        expect(screen.getByText(CACHED)).toBeOnTheScreen();
        await press(/^Work, /);
        expect(await screen.findByText('No connection')).toBeOnTheScreen();

        await switchNetwork('cellular');
        expect(await screen.findByText('plan.txt')).toBeOnTheScreen();
        expect(screen.queryByText(CACHED)).toBeNull();
    });

    test('B10: a cold start with the gateway down keeps the sign-in and shows the cached list', async () => {
        await quitApp();
        await stack.gateway.stop();
        await launchApp();
        await fireEvent.press(await screen.findByTestId(`device-${stack.deviceId}`));
        expect(await screen.findByText('a.pdf')).toBeOnTheScreen();
        expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
        expect(screen.getByText(CACHED)).toBeOnTheScreen();
    });
});
