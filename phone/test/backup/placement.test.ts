import { withClashSuffix } from '@nfa/common';
import * as fc from 'fast-check';
import { place } from '@/lib/services/uploads/placement';

const FILES = ['IMG.HEIC', 'IMG.MOV'].map((name) => ({ name, uri: '', size: 1, sha256: name }));
const RULES = { countsAsStored: () => true, sentBefore: [] };

test('the files of an asset get the lowest suffix that is free for all of them, in few calls', async () => {
    const suffixes = fc.uniqueArray(fc.nat(12));
    await fc.assert(
        fc.asyncProperty(fc.nat(300), suffixes, suffixes, async (solid, stills, videos) => {
            const taken = new Set([
                ...Array.from({ length: solid }, (_, suffix) => withClashSuffix('IMG.HEIC', suffix)),
                ...stills.map((suffix) => withClashSuffix('IMG.HEIC', solid + suffix)),
                ...videos.map((suffix) => withClashSuffix('IMG.MOV', solid + suffix)),
            ]);
            const ask = jest.fn(async (questions) =>
                questions.map(({ name }) => ({ storedAt: null, nameTaken: taken.has(name) })),
            );
            let gap = 0;
            while (stills.includes(gap) || videos.includes(gap)) gap++;

            expect(await place(FILES, { ask }, RULES, 0)).toMatchObject({ suffix: solid + gap, toSend: FILES });
            expect(ask.mock.calls.length).toBeLessThanOrEqual(5);
        }),
    );
});
