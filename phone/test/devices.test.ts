import { screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { linkDevice, listDevices, register, startAgent } from '../../e2e/support/stack.ts';
import {
    answerDialog,
    chooseFromMenu,
    fillIn,
    followLink,
    goToTab,
    launchApp,
    moveApp,
    openDevice,
    press,
    quitApp,
    startStack,
    switchNetwork,
    type Stack,
} from './support/app';

let stack: Stack;
beforeAll(async () => (stack = await startStack({ files: { 'notes.txt': 'hello' } })));
afterAll(() => stack.close());

async function addDevice(id: string, adminPassword = stack.adminPassword) {
    await fillIn({ 'Device id': id, 'Admin password': adminPassword });
    await press('Add device');
}

async function openAddDeviceAsNewcomer() {
    const account = await register(stack.url);
    await launchApp({ signedInTo: { ...stack, account } });
    await press('Add device');
    return account;
}

test('Acceptance 2: an unsupported model gets a message that names the other app, and is not saved', async () => {
    const old = await startAgent({
        ...stack,
        dataDir: path.join(stack.tempDir, 'old'),
        args: ['--model', 'linux-mips'],
    });
    try {
        const account = await openAddDeviceAsNewcomer();
        await addDevice(old.deviceId);

        expect(await screen.findByRole('alert')).toHaveTextContent(/VLC/);
        expect(await listDevices(stack.url, account)).toHaveLength(0);
    } finally {
        await old.stop();
    }
});

test('a wrong id or admin password is explained, and an id links however it is spaced', async () => {
    await openAddDeviceAsNewcomer();
    await addDevice('AAAA-BBBB');
    expect(await screen.findByText(/^Device unreachable. Check the id/)).toBeVisible();
    await addDevice(stack.deviceId, 'a guess');
    await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/admin password/));

    await addDevice(stack.deviceId.toLowerCase().replaceAll('-', ' '));
    expect(await screen.findByRole('button', { name: /^Home NAS, .+ • Firmware \d.*, Online/ })).toBeVisible();
});

test('unlinking asks first, and leaves saved files within reach', async () => {
    const account = await register(stack.url);
    await linkDevice(stack.url, account, stack.deviceId, stack.adminPassword);
    await openDevice({ ...stack, account });
    await chooseFromMenu(/^notes.txt/, 'Save offline');
    await goToTab('Saved');
    await screen.findByText(/^1 file/);
    await press('Devices');
    await chooseFromMenu('Options for Home NAS', 'Unlink');
    expect(await answerDialog('Cancel')).toContain('Its files stay on it');
    expect(await listDevices(stack.url, account)).toHaveLength(1);

    await chooseFromMenu('Options for Home NAS', 'Unlink');
    await answerDialog('Unlink');
    expect(await screen.findByText('No devices linked yet')).toBeVisible();
    await press('Saved files');
    await press(/^notes.txt/);
    expect(await screen.findByText('hello')).toBeVisible();
});

test('a device that has gone shows when it was last seen', async () => {
    await launchApp({ signedInTo: stack });
    await screen.findByText('Online');
    await stack.agent.stop();
    try {
        await stack.untilOnline(false);
        await moveApp('active');
        expect(await screen.findByText(/^Offline • Last seen \d/)).toBeVisible();
    } finally {
        await stack.agent.start();
    }
});

test('a cold start with no connection lists the known devices, claims none is online, and reaches Saved', async () => {
    await openDevice(stack);
    await screen.findByText('notes.txt');
    await quitApp();
    await switchNetwork('offline');
    await launchApp();

    expect(await screen.findByText('Offline, showing cached list')).toBeVisible();
    await press(/^Home NAS, .*, Last seen/);
    await goToTab('Saved');
    expect(screen.getByTestId('tab-Saved')).toBeSelected();
});

describe('the launcher link', () => {
    const linkTo = (id: string) => `nasfileaccess://device/${id}`;

    test('opens Files at a cold start', async () => {
        await launchApp({ signedInTo: stack, link: linkTo(stack.deviceId) });
        expect(await screen.findByText('notes.txt')).toBeVisible();
    });

    test('opens Files in the running app, each time and however the id is spelled', async () => {
        await openDevice(stack);
        for (const id of [stack.deviceId, `${stack.deviceId.toLowerCase().replaceAll('-', '%20')}/`]) {
            await goToTab('Settings');
            await screen.findByText('Sign out');
            await followLink(linkTo(id));
            expect(await screen.findByText('notes.txt')).toBeVisible();
            expect(screen.getByTestId('tab-Files')).toBeSelected();
        }
    });

    test.each(['missing', 'expired'])('waits when the sign-in is %s', async (signIn) => {
        const expired = { ...stack, account: { ...stack.account, sessionToken: 'expired' } };
        await launchApp({ signedInTo: signIn === 'expired' ? expired : undefined, link: linkTo(stack.deviceId) });
        await fillIn({ Server: stack.url, 'E-mail': stack.account.email, Password: stack.account.password });
        await press('Sign in');
        expect(await screen.findByText('notes.txt')).toBeVisible();
    });

    test('says that a device is not linked, and offers to link it', async () => {
        await launchApp({ signedInTo: stack, link: linkTo('aaaabbbb') });
        expect(await screen.findByText('Device AAAA-BBBB is not linked to this account')).toBeVisible();
        await press('Link it');
        expect(await screen.findByLabelText('Device id')).toHaveDisplayValue('AAAA-BBBB');
    });

    test('refuses what is no device id', async () => {
        await launchApp({ signedInTo: stack, link: linkTo('..') });
        expect(await screen.findByText('This link does not hold a device id')).toBeOnTheScreen();
    });
});
