import { KIB, MIB } from '@nfa/common';
import { accountKey, records } from '../storage/records';

/** One JSON answer, with the tag to revalidate it by. The tag holds for that exact URL only. */
export interface Answer<Body> {
    url: string;
    body: Body;
    etag?: string;
}

// In UTF-16 units, each three bytes at most, which keeps a row under Android's limit.
const ROW_LENGTH_LIMIT = 512 * KIB;
const TOTAL_LENGTH_LIMIT = 12 * MIB;
const NAMES_LENGTH_LIMIT = 128 * KIB;

/** The rows on disk, the one used last first. */
type RowIndex = [name: string, length: number][];

/** One account's last known answers, on the phone's disk. Those unused for longest go first. */
export class AnswerCache {
    readonly #accountId: string;
    readonly #indexKey: string;
    #index: RowIndex | undefined;
    #writes: Promise<void> = Promise.resolve();

    constructor(accountId: string) {
        this.#accountId = accountId;
        this.#indexKey = accountKey(accountId, 'answerIndex');
    }

    async read<Body>(name: string): Promise<Answer<Body>[]> {
        // A first visit need not wait for the disk before it asks the device.
        if (this.#index?.every(([other]) => other !== name)) return [];
        return (await records.read<Answer<Body>[]>(this.#keyOf(name)).catch(() => undefined)) ?? [];
    }

    /** Keeps as many leading pages as fit a row. */
    keep(name: string, pages: readonly Answer<unknown>[], isUnchanged: boolean): Promise<void> {
        return this.#changeIndex(async (index) => {
            const stored = index.find(([other]) => other === name);
            const others = index.filter((row) => row !== stored);
            // A list that never changes still counts as used. The new order reaches the disk with the next write.
            if (stored && isUnchanged) return [stored, ...others];

            const kept: Answer<unknown>[] = [];
            let rowLength = 0;
            for (const page of pages) {
                const pageLength = JSON.stringify(page).length;
                if (rowLength + pageLength > ROW_LENGTH_LIMIT) break;
                kept.push(page);
                rowLength += pageLength;
            }

            const rows: RowIndex = [[name, rowLength], ...others];
            const evicted = rows.splice(countFitting(rows));
            await records.remove(evicted.map(([other]) => this.#keyOf(other)));
            await records.write({ [this.#keyOf(name)]: kept, [this.#indexKey]: rows });
            return rows;
        });
    }

    /** One change at a time. A failed one costs only the cached copy. */
    #changeIndex(change: (index: RowIndex) => RowIndex | Promise<RowIndex>): Promise<void> {
        return (this.#writes = this.#writes
            .then(async () => {
                this.#index = await change(this.#index ?? (await records.read<RowIndex>(this.#indexKey)) ?? []);
            })
            .catch(() => undefined));
    }

    #keyOf(name: string): string {
        return accountKey(this.#accountId, 'answer', name);
    }
}

function countFitting(rows: RowIndex): number {
    let totalLength = 0;
    let namesLength = 0;
    const firstOver = rows.findIndex(([name, length]) => {
        totalLength += length;
        namesLength += name.length;
        return totalLength > TOTAL_LENGTH_LIMIT || namesLength > NAMES_LENGTH_LIMIT;
    });
    return firstOver < 0 ? rows.length : firstOver;
}
