import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { generatePassword, hashPassword } from '@nfa/common/server/passwords';
import { StartupError } from '@nfa/common/server/systemErrors';
import { Records, recordsFile } from '../records.ts';
import { OUTSIDE_CHANGE_CHECK_MS } from './sessions.ts';

/** Gives an account a new password and ends its sign-ins, whether or not the gateway is running. */
export async function resetPassword(dataDir: string, email: string): Promise<string> {
    if (!existsSync(recordsFile(dataDir))) {
        throw new StartupError(`${dataDir} holds no gateway records. Give the gateway's folder with --data-dir.`);
    }
    await using records = await Records.open(dataDir);
    const [account] = await records.select<{ id: string }>('SELECT id FROM accounts WHERE email = $1', email);
    if (!account) throw new StartupError(`No account has the address ${email}.`);

    const password = generatePassword();
    const passwordHash = await hashPassword(password);
    await records.change('UPDATE accounts SET passwordHash = $1 WHERE id = $2', passwordHash, account.id);
    await records.change('DELETE FROM sessions WHERE accountId = $1', account.id);
    await setTimeout(2 * OUTSIDE_CHANGE_CHECK_MS);
    return password;
}
