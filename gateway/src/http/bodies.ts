import { json, type RequestHandler } from 'express';
import { GATEWAY_LIMITS } from '../limits.ts';

export const jsonBody: RequestHandler = json({ limit: GATEWAY_LIMITS.jsonBodyBytes });

/** Many clients read no answer until they have sent everything, so the rest of a refused body is read, for a while. */
export const drainRefusedBody: RequestHandler = (request, response, next) => {
    response.once('finish', () => {
        request.resume();
        if (request.complete) return;
        setTimeout(() => request.complete || request.destroy(), GATEWAY_LIMITS.refusedBodyMs).unref();
    });
    next();
};
