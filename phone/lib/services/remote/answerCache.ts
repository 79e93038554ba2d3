import { KIB, MIB } from '@nfa/common';
import { accountKey, records } from '../storage/records';

/** One JSON answer, with the tag to revalidate it by. */
export interface Answer<Body> {
    body: Body;
    etag?: string;
}

// In UTF-16 units, each three bytes at most, which keeps a row under Android's limit.
const ROW_LENGTH_LIMIT = 320 * KIB;
const TOTAL_LENGTH_LIMIT = 12 * MIB;

/** One account's last known answers, on the phone's disk. Those stored longest ago go first. */
export class AnswerCache {
    readonly #accountId: string;
    #writes: Promise<void> = Promise.resolve();

    constructor(accountId: string) {
        this.#accountId = accountId;
    }

    read<Body>(url: string): Promise<Answer<Body>[] | undefined> {
        return records.read<Answer<Body>[]>(this.#keyOf(url)).catch(() => undefined);
    }

    /** Keeps as many leading pages as fit a row. A failed write costs only the cached copy. */
    write(url: string, pages: readonly Answer<unknown>[]): void {
        this.#writes = this.#writes.then(() => this.#store(url, pages)).catch(() => undefined);
    }

    async #store(url: string, pages: readonly Answer<unknown>[]): Promise<void> {
        const kept: Answer<unknown>[] = [];
        let rowLength = 0;
        for (const page of pages) {
            const pageLength = JSON.stringify(page).length;
            if (rowLength + pageLength > ROW_LENGTH_LIMIT) break;
            kept.push(page);
            rowLength += pageLength;
        }

        const indexKey = accountKey(this.#accountId, 'answerIndex');
        const others = ((await records.read<[string, number][]>(indexKey)) ?? []).filter(([other]) => other !== url);
        const index: [url: string, length: number][] = [];
        const evicted: string[] = [];
        let totalLength = 0;
        let indexLength = 0;
        for (const [rowUrl, length] of [[url, rowLength] as const, ...others]) {
            totalLength += length;
            indexLength += rowUrl.length;
            if (totalLength > TOTAL_LENGTH_LIMIT || indexLength > ROW_LENGTH_LIMIT) evicted.push(this.#keyOf(rowUrl));
            else index.push([rowUrl, length]);
        }
        await records.remove(evicted);
        await records.write({ [this.#keyOf(url)]: kept, [indexKey]: index });
    }

    #keyOf(url: string): string {
        return accountKey(this.#accountId, 'answer', url);
    }
}
