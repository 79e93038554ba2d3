import type { Stats } from 'node:fs';

/**
 * Differs once a file's bytes or a folder's names have changed. It holds the status-change time too,
 * since a program can put the modified time back.
 */
export function stampOf({ dev, ino, size, mtimeMs, ctimeMs }: Stats): string {
    return `${dev}-${ino}-${size}-${mtimeMs}-${ctimeMs}`;
}
