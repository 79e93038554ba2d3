import { joinPath, newNameSchema, type FileEntry } from '@nfa/common';
import { randomId } from '@/lib/platform/randomId';
import { send, type Call } from '../api/client';
import { Failure } from '../api/failure';
import { withRetries } from '../api/retries';
import { refreshWatched } from '../remote/resources';

/** Every attempt carries the same key, so a retry after a lost reply cannot hit a newer file of that name. */
async function change(call: Call): Promise<void> {
    const headers = { 'Idempotency-Key': randomId() };
    try {
        await withRetries(() => send({ ...call, headers }), call.signal);
    } finally {
        // A refusal often means that the list on screen is out of date.
        void refreshWatched();
    }
}

function allowedName(typed: string): string {
    const { data, error } = newNameSchema.safeParse(typed.trim());
    if (error) throw new Failure('invalid', error.issues[0]?.message ?? error.message);
    return data;
}

export async function renameEntry(
    { deviceId, path, name }: FileEntry,
    typed: string,
    signal: AbortSignal,
): Promise<void> {
    if (typed === name) return;
    await change({
        deviceId,
        route: '/files',
        method: 'PATCH',
        params: { path },
        data: { name: allowedName(typed) },
        signal,
    });
}

export async function deleteEntry({ deviceId, path }: FileEntry): Promise<void> {
    await change({ deviceId, route: '/files', method: 'DELETE', params: { path } });
}

export async function makeFolder(
    deviceId: string,
    parent: string,
    typed: string,
    signal: AbortSignal,
): Promise<string> {
    const path = joinPath(parent, allowedName(typed));
    await change({ deviceId, route: '/folders', method: 'POST', params: { path }, signal });
    return path;
}
