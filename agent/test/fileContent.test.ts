import { truncate, utimes, writeFile } from 'node:fs/promises';
import { MIB } from '@nfa/common';
import { expect, test } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { TestDevice } from './support/device.ts';

test('ranges give exactly their bytes', async () => {
    const device = await TestDevice.indexed({ 'digits.txt': '0123456789', empty: '' });
    const ask = async (Range: string, path = '/digits.txt') => {
        const answer = await device.read(path, { headers: { Range } });
        return [answer.status, answer.headers.get('Content-Range'), answer.ok ? await answer.text() : null];
    };

    expect(await ask('bytes=2-4')).toEqual([206, 'bytes 2-4/10', '234']);
    expect(await ask('bytes=8-')).toEqual([206, 'bytes 8-9/10', '89']);
    expect(await ask('bytes=9-99')).toEqual([206, 'bytes 9-9/10', '9']);
    expect(await ask('bytes=-3')).toEqual([206, 'bytes 7-9/10', '789']);
    expect(await ask('bytes=-99')).toEqual([206, 'bytes 0-9/10', '0123456789']);
    expect(await ask('bytes=10-')).toEqual([416, 'bytes */10', null]);
    expect(await ask('bytes=0-', '/empty')).toEqual([416, 'bytes */0', null]);
    for (const ignored of ['bytes=0-1,5-6', 'lines=1-2']) expect(await ask(ignored)).toEqual([200, null, '0123456789']);
    expect(await device.text('/empty')).toBe('');
    expect(await outcome(device.read('/'))).toBe('400 invalid');
});

test('S7: the ETag changes with the bytes, even where size and modified time do not', async () => {
    const device = await TestDevice.indexed();
    const save = async (text: string) => {
        await device.write({ 'a.txt': text });
        await utimes(device.onDisk('a.txt'), 1000, 1000);
        return (await device.read('/a.txt', { method: 'HEAD' })).headers.get('ETag')!;
    };
    const tag = await save('first');
    const conditions = ['If-None-Match', 'If-Range', 'If-Match'];
    const outcomes = () =>
        Promise.all(
            conditions.map((name) => outcome(device.read('/a.txt', { headers: { Range: 'bytes=2-', [name]: tag } }))),
        );

    expect(tag).toMatch(/^"/);
    expect(await outcomes()).toEqual(['304', '206', '206']);
    await expect.poll(() => save('other')).not.toBe(tag);
    expect(await outcomes()).toEqual(['206', '200', '412 precondition_failed']);
});

test('a stored page is sent uncompressed, as a sandboxed download', async () => {
    const name = 'pagé "1"\r\nX-Injected: 1.html';
    const device = await TestDevice.indexed({ [name]: '<p>'.repeat(1000) });

    const { headers } = await device.read(`/${name}`);
    expect(Object.fromEntries(headers)).toMatchObject({
        'content-length': '3000',
        'content-disposition': expect.stringMatching(/^attachment/),
        'content-security-policy': expect.stringMatching(/^sandbox;/),
        'x-content-type-options': 'nosniff',
    });
    expect([headers.get('Content-Encoding'), headers.get('X-Injected')]).toEqual([null, null]);
});

test.each([
    ['shrinks', (file: string) => truncate(file, MIB)],
    ['is rewritten', (file: string) => writeFile(file, 'new', { flag: 'r+' })],
])('a file that %s while it is sent fails the transfer', async (_, change) => {
    const device = await TestDevice.indexed({ 'big.bin': '' });
    await truncate(device.onDisk('big.bin'), 96 * MIB);
    await utimes(device.onDisk('big.bin'), 1000, 1000);

    const answer = await device.read('/big.bin');
    await change(device.onDisk('big.bin'));
    await expect(answer.arrayBuffer()).rejects.toThrow('terminated');
});
