import { ApiError, MESSAGES } from '@nfa/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Session, Sessions } from './sessions.ts';

declare module 'express-serve-static-core' {
    interface Locals {
        /** The sign-in behind the request's token or ticket. */
        session?: Session;
    }
}

export function bearerTokenOf(request: Request): string | undefined {
    return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function identifyByToken(sessions: Sessions): RequestHandler {
    return (request, response, next) => {
        const token = bearerTokenOf(request);
        if (token) response.locals.session = sessions.useToken(token);
        next();
    };
}

export function requireSession({ locals }: Response): Session {
    if (!locals.session) throw new ApiError('unauthorized', MESSAGES.sessionEnded);
    return locals.session;
}
