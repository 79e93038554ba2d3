import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSong, generateVideo } from '../../../e2e/support/generateMedia.ts';
import { lockScreen, setAudioModeAsync } from '../mocks/expo-audio';
import {
    chooseFromMenu,
    goToTab,
    moveApp,
    openDevice,
    press,
    startStack,
    switchNetwork,
    type Stack,
} from '../support/app';

let stack: Stack;

beforeAll(async () => {
    const notes = Array.from({ length: 2100 }, (_, number) => [`Many/note ${number}.txt`, '']);
    stack = await startStack({ files: Object.fromEntries(notes) });
    const at = (name: string) => join(stack.share, name);
    await generateSong(at('1.mp3'), {
        seconds: 2,
        cover: 'teal',
        tags: { title: 'One', artist: 'Band', album: 'Hits' },
    });
    await generateSong(at('2.mp3'), { seconds: 2, tags: { title: 'Two' } });
    await writeFile(at('3.mp3'), 'no sound in here');
    await generateSong(at('4.wma'), { seconds: 2, tags: { title: 'Four' } });
    await generateVideo(at('clip.mp4'), { seconds: 1 });
    await copyFile(at('1.mp3'), at('Many/a.mp3'));
    await copyFile(at('2.mp3'), at('Many/z.mp3'));
});
afterAll(() => stack.close());

const playlist = () => lockScreen.owner!;
const tap = async (name: string) => fireEvent.press(await screen.findByText(name));
const happen = (event: () => unknown) => act(async () => void (await event()));

function untilHeard(title: string, uri = /./) {
    return waitFor(() => {
        expect(playlist().metadata?.title).toBe(title);
        expect(playlist().audibleUri).toMatch(uri);
    });
}

async function playFirstSong(network: 'wifi' | 'cellular') {
    await openDevice(stack);
    await switchNetwork(network);
    await tap('1.mp3');
    await untilHeard('One');
}

test('Acceptance 6: a tapped MP3 plays, set up to go on with the screen locked', async () => {
    await playFirstSong('wifi');
    expect(playlist().audibleUri).toMatch(/^http.*\.mp3$/);
    expect(playlist().audibleUri).not.toContain(stack.account.sessionToken);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
        shouldPlayInBackground: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMixPersistent',
    });
    expect(playlist().lockScreenOptions).toMatchObject({ showNextTrack: true, showPreviousTrack: true });
    const artworkUrl = expect.stringMatching(/^file:/);
    await waitFor(() =>
        expect(playlist().metadata).toEqual({ title: 'One', artist: 'Band', albumTitle: 'Hits', artworkUrl }),
    );

    await moveApp('background');
    await happen(() => playlist().playToEnd());
    await untilHeard('Two');
});

test('S5: the lock screen moves through the folder, past a damaged song, to a converted one', async () => {
    await playFirstSong('cellular');
    await moveApp('background');
    await happen(() => playlist().pressOnLockScreen('next'));
    await untilHeard('Two');
    await happen(() => playlist().pressOnLockScreen('next'));
    await screen.findByText(/^3\.mp3: .*damaged/);
    await untilHeard('Four', /\.m3u8$/);

    await happen(() => playlist().playFor(20));
    await happen(() => playlist().pressOnLockScreen('next'));
    await untilHeard('Four');
    expect(playlist().currentTime).toBe(20);

    await happen(() => playlist().pressOnLockScreen('previous'));
    await untilHeard('Four');
    expect(playlist().currentTime).toBe(0);
    await happen(() => playlist().pressOnLockScreen('previous'));
    await untilHeard('Two');
});

test('after the last song nothing plays on, and Play starts it again', async () => {
    await openDevice(stack);
    await tap('4.wma');
    await untilHeard('Four', /\.m3u8$/);
    await happen(() => playlist().playToEnd());
    await waitFor(() => expect(playlist().currentStatus).toMatchObject({ playing: false, isLoaded: true }));
    await happen(() => playlist().play());
    await untilHeard('Four');
});

test('S4: leaving Wi-Fi, then losing the device, goes on from the same place with no tap', async () => {
    await openDevice(stack);
    require('@/lib/services/settings').changeSettings({ cacheLimitMb: 0 });
    await tap('2.mp3');
    await untilHeard('Two', /\.mp3$/);
    await happen(() => playlist().playFor(25));
    await switchNetwork('cellular');
    await untilHeard('Two', /medium.*\.m3u8$/);
    expect(playlist().currentTime).toBe(25);
    await screen.findByText('Mobile data • Medium');

    await happen(() => playlist().playFor(5));
    await stack.agent.stop();
    await happen(() => playlist().fail());
    await screen.findAllByText('Device unreachable. Playback will go on by itself.');
    await stack.agent.start();
    await untilHeard('Two');
    expect(playlist().currentTime).toBe(30);
    expect(lockScreen.interruptions).toBe(0);
});

test('a call and a video pause the music, and signing out ends it', async () => {
    await playFirstSong('cellular');
    await press('Close');
    await happen(() => playlist().pause());
    await within(screen.getByTestId('mini-player')).findByRole('button', { name: 'Play' });
    await happen(() => playlist().play());
    await within(screen.getByTestId('mini-player')).findByRole('button', { name: 'Pause' });

    await tap('clip.mp4');
    await waitFor(() => expect(playlist().audibleUri).toBeNull());
    await press('Close');
    await press('Play');
    await untilHeard('One');

    const last = playlist();
    await happen(() => require('@/lib/services/session').endSession());
    expect([lockScreen.owner, last.isReleased]).toEqual([null, true]);
});

test('the queue reaches a song that is pages further into its folder', async () => {
    await openDevice(stack);
    await tap('Many');
    await tap('a.mp3');
    await untilHeard('One');
    await happen(() => playlist().playToEnd());
    await untilHeard('Two');
});

test('with no connection, a saved song is followed by the other saved ones', async () => {
    await openDevice(stack);
    for (const name of [/^1\.mp3/, /^2\.mp3/]) await chooseFromMenu(name, 'Save offline');
    const { savedStore } = require('@/lib/services/saved/savedFiles');
    await waitFor(() => expect(savedStore.getState().files.map(({ state }) => state)).toEqual(['done', 'done']));
    await switchNetwork('offline');
    await goToTab('Saved');
    await tap('1.mp3');
    await untilHeard('1', /^file:/);
    await press('Next');
    await untilHeard('2', /^file:/);
});
