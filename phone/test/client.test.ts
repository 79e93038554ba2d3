import { REQUEST_TIMEOUT_MS } from '@nfa/common';
import { AxiosError, link } from './mocks/axios';
import { File } from './mocks/expo-file-system';
import { startStack } from './support/app';

let stack;
beforeAll(async () => (stack = await startStack({ files: { 'a.txt': 'private' } })));
beforeEach(() => require('@/lib/services/session').beginSession(stack.url, stack.account));
afterAll(() => stack.close());

const listRoot = () =>
    require('@/lib/services/api/client').send({ deviceId: stack.deviceId, route: '/files', params: { path: '/' } });

test.each([
    [REQUEST_TIMEOUT_MS, 'Device unreachable'],
    [100, 'Server unreachable'],
])('a bare network error after %i ms, which is all that Android reports, says "%s"', async (afterMs, message) => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    link.carry = async () => {
        now.mockReturnValue(afterMs);
        throw new AxiosError('Network Error', 'ERR_NETWORK');
    };
    await expect(listRoot().finally(() => now.mockRestore())).rejects.toThrow(message);
});

test('neither a list nor a download may be kept in the system’s HTTP cache', async () => {
    const { data, headers } = await listRoot();
    expect(headers['cache-control']).toContain('no-store');

    const download = jest.spyOn(File, 'downloadFileAsync');
    await require('@/lib/services/cache/streamCache').fetchToCache(data.entries[0]);
    const [url, , options] = download.mock.calls[0];
    expect((await fetch(url, { headers: options.headers })).headers.get('cache-control')).toContain('no-store');
});
