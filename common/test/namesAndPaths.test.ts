import { posix } from 'node:path';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    baseName,
    foldText,
    isWithin,
    joinPath,
    kindOf,
    newNameSchema,
    parentPath,
    sharePathSchema,
    toAllowedName,
    withClashSuffix,
} from '../src/index.ts';

const anyText = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
const isAllowed = (name) => newNameSchema.safeParse(name).success;

describe('new names', () => {
    test.each([...'/\\:*?"<>|\0\n'].map((character) => `b${character}.pdf`).concat('', ' ', '.', '..'))(
        'refuses %j',
        (name) => {
            expect(isAllowed(name)).toBe(false);
        },
    );

    test.each(['a', 'Wait...mp3', '50% #1 + a&b.jpg', '.profile', 'x'.repeat(255), '📷.heic'])('takes %j', (name) => {
        expect(isAllowed(name)).toBe(true);
    });

    test('counts bytes, as disks do', () => {
        expect(isAllowed('é'.repeat(127))).toBe(true);
        expect(isAllowed('é'.repeat(128))).toBe(false);
    });

    test('any text can be made an allowed name, which then stays as it is', async () => {
        await fc.assert(
            fc.asyncProperty(anyText, (text) => {
                const name = toAllowedName(text);
                expect(isAllowed(name)).toBe(true);
                expect(toAllowedName(name)).toBe(name);
            }),
        );
    });
});

describe('clash suffixes', () => {
    test.each([
        ['IMG_1.JPG', 0, 'IMG_1.JPG'],
        ['IMG_1.JPG', 2, 'IMG_1_2.JPG'],
        ['README', 1, 'README_1'],
        ['.profile', 1, '.profile_1'],
    ])('%s after %i clashes is %s', (name, clashes, expected) => {
        expect(withClashSuffix(name, clashes)).toBe(expected);
    });

    test('each count gives another allowed name, however long the first was', async () => {
        await fc.assert(
            fc.asyncProperty(anyText, fc.integer({ min: 1, max: 5000 }), (text, clashes) => {
                const next = withClashSuffix(toAllowedName(`x${text}.jpg`), clashes);
                expect(isAllowed(next)).toBe(true);
                expect(next.endsWith(`_${clashes}.jpg`)).toBe(true);
            }),
        );
    });
});

describe('paths', () => {
    test.each(['', 'a/b', '/..', '/a/../b', '/a\\..\\b', '/a\0', '/a'.repeat(65), `/${'a'.repeat(4000)}`])(
        'refuses case %#',
        (path) => {
            expect(sharePathSchema.safeParse(path).success).toBe(false);
        },
    );

    test('has one spelling', () => {
        expect(['//', '/./', '/a//b/./'].map((path) => sharePathSchema.parse(path))).toEqual(['/', '/', '/a/b']);
    });

    test('no accepted path leaves the share', async () => {
        const part = fc.constantFrom('/', '/', '.', '..', '\\', 'a', '%2e', ' ');
        await fc.assert(
            fc.asyncProperty(fc.array(part), (parts) => {
                const { success, data } = sharePathSchema.safeParse(`/${parts.join('')}`);
                fc.pre(success);
                expect(isWithin('/share', posix.resolve('/share', `.${data}`))).toBe(true);
            }),
            { numRuns: 1000 },
        );
    });

    test('a joined path splits into its folder and name', async () => {
        await fc.assert(
            fc.asyncProperty(fc.constantFrom('/', '/a', '/a/b c'), anyText.map(toAllowedName), (folder, name) => {
                const path = joinPath(folder, name);
                expect([parentPath(path), baseName(path), isWithin(folder, path)]).toEqual([folder, name, true]);
            }),
        );
        expect(isWithin('/a', '/ab')).toBe(false);
    });
});

test('search text folds alike in every Unicode spelling', async () => {
    expect(['Café', 'CAFE\u0301', 'Łódź', 'Straße'].map(foldText)).toEqual(['cafe', 'cafe', 'lodz', 'strasse']);
    await fc.assert(
        fc.asyncProperty(anyText, (text) => foldText(text.normalize('NFD')) === foldText(text.normalize('NFC'))),
    );
});

test('a file’s kind follows its extension in any case', () => {
    const names = ['a.HEIC', 'a.Mkv', 'a.ape', 'a.docx', 'a.zip', 'a.constructor', 'jpg'];
    expect(names.map((name) => kindOf({ name }))).toEqual([
        'photo',
        'video',
        'audio',
        'document',
        'other',
        'other',
        'other',
    ]);
    expect(kindOf({ name: 'a.jpg', isFolder: true })).toBe('folder');
});
