import { randomBytes, randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { ANDROID_RECORDS_MB } from '../../app.config';
import AsyncStorage, { storedRows } from '../mocks/@react-native-async-storage/async-storage';
import { File, Paths } from '../mocks/expo-file-system';
import { addShot, library, Query } from '../mocks/expo-media-library';
import { keychain } from '../mocks/expo-secure-store';
import { goToTab, launchApp, press, quitApp } from '../support/app';
import { deviceFiles, home, shareOneDevice, startPhone } from './phone';
import firstFormat from './storedRows.json';

jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config) => config }));

const CACHED_LISTS_BYTES = 15e6;

shareOneDevice();

function storeFirstFormat() {
    const modificationTime = 1705060800000;
    const names = {
        GATEWAY: home.stack.url,
        ACCOUNT: home.stack.account.id,
        DEVICE: home.stack.deviceId,
        FOLDER: home.folder,
        SENT: addShot({ name: 'sent.jpg', bytes: 'sent', modificationTime }),
        DELETED: addShot({ name: 'deleted.jpg', bytes: 'deleted', modificationTime }),
        PICKED: addShot({ name: 'picked.jpg', bytes: 'picked', albums: ['Other'] }),
    };
    const rows = JSON.parse(JSON.stringify(firstFormat).replace(/[A-Z]{4,}/g, (name) => names[name]));
    for (const [key, value] of Object.entries(rows)) storedRows.set(key, JSON.stringify(value));
}

test('rows of the first format open: the sign-in and the settings hold, and a saved file is found', async () => {
    storeFirstFormat();
    keychain.items.set('sessionToken', { value: home.stack.account.sessionToken });
    const saved = new File(Paths.document, 'saved/first/file/to do.txt');
    saved.create({ intermediates: true });
    await saved.write('Bread');
    await launchApp();
    await fireEvent.press(await screen.findByTestId(`device-${home.stack.deviceId}`));
    await goToTab('Saved');
    await press(/^to do/);

    expect(await screen.findByText('Bread')).toBeOnTheScreen();
    expect(require('@/lib/services/settings').settingsStore.getState()).toMatchObject(firstFormat.settings);
});

test('rows of the first format open: the backup choices and the ledger hold, and an interrupted upload goes on', async () => {
    storeFirstFormat();
    const phone = await startPhone();
    await phone.engine.runAll();

    expect(deviceFiles()).toEqual({ 'picked.jpg': 'picked' });
    expect(phone.uploads.lane.tasks.all()).toMatchObject([{ state: 'done', attempts: 1 }]);
    expect(phone.backup.store.getState()).toMatchObject({ total: 2, backedUp: 1, missing: 1 });
});

test('rows of the first format open: a video keeps the place where it was left', async () => {
    storeFirstFormat();
    const { ResumePoints } = require('@/lib/services/playback/resumePoints');
    const points = new ResumePoints(home.stack.account.id);
    await points.restore();

    expect(points.positionOf({ deviceId: home.stack.deviceId, path: '/Films/trip.mp4', size: 9000 })).toBe(754);
});

test('with 100,000 Live Photos no row passes 1 MB, all fit on Android, and one more upload writes little', async () => {
    const { openLedger, recordDelivery } = require('@/lib/services/backup/ledger');
    const ledger = await openLedger(home.stack.account.id, home.stack.deviceId);
    const file = { size: 3_000_000, sha256: randomBytes(32).toString('hex'), storedAt: '/a.jpg' };
    const earlier = Array.from({ length: 100_000 }, () => ({
        id: `ph://${randomUUID()}/L0/001`,
        modificationTime: 1.7e12,
    }));
    for (const { id } of earlier) recordDelivery(ledger, { localAssetId: id, modifiedAt: 1.7e12 }, [file, file]);
    await ledger.saved();
    await quitApp();

    addShot({ name: 'new.jpg', bytes: 'new' });
    const assets = [...earlier, ...(await new Query().exeForMetadata())];
    const listing = jest.spyOn(Query.prototype, 'exeForMetadata').mockResolvedValue(assets);
    const writes = jest.spyOn(AsyncStorage, 'multiSet');
    const phone = await startPhone();
    await phone.backUp();
    listing.mockRestore();

    const total = (values: string[]) => values.reduce((sum, value) => sum + value.length, 0);
    expect(phone.status()).toEqual({ phase: 'complete', line: '100,001 of 100,001 backed up' });
    expect(new Set(library.opened)).toEqual(new Set(['new.jpg']));
    expect(Math.max(...[...storedRows.values()].map((row) => row.length))).toBeLessThan(1e6);
    expect(total([...storedRows.values()]) + CACHED_LISTS_BYTES).toBeLessThan((ANDROID_RECORDS_MB * 1e6) / 2);
    expect(total(writes.mock.calls.flatMap(([rows]) => rows.map(([, value]) => value)))).toBeLessThan(50_000);
});
