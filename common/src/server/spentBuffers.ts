import { KIB } from '../limits.ts';

/** Short enough to be an ordinary object on the heap. */
const STRING_BYTES = 32 * KIB;

/**
 * V8 times its cheap collections by what is allocated on its heap, where the bytes of buffers do not count. So the
 * dead buffers of a transfer pile up by 100 MiB, and are then cleared by full collections that cost more than the
 * transfer itself. Throwaway strings of the same size make the cheap collections come in time.
 */
export function weighSpentBuffer(bytes: Buffer): void {
    for (let start = 0; start < bytes.length; start += STRING_BYTES) {
        bytes.toString('latin1', start, start + STRING_BYTES);
    }
}

/** Frees a buffer now, unless it shares its memory with others. Only its last holder may do this. */
export function freeSpentBuffer({ buffer, length }: Buffer): void {
    if (length === buffer.byteLength) (buffer as ArrayBuffer).transfer(0);
}
