import { screen, waitFor } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Paths } from './mocks/expo-file-system';
import { willPick } from './mocks/expo-image-picker';
import { launchApp, PHONE, press, quitApp, startStack, TABLET, type Stack } from './support/app';

const PICTURE = path.join(__dirname, '../assets/icon.png');

let stack: Stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack.close());

// The picture is hidden from screen readers, and each screen of the stack draws its own.
const pictures = () => screen.queryAllByTestId('background-picture', { includeHiddenElements: true });

async function chooseBackground(): Promise<string> {
    await launchApp({ signedInTo: stack, size: TABLET });
    await press('Settings');
    willPick({ uri: pathToFileURL(PICTURE).href, width: 1024, height: 1024 });
    await press('Choose picture');
    await waitFor(() => expect(pictures().length).toBeGreaterThan(0));
    return pictures()[0].props.source[0].uri;
}

test.each([
    ['a tablet', true, TABLET],
    ['a tablet of exactly 600 dp', true, { width: 960, height: 600 }],
    ['a phone', false, PHONE],
    ['a wide screen of 599 dp', false, { width: 960, height: 599 }],
])('Acceptance 12: with a chosen background, %s shows it: %s', async (_screen, isShown, size) => {
    await chooseBackground();
    await quitApp();
    await launchApp({ size });
    await press('Settings');
    await screen.findByText('Status');

    expect(pictures().length > 0).toBe(isShown);
    expect(screen.queryByText('Background picture') !== null).toBe(isShown);
});

test('the background is a copy in the app’s own files, which goes when it is removed', async () => {
    const uri = await chooseBackground();
    expect(uri).toContain(Paths.document.uri);
    expect(readFileSync(fileURLToPath(uri)).equals(readFileSync(PICTURE))).toBe(true);

    await press('Remove picture');
    expect(pictures().length).toBe(0);
    await waitFor(() => expect(existsSync(fileURLToPath(uri))).toBe(false));
});
