import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Duplex } from 'node:stream';
import { randomSecret } from '@nfa/common/server/secrets';
import { deviceIdOf, TUNNEL } from '@nfa/common/server/tunnelProtocol';
import { dial } from '../../agent/src/tunnel/dial.ts';
import { Tunnel } from '../../agent/src/tunnel/tunnel.ts';

export const GREETING = { name: 'Scripted', model: 'linux-x64', firmware: '0.1.0', passwordId: 'first' };

/** The agent's real tunnel in this process, answering as the test says. It takes any admin password. */
export function startScriptedAgent(gatewayUrl: string, answer: RequestListener) {
    const secret = randomSecret();
    const dataSockets = new Set<Duplex>();
    const server = createServer(answer).on('connection', (socket) => {
        dataSockets.add(socket.once('close', () => dataSockets.delete(socket)));
    });
    return new Promise<{ deviceId: string; dataSockets: Set<Duplex>; close(): void }>((resolve) => {
        const tunnel: Tunnel = new Tunnel({
            gatewayUrl,
            secret,
            greeting: GREETING,
            log: { info() {}, warn() {}, error() {} },
            checkPassword: async () => true,
            serve: (connection) => server.emit('connection', connection),
            onFirstConnect: () =>
                resolve({ deviceId: deviceIdOf(secret), dataSockets, close: () => tunnel[Symbol.dispose]() }),
        });
    });
}

/** A bare control socket, once it has been welcomed. Fails with the gateway's status if it is refused. */
export async function openControlSocket(
    gatewayUrl: string,
    { secret = randomSecret(), greeting = GREETING as object, headers = {} } = {},
) {
    const socket = dial(gatewayUrl + TUNNEL.controlPath, secret, {
        ...headers,
        [TUNNEL.greetingHeader]: encodeURIComponent(JSON.stringify(greeting)),
    });
    await once(socket, 'message');
    return socket;
}
