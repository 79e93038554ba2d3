// The little of MPEG-TS (ITU-T H.222.0) that it takes to cut a stream into segments.

export const PACKET_BYTES = 188;
const CLOCK_HZ = 90_000;
/** Timestamps have 33 bits, and start again after 26.5 hours. */
export const CLOCK_PERIOD_SEC = 2 ** 33 / CLOCK_HZ;

const HEADER_BYTES = 4;
const STARTS_UNIT = 0x40;
const HAS_ADAPTATION = 0x20;
const COUNTER_PERIOD = 16;

export function pidOf(packet: Buffer): number {
    return packet.readUInt16BE(1) & 0x1fff;
}

function payloadStart(packet: Buffer): number {
    return HEADER_BYTES + (packet.readUInt8(3) & HAS_ADAPTATION ? 1 + packet.readUInt8(HEADER_BYTES) : 0);
}

/** The time of the frame or audio block that starts in this packet of a track, if one does. */
export function presentationSec(packet: Buffer): number | undefined {
    if (!(packet.readUInt8(1) & STARTS_UNIT)) return undefined;
    const unit = packet.subarray(payloadStart(packet));
    const high = (unit.readUInt8(9) >> 1) & 7;
    return (high * 2 ** 30 + (unit.readUInt16BE(10) >> 1) * 2 ** 15 + (unit.readUInt16BE(12) >> 1)) / CLOCK_HZ;
}

export function setCounter(packet: Buffer, count: number): Buffer {
    packet.writeUInt8((packet.readUInt8(3) & 0xf0) | (count % COUNTER_PERIOD), 3);
    return packet;
}

/** A packet of `head`, which is a header and perhaps its adaptation field, then stuffing, then `payload`. */
function stuffed(head: Buffer, payload: Buffer): Buffer {
    const packet = Buffer.alloc(PACKET_BYTES, 0xff);
    packet.writeUInt8(0, HEADER_BYTES + 1);
    head.copy(packet);
    packet.writeUInt8(packet.readUInt8(3) | HAS_ADAPTATION, 3);
    packet.writeUInt8(PACKET_BYTES - HEADER_BYTES - 1 - payload.length, HEADER_BYTES);
    payload.copy(packet, PACKET_BYTES - payload.length);
    return packet;
}

/** The same data in more packets: each extra one takes a byte from the end. */
function spread(packet: Buffer, extra: number): Buffer[] {
    if (extra === 0) return [packet];
    const payload = packet.subarray(payloadStart(packet));
    const continuation = Buffer.from(packet.subarray(0, HEADER_BYTES));
    continuation.writeUInt8(continuation.readUInt8(1) & ~STARTS_UNIT, 1);
    return [
        stuffed(packet.subarray(0, -payload.length), payload.subarray(0, -extra)),
        ...Array.from(payload.subarray(-extra), (byte) => stuffed(continuation, Buffer.of(byte))),
    ];
}

/**
 * Players take a jump in a track's packet counter for lost data. Numbering each track of a segment from 0, and
 * making its packets a multiple of 16, lets any segment follow any other.
 */
export function withWholeCounterCycles(packets: Buffer[]): Buffer[] {
    const extras = new Map<Buffer, number>();
    for (const track of Map.groupBy(packets, pidOf).values()) {
        const fullest = track.reduce((best, packet) => (payloadStart(packet) <= payloadStart(best) ? packet : best));
        extras.set(fullest, (COUNTER_PERIOD - (track.length % COUNTER_PERIOD)) % COUNTER_PERIOD);
    }
    const whole = packets.flatMap((packet) => spread(packet, extras.get(packet) ?? 0));
    for (const track of Map.groupBy(whole, pidOf).values()) track.forEach(setCounter);
    return whole;
}
