import { link, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makeTempFolder, removeFolder, writeTree } from '../../e2e/support/folders.ts';
import { sha256 } from '../../e2e/support/hashes.ts';
import { stagedFiles, storedFiles } from '../../e2e/support/uploads.ts';
import { Share } from '../src/share/share.ts';
import { Listings } from '../src/uploads/listings.ts';
import { RESUMABLE_FOR_MS, Staging } from '../src/uploads/staging.ts';

vi.mock('node:fs/promises', async (original) => {
    const real = await original<typeof import('node:fs/promises')>();
    return { ...real, link: vi.fn(real.link), rename: vi.fn(real.rename) };
});

let home: string;
let share: Share;

beforeEach(async () => {
    home = await makeTempFolder();
    await writeTree(home, { 'share/': '', 'data/': '' });
    share = await Share.open(join(home, 'share'), join(home, 'data'));
});
afterEach(async () => {
    vi.useRealTimers();
    vi.resetAllMocks();
    await removeFolder(home);
});

async function* arriving(pieces: Uint8Array[], breaksOff = false) {
    yield* pieces.map((piece) => Buffer.from(piece));
    if (breaksOff) throw new Error('Cut');
}

async function stage(staging: Staging, text: string) {
    const staged = await staging.beginUnder(share.root, text.length, 'resumable');
    await staged.append(arriving([Buffer.from(text)]));
    return staged;
}

test('the hash is that of the bytes on the disk, however requests broke off and the agent restarted', async () => {
    const request = fc.record({ pieces: fc.array(fc.uint8Array()), breaksOff: fc.boolean(), restarts: fc.boolean() });
    const holds = fc.asyncProperty(fc.array(request, { maxLength: 4 }), async (requests) => {
        let staged = await new Staging(share).beginUnder(share.root, 0, 'resumable');
        for (const { pieces, breaksOff, restarts } of requests) {
            if (restarts) staged = (await new Staging(share).find(staged.path))!;
            await staged.append(arriving(pieces, breaksOff)).catch(() => undefined);
        }
        const sent = Buffer.concat(requests.flatMap(({ pieces }) => pieces));
        expect(await readFile(staged.path)).toEqual(sent);
        expect([staged.size, await staged.sha256()]).toEqual([sent.length, sha256(sent)]);
    });
    await fc.assert(holds, { numRuns: 40 });
});

test('an abandoned upload is kept for a week, and goes when a later one starts', async () => {
    const staging = new Staging(share);
    const { path } = await stage(staging, 'abandoned');
    const startedAt = Date.now();

    vi.setSystemTime(startedAt + RESUMABLE_FOR_MS * 0.9);
    await stage(staging, 'second');
    expect(await stagedFiles(share.root)).toContain(path);
    vi.setSystemTime(startedAt + RESUMABLE_FOR_MS * 1.1);
    await stage(staging, 'third');
    expect(await stagedFiles(share.root)).not.toContain(path);
});

test('U6: with no hard links, nothing is overwritten and a crash leaves no empty file under a real name', async () => {
    vi.mocked(link).mockRejectedValue(Object.assign(new Error(), { code: 'EPERM' }));
    const staging = new Staging(share);
    const publish = async (text: string, name: string) =>
        staging.moveOut(await stage(staging, text), join(share.root, name));
    await publish('first', 'a.jpg');
    await publish('', 'empty.txt');
    await expect(publish('second', 'a.jpg')).rejects.toMatchObject({ code: 'EEXIST' });

    vi.mocked(rename).mockReturnValue(new Promise(() => undefined));
    void publish('third', 'b.jpg');
    await expect.poll(() => storedFiles(share.root)).toContain('b.jpg');
    await new Staging(share).sweep(share.root);

    expect(await storedFiles(share.root)).toEqual(['a.jpg', 'empty.txt']);
    expect(await readFile(join(share.root, 'a.jpg'), 'utf8')).toBe('first');
});

test('a name clashes with each of its spellings', async () => {
    const listings = new Listings(share);
    const names = fc.string({ unit: fc.constantFrom(...'aZéÅñσςДが한1 _'), minLength: 1 });
    let folders = 0;
    const clashes = fc.asyncProperty(names, async (name) => {
        const folder = join(share.root, String(folders++));
        await mkdir(folder);
        expect(await listings.takeName(folder, name, () => writeFile(join(folder, name), ''))).toBeUndefined();
        for (const spelling of [name.toUpperCase(), name.toLowerCase(), name.normalize('NFD')]) {
            expect(await listings.takeName(folder, spelling)).toBe(name);
        }
        expect(await listings.takeName(folder, `${name}1`)).toBeUndefined();
    });
    await fc.assert(clashes, { numRuns: 40 });
});
