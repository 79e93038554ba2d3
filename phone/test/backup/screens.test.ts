import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { File, Paths } from '../mocks/expo-file-system';
import { willPick } from '../mocks/expo-image-picker';
import { addShot, library, Query } from '../mocks/expo-media-library';
import { wire } from '../mocks/react-native-blob-util';
import { answerDialog, chooseFromMenu, moveApp, openDevice, press, quitApp, switchNetwork } from '../support/app';
import {
    deviceFiles,
    filesInAppFolders,
    film,
    holdRequests,
    home,
    onDevice,
    shareOneDevice,
    startPhone,
} from './phone';
import { stagedFiles } from '../../../e2e/support/uploads.ts';

shareOneDevice();

async function openScreen(name: 'Backup' | 'Upload') {
    await openDevice(home.stack, { tab: 'Settings' });
    await fireEvent.press(await screen.findByText(name));
}

const sees = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeVisible();

function emptyDefaultFolder(folder: string) {
    beforeEach(() => {
        home.folder = folder;
        fs.rmSync(onDevice(), { recursive: true, force: true });
    });
}

describe('Backup', () => {
    emptyDefaultFolder('/Photos/Backup');
    const switchOn = () => press('Back up photos and videos', 'switch');

    test('Acceptance 8: three photos stay queued on mobile data, are done on Wi-Fi, and a rerun uploads nothing', async () => {
        for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) addShot({ name, bytes: `photo ${name}` });
        library.access = 'undetermined';
        await switchNetwork('cellular');
        await openScreen('Backup');
        await switchOn();
        await sees('Waiting for Wi-Fi, 3 photos');
        await press(/Backup queue/);
        expect(await screen.findAllByText('Queued • Waiting for Wi-Fi')).toHaveLength(3);
        expect(wire.requests).toEqual([]);

        await switchNetwork('wifi');
        await waitFor(() => expect(screen.getAllByText(/^Done •/)).toHaveLength(3));
        expect(deviceFiles()).toEqual({ 'a.jpg': 'photo a.jpg', 'b.jpg': 'photo b.jpg', 'c.jpg': 'photo c.jpg' });
        await press('Close');
        await sees('3 of 3 backed up');
        expect(screen.queryByText('Never')).toBeNull();

        await press('Back up now');
        expect(await screen.findByText('Nothing new to back up')).toBeOnTheScreen();
        expect(wire.requests).toHaveLength(3);
    });

    test('after the device’s disk was emptied, the screen notices without being asked', async () => {
        for (let shot = 0; shot < 20; shot++) addShot({ name: `${shot}.jpg`, bytes: `on the old disk ${shot}` });
        await (await startPhone()).backUp();
        await quitApp();
        fs.rmSync(onDevice(), { recursive: true });
        await openScreen('Backup');

        await sees('0 of 20 backed up');
        await press('Resend missing');
        await sees('20 of 20 backed up');
        expect(Object.keys(deviceFiles())).toHaveLength(20);
    });

    test('U11: with "selected photos" those are backed up, and the screen says that the others are not', async () => {
        addShot({ name: 'selected.jpg', bytes: 'selected' });
        addShot({ name: 'other.jpg', bytes: 'other', isUnselected: true });
        await switchNetwork('cellular');
        await (await startPhone()).switchOn({ albumIds: ['Camera'] });
        await quitApp();
        library.access = 'limited';
        await openScreen('Backup');
        await switchNetwork('wifi');

        await sees('1 of 1 backed up');
        await sees('The others are not backed up.');
        expect(screen.queryByText(/arrived intact/)).toBeNull();
        expect(deviceFiles()).toEqual({ 'selected.jpg': 'selected' });
    });

    test('U12: coming back to the app catches up, and the screen claims nothing until it has looked', async () => {
        addShot({ name: 'a.jpg', bytes: 'a' });
        await openScreen('Backup');
        await switchOn();
        await sees(/arrived intact/);

        // A suspended app hears of no change to the library.
        const { promise, resolve } = Promise.withResolvers();
        const listing = jest.spyOn(Query.prototype, 'exeForMetadata').mockReturnValueOnce(promise);
        addShot({ name: 'b.jpg', bytes: 'b' }, { isAnnounced: false });
        await moveApp('active');
        await sees('Looking for new photos…');
        listing.mockRestore();
        resolve(new Query().exeForMetadata());
        await sees('2 of 2 backed up');
    });
});

describe('Upload', () => {
    emptyDefaultFolder('/Photos');

    async function pickerCopy(name: string, bytes: string | Buffer, assetId?: string) {
        const copy = new File(Paths.cache, 'ImagePicker', name);
        copy.create({ intermediates: true });
        await copy.write(bytes);
        const bareId = Platform.OS === 'ios' ? assetId?.replace('ph://', '') : assetId?.split('/').at(-1);
        return { uri: copy.uri, fileName: name, type: 'image', assetId: bareId ?? null };
    }

    test('U10: a picked photo is sent as the library’s original, and the queue survives a restart', async () => {
        const id = addShot({ name: 'a.jpg', bytes: 'with GPS' });
        willPick(await pickerCopy('a.jpg', 'stripped', id), await pickerCopy('b.jpg', 'from elsewhere'));
        await switchNetwork('cellular');
        await openScreen('Upload');
        await press('Choose photos');
        await sees('Waiting for Wi-Fi, 2 photos');
        await quitApp();

        await openScreen('Upload');
        await press('Use mobile data');
        expect(await answerDialog('Send')).toMatch('Send 2 photos over mobile data?');
        await sees('2 done');
        expect(deviceFiles()).toEqual({ 'a.jpg': 'with GPS', 'b.jpg': 'from elsewhere' });
        await waitFor(() => expect(filesInAppFolders()).toEqual([]));
        await chooseFromMenu('Queue actions', 'Clear finished');
        await sees('Nothing to upload yet');
    });

    test('a whole album is sent', async () => {
        for (const name of ['a.jpg', 'b.jpg']) addShot({ name, bytes: name, albums: ['Trip'] });
        addShot({ name: 'other.jpg', bytes: 'other' });
        await openScreen('Upload');
        await press('Choose album');
        await press('Trip', 'checkbox');
        await press('Upload');
        await sees('2 done');
        expect(deviceFiles()).toEqual({ 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' });
    });

    test('a photo that fails its last attempt says why, and Retry sends it', async () => {
        const asset = { id: addShot({ name: 'a.jpg', bytes: 'a' }), name: 'a.jpg', kind: 'photo', createdAt: 0 };
        wire.atStart = () => Promise.reject(new Error('Connection reset'));
        const { uploads } = await startPhone();
        const { newUploadTask } = require('@/lib/services/uploads/uploadTask');
        uploads.lane.add([{ ...newUploadTask('task', home.stack.deviceId, asset, home.folder), attempts: 3 }]);
        await uploads.lane.whenAtRest();
        await quitApp();

        wire.atStart = undefined;
        await openScreen('Upload');
        await sees('Failed • The transfer broke off');
        await press('Retry a.jpg');
        await sees('1 done');
        expect(deviceFiles()).toEqual({ 'a.jpg': 'a' });
    });

    test('Cancel stops a film mid-way, and leaves nothing on the phone or the device', async () => {
        willPick(await pickerCopy('clip.mp4', film('cancelled')));
        const secondChunk = holdRequests('atStart', () => wire.requests.length === 2);
        await openScreen('Upload');
        await press('Choose photos');
        await sees('Uploading • 47 % of 17.8 MB');
        await waitFor(() => expect(secondChunk.held).toHaveLength(1));
        await press('Cancel clip.mp4');

        await sees('Nothing to upload yet');
        await waitFor(async () =>
            expect([...(await stagedFiles(home.stack.share)), ...filesInAppFolders()]).toEqual([]),
        );
        expect(deviceFiles()).toEqual({});
    });
});

test.each(['Backup', 'Upload'] as const)(
    '%s explains a denied permission and opens the system’s settings',
    async (name) => {
        library.access = 'denied';
        jest.mocked(Linking.openSettings).mockImplementation(async () => void (library.access = 'all'));
        await openScreen(name);
        await sees('No access to your photos');
        await press('Open system settings');
        await moveApp('active');
        await waitFor(() => expect(screen.queryByText('No access to your photos')).toBeNull());
    },
);
