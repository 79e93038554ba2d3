import { Agent } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { GATEWAY_LIMITS, RATES } from '../../gateway/src/limits.ts';
import { sendRaw } from '../support/rawHttp.ts';
import { openControlSocket } from '../support/scriptedAgent.ts';
import { call, outcome, register, startStack, type Stack } from '../support/stack.ts';

const GUESSES = RATES.wrongPasswordsPerGuesser.limit;

let stack: Stack;
beforeAll(async () => {
    stack = await startStack({ gatewayArgs: ['--trust-proxy'] });
});
afterAll(() => stack.close());

const from = (address: string) => ({ 'x-forwarded-for': address });
const login = (address: string, password: string, route = 'login') =>
    call(`${stack.url}/auth/${route}`, { json: { email: stack.account.email, password }, headers: from(address) });

async function countStatuses(times: number, send: (index: number) => Promise<{ status: number }>) {
    const counts: Record<number, number> = {};
    const answers = await Promise.all(Array.from({ length: times }, (_, index) => send(index)));
    for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
}

test("guesses at an account's password are stopped, even sent all at once, and the owner is not", async () => {
    // Only the last address is the proxy's word. The guesser wrote the others.
    const counts = await countStatuses(GUESSES + 5, (index) => login(`198.51.100.${index}, 192.0.2.1`, 'a guess'));
    expect(counts).toEqual({ 401: GUESSES, 429: 5 });

    const lucky = await login('192.0.2.1', stack.account.password);
    expect(Number(lucky.headers.get('retry-after'))).toBeGreaterThan(60);
    expect(await outcome(lucky)).toBe('429 rate_limited');
    expect((await login('192.0.2.1', 'a guess', 'logout')).status).toBe(429);
    expect((await login('192.0.2.2', stack.account.password)).status).toBe(200);
});

test('right passwords use up no guesses', async () => {
    for (let turn = 0; turn <= GUESSES; turn++) {
        expect((await login('192.0.2.3', stack.account.password)).status).toBe(200);
    }
});

test("guesses at a device's admin password are stopped, from whatever address", async () => {
    const { sessionToken: token } = await register(stack.url);
    const json = { id: stack.deviceId, adminPassword: 'a guess' };
    const guess = (index: number) => call(`${stack.url}/devices`, { token, json, headers: from(`203.0.113.${index}`) });
    expect(await countStatuses(GUESSES + 2, guess)).toEqual({ 403: GUESSES, 429: 2 });
});

test('a flood without a sign-in is refused, while a signed-in neighbour carries on', async () => {
    const agent = new Agent({ keepAlive: true, maxSockets: 8 });
    onTestFinished(() => agent.destroy());
    const { limit } = RATES.anonymousRequestsPerAddress;
    const headers = from('192.0.2.4');
    const counts = await countStatuses(limit + 20, () => sendRaw(stack.url, '/health', { agent, headers }));
    expect(counts).toEqual({ 200: limit, 429: 20 });
    expect((await stack.request('/files', { headers })).status).toBe(200);
});

test('unlinked agents are limited for each address, and never keep a linked one out', async () => {
    const crowd = await Promise.all(
        Array.from({ length: GATEWAY_LIMITS.unlinkedAgentsPerAddress }, () => openControlSocket(stack.url)),
    );
    onTestFinished(() => crowd.forEach((socket) => socket.terminate()));
    await expect(openControlSocket(stack.url)).rejects.toThrow('429');
    crowd.push(await openControlSocket(stack.url, { headers: from('192.0.2.5') }));

    await stack.agent.start();
    expect((await stack.request('/files')).status).toBe(200);
});

test('without --trust-proxy, a claimed address changes nothing', async () => {
    await stack.gateway.start(['--trust-proxy', '0']);
    const counts = await countStatuses(GUESSES + 1, (index) => login(`198.51.100.${index}`, 'a guess'));
    expect(counts).toEqual({ 401: GUESSES, 429: 1 });
});
