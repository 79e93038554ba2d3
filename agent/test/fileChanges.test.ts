import * as fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { moveWithoutOverwrite } from '../src/files/moveWithoutOverwrite.ts';
import { photo } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

vi.mock('node:fs/promises', async (original) => {
    const real = await original<typeof fs>();
    return { ...real, link: vi.fn(real.link) };
});
afterEach(() => vi.mocked(fs.link).mockReset());

const systemError = (code: string) => Object.assign(new Error(code), { code });

test('B1: odd characters survive every operation, and deleting a%62c spares abc', async () => {
    const odd = '50% #1 + a&b';
    const device = await TestDevice.indexed({ abc: 'plain', 'a%62c': 'encoded' });

    expect(await outcome(device.makeFolder(`/${odd}`))).toBe('201');
    await device.write({ [`${odd}/${odd}.txt`]: 'bytes' });
    expect(await device.list(`/${odd}`)).toEqual([`${odd}.txt`]);
    expect(await outcome(device.rename(`/${odd}/${odd}.txt`, `$1 '${odd}=%20.txt`))).toBe('200');
    const [found] = await device.find("$1 '50% #1 +");
    expect(await device.text(found)).toBe('bytes');

    for (const path of [`/${odd}`, '/a%62c']) expect(await outcome(device.delete(path))).toBe('204');
    expect(await device.list()).toEqual(['abc']);
});

test('new names must keep the name rule, while old ones open whatever they are', async () => {
    const device = await TestDevice.indexed({ 'what?/a:b\\c*.txt': 'old', 'Wait...mp3': '' });
    const old = '/what?/a:b\\c*.txt';

    for (const name of ['', ' ', '.', '..', 'b?.pdf', 'a/b', '../b', 'a\0', 'é'.repeat(128)]) {
        expect(await outcome(device.rename(old, name)), name).toBe('400 invalid');
    }
    for (const path of ['/', '/b?', '/b?/fine', `/${'é'.repeat(128)}`]) {
        expect(await outcome(device.makeFolder(path)), path).toBe('400 invalid');
    }
    expect(await device.text(old)).toBe('old');
    expect(await outcome(device.rename(old, 'n'.repeat(255)))).toBe('200');
    expect(await outcome(device.makeFolder('/what?/new/deeper'))).toBe('201');
    expect(await outcome(device.makeFolder('/what?/new'))).toBe('409 name_taken');
    expect(await device.list()).toEqual(['what?', 'Wait...mp3']);
});

test('the root cannot be deleted or renamed, however it is spelled', async () => {
    const device = await TestDevice.indexed({ 'a/b.txt': '' });

    for (const root of ['/', '', '//', '/.', '/./', '/a/..', '.']) {
        expect(await outcome(device.delete(root)), root).toBe('400 invalid');
        expect(await outcome(device.rename(root, 'b')), root).toBe('400 invalid');
    }
    expect(await outcome(device.request('/files', { method: 'DELETE' }))).toBe('400 invalid');
    expect(await device.list('/a')).toEqual(['b.txt']);
});

describe.each(['with', 'without'])('on a disk %s hard links', (having) => {
    async function deviceWith(files: Record<string, string>) {
        if (having === 'without') vi.mocked(fs.link).mockRejectedValue(systemError('EPERM'));
        return TestDevice.indexed(files);
    }

    test('a rename never takes the place of a file or a folder, and may change only the case', async () => {
        const device = await deviceWith({ a: 'a', b: 'b', 'full/c': 'c', 'empty/': '' });

        for (const [from, to] of ['a b', 'a empty', 'full empty', 'empty full', 'full a'].map((pair) =>
            pair.split(' '),
        )) {
            expect(await outcome(device.rename(`/${from}`, to))).toBe('409 name_taken');
        }
        for (const name of ['A', 'b', 'FULL'])
            expect(await outcome(device.rename(`/${name.toLowerCase()}`, name))).toBe('200');
        expect(await device.list()).toEqual(['empty', 'FULL', 'A', 'b']);
        expect(await Promise.all(['/A', '/b', '/FULL/c'].map((path) => device.text(path)))).toEqual(['a', 'b', 'c']);
    });

    test('of many moves to one name at once, one wins and nothing is lost', async () => {
        const names = Array.from({ length: 20 }, (_, index) => `file ${index}`);
        const device = await deviceWith(Object.fromEntries(names.map((name) => [name, name])));

        const moves = names.map((name) => moveWithoutOverwrite(device.onDisk(name), device.onDisk('prize')));
        const results = await Promise.all(moves.map((move) => move.then(() => 'moved').catch(({ code }) => code)));
        expect(results.sort()).toEqual([...Array(19).fill('EEXIST'), 'moved']);
        const contents = await Promise.all((await device.list()).map((name) => device.text(`/${name}`)));
        expect(contents.sort()).toEqual(names.sort());
    });
});

test('a change of case works where the disk takes both spellings for one name', async () => {
    const { link } = await vi.importActual<typeof fs>('node:fs/promises');
    vi.mocked(fs.link).mockImplementation(async (from, to) => {
        const taken = (await fs.readdir(dirname(`${to}`))).map((name) => name.toLowerCase());
        if (taken.includes(basename(`${to}`).toLowerCase())) throw systemError('EEXIST');
        await link(from, to);
    });
    const device = await TestDevice.indexed({ 'notes.txt': 'kept', 'other.txt': '' });

    expect(await outcome(device.rename('/notes.txt', 'NOTES.txt'))).toBe('200');
    expect(await outcome(device.rename('/NOTES.txt', 'OTHER.txt'))).toBe('409 name_taken');
    expect(await device.list()).toEqual(['NOTES.txt', 'other.txt']);
    expect(await device.find('notes')).toEqual(['/NOTES.txt']);
});

test('Search and Photos follow a renamed or deleted folder at once', async () => {
    const files = ['Trip é/Day/a.jpg', 'Trip é 2/b.jpg', 'Trip é0/c.jpg'];
    const device = await TestDevice.indexed(Object.fromEntries(files.map((path) => [path, photo()])));
    const photos = async () => (await device.all('/photos')).map(({ path }) => path).sort();
    const others = files.slice(1).map((path) => join('/', path));

    await device.rename('/Trip é', 'Rome 🍕');
    expect(await photos()).toEqual(['/Rome 🍕/Day/a.jpg', ...others]);
    expect(await device.find('rome')).toEqual(['/Rome 🍕']);
    await device.delete('/Rome 🍕');
    expect([await photos(), await device.find('.jpg')]).toEqual([others, others]);
});

test('a repeated Idempotency-Key gives the first result and spares a newer file, also after a restart', async () => {
    const device = await TestDevice.indexed({ a: 'old', b: 'old' });
    const changes = () =>
        Promise.all(
            [
                device.delete('/a', { 'Idempotency-Key': 'one' }),
                device.rename('/b', 'renamed', { 'Idempotency-Key': 'two' }),
                device.delete('/c', { 'Idempotency-Key': 'three' }),
            ].map(outcome),
        );
    const results = ['204', '200', '404 not_found'];

    expect(await Promise.all([changes(), changes()])).toEqual([results, results]);
    await device.write({ a: 'new', b: 'new', c: 'new' });
    await device.start();
    expect(await changes()).toEqual(results);
    expect(await outcome(device.delete('/renamed', { 'Idempotency-Key': 'one' }))).toBe('400 invalid');
    expect(await device.list()).toEqual(['a', 'b', 'c', 'renamed']);
});
