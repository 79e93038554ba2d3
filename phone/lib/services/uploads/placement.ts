import { baseName, splitExtension, withClashSuffix } from '@nfa/common';
import type { DeviceCheck, Finding } from './deviceCheck';
import type { HashedFile } from './uploadTask';

export interface PlacementRules {
    /** Whether a copy at this path makes sending needless. */
    countsAsStored(path: string): boolean;
    /** Hashes that were sent before. If the device lacks them now, someone deleted them on purpose. */
    sentBefore: readonly string[];
}

export interface Placement {
    /** The number of the clash suffix that is free for every file of `toSend`; 0 for none. */
    suffix: number;
    toSend: HashedFile[];
    storedAt: Map<HashedFile, string>;
    freeBytes: number;
}

const MOST_SUFFIXES_A_CALL = 128;

function suffixOf(file: HashedFile, path: string): number {
    const name = baseName(path);
    const suffix = Number(/_(\d+)$/.exec(splitExtension(name).stem)?.[1] ?? 0);
    return withClashSuffix(file.name, suffix) === name ? suffix : 0;
}

/** Finds which files of one asset the device lacks, and one suffix under which they all fit. */
export async function place(
    files: HashedFile[],
    check: Pick<DeviceCheck, 'ask'>,
    rules: PlacementRules,
    lowestSuffix: number,
): Promise<Placement> {
    const storedAt = new Map<HashedFile, string>();
    for (let first = lowestSuffix, count = 1; ; count = Math.min(count * 8, MOST_SUFFIXES_A_CALL)) {
        const suffixes = Array.from({ length: count }, (_, index) => first + index);
        const candidates = suffixes.flatMap((suffix) => files.map((file) => ({ suffix, file })));
        const findings = await check.ask(
            candidates.map(({ suffix, file: { name, size, sha256 } }) => ({
                name: withClashSuffix(name, suffix),
                size,
                sha256,
            })),
        );
        const results = candidates.map((candidate, index) => ({ ...candidate, ...(findings[index] as Finding) }));
        for (const { file, storedAt: path } of results) {
            if (path !== null && !storedAt.has(file) && rules.countsAsStored(path)) storedAt.set(file, path);
        }

        const toSend = files.filter((file) => !storedAt.has(file) && !rules.sentBefore.includes(file.sha256));
        const taken = results.filter(({ file, nameTaken }) => nameTaken && toSend.includes(file));
        // Where one half of a Live Photo has already arrived, the other follows its suffix.
        const followed = Math.max(0, ...Array.from(storedAt, ([file, path]) => suffixOf(file, path)));
        const free = results.find(
            ({ suffix }) =>
                toSend.length === 0 || (suffix >= followed && !taken.some((name) => name.suffix === suffix)),
        );
        if (free) return { suffix: free.suffix, toSend, storedAt, freeBytes: free.freeBytes };
        first = Math.max(first + count, followed);
    }
}
