import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { generateVideo } from '../../../e2e/support/generateMedia.ts';
import { videoPlayers } from '../mocks/expo-video';
import { moveApp, openDevice, press, quitApp, startStack, type Stack } from '../support/app';
import { canOpen, decoder } from './fakeMedia';

let stack: Stack;

beforeAll(async () => {
    stack = await startStack();
    await generateVideo(join(stack.share, 'film.mp4'), { seconds: 1, kbitPerSec: 8000 });
    await generateVideo(join(stack.share, 'film.mkv'), { seconds: 1 });
});
afterAll(() => stack.close());

const player = () => videoPlayers.at(-1)!;
const playFor = (seconds: number) => act(async () => player().playFor(seconds));

async function untilPlaying(source = {}) {
    await waitFor(() => expect(player()).toMatchObject({ playing: true, isReleased: false, source }));
}

async function open(name: string) {
    await fireEvent.press(await screen.findByText(name));
    await untilPlaying();
}

test('a video resumes where it was left, also after a restart, until it has been seen to the end', async () => {
    await openDevice(stack);
    await open('film.mp4');
    await playFor(12);
    await press('Forward 10 seconds');
    await press('Close');
    await waitFor(() => expect(player().isReleased).toBe(true));

    await quitApp();
    await openDevice(stack);
    await open('film.mp4');
    expect(player().currentTime).toBe(22);
    await playFor(60);
    await press('Close');
    await open('film.mp4');
    expect(player().currentTime).toBe(0);
});

test('S1: changing quality in the player keeps the position, and a seek keeps the source', async () => {
    await openDevice(stack);
    await open('film.mp4');
    await playFor(12);
    await press('Quality: Original');
    await press('Low', 'radio');
    await untilPlaying({ contentType: 'hls', uri: expect.stringContaining('/low/'), useCaching: false });
    expect(player().currentTime).toBe(12);

    const { source } = player();
    await fireEvent(screen.getByTestId('seek-slider', { includeHiddenElements: true }), 'slidingComplete', 0.8);
    expect(player().currentTime).toBe(48);
    expect(player().source).toBe(source);
});

test('S3: a ticket that dies mid-film is renewed, and the film goes on from the same position', async () => {
    await openDevice(stack);
    await open('film.mkv');
    await playFor(31);
    await stack.gateway.stop();
    await rm(join(stack.gateway.dataDir, 'ticket.key'));
    await stack.gateway.start();
    await stack.untilOnline();
    expect(await canOpen(player().source!.uri)).toBe(false);

    await act(async () => player().setStatus('error'));
    await untilPlaying();
    expect(player().currentTime).toBe(31);
});

test('S5: MKV is converted on iOS alone, and an original that the decoder refuses on both', async () => {
    await openDevice(stack);
    await open('film.mkv');
    expect(player().source?.contentType).toBe(Platform.OS === 'ios' ? 'hls' : 'progressive');
    await press('Close');

    decoder.refuses = (uri) => uri.endsWith('.mp4');
    await open('film.mp4');
    expect(player().source?.contentType).toBe('hls');
});

test('buffering shows, and does not go on to play in the background', async () => {
    await openDevice(stack);
    await open('film.mp4');
    await act(async () => player().setStatus('loading'));
    await screen.findByLabelText('Buffering');
    await moveApp('background');
    await screen.findByRole('button', { name: 'Play' });
});

test('Full screen turns a wide video sideways', async () => {
    await openDevice(stack);
    await open('film.mp4');
    await press('Full screen');
    let page = await screen.findByRole('button', { name: 'Exit full screen' });
    while (!page.props.screenOrientation) page = page.parent;
    expect(page.props.screenOrientation).toBe('landscape');
});
