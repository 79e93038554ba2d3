import type { FileEntry } from '@nfa/common';
import { urlOf } from '../api/client';
import { sessionStore } from '../session';

/** Picture caches are keyed by URL, so `v` makes each one belong to one account and one version of the file. */
export function thumbnailUrl({ deviceId, path, size, modifiedAt }: FileEntry): string {
    const v = [sessionStore.getState().account?.id, size, Date.parse(modifiedAt)].join('.');
    return urlOf({ deviceId, route: '/thumbnail', params: { path, size: 'grid', v } });
}
