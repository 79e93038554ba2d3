import type { Request } from 'express';

/** Whether an If-Match or If-None-Match header names this tag. */
export function listsTag(header: string, tag: string): boolean {
    return header.split(',').some((listed) => ['*', tag].includes(listed.trim()));
}

/** Unlike Express's `fresh`, this ignores the `Cache-Control: no-cache` that fetch adds to a conditional request. */
export function clientHolds(request: Request, tag: string): boolean {
    return listsTag(request.get('If-None-Match')?.replaceAll('W/"', '"') ?? '', tag);
}
