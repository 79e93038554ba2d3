import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { newNameSchema } from '../rules/names.ts';
import { sharePathSchema } from '../rules/paths.ts';
import { takenAtSchema } from '../rules/takenAt.ts';

/** Additions to tus and to the check. Clients that know none of them still work. */
export const UPLOAD_HEADERS = {
    /**
     * `respond-async`: a call whose verifying takes long answers 202, and is to be repeated.
     * `resume`: creating an upload finds a partly sent one with the same folder, length and hash.
     */
    preferAsync: { Prefer: 'respond-async, resume' },
    /** On the last PATCH: the file's path, percent-encoded. */
    storedAt: 'upload-stored-at',
} as const;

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
    /** The largest file that the target folder can take, after the uploads under way. */
    freeBytes: z.int(),
});

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadCheck = z.infer<typeof uploadCheckSchema>;
export type UploadCheckResult = z.infer<typeof uploadCheckResultSchema>;
