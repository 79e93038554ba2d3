import { ApiError, LIMITS, MESSAGES } from '@nfa/common';
import { json, type Request, type RequestHandler } from 'express';
import { GATEWAY_LIMITS } from '../limits.ts';

export const jsonBody: RequestHandler = json({ limit: GATEWAY_LIMITS.jsonBodyBytes });

/** The JSON parser, here and on the agent, would wait for the whole of such a body before refusing it. */
export const refuseOversizedJson: RequestHandler = (request, _response, next) => {
    const isOversized = Number(request.headers['content-length']) > LIMITS.jsonBodyBytes && request.is('json');
    if (isOversized) throw new ApiError('too_large', MESSAGES.requestTooLarge);
    next();
};

export function hasBody({ headers }: Request): boolean {
    return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

/** Many clients read no answer until they have sent everything, so the rest of a refused body is read, for a while. */
export const drainRefusedBody: RequestHandler = (request, response, next) => {
    if (!hasBody(request)) return next();
    const { socket } = request;
    // On `Connection: close` Node would hang up at once, and the reset would wipe out the unread answer.
    const mustClose = !response.shouldKeepAlive;
    if (mustClose) response.removeHeader('Connection');
    response.shouldKeepAlive = true;

    response.once('finish', () => {
        const afterBody = (): void => void (mustClose && socket.destroySoon());
        if (request.resume().complete) return afterBody();
        request.once('end', afterBody);
        setTimeout(() => request.complete || socket.destroy(), GATEWAY_LIMITS.refusedBodyMs).unref();
    });
    next();
};
