import { ApiError } from '@nfa/common';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { RATES, type Rate } from '../limits.ts';

type KeyOf = (request: Request, response: Response) => string;

const WRONG_PASSWORD_STATUSES = [401, 403];

/** An IPv6 address counts as its whole subnet, which one subscriber holds. */
export function addressOf(request: Request): string {
    return ipKeyGenerator(request.ip ?? '');
}

/** With `countedStatuses`, a request counts while it runs, and afterwards only if it ended in one of them. */
export function limitRate(rate: Rate, keyOf: KeyOf, countedStatuses?: number[]): RequestHandler {
    return rateLimit({
        ...rate,
        keyGenerator: keyOf,
        skipSuccessfulRequests: countedStatuses !== undefined,
        requestWasSuccessful: (_request, response) => !countedStatuses?.includes(response.statusCode),
        legacyHeaders: false,
        handler(request, response, next) {
            const { resetTime } = (request as Request & { rateLimit: { resetTime: Date } }).rateLimit;
            const seconds = Math.max(1, Math.ceil((resetTime.getTime() - Date.now()) / 1000));
            const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
            response.set('Retry-After', String(seconds));
            next(new ApiError('rate_limited', `Too many attempts. Try again in ${wait}.`));
        },
    });
}

/** Signed-in traffic has its own allowance, so that a flood from a shared address does not stop it. */
export function limitFloods(): RequestHandler {
    const signedIn = limitRate(RATES.requestsPerAccount, (_request, { locals }) => locals.session?.accountId ?? '');
    const anonymous = limitRate(RATES.anonymousRequestsPerAddress, addressOf);
    return (request, response, next) => (response.locals.session ? signedIn : anonymous)(request, response, next);
}

export function limitGuessing({ guesser, target }: { guesser: KeyOf; target: KeyOf }): RequestHandler[] {
    const pair: KeyOf = (request, response) => `${guesser(request, response)} ${target(request, response)}`;
    return [
        limitRate(RATES.wrongPasswordsPerGuesser, pair, WRONG_PASSWORD_STATUSES),
        limitRate(RATES.wrongPasswordsPerAddress, addressOf, WRONG_PASSWORD_STATUSES),
        limitRate(RATES.wrongPasswordsPerTarget, target, WRONG_PASSWORD_STATUSES),
    ];
}
