import { z } from 'zod';
import { LIMITS } from '../limits.ts';

const LIMIT_RANGE = `"limit" must be a whole number from 1 to ${LIMITS.pageSize}`;

export const pageQuerySchema = z.object({
    limit: z.coerce
        .number(LIMIT_RANGE)
        .int(LIMIT_RANGE)
        .min(1, LIMIT_RANGE)
        .max(LIMITS.pageSize, LIMIT_RANGE)
        .default(LIMITS.defaultPageSize),
    cursor: z.string().optional(),
});

export interface Page<Entry> {
    entries: Entry[];
    total: number;
    nextCursor: string | null;
    /** The agent has yet to read every name, date and tag once, so more entries may come. */
    indexing: boolean;
}

export function pageSchema<Entry>(entry: z.ZodType<Entry>): z.ZodType<Page<Entry>> {
    return z.object({
        entries: z.array(entry),
        total: z.int(),
        nextCursor: z.string().nullable(),
        indexing: z.boolean(),
    });
}
