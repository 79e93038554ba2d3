import { MIB } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { localFiles, type LocalPath } from '@/lib/platform/localFiles';
import { settingsStore } from '../settings';

export const CACHE_FOLDER = 'cache/stream';

/** Null until the folder has been measured. */
export const cacheStore = createStore<{ usedBytes: number | null }>(() => ({ usedBytes: null }));

const holds = new Set<Promise<LocalPath>>();
let listing: Promise<Map<LocalPath, number>> | undefined;

/** Sizes, oldest first. They are read off the disk and not stored, since the system may delete from this folder. */
function cachedSizes(): Promise<Map<LocalPath, number>> {
    return (listing ??= localFiles.list(CACHE_FOLDER).then((files) => {
        files.sort((left, right) => left.writtenAt - right.writtenAt);
        return new Map(files.map(({ name, size }) => [`${CACHE_FOLDER}/${name}`, size]));
    }));
}

async function evictDownTo(limitBytes: number, spared?: LocalPath): Promise<void> {
    const sizes = await cachedSizes();
    const held = await Promise.all(holds);
    const evicted: LocalPath[] = [];
    let usedBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [path, size] of sizes) {
        if (usedBytes <= limitBytes) break;
        if (path === spared || held.includes(path)) continue;
        sizes.delete(path);
        evicted.push(path);
        usedBytes -= size;
    }
    for (const path of evicted) await localFiles.remove(path);
    cacheStore.setState({ usedBytes });
}

/** Evicts oldest-first past the limit in Settings. */
export function trimCache(spared?: LocalPath): Promise<void> {
    return evictDownTo(settingsStore.getState().cacheLimitMb * MIB, spared);
}

export function clearCache(): Promise<void> {
    return evictDownTo(0);
}

export async function admitToCache(downloaded: LocalPath, path: LocalPath): Promise<void> {
    const sizes = await cachedSizes();
    await localFiles.move(downloaded, path);
    sizes.delete(path);
    sizes.set(path, (await localFiles.sizeOf(path)) ?? 0);
    await trimCache(path);
}

export function holdCachedPath(path: Promise<LocalPath>): () => void {
    holds.add(path);
    return () => holds.delete(path);
}
