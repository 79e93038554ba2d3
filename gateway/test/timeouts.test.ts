import type { RequestListener, ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { GIB } from '@nfa/common';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { call, linkDevice, register, type TestAccount } from '../../e2e/support/client.ts';
import { makeTempFolder, removeFolder } from '../../e2e/support/folders.ts';
import { noise } from '../../e2e/support/noise.ts';
import { bearer, openRaw } from '../../e2e/support/rawHttp.ts';
import { startScriptedAgent } from '../../e2e/support/scriptedAgent.ts';
import { createApp } from '../src/app.ts';
import { listen } from '../src/http/listener.ts';
import { GATEWAY_LIMITS } from '../src/limits.ts';
import { openServices } from '../src/services.ts';

const STALL_MS = 1_000;

const running = new AsyncDisposableStack();
let url: string;
let account: TestAccount;
let route: string;
let answer: RequestListener;

beforeAll(async () => {
    const dataDir = running.adopt(await makeTempFolder(), removeFolder);
    const app = createApp(await openServices(dataDir, running), {
        trustProxy: 0,
        register: true,
        webDir: `${dataDir}/web`,
    });
    const openPort = async () => running.use(await listen(app, { host: '127.0.0.1', port: 0 })).url;
    const patientUrl = await openPort();
    vi.spyOn(GATEWAY_LIMITS, 'stalledClientMs', 'get').mockReturnValue(STALL_MS);
    url = await openPort();

    const agent = await startScriptedAgent(patientUrl, (request, response) => answer(request, response));
    running.defer(agent.close);
    account = await register(patientUrl);
    await linkDevice(patientUrl, account, agent.deviceId, 'any');
    route = `/devices/${agent.deviceId}/upload`;
});
afterAll(() => running.disposeAsync());

test('a device may take longer to answer, or to go on, than a client may stall', async () => {
    answer = async (request, response) => {
        await finished(request.resume());
        response.write(await setTimeout(2 * STALL_MS, 'slow '));
        response.end(await setTimeout(2 * STALL_MS, 'but whole'));
    };
    const slow = await call(url + route, { token: account.sessionToken, json: {} });
    expect(await slow.text()).toBe('slow but whole');
});

test('a client that stops reading is dropped, and the agent is told', async () => {
    let sending: ServerResponse | undefined;
    answer = (_request, response) => (sending = Readable.from(noise(GIB, 'film')).pipe(response));
    const download = await openRaw(url, route, { headers: bearer(account) });
    await expect.poll(() => sending?.destroyed).toBe(true);
    await expect(finished(download.resume())).rejects.toThrow('aborted');
});

test('a client that stops sending is dropped, and the agent is told', async () => {
    const received = new Promise((resolve) => (answer = (request) => request.resume().once('error', resolve)));
    const upload = openRaw(url, route, { method: 'POST', headers: { ...bearer(account), 'content-length': '10' } });
    await expect(upload).rejects.toThrow();
    expect(await received).toMatchObject({ message: 'aborted' });
});
