import fs from 'node:fs';
import { LIMITS } from '@nfa/common';
import { Platform } from 'react-native';
import { call, linkDevice, register, signIn } from '../../../e2e/support/stack.ts';
import { addShot, fileOfShot, library } from '../mocks/expo-media-library';
import { tray } from '../mocks/expo-notifications';
import { wire } from '../mocks/react-native-blob-util';
import NetInfo from '../mocks/@react-native-community/netinfo';
import { moveApp, quitApp, switchNetwork } from '../support/app';
import {
    bytesSent,
    deviceFiles,
    filesInAppFolders,
    film,
    holdRequests,
    home,
    onDevice,
    shareOneDevice,
    startPhone,
    stopTimers,
    until,
} from './phone';

shareOneDevice();

const link = (type: string, isConnectionExpensive: boolean) => ({
    type,
    isConnected: true,
    details: { isConnectionExpensive },
});
const libraryAssets = () => require('@/lib/platform/photoLibrary').photoLibrary.assets();

test('U8: after an hour with the device away, backup finishes without a tap and has used no attempt', async () => {
    for (const name of ['a.jpg', 'b.jpg']) addShot({ name, bytes: name });
    await home.stack.agent.stop();
    await home.stack.untilOnline(false);
    const phone = await startPhone();
    stopTimers();
    await phone.backUp();
    for (let seconds = 0; seconds < 3600; seconds += 30) {
        jest.advanceTimersByTime(30_000);
        await phone.backup.lane.whenAtRest();
    }
    expect(phone.status().line).toBe('Device unreachable, 2 photos');

    await home.stack.agent.start();
    jest.advanceTimersByTime(30_000);
    await until(() => expect(phone.status().phase).toBe('complete'));
    expect(phone.tasks()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
});

test('U8: a connection that iOS cuts because the app left the front uses no attempt', async () => {
    addShot({ name: 'a.jpg', bytes: 'cut by the system' });
    wire.halfWay = async () => {
        if (wire.requests.length > 1) return;
        await moveApp('background');
        await moveApp('active');
        throw new Error('The network connection was lost.');
    };
    const phone = await startPhone();
    await phone.switchOn();

    await until(() => expect(phone.tasks()).toMatchObject([{ state: 'done' }]));
    expect(phone.tasks()[0].attempts).toBe(Platform.OS === 'ios' ? 0 : 1);
});

test('U8: one bad file blocks no other, fails after three retries, and is tried again by the next run', async () => {
    addShot({ name: 'good.jpg', bytes: 'good' });
    const bad = fileOfShot(addShot({ name: 'bad.jpg', bytes: 'bad' }));
    fs.renameSync(bad, `${bad}.away`);
    tray.isAllowed = true;
    const phone = await startPhone();
    stopTimers();
    await phone.switchOn();
    for (const [index, delay] of [2000, 8000, 30_000].entries()) {
        await until(() =>
            expect(phone.tasks()).toMatchObject([{ state: 'queued', attempts: index + 1 }, { state: 'done' }]),
        );
        jest.advanceTimersByTime(delay);
    }
    await phone.backup.lane.whenAtRest();
    expect(phone.tasks()[0]).toMatchObject({ state: 'failed', error: 'The file could not be read' });
    expect(phone.status()).toEqual({ phase: 'incomplete', line: '1 of 2 backed up' });
    expect(phone.backup.config).toMatchObject({ lastRunAt: expect.any(String), lastSuccessAt: null });

    fs.renameSync(`${bad}.away`, bad);
    await phone.backup.run();
    expect(deviceFiles()).toEqual({ 'good.jpg': 'good', 'bad.jpg': 'bad' });
    await until(() =>
        expect(tray.shown).toEqual([
            { title: 'Backup is incomplete', body: '1 item could not be sent. 1 of 2 backed up.' },
            { title: 'Backup finished', body: '1 new item sent. 2 of 2 backed up.' },
        ]),
    );
});

test('U8: on a link so weak that a photo takes a silent minute to leave the phone, only the first try stalls', async () => {
    addShot({ name: 'a.jpg', bytes: Buffer.alloc(3e6) });
    const crawl = holdRequests('halfWay');
    const phone = await startPhone();
    stopTimers();
    await phone.switchOn();
    await crawl.untilHeld();
    jest.advanceTimersByTime(15_000);
    await until(() => expect(phone.tasks()).toMatchObject([{ attempts: 1, error: 'The transfer stalled' }]));

    jest.advanceTimersByTime(2000);
    await crawl.untilHeld(2);
    jest.advanceTimersByTime(60_000);
    crawl.release();
    await until(() => expect(phone.tasks()).toMatchObject([{ state: 'done', attempts: 1 }]));
});

test('U13: a full device holds the queue before any bytes travel, says so once, and goes on when there is room', async () => {
    addShot({ name: 'a.jpg', bytes: 'photo' });
    tray.isAllowed = true;
    const client = require('@/lib/services/api/client');
    const { send } = client;
    const fullDisk = jest.spyOn(client, 'send').mockImplementation(async (request) => {
        const response = await send(request);
        return { ...response, data: { ...response.data, freeBytes: 2 } };
    });
    const phone = await startPhone();
    stopTimers();
    await phone.backUp();
    await phone.backup.run();
    expect(phone.status().line).toBe('Device is full, 1 photo');
    expect(wire.requests).toEqual([]);
    expect(tray.shown).toEqual([{ title: 'Backup has stopped', body: 'Device is full, 1 photo' }]);

    fullDisk.mockRestore();
    jest.advanceTimersByTime(30_000);
    await until(() => expect(phone.tasks()).toMatchObject([{ state: 'done', attempts: 0 }]));
});

test('U14: a film goes on where it was when the app was killed, in requests of one chunk at most', async () => {
    const bytes = film('killed');
    addShot({ name: 'clip.mp4', bytes });
    const lastChunk = holdRequests('halfWay', () => wire.requests.length === 3);
    await (await startPhone()).switchOn();
    await lastChunk.untilHeld();
    await quitApp();
    expect(deviceFiles()).toEqual({});

    await (await startPhone()).backup.run();
    expect(fs.readFileSync(onDevice('clip.mp4')).equals(bytes)).toBe(true);
    expect(bytesSent() - bytes.length).toBeLessThanOrEqual(lastChunk.held[0].size);
    expect(Math.max(...wire.requests.map(({ size }) => size))).toBe(LIMITS.uploadChunkBytes);
    expect(filesInAppFolders()).toEqual([]);
});

test.each([
    ['mobile data', link('cellular', true), 'Waiting for Wi-Fi, 1 photo'],
    ['mobile data with no limit', link('cellular', false), 'Waiting for Wi-Fi, 1 photo'],
    ['a VPN over mobile data', link('vpn', true), 'Waiting for Wi-Fi, 1 photo'],
    ['metered Wi-Fi', link('wifi', true), 'Waiting for Wi-Fi, 1 photo'],
    [
        'an iPhone’s hotspot',
        { ...link('wifi', false), details: { ipAddress: '172.20.10.2', subnet: '255.255.255.240' } },
        'Waiting for Wi-Fi, 1 photo',
    ],
    ['a link of unknown kind', link('other', false), 'Cannot tell if this is Wi-Fi, 1 photo'],
])('U15: on %s nothing is read or sent', async (_name, network, line) => {
    addShot({ name: 'a.jpg', bytes: 'photo', isInCloud: true });
    await switchNetwork(network);
    const phone = await startPhone();
    await phone.backUp();
    await phone.uploads.add(await libraryAssets(), home.folder);
    await phone.engine.runAll();

    expect(phone.status().line).toBe(line);
    expect([...wire.requests, ...library.opened]).toEqual([]);
});

test.each([
    ['a VPN over Wi-Fi', link('wifi', false), 'Binding socket to network 101 failed: EPERM (Operation not permitted)'],
    ['Ethernet', link('ethernet', false), 'No available WiFi connections.'],
])('U15: %s runs, although Android cannot bind to Wi-Fi there', async (_name, network, refusal) => {
    addShot({ name: 'a.jpg', bytes: 'photo' });
    await switchNetwork(network);
    wire.atStart = ({ wifiOnly }) => wifiOnly && Promise.reject(new Error(refusal));
    const phone = await startPhone();
    await phone.backUp();
    expect(phone.tasks()).toMatchObject([{ state: 'done', attempts: 0 }]);
});

test('U15: leaving Wi-Fi mid-file stops that transfer at once, and it goes on when Wi-Fi returns', async () => {
    const bytes = film('left the house');
    addShot({ name: 'clip.mp4', bytes });
    const secondChunk = holdRequests('halfWay', () => wire.requests.length === 2);
    const phone = await startPhone();
    await phone.switchOn();
    await secondChunk.untilHeld();
    await switchNetwork('cellular');
    expect(secondChunk.held[0].isCancelled).toBe(true);
    await phone.backup.run();
    expect(phone.status().line).toBe('Waiting for Wi-Fi, 1 video');
    expect(wire.requests).toHaveLength(2);

    await switchNetwork('wifi');
    await until(() => expect(phone.tasks()).toMatchObject([{ state: 'done', attempts: 0 }]));
    expect(fs.readFileSync(onDevice('clip.mp4')).equals(bytes)).toBe(true);
    expect(wire.requests.every(({ wifiOnly }) => wifiOnly)).toBe(true);
});

test('U15: a change of network that the system did not announce is noticed before the next request', async () => {
    addShot({ name: 'clip.mp4', bytes: film('unannounced') });
    const refresh = jest.spyOn(NetInfo, 'refresh');
    wire.atReply = () => void refresh.mockResolvedValue(link('cellular', true));
    const phone = await startPhone();
    await phone.backUp();
    refresh.mockRestore();

    expect(phone.status().line).toBe('Waiting for Wi-Fi, 1 video');
    expect(wire.requests).toHaveLength(1);
});

test('with Wi-Fi only off, mobile data is used, and switching it on stops what is under way', async () => {
    addShot({ name: 'a.jpg', bytes: 'photo' });
    await switchNetwork('cellular');
    const request = holdRequests('halfWay');
    const phone = await startPhone();
    await phone.switchOn({ wifiOnly: false });
    await request.untilHeld();
    await phone.backUp({ wifiOnly: true });
    expect(wire.requests).toMatchObject([{ wifiOnly: false, isCancelled: true }]);
});

test('backup goes newest first, and a manual upload goes ahead of it', async () => {
    addShot({ name: 'by hand.jpg', bytes: 'by hand', albums: ['Other'] });
    for (let shot = 0; shot < 60; shot++) addShot({ name: `${shot}.jpg`, bytes: `shot ${shot}` });
    const first = holdRequests('atStart');
    const phone = await startPhone();
    await phone.switchOn({ albumIds: ['Camera'] });
    await first.untilHeld(2);
    await phone.uploads.add((await libraryAssets()).slice(0, 1), home.folder);
    await until(() => expect(phone.uploads.lane.tasks.all()[0].size).toBe(7));
    first.release();
    await phone.engine.runAll();

    const order = wire.requests.map(({ fields }) => fields.name);
    expect(order.indexOf('59.jpg')).toBeLessThan(order.indexOf('20.jpg'));
    expect(order.indexOf('by hand.jpg')).toBeLessThan(order.indexOf('20.jpg'));
});

test('U17: a 401 keeps the queues for their own account, and the next account inherits nothing', async () => {
    const { url, deviceId, adminPassword } = home.stack;
    const [owner, guest] = [await signIn(url, home.stack.account), await register(url, 'guest@example.org')];
    await linkDevice(url, guest, deviceId, adminPassword);
    addShot({ name: 'a.jpg', bytes: 'photo' });
    await switchNetwork('cellular');
    const before = await startPhone(owner);
    await before.backUp();
    await before.uploads.add(await libraryAssets(), `${home.folder} by hand`);
    await call(`${url}/auth/logout`, { method: 'POST', token: owner.sessionToken });
    await switchNetwork('wifi');
    await until(() => expect(require('@/lib/services/session').sessionStore.getState().account).toBeNull());

    const guests = await startPhone(guest);
    await guests.engine.runAll();
    expect(guests.status().phase).toBe('off');
    expect([...guests.uploads.lane.tasks.all(), ...wire.requests]).toEqual([]);

    const after = await startPhone();
    await after.engine.runAll();
    expect(after.uploads.lane.tasks.all()).toMatchObject([{ state: 'done', attempts: 0 }]);
    expect(deviceFiles()).toEqual({ 'a.jpg': 'photo' });
});
