import { writableAt } from './browser/browserFiles';
import type { Download } from './downloader';

export async function download({ url, headers, to, signal, onProgress }: Download): Promise<void> {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok || !response.body) throw new Error(`The download was refused (${response.status})`);

    let receivedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, output) {
            onProgress((receivedBytes += chunk.length));
            output.enqueue(chunk);
        },
    });
    await response.body.pipeThrough(counter).pipeTo(await writableAt(to), { signal });
}
