import { once } from 'node:events';
import http, { ServerResponse, type RequestListener } from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import { messageOf } from '@nfa/common/server/log';
import { StartupError, systemCodeOf } from '@nfa/common/server/systemErrors';
import { GATEWAY_LIMITS, SECOND_MS } from '../limits.ts';
import { log } from '../log.ts';
import { isTunnelUpgrade } from '../tunnel/routes.ts';
import { followRenewals, readCertificate, type CertificateFiles } from './certificate.ts';

export interface ListenOptions {
    host: string;
    port: number;
    tls?: CertificateFiles;
}

export interface Listener extends Disposable {
    url: string;
}

const SERVER_OPTIONS: http.ServerOptions = {
    maxHeaderSize: GATEWAY_LIMITS.headerBytes,
    headersTimeout: GATEWAY_LIMITS.headersMs,
    // An upload may take hours. Only one that stalls is ended.
    requestTimeout: 0,
    // Outlasts nginx's 60 s, so that it never sends on a connection that is just closing.
    keepAliveTimeout: 75 * SECOND_MS,
    shouldUpgradeCallback: isTunnelUpgrade,
};

function createServer(app: RequestListener, tls?: CertificateFiles): http.Server {
    if (!tls) return http.createServer(SERVER_OPTIONS, app);
    const server = https.createServer({ ...SERVER_OPTIONS, ...readCertificate(tls) }, app);
    followRenewals(server, tls);
    return server;
}

export async function listen(app: RequestListener, { host, port, tls }: ListenOptions): Promise<Listener> {
    const server = createServer(app, tls).setTimeout(GATEWAY_LIMITS.stalledClientMs);

    // Upgrades pass through the app too, which knows a caller's address behind a proxy and how to refuse.
    server.on('upgrade', (request, socket: Socket) => {
        const response = new ServerResponse(request);
        response.shouldKeepAlive = false;
        socket.on('error', () => socket.destroy());
        try {
            response.assignSocket(socket);
        } catch {
            // It was sent behind another request, whose answer still holds the socket.
            return void socket.destroy();
        }
        response.once('finish', () => socket.destroySoon());
        app(request, response);
    });

    await once(server.listen(port, host), 'listening').catch((error: unknown) => {
        throw new StartupError(
            systemCodeOf(error) === 'EADDRINUSE'
                ? `Port ${port} on ${host} is already in use. Stop what uses it, or choose another --port.`
                : `Cannot listen on port ${port} of ${host}: ${messageOf(error)}`,
        );
    });
    server.on('error', (error) => log.warn('A connection could not be accepted', error));

    return {
        url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
        [Symbol.dispose]: () => server.close().closeAllConnections(),
    };
}
