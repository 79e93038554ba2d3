import type { FileEntry } from '@nfa/common';
import type { Endpoint } from '../api/client';

/** What the device makes of a file: a photo at the size of a screen, and an office file as HTML. */
export const RENDITIONS = {
    screen: { route: '/thumbnail', params: { size: 'screen' }, extension: 'jpg' },
    preview: { route: '/preview', params: {}, extension: 'html' },
} as const;

export type Variant = 'original' | keyof typeof RENDITIONS;

export function sourceOf(
    { deviceId, path }: Pick<FileEntry, 'deviceId' | 'path'>,
    variant: Variant = 'original',
): Endpoint {
    if (variant === 'original') return { deviceId, route: '/files/content', params: { path } };
    const { route, params } = RENDITIONS[variant];
    return { deviceId, route, params: { path, ...params } };
}
