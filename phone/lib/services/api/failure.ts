import { errorBodySchema, MESSAGES, type ErrorCode, type ErrorDetails } from '@nfa/common';
import type { Outage } from '../connection';

export type FailureCode = ErrorCode | Outage | 'cancelled' | 'phone_full';

export const OUTAGE_MESSAGES: Record<Outage, string> = {
    offline: 'No connection',
    gateway_down: 'Server unreachable',
    device_unreachable: MESSAGES.deviceUnreachable,
};

/** Why something did not work, in words fit to show. */
export class Failure extends Error {
    override readonly name = 'Failure';
    readonly code: FailureCode;
    readonly details: ErrorDetails;

    constructor(code: FailureCode, message: string, details: ErrorDetails = {}) {
        super(message);
        this.code = code;
        this.details = details;
    }

    static ofOutage(outage: Outage): Failure {
        return new Failure(outage, OUTAGE_MESSAGES[outage]);
    }

    static cancelled(): Failure {
        return new Failure('cancelled', 'Cancelled');
    }

    /** A success that the device did not write, such as the sign-in page of a hotel's Wi-Fi. */
    static strangeAnswer(): Failure {
        return new Failure('internal', 'The server gave an unexpected answer');
    }

    static ofResponse(status: number, body: unknown): Failure {
        const parsed = errorBodySchema.safeParse(body);
        if (parsed.success) {
            const { code, message, ...details } = parsed.data;
            return code === 'device_unreachable' ? Failure.ofOutage(code) : new Failure(code, message, details);
        }
        // Anything else was written by a proxy in front of the gateway.
        if (status === 401) return new Failure('unauthorized', MESSAGES.sessionEnded);
        if (status === 404) return Failure.ofOutage('device_unreachable');
        if (status === 413) return new Failure('too_large', 'The server refuses requests of this size');
        if (status === 429) return new Failure('rate_limited', 'The server is busy. Try again soon.');
        if (status >= 502 && status <= 504) return Failure.ofOutage('gateway_down');
        return new Failure('internal', `The server gave an unexpected answer (${status})`);
    }

    static from(error: unknown): Failure {
        if (error instanceof Failure) return error;
        return new Failure('internal', error instanceof Error ? error.message : 'Something went wrong');
    }

    get outage(): Outage | null {
        return this.code in OUTAGE_MESSAGES ? (this.code as Outage) : null;
    }

    /** Whether the same request may succeed later with nothing changed on the phone. */
    get isPassing(): boolean {
        return this.outage !== null || ['rate_limited', 'share_unavailable', 'internal'].includes(this.code);
    }
}
