import { relative } from 'node:path';
import { ApiError } from '@nfa/common';
import compression from 'compression';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';

const OWN_AND_LOCAL = ["'self'", 'blob:', 'data:'];
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

/** The policy names no other host, so the browser itself keeps the app from contacting one. */
export const securityHeaders: RequestHandler = helmet({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: OWN_AND_LOCAL,
            scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
            styleSrc: ["'self'", "'unsafe-inline'"],
            workerSrc: ["'self'", 'blob:'],
            frameSrc: ["'self'", 'blob:'],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            formAction: ["'self'"],
            frameAncestors: ["'self'"],
        },
    },
    // Other names under the owner's domain are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
});

export function webAppRoutes(webDir: string): Router {
    const files = express.static(webDir, {
        redirect: false,
        setHeaders(response, file) {
            const isImmutable = NAMED_BY_CONTENT.test(relative(webDir, file));
            response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
    });
    return Router()
        .use(compression(), files)
        .get('/', () => {
            throw new ApiError('not_found', 'This gateway was installed without the web app');
        });
}
