import { PassThrough, type Duplex } from 'node:stream';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { GATEWAY_LIMITS, MINUTE_MS } from '../src/limits.ts';
import { SocketPool } from '../src/tunnel/socketPool.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A pool whose agent dials only when told to. */
function makePool() {
    const open = new Set<Duplex>();
    let asked = 0;
    const pool = new SocketPool((size) => (asked = size));
    function dial(most = Infinity) {
        for (let missing = Math.min(most, asked - open.size); missing > 0; missing--) {
            const socket: Duplex = new PassThrough().once('close', () => open.delete(socket));
            open.add(socket);
            pool.add(socket);
        }
    }
    return { pool, open, dial, asked: () => asked };
}

test('it keeps two sockets when idle, 32 when warm, and spare ones above any demand', async () => {
    const { pool, open, dial, asked } = makePool();
    pool.standBy();
    expect(asked()).toBe(2);
    pool.warm();
    expect(asked()).toBe(32);

    const taken = Promise.all(Array.from({ length: 100 }, () => pool.acquire('bulk')));
    dial();
    expect(open.size).toBeGreaterThanOrEqual(108);

    const [longTransfer, ...others] = await taken;
    others.forEach((socket) => socket.emit('free'));
    await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
    expect([open.size, longTransfer.destroyed]).toEqual([32, false]);

    longTransfer.emit('free');
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect([open.size, asked()]).toEqual([2, 2]);
});

test('it takes no more sockets than it asked for', () => {
    const unasked = new PassThrough();
    makePool().pool.add(unasked);
    expect(unasked.destroyed).toBe(true);
});

test('a full queue refuses at once, and no request waits for ever', async () => {
    const { pool } = makePool();
    const outcomeOf = () => pool.acquire('bulk').catch(({ code }) => code);
    const waiting = Array.from({ length: GATEWAY_LIMITS.waitingRequestsPerDevice }, outcomeOf);
    expect(await outcomeOf()).toBe('rate_limited');
    await vi.advanceTimersByTimeAsync(GATEWAY_LIMITS.waitMs);
    expect(new Set(await Promise.all(waiting))).toEqual(new Set(['device_unreachable']));
});

test('in any order of events, no socket serves two requests, and none lies free while a request waits', async () => {
    const steps = fc.array(fc.tuple(fc.constantFrom('quick', 'bulk', 'dial', 'free', 'cut'), fc.nat()), {
        size: 'medium',
    });
    await fc.assert(
        fc.asyncProperty(steps, async (events) => {
            const { pool, open, dial } = makePool();
            const held = new Set<Duplex>();
            const misgiven: Duplex[] = [];
            let waiting = 0;
            const take = (socket: Duplex) =>
                held.has(socket) || socket.destroyed ? misgiven.push(socket) : held.add(socket);

            for (const [event, pick] of events) {
                const socket = [...open][pick % open.size];
                if (event === 'dial') dial(1);
                if (event === 'free' && held.delete(socket)) socket.emit('free');
                if (event === 'cut' && socket) held.delete(socket.destroy());
                if (event === 'quick' || event === 'bulk') {
                    waiting++;
                    void pool
                        .acquire(event)
                        .then(take, () => {})
                        .then(() => waiting--);
                }
                await vi.advanceTimersByTimeAsync(0);
                expect(waiting === 0 || held.size === open.size).toBe(true);
            }
            pool.close();
            await vi.advanceTimersByTimeAsync(0);
            expect([misgiven.length, waiting, open.size]).toEqual([0, 0, 0]);
        }),
    );
});
