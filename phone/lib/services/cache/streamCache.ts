import { extensionOf, type FileEntry } from '@nfa/common';
import { localFiles, type LocalPath } from '@/lib/platform/localFiles';
import { randomId } from '@/lib/platform/randomId';
import { textDigest } from '@/lib/platform/textDigest';
import { connectionStore } from '../connection';
import { fetchFile } from '../downloads/fetchFile';
import { RENDITIONS, sourceOf, type Variant } from '../downloads/fileSources';
import { assertSpaceFor } from '../downloads/phoneSpace';
import { savedPathOf } from '../saved/savedFiles';
import { sessionStore } from '../session';
import { settingsStore } from '../settings';
import { Transfer } from '../transfers/transfer';
import { networkWait } from '../transfers/waitReason';
import { admitToCache, CACHE_FOLDER, holdCachedPath, trimCache } from './cachedFiles';

const INCOMING_FOLDER = 'cache/incoming';

export interface CacheFetch {
    variant?: Variant;
    signal?: AbortSignal;
    /** For a fill that nobody waits for: it is cancelled as soon as the phone is off Wi-Fi. */
    wifiOnly?: boolean;
    onProgress?: (receivedBytes: number) => void;
}

const underWay = new Map<LocalPath, Promise<void>>();

export function startStreamCache(): void {
    localFiles.remove(INCOMING_FOLDER).catch(() => undefined);
    settingsStore.subscribe((now, before) => {
        if (now.cacheLimitMb < before.cacheLimitMb) void trimCache();
    });
}

/** A changed file, or another account, gets another name. Players tell formats by the extension. */
async function cachePathOf(
    { deviceId, path, name, size, modifiedAt }: FileEntry,
    variant: Variant,
): Promise<LocalPath> {
    const accountId = sessionStore.getState().account?.id;
    const digest = await textDigest(JSON.stringify([accountId, deviceId, path, size, modifiedAt, variant]));
    const extension = variant === 'original' ? extensionOf(name).replace(/\W/g, '') : RENDITIONS[variant].extension;
    return `${CACHE_FOLDER}/${digest}.${extension}`;
}

async function localPathOf(entry: FileEntry, variant: Variant): Promise<LocalPath | null> {
    for (const path of [savedPathOf(entry, variant), await cachePathOf(entry, variant)]) {
        if (path && (await localFiles.sizeOf(path)) !== null) return path;
    }
    return null;
}

/** The uri of a saved or cached copy of this version of the file, or null. */
export async function localCopyOf(entry: FileEntry, variant: Variant = 'original'): Promise<string | null> {
    const path = await localPathOf(entry, variant);
    return path && localFiles.uriOf(path);
}

/** Keeps a file from eviction while it plays or shows. Returns the way to let go. */
export function holdInCache(entry: FileEntry, variant: Variant = 'original'): () => void {
    return holdCachedPath(cachePathOf(entry, variant));
}

async function fill(
    entry: FileEntry,
    path: LocalPath,
    { variant = 'original', signal, wifiOnly = false, onProgress }: CacheFetch,
): Promise<void> {
    const stop = new AbortController();
    const stopIfUnwanted = (): void => {
        if (signal?.aborted || (wifiOnly && networkWait(connectionStore.getState().network, true))) stop.abort();
    };
    const stopWatchingNetwork = connectionStore.subscribe(stopIfUnwanted);
    signal?.addEventListener('abort', stopIfUnwanted);
    stopIfUnwanted();

    const incoming: LocalPath = `${INCOMING_FOLDER}/${randomId()}`;
    try {
        if (variant === 'original') await assertSpaceFor(entry.size);
        const transfer = new Transfer({
            deviceId: entry.deviceId,
            signal: stop.signal,
            isWifiOnly: () => wifiOnly,
            onAccepted: () => undefined,
        });
        await fetchFile(transfer, { from: sourceOf(entry, variant), to: incoming, onProgress });
        await admitToCache(incoming, path);
    } catch (error) {
        await localFiles.remove(incoming).catch(() => undefined);
        throw error;
    } finally {
        stopWatchingNetwork();
        signal?.removeEventListener('abort', stopIfUnwanted);
    }
}

/** Where the file is on the phone, after fetching it into the cache if it was neither saved nor cached. */
export async function bringToPhone(entry: FileEntry, fetch: CacheFetch = {}): Promise<LocalPath> {
    const variant = fetch.variant ?? 'original';
    const path = await cachePathOf(entry, variant);
    const known = await localPathOf(entry, variant);
    if (known) return known;

    const other = underWay.get(path);
    // Whoever began that download may give it up, so look again afterwards.
    if (other) return other.catch(() => undefined).then(() => bringToPhone(entry, fetch));

    const filling = fill(entry, path, fetch).finally(() => underWay.delete(path));
    underWay.set(path, filling);
    await filling;
    return path;
}

/** As `bringToPhone`, as a uri for a viewer or player. */
export async function fetchToCache(entry: FileEntry, fetch?: CacheFetch): Promise<string> {
    return localFiles.uriOf(await bringToPhone(entry, fetch));
}
