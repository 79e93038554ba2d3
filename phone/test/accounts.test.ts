import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../../e2e/support/listen.ts';
import { call, signIn } from '../../e2e/support/stack.ts';
import { storedRows } from './mocks/@react-native-async-storage/async-storage';
import { link } from './mocks/axios';
import { keychain } from './mocks/expo-secure-store';
import {
    answerDialog,
    fillIn,
    launchApp,
    moveApp,
    press,
    quitApp,
    startStack,
    switchNetwork,
    type Stack,
} from './support/app';

let stack: Stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack.close());

const storedToken = () => keychain.items.get('sessionToken')?.value;

async function signInWith(fields = {}) {
    await fillIn({ Server: stack.url, 'E-mail': stack.account.email, Password: stack.account.password, ...fields });
    await press('Sign in');
}

async function registerWith(email: string) {
    await launchApp();
    await press('Create account');
    await fillIn({
        Server: stack.url,
        'E-mail': email,
        Password: 'long enough 1',
        'Confirm password': 'long enough 1',
    });
    await press(/I accept/, 'checkbox');
    await press('Create account');
}

test('Acceptance 1: registering on a fresh install lands on Devices with the empty state', async () => {
    await registerWith('new@example.org');

    expect(await screen.findByText('No devices linked yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add device' })).toBeVisible();
    expect(storedToken()).toEqual(expect.any(String));
    expect([...storedRows.values()].join()).not.toContain(storedToken());
});

test('an address that is taken is refused, whatever its case and spaces', async () => {
    await registerWith(' Owner@Example.org ');
    expect(await screen.findByText('Account already exists')).toBeVisible();
});

test.each([
    ['a new account is signed in to', 'lost@example.org', 'No devices linked yet'],
    ['another’s address is still refused', 'owner@example.org', 'Account already exists'],
])('when the reply to Register is lost, %s', async (_outcome, email, shown) => {
    let calls = 0;
    link.carry = (_config, send) => send().then((answer) => (++calls > 1 ? answer : Promise.reject(new Error('Lost'))));
    await registerWith(email);
    expect(await screen.findByText(shown)).toBeVisible();
});

test('Register names every mistake at once', async () => {
    await launchApp();
    await press('Create account');
    await fillIn({ 'E-mail': 'nobody', Password: 'lettersonly', 'Confirm password': 'other' });
    await press('Create account');

    expect((await screen.findAllByRole('alert')).flatMap((alert) => alert.children)).toEqual([
        'Enter the server address',
        'Enter a valid e-mail address',
        'A password must have at least one digit',
        'The passwords do not match',
        'Accept the terms to create an account',
    ]);
});

test('Legal can be read before signing in', async () => {
    await launchApp();
    await press('Legal');
    expect(await screen.findByText(/whoever controls the server can read what passes/)).toBeVisible();
    await press('Terms of service', 'radio');
    expect(screen.getByText('No warranty')).toBeVisible();
});

test('a wrong password is refused with the form kept, and the sign-in that follows survives a restart', async () => {
    await launchApp();
    await signInWith({ Password: 'not the one 1' });
    expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the one 1');

    await signInWith();
    await screen.findByText('Home NAS');
    await quitApp();
    await launchApp();
    expect(await screen.findByText('Online')).toBeVisible();
});

test('a release build sends no password over plain HTTP to another machine', () => {
    const build = jest.replaceProperty(globalThis, '__DEV__', false);
    const { serverSchema } = require('@/lib/services/account');
    build.restore();

    expect(() => serverSchema.parse('http://files.example.org')).toThrow('must start with https://');
    expect(serverSchema.parse(' Files.Example.org/ ')).toBe('https://files.example.org');
});

test('with no connection a toast says so, the form stays filled, and signing in goes on by itself', async () => {
    await launchApp();
    await switchNetwork('offline');
    await signInWith();
    expect(await screen.findByText('No connection. Trying again…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(stack.account.password);

    await switchNetwork('cellular');
    expect(await screen.findByText('Home NAS')).toBeVisible();
});

test('a server that is down shows a toast, keeps the form, and is tried again', async () => {
    await launchApp();
    await stack.gateway.stop();
    try {
        await signInWith();
        expect(await screen.findByText('Server unreachable. Trying again…')).toBeOnTheScreen();
        expect(screen.getByLabelText('Password')).toHaveDisplayValue(stack.account.password);
    } finally {
        await stack.gateway.start();
    }
    expect(await screen.findByText('Home NAS', {}, { timeout: 60_000 })).toBeVisible();
});

test.each([200, 404])('an address where another site answers %i is named as such', async (status) => {
    const site = createServer((_request, response) => response.writeHead(status).end('<h1>Hello</h1>'));
    const url = await listenOnLoopback(site);
    try {
        await launchApp();
        await signInWith({ Server: url });
        expect(await screen.findByText(/is not a Nas File Access server$/)).toBeVisible();
    } finally {
        site.close();
    }
});

test('a 401 returns to Sign in, erases the token and keeps the account’s records', async () => {
    const account = await signIn(stack.url, stack.account);
    await launchApp({ signedInTo: { ...stack, account } });
    await screen.findByText('Home NAS');
    const accountRows = () => [...storedRows.keys()].filter((key) => key.includes(account.id));
    await waitFor(() => expect(accountRows()).not.toHaveLength(0));
    const before = accountRows();

    await call(`${stack.url}/auth/logout`, { method: 'POST', token: account.sessionToken });
    await moveApp('active');

    expect(await screen.findByText('Your sign-in has ended. Sign in again.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(account.email);
    expect(storedToken()).toBeUndefined();
    expect(accountRows()).toEqual(expect.arrayContaining(before));
});

test.each([
    ['wifi', 401],
    ['offline', 200],
] as const)('signing out (%s) erases the token, and the server then answers it with %i', async (network, status) => {
    const account = await signIn(stack.url, stack.account);
    await launchApp({ signedInTo: { ...stack, account } });
    await press('Settings');
    await switchNetwork(network);
    await press('Sign out');
    await answerDialog('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(storedToken()).toBeUndefined();
    await waitFor(async () =>
        expect((await call(`${stack.url}/devices`, { token: account.sessionToken })).status).toBe(status),
    );
});

describe('a locked keychain is no sign-out', () => {
    beforeEach(async () => {
        await launchApp({ signedInTo: stack });
        await screen.findByText('Home NAS');
        await quitApp();
    });

    test('a locked phone still reads the token', async () => {
        keychain.phone = 'locked';
        await launchApp();
        expect(await screen.findByText('Home NAS')).toBeVisible();
    });

    test.each([
        ['Retry', () => press('Retry')],
        ['coming to the front', () => moveApp('active')],
    ])('before the first unlock the app waits, and goes on at %s', async (_how, goOn) => {
        keychain.phone = 'restarted';
        await launchApp();
        expect(await screen.findByText('The app could not start')).toBeVisible();

        keychain.phone = 'unlocked';
        await goOn();
        expect(await screen.findByText('Home NAS')).toBeVisible();
    });
});
