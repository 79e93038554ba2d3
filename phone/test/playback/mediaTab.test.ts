import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';
import { generateSong } from '../../../e2e/support/generateMedia.ts';
import { makeTempFolder, removeFolder } from '../../../e2e/support/stack.ts';
import { lockScreen } from '../mocks/expo-audio';
import { openDevice, press, startStack, type Stack } from '../support/app';

let share: string;
let stack: Stack;

beforeAll(async () => {
    share = await makeTempFolder();
    for (const [name, title, track] of [
        ['a.mp3', 'Closer', '2'],
        ['b.mp3', 'Opener', '1'],
    ]) {
        await generateSong(join(share, name), { seconds: 1, tags: { title, track, artist: 'Band', album: 'Hits' } });
    }
});
afterEach(() => stack.close());
afterAll(() => removeFolder(share));

test('Acceptance 10: firmware below the minimum shows the update note', async () => {
    stack = await startStack({ agentArgs: ['--firmware', '0.0.9'] });
    await openDevice(stack, { tab: 'Media' });
    await screen.findByText('Update device firmware to use the media library');
    expect(screen.queryByRole('radio', { name: 'Music' })).toBeNull();
});

test('an album plays in the order of its tracks', async () => {
    stack = await startStack({ share });
    await openDevice(stack, { tab: 'Media' });
    await fireEvent.press(await screen.findByText('1 album • 2 songs'));
    await fireEvent.press(await screen.findByText('Hits'));
    await press('Play all');
    expect(lockScreen.owner?.metadata?.title).toBe('Opener');
    await press('Next');
    await waitFor(() => expect(lockScreen.owner?.metadata?.title).toBe('Closer'));
});
