import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { parseJson } from '@nfa/common/server/parseJson';
import { generatePassword, hashPassword, verifyPassword } from '@nfa/common/server/passwords';
import { randomSecret, readSecretFile, writeSecretFile } from '@nfa/common/server/secrets';
import { assertKnownFormat } from '@nfa/common/server/storedFiles';
import { StartupError } from '@nfa/common/server/systemErrors';
import { z } from 'zod';

const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int() });
const identitySchema = versionSchema.extend({
    secret: z.base64url().min(43),
    passwordHash: z.string().regex(/^scrypt(:\d+){3}:[\w-]+:[\w-]{43}$/),
    passwordId: z.uuid(),
});

type Identity = z.infer<typeof identitySchema>;

export interface LoadedIdentity {
    identity: Identity;
    /** Only its hash is kept, so this is the one chance to show it. */
    generatedPassword?: string;
    passwordWasReplaced?: boolean;
}

async function readIdentity(file: string): Promise<Identity | undefined> {
    const text = await readSecretFile(file);
    if (text === undefined) return undefined;
    assertKnownFormat(file, parseJson(versionSchema, text)?.formatVersion ?? 0, FORMAT_VERSION);
    const identity = parseJson(identitySchema, text);
    if (identity) return identity;
    throw new StartupError(`${file} is damaged. Restore it from a backup, or delete it to start as a new device.`);
}

/** Makes the identity at first start. A given password that differs from the stored one replaces it. */
export async function loadIdentity(dataDir: string, givenPassword?: string): Promise<LoadedIdentity> {
    const file = join(dataDir, 'identity.json');
    const stored = await readIdentity(file);
    if (stored && (!givenPassword || (await verifyPassword(givenPassword, stored.passwordHash)))) {
        return { identity: stored };
    }

    const password = givenPassword ?? generatePassword();
    const identity: Identity = {
        formatVersion: FORMAT_VERSION,
        secret: stored?.secret ?? randomSecret(),
        passwordHash: await hashPassword(password),
        passwordId: randomUUID(),
    };
    await writeSecretFile(file, `${JSON.stringify(identity, null, 4)}\n`);
    return { identity, generatedPassword: givenPassword ? undefined : password, passwordWasReplaced: Boolean(stored) };
}
