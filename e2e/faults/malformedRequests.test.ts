import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { dirname, join } from 'node:path';
import { errorBodySchema, type Playback } from '@nfa/common';
import { TUNNEL } from '@nfa/common/server/tunnelProtocol';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { generateSong } from '../support/generateMedia.ts';
import { bearer, sendRaw } from '../support/rawHttp.ts';
import { openControlSocket } from '../support/scriptedAgent.ts';
import { bodyOf, removeFolder, startStack, writeTree, type Stack } from '../support/stack.ts';
import { damaged, FILES, ROUTES, TUS } from './malformedRequests.ts';

const RUNS = { numRuns: IS_FULL_RUN ? 1_000 : 60 };

let stack: Stack;
let song: string;
let callers = 0;
beforeAll(async () => {
    stack = await startStack({ files: FILES, gatewayArgs: ['--trust-proxy'] });
    song = await generateSong(join(stack.tempDir, 'tune.wav'), { seconds: 2 });
});
afterAll(() => stack.close());

/** Real addresses, so that requests get past the gateway's checks to the code behind them. */
async function resolve(route: string): Promise<string> {
    // Earlier requests may have put a folder where a file was, or the reverse.
    for (const path of Object.keys(FILES)) await removeFolder(join(stack.share, path.split('/')[0]));
    await writeTree(stack.share, FILES);
    await copyFile(song, join(stack.share, 'tune.wav'));
    const params = { path: '/tune.wav', quality: 'low' };
    const { url } = await bodyOf<Playback>(stack.request('/playback', { params }));
    const upload = await stack.request('/uploads', { method: 'POST', headers: TUS.creation });
    return route
        .replace('{device}', `/devices/${stack.deviceId}`)
        .replace('{ticket}', url.split('/', 3).join('/'))
        .replace('{conversion}', dirname(url))
        .replace('{upload}', upload.headers.get('location')!);
}

test.for(ROUTES)('$method $route never fails on a malformed request', { timeout: 600_000 }, async (wellFormed) => {
    const requests = damaged({ ...wellFormed, route: await resolve(wellFormed.route) });
    await fc.assert(
        fc.asyncProperty(requests, async ({ path, headers, ...request }) => {
            // A new address each time, since a rate limit would hide what lies behind it.
            const caller = { 'x-forwarded-for': `198.18.${++callers >> 8}.${callers & 255}` };
            const signedIn = !path.startsWith('/auth') && bearer(stack.account);
            const answer = await sendRaw(stack.url, path, {
                ...request,
                headers: { ...caller, ...signedIn, ...headers },
            });

            expect(answer.status, stack.gateway.output() + stack.agent.output()).toBeLessThan(500);
            if (answer.status < 400 || answer.bytes.length === 0) return;
            const { code } = errorBodySchema.parse(answer.json());
            if (wellFormed.route.startsWith('{') && path.includes(`${stack.deviceId}/`))
                expect(code).not.toMatch(/device_unreachable|rate_limited/);
        }),
        RUNS,
    );
});

test('bytes that are not HTTP, and messages that are not the tunnel protocol, do no harm', async () => {
    const upgrade = `GET ${TUNNEL.controlPath} HTTP/1.1\r\nhost: a\r\nconnection: upgrade\r\nupgrade: websocket\r\n\r\n`;
    const openings = fc.constantFrom(
        '',
        'GET /',
        upgrade,
        `GET / HTTP/1.1\r\nhost: a\r\n\r\n${upgrade}`,
        'POST /auth/login HTTP/1.1\r\nhost: a\r\ntransfer-encoding: chunked\r\n\r\n',
    );
    await fc.assert(
        fc.asyncProperty(openings, fc.uint8Array(), async (opening, bytes) => {
            const socket = connect(Number(new URL(stack.url).port), '127.0.0.1').resume();
            await once(socket.end(Buffer.concat([Buffer.from(opening), bytes])), 'close').catch(() => {});
        }),
        RUNS,
    );

    const control = await openControlSocket(stack.url);
    for (const text of ['', '{', 'null', '{"type":"passwordChecked","checkId":1,"correct":true}']) control.send(text);
    control.send(Buffer.alloc(TUNNEL.maxControlMessageBytes + 1));
    await once(control, 'close');

    expect((await stack.request('/files')).status).toBe(200);
    expect(stack.gateway.output() + stack.agent.output()).not.toMatch(/request failed|Cannot reach/);
});
