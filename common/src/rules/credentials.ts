import { z } from 'zod';

const INVALID_EMAIL = 'Enter a valid e-mail address';
const PASSWORD_LENGTH = 'A password must have 8 to 64 characters';

export const emailSchema = z
    .string(INVALID_EMAIL)
    .trim()
    .toLowerCase()
    .max(254, INVALID_EMAIL)
    .pipe(z.email(INVALID_EMAIL));

/** A password as typed. Keyboards differ in how they spell accents, so it is brought to one form. */
export const typedPasswordSchema = z
    .string('Enter the password')
    .min(1, 'Enter the password')
    .max(1024, 'This password is too long')
    .normalize('NFC');

export const newPasswordSchema = typedPasswordSchema
    .refine((password) => [...password].length >= 8 && [...password].length <= 64, PASSWORD_LENGTH)
    .regex(/\p{L}/u, 'A password must have at least one letter')
    .regex(/\p{Nd}/u, 'A password must have at least one digit');
