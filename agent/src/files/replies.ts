import { hash } from 'node:crypto';
import { join } from 'node:path';
import { ApiError } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { z } from 'zod';
import { explainFileError } from '../share/fileErrors.ts';
import { readVersionedJson, writeVersionedJson } from '../share/versionedJson.ts';

const log = createLog('files');
const REPLIES_KEPT = 500;

const replySchema = z.object({ status: z.int(), body: z.unknown().optional() });
const recordSchema = replySchema.extend({ change: z.string() });
const storedSchema = z.object({ replies: z.array(z.tuple([z.string(), recordSchema])) });

export type Reply = z.infer<typeof replySchema>;

/** These two refusals are results too: repeating the change later could hit a file that came since. */
function replyToRefusal(error: unknown): Reply {
    const refusal = explainFileError(error);
    if (!(refusal instanceof ApiError) || !['not_found', 'name_taken'].includes(refusal.code)) throw refusal;
    return { status: refusal.status, body: refusal.toJSON() };
}

/** Runs changes one at a time, and answers a repeated Idempotency-Key with its first result, also after a restart. */
export class Replies {
    readonly #file: string;
    readonly #records = new LRUCache<string, z.infer<typeof recordSchema>>({ max: REPLIES_KEPT });
    readonly #turns = new PQueue({ concurrency: 1 });

    private constructor(file: string) {
        this.#file = file;
    }

    static async open(dataDir: string): Promise<Replies> {
        const replies = new Replies(join(dataDir, 'replies.json'));
        const stored = await readVersionedJson(replies.#file, storedSchema);
        for (const [key, record] of stored?.replies.toReversed() ?? []) replies.#records.set(key, record);
        return replies;
    }

    /** `description` tells this change from any other, so that a key cannot be used for two. */
    once(key: string | undefined, description: unknown[], perform: () => Promise<Reply>): Promise<Reply> {
        return this.#turns.add(async () => {
            if (!key) return perform();
            const id = hash('sha256', key, 'base64url');
            const change = hash('sha256', JSON.stringify(description), 'base64url');
            const earlier = this.#records.get(id);
            if (earlier?.change === change) return earlier;
            if (earlier) throw new ApiError('invalid', 'This Idempotency-Key was already used for another request');

            const reply = await perform().catch(replyToRefusal);
            this.#records.set(id, { ...reply, change });
            // Deleting must still work on a full disk.
            await writeVersionedJson(this.#file, { replies: [...this.#records] }).catch((error: unknown) =>
                log.warn('Could not record the result of a change', error),
            );
            return reply;
        });
    }
}
