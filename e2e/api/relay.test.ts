import { once } from 'node:events';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { MIB } from '@nfa/common';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { noise } from '../support/noise.ts';
import { bearer, sendRaw, type RawOptions } from '../support/rawHttp.ts';
import { startScriptedAgent } from '../support/scriptedAgent.ts';
import {
    call,
    linkDevice,
    makeTempFolder,
    outcome,
    register,
    removeFolder,
    signIn,
    startGateway,
    type CallOptions,
    type TestAccount,
} from '../support/stack.ts';

let gateway: Awaited<ReturnType<typeof startGateway>>;
let agent: Awaited<ReturnType<typeof startScriptedAgent>>;
let account: TestAccount;
let base: string;
let answer: RequestListener;

beforeAll(async () => {
    gateway = await startGateway({ dataDir: await makeTempFolder() });
    agent = await startScriptedAgent(gateway.url, (request, response) => answer(request, response));
    account = await register(gateway.url);
    await linkDevice(gateway.url, account, agent.deviceId, 'any');
    base = `/devices/${agent.deviceId}`;
});
beforeEach(() => {
    answer = ({ method, url, headers }, response) => response.end(JSON.stringify({ method, url, headers }));
});
afterAll(async () => {
    agent.close();
    await gateway.stop();
    await removeFolder(gateway.dataDir);
});

const request = (route: string, options?: CallOptions) =>
    call(gateway.url + base + route, { token: account.sessionToken, ...options });
const raw = (path: string, options?: RawOptions) => sendRaw(gateway.url, path, options);
const nextArrival = () =>
    new Promise<[IncomingMessage, ServerResponse]>((resolve) => (answer = (...exchange) => resolve(exchange)));

describe('what reaches the agent', () => {
    test('no token, cookie, address or forged relay header', async () => {
        const forged = Object.fromEntries(Object.values(RELAY_HEADERS).map((name) => [name.toUpperCase(), '/forged']));
        const headers = {
            ...bearer(account),
            ...forged,
            cookie: 'a=b',
            'x-forwarded-for': '192.0.2.1',
            range: 'bytes=0-1',
        };
        expect((await raw(`${base}/files`, { headers })).json().headers).toEqual({
            host: expect.stringMatching(/^localhost/),
            connection: 'keep-alive',
            range: 'bytes=0-1',
            [RELAY_HEADERS.deviceBase]: base,
        });
    });

    test('B1: the query exactly as it was spelled', async () => {
        const url = '/files?path=%2F50%25%20%231%20%2B%20a%26b.jpg&q=a%2562c';
        expect((await raw(base + url, { headers: bearer(account) })).json().url).toBe(url);
    });

    test('a body of unknown length, whole, and never as a second request', async () => {
        answer = async (incoming, response) => response.end(await buffer(incoming));
        const sent = Buffer.concat([Buffer.from('GET /smuggled HTTP/1.1\r\n\r\n'), ...noise(3 * MIB, 'body')]);
        const echoed = await request('/files', { method: 'DELETE', body: new Blob([sent]).stream() });
        expect(sent.equals(await echoed.bytes())).toBe(true);
    });

    test("a client's hang-up while it waits for the answer", async () => {
        const hangUp = new AbortController();
        const arrival = nextArrival();
        request('/thumbnail', { signal: hangUp.signal }).catch(() => {});
        const [, response] = await arrival;
        hangUp.abort();
        await expect.poll(() => response.destroyed).toBe(true);
    });

    test('no request whose client hung up while it stood behind another', async () => {
        const open = new Set<ServerResponse>();
        answer = (_request, response) => open.add(response.once('close', () => open.delete(response)));
        const client = connect(Number(new URL(gateway.url).port), '127.0.0.1');
        client.write(
            `GET ${base}/files HTTP/1.1\r\nhost: gateway\r\nauthorization: Bearer ${account.sessionToken}\r\n\r\n`.repeat(
                3,
            ),
        );
        await expect.poll(() => open.size).toBeGreaterThan(0);
        client.destroy();
        await expect.poll(() => open.size).toBe(0);
    });

    test('an upload that was cut, as a failure and not as its end', async () => {
        const hangUp = new AbortController();
        const arrival = nextArrival();
        const body = new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from('half')) });
        request('/upload', { method: 'POST', body, signal: hangUp.signal }).catch(() => {});
        const received = buffer((await arrival)[0]);
        hangUp.abort();
        await expect(received).rejects.toThrow('aborted');
    });
});

describe('what reaches the client', () => {
    test("nothing of a hostile agent's that acts on the gateway's origin", async () => {
        const hostile = {
            'set-cookie': 'a=b',
            location: `${base}/../../auth/logout`,
            refresh: '0; url=/',
            'access-control-allow-origin': '*',
            'service-worker-allowed': '/',
            'clear-site-data': '"*"',
            'x-accel-redirect': '/health',
        };
        answer = (_request, response) =>
            response
                .writeHead(302, { ...hostile, 'content-type': 'text/javascript', 'content-security-policy': '' })
                .end();
        const { headers } = await raw(`${base}/files`, { headers: bearer(account) });
        expect(Object.keys(hostile).filter((name) => name in headers)).toEqual([]);
        expect(headers).toMatchObject({
            'content-type': 'text/plain',
            'content-security-policy': expect.stringMatching(/^sandbox; default-src 'none'/),
            'x-content-type-options': 'nosniff',
        });
    });

    test.for([
        ['a 401, which would sign the user out', 'HTTP/1.1 401 No\r\ncontent-length: 0\r\n\r\n'],
        ['a status that does not exist', 'HTTP/1.1 099 Odd\r\ncontent-length: 0\r\n\r\n'],
        ['a change of protocol', 'HTTP/1.1 101 Go\r\nconnection: upgrade\r\nupgrade: other\r\n\r\n'],
        ['something that is not HTTP', '\0\0\0 nonsense\r\n\r\n'],
    ])('"Device unreachable" for %s', async ([, bytes]) => {
        answer = ({ socket }) => socket.write(bytes);
        expect(await outcome(request('/files'))).toBe('404 device_unreachable');
    });

    test('an answer that may not be stored, if it asked for one', async () => {
        answer = (_request, response) => response.writeHead(200, { 'cache-control': 'private' }).end();
        const cacheRuleFor = async (headers = {}) =>
            (await request('/files', { headers })).headers.get('cache-control');
        expect(await cacheRuleFor()).toBe('private');
        expect(await cacheRuleFor({ 'cache-control': 'no-store' })).toBe('no-store, private');
    });

    test('a failure for a cut answer of unknown length', async () => {
        const arrival = nextArrival();
        const pending = request('/preview');
        const [, response] = await arrival;
        response.write('the first half');
        const begun = await pending;
        response.destroy();
        await expect(begun.text()).rejects.toThrow('terminated');
    });

    test.for([
        { agentSays: 'keep-alive', clientSays: 'keep-alive' },
        { agentSays: 'close', clientSays: 'keep-alive' },
        { agentSays: 'keep-alive', clientSays: 'close' },
    ])(
        'an early refusal of a big upload, though it reads only after sending all (%o)',
        async ({ agentSays, clientSays }) => {
            answer = (_request, response) => response.writeHead(507, { connection: agentSays }).end('full');
            const client = connect(Number(new URL(gateway.url).port), '127.0.0.1').pause();
            client.write(
                `POST ${base}/upload HTTP/1.1\r\nhost: gateway\r\nauthorization: Bearer ${account.sessionToken}\r\n` +
                    `connection: ${clientSays}\r\ncontent-length: ${64 * MIB}\r\n\r\n`,
            );
            await new Promise((resolve, reject) =>
                client.on('error', reject).write(Buffer.alloc(64 * MIB), (error) => error || resolve(0)),
            );
            expect(String(await once(client.resume(), 'data'))).toMatch(/^HTTP\/1.1 507/);
            client.destroy();
        },
    );

    test('a quick answer while transfers hold all the sockets they may', async () => {
        const held: ServerResponse[] = [];
        answer = ({ url }, response) => (url === '/files' ? response.end('list') : held.push(response));
        const transfers = Array.from({ length: 270 }, async () => (await request('/files/content')).text());
        await expect.poll(() => held.length).toBe(248);
        expect(await (await request('/files')).text()).toBe('list');

        answer = (_request, response) => response.end('file');
        for (const response of held) response.end('file');
        expect(new Set(await Promise.all(transfers))).toEqual(new Set(['file']));
    });
});

describe('a ticket', () => {
    async function ticketFor(path: string, holder = account): Promise<string> {
        const seen = await raw(`${base}/playback?path=${encodeURIComponent(path)}`, { headers: bearer(holder) });
        return seen.json().headers[RELAY_HEADERS.streamBase];
    }

    test('reads its one file with no header, whatever query is added', async () => {
        const ticket = await ticketFor('/50% #1 + a&b.mp4');
        expect(ticket).not.toContain(account.sessionToken);
        const { url } = (await raw(`${ticket}/low/3.ts?path=/other.mp4`)).json();
        expect(url).toBe('/stream/low/3.ts?path=%2F50%25%20%231%20%2B%20a%26b.mp4');
    });

    test.for(['/../files', '/%2e%2e/files', '/a/..%2F..%2Ffiles', '/.%2E/files'])(
        'cannot climb out by %s',
        async (rest) => {
            expect((await raw((await ticketFor('/a.mp4')) + rest, { method: 'DELETE' })).status).toBe(400);
        },
    );

    test('cannot bring a query of its own in its path', async () => {
        const { url } = (await raw(`${await ticketFor('/a.mp4')}/x%3Fpath=other%23`)).json();
        expect(new URL(url, 'http://agent').searchParams.getAll('path')).toEqual(['/a.mp4']);
    });

    test('is no session token, and cannot write', async () => {
        const ticket = await ticketFor('/a.mp4');
        expect(await outcome(request('/files', { token: ticket.split('/')[2] }))).toBe('401 unauthorized');
        for (const method of ['POST', 'PUT', 'PATCH']) expect((await raw(`${ticket}/x`, { method })).status).toBe(404);
    });

    test('is refused once altered or unsigned', async () => {
        const [header, , signature] = (await ticketFor('/a.mp4')).split('.');
        const [, otherClaims] = (await ticketFor('/b.mp4')).split('.');
        const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
        expect((await raw(`${header}.${otherClaims}.${signature}`)).status).toBe(401);
        expect((await raw(`/stream/${unsigned}.${otherClaims}.`)).status).toBe(401);
    });

    test('stays the same, also across a restart', async () => {
        const ticket = await ticketFor('/a.mp4');
        await gateway.start();
        await expect.poll(async () => (await raw(ticket)).status).toBe(200);
        expect(await ticketFor('/a.mp4')).toBe(ticket);
    });

    test('dies with its sign-in', async () => {
        const tablet = await signIn(gateway.url, account);
        const ticket = await ticketFor('/a.mp4', tablet);
        await raw('/auth/logout', { method: 'POST', headers: bearer(tablet) });
        expect((await raw(ticket, { headers: bearer(account) })).status).toBe(401);
    });

    test('dies with its link, and linking again does not revive it', async () => {
        const ticket = await ticketFor('/a.mp4');
        await request('', { method: 'DELETE' });
        expect((await raw(ticket)).status).toBe(401);
        await linkDevice(gateway.url, account, agent.deviceId, 'any');
        expect((await raw(ticket)).status).toBe(401);
    });
});
