import type { FileHandle } from 'node:fs/promises';
import { KIB } from '@nfa/common';
import { weighSpentBuffer } from '@nfa/common/server/spentBuffers';

const RING_BYTES = 512 * KIB;
/** As many as one phone uses at once. */
const MOST_SPARE_RINGS = 10;

const spareRings: Buffer[] = [];

/**
 * Writes everything that the source gives, also when it then breaks off. Chunks gather in a ring while a write is under
 * way, since a write for each costs more than hashing it, and chunks that wait as they are pile up as garbage.
 */
export async function writeAll(
    source: AsyncIterable<Buffer>,
    { file, position }: { file: FileHandle; position: number },
    onChunk: (chunk: Buffer) => void,
): Promise<void> {
    const ring = spareRings.pop() ?? Buffer.alloc(RING_BYTES);
    let [gathered, written] = [0, 0];
    let writing = Promise.resolve();

    /** Ends early where the ring does. */
    const span = (from: number, to: number): Buffer => ring.subarray(from % RING_BYTES).subarray(0, to - from);

    async function writeGathered(): Promise<void> {
        while (written < gathered) {
            const { bytesWritten } = await file.write(span(written, gathered), { position: position + written });
            written += bytesWritten;
        }
    }

    try {
        for await (const chunk of source) {
            onChunk(chunk);
            // The tunnel has weighed its own buffer, of which the HTTP parser made this copy.
            weighSpentBuffer(chunk);
            for (let copied = 0; copied < chunk.length;) {
                if (gathered - written === RING_BYTES) await writing;
                const wasIdle = gathered === written;
                const length = chunk.copy(span(gathered, written + RING_BYTES), 0, copied);
                copied += length;
                gathered += length;
                // A failed write is met when the ring is full, or at the end.
                if (wasIdle) (writing = writeGathered()).catch(() => undefined);
            }
        }
    } finally {
        await writing;
        if (spareRings.length < MOST_SPARE_RINGS) spareRings.push(ring);
    }
}
