import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { GIB } from '@nfa/common';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { beginDownload } from '../support/rawHttp.ts';
import { GREETING, openControlSocket } from '../support/scriptedAgent.ts';
import {
    call,
    linkDevice,
    listDevices,
    outcome,
    register,
    signIn,
    startStack,
    writeSparseFile,
    type Stack,
    type TestAccount,
} from '../support/stack.ts';

let stack: Stack;
beforeAll(async () => {
    stack = await startStack({ files: { 'note.txt': 'private' } });
    await writeSparseFile(join(stack.share, 'film.bin'), GIB);
});
afterAll(() => stack.close());

const readNote = ({ sessionToken } = stack.account) =>
    stack.request('/files/content', { params: { path: '/note.txt' }, token: sessionToken });
const tryLink = ({ sessionToken }: TestAccount, id: string, adminPassword: string) =>
    call(`${stack.url}/devices`, { token: sessionToken, json: { id, adminPassword } });
const unlink = ({ sessionToken }: TestAccount) => stack.request('', { method: 'DELETE', token: sessionToken });

test('another account gets the answer of a device that does not exist, and no bytes', async () => {
    const stranger = await register(stack.url);
    expect(await outcome(readNote(stranger))).toBe('404 device_unreachable');
    expect(await outcome(unlink(stranger))).toBe('404 device_unreachable');
    expect(await outcome(tryLink(stranger, 'AAAA-BBBB-CCCC-DDDD', 'x'))).toBe('404 device_unreachable');
    expect(await outcome(tryLink(stranger, stack.deviceId, 'a guess'))).toBe('403 wrong_admin_password');
    expect(await listDevices(stack.url, stranger)).toEqual([]);
    expect(await (await readNote()).text()).toBe('private');
});

test('a device id is read without regard to case, spaces or hyphens, and linking twice changes nothing', async () => {
    const [{ linkedAt }] = await listDevices(stack.url, stack.account);
    const typed = ` ${stack.deviceId.toLowerCase().replaceAll('-', ' ')} `;
    await linkDevice(stack.url, stack.account, typed, stack.adminPassword);
    expect(await listDevices(stack.url, stack.account)).toMatchObject([{ id: stack.deviceId, linkedAt, online: true }]);

    const url = `${stack.url}/devices/${typed.replaceAll(' ', '')}/files`;
    expect((await call(url, { token: stack.account.sessionToken })).status).toBe(200);
});

test("a second agent cannot take a device's id", async () => {
    const greeting = { ...GREETING, id: stack.deviceId, deviceId: stack.deviceId };
    const impostor = await openControlSocket(stack.url, { secret: stack.deviceId, greeting });
    expect(await listDevices(stack.url, stack.account)).toMatchObject([{ name: 'Home NAS', online: true }]);
    expect(await (await readNote()).text()).toBe('private');
    expect(stack.agent.output()).not.toContain('Cannot reach');
    impostor.terminate();
});

test('an agent that is displaced by a copy of its own identity says so, and comes back', async () => {
    const { secret, passwordId } = JSON.parse(await readFile(join(stack.agent.dataDir, 'identity.json'), 'utf8'));
    await openControlSocket(stack.url, { secret, greeting: { ...GREETING, passwordId } });
    await stack.agent.waitFor(/a copy of this identity[^]*Connected to the gateway again/);
    expect(await (await readNote()).text()).toBe('private');
});

test('signing out ends its transfer under way, and refuses the token from then on', async () => {
    const tablet = await signIn(stack.url, stack.account);
    const download = await beginDownload(stack, '/film.bin', tablet);
    await call(`${stack.url}/auth/logout`, { method: 'POST', token: tablet.sessionToken });
    await expect(finished(download.resume())).rejects.toThrow('aborted');
    expect(await outcome(readNote(tablet))).toBe('401 unauthorized');
});

test("unlinking ends that account's transfer under way, and no other account's link", async () => {
    const guest = await register(stack.url);
    await linkDevice(stack.url, guest, stack.deviceId, stack.adminPassword);
    const download = await beginDownload(stack, '/film.bin', guest);
    expect((await unlink(guest)).status).toBe(204);
    await expect(finished(download.resume())).rejects.toThrow('aborted');
    expect(await outcome(readNote(guest))).toBe('404 device_unreachable');
    expect((await readNote()).status).toBe(200);
});

test('a stopped agent is unreachable, and shows when it was last seen', async () => {
    const stoppedAt = Date.now();
    expect(await stack.agent.stop()).toBe(0);
    await stack.untilOnline(false);
    expect(await (await readNote()).json()).toEqual({ code: 'device_unreachable', message: 'Device unreachable' });
    const lastSeen = async () => Date.parse((await listDevices(stack.url, stack.account))[0].lastSeen);
    await expect.poll(lastSeen).toBeGreaterThanOrEqual(stoppedAt);

    await stack.agent.start();
    expect(await (await readNote()).text()).toBe('private');
});

test.for(['agent', 'gateway'] as const)(
    'a download fails when the %s is killed, and a restart keeps sign-ins and links',
    async (part) => {
        const download = await beginDownload(stack, '/film.bin');
        await stack[part].stop('SIGKILL');
        await expect(finished(download.resume())).rejects.toThrow('aborted');

        await stack[part].start();
        await stack.untilOnline();
        expect(await (await readNote()).text()).toBe('private');
    },
);

test('a new admin password unlinks every account, and only the new one links again', async () => {
    await stack.agent.start(['--admin-password', 'changed 2']);
    expect(stack.agent.output()).toContain(`Device id: ${stack.deviceId}`);
    expect(await listDevices(stack.url, stack.account)).toEqual([]);
    expect(await outcome(readNote())).toBe('404 device_unreachable');

    expect((await tryLink(stack.account, stack.deviceId, stack.adminPassword)).status).toBe(403);
    expect((await tryLink(stack.account, stack.deviceId, 'changed 2')).status).toBe(201);
    expect((await readNote()).status).toBe(200);
});

test('Acceptance 2: a model off the allow-list names the other app and is not saved', async () => {
    await stack.agent.start(['--model', 'Disk Box 100']);
    const account = await register(stack.url);
    const answer = await tryLink(account, stack.deviceId, stack.adminPassword);
    expect(answer.status).toBe(422);
    expect(await answer.json()).toEqual({
        code: 'unsupported_model',
        otherApp: 'VLC',
        message: expect.stringContaining('VLC'),
    });
    expect(await listDevices(stack.url, account)).toEqual([]);
});
