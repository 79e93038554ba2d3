import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError } from '../errors.ts';
import { MESSAGES } from '../messages.ts';
import type { Log } from './log.ts';

/** Express and its middleware refuse requests with errors that carry an HTTP status. */
function fromMiddleware(error: unknown): ApiError | undefined {
    const { status = 500, type } = error as { status?: number; type?: string };
    if (type === 'entity.parse.failed') return new ApiError('invalid', 'The body of the request is not valid JSON');
    if (status === 404) return new ApiError('not_found', MESSAGES.fileGone);
    if (status === 412) return new ApiError('precondition_failed', MESSAGES.fileChanged);
    if (status === 413) return new ApiError('too_large', MESSAGES.requestTooLarge);
    if (status === 415) return new ApiError('unsupported_type', 'The request has an encoding that is not supported');
    if (status === 416) return new ApiError('range_not_satisfiable', MESSAGES.rangePastEnd);
    return status >= 400 && status < 500 ? new ApiError('invalid', 'The request could not be read') : undefined;
}

const HEADERS_OF_THE_ABANDONED_BODY = [
    'Content-Type',
    'Content-Disposition',
    'Content-Encoding',
    'ETag',
    'Last-Modified',
];

export function createErrorHandler(log: Log): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        // Cutting the connection is the only way left to say that the body is incomplete.
        if (response.headersSent || response.destroyed) return void response.destroy();

        let refusal = error instanceof ApiError ? error : fromMiddleware(error);
        if (!refusal) {
            // The URL stays out of the log, since it can hold a ticket.
            log.error(`A ${request.method} request failed`, error);
            refusal = new ApiError('internal', 'Something went wrong. Try again.');
        }
        for (const header of HEADERS_OF_THE_ABANDONED_BODY) response.removeHeader(header);
        if (refusal.code === 'rate_limited' && !response.hasHeader('Retry-After')) response.set('Retry-After', '5');
        response.status(refusal.status).set('Cache-Control', 'no-store').json(refusal);
    };
}

export const unknownRoute: RequestHandler = () => {
    throw new ApiError('not_found', 'There is nothing at this address');
};
