import type { ConversionStatus, FileEntry, Playback, StreamQuality } from '@nfa/common';
import { playableFormats } from '@/lib/platform/players/playableFormats';
import { send, urlOf } from '../api/client';
import { Failure } from '../api/failure';
import { localCopyOf } from '../cache/streamCache';
import { connectionStore } from '../connection';
import type { Source } from './streamState';

/** `nearest` takes a copy on the phone where there is one; `converted` is for an original that would not play. */
export type Approach = 'nearest' | 'device' | 'converted';

interface SourceRequest {
    quality: StreamQuality;
    approach: Approach;
    signal: AbortSignal;
}

/** Every answer carries a ticket that is good for hours, so asking again renews it. */
export async function askDevice(
    { deviceId, path }: FileEntry,
    { quality, approach, signal }: SourceRequest,
): Promise<Playback> {
    if (connectionStore.getState().network === 'offline') throw Failure.ofOutage('offline');
    const accept = approach === 'converted' ? 'none' : playableFormats().join(',');
    return (await send<Playback>({ deviceId, route: '/playback', params: { path, quality, accept }, signal })).data;
}

/** A copy on the phone costs no data, so it wins at every quality. */
export async function findSource(entry: FileEntry, request: SourceRequest): Promise<Source> {
    const localUri = request.approach === 'nearest' && (await localCopyOf(entry).catch(() => null));
    if (localUri) return { uri: localUri, kind: 'file', playback: null };
    const playback = await askDevice(entry, request);
    return { uri: urlOf({ route: playback.url }), kind: playback.kind, playback };
}

/** Null where nothing is being converted, or the device does not answer. */
export async function conversionStatusOf({ playback }: Source): Promise<ConversionStatus | null> {
    if (!playback?.statusUrl) return null;
    return send<ConversionStatus>({ route: playback.statusUrl }).then(
        ({ data }) => data,
        () => null,
    );
}

/** If this is lost, the device stops by itself once nobody reads from the conversion. */
export function stopConversion({ playback }: Source): void {
    if (playback?.kind === 'hls') send({ route: playback.url, method: 'DELETE' }).catch(() => undefined);
}
