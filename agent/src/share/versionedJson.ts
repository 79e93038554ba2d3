import { readFile } from 'node:fs/promises';
import { parseJson } from '@nfa/common/server/parseJson';
import { assertKnownFormat, writeAtomically } from '@nfa/common/server/storedFiles';
import { z } from 'zod';
import { undefinedIfMissing } from './fileErrors.ts';
import { READ_FLAGS, WRITE_FLAGS } from './openFlags.ts';

const FORMAT = 1;
const formatSchema = z.object({ format: z.int() });

/** Undefined where the file is missing or damaged. One from a newer release is refused. */
export async function readVersionedJson<Value>(file: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const text = (await readFile(file, { encoding: 'utf8', flag: READ_FLAGS }).catch(undefinedIfMissing)) ?? '';
    assertKnownFormat(file, parseJson(formatSchema, text)?.format ?? FORMAT, FORMAT);
    return parseJson(schema, text);
}

export function writeVersionedJson(file: string, value: object): Promise<void> {
    return writeAtomically(file, JSON.stringify({ format: FORMAT, ...value }), { flag: WRITE_FLAGS });
}
