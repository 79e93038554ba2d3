import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { weighSpentBuffer } from './spentBuffers.ts';
import { TUNNEL } from './tunnelProtocol.ts';

const HEARTBEAT_MS = 3_000;
/** Finds a dead link within the app's 15 s timeout. */
const MISSED_HEARTBEATS = 4;

/**
 * Ends a socket whose other end has gone silent. Both ends beat without being asked, because the answer to a ping
 * would never come from an end that has stopped reading for the sake of a slow client.
 */
export function watchLiveness(socket: WebSocket, wire: Socket): void {
    let bytesRead = 0;
    let missed = 0;
    const timer = setInterval(() => {
        missed = socket.isPaused || wire.bytesRead > bytesRead ? 0 : missed + 1;
        bytesRead = wire.bytesRead;
        if (missed >= MISSED_HEARTBEATS) socket.terminate();
        else socket.pong();
    }, HEARTBEAT_MS);
    socket.once('close', () => clearInterval(timer));
}

/**
 * An open WebSocket as the byte stream that Node's HTTP client and server run on. Unlike the stream that ws offers,
 * it splits writes to fit the message limit, joins a response's small writes, and closes when its socket does.
 */
export function toByteStream(socket: WebSocket): Duplex {
    function send(bytes: Buffer, done: () => void): void {
        weighSpentBuffer(bytes);
        let rest = bytes;
        for (; rest.length > TUNNEL.maxDataMessageBytes; rest = rest.subarray(TUNNEL.maxDataMessageBytes)) {
            socket.send(rest.subarray(0, TUNNEL.maxDataMessageBytes));
        }
        // After a failed write the socket closes. Until then, an answer that has already come can still be read.
        socket.send(rest, (error) => error || done());
    }

    const stream = new Duplex({
        read: () => socket.resume(),
        write: (chunk: Buffer, _encoding, done) => send(chunk, done),
        writev: (writes, done) => send(Buffer.concat(writes.map(({ chunk }) => chunk as Buffer)), done),
        final: () => socket.close(),
        destroy(error, done) {
            socket.terminate();
            done(error);
        },
    });
    socket.on('message', (bytes: Buffer) => {
        weighSpentBuffer(bytes);
        if (!stream.push(bytes)) socket.pause();
    });
    socket.once('close', () => stream.destroy());
    return stream;
}
