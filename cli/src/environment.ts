import { config } from 'dotenv';
import { z } from 'zod';

/** Adds the working folder's `.env` file beneath the real environment. */
export function loadEnvironment(): void {
    config({ quiet: true });
    const { env } = process;
    // Commander takes any variable that exists for a value, and any value of a switch for "on".
    for (const name of Object.keys(env)) {
        if (name.startsWith('NFA_') && env[name] === '') delete env[name];
    }
    if (z.stringbool().safeParse(env.NFA_NO_REGISTER).data === false) delete env.NFA_NO_REGISTER;
}
