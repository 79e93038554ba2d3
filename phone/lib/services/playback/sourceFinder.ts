import type { ConversionStatus, FileEntry, Playback, StreamQuality } from '@nfa/common';
import { playableFormats } from '@/lib/platform/players/playableFormats';
import { send, urlOf, type Call } from '../api/client';
import { Failure } from '../api/failure';
import { localCopyOf } from '../cache/streamCache';
import { connectionStore } from '../connection';
import { sessionStore } from '../session';
import type { Source } from './streamState';

/** `nearest` takes a copy on the phone where there is one; `converted` is for an original that would not play. */
export type Approach = 'nearest' | 'device' | 'converted';

interface SourceRequest {
    quality: StreamQuality;
    approach: Approach;
    /** The device starts converting here while its answer travels. */
    startSec?: number;
    signal: AbortSignal;
}

/** Every answer carries a ticket that is good for hours, so asking again renews it. */
export async function askDevice(
    { deviceId, path }: FileEntry,
    { quality, approach, startSec, signal }: SourceRequest,
): Promise<Playback> {
    if (connectionStore.getState().network === 'offline') throw Failure.ofOutage('offline');
    const accept = approach === 'converted' ? 'none' : playableFormats().join(',');
    const params = { path, quality, accept, startSec };
    return (await send<Playback>({ deviceId, route: '/playback', params, signal })).data;
}

/** A copy on the phone costs no data, so it wins at every quality. */
export async function findSource(entry: FileEntry, request: SourceRequest): Promise<Source> {
    const localUri = request.approach === 'nearest' && (await localCopyOf(entry).catch(() => null));
    if (localUri) return { uri: localUri, kind: 'file', playback: null };
    const playback = await askDevice(entry, request);
    return { uri: urlOf({ route: playback.soundUrl ?? playback.url }), kind: playback.kind, playback };
}

/** No token goes along: a dead ticket's 401 would be taken for the end of the sign-in. */
function byTicket(route: string): Call {
    return { route, gatewayUrl: sessionStore.getState().gatewayUrl };
}

/** `lost`: the device is out of reach, or the ticket has died. */
export type ConversionState = ConversionStatus['state'] | 'lost';

export async function conversionStateOf({ playback }: Source): Promise<ConversionState> {
    if (!playback?.statusUrl) return 'ok';
    return send<ConversionStatus>(byTicket(playback.statusUrl)).then(
        ({ data }) => data.state,
        () => 'lost' as const,
    );
}

/** If this is lost, the device stops by itself once nobody reads from the conversion. */
export function stopConversion({ playback }: Source): void {
    if (playback?.kind === 'hls') send({ ...byTicket(playback.url), method: 'DELETE' }).catch(() => undefined);
}
