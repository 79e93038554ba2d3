import { open } from 'node:fs/promises';
import type { Located } from '../share/share.ts';

const HEADER_BYTES = 10;
const HAS_FOOTER = 0x10;

/** The length of the ID3v2 tag, cover included, that comes before an MP3's sound. */
export async function leadingTagBytes({ realPath, stats }: Located): Promise<number> {
    await using file = await open(realPath);
    const { buffer: header } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, 0);
    if (header.toString('latin1', 0, 3) !== 'ID3') return 0;

    // Seven bits to a byte, so that the size never looks like the start of a frame.
    const bodyBytes = header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
    const tagBytes = bodyBytes + HEADER_BYTES * (header.readUInt8(5) & HAS_FOOTER ? 2 : 1);
    return tagBytes < stats.size ? tagBytes : 0;
}
