import { REQUEST_TIMEOUT_MS } from '@nfa/common';
import { TUNNEL } from '@nfa/common/server/tunnelProtocol';
import { watchLiveness } from '@nfa/common/server/tunnelSocket';
import { WebSocket } from 'ws';

const FIRST_REDIAL_MS = 100;
const LONGEST_REDIAL_MS = 8_000;

/** Jittered, so that a restarted gateway is not met by all of its agents at once. */
export function redialDelayMs(failures: number): number {
    return Math.min(FIRST_REDIAL_MS * 2 ** failures, LONGEST_REDIAL_MS) * (0.5 + Math.random() / 2);
}

export function dial(url: string, credential: string, headers?: Record<string, string>): WebSocket {
    const socket = new WebSocket(url, {
        headers: { ...headers, authorization: `Bearer ${credential}` },
        handshakeTimeout: REQUEST_TIMEOUT_MS,
        maxPayload: TUNNEL.maxDataMessageBytes,
        perMessageDeflate: false,
        // Masking guards caches that can read the wire, and this one is TLS or loopback. A zero mask spares both ends
        // a pass over every byte.
        generateMask: (mask) => void mask.fill(0),
    });
    socket.once('upgrade', (response) => socket.once('open', () => watchLiveness(socket, response.socket)));
    socket.on('error', () => socket.terminate());
    return socket;
}
