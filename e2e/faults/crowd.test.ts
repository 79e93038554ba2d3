import { MIB } from '@nfa/common';
import { expect, onTestFinished, test } from 'vitest';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { sha256, sha256OfStream } from '../support/hashes.ts';
import { someBytes } from '../support/noise.ts';
import { beginDownload } from '../support/rawHttp.ts';
import { startScriptedAgent } from '../support/scriptedAgent.ts';
import { call, linkDevice, startStack } from '../support/stack.ts';
import { noteLevels, WITH_MEMORY_PROBE } from '../support/usage.ts';

const IDLE_AGENTS = IS_FULL_RUN ? 500 : 40;
const STREAMS = IS_FULL_RUN ? 50 : 10;
const FILM = someBytes((IS_FULL_RUN ? 100 : 16) * MIB, 'film');

test(`${IDLE_AGENTS} idle agents stay connected beside ${STREAMS} streams`, { timeout: 600_000 }, async () => {
    const stack = await startStack({ files: { 'film.bin': FILM }, env: WITH_MEMORY_PROBE });
    const crowd: Awaited<ReturnType<typeof startScriptedAgent>>[] = [];
    const dismissCrowd = () => crowd.forEach((agent) => agent.close());
    onTestFinished(stack.close);
    onTestFinished(dismissCrowd);
    await sha256OfStream(await beginDownload(stack, '/film.bin'));
    const aboveLevel = await noteLevels(stack);

    while (crowd.length < IDLE_AGENTS) {
        const agent = await startScriptedAgent(stack.url, (_request, response) => response.end(agent.deviceId));
        crowd.push(agent);
        await linkDevice(stack.url, stack.account, agent.deviceId, 'any');
        // Linking warms a pool for minutes. After a restart, all redial at once and come back idle.
        if (crowd.length % 100 === 0 || crowd.length === IDLE_AGENTS) await stack.gateway.start();
    }
    const socketCounts = () => new Set(crowd.map(({ dataSockets }) => dataSockets.size));
    await expect.poll(socketCounts).toEqual(new Set([2]));
    await expect.poll(async () => (await stack.request('/files')).status).toBe(200);
    const idleSockets = crowd.flatMap(({ dataSockets }) => [...dataSockets]);

    const streams = await Promise.all(Array.from({ length: STREAMS }, () => beginDownload(stack, '/film.bin')));
    expect(new Set(await Promise.all(streams.map(sha256OfStream)))).toEqual(new Set([sha256(FILM)]));
    expect(idleSockets.filter((socket) => socket.destroyed)).toHaveLength(0);
    for (const { deviceId } of crowd.slice(0, 5)) {
        const answer = await call(`${stack.url}/devices/${deviceId}/status`, { token: stack.account.sessionToken });
        expect(await answer.text()).toBe(deviceId);
    }

    dismissCrowd();
    await expect.poll(aboveLevel, { timeout: 90_000, interval: 1000 }).toEqual([]);
});
