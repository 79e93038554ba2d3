import { createErrorHandler, unknownRoute } from '@nfa/common/server/errorHandler';
import { VERSION } from '@nfa/common/server/version';
import express, { type Express } from 'express';
import { identifyByToken } from './accounts/caller.ts';
import { accountRoutes } from './accounts/routes.ts';
import { deviceRoutes } from './devices/routes.ts';
import { drainRefusedBody, refuseOversizedJson } from './http/bodies.ts';
import { limitFloods } from './http/rateLimits.ts';
import { securityHeaders, webAppRoutes } from './http/webApp.ts';
import { log } from './log.ts';
import { identifyByTicket, relayRoutes } from './relay/routes.ts';
import type { Services } from './services.ts';
import { tunnelRoutes } from './tunnel/routes.ts';

export interface AppOptions {
    /** How many proxies stand in front, or their addresses. */
    trustProxy: number | string[];
    register: boolean;
    webDir: string;
}

export function createApp(services: Services, { trustProxy, register, webDir }: AppOptions): Express {
    const app = express().disable('x-powered-by').disable('etag').set('trust proxy', trustProxy);
    const floodLimit = limitFloods();

    app.use(tunnelRoutes(services.tunnels, floodLimit));
    app.use(drainRefusedBody, refuseOversizedJson, identifyByToken(services.sessions));
    app.use('/stream/:ticket', identifyByTicket(services.tickets));
    app.use(floodLimit, relayRoutes(services));

    app.use(securityHeaders);
    app.use(['/auth', '/devices', '/health'], (_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
    });
    app.get('/health', (_request, response) => response.json({ status: 'ok', version: VERSION }));
    app.use('/auth', accountRoutes(services, register));
    app.use('/devices', deviceRoutes(services));
    app.use(webAppRoutes(webDir), unknownRoute, createErrorHandler(log));
    return app;
}
