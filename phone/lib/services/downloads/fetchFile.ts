import { download } from '@/lib/platform/downloader';
import type { LocalPath } from '@/lib/platform/localFiles';
import { authHeaders, NO_STORE, send, urlOf, type Endpoint } from '../api/client';
import type { Transfer } from '../transfers/transfer';
import { assertSpaceFor } from './phoneSpace';

interface Fetch {
    from: Endpoint;
    to: LocalPath;
    headers?: Record<string, string>;
    onProgress?: (receivedBytes: number) => void;
}

/** One attempt to bring a body onto the phone's disk. */
export function fetchFile(transfer: Transfer, { from, to, headers, onProgress }: Fetch): Promise<void> {
    return transfer.carry(async ({ signal, noteProgress }) => {
        try {
            await download({
                url: urlOf(from),
                headers: { ...authHeaders(), ...NO_STORE, ...headers },
                to,
                signal,
                onProgress(receivedBytes) {
                    noteProgress();
                    onProgress?.(receivedBytes);
                },
            });
        } catch (error) {
            // A native download reports no status, so a request for one byte finds the cause, a 401 included.
            await send({ ...from, headers: { ...headers, Range: 'bytes=0-0' }, signal });
            await assertSpaceFor(0);
            throw error;
        }
    });
}
