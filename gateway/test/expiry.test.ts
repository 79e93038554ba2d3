import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { makeTempFolder, removeFolder } from '../../e2e/support/folders.ts';
import { createAccount, type AccountRecord } from '../src/accounts/accounts.ts';
import { DAY_MS, HOUR_MS } from '../src/limits.ts';
import { openServices, type Services } from '../src/services.ts';

let dataDir: string;
let running: AsyncDisposableStack;
let services: Services;
let account: AccountRecord;
let token: string;

async function restart() {
    await running?.disposeAsync();
    running = new AsyncDisposableStack();
    services = await openServices(dataDir, running);
}

const letPass = (ms: number) => vi.setSystemTime(Date.now() + ms);

beforeEach(async () => {
    dataDir = await makeTempFolder();
    await restart();
    account = await createAccount(services.records, { email: 'owner@example.org', password: 'long enough 1' });
    token = await services.sessions.start(account);
});
afterEach(async () => {
    vi.useRealTimers();
    await running.disposeAsync();
    await removeFolder(dataDir);
});

test('a sign-in lasts while it is used, across restarts, and ends after 60 days without use', async () => {
    letPass(59 * DAY_MS);
    expect(services.sessions.useToken(token)).toBeDefined();
    const usedAt = Date.now();
    await expect.poll(() => services.records.select('SELECT usedAt FROM sessions')).toEqual([{ usedAt }]);

    letPass(59 * DAY_MS);
    await restart();
    expect(services.sessions.useToken(token)).toBeDefined();

    letPass(61 * DAY_MS);
    expect(services.sessions.useToken(token)).toBeUndefined();
});

test('a password that was reset while it was being checked starts no sign-in', async () => {
    await services.records.change("UPDATE accounts SET passwordHash = 'another'");
    await expect(services.sessions.start(account)).rejects.toThrow('Wrong e-mail or password');
});

test('a ticket stays the same for 12 hours, and is good for 12 more', async () => {
    const { records, links, sessions, tickets } = services;
    await records.change("INSERT INTO devices VALUES ('ID', 'NAS', 'linux-x64', '0.1.0', 0)");
    await links.add(account.id, 'ID', 'first');
    const access = { session: sessions.useToken(token)!, link: links.find(account.id, 'ID')!, path: '/film.mp4' };
    const ticket = tickets.issue(access);

    letPass(11.9 * HOUR_MS);
    expect(tickets.issue(access)).toBe(ticket);
    letPass(12 * HOUR_MS);
    expect(tickets.redeem(ticket)).toEqual(access);
    letPass(0.2 * HOUR_MS);
    expect(tickets.redeem(ticket)).toBeUndefined();
    expect(tickets.redeem(tickets.issue(access))).toEqual(access);
});
