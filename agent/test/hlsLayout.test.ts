import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitWithin } from '../src/ffmpeg/dimensions.ts';
import type { MediaFacts } from '../src/ffmpeg/mediaFacts.ts';
import { planConversion, playlistOf } from '../src/playback/conversion.ts';
import { pidOf, withWholeCounterCycles } from '../src/playback/tsPackets.ts';
import type { Located } from '../src/share/share.ts';

const file = { realPath: '/film', stats: {} } as Located;

test('a playlist covers the whole length, in segments within its target duration', async () => {
    const frameRate = fc.tuple(fc.integer({ min: 1, max: 240_000 }), fc.constantFrom(1000, 1001));
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 4e6 }), fc.option(frameRate), async (durationMs, rate) => {
            const facts = { durationSec: durationMs / 1000, video: rate && { frameRate: rate } } as MediaFacts;
            const playlist = playlistOf(planConversion(file, facts, 'low'));
            const lengths = [...playlist.matchAll(/#EXTINF:(.*),/g)].map(([, seconds]) => Number(seconds));

            expect(lengths.reduce((sum, length) => sum + length)).toBeCloseTo(facts.durationSec, 4);
            expect(Math.min(...lengths)).toBeGreaterThan(0);
            expect(Math.max(...lengths)).toBeLessThanOrEqual(Number(/TARGETDURATION:(\d+)/.exec(playlist)![1]));
        }),
    );
});

test('a file that claims an absurd length is refused', () => {
    expect(() => planConversion(file, { durationSec: 1e9 } as MediaFacts, 'low')).toThrow('100 hours');
});

test("rounding off packet counters keeps each track's bytes", async () => {
    const packet = fc
        .tuple(fc.nat(1), fc.nat(160), fc.uint8Array({ minLength: 184, maxLength: 184 }))
        .map(([track, adaptation, body]) => {
            const bytes = Buffer.concat([Buffer.of(0x47, 1, track, adaptation ? 0x30 : 0x10), body]);
            return adaptation ? bytes.fill(adaptation - 1, 4, 5) : bytes;
        });
    const payload = (packets: Buffer[]) =>
        Buffer.concat(packets.map((bytes) => bytes.subarray(bytes[3]! & 0x20 ? 5 + bytes[4]! : 4))).toString('hex');

    await fc.assert(
        fc.asyncProperty(fc.array(packet, { maxLength: 40, size: 'max' }), async (packets) => {
            const before = Map.groupBy(packets, pidOf);
            const after = Map.groupBy(withWholeCounterCycles(packets.map((bytes) => Buffer.from(bytes))), pidOf);
            for (const [pid, original] of before) {
                const track = after.get(pid)!;
                expect(payload(track)).toBe(payload(original));
                expect(track.length % 16).toBe(0);
                expect(track.map((bytes) => bytes[3]! & 15)).toEqual(track.map((_, at) => at % 16));
            }
        }),
    );
});

test('a fitted picture is within its bounds and never larger than it was', async () => {
    const side = fc.integer({ min: 1, max: 30_000 });
    await fc.assert(
        fc.asyncProperty(side, side, async (width, height) => {
            const fitted = fitWithin({ width, height }, { shortSide: 720, longSide: 1280 });
            expect(fitted.width <= width && fitted.height <= height).toBe(true);
            expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
            expect(Math.min(fitted.width, fitted.height)).toBeLessThanOrEqual(720);
            expect(Math.max(fitted.width, fitted.height)).toBeLessThanOrEqual(1280);
        }),
    );
});
