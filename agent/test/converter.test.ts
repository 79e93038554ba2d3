import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Conversion } from '../src/playback/conversion.ts';
import { Converter, MAX_RUNS } from '../src/playback/converter.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const film = (key = 'film') => ({ key, segmentSec: 2, segmentCount: 500, facts: { video: {} } }) as Conversion;
const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** A converter whose runs take a set time for each segment, and name the segment as its contents. */
function simulate(segmentMs: number, brokenAt = Infinity) {
    const seen = { starts: [] as number[], made: [] as number[], alive: 0, mostAlive: 0 };
    const converter = new Converter(async function* ({ key, segmentCount }, first) {
        seen.starts.push(first);
        seen.mostAlive = Math.max(seen.mostAlive, ++seen.alive);
        try {
            for (let index = first; index < segmentCount; index++) {
                await sleep(segmentMs);
                if (index === brokenAt) throw new Error('broken');
                seen.made.push(index);
                yield Buffer.from(`${key} ${index}`);
            }
        } finally {
            seen.alive--;
        }
    });
    const ask = (index: number, key?: string, signal = new AbortController().signal) =>
        converter.segment(film(key), index, signal).then(String, ({ message }) => message);
    const watch = async (from: number, count: number, pauseMs: number) => {
        for (let index = from; index < from + count; index++) await ask(index).then(() => sleep(pauseMs));
    };
    return { converter, seen, ask, watch };
}

test('any mix of requests is answered rightly within the cap, and leaves nothing running', async () => {
    const request = fc.record({
        key: fc.constantFrom('a', 'b', 'c'),
        index: fc.oneof(fc.nat(30), fc.integer({ min: 490, max: 499 })),
        afterMs: fc.oneof(fc.constant(0), fc.nat(10_000)),
        isAbandoned: fc.boolean(),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(request, { maxLength: 25, size: 'max' }), async (requests) => {
            const { seen, ask } = simulate(400, 20);
            const [answers, expected] = [[] as Promise<string>[], [] as string[]];
            for (const { key, index, afterMs, isAbandoned } of requests) {
                const player = new AbortController();
                const answer = ask(index, key, player.signal);
                await vi.advanceTimersByTimeAsync(afterMs);
                if (isAbandoned) player.abort();
                else {
                    answers.push(answer);
                    expected.push(index === 20 ? 'broken' : `${key} ${index}`);
                }
            }
            await vi.advanceTimersByTimeAsync(30_000);
            expect(await Promise.all(answers)).toEqual(expected);
            expect(seen.mostAlive).toBeLessThanOrEqual(MAX_RUNS);
            expect(seen.alive).toBe(0);
        }),
    );
});

test('two viewers of one film keep a run each, a bounded way ahead', async () => {
    const { converter, seen, watch } = simulate(500);
    void watch(0, 50, 2000);
    void watch(300, 50, 2000);
    await vi.advanceTimersByTimeAsync(100_000);

    expect(seen.starts).toEqual([0, 300]);
    expect(seen.made).toEqual(expect.arrayContaining([60, 360]));
    expect(Math.max(...seen.made)).toBeLessThan(370);
    expect(converter.isTooSlow(film())).toBe(false);
});

test('a seek ends the run that it leaves behind', async () => {
    const { seen, ask } = simulate(1000);
    void ask(0).then(() => ask(200));
    await vi.advanceTimersByTimeAsync(4000);
    expect([seen.starts, seen.alive]).toEqual([[0, 200], 1]);
});

test('working ahead gives way while someone else is waiting', async () => {
    const { seen, ask } = simulate(1000);
    void ask(0);
    await vi.advanceTimersByTimeAsync(1500);
    void Promise.all([ask(200, 'other'), ask(201, 'other')]);
    await vi.advanceTimersByTimeAsync(2000);
    expect(seen.made).toEqual([0, 1, 200, 201]);
});

test("one viewer closing the player does not fail another's request", async () => {
    const { converter, seen, ask } = simulate(1000);
    const answer = ask(5);
    converter.release('film');
    await vi.advanceTimersByTimeAsync(1000);
    expect([await answer, seen.starts]).toEqual(['film 5', [5]]);
});

test.each([
    [1800, false],
    [2600, true],
    [60_000, true],
])('at %i ms for a segment of 2 s, too slow is %s', async (segmentMs, isTooSlow) => {
    const { converter, watch } = simulate(segmentMs);
    void watch(0, 100, 0);
    await vi.advanceTimersByTimeAsync(20_000);
    for (let poll = 0; poll < 20; poll++) {
        await vi.advanceTimersByTimeAsync(700);
        expect(converter.isTooSlow(film())).toBe(isTooSlow);
    }
});
