import { damagedMedia } from '../ffmpeg/refusals.ts';
import { AUDIO_BLOCK_SAMPLES, CLOCK_START_SEC, type Conversion, segmentAt } from './conversion.ts';
import {
    CLOCK_PERIOD_SEC,
    PACKET_BYTES,
    pidOf,
    presentationSec,
    setCounter,
    withWholeCounterCycles,
} from './tsPackets.ts';

/** Where ffmpeg puts the two tables that describe a stream, and its first track. */
const TABLE_PIDS = [0, 0x1000];
const FIRST_TRACK_PID = 0x100;
/** More than a timestamp's rounding, less than a frame. */
const NUDGE_SEC = 0.001;
/** One track piles up while the other pauses, as a screen recording's picture does. This is 20 minutes of sound. */
const MAX_WAITING_PACKETS = 160_000;

interface Track {
    /** Added to a unit's time to find its segment. */
    leadSec: number;
    /** The segment that its packets now belong to. */
    reached: number;
}

async function* packetsOf(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer[]> {
    let rest = Buffer.alloc(0);
    for await (const chunk of stream) {
        const bytes = Buffer.concat([rest, chunk]);
        const length = Math.floor(bytes.length / PACKET_BYTES);
        rest = bytes.subarray(length * PACKET_BYTES);
        yield Array.from({ length }, (_, at) => bytes.subarray(at * PACKET_BYTES, (at + 1) * PACKET_BYTES));
    }
}

function tracksOf({ facts, sampleRate }: Conversion): Track[] {
    // A block of sound goes to the segment in which it ends, so every segment has sound from its first instant.
    const leads = [facts.video && NUDGE_SEC, facts.audio && AUDIO_BLOCK_SAMPLES / sampleRate - NUDGE_SEC];
    return leads.flatMap((leadSec) => (leadSec ? { leadSec, reached: -1 } : []));
}

/** Cuts the output of `conversionCommand` into whole segments, in order. It ends early where the file does. */
export async function* cutSegments(
    stream: AsyncIterable<Buffer>,
    conversion: Conversion,
    firstSegment: number,
): AsyncGenerator<Buffer> {
    const tables: Buffer[] = [];
    const tracks = tracksOf(conversion);
    const unfinished = new Map<number, Buffer[]>();
    let next = firstSegment;

    function sort(packet: Buffer): void {
        const pid = pidOf(packet);
        if (TABLE_PIDS.includes(pid)) tables[TABLE_PIDS.indexOf(pid)] = packet;
        const track = tracks[pid - FIRST_TRACK_PID];
        if (!track) return;

        const clockSec = presentationSec(packet);
        if (clockSec !== undefined) {
            const wraps = Math.round((next * conversion.segmentSec - clockSec) / CLOCK_PERIOD_SEC);
            const timeSec = clockSec + wraps * CLOCK_PERIOD_SEC - CLOCK_START_SEC;
            track.reached = segmentAt(conversion, timeSec + track.leadSec);
            if (track.reached >= next && !unfinished.has(track.reached)) unfinished.set(track.reached, []);
        }
        unfinished.get(track.reached)?.push(packet);
    }

    function takeNext(): Buffer {
        const index = next++;
        const media = withWholeCounterCycles(unfinished.get(index) ?? []);
        if (!unfinished.delete(index)) throw damagedMedia();
        return Buffer.concat([...tables.map((table) => setCounter(table, index)), ...media]);
    }

    for await (const packets of packetsOf(stream)) {
        packets.forEach(sort);
        while (tracks.every(({ reached }) => reached > next)) yield takeNext();
        if (unfinished.values().reduce((sum, { length }) => sum + length, 0) > MAX_WAITING_PACKETS) return;
    }
    if (tracks.every(({ reached }) => reached === conversion.segmentCount - 1)) yield takeNext();
}
