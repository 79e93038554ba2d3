import { z } from 'zod';

/** Upper case in groups of four, however it was typed. */
export function formatDeviceId(typed: string): string {
    return typed
        .replace(/[\s\p{Pd}]/gu, '')
        .toUpperCase()
        .replace(/.{4}(?!$)/g, '$&-');
}

export const deviceIdSchema = z
    .string('Enter the device id')
    .max(100, 'This is too long for a device id')
    .overwrite(formatDeviceId)
    .min(1, 'Enter the device id')
    .regex(/^[A-Z0-9-]*$/, 'A device id has only letters and digits');
