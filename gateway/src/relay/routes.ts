import { ApiError, parseInput, pathQuerySchema } from '@nfa/common';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import { Router, type Request, type RequestHandler } from 'express';
import { requireAccess } from '../devices/access.ts';
import type { Services } from '../services.ts';
import { Relay } from './relay.ts';
import type { Ticket, Tickets } from './tickets.ts';

declare module 'express-serve-static-core' {
    interface Locals {
        ticket?: Ticket;
    }
}

/** Spelled afresh from its decoded parts, so that the agent cannot read a route differently from the gateway. */
function agentRoute(segments: string[]): string {
    if (segments.some((segment) => segment === '.' || segment === '..' || segment.includes('/'))) {
        throw new ApiError('invalid', 'The address is not valid');
    }
    return `/${segments.map(encodeURIComponent).join('/')}`;
}

function rawQueryOf({ url }: Request): string {
    return /^[^?#]*(\?[^#]*)/.exec(url)?.[1] ?? '';
}

export function identifyByTicket(tickets: Tickets): RequestHandler<{ ticket: string }> {
    return (request, { locals }, next) => {
        locals.ticket = tickets.redeem(request.params.ticket);
        locals.session = locals.ticket?.session;
        next();
    };
}

export function relayRoutes(services: Services): Router {
    const { links, tickets } = services;
    const relay = new Relay(services);
    const router = Router();

    router.get('/devices/:id/playback', (request, response) => {
        const access = requireAccess(links, request.params.id, response);
        const ticket = tickets.issue({ ...access, ...parseInput(pathQuerySchema, request.query) });
        const relayHeaders = { [RELAY_HEADERS.streamBase]: `/stream/${ticket}` };
        return relay.pass(request, response, { access, url: `/playback${rawQueryOf(request)}`, relayHeaders });
    });

    router.all('/devices/:id/*route', (request, response) => {
        const access = requireAccess(links, request.params.id, response);
        return relay.pass(request, response, { access, url: agentRoute(request.params.route) + rawQueryOf(request) });
    });

    const stream: RequestHandler<{ rest?: string[] }> = (request, response) => {
        const { ticket } = response.locals;
        if (!ticket) throw new ApiError('unauthorized', 'This playback link is no longer valid');
        const route = agentRoute(['stream', ...(request.params.rest ?? [])]);
        const url = `${route}?path=${encodeURIComponent(ticket.path)}`;
        return relay.pass(request, response, { access: ticket, url });
    };
    router.route('/stream/:ticket{/*rest}').get(stream).delete(stream);

    return router;
}
