import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { newPasswordSchema } from '../rules/credentials.ts';

interface Cost {
    N: number;
    r: number;
    p: number;
}

/** Takes its time in passes rather than memory (16 MiB), since small devices run it too. */
const COST: Cost = { N: 2 ** 14, r: 8, p: 5 };
const UNMISTAKABLE_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
    return new Promise((resolve, reject) => {
        scrypt(password, salt, 32, cost, (error, key) => (error ? reject(error) : resolve(key)));
    });
}

export async function hashPassword(password: string): Promise<string> {
    const salt = randomBytes(16).toString('base64url');
    const key = await derive(password, salt, COST);
    return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join(':');
}

export async function verifyPassword(password: string, hash: string): Promise<boolean> {
    const [, N, r, p, salt = '', key = ''] = hash.split(':');
    const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

/** About 79 random bits that are easy to copy from a terminal to a phone. */
export function generatePassword(): string {
    const character = (): string => UNMISTAKABLE_CHARACTERS.charAt(randomInt(UNMISTAKABLE_CHARACTERS.length));
    const password = 'xxxx-xxxx-xxxx-xxxx'.replace(/x/g, character);
    return newPasswordSchema.safeParse(password).success ? password : generatePassword();
}
