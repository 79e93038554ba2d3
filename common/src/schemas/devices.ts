import { z } from 'zod';
import { typedPasswordSchema } from '../rules/credentials.ts';
import { deviceIdSchema } from '../rules/deviceId.ts';

export const linkDeviceSchema = z.object({ id: deviceIdSchema, adminPassword: typedPasswordSchema });

export const deviceSchema = z.object({
    id: z.string(),
    name: z.string(),
    model: z.string(),
    firmware: z.string(),
    online: z.boolean(),
    lastSeen: z.iso.datetime(),
    mediaLibrarySupported: z.boolean(),
    linkedAt: z.iso.datetime(),
});

const volumeSchema = z.object({
    name: z.string(),
    usedBytes: z.int(),
    totalBytes: z.int(),
    /** What can still be stored: less than the unused part where the disk keeps a reserve. */
    freeBytes: z.int().optional(),
    /** Null where the hardware does not say. */
    health: z.enum(['good', 'warning', 'failed']).nullable(),
});

export const diskStatusSchema = z.object({
    deviceId: z.string(),
    volumes: z.array(volumeSchema),
    temperatureC: z.int().nullable(),
    uptimeSec: z.int(),
    firmware: z.string(),
    fetchedAt: z.iso.datetime(),
});

export type LinkDevice = z.infer<typeof linkDeviceSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Volume = z.infer<typeof volumeSchema>;
export type DiskStatus = z.infer<typeof diskStatusSchema>;
