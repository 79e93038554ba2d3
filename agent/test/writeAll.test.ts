import { randomBytes } from 'node:crypto';
import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIB } from '@nfa/common';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { makeTempFolder, removeFolder } from '../../e2e/support/folders.ts';
import { writeAll } from '../src/uploads/writeAll.ts';

const folder = await makeTempFolder();
afterAll(() => removeFolder(folder));

async function append(chunks: Buffer[], { breaksOff = false, flags = 'r+' }) {
    const path = join(folder, 'staged');
    await writeFile(path, 'before');
    await using file = await open(path, flags);
    async function* source() {
        yield* chunks;
        if (breaksOff) throw new Error('Cut');
    }
    const error = await writeAll(source(), { file, position: 'before'.length }, () => {}).catch(String);
    return { error, bytes: await readFile(path) };
}

test('chunks of any size are all written in order, also when their source then breaks off', async () => {
    const sizes = fc.array(fc.oneof(fc.nat(9), fc.nat(MIB), fc.constant(MIB / 2)), { maxLength: 6 });
    const keepsAll = fc.asyncProperty(sizes, fc.boolean(), async (lengths, breaksOff) => {
        const chunks = lengths.map((length) => randomBytes(length));
        const { error, bytes } = await append(chunks, { breaksOff });
        expect(error).toBe(breaksOff ? 'Error: Cut' : undefined);
        expect(bytes.equals(Buffer.concat([Buffer.from('before'), ...chunks]))).toBe(true);
    });
    await fc.assert(keepsAll, { numRuns: 30 });
});

test.each([1, 2 * MIB])('a failed write of %i bytes is reported', async (size) => {
    expect((await append([Buffer.alloc(size), Buffer.alloc(1)], { flags: 'r' })).error).toMatch('EBADF');
});
