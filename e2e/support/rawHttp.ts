import { once } from 'node:events';
import { request as plainRequest, type IncomingMessage } from 'node:http';
import { request as secureRequest, type RequestOptions } from 'node:https';
import { buffer } from 'node:stream/consumers';
import type { Stack } from './stack.ts';

export type RawOptions = RequestOptions & { headers?: Record<string, string>; body?: string | Buffer };

/** Unlike fetch, this sends the path and headers as they are spelled, and reads no more than it is asked to. */
export async function openRaw(origin: string, path: string, { body, ...options }: RawOptions = {}) {
    const request = origin.startsWith('https') ? secureRequest : plainRequest;
    const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
    const outgoing = request(origin, { agent: false, path, ...options, headers: { ...length, ...options.headers } });
    const [answer] = await once(outgoing.end(body), 'response');
    outgoing.on('error', () => {});
    return answer as IncomingMessage;
}

export async function sendRaw(origin: string, path: string, options?: RawOptions) {
    const answer = await openRaw(origin, path, options);
    const bytes = await buffer(answer);
    return { status: answer.statusCode!, headers: answer.headers, bytes, json: () => JSON.parse(bytes.toString()) };
}

export function bearer({ sessionToken }: { sessionToken: string }) {
    return { authorization: `Bearer ${sessionToken}` };
}

/** A download that has begun, and stalls until it is read. */
export function beginDownload(stack: Stack, path: string, account = stack.account) {
    return openRaw(stack.url, `/devices/${stack.deviceId}/files/content?path=${path}`, { headers: bearer(account) });
}
