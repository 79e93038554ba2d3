import { MIB } from '@nfa/common';
import { uploader, type FileRequest } from '@/lib/platform/uploader';
import { acceptAnswer, authHeaders, urlOf } from '../api/client';
import type { Carriage, Transfer } from '../transfers/transfer';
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

const FIRST_WIDTH = 2;
/** A photo that arrives this soon shows a link on which the full number would still be brisk. */
const SWIFT = { bytes: MIB, ms: 1_000 };
const BRISK_MS = 5_000;
const SLUGGISH_MS = 10_000;
const LARGEST_SEND_BUFFER = 4 * MIB;
/** About 130 kbit/s. */
const WEAKEST_BYTES_PER_MS = 16;

function parseBody(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

/** Sends file bytes, with as many requests side by side as the link carries well: a long link needs many to fill it. */
export class Uplink {
    readonly #gate = new Gate(FIRST_WIDTH);
    #hasBeenSlow = false;

    /** Resolves with the answer's body, and throws a refusal. */
    send(attempt: Attempt, request: BytesRequest): Promise<unknown> {
        const { priority, transfer } = attempt;
        return this.#gate.pass({ priority, signal: transfer.signal }, () => {
            // Progress counts bytes as they enter the system's buffer. A weak link empties that in silence.
            const drainMs = Math.min(request.size, LARGEST_SEND_BUFFER) / WEAKEST_BYTES_PER_MS;
            return transfer.carry(
                (carriage) => this.#carry(attempt, request, carriage),
                this.#hasBeenSlow ? drainMs : 0,
            );
        });
    }

    async #carry({ deviceId, transfer, report }: Attempt, request: BytesRequest, carriage: Carriage): Promise<unknown> {
        const { method, route, uri, fields } = request;
        const { signal, wifiOnly } = carriage;
        const headers = { ...authHeaders(), ...request.headers };
        const onProgress = (fraction: number): void => {
            carriage.noteProgress();
            request.onProgress(fraction);
        };
        const startedAt = Date.now();
        report({ state: 'uploading', hasSent: true, note: undefined, error: undefined });
        try {
            const url = urlOf({ deviceId, route });
            const answer = await uploader.send({ method, url, headers, uri, fields, wifiOnly, signal, onProgress });
            const body = parseBody(answer.text);
            acceptAnswer({ deviceId, headers }, answer.status, body);
            this.#adapt(request.size, Date.now() - startedAt);
            return body;
        } catch (error) {
            const hasStalled = signal.aborted && !transfer.signal.aborted;
            if (hasStalled) {
                this.#hasBeenSlow = true;
                this.#gate.width = 1;
            }
            throw error;
        }
    }

    #adapt(bytes: number, tookMs: number): void {
        const { width } = this.#gate;
        if (bytes >= SWIFT.bytes && tookMs < SWIFT.ms) {
            this.#hasBeenSlow = false;
            this.#gate.width = uploader.parallelRequests;
            return;
        }
        if (tookMs < BRISK_MS) this.#gate.width = Math.min(width + 1, uploader.parallelRequests);
        else this.#hasBeenSlow = true;
        if (tookMs > SLUGGISH_MS) this.#gate.width = Math.max(width - 1, 1);
    }
}
