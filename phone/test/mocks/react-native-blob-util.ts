import { createHash } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { Platform } from 'react-native';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
const BOUNDARY = 'ReactNativeBlobUtil-boundary';

export interface SentRequest {
    method: string;
    url: string;
    wifiOnly: boolean;
    fields: Record<string, string>;
    /** File bytes in the body. */
    size: number;
    isCancelled: boolean;
}

type Hook = (request: SentRequest) => unknown;

/** Every request so far. A test's hook may wait, to hold one, or throw, to break it. */
export const wire: { requests: SentRequest[]; atStart?: Hook; halfWay?: Hook; atReply?: Hook } = { requests: [] };

export const keptOutOfIcloud = new Set<string>();

export function resetMock() {
    keptOutOfIcloud.clear();
    Object.assign(wire, { requests: [], atStart: undefined, halfWay: undefined, atReply: undefined });
}

/** As on Android, a path is not decoded, and a missing file is sent as an empty one. */
function bytesOf(wrapped: string) {
    const path = wrapped.slice(FILE_PREFIX.length);
    return fs.existsSync(path) ? fs.readFileSync(path) : Buffer.alloc(0);
}

function encode(body) {
    if (!Array.isArray(body)) return { bytes: bytesOf(body), size: bytesOf(body).length, fields: {}, headers: {} };
    const parts = body.flatMap(({ name, filename, data }) => [
        `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${filename ? `; filename="${filename}"` : ''}\r\n`,
        `Content-Type: ${filename ? 'application/octet-stream' : 'text/plain'}\r\n\r\n`,
        filename ? bytesOf(data) : data,
        '\r\n',
    ]);
    return {
        bytes: Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part))),
        size: bytesOf(body.find(({ filename }) => filename).data).length,
        fields: Object.fromEntries(body.filter(({ filename }) => !filename).map(({ name, data }) => [name, data])),
        headers: {
            'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
            ...(Platform.OS === 'ios' && { Expect: '100-continue' }),
        },
    };
}

function fetchWith({ wifiOnly = false }, method, url, headers, body) {
    const { bytes, size, fields, ...encoded } = encode(body);
    const sent: SentRequest = { method, url, wifiOnly, fields, size, isCancelled: false };
    const { promise, resolve, reject } = Promise.withResolvers();
    let request: http.ClientRequest | undefined;
    let onProgress = (_sent: number, _total: number) => {};
    const fail = (error: Error) => {
        request?.destroy();
        reject(error);
    };
    const answer = async (response: http.IncomingMessage) => {
        const content = await text(response);
        await wire.atReply?.(sent);
        resolve({ info: () => ({ status: response.statusCode, headers: response.headers }), text: () => content });
    };
    const transmit = async () => {
        await wire.atStart?.(sent);
        if (sent.isCancelled) return;
        const allHeaders = { ...headers, ...encoded.headers, 'Content-Length': bytes.length };
        request = http.request(url, { method, headers: allHeaders }, (response) => answer(response).catch(fail));
        request.on('error', fail);
        const half = Math.floor(bytes.length / 2);
        await new Promise((written) => request.write(bytes.subarray(0, half), written));
        onProgress(half, bytes.length);
        await wire.halfWay?.(sent);
        if (!sent.isCancelled) request.end(bytes.subarray(half), () => onProgress(bytes.length, bytes.length));
    };

    wire.requests.push(sent);
    transmit().catch(fail);
    return Object.assign(promise, {
        uploadProgress(listener) {
            onProgress = listener;
            return promise;
        },
        cancel() {
            sent.isCancelled = true;
            fail(new Error('canceled'));
        },
    });
}

export default {
    config: (options) => ({ fetch: (...request) => fetchWith(options, ...request) }),
    wrap: (path: string) => FILE_PREFIX + path,
    ios: { excludeFromBackupKey: async (path: string) => void keptOutOfIcloud.add(path) },
    fs: {
        hash: async (path: string, algorithm: string) =>
            createHash(algorithm)
                .update(await fs.promises.readFile(path))
                .digest('hex'),
        async slice(source: string, destination: string, start: number, end: number) {
            await pipeline(fs.createReadStream(source, { start, end: end - 1 }), fs.createWriteStream(destination));
            return destination;
        },
        async appendFile(destination: string, source: string, encoding: string) {
            if (encoding !== 'uri') throw new Error('Only files are appended here');
            await fs.promises.appendFile(destination, await fs.promises.readFile(source));
        },
    },
};
