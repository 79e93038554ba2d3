import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync, rmSync, statSync } from 'node:fs';
import { request as httpRequest, type ClientRequest } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { weighSpentBuffer } from '@nfa/common/server/spentBuffers';
import type { FileAnswer, FileRequest, Uploader } from '../../../phone/lib/platform/uploader.ts';
import { setup, tally } from './system.ts';

const PIECES = { highWaterMark: 512 * 1024 };

const slices = join(setup.home, 'slices');
rmSync(slices, { recursive: true, force: true });
mkdirSync(slices);

/** A phone reads files natively, so collecting these buffers should not count against the engine. */
async function* piecesOf(uri: string): AsyncGenerator<Buffer> {
    for await (const piece of createReadStream(uri, PIECES)) {
        yield piece;
        weighSpentBuffer(piece);
    }
}

function formAround(fields: Record<string, string>) {
    const boundary = randomUUID();
    const part = (key: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${key}"`;
    const parts = Object.entries(fields).map(([key, value]) => `${part(key)}\r\n\r\n${value}\r\n`);
    return {
        headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
        opening: `${parts.join('')}${part('file')}; filename="file"\r\n\r\n`,
        closing: `\r\n--${boundary}--\r\n`,
    };
}

/** Not a pipe: once an early refusal has arrived, Node's client emits no more `drain` events. */
async function writeBody(request: ClientRequest, body: AsyncIterable<string | Buffer>): Promise<void> {
    const write = promisify(request.write.bind(request));
    for await (const piece of body) await write(piece);
    request.end();
}

/** It ignores `wifiOnly`, so that the engine alone has to keep the rule, and names its network for the proxy to see. */
function send({ method, url, headers, uri, fields, signal, onProgress }: FileRequest): Promise<FileAnswer> {
    tally.mediaRequests++;
    const form = fields ? formAround(fields) : { headers: {}, opening: '', closing: '' };
    const { size } = statSync(uri);
    const own = { 'Content-Length': Buffer.byteLength(form.opening + form.closing) + size, 'X-Network': setup.network };

    async function* body(): AsyncGenerator<string | Buffer> {
        yield form.opening;
        let sent = 0;
        for await (const piece of piecesOf(uri)) {
            yield piece;
            onProgress((sent += piece.length) / size);
        }
        yield form.closing;
    }

    return new Promise((resolve, reject) => {
        const request = httpRequest(url, { method, signal, headers: { ...headers, ...form.headers, ...own } });
        const sent = writeBody(request, body());
        sent.catch(reject);
        request.on('error', reject).on('response', (response) => {
            // Like Android's client, it looks at the answer only once everything is sent.
            Promise.all([text(response), sent]).then(
                ([text]) => resolve({ status: response.statusCode!, text }),
                reject,
            );
        });
    });
}

export const uploader: Uploader = {
    parallelRequests: setup.parallelRequests ?? 5,
    send,

    async sha256(uri) {
        tally.filesHashed++;
        const hash = createHash('sha256');
        for await (const piece of piecesOf(uri)) hash.update(piece);
        return hash.digest('hex');
    },

    async slice(uri, start, end) {
        const copy = join(slices, randomUUID());
        await pipeline(createReadStream(uri, { ...PIECES, start, end: end - 1 }), createWriteStream(copy));
        return { uri: copy, release: () => rmSync(copy, { force: true }) };
    },
};
