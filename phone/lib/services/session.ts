import type { Account } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { gatewayAddress } from '@/lib/platform/gatewayAddress';
import { secrets } from '@/lib/platform/secrets';
import { records } from './storage/records';

const SESSION_KEY = 'session';
const TOKEN_KEY = 'sessionToken';

export interface Session {
    gatewayUrl: string;
    account: Account | null;
    /** Fills the sign-in form after a sign-in has ended. */
    lastEmail: string;
}

interface StoredSession {
    gatewayUrl: string;
    account: Omit<Account, 'sessionToken'>;
}

export const sessionStore = createStore<Session>(() => ({
    gatewayUrl: gatewayAddress.initial,
    account: null,
    lastEmail: '',
}));

/** Rejects when the keychain cannot be read, which is not a sign-out. */
export async function restoreSession(): Promise<void> {
    const stored = await records.read<StoredSession>(SESSION_KEY);
    if (!stored) return;
    const sessionToken = await secrets.read(TOKEN_KEY);
    sessionStore.setState({
        gatewayUrl: stored.gatewayUrl,
        account: sessionToken ? { ...stored.account, sessionToken } : null,
        lastEmail: stored.account.email,
    });
}

export async function beginSession(gatewayUrl: string, account: Account): Promise<void> {
    const { sessionToken, ...profile } = account;
    // iOS keeps the keychain through a reinstall, and an old token must never meet a new server.
    await secrets.remove(TOKEN_KEY);
    await records.write({ [SESSION_KEY]: { gatewayUrl, account: profile } satisfies StoredSession });
    await secrets.write(TOKEN_KEY, sessionToken);
    sessionStore.setState({ gatewayUrl, account, lastEmail: account.email });
}

/** Forgets the token. The account's queues, saved files and cached lists wait for its next sign-in. */
export async function endSession(): Promise<void> {
    sessionStore.setState({ account: null });
    await secrets.remove(TOKEN_KEY);
}

/** Runs `start` for the present sign-in and each later one. Its signal aborts when that sign-in ends. */
export function whileSignedIn(start: (account: Account, signedOut: AbortSignal) => void): void {
    let running: AbortController | undefined;
    const follow = ({ account }: Session, previous?: Session): void => {
        if (account === previous?.account) return;
        running?.abort();
        running = new AbortController();
        if (account) start(account, running.signal);
    };
    sessionStore.subscribe(follow);
    follow(sessionStore.getState());
}
