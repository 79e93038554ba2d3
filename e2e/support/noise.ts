import { createCipheriv, createHash } from 'node:crypto';

const ZEROS = Buffer.alloc(1024 * 1024);

/** Bytes that do not compress, the same for the same seed, in pieces: `writeFile(path, noise(size, seed))`. */
export function* noise(size: number, seed: string | number): Generator<Buffer> {
    const key = createHash('sha256').update(String(seed)).digest();
    const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
    for (let left = size; left > 0; left -= ZEROS.length) yield cipher.update(ZEROS.subarray(0, left));
}

export function someBytes(size: number, seed: string | number): Buffer {
    return Buffer.concat([...noise(size, seed)]);
}
