import { randomBytes, randomInt, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import PQueue from 'p-queue';
import { MIB } from '../limits.ts';
import { newPasswordSchema } from '../rules/credentials.ts';

interface Cost {
    N: number;
    r: number;
    p: number;
}

/** 32 MiB a hash. With any less, glibc would keep that much in each thread for good. */
const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };
const UNMISTAKABLE_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

// Hashing shares four threads with all file access, so a rush of sign-ins may take only two.
const hashing = new PQueue({ concurrency: 2 });
const scryptAsync = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function derive(password: string, salt: string, cost: Cost): Promise<Buffer> {
    return hashing.add(() => scryptAsync(password, salt, 32, { ...cost, maxmem: 64 * MIB }));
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
