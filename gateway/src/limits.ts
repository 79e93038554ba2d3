import { KIB } from '@nfa/common';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Rate {
    limit: number;
    windowMs: number;
}

export const RATES = {
    requestsPerAccount: { limit: 100_000, windowMs: MINUTE_MS },
    anonymousRequestsPerAddress: { limit: 3_000, windowMs: MINUTE_MS },
    signUpsPerAddress: { limit: 200, windowMs: HOUR_MS },
    signInsPerAddress: { limit: 300, windowMs: MINUTE_MS },
    /** One guesser at one password. It is the lowest, so that a lone guesser cannot lock the owner out. */
    wrongPasswordsPerGuesser: { limit: 10, windowMs: 15 * MINUTE_MS },
    wrongPasswordsPerAddress: { limit: 100, windowMs: 15 * MINUTE_MS },
    wrongPasswordsPerTarget: { limit: 50, windowMs: 15 * MINUTE_MS },
} satisfies Record<string, Rate>;

export const GATEWAY_LIMITS = {
    headerBytes: 32 * KIB,
    /** Of the gateway's own routes. */
    jsonBodyBytes: 16 * KIB,
    unlinkedAgents: 1_000,
    unlinkedAgentsPerAddress: 50,
    waitingRequestsPerDevice: 2_000,
    /** For a free tunnel socket. */
    waitMs: 30 * SECOND_MS,
    headersMs: 30 * SECOND_MS,
    stalledClientMs: 5 * MINUTE_MS,
    /** For a client to finish sending a body that has already been refused. */
    refusedBodyMs: 2 * MINUTE_MS,
} as const;
