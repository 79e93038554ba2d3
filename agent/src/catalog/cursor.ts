import { ApiError, type Page } from '@nfa/common';
import { parseJson } from '@nfa/common/server/parseJson';
import { z } from 'zod';

/** The sort values of an entry. A cursor holds those of a page's last one, so it stays good while files come and go. */
export type Position = (string | number)[];

export type Listing<Entry> = Omit<Page<Entry>, 'indexing'>;

const cursorSchema = z.array(z.union([z.string(), z.number()]));

/** `list` names the list and its order, so that a cursor from another is refused. */
export function readCursor(list: string, length: number, cursor: string | undefined): Position | undefined {
    if (!cursor) return undefined;
    const [owner, ...position] = parseJson(cursorSchema, Buffer.from(cursor, 'base64url').toString()) ?? [];
    if (owner === list && position.length === length) return position;
    throw new ApiError('invalid', 'This cursor does not belong to this list. Start again from the first page.');
}

export function writeCursor(list: string, position: Position): string {
    return Buffer.from(JSON.stringify([list, ...position])).toString('base64url');
}
