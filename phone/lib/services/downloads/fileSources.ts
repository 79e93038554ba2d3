import type { FileEntry } from '@nfa/common';
import type { Endpoint } from '../api/client';

/** The file itself, or the device's screen-size picture of it. */
export type Variant = 'original' | 'screen';

export function sourceOf(
    { deviceId, path }: Pick<FileEntry, 'deviceId' | 'path'>,
    variant: Variant = 'original',
): Endpoint {
    return variant === 'original'
        ? { deviceId, route: '/files/content', params: { path } }
        : { deviceId, route: '/thumbnail', params: { path, size: variant } };
}
