import { connect } from 'node:net';
import type { Stack } from './stack.ts';

/** A request whose body the test writes piece by piece, to stall it, cut it, or read the answer only afterwards. */
export function rawRequest(stack: Stack, method: string, route: string, headers: Record<string, string | number>) {
    const { host, hostname, port } = new URL(stack.url);
    const socket = connect(Number(port), hostname).on('error', () => undefined);
    const lines = Object.entries({ Host: host, Authorization: `Bearer ${stack.account.sessionToken}`, ...headers });
    socket.write(`${method} /devices/${stack.deviceId}${route} HTTP/1.1\r\n`);
    socket.write(`${lines.map((line) => line.join(': ')).join('\r\n')}\r\n\r\n`);
    return {
        status: new Promise<number>((resolve) =>
            socket.once('data', (head) => resolve(Number(String(head).split(' ')[1]))),
        ),
        write: (bytes: Buffer | string) =>
            new Promise<void>((resolve, reject) => socket.write(bytes, (error) => (error ? reject(error) : resolve()))),
        cut: () => void socket.destroy(),
    };
}

/** Sends a form up to its file's first byte. */
export async function rawForm(stack: Stack, targetFolder: string, name: string, size: number) {
    const part = (key: string) => `--edge\r\nContent-Disposition: form-data; name="${key}"`;
    const opening = `${part('targetFolder')}\r\n\r\n${targetFolder}\r\n${part('file')}; filename="${name}"\r\n\r\n`;
    const closing = '\r\n--edge--\r\n';
    const request = rawRequest(stack, 'POST', '/upload', {
        'Content-Type': 'multipart/form-data; boundary=edge',
        'Content-Length': Buffer.byteLength(opening + closing) + size,
    });
    await request.write(opening);
    return { ...request, end: () => request.write(closing) };
}
