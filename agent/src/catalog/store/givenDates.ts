import { appendFile, open } from 'node:fs/promises';
import { join } from 'node:path';
import { takenAtSchema } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { parseJson } from '@nfa/common/server/parseJson';
import { z } from 'zod';
import { undefinedIfMissing } from '../../share/fileErrors.ts';
import { OWN_FOLDER } from '../../share/hiddenNames.ts';
import { APPEND_FLAGS, READ_FLAGS } from '../../share/openFlags.ts';
import { type Share } from '../../share/share.ts';
import type { DiskEntry } from '../disk/readFolder.ts';
import type { IndexStore } from './indexStore.ts';

const log = createLog('index');
const FORMAT = 1;
const LINES_AT_ONCE = 1000;

/** A date that came with an upload. It names its file by size and modified time, which no rename or move changes. */
const givenDateSchema = z.object({
    format: z.literal(FORMAT),
    size: z.int(),
    modifiedSec: z.int(),
    inode: z.number(),
    takenAt: takenAtSchema,
});

export type GivenDate = z.infer<typeof givenDateSchema>;

const SAME_SIZE_AND_TIME =
    'SELECT g.takenAt FROM givenDates g WHERE e.isFile AND g.size = e.size AND g.modifiedSec = e.modifiedMs / 1000';

/** SQL for the given date of the entry `e`. The inode only settles a tie, since a restored file has a new one. */
export const GIVEN_DATE = `coalesce((${SAME_SIZE_AND_TIME} AND g.inode = e.inode), (${SAME_SIZE_AND_TIME}))`;

function journalOf(share: Share): string {
    return join(share.root, OWN_FOLDER, 'dates.jsonl');
}

/** Writes to the share, where the date outlives the agent's data folder. */
export async function appendGivenDate(share: Share, file: DiskEntry, takenAt: string): Promise<GivenDate> {
    const { size, inode, modifiedMs } = file;
    const date: GivenDate = { format: FORMAT, size, modifiedSec: Math.trunc(modifiedMs / 1000), inode, takenAt };
    // The line break comes first, so that a line cut short by a crash spoils no other.
    await appendFile(journalOf(share), `\n${JSON.stringify(date)}`, { flag: APPEND_FLAGS }).catch((error: unknown) =>
        log.warn("Could not keep an upload's date in the share", error),
    );
    return date;
}

export function saveGivenDates(store: IndexStore, dates: GivenDate[]): Promise<void> {
    return store.writeBatch(dates, 'REPLACE INTO givenDates SELECT size, modifiedSec, inode, takenAt FROM batch');
}

export async function loadGivenDates(share: Share, store: IndexStore): Promise<void> {
    await using journal = await open(journalOf(share), READ_FLAGS).catch(undefinedIfMissing);
    const dates: GivenDate[] = [];
    for await (const line of journal?.readLines() ?? []) {
        const date = parseJson(givenDateSchema, line);
        if (date && dates.push(date) === LINES_AT_ONCE) await saveGivenDates(store, dates.splice(0));
    }
    await saveGivenDates(store, dates);
}
