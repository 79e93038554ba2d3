import { afterAll, afterEach, expect, test } from 'vitest';
import { bodyOf, outcome } from '../support/stack.ts';
import { startStandIn } from './standIn.ts';

const { request, misbehave, heal, reportStatus, close } = await startStandIn();
afterEach(() => heal());
afterAll(() => close());

test('fails the chosen route as often as it is told', async () => {
    await misbehave({ match: 'GET .*/files', fail: 'device_unreachable', times: 1 });
    expect(await outcome(request('/status'))).toBe('200');
    expect(await outcome(request('/files'))).toBe('404 device_unreachable');
    expect(await outcome(request('/files'))).toBe('200');
});

test('cuts a connection, and returns 401 until it is healed', async () => {
    await misbehave({ fail: 'cut', times: 1 });
    await misbehave({ fail: 'unauthorized' });
    await expect(request('/files')).rejects.toThrow();
    expect(await outcome(request('/files'))).toBe('401 unauthorized');
    await heal();
    expect(await outcome(request('/files'))).toBe('200');
});

test('delays an answer', async () => {
    await misbehave({ delayMs: 60_000 });
    await expect(request('/files', { signal: AbortSignal.timeout(300) })).rejects.toThrow('timeout');
});

test('reports the status that it is given', async () => {
    const volumes = [{ name: 'Volume 1', usedBytes: 950, totalBytes: 1000, health: 'failed' as const }];
    await reportStatus({ volumes });
    expect(await bodyOf(request('/status'))).toMatchObject({ volumes });
});
