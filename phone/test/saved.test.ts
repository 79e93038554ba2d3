import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MIB } from '@nfa/common';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pdf } from '../../e2e/support/generateDocuments.ts';
import { linkDevice, register } from '../../e2e/support/stack.ts';
import { link } from './mocks/axios';
import { File, Paths, setFreeBytes } from './mocks/expo-file-system';
import { shareAsync } from './mocks/expo-sharing';
import { keptOutOfIcloud } from './mocks/react-native-blob-util';
import { chooseFromMenu, goToTab, openDevice, press, quitApp, startStack, switchNetwork } from './support/app';

const MANUAL = pdf(10_000_000);
const ARCHIVE = randomBytes(20 * MIB);
const LAST_PIECE = `bytes=${16 * MIB}-${20 * MIB - 1}`;
const realDownload = File.downloadFileAsync;

let stack;
let download;
beforeEach(async () => {
    stack = await startStack({
        files: {
            'manual.pdf': MANUAL,
            'archive.zip': ARCHIVE,
            '50% #1.txt': 'Grüße',
            'empty.txt': '',
            'Sale [20% off].pdf': pdf(),
        },
    });
    download = jest.spyOn(File, 'downloadFileAsync');
});
afterEach(async () => {
    download.mockRestore();
    await stack.close();
});

const bytesAt = (uri) => readFileSync(fileURLToPath(uri));
const rangesAsked = () => download.mock.calls.map(([, , { headers }]) => headers.Range);

async function saveOffline(row) {
    await goToTab('Files');
    await chooseFromMenu(row, 'Save offline');
    await goToTab('Saved');
}

async function handedOff(row) {
    shareAsync.mockClear();
    await chooseFromMenu(row, 'Open in');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return shareAsync.mock.calls[0][0];
}

/** Saves the archive until its last piece is half there, then ends the app. */
async function quitWhileSavingArchive() {
    let landed = 0;
    download.mockImplementation(async (url, file, options) => {
        if (options.headers.Range !== LAST_PIECE) return realDownload(url, file, options).finally(() => landed++);
        await file.write(ARCHIVE.subarray(16 * MIB, 18 * MIB));
        landed++;
        await new Promise((_, reject) => options.signal.addEventListener('abort', reject));
    });
    await openDevice(stack);
    await saveOffline(/^archive/);
    await waitFor(() => expect(landed).toBe(3));
    expect(screen.getByText('0 files • 0 B used')).toBeOnTheScreen();
    await quitApp();
    download.mockClear().mockImplementation(realDownload);
}

test('Acceptance 7: a saved 10 MB file opens in airplane mode, and Files shows its cached list', async () => {
    await openDevice(stack);
    await saveOffline(/^manual/);
    await screen.findByText('1 file • 10 MB used');
    await switchNetwork('offline');
    download.mockClear();

    await press(/^manual/);
    const { source, trustAllCerts } = (await screen.findByTestId('pdf')).children[0].props;
    expect(bytesAt(source.uri).equals(MANUAL)).toBe(true);
    expect(trustAllCerts).toBe(false);
    expect(download).not.toHaveBeenCalled();

    await goToTab('Files');
    await screen.findByText('Offline, showing cached list');
});

test('S7: a part file is not saved, and after a restart only the missing piece is fetched', async () => {
    await quitWhileSavingArchive();
    await openDevice(stack, { tab: 'Saved' });
    await screen.findByText(/^1 file/);
    expect(rangesAsked()).toEqual([LAST_PIECE]);
    expect(bytesAt(await handedOff(/^archive/)).equals(ARCHIVE)).toBe(true);
});

test('S7: a file that changed meanwhile starts again, so two versions are never joined', async () => {
    await quitWhileSavingArchive();
    const changed = randomBytes(ARCHIVE.length);
    writeFileSync(join(stack.share, 'archive.zip'), changed);
    await openDevice(stack, { tab: 'Saved' });
    await screen.findByText(/^1 file/);
    expect(bytesAt(await handedOff(/^archive/)).equals(changed)).toBe(true);
});

test('B10: after a cold start with the gateway down, Saved opens its files', async () => {
    await openDevice(stack);
    await saveOffline(/^50%/);
    await saveOffline(/^empty/);
    await screen.findByText(/^2 files/);
    await quitApp();
    await stack.gateway.stop();

    await openDevice(stack, { tab: 'Saved' });
    await press(/^50%/);
    await screen.findByText('Grüße');
});

test('U17: saved files belong to their account', async () => {
    await openDevice(stack);
    await saveOffline(/^50%/);
    await screen.findByText(/^1 file/);
    await quitApp();

    const account = await register(stack.url, 'second@example.org');
    await linkDevice(stack.url, account, stack.deviceId, stack.adminPassword);
    await openDevice({ ...stack, account }, { tab: 'Saved' });
    await screen.findByText('No saved files');
    await quitApp();

    await openDevice(stack, { tab: 'Saved' });
    await screen.findByText(/^1 file/);
});

test('Wi-Fi-only downloads wait on mobile data, and count against the room for the next', async () => {
    await openDevice(stack);
    require('@/lib/services/settings').changeSettings({ wifiOnlyDownloads: true });
    await switchNetwork('cellular');
    setFreeBytes(75 * MIB);
    await saveOffline(/^archive/);
    await screen.findByText('Waiting for Wi-Fi');
    await saveOffline(/^manual/);
    await screen.findByText('Not enough space on phone');
    expect(download).not.toHaveBeenCalled();

    await switchNetwork('wifi');
    await screen.findByText('1 file • 21 MB used');
});

test('Open in hands over a file that is not saved under its real name', async () => {
    await openDevice(stack);
    const uri = await handedOff(/^50%/);
    expect([basename(fileURLToPath(uri)), bytesAt(uri).toString()]).toEqual(['50% #1.txt', 'Grüße']);
    expect(shareAsync.mock.calls[0][1].mimeType).toBe(Platform.OS === 'ios' ? undefined : 'text/plain');
});

test('B1: a PDF with brackets and a percent sign in its name is saved and opens, and stays out of iCloud', async () => {
    await openDevice(stack);
    await saveOffline(/^Sale/);
    await screen.findByText(/^1 file/);
    await press(/^Sale/);

    const { uri } = (await screen.findByTestId('pdf')).children[0].props.source;
    // react-native-pdf decodes the address in JavaScript, and on iOS once more.
    const opened = Platform.OS === 'ios' ? decodeURIComponent(fileURLToPath(uri)) : fileURLToPath(uri);
    expect(readFileSync(opened, 'latin1')).toMatch(/^%PDF/);
    expect([...keptOutOfIcloud]).toEqual(Platform.OS === 'ios' ? [fileURLToPath(Paths.document.uri)] : []);
});

test('a page that a proxy sends in the file’s place is never saved as the file', async () => {
    let pages = 0;
    link.carry = async (config, send) =>
        config.headers.Range && pages++ === 0 ? { status: 200, headers: {}, data: 'Back soon', config } : send();
    await openDevice(stack);
    await saveOffline(/^50%/);
    await screen.findByText(/^1 file/);
    expect(bytesAt(await handedOff(/^50%/)).toString()).toBe('Grüße');
});
