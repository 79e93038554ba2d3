import * as fc from 'fast-check';
import { send } from '@/lib/services/api/client';
import { Failure } from '@/lib/services/api/failure';
import { connectionStore, watchNetwork } from '@/lib/services/connection';
import { TransferQueue } from '@/lib/services/transfers/transferQueue';
import { setNetwork } from '../mocks/@react-native-community/netinfo';

jest.mock('@/lib/services/api/client', () => ({ send: jest.fn() }));

const LANE = { deviceId: 'home' };
const UNKNOWN = { type: 'other', isConnected: true, details: null };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let signOut: AbortController;

beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(send).mockResolvedValue({});
    watchNetwork();
});
afterEach(() => signOut.abort());

/** Each task is one request, which stays open until the test or an abort ends it. */
function openQueue(concurrency = 2) {
    const open = new Map();
    const statuses = new Map();
    const started = [];
    signOut?.abort();
    signOut = new AbortController();
    const queue = new TransferQueue({
        concurrency,
        signal: signOut.signal,
        isWifiOnly: () => true,
        onChange: ({ id }, status) => statuses.set(id, status),
        run: ({ id }, transfer) =>
            transfer.carry(({ signal, noteProgress }) => {
                const { promise, resolve, reject } = Promise.withResolvers();
                started.push({ id, at: Date.now(), network: connectionStore.getState().network });
                open.set(id, { finish: resolve, fail: reject, noteProgress });
                signal.addEventListener('abort', () => reject(new Error('Aborted')));
                return promise.finally(() => open.delete(id));
            }),
    });
    const add = (id: string, more = {}) => queue.add({ id, ...LANE, ...more });
    return { queue, add, open, statuses, started };
}

test('a failing task is retried after 2, 8 and 30 s, and then has failed', async () => {
    const { add, open, statuses, started } = openQueue();
    add('a');
    for (let second = 0; second < 100; second++) {
        await pass(second && 1000);
        open.get('a')?.fail(new Failure('forbidden', 'Read-only'));
    }
    expect(started.map(({ at }) => at - started[0].at)).toEqual([0, 2000, 10_000, 40_000]);
    expect(statuses.get('a')).toEqual({ state: 'failed', attempts: 4, error: 'Read-only' });
});

test.each([
    [401, {}, 'unauthorized'],
    [404, {}, 'device_unreachable'],
    [404, { code: 'share_unavailable', message: '' }, 'share_unavailable'],
    [429, {}, 'rate_limited'],
    [502, {}, 'gateway_down'],
    [504, {}, 'gateway_down'],
    [507, { code: 'device_full', message: '' }, 'device_full'],
])('a %i %j holds the queue, lets one task try now and then, and uses no attempts', async (status, body, reason) => {
    const { queue, add, open, statuses, started } = openQueue();
    for (const id of 'abc') add(id);
    for (let round = 0; round < 10; round++) {
        await pass(round && 30_000 - 1);
        for (const { fail } of open.values()) fail(Failure.ofResponse(status, body));
        jest.mocked(send).mockRejectedValue(Failure.ofResponse(status, body));
        await pass(1);
    }
    expect(queue.waitReason(LANE)).toBe(reason);
    expect(started.length).toBeLessThan(15);
    expect([...statuses.values()].every(({ attempts }) => attempts === 0)).toBe(true);

    queue.tryNow(LANE);
    await pass();
    expect(open.size).toBe(1);
    for (const { finish } of open.values()) finish();
    await pass();
    expect([open.size, queue.waitReason(LANE)]).toEqual([2, null]);
});

test('a film that does not fit on the device lets the photos behind it pass', async () => {
    const { add, open } = openQueue(1);
    for (const id of ['film', 'photo']) add(id);
    await pass();
    open.get('film').fail(new Failure('device_full', 'Device is full'));
    await pass(2000);
    expect([...open.keys()]).toEqual(['photo']);
});

test('15 s without progress uses an attempt while the device answers, and holds the queue when it does not', async () => {
    const { queue, add, open, statuses } = openQueue();
    add('a');
    for (let step = 0; step < 5; step++) {
        await pass(14_000);
        open.get('a').noteProgress();
    }
    await pass(15_000);
    expect(statuses.get('a')).toEqual({ state: 'queued', attempts: 1, error: 'The transfer stalled' });

    jest.mocked(send).mockRejectedValue(Failure.ofOutage('device_unreachable'));
    await pass(17_000);
    expect([statuses.get('a').attempts, queue.waitReason(LANE)]).toEqual([1, 'device_unreachable']);
});

test('priority goes first, then order, and a device that is away keeps no other waiting', async () => {
    const { add, open, started } = openQueue(1);
    add('old', { order: 2 });
    add('new', { order: 1 });
    add('by hand', { priority: 1 });
    add('by hand too', { priority: 1 });
    for (const id of ['away', 'away too']) add(id, { deviceId: 'cabin', priority: 2 });
    await pass();
    open.get('away').fail(Failure.ofOutage('device_unreachable'));
    for (let round = 0; round < 4; round++) {
        await pass();
        for (const { finish } of open.values()) finish();
    }
    expect(started.map(({ id }) => id)).toEqual(['away', 'by hand', 'by hand too', 'new', 'old']);
});

test('"Send now" lasts until the network changes, and on mobile data covers no task added later', async () => {
    const { queue, add, open } = openQueue();
    setNetwork(UNKNOWN);
    add('a');
    expect(queue.waitReason(LANE)).toBe('unknown_network');
    queue.sendNow(LANE);
    await pass();
    expect(open.size).toBe(1);

    setNetwork('cellular');
    await pass();
    expect([open.size, queue.waitReason(LANE)]).toEqual([0, 'wifi']);
    queue.sendNow(LANE);
    await pass();
    expect(open.size).toBe(1);
    add('a whole album');
    await pass();
    expect([open.size, queue.waitReason(LANE)]).toEqual([0, 'wifi']);
});

test('whatever happens, no task is lost, finishes twice, starts off Wi-Fi or passes the limits', async () => {
    const step = fc.oneof(
        fc.record({ act: fc.constantFrom('add', 'remove', 'finish', 'break', 'refuse', 'outage'), pick: fc.nat(20) }),
        fc.record({ network: fc.constantFrom('wifi', 'wifi', 'cellular', 'offline', UNKNOWN) }),
        fc.record({ wait: fc.nat(40_000) }),
    );
    const failures = {
        break: new Error('Reset'),
        refuse: new Failure('invalid', 'No'),
        outage: Failure.ofOutage('gateway_down'),
    };

    await fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
            setNetwork('wifi');
            const { queue, add, open, statuses, started } = openQueue(3);
            const wanted = new Set<string>();
            const finished: string[] = [];
            const finish = (id: string) => finished.push(id) && open.get(id).finish();

            for (const [index, { act, pick, network, wait }] of steps.entries()) {
                const running = [...open.keys()][pick % open.size];
                const any = [...wanted][pick % wanted.size];
                if (network) setNetwork(network);
                if (act === 'add' && wanted.add(`${index}`)) add(`${index}`, { order: pick });
                if (act === 'remove' && wanted.delete(any)) await queue.remove(any);
                if (act === 'finish' && running) finish(running);
                if (act in failures) open.get(running)?.fail(failures[act]);
                await pass(wait);
                expect(open.size).toBeLessThanOrEqual(connectionStore.getState().network === 'wifi' ? 3 : 0);
                expect([...open.keys()].filter((id) => !wanted.has(id))).toEqual([]);
            }
            setNetwork('wifi');
            for (let round = 0; round < 5 + wanted.size; round++) {
                await pass(10_000);
                [...open.keys()].forEach(finish);
            }
            await pass();

            expect(new Set(finished).size).toBe(finished.length);
            expect(started.filter(({ network }) => network !== 'wifi')).toEqual([]);
            for (const id of wanted) {
                expect(statuses.get(id)).toMatchObject(
                    finished.includes(id) ? { state: 'done' } : { state: 'failed', attempts: 4 },
                );
            }
        }),
    );
});
