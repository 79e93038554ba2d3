import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { KIB } from '@nfa/common';

export async function sha256OfFile(realPath: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(realPath, { highWaterMark: 256 * KIB })) hash.update(chunk as Buffer);
    return hash.digest('hex');
}
