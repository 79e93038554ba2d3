import { createSecretKey, type KeyObject } from 'node:crypto';
import { join } from 'node:path';
import { randomSecret, readSecretFile, writeSecretFile } from '@nfa/common/server/secrets';
import jwt from 'jsonwebtoken';
import type { Sessions } from '../accounts/sessions.ts';
import type { Access } from '../devices/access.ts';
import type { Links } from '../devices/links.ts';
import { HOUR_MS, SECOND_MS } from '../limits.ts';

/** Access to one file. */
export interface Ticket extends Access {
    path: string;
}

interface Claims {
    session: string;
    device: string;
    link: string;
    path: string;
}

/** A file's ticket is the same throughout a period, so that players' caches hit, and is good for one period more. */
const PERIOD_MS = 12 * HOUR_MS;

export async function loadTicketKey(dataDir: string): Promise<KeyObject> {
    const file = join(dataDir, 'ticket.key');
    const stored = await readSecretFile(file);
    const secret = stored || randomSecret();
    if (!stored) await writeSecretFile(file, secret);
    return createSecretKey(secret, 'utf8');
}

export class Tickets {
    readonly #key: KeyObject;
    readonly #sessions: Sessions;
    readonly #links: Links;

    constructor(key: KeyObject, sessions: Sessions, links: Links) {
        this.#key = key;
        this.#sessions = sessions;
        this.#links = links;
    }

    issue({ session, link, path }: Ticket): string {
        const period = Math.floor((Date.now() - session.createdAt) / PERIOD_MS);
        const exp = Math.floor((session.createdAt + (period + 2) * PERIOD_MS) / SECOND_MS);
        const claims: Claims = { session: session.tokenHash, device: link.deviceId, link: link.id, path };
        return jwt.sign({ ...claims, exp }, this.#key, { algorithm: 'HS256', noTimestamp: true });
    }

    /** Undefined where the ticket is forged or expired, or its sign-in or link has ended. */
    redeem(text: string): Ticket | undefined {
        const claims = this.#verify(text);
        const session = claims && this.#sessions.use(claims.session);
        const link = session && this.#links.find(session.accountId, claims.device);
        return link && link.id === claims.link ? { session, link, path: claims.path } : undefined;
    }

    #verify(text: string): Claims | undefined {
        try {
            return jwt.verify(text, this.#key, { algorithms: ['HS256'] }) as Claims;
        } catch {
            return undefined;
        }
    }
}
