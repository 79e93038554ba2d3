import { rename, writeFile } from 'node:fs/promises';
import { StartupError } from './systemErrors.ts';

export function assertKnownFormat(file: string, version: number, newestKnown: number): void {
    if (version <= newestKnown) return;
    throw new StartupError(
        `${file} was written by a newer release (format ${version}; this one reads up to ${newestKnown}). Upgrade to open it.`,
    );
}

/** A power cut leaves the old contents or the new, never a part. */
export async function writeAtomically(
    file: string,
    contents: string,
    options: { mode?: number; flag?: number },
): Promise<void> {
    const draft = `${file}.new`;
    await writeFile(draft, contents, { ...options, flush: true });
    await rename(draft, file);
}
