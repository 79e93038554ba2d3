import fs from 'node:fs';
import { storedRows } from '../mocks/@react-native-async-storage/async-storage';
import { addShot, changeShot, deleteShot, fileOfShot, library } from '../mocks/expo-media-library';
import { wire } from '../mocks/react-native-blob-util';
import { quitApp, switchNetwork } from '../support/app';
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
    until,
} from './phone';

shareOneDevice();

const check = (phone) => phone.backup.check({ signal: new AbortController().signal, onProgress() {} });

test('U1: fifty shots of one second and a backdated import all arrive, and one in two albums arrives once', async () => {
    for (let shot = 0; shot < 50; shot++)
        addShot({ name: `burst${shot}.jpg`, bytes: `burst ${shot}`, creationTime: 1.7e12 });
    addShot({ name: 'twice.jpg', bytes: 'twice', albums: ['Camera', 'Trip'] });
    addShot({ name: 'song.mp3', bytes: 'not a photo' });
    addShot({ name: 'meme.jpg', bytes: 'meme', albums: ['Downloads'] });
    const phone = await startPhone();
    await phone.backUp({ albumIds: ['Camera', 'Trip'] });
    expect(phone.status()).toEqual({ phase: 'complete', line: '51 of 51 backed up' });

    addShot({ name: 'scan.jpg', bytes: 'from 1965', creationTime: Date.UTC(1965, 5, 1) });
    await until(() => expect(phone.status()).toEqual({ phase: 'complete', line: '52 of 52 backed up' }));
    expect(Object.keys(deviceFiles())).toHaveLength(52);
    expect(deviceFiles()).toMatchObject({ 'burst49.jpg': 'burst 49', 'twice.jpg': 'twice', 'scan.jpg': 'from 1965' });
    expect(wire.requests).toHaveLength(52);
});

test('U1: two assets with the same bytes are stored once, and both count as backed up', async () => {
    addShot({ name: 'a.jpg', bytes: 'same' });
    addShot({ name: 'copy of a.jpg', bytes: 'same' });
    const phone = await startPhone();
    await phone.backUp();

    expect(Object.values(deviceFiles())).toEqual(['same']);
    expect(phone.status().line).toBe('2 of 2 backed up');
    expect(phone.tasks()).toContainEqual(
        expect.objectContaining({ state: 'skipped', note: expect.stringMatching(/^Already on the device as/) }),
    );
});

test('U2: different files of one name all survive, sent at once or differing only in case, and none travels twice', async () => {
    fs.mkdirSync(onDevice());
    fs.writeFileSync(onDevice('IMG_0001.JPG'), 'from the last phone');
    const contents = Array.from({ length: 12 }, (_, index) => `shot ${index}`);
    contents.forEach((bytes, index) => addShot({ name: index % 2 ? 'IMG_0001.JPG' : 'img_0001.jpg', bytes }));
    await (await startPhone()).backUp();

    const names = Object.keys(deviceFiles()).map((name) => name.toUpperCase());
    expect(names.sort()).toEqual(['IMG_0001.JPG', ...contents.map((_, index) => `IMG_0001_${index + 1}.JPG`)].sort());
    expect(Object.values(deviceFiles()).sort()).toEqual(['from the last phone', ...contents].sort());
    expect(wire.requests).toHaveLength(12);
});

test('U2: a film whose name is taken while it travels gets the next one, and is not sent again', async () => {
    const bytes = film('late clash');
    addShot({ name: 'clip.mp4', bytes });
    wire.atStart = () => {
        fs.mkdirSync(onDevice(), { recursive: true });
        fs.writeFileSync(onDevice('clip.mp4'), 'another phone’s');
    };
    await (await startPhone()).backUp();

    expect(fs.readFileSync(onDevice('clip_1.mp4')).equals(bytes)).toBe(true);
    expect(bytesSent()).toBe(bytes.length);
});

test('names that a header, an address or the device cannot take still arrive', async () => {
    addShot({ name: '50% #1 + a&b é 日本.jpg', bytes: 'odd' });
    addShot({ name: 'Shot 12:30 "final"?.png', bytes: 'reserved' });
    addShot({ name: 'Ünï 100% 🎬.mp4', bytes: film('odd name') });
    addShot({ name: 'empty.jpg', bytes: '' });
    const phone = await startPhone();
    await phone.backUp();

    expect(Object.keys(deviceFiles()).sort()).toEqual([
        '50% #1 + a&b é 日本.jpg',
        'Shot 12_30 _final__.png',
        'empty.jpg',
        'Ünï 100% 🎬.mp4',
    ]);
    expect(filesInAppFolders()).toEqual([]);
});

test.each([
    ['photo', Buffer.from('small'), 1],
    ['film', film('lost reply'), 3],
])('U3: a lost final reply leaves exactly one %s, which is done', async (_kind, bytes, requests) => {
    addShot({ name: 'a.mp4', bytes });
    wire.atReply = () => {
        if (wire.requests.length === requests) throw new Error('The network connection was lost.');
    };
    const phone = await startPhone();
    await phone.backUp();

    expect(Object.keys(deviceFiles())).toEqual(['a.mp4']);
    expect(phone.tasks()).toMatchObject([{ state: 'done', attempts: 1 }]);
    expect(bytesSent()).toBe(bytes.length);
});

test('U4: after the app’s data is wiped, backup sends no media bytes, even for photos sorted into folders', async () => {
    for (const bytes of ['first', 'second']) addShot({ name: 'a.jpg', bytes });
    await (await startPhone()).backUp();
    fs.mkdirSync(onDevice('2024'));
    fs.renameSync(onDevice('a_1.jpg'), onDevice('2024', 'renamed.jpg'));
    await quitApp();
    storedRows.clear();
    wire.requests = [];

    const phone = await startPhone();
    await phone.backUp();
    expect(phone.status()).toEqual({ phase: 'complete', line: '2 of 2 backed up' });
    expect(wire.requests).toEqual([]);
});

test('U5: a photo deleted on the device stays deleted until it is resent, and deleting on the phone deletes nothing', async () => {
    const unwanted = addShot({ name: 'unwanted.jpg', bytes: 'U5 unwanted' });
    const freed = addShot({ name: 'freed.jpg', bytes: 'U5 freed' });
    addShot({ name: 'sorted.jpg', bytes: 'U5 sorted' });
    const phone = await startPhone();
    await phone.backUp();
    fs.rmSync(onDevice('unwanted.jpg'));
    fs.renameSync(onDevice('sorted.jpg'), onDevice('..', 'sorted elsewhere.jpg'));
    deleteShot(freed);
    changeShot(unwanted);
    await phone.backup.run();
    expect(deviceFiles()).toEqual({ 'freed.jpg': 'U5 freed' });

    expect(await check(phone)).toEqual({ checked: 3, missing: 1 });
    changeShot(unwanted);
    await phone.backup.run();
    expect(phone.status()).toEqual({ phase: 'incomplete', line: '1 of 2 backed up' });
    expect(wire.requests).toHaveLength(3);

    await phone.backup.resendMissing();
    expect(deviceFiles()).toEqual({ 'freed.jpg': 'U5 freed', 'unwanted.jpg': 'U5 unwanted' });
    expect(phone.status().phase).toBe('complete');
});

test('U5: a touched photo that turns out to be gone from the device stops counting, and a moved one does not', async () => {
    const ids = ['gone', 'moved'].map((name) => addShot({ name: `${name}.jpg`, bytes: `touched and ${name}` }));
    const phone = await startPhone();
    await phone.backUp();
    fs.rmSync(onDevice('gone.jpg'));
    fs.renameSync(onDevice('moved.jpg'), onDevice('..', 'moved.jpg'));
    for (const id of ids) changeShot(id);
    await phone.backup.run();

    expect(phone.status()).toEqual({ phase: 'incomplete', line: '1 of 2 backed up' });
    expect(wire.requests).toHaveLength(2);
});

test('a check notices a file that was damaged on the device, and resending keeps both', async () => {
    addShot({ name: 'a.jpg', bytes: 'sound bytes' });
    const phone = await startPhone();
    await phone.backUp();
    fs.writeFileSync(onDevice('a.jpg'), 'other bytes');

    expect(await check(phone)).toEqual({ checked: 1, missing: 1 });
    await phone.backup.resendMissing();
    expect(deviceFiles()).toEqual({ 'a.jpg': 'other bytes', 'a_1.jpg': 'sound bytes' });
});

test('U6: nothing counts as backed up before the device has answered for it', async () => {
    addShot({ name: 'a.jpg', bytes: 'photo' });
    const reply = holdRequests('atReply');
    const phone = await startPhone();
    await phone.switchOn();
    await reply.untilHeld();
    expect(phone.status()).toEqual({ phase: 'sending', line: '0 of 1 backed up' });
    expect(phone.backup.config.lastSuccessAt).toBeNull();

    reply.release();
    await phone.backup.run();
    expect(phone.backup.config.lastSuccessAt).not.toBeNull();
});

test('U6, U7: a film that changes while it travels never arrives as a mixture', async () => {
    const id = addShot({ name: 'clip.mp4', bytes: film('recording') });
    const finished = Buffer.concat([film('finished'), Buffer.from('the end')]);
    // The library does not yet know of the change.
    wire.atStart = () => wire.requests.length === 1 && fs.writeFileSync(fileOfShot(id), finished, { flag: 'r+' });
    await (await startPhone()).backUp();

    expect(Object.keys(deviceFiles())).toEqual(['clip.mp4']);
    expect(fs.readFileSync(onDevice('clip.mp4')).equals(finished)).toBe(true);
});

test('U7: a changed asset is sent again and the earlier version stays, but one that was only touched is not', async () => {
    const id = addShot({ name: 'clip.mp4', bytes: 'cut short' });
    const phone = await startPhone();
    await phone.backUp();
    changeShot(id, { bytes: 'the whole recording' });
    await phone.backup.run();
    changeShot(id);
    await phone.backup.run();

    expect(deviceFiles()).toEqual({ 'clip.mp4': 'cut short', 'clip_1.mp4': 'the whole recording' });
    expect(wire.requests).toHaveLength(2);
    expect(phone.status()).toEqual({ phase: 'complete', line: '1 of 1 backed up' });
});

test('U7: an edit made while the first version travels arrives too', async () => {
    const id = addShot({ name: 'a.jpg', bytes: 'before' });
    const reply = holdRequests('atReply');
    const phone = await startPhone();
    await phone.switchOn();
    await reply.untilHeld();
    changeShot(id, { bytes: 'after!' });
    reply.release();
    await phone.backup.run();

    expect(deviceFiles()).toEqual({ 'a.jpg': 'before', 'a_1.jpg': 'after!' });
});

test('U16: a picture without EXIF keeps the date of the phone’s library', async () => {
    const taken = new Date(2019, 6, 4, 19, 1, 14);
    addShot({ name: 'screenshot.png', bytes: 'no exif', creationTime: taken.getTime() });
    await (await startPhone()).backUp();

    const { entries } = await (await home.stack.request('/files', { params: { path: home.folder } })).json();
    expect(entries[0].takenAt).toMatch(/^2019-07-04T19:01:14/);
    expect(fs.statSync(onDevice('screenshot.png')).mtimeMs).toBe(taken.getTime());
});

test('runs that are asked for together never overlap, and one with nothing new reads no file', async () => {
    for (const name of ['a.jpg', 'b.jpg']) addShot({ name, bytes: name });
    const phone = await startPhone();
    await Promise.all([phone.backUp(), phone.backup.run(), phone.engine.runAll()]);
    expect(wire.requests).toHaveLength(2);

    await quitApp();
    library.opened = [];
    await (await startPhone()).backup.run();
    expect(library.opened).toEqual([]);
});

test('what waits follows the settings: another folder, fewer albums, or backup switched off', async () => {
    addShot({ name: 'a.jpg', bytes: 'a' });
    addShot({ name: 'private.jpg', bytes: 'private', albums: ['Private'] });
    await switchNetwork('cellular');
    const phone = await startPhone();
    await phone.backUp({ targetFolder: '/First choice' });
    await phone.backup.configure({ enabled: false });
    expect(phone.tasks()).toEqual([]);

    await phone.backUp({ targetFolder: '/First choice' });
    await phone.backUp({ albumIds: ['Camera'] });
    await switchNetwork('wifi');
    await phone.backup.run();
    expect(deviceFiles()).toEqual({ 'a.jpg': 'a' });
    expect(wire.requests).toHaveLength(1);
});
