import fs from 'node:fs';
import { Platform } from 'react-native';
import { setNetwork } from '../mocks/@react-native-community/netinfo';
import { addShot, Asset, changeShot, deleteShot, leftInTemporaryFolder, library } from '../mocks/expo-media-library';
import { wire } from '../mocks/react-native-blob-util';
import { quitApp } from '../support/app';
import { deviceFiles, filesInAppFolders, holdRequests, onDevice, shareOneDevice, startPhone, until } from './phone';

const LIVE = { name: 'IMG_1.HEIC', bytes: 'still', liveVideo: 'motion' };

(Platform.OS === 'ios' ? describe : describe.skip)('what only an iPhone’s library has', () => {
    shareOneDevice();

    test('U9: both halves of a Live Photo arrive before it is done, under a suffix that is free for both', async () => {
        fs.mkdirSync(onDevice());
        for (const name of ['IMG_1.MOV', 'IMG_1_1.HEIC']) fs.writeFileSync(onDevice(name), 'unrelated');
        addShot(LIVE);
        const video = holdRequests('atStart', ({ fields }) => fields.name.endsWith('.MOV'));
        const phone = await startPhone();
        await phone.switchOn();
        await video.untilHeld();
        expect(phone.status()).toEqual({ phase: 'sending', line: '0 of 1 backed up' });

        video.release();
        await phone.backup.run();
        expect(deviceFiles()).toMatchObject({ 'IMG_1_2.HEIC': 'still', 'IMG_1_2.MOV': 'motion' });
        expect([...leftInTemporaryFolder(), ...filesInAppFolders()]).toEqual([]);
    });

    test('U9: after a kill between the halves, the video follows the name that the still got', async () => {
        fs.mkdirSync(onDevice());
        fs.writeFileSync(onDevice('IMG_1.HEIC'), 'unrelated');
        addShot(LIVE);
        const video = holdRequests('atStart', () => wire.requests.length === 2);
        await (await startPhone()).switchOn();
        await video.untilHeld();
        await quitApp();

        await (await startPhone()).backup.run();
        expect(deviceFiles()).toEqual({ 'IMG_1.HEIC': 'unrelated', 'IMG_1_1.HEIC': 'still', 'IMG_1_1.MOV': 'motion' });
    });

    test('U9: a Live Photo whose video cannot be read has its still sent, and is not called backed up', async () => {
        addShot({ ...LIVE, liveVideo: null });
        const phone = await startPhone();
        await phone.switchOn();
        await until(() => expect(phone.tasks()[0].error).toMatch(/Live video could not be read/));

        expect(deviceFiles()).toEqual({ 'IMG_1.HEIC': 'still' });
        expect(phone.status().line).toBe('0 of 1 backed up');
    });

    test('U7, U10: the original is sent, each edit beside it, and slow motion as it was recorded', async () => {
        const id = addShot({ name: 'IMG_2.HEIC', bytes: 'original', edited: 'cropped' });
        addShot({ name: 'IMG_3.MOV', bytes: 'every frame', isSlowMotion: true });
        const phone = await startPhone();
        await phone.backUp();
        changeShot(id, { edited: 'in black and white' });
        await phone.backup.run();

        expect(deviceFiles()).toEqual({
            'IMG_2.HEIC': 'original',
            'IMG_2_edited.jpg': 'cropped',
            'IMG_2_edited_1.jpg': 'in black and white',
            'IMG_3.MOV': 'every frame',
        });
        expect(wire.requests).toHaveLength(4);
        expect(leftInTemporaryFolder()).toEqual([]);
    });

    test('U10: originals are fetched from iCloud only two ahead of what has arrived', async () => {
        for (let shot = 0; shot < 10; shot++)
            addShot({ name: `${shot}.HEIC`, bytes: `cloud ${shot}`, isInCloud: true });
        const ahead = [];
        wire.atStart = () => ahead.push(library.cloudDownloads.length - Object.keys(deviceFiles()).length);
        await (await startPhone()).backUp();

        expect(Object.keys(deviceFiles())).toHaveLength(10);
        expect(Math.max(...ahead)).toBe(2);
    });

    test('U15: leaving Wi-Fi while an original comes from iCloud starts no download of its edit or Live video', async () => {
        addShot({ ...LIVE, edited: 'cropped', isInCloud: true });
        const { getUri } = Asset.prototype;
        const fetches = jest.spyOn(Asset.prototype, 'getUri').mockImplementationOnce(function (options) {
            setNetwork('cellular');
            return getUri.call(this, options);
        });
        const videoFetches = jest.spyOn(Asset.prototype, 'getLivePhotoVideoUri');
        const phone = await startPhone();
        await phone.backUp();

        expect(phone.status().line).toBe('Waiting for Wi-Fi, 1 photo');
        expect(fetches).toHaveBeenCalledTimes(1);
        expect(videoFetches).not.toHaveBeenCalled();
    });

    test('an album that was deleted keeps no other back, and is reported', async () => {
        addShot({ name: 'a.jpg', bytes: 'a' });
        deleteShot(addShot({ name: 'b.jpg', bytes: 'b', albums: ['Trip'] }));
        const phone = await startPhone();
        await phone.backUp({ albumIds: ['Trip', 'Camera'] });

        expect(deviceFiles()).toEqual({ 'a.jpg': 'a' });
        expect(phone.status().phase).toBe('incomplete');
        expect(phone.backup.store.getState().problem).toMatch(/album that you chose is gone/);
    });
});
