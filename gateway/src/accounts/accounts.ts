import { randomUUID } from 'node:crypto';
import { ApiError, MESSAGES, type Credentials } from '@nfa/common';
import { hashPassword, verifyPassword } from '@nfa/common/server/passwords';
import type { Records } from '../records.ts';

export interface AccountRecord {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: number;
}

export function wrongCredentials(): ApiError {
    return new ApiError('unauthorized', 'Wrong e-mail or password');
}

export async function createAccount(records: Records, { email, password }: Credentials): Promise<AccountRecord> {
    const account = { id: randomUUID(), email, passwordHash: await hashPassword(password), createdAt: Date.now() };
    const added = await records.change(
        'INSERT INTO accounts VALUES ($1, $2, $3, $4) ON CONFLICT (email) DO NOTHING',
        account.id,
        email,
        account.passwordHash,
        account.createdAt,
    );
    if (!added) throw new ApiError('account_exists', MESSAGES.accountExists);
    return account;
}

export async function checkCredentials(records: Records, { email, password }: Credentials): Promise<AccountRecord> {
    const [account] = await records.select<AccountRecord>('SELECT * FROM accounts WHERE email = $1', email);
    if (account && (await verifyPassword(password, account.passwordHash))) return account;
    // An unknown address takes as long to refuse as a wrong password.
    if (!account) await hashPassword(password);
    throw wrongCredentials();
}
