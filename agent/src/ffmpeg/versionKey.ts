import { hash } from 'node:crypto';
import type { Located } from '../share/share.ts';

/** Names files as they are now. The change time catches an edit that keeps the size and puts the date back. */
export function versionKey(...files: Located[]): string {
    const versions = files.map(({ realPath, stats }) => [realPath, stats.size, stats.mtimeMs, stats.ctimeMs]);
    return hash('sha256', JSON.stringify(versions)).slice(0, 32);
}
