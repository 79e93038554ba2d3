import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives the way to unmount, which may be called twice. */
export function mount(point: string, ...args: string[]): () => void {
    mkdirSync(point, { recursive: true });
    execFileSync('mount', [...args, point], { stdio: 'pipe' });
    let isMounted = true;
    return () => {
        if (isMounted) execFileSync('umount', ['--lazy', point]);
        isMounted = false;
    };
}

export function memoryDisk(mebibytes: number): string[] {
    return ['-t', 'tmpfs', '-o', `size=${mebibytes}m`, 'tmpfs'];
}

export function canMount(): boolean {
    const point = mkdtempSync(join(tmpdir(), 'nfa-'));
    try {
        mount(point, ...memoryDisk(1))();
        return true;
    } catch {
        return false;
    } finally {
        rmdirSync(point);
    }
}
