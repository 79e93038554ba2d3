import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { newNameSchema } from '../rules/names.ts';
import { sharePathSchema } from '../rules/paths.ts';
import { takenAtSchema } from '../rules/takenAt.ts';

const sha256Schema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[\da-f]{64}$/, 'sha256 must be 64 hexadecimal digits');

export const uploadFieldsSchema = z.object({
    targetFolder: sharePathSchema,
    name: newNameSchema,
    sha256: sha256Schema.optional(),
    takenAt: takenAtSchema.optional(),
});

export const uploadCheckSchema = z.object({
    targetFolder: sharePathSchema,
    files: z
        .array(z.object({ name: newNameSchema, size: z.int().min(0), sha256: sha256Schema }))
        .max(LIMITS.uploadCheckFiles, `Check ${LIMITS.uploadCheckFiles} files at most at a time`),
});

export const uploadCheckResultSchema = z.object({
    files: z.array(z.object({ storedAt: z.string().nullable(), nameTaken: z.boolean() })),
});

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadCheck = z.infer<typeof uploadCheckSchema>;
export type UploadCheckResult = z.infer<typeof uploadCheckResultSchema>;
