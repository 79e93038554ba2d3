import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { call, launch, outcome, register, signIn, startStack, type Stack } from '../support/stack.ts';

let stack: Stack;
beforeAll(async () => {
    stack = await startStack();
});
afterAll(() => stack.close());

const post = (route: string, json: unknown) => call(`${stack.url}/auth/${route}`, { json });
const statusWith = async ({ sessionToken }: { sessionToken: string }) =>
    (await call(`${stack.url}/devices`, { token: sessionToken })).status;

test('an e-mail address matches whatever its case or surrounding spaces', async () => {
    const account = await register(stack.url, '  Mixed.Case@Example.org ');
    expect(account.email).toBe('mixed.case@example.org');
    expect((await signIn(stack.url, { ...account, email: 'MIXED.case@example.ORG  ' })).id).toBe(account.id);

    const duplicate = await post('register', { email: 'mixed.CASE@example.org', password: 'another pass 2' });
    expect(duplicate.status).toBe(409);
    expect(await duplicate.json()).toEqual({ code: 'account_exists', message: 'Account already exists' });
});

test('of two sign-ups at once for one address, one wins', async () => {
    const credentials = { email: 'twice@example.org', password: 'same moment 1' };
    const answers = await Promise.all([post('register', credentials), post('register', credentials)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a password matches however its accents are composed', async () => {
    const email = 'accents@example.org';
    await post('register', { email, password: 'café crème 1'.normalize('NFC') });
    expect((await post('login', { email, password: 'café crème 1'.normalize('NFD') })).status).toBe(200);
});

test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await post('login', { email: stack.account.email, password: 'not the one 1' });
    const unknown = await post('login', { email: 'nobody@example.org', password: 'not the one 1' });
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(await wrong.json()).toEqual(await unknown.json());
});

test('signing out with the token ends that sign-in, and with the password all of them', async () => {
    const phone = await register(stack.url);
    const [tablet, laptop] = await Promise.all([signIn(stack.url, phone), signIn(stack.url, phone)]);

    expect((await call(`${stack.url}/auth/logout`, { method: 'POST', token: phone.sessionToken })).status).toBe(204);
    expect((await post('logout', { email: phone.email, password: 'not the one 1' })).status).toBe(401);
    expect(await Promise.all([phone, tablet, laptop].map(statusWith))).toEqual([401, 200, 200]);

    expect((await post('logout', { email: phone.email, password: phone.password })).status).toBe(204);
    expect(await Promise.all([tablet, laptop, stack.account].map(statusWith))).toEqual([401, 401, 200]);
});

test('reset-password works beside a running gateway and ends the old sign-ins', async () => {
    const account = await register(stack.url);
    const reset = launch(['reset-password', ` ${account.email.toUpperCase()}`, '--data-dir', stack.gateway.dataDir]);
    const password = await reset.waitFor(/New password: (\S+)\n/);
    expect(await reset.exited).toBe(0);

    expect(await Promise.all([account, stack.account].map(statusWith))).toEqual([401, 200]);
    expect((await post('login', account)).status).toBe(401);
    expect((await signIn(stack.url, { ...account, password })).id).toBe(account.id);
});

test('no password or token is stored or logged as it is, and secrets are for their owner alone', async () => {
    const { gateway, agent, account, adminPassword } = stack;
    const gatewayFiles = (await readdir(gateway.dataDir)).filter((name) => !name.endsWith('.lock'));
    const files = [...gatewayFiles.map((name) => join(gateway.dataDir, name)), join(agent.dataDir, 'identity.json')];

    let written = gateway.output() + agent.output();
    for (const file of files) {
        expect((await stat(file)).mode & 0o777, file).toBe(0o600);
        written += await readFile(file, 'latin1');
    }
    expect(written).toContain(account.email);
    for (const secret of [account.password, account.sessionToken, adminPassword]) {
        expect(written.includes(secret)).toBe(false);
    }
});

test('--no-register refuses new accounts and keeps the others', async () => {
    await stack.gateway.start(['--no-register']);
    const latecomer = { email: 'late@example.org', password: 'too late 123' };
    expect(await outcome(post('register', latecomer))).toBe('403 forbidden');
    expect((await signIn(stack.url, stack.account)).id).toBe(stack.account.id);
});
