import * as fc from 'fast-check';
import { send } from '@/lib/services/api/client';
import { Failure } from '@/lib/services/api/failure';
import { connectionStore } from '@/lib/services/connection';
import { Stream } from '@/lib/services/playback/stream';
import { settingsStore } from '@/lib/services/settings';

let mockNetwork = 'wifi';
jest.mock('@/lib/platform/network', () => ({ network: { current: async () => mockNetwork } }));
jest.mock('@/lib/services/api/client', () => ({ send: jest.fn(), urlOf: ({ route }) => route }));
jest.mock('@/lib/services/cache/streamCache', () => ({ localCopyOf: async () => null, holdInCache: () => () => {} }));

const SIZE = 900_000_000;
const FILM = { deviceId: 'D', path: '/film.mp4', name: 'film.mp4', size: SIZE };
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

function setNetwork(network) {
    mockNetwork = network;
    connectionStore.setState({ network });
    return pass();
}

/** A stream between a scripted device and a player that only records what it is told. */
async function start(network, traits = {}) {
    const device = { isDown: false, notConverted: undefined, conversion: 'ok', stopped: [], ...traits };
    jest.mocked(send).mockImplementation(async ({ route, method, params }) => {
        if (device.isDown) throw Failure.ofOutage('device_unreachable');
        if (method === 'DELETE') return device.stopped.push(route);
        if (route === '/status') return { data: { state: device.conversion } };
        const original = { url: '/original', kind: 'file', quality: 'original', size: SIZE, originalPlayable: true };
        if (params.quality === 'original' && params.accept !== 'none') return { data: original };
        if (device.notConverted) return { data: { ...original, notConverted: device.notConverted } };
        const quality = params.quality === 'low' ? 'low' : 'medium';
        return { data: { ...original, url: `/${quality}`, kind: 'hls', quality, statusUrl: '/status' } };
    });
    const player = {
        uri: null,
        loads: [],
        load: ({ uri }, { positionSec }) => player.loads.push([(player.uri = uri), positionSec]),
        standBy: () => (player.uri = null),
        play() {},
        pause() {},
        seekTo() {},
    };
    settingsStore.setState({ streamQuality: null });
    await setNetwork(network);
    const stream = new Stream(FILM, player);
    await pass();
    const state = () => stream.store.getState();
    const report = (activity, positionSec = state().positionSec) => {
        stream.onReport({ activity, positionSec, durationSec: 600 });
        return pass();
    };
    return { device, player, stream, state, report };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
});

test('S4: with no timers running, the reports of a player that stands by drive the retries', async () => {
    const { device, player, report, state } = await start('wifi');
    jest.clearAllTimers();
    await report('playing', 40);
    device.isDown = true;
    await report('broken');
    expect(state().phase).toBe('waiting');

    device.isDown = false;
    await pass(3);
    expect(player.uri).toBeNull();
    await report('playing', 3);
    expect(player.loads.at(-1)).toEqual(['/original', 40]);
});

test('an outage of many minutes ends in Retry, and no sound returns unasked', async () => {
    const { device, player, stream, state } = await start('wifi', { isDown: true });
    await pass(300);
    expect(state()).toMatchObject({
        phase: 'stopped',
        notice: { message: 'Device unreachable.', offer: { kind: 'retry' } },
    });
    device.isDown = false;
    await pass(60);
    expect(player.uri).toBeNull();
    stream.play();
    await pass();
    expect(player.uri).toBe('/original');
});

test('S4: a player that stalls without an error learns within seconds that the device is gone', async () => {
    const { device, report, state } = await start('metered');
    await report('playing', 40);
    device.isDown = true;
    await report('buffering');
    await pass(4);
    expect(state()).toMatchObject({ phase: 'waiting', positionSec: 40 });
});

test('leaving Wi-Fi with no word from the system still ends the original within seconds', async () => {
    const { player, report } = await start('wifi');
    await report('playing', 40);
    mockNetwork = 'metered';
    await pass(6);
    expect(player.loads.at(-1)).toEqual(['/medium', 40]);
});

test('three stalls in a minute offer a lower quality, and three seeks do not', async () => {
    const { stream, report, state } = await start('metered');
    async function waitThrice(cause) {
        for (let time = 0; time < 3; time++) {
            cause();
            await report('buffering');
            await pass(1);
            await report('playing');
        }
    }
    await waitThrice(() => stream.seekBy(30));
    expect(state().notice).toBeNull();
    await waitThrice(() => undefined);
    expect(state().notice?.offer).toEqual({ kind: 'quality', quality: 'low' });
    await pass(61);
    expect(state().notice).toBeNull();
});

test('a stream that never starts stops spinning, and its conversion is stopped', async () => {
    const { device, state } = await start('metered');
    await pass(45);
    expect(state()).toMatchObject({ phase: 'stopped', notice: { offer: { kind: 'quality', quality: 'low' } } });
    expect(device.stopped).toEqual(['/medium']);
});

test('a conversion that cannot keep up offers the original with its size, from the same position', async () => {
    const { device, player, stream, report, state } = await start('metered', { conversion: 'too_slow' });
    await report('playing', 6);
    await report('buffering');
    await pass(3);
    expect(state().notice?.offer).toEqual({ kind: 'original', size: SIZE });
    expect(player.uri).toBe('/medium');

    stream.playOriginal();
    await pass();
    expect(player.loads.at(-1)).toEqual(['/original', 6]);
    expect(device.stopped).toEqual(['/medium']);
});

test('a yes to the original on Wi-Fi is asked for again on mobile data', async () => {
    const { player, stream, state } = await start('wifi', { notConverted: 'ffmpeg_missing' });
    settingsStore.setState({ streamQuality: 'low' });
    await pass();
    stream.playOriginal();
    await pass();
    expect(player.uri).toBe('/original');
    await setNetwork('metered');
    expect([player.uri, state().notice?.offer?.kind]).toEqual([null, 'original']);
});

test('a file that breaks the player is tried again, then converted, then given up', async () => {
    const { player, report, state } = await start('wifi');
    while (player.uri) await report('broken');
    expect(player.loads.map(([uri]) => uri)).toEqual(['/original', '/original', '/medium']);
    expect(state()).toMatchObject({ phase: 'failed', notice: { message: expect.stringContaining('damaged') } });
});

test('whatever happens, the position holds, mobile data never carries the original, and no spinner lasts', async () => {
    const events = fc.constantFrom(
        'wifi',
        'metered',
        'unknown',
        'offline',
        'broken',
        'buffering',
        'playing',
        'flap',
        'wait',
    );
    const property = fc.asyncProperty(
        fc.array(events, { maxLength: 25, size: 'max' }),
        fc.boolean(),
        async (script, canConvert) => {
            const { device, player, stream, report, state } = await start(
                'wifi',
                canConvert ? {} : { notConverted: 'ffmpeg_missing' },
            );
            let positionSec = 0;
            try {
                for (const event of script) {
                    const loadsBefore = player.loads.length;
                    if (event === 'flap') device.isDown = !device.isDown;
                    else if (event === 'wait') await pass(7);
                    else if (event === 'playing') await (player.uri && report(event, (positionSec += 1)));
                    else if (event === 'broken' || event === 'buffering') await report(event, 0);
                    else await setNetwork(event);

                    if (mockNetwork === 'metered' || mockNetwork === 'unknown')
                        expect(player.uri).not.toBe('/original');
                    for (const [, startSec] of player.loads.slice(loadsBefore)) expect(startSec).toBe(positionSec);
                }
                await pass(50);
                expect(state()).not.toMatchObject({ phase: 'buffering', wantsPlay: true });
            } finally {
                stream.close();
            }
        },
    );
    await fc.assert(property, { numRuns: 60 });
});
