import { z } from 'zod';
import { emailSchema, newPasswordSchema, typedPasswordSchema } from '../rules/credentials.ts';

export const registerSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginSchema = z.object({ email: emailSchema, password: typedPasswordSchema });

export const accountSchema = z.object({
    id: z.string(),
    email: z.string(),
    createdAt: z.iso.datetime(),
    sessionToken: z.string(),
});

export type Credentials = z.infer<typeof loginSchema>;
export type Account = z.infer<typeof accountSchema>;
