import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { SEARCHABLE_KINDS } from '../rules/fileKinds.ts';
import { newNameSchema } from '../rules/names.ts';
import { ROOT_PATH, sharePathSchema } from '../rules/paths.ts';
import { takenAtSchema } from '../rules/takenAt.ts';
import { foldText } from '../rules/text.ts';
import { pageQuerySchema } from './pages.ts';

export const fileEntrySchema = z.object({
    deviceId: z.string(),
    path: z.string(),
    name: z.string(),
    isFolder: z.boolean(),
    size: z.int(),
    mimeType: z.string(),
    modifiedAt: z.iso.datetime(),
    takenAt: takenAtSchema.optional(),
    /** As displayed, after rotation. */
    width: z.int().optional(),
    height: z.int().optional(),
    durationSec: z.number().optional(),
    /** On a Live Photo: the path of its video half. */
    liveVideoPath: z.string().optional(),
});

export const pathQuerySchema = z.object({ path: sharePathSchema });

export const searchTextSchema = z
    .string()
    .trim()
    .normalize('NFC')
    .max(LIMITS.nameBytes, 'This search is too long')
    .refine(
        (text) => [...text].length >= LIMITS.shortestQuery && foldText(text) !== '',
        `Type at least ${LIMITS.shortestQuery} characters`,
    );

export const filesQuerySchema = pageQuerySchema.extend({
    path: sharePathSchema.default(ROOT_PATH),
    sort: z.enum(['name', 'modified', 'size']).default('name'),
    order: z.enum(['asc', 'desc']).default('asc'),
    q: searchTextSchema.optional(),
    type: z.enum(SEARCHABLE_KINDS).optional(),
});

export const renameSchema = z.object({ name: newNameSchema });

export type FileEntry = z.infer<typeof fileEntrySchema>;
export type FilesQuery = z.infer<typeof filesQuerySchema>;
export type FileSort = FilesQuery['sort'];
export type SortOrder = FilesQuery['order'];
