import { ApiError, loginSchema, parseInput, registerSchema, type Account, type Credentials } from '@nfa/common';
import { Router, type Request } from 'express';
import { jsonBody } from '../http/bodies.ts';
import { addressOf, limitGuessing, limitRate } from '../http/rateLimits.ts';
import { RATES } from '../limits.ts';
import type { Services } from '../services.ts';
import { checkCredentials, createAccount, type AccountRecord } from './accounts.ts';
import { requireSession } from './caller.ts';

function credentialsOf(request: Request): Credentials {
    return parseInput(loginSchema, request.body);
}

export function accountRoutes({ records, sessions }: Services, signUpIsOpen: boolean): Router {
    const router = Router().use(jsonBody);
    const passwordLimits = [
        limitRate(RATES.signInsPerAddress, addressOf),
        ...limitGuessing({ guesser: addressOf, target: (request) => credentialsOf(request).email }),
    ];

    async function signIn(account: AccountRecord): Promise<Account> {
        const { id, email, createdAt } = account;
        return { id, email, createdAt: new Date(createdAt).toISOString(), sessionToken: await sessions.start(account) };
    }

    router.post('/register', limitRate(RATES.signUpsPerAddress, addressOf, [201, 409]), async (request, response) => {
        if (!signUpIsOpen) throw new ApiError('forbidden', 'This server takes no new accounts');
        const account = await createAccount(records, parseInput(registerSchema, request.body));
        response.status(201).json(await signIn(account));
    });

    router.post('/login', ...passwordLimits, async (request, response) => {
        response.json(await signIn(await checkCredentials(records, credentialsOf(request))));
    });

    router.post('/logout', async (request, response, next) => {
        const { email, password } = (request.body ?? {}) as Partial<Credentials>;
        if (email !== undefined || password !== undefined) return next();
        await sessions.end(requireSession(response));
        response.status(204).end();
    });

    router.post('/logout', ...passwordLimits, async (request, response) => {
        const account = await checkCredentials(records, credentialsOf(request));
        await sessions.endAllOf(account.id);
        response.status(204).end();
    });

    return router;
}
