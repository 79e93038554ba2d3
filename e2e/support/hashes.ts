import { createHash, hash } from 'node:crypto';
import { createReadStream } from 'node:fs';

export function sha256(bytes: string | Buffer): string {
    return hash('sha256', bytes);
}

export async function sha256OfStream(chunks: AsyncIterable<Buffer>): Promise<string> {
    const running = createHash('sha256');
    for await (const chunk of chunks) running.update(chunk);
    return running.digest('hex');
}

export function sha256OfFile(path: string): Promise<string> {
    return sha256OfStream(createReadStream(path));
}
