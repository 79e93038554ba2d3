import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { writeAtomically } from './storedFiles.ts';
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

export function writeSecretFile(file: string, contents: string): Promise<void> {
    return writeAtomically(file, contents, { mode: OWNER_ONLY });
}
