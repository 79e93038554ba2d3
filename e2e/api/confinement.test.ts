import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, MIB } from '@nfa/common';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { GATEWAY_LIMITS } from '../../gateway/src/limits.ts';
import { bearer, sendRaw, type RawOptions } from '../support/rawHttp.ts';
import {
    launch,
    linkDevice,
    makeTempFolder,
    register,
    removeFolder,
    writeTree,
    type Program,
    type TestAccount,
} from '../support/stack.ts';

const READING_ROUTES = ['/files', '/files/content', '/thumbnail', '/preview', '/playback', '/stream/original/a'];

let root: string;
let program: Program;
let url: string;
let account: TestAccount;
let device: string;

beforeAll(async () => {
    root = await makeTempFolder();
    await writeTree(root, { 'outside.txt': 'outside', 'share/folder/inside.txt': 'inside' });
    await symlink(join(root, 'outside.txt'), join(root, 'share/file-link.txt'));
    await symlink('..', join(root, 'share/folder-link'));
    await symlink('data', join(root, 'share/data-link'));

    program = launch('--share share --data-dir share/data --port 0 --admin-password admin'.split(' '), { cwd: root });
    url = await program.waitFor(/Listening on (\S+)\n/);
    account = await register(url);
    device = `/devices/${(await linkDevice(url, account, await program.waitFor(/Device id: (\S+)\n/), 'admin')).id}`;
});
afterAll(async () => {
    await program.stop();
    await removeFolder(root);
});

const send = (path: string, { headers, ...options }: RawOptions = {}) =>
    sendRaw(url, path, { headers: { ...bearer(account), ...headers }, ...options });
const codesFor = async (spelledPath: string) =>
    new Set(
        await Promise.all(
            READING_ROUTES.map(async (route) => (await send(`${device}${route}?path=${spelledPath}`)).json().code),
        ),
    );

test('a file inside the share is served', async () => {
    expect(String((await send(`${device}/files/content?path=/folder/inside.txt`)).bytes)).toBe('inside');
});

test.for([
    '/../outside.txt',
    '../outside.txt',
    '/folder/../../outside.txt',
    '/%2e%2E/outside.txt',
    '%2F..%2Foutside.txt',
    '/..%5Coutside.txt',
    '/folder/inside.txt%00',
    '/folder&path=/../outside.txt',
])('the path %s is invalid on every route', async (path) => {
    expect(await codesFor(path)).toEqual(new Set(['invalid']));
});

test.for([
    '/%252e%252e/outside.txt',
    '/%c0%ae%c0%ae/outside.txt',
    '/file-link.txt',
    '/folder-link',
    '/folder-link/outside.txt',
    '/data/identity.json',
    '/data/gateway.sqlite',
    '/data-link/ticket.key',
])('nothing is found at %s on any route', async (path) => {
    expect(await codesFor(path)).toEqual(new Set(['not_found']));
});

test('a path past the limit of length or depth is invalid', async () => {
    expect(await codesFor(`/${'a'.repeat(100)}`.repeat(LIMITS.pathBytes / 100 + 1))).toEqual(new Set(['invalid']));
    expect(await codesFor('/a'.repeat(LIMITS.pathDepth + 1))).toEqual(new Set(['invalid']));
});

test('headers and JSON bodies past their limits are refused', async () => {
    const post = (path: string, bytes: number) =>
        send(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: ' '.repeat(bytes) });
    expect((await post('/auth/login', GATEWAY_LIMITS.jsonBodyBytes + 1)).json().code).toBe('too_large');
    expect((await post(`${device}/upload/check`, LIMITS.jsonBodyBytes + 1)).json().code).toBe('too_large');
    expect((await send(`/health?${'a'.repeat(GATEWAY_LIMITS.headerBytes)}`)).status).toBe(431);
});

test('a JSON body that is announced as too large is refused before it is sent', async () => {
    const announced = {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'content-length': `${999 * MIB}` },
    };
    for (const path of ['/auth/login', `${device}/upload/check`])
        expect((await send(path, announced)).status).toBe(413);
});
