import { once } from 'node:events';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import type { Request, Response } from 'express';
import type { Access } from '../devices/access.ts';
import { hasBody } from '../http/bodies.ts';
import type { Services } from '../services.ts';
import { deviceUnreachable } from '../tunnel/refusals.ts';
import { runExchange } from './exchange.ts';
import { headersForAgent } from './headers.ts';

export interface Destination {
    access: Access;
    /** The route on the agent, with its query. */
    url: string;
    relayHeaders?: Record<string, string>;
}

const BULK_ROUTES = /^\/(files\/content|stream|thumbnail|preview|upload(?!\/check))/i;
const ATTEMPTS_WHEN_REPEATABLE = 3;

/** A socket can die just as it is taken, and there is no telling whether the agent got the request. */
function isRepeatable(request: Request): boolean {
    const { method, headers } = request;
    return !hasBody(request) && (method === 'GET' || method === 'HEAD' || 'idempotency-key' in headers);
}

/** Pipes requests to agents for as long as their access holds. */
export class Relay {
    readonly #services: Services;
    readonly #underWay = new Map<Response, Access>();

    constructor(services: Services) {
        this.#services = services;
        services.sessions.on('ended', () => this.#cutRevoked());
        services.links.on('ended', () => this.#cutRevoked());
    }

    async pass(request: Request, response: Response, { access, url, relayHeaders }: Destination): Promise<void> {
        // An answer that stands behind another on its connection is never told when the client hangs up.
        if (!response.socket) await once(response, 'socket');
        if (response.destroyed || !this.#holds(access)) return void response.destroy();
        this.#underWay.set(response, access);
        response.once('close', () => this.#underWay.delete(response));
        // Only the client's silence counts. The device may take its time, and a dead one misses its heartbeats.
        response.on('timeout', () => {
            if (!request.complete || response.writableLength > 0) response.destroy();
        });

        const deviceBase = `/devices/${access.link.deviceId}`;
        const headers = {
            ...headersForAgent(request.headers),
            ...relayHeaders,
            [RELAY_HEADERS.deviceBase]: deviceBase,
            connection: 'keep-alive',
        };
        const exchange = { request, response, deviceBase, toAgent: { method: request.method, path: url, headers } };

        for (let attempts = isRepeatable(request) ? ATTEMPTS_WHEN_REPEATABLE : 1; attempts > 0; attempts--) {
            const tunnel = this.#services.tunnels.to(access.link.deviceId);
            if (!tunnel?.honours(access.link)) break;
            const socket = await tunnel.pool.acquire(BULK_ROUTES.test(url) ? 'bulk' : 'quick');
            if (response.destroyed) return tunnel.pool.release(socket);
            if ((await runExchange(socket, exchange)) || response.destroyed) return;
        }
        throw deviceUnreachable();
    }

    #holds({ session, link }: Access): boolean {
        const { sessions, links } = this.#services;
        return sessions.use(session.tokenHash) === session && links.find(link.accountId, link.deviceId) === link;
    }

    #cutRevoked(): void {
        for (const [response, access] of this.#underWay) {
            if (!this.#holds(access)) response.destroy();
        }
    }
}
