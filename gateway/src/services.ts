import { claimDataFolder } from '@nfa/common/server/dataFolder';
import { Sessions } from './accounts/sessions.ts';
import { Links } from './devices/links.ts';
import { Records } from './records.ts';
import { loadTicketKey, Tickets } from './relay/tickets.ts';
import { Tunnels } from './tunnel/tunnels.ts';

export interface Services {
    records: Records;
    sessions: Sessions;
    links: Links;
    tickets: Tickets;
    tunnels: Tunnels;
}

/** Opens everything that the routes work on. Disposing of `running` closes it. */
export async function openServices(dataDir: string, running: AsyncDisposableStack): Promise<Services> {
    running.use(await claimDataFolder(dataDir, 'gateway'));
    const records = running.use(await Records.open(dataDir));
    const sessions = running.use(await Sessions.load(records));
    const links = await Links.load(records);
    const tickets = new Tickets(await loadTicketKey(dataDir), sessions, links);
    return { records, sessions, links, tickets, tunnels: running.use(new Tunnels(records, links)) };
}
