import { MIB } from '@nfa/common';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { bodyOf } from '../../e2e/support/stack.ts';
import { File } from './mocks/expo-file-system';
import { launchApp, startStack, switchNetwork } from './support/app';

let stack;
let entries;
let app;
beforeAll(async () => {
    stack = await startStack({
        files: Object.fromEntries([...'abcde'].map((name) => [`${name}.bin`, Buffer.alloc(MIB, name)])),
    });
    ({ entries } = await bodyOf(stack.request('/files')));
});
afterAll(() => stack.close());
beforeEach(async () => {
    await launchApp({ signedInTo: stack });
    await require('@/lib/services/startServices').startServices();
    require('@/lib/services/settings').changeSettings({ cacheLimitMb: 3 });
    app = {
        ...require('@/lib/services/cache/streamCache'),
        ...require('@/lib/services/cache/cachedFiles'),
        ...require('@/lib/services/saved/saveOffline'),
    };
});

async function onPhone() {
    const copies = await Promise.all(entries.map((entry) => app.localCopyOf(entry)));
    return entries.filter((_, index) => copies[index]);
}

test('the cache keeps the newest files that fit its limit, and fetches none that it holds', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    await fc.assert(
        fc.asyncProperty(fc.array(fc.constantFrom(...entries), { minLength: 5 }), async (opened) => {
            await app.clearCache();
            download.mockClear();
            const fetched = [];
            for (const entry of opened) {
                await Promise.all([app.fetchToCache(entry), app.fetchToCache(entry)]);
                if (!fetched.slice(-3).includes(entry)) fetched.push(entry);
            }
            expect(new Set(await onPhone())).toEqual(new Set(fetched.slice(-3)));
            expect(download).toHaveBeenCalledTimes(fetched.length);
        }),
        { numRuns: 10 },
    );
});

test('neither eviction nor Clear touches a saved file or one that is playing', async () => {
    const [saved, playing] = entries;
    await app.saveOffline(saved);
    await waitFor(async () => expect(await onPhone()).toEqual([saved]));
    const release = app.holdInCache(playing);
    for (const entry of entries) await app.fetchToCache(entry);
    await app.clearCache();
    expect(await onPhone()).toEqual([saved, playing]);
    expect(app.cacheStore.getState().usedBytes).toBe(MIB);

    release();
    await app.clearCache();
    expect(await onPhone()).toEqual([saved]);
});

test('a changed file is not served from the cache', async () => {
    await app.fetchToCache(entries[0]);
    expect(await app.localCopyOf({ ...entries[0], modifiedAt: new Date(0).toISOString() })).toBeNull();
});

test('a Wi-Fi-only fill fetches nothing on mobile data', async () => {
    await switchNetwork('cellular');
    await expect(app.fetchToCache(entries[0], { wifiOnly: true })).rejects.toMatchObject({ code: 'cancelled' });
    expect(await onPhone()).toEqual([]);
});
