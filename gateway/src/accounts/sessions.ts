import { hash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { randomSecret } from '@nfa/common/server/secrets';
import { DAY_MS, HOUR_MS } from '../limits.ts';
import { log } from '../log.ts';
import type { Records } from '../records.ts';
import { wrongCredentials, type AccountRecord } from './accounts.ts';

export interface Session {
    tokenHash: string;
    accountId: string;
    createdAt: number;
    /** Up to an hour behind, which spares nearly every request a write. */
    usedAt: number;
}

const UNUSED_LIFETIME_MS = 60 * DAY_MS;
/** How soon a running gateway sees that `reset-password` has ended sign-ins. */
export const OUTSIDE_CHANGE_CHECK_MS = 500;

function hashOf(token: string): string {
    return hash('sha256', token, 'base64url');
}

/** Every sign-in, held in memory so that no request waits for the database. */
export class Sessions extends EventEmitter<{ ended: [] }> implements Disposable {
    readonly #records: Records;
    readonly #byTokenHash: Map<string, Session>;
    readonly #timer: NodeJS.Timeout;
    #dataVersion: number | undefined;

    private constructor(records: Records, stored: Session[]) {
        super();
        this.#records = records;
        this.#byTokenHash = new Map(stored.map((session) => [session.tokenHash, session]));
        this.#timer = setInterval(() => {
            this.#takeInOutsideChanges().catch((error) => log.warn('Sign-ins could not be read', error));
        }, OUTSIDE_CHANGE_CHECK_MS);
    }

    static async load(records: Records): Promise<Sessions> {
        await records.change('DELETE FROM sessions WHERE usedAt < $1', Date.now() - UNUSED_LIFETIME_MS);
        return new Sessions(records, await records.select<Session>('SELECT * FROM sessions'));
    }

    /** Gives the token. Refuses if the password was reset while it was being checked. */
    async start({ id: accountId, passwordHash }: AccountRecord): Promise<string> {
        const token = randomSecret();
        const tokenHash = hashOf(token);
        const now = Date.now();
        const added = await this.#records.change(
            'INSERT INTO sessions SELECT $1, id, $2, $2 FROM accounts WHERE id = $3 AND passwordHash = $4',
            tokenHash,
            now,
            accountId,
            passwordHash,
        );
        if (!added) throw wrongCredentials();
        this.#byTokenHash.set(tokenHash, { tokenHash, accountId, createdAt: now, usedAt: now });
        return token;
    }

    useToken(token: string): Session | undefined {
        return this.use(hashOf(token));
    }

    /** Finds a live sign-in and puts off its expiry. */
    use(tokenHash: string): Session | undefined {
        const session = this.#byTokenHash.get(tokenHash);
        const now = Date.now();
        if (!session || now - session.usedAt > UNUSED_LIFETIME_MS) return undefined;
        if (now - session.usedAt > HOUR_MS) {
            session.usedAt = now;
            this.#records
                .change('UPDATE sessions SET usedAt = $1 WHERE tokenHash = $2', now, tokenHash)
                .catch((error) => log.warn('The use of a sign-in could not be stored', error));
        }
        return session;
    }

    async end({ tokenHash }: Session): Promise<void> {
        await this.#records.change('DELETE FROM sessions WHERE tokenHash = $1', tokenHash);
        this.#forget([tokenHash]);
    }

    async endAllOf(accountId: string): Promise<void> {
        await this.#records.change('DELETE FROM sessions WHERE accountId = $1', accountId);
        await this.#forgetDeleted();
    }

    [Symbol.dispose](): void {
        clearInterval(this.#timer);
    }

    async #takeInOutsideChanges(): Promise<void> {
        // This number moves only when another connection commits.
        const [row] = await this.#records.select<{ data_version: number }>('SELECT * FROM pragma_data_version');
        if (row?.data_version === this.#dataVersion) return;
        await this.#forgetDeleted();
        this.#dataVersion = row?.data_version;
    }

    async #forgetDeleted(): Promise<void> {
        const deleted = new Set(this.#byTokenHash.keys());
        const stored = await this.#records.select<Pick<Session, 'tokenHash'>>('SELECT tokenHash FROM sessions');
        for (const { tokenHash } of stored) deleted.delete(tokenHash);
        this.#forget(deleted);
    }

    #forget(tokenHashes: Iterable<string>): void {
        for (const tokenHash of tokenHashes) this.#byTokenHash.delete(tokenHash);
        this.emit('ended');
    }
}
