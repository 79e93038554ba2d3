import type { Request } from 'express';

/** Well under the 15 s after which the app takes silence for a stall. */
const PATIENCE_MS = 8_000;

/** The result, or undefined once it has taken long. The work goes on. */
export function unlessSlow<Result>(work: Promise<Result>): Promise<Result | undefined> {
    const { promise: timeUp, resolve } = Promise.withResolvers<undefined>();
    const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
    return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

export function prefers(request: Request, preference: 'respond-async' | 'resume'): boolean {
    return (request.get('Prefer') ?? '')
        .toLowerCase()
        .split(/[\s,]+/)
        .includes(preference);
}

/** Waits for the result, unless the client would rather hear 202 and ask again. */
export function asPreferred<Result>(request: Request, work: Promise<Result>): Promise<Result | undefined> {
    return prefers(request, 'respond-async') ? unlessSlow(work) : work;
}
