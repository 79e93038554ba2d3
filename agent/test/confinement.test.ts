import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { StartupError } from '@nfa/common/server/systemErrors';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { writeTree } from '../../e2e/support/folders.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

const SECRET = 'not for clients';

/** Beside the share lies `share-private`, whose path starts with the share's. */
async function deviceWithLinks() {
    const device = await TestDevice.prepare({
        'Docs/a.txt': 'inside',
        'Docs/a.jpg': photo(),
        '@eaDir/secret.jpg': SECRET,
    });
    device.dataDir = device.onDisk('Apps/agent');
    await writeTree(device.dataDir, { 'secret.jpg': SECRET });
    await writeTree(device.home, { 'share-private/secret.jpg': SECRET });
    const links = {
        out: '../share-private',
        'out.jpg': join(device.home, 'share-private/secret.jpg'),
        chain: 'out',
        data: 'Apps/agent',
        litter: '@eaDir',
        loop: 'loop',
        dangling: '../share-private/new',
        shortcut: 'Docs',
        'alias.jpg': 'Docs/a.jpg',
        'Docs/top': '..',
    };
    for (const [name, target] of Object.entries(links)) await symlink(target, device.onDisk(name));
    return device.startIndexed();
}

test('".." is refused in any spelling, by every route', async () => {
    const device = await deviceWithLinks();
    const spellings = ['/..', '/%2e%2e', '/.%2E', '%2F..', '/Docs/../..', '//..', '/./..', '/..%5C..', '..', '/%00/..'];
    for (const route of ['GET /files', 'GET /files/content', 'PATCH /files', 'DELETE /files', 'POST /folders']) {
        const [method, url] = route.split(' ');
        const ask = (query: string) =>
            outcome(
                device.request(`${url}?${query}`, { method, json: method === 'PATCH' ? { name: 'b' } : undefined }),
            );
        for (const up of spellings)
            expect(await ask(`path=${up}/share-private/secret.jpg`), route + up).toBe('400 invalid');
        expect(await ask('path=/Docs&path=/..')).toBe('400 invalid');
    }
    expect(await outcome(device.read('/%2e%2e/share-private/secret.jpg'))).toBe('404 not_found');
});

test('no path reads, lists or changes what lies outside the share or in the data folder', async () => {
    const device = await deviceWithLinks();
    const outside = join(device.home, 'share-private');
    const detour = fc.array(fc.constantFrom('/.', '/', '/Docs/top', '/shortcut/top'), { maxLength: 3 });
    const forbidden = fc.constantFrom('/out', '/chain', '/data', '/litter', '/Apps/agent', '/loop', '/dangling');

    const isRefused = fc.asyncProperty(detour, forbidden, async (steps, end) => {
        const [folder, file] = [steps.join('') + end, `${steps.join('')}${end}/secret.jpg`];
        const answers = [
            device.request('/files', { params: { path: folder } }),
            device.request('/files', { params: { path: folder, q: 'secret' } }),
            device.read(file),
            device.rename(file, 'mine.jpg'),
            device.delete(file),
            device.makeFolder(`${folder}/made/here`),
        ];
        expect(await Promise.all(answers.map(outcome))).toEqual(Array(6).fill('404 not_found'));
    });
    await fc.assert(isRefused, { numRuns: 40 });

    expect(await outcome(device.read('/out.jpg'))).toBe('404 not_found');
    expect(await device.find('secret')).toEqual([]);
    expect(await readdir(outside)).toEqual(['secret.jpg']);
    expect(await readFile(join(device.dataDir, 'secret.jpg'), 'utf8')).toBe(SECRET);
});

test('links within the share list and open, and their targets show once in Photos', async () => {
    const device = await deviceWithLinks();

    expect(await device.list()).toEqual(['Apps', 'Docs', 'shortcut', 'alias.jpg']);
    expect(await device.text('/shortcut/a.txt')).toBe('inside');
    expect(await device.find('a.txt', { path: '/shortcut' })).toEqual(['/shortcut/a.txt']);
    expect(await device.names('/photos')).toEqual(['a.jpg']);
});

test('deleting or renaming a link leaves its target alone', async () => {
    const device = await deviceWithLinks();
    await device.write({ 'Holder/': '' });
    await symlink('../../share-private', device.onDisk('Holder/out'));

    expect(await outcome(device.rename('/alias.jpg', 'other.jpg'))).toBe('200');
    for (const path of ['/shortcut/', '/other.jpg', '/out', '/Holder'])
        expect(await outcome(device.delete(path))).toBe('204');
    expect(await device.list('/Docs')).toEqual(['top', 'a.jpg', 'a.txt']);
    expect(await readdir(join(device.home, 'share-private'))).toEqual(['secret.jpg']);
});

test('a folder that holds the data folder can be neither renamed nor deleted', async () => {
    const device = await deviceWithLinks();

    expect(await device.list('/Apps')).toEqual([]);
    for (const path of ['/Apps', '/Docs/top/Apps']) {
        expect(await outcome(device.rename(path, 'Open'))).toBe('403 forbidden');
        expect(await outcome(device.delete(path))).toBe('403 forbidden');
    }
    expect(await outcome(device.delete('/Apps/agent'))).toBe('404 not_found');
    expect(existsSync(device.dataDir)).toBe(true);
});

test('B3: litter is never listed, found or served, and nothing can be given its names', async () => {
    const litter = [
        '@eaDir/a.jpg',
        '#recycle/a.jpg',
        '#snapshot/a.jpg',
        '._a.jpg',
        '.DS_Store',
        'THUMBS.DB',
        '.Trash-1000/a.jpg',
        'Trip/.nas-file-access/a.jpg',
    ];
    const kept = ['Trip/', '#1 hit.jpg', '...One More.flac', '.profile', '@home.txt'];
    const device = await TestDevice.indexed(Object.fromEntries([...litter, ...kept].map((path) => [path, photo()])));

    expect(await device.list()).toEqual(['Trip', ...kept.slice(1)]);
    expect(await device.names('/photos')).toEqual(['#1 hit.jpg']);
    expect(await device.find('a.jpg')).toEqual([]);
    for (const path of [...litter, '.nas-file-access/marker.json']) {
        expect(await outcome(device.read(`/${path}`))).toBe('404 not_found');
        expect(await outcome(device.delete(`/${path}`))).toBe('404 not_found');
    }
    expect(await (await device.rename('/@home.txt', '._home')).json()).toMatchObject({
        code: 'invalid',
        message: expect.stringContaining('"._home" is kept for system files'),
    });
    expect(await outcome(device.makeFolder('/Trip/@eaDir/mine'))).toBe('400 invalid');
});

test('a pipe is not listed, and holds up neither a request nor the index', async () => {
    const device = await TestDevice.prepare({ 'a.jpg': photo() });
    execFileSync('mkfifo', [device.onDisk('pipe.jpg')]);
    await device.startIndexed();

    expect(await device.list()).toEqual(['a.jpg']);
    expect(await outcome(device.read('/pipe.jpg'))).toBe('400 invalid');
    expect(await outcome(device.request('/files?path=/pipe.jpg'))).toBe('400 invalid');
});

test.each(['never made', 'share/a.txt', 'data'])('sharing "%s" stops the start with one line', async (path) => {
    const device = await TestDevice.prepare({ 'a.txt': '' });
    device.shareDir = join(device.home, path);

    const error = await device.start().catch((error) => error);
    expect(error).toBeInstanceOf(StartupError);
    expect(error.message).toMatch(/^.*folder to share.*$/);
});
