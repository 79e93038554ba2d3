import { randomBytes } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { systemCodeOf } from './systemErrors.ts';

export const OWNER_ONLY = 0o600;

export function randomSecret(): string {
    return randomBytes(32).toString('base64url');
}

export async function readSecretFile(file: string): Promise<string | undefined> {
    try {
        return await readFile(file, 'utf8');
    } catch (error) {
        if (systemCodeOf(error) === 'ENOENT') return undefined;
        throw error;
    }
}

/** A power cut leaves the old contents or the new, never a part. */
export async function writeSecretFile(file: string, contents: string): Promise<void> {
    const draft = `${file}.new`;
    await writeFile(draft, contents, { mode: OWNER_ONLY, flush: true });
    await rename(draft, file);
}
