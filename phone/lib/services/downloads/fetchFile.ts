import { download, type Download } from '@/lib/platform/downloader';
import { authHeaders, send, urlOf, type Endpoint } from '../api/client';
import { Failure } from '../api/failure';
import { assertSpaceFor } from './phoneSpace';

export type Fetch = Omit<Download, 'url' | 'headers'> & { headers?: Record<string, string> };

/** One attempt to bring a body onto the phone's disk. */
export async function fetchFile(source: Endpoint, { headers, ...fetch }: Fetch): Promise<void> {
    try {
        await download({ ...fetch, url: urlOf(source), headers: { ...authHeaders(), ...headers } });
    } catch {
        if (fetch.signal.aborted) throw Failure.cancelled();
        // A native download reports no status, so a request for one byte finds the cause, a 401 included.
        await send({ ...source, headers: { ...headers, Range: 'bytes=0-0' }, signal: fetch.signal });
        await assertSpaceFor(0);
        throw new Failure('internal', 'The download was interrupted');
    }
}
