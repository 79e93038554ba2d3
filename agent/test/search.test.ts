import { foldText } from '@nfa/common';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { TestDevice } from './support/device.ts';

const emptyFiles = (paths: string[]) => Object.fromEntries(paths.map((path) => [path, '']));

test('B2: NFD and NFC twins each open their own bytes, and any spelling finds both', async () => {
    const [composed, decomposed] = ['NFC', 'NFD'].map((form) => '/Café Øl.txt'.normalize(form));
    const device = await TestDevice.indexed({ [composed]: 'NFC', [decomposed]: 'NFD' });

    expect([await device.text(composed), await device.text(decomposed)]).toEqual(['NFC', 'NFD']);
    for (const text of ['cafe ol', 'CAFÉ', 'café'.normalize('NFD'), ' FÉ ', 'øl']) {
        expect(await device.find(text), text).toEqual([decomposed, composed]);
    }
});

test('the text is a literal part of the name, whatever it means to SQL', async () => {
    const text = (minLength: number, maxLength: number) =>
        fc.string({ unit: fc.constantFrom(...'aB%_"\'*$^(:中😀'), minLength, maxLength });
    const names = [...new Set(await fc.sample(text(5, 12), { numRuns: 150 }))];
    const device = await TestDevice.indexed(emptyFiles(names));

    const matchesLiterally = fc.asyncProperty(text(2, 3), async (q) => {
        const expected = names.filter((name) => foldText(name).includes(foldText(q)));
        expect((await device.names('/files', { q, limit: 5 })).sort()).toEqual(expected.sort());
    });
    await fc.assert(matchesLiterally);
    for (const q of ['a\0a', 'a OR B', 'NEAR(a B)']) expect(await device.find(q)).toEqual([]);
    for (const q of ['', 'a', ' a ', '😀', '\u0301\u0302']) {
        expect(await outcome(device.request('/files', { params: { q } })), q).toBe('400 invalid');
    }
});

test('a search keeps to its folder and its type', async () => {
    const kinds = {
        folder: '/A/sun',
        photo: '/A/sun/sun.HEIC',
        video: '/A/sun.3gp',
        audio: '/A b/sun.ape',
        document: '/A0/sun.pdf',
    };
    const device = await TestDevice.indexed(emptyFiles(['/sun.bin', ...Object.values(kinds).slice(1)]));

    for (const [type, path] of Object.entries(kinds)) expect(await device.find('sun', { type })).toEqual([path]);
    expect(await device.find('su', { path: '/A' })).toEqual([kinds.folder, kinds.video, kinds.photo]);
    expect(await device.page('/files', { q: 'sun', limit: 1 })).toMatchObject({ total: 6 });
    expect(await outcome(device.request('/files?q=sun&path=/missing'))).toBe('404 not_found');
});

test('thousands of matches, many of one name, page through completely', async () => {
    const paths = Array.from({ length: 3100 }, (_, index) => `/${index % 7}/scan ${Math.floor(index / 7)}`);
    const device = await TestDevice.indexed(emptyFiles(paths));

    for (const params of [{}, { sort: 'size', order: 'desc' }]) {
        expect((await device.find('scan', { ...params, limit: 1000 })).sort()).toEqual(paths.sort());
    }
});
