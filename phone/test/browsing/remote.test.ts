import { Failure } from '@/lib/services/api/failure';
import { send } from '@/lib/services/api/client';
import { connectionStore } from '@/lib/services/connection';
import { AnswerCache } from '@/lib/services/remote/answerCache';
import { RemoteResource } from '@/lib/services/remote/remoteResource';

jest.mock('@/lib/services/api/client', () => ({ ...jest.requireActual('@/lib/services/api/client'), send: jest.fn() }));

const FOLDER = { deviceId: 'device', route: '/files', params: { path: '/', sort: 'name' } };
let device: { names: string[]; failure?: Failure; indexing?: boolean };

/** Pages of two names, whose tags say nothing of the cursor. */
async function answer({ params, headers }) {
    if (device.failure) throw device.failure;
    const etag = JSON.stringify(device);
    if (headers['If-None-Match'] === etag) return { status: 304, headers: {} };
    const rest = device.names.filter((name) => name > (params.cursor ?? ''));
    const data = { entries: rest.slice(0, 2), nextCursor: rest.length > 2 ? rest[1] : null, indexing: device.indexing };
    return { status: 200, headers: { etag }, data };
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const namesIn = (resource) =>
    resource.store
        .getState()
        .answers.flatMap(({ body }) => body.entries)
        .join('');

async function opened(endpoint = FOLDER, account = 'owner') {
    const resource = new RemoteResource(endpoint, new AnswerCache(account));
    await resource.refresh();
    await pass();
    return resource;
}

beforeEach(() => {
    jest.useFakeTimers();
    device = { names: [...'bcdef'] };
    jest.mocked(send).mockReset().mockImplementation(answer);
});
afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
});

test('a refresh keeps the pages that were loaded, and repeats no entry when they shift', async () => {
    const resource = await opened();
    resource.loadMore();
    resource.loadMore();
    await pass();
    expect(namesIn(resource)).toBe('bcde');
    device.names.unshift('a');
    await resource.refresh();
    expect(namesIn(resource)).toBe('abcd');
});

test('an unchanged list is revalidated without being drawn again', async () => {
    const resource = await opened();
    const { answers } = resource.store.getState();
    await resource.refresh();
    expect((await jest.mocked(send).mock.results[1].value).status).toBe(304);
    expect(resource.store.getState().answers).toBe(answers);
});

test('a page asked for during a refresh still comes', async () => {
    const resource = await opened();
    void resource.refresh();
    resource.loadMore();
    await pass();
    expect(namesIn(resource)).toBe('bcde');
});

test('a refused cursor starts the list again, where a refused folder leaves the cache', async () => {
    const resource = await opened();
    jest.mocked(send).mockRejectedValueOnce(new Failure('invalid', 'Unknown cursor'));
    resource.loadMore();
    await pass();
    expect(namesIn(resource)).toBe('bcde');

    device.failure = new Failure('not_found', 'Gone');
    await resource.refresh();
    await pass();
    device.failure = Failure.ofOutage('offline');
    const reopened = await opened();
    reopened.stop();
    expect(namesIn(reopened)).toBe('');
});

test('an outage is retried after 2, 8 and 30 s and at once on reconnecting, until the screen is left', async () => {
    device.failure = Failure.ofOutage('gateway_down');
    const resource = await opened();
    for (const [retries, delayMs] of [2000, 8000, 30_000, 30_000].entries()) {
        await pass(delayMs - 1);
        expect(send).toHaveBeenCalledTimes(retries + 1);
        await pass(1);
    }
    connectionStore.setState({ network: 'wifi' });
    await pass();
    expect(send).toHaveBeenCalledTimes(6);
    resource.stop();
    await pass(120_000);
    expect(send).toHaveBeenCalledTimes(6);
});

test('U17: a cached folder serves its own account in any order, and no other account', async () => {
    await opened();
    device.failure = Failure.ofOutage('offline');
    const reopened = [await opened({ ...FOLDER, params: { path: '/', sort: 'size' } }), await opened(FOLDER, 'other')];
    reopened.forEach((resource) => resource.stop());
    expect(reopened.map(namesIn)).toEqual(['bc', '']);
});

test('B5: a web page in place of the list is an outage, and the cached list stays', async () => {
    const resource = await opened();
    jest.mocked(send).mockResolvedValueOnce({ status: 200, headers: {}, data: '<html>Sign in to this Wi-Fi</html>' });
    await resource.refresh();
    resource.stop();
    expect([namesIn(resource), resource.store.getState().failure.code]).toEqual(['bc', 'gateway_down']);
});

test('a search follows the index while it grows, and then rests', async () => {
    device = { names: ['a'], indexing: true };
    const resource = await opened({ ...FOLDER, params: { q: 'any' } });
    device = { names: ['a', 'b'], indexing: false };
    await pass(60_000);
    expect(namesIn(resource)).toBe('ab');
    expect(send).toHaveBeenCalledTimes(2);
});

test('a full cache drops the list unused for longest', async () => {
    const cache = new AnswerCache('owner');
    const pages = [{ url: '/', body: 'x'.repeat(500_000) }];
    for (let list = 0; list < 30; list++) {
        await cache.keep(`list ${list}`, pages, false);
        await cache.keep('list 0', pages, true);
    }
    const kept = await Promise.all([0, 1, 29].map((list) => cache.read(`list ${list}`)));
    expect(kept.map(({ length }) => length)).toEqual([1, 0, 1]);
});
