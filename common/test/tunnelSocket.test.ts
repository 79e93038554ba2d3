import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { TUNNEL } from '../src/server/tunnelProtocol.ts';
import { toByteStream, watchLiveness } from '../src/server/tunnelSocket.ts';

let server: WebSocketServer;
let watched: WebSocket;
let peer: WebSocket;

beforeEach(async () => {
    server = new WebSocketServer({ host: '127.0.0.1', port: 0, maxPayload: TUNNEL.maxDataMessageBytes });
    await once(server, 'listening');
    peer = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`);
    const [[socket, request]] = await Promise.all([once(server, 'connection'), once(peer, 'open')]);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    watchLiveness((watched = socket), request.socket);
});
afterEach(() => {
    vi.useRealTimers();
    peer.terminate();
    watched.terminate();
    server.close();
});

test('a socket lives while heartbeats come, and ends within 15 s of the last', async () => {
    for (let beat = 0; beat < 20; beat++) {
        vi.advanceTimersByTime(9_000);
        peer.pong();
        await once(watched, 'pong');
    }
    expect(watched.readyState).toBe(WebSocket.OPEN);
    vi.advanceTimersByTime(15_000);
    expect(watched.readyState).not.toBe(WebSocket.OPEN);
});

test('a socket that is held back for a slow reader stays open, and goes on beating', async () => {
    watched.pause();
    vi.advanceTimersByTime(600_000);
    await once(peer, 'pong');
    expect(watched.readyState).toBe(WebSocket.OPEN);
});

test('a write above the message limit arrives whole', async () => {
    const sent = Buffer.alloc(2.5 * TUNNEL.maxDataMessageBytes, 'eleven byte');
    const pieces: Buffer[] = [];
    toByteStream(watched).on('data', (piece) => pieces.push(piece));
    toByteStream(peer).end(sent);
    await once(watched, 'close');
    expect(Buffer.concat(pieces).equals(sent)).toBe(true);
});
