import { createServer, type Server } from 'node:http';
import { constants } from 'node:zlib';
import { KIB } from '@nfa/common';
import { createErrorHandler, unknownRoute } from '@nfa/common/server/errorHandler';
import type { Log } from '@nfa/common/server/log';
import compression from 'compression';
import express, { type Router } from 'express';

/** The fastest settings, since the device is small. Files go as they are, so that ranges and ETags stay true. */
const compressAnswers = compression({
    filter: (request, response) => !response.hasHeader('Accept-Ranges') && compression.filter(request, response),
    level: constants.Z_BEST_SPEED,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** It never listens: the tunnel hands it its connections, and decides when one is dead. */
export function createAgentServer(features: Router, log: Log): Server {
    const app = express().disable('x-powered-by').disable('etag');
    app.use(compressAnswers, features, unknownRoute, createErrorHandler(log));
    // Room for the gateway's largest request with a ticket added to it.
    return createServer({ requestTimeout: 0, headersTimeout: 0, keepAliveTimeout: 0, maxHeaderSize: 128 * KIB }, app);
}
