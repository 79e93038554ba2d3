// Each of these differs once a file's bytes or a folder's names have changed.
import { hash } from 'node:crypto';
import type { Stats } from 'node:fs';

/** The status-change time catches an edit that keeps the size and puts the modified time back. */
function versionOf({ size, mtimeMs, ctimeMs }: Stats): [size: number, ...timesMs: number[]] {
    return [size, mtimeMs, ctimeMs];
}

/** The strictest: it also differs where another file or disk has taken the place. */
export function stampOf(stats: Stats): string {
    return [stats.dev, stats.ino, ...versionOf(stats)].join('-');
}

/** Device and inode numbers stay out of it: they can change at a restart, and downloads resume across one. */
export function entityTagOf(stats: Stats): string {
    const [size, ...timesMs] = versionOf(stats);
    const parts = [size, ...timesMs.map((time) => Math.round(time * 1000))];
    return `"${parts.map((part) => part.toString(36)).join('-')}"`;
}

/** Names what is made from these files, in caches and URLs. */
export function versionKey(...files: { realPath: string; stats: Stats }[]): string {
    const versions = files.map(({ realPath, stats }) => [realPath, ...versionOf(stats)]);
    return hash('sha256', JSON.stringify(versions)).slice(0, 32);
}
