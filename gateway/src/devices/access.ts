import { formatDeviceId } from '@nfa/common';
import type { Response } from 'express';
import { requireSession } from '../accounts/caller.ts';
import type { Session } from '../accounts/sessions.ts';
import { deviceUnreachable } from '../tunnel/refusals.ts';
import type { Link, Links } from './links.ts';

/** What lets a request reach a device. It holds for as long as both parts do. */
export interface Access {
    session: Session;
    link: Link;
}

/** Another account's device gets the same answer as one that does not exist. */
export function requireAccess(links: Links, typedDeviceId: string, response: Response): Access {
    const session = requireSession(response);
    const link = links.find(session.accountId, formatDeviceId(typedDeviceId));
    if (!link) throw deviceUnreachable();
    return { session, link };
}
