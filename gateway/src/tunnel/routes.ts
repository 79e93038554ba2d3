import type { IncomingMessage } from 'node:http';
import { unescape } from 'node:querystring';
import { ApiError } from '@nfa/common';
import { parseJson } from '@nfa/common/server/parseJson';
import { deviceIdOf, greetingSchema, TUNNEL } from '@nfa/common/server/tunnelProtocol';
import { toByteStream, watchLiveness } from '@nfa/common/server/tunnelSocket';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import { bearerTokenOf } from '../accounts/caller.ts';
import { addressOf } from '../http/rateLimits.ts';
import type { Tunnels } from './tunnels.ts';

type Upgrade = (request: Request, response: Response, onOpen: (socket: WebSocket) => void) => void;

export function isTunnelUpgrade({ url, headers }: IncomingMessage): boolean {
    return (
        (url === TUNNEL.controlPath || url === TUNNEL.dataPath) &&
        headers.connection?.toLowerCase() === 'upgrade' &&
        headers.upgrade?.toLowerCase() === 'websocket'
    );
}

function createUpgrade(maxPayload: number): Upgrade {
    // Agents send no pings, and answers to one that never reads would pile up in memory.
    const server = new WebSocketServer({ noServer: true, clientTracking: false, autoPong: false, maxPayload });
    return (request, response, onOpen) => {
        response.detachSocket(request.socket);
        server.handleUpgrade(request, request.socket, Buffer.alloc(0), (socket) => {
            socket.on('error', () => socket.terminate());
            watchLiveness(socket, request.socket);
            onOpen(socket);
        });
    };
}

export function tunnelRoutes(tunnels: Tunnels, floodLimit: RequestHandler): RequestHandler {
    const upgradeControl = createUpgrade(TUNNEL.maxControlMessageBytes);
    const upgradeData = createUpgrade(TUNNEL.maxDataMessageBytes);
    const router = Router();

    // Not rate-limited: every seek and every cancelled thumbnail costs a socket, which the agent must replace.
    router.get(TUNNEL.dataPath, (request, response, next) => {
        const tunnel = tunnels.withPoolKey(bearerTokenOf(request) ?? '');
        if (tunnel) upgradeData(request, response, (socket) => tunnel.pool.add(toByteStream(socket)));
        else next();
    });

    router.get(TUNNEL.controlPath, floodLimit, (request, response) => {
        const secret = bearerTokenOf(request);
        if (!secret) throw new ApiError('unauthorized', "The device's secret is missing");
        const greeting = parseJson(greetingSchema, unescape(request.get(TUNNEL.greetingHeader) ?? ''));
        if (!greeting) throw new ApiError('invalid', "The device's greeting is not valid");

        const agent = { deviceId: deviceIdOf(secret), address: addressOf(request), greeting };
        tunnels.assertRoomFor(agent);
        upgradeControl(request, response, (control) => tunnels.open(control, agent));
    });

    return (request, response, next) => (isTunnelUpgrade(request) ? router(request, response, next) : next());
}
