import { uploader, type FileRequest } from '@/lib/platform/uploader';
import { acceptAnswer, authHeaders, urlOf } from '../api/client';
import type { Transfer } from '../transfers/transfer';
import { Gate } from './gate';
import type { UploadTask } from './uploadTask';

/** What every step of one attempt at one task needs. */
export interface Attempt {
    deviceId: string;
    priority: number;
    transfer: Transfer;
    report: (changes: Partial<UploadTask>) => void;
}

interface BytesRequest extends Pick<FileRequest, 'method' | 'uri' | 'fields' | 'onProgress'> {
    route: string;
    headers?: Record<string, string>;
    size: number;
}

const FIRST_WIDTH = 4;
/** How long a request may take: a fixed part, and a speed in bytes a millisecond. */
const BRISK = { baseMs: 1_000, speed: 300 };
const SLUGGISH = { baseMs: 3_000, speed: 120 };

function parseBody(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

/**
 * Sends file bytes, with as many requests side by side as the link carries well. A long link needs many to fill it.
 * On a weak one each would crawl, unseen inside the system's send buffer, and be taken for stalled.
 */
export class Uplink {
    readonly #gate = new Gate(FIRST_WIDTH);

    /** Resolves with the answer's body, and throws a refusal. */
    send({ deviceId, priority, transfer, report }: Attempt, request: BytesRequest): Promise<unknown> {
        const { route, size, onProgress, ...content } = request;
        return this.#gate.pass({ priority, signal: transfer.signal }, () =>
            transfer.carry(async ({ signal, wifiOnly, noteProgress }) => {
                const headers = { ...authHeaders(), ...request.headers };
                const startedAt = Date.now();
                report({ state: 'uploading', hasSent: true, note: undefined, error: undefined });
                const answer = await uploader
                    .send({
                        ...content,
                        url: urlOf({ deviceId, route }),
                        headers,
                        wifiOnly,
                        signal,
                        onProgress: (fraction) => {
                            noteProgress();
                            onProgress(fraction);
                        },
                    })
                    .catch((error: unknown) => {
                        const hasStalled = signal.aborted && !transfer.signal.aborted;
                        if (hasStalled) this.#gate.width = 1;
                        throw error;
                    });
                const body = parseBody(answer.text);
                acceptAnswer({ deviceId, headers }, answer.status, body);
                this.#adapt(size, Date.now() - startedAt);
                return body;
            }),
        );
    }

    #adapt(size: number, tookMs: number): void {
        const { width } = this.#gate;
        if (tookMs < BRISK.baseMs + size / BRISK.speed)
            this.#gate.width = Math.min(width + 1, uploader.parallelRequests);
        if (tookMs > SLUGGISH.baseMs + size / SLUGGISH.speed) this.#gate.width = Math.max(width - 1, 1);
    }
}
