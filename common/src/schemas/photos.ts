import { z } from 'zod';
import { daySchema, takenAtSchema } from '../rules/takenAt.ts';
import { fileEntrySchema, pathQuerySchema } from './files.ts';
import { pageQuerySchema } from './pages.ts';

export const photosQuerySchema = pageQuerySchema.extend({
    order: z.enum(['newest', 'oldest']).default('newest'),
    from: daySchema.optional(),
    /** Entries to pass over after `from`, to land inside a day that fills many pages. */
    skip: z.coerce.number().int().min(0).default(0),
});

export const photoSchema = fileEntrySchema.extend({ takenAt: takenAtSchema });
export const photoDaySchema = z.object({ day: daySchema, count: z.int() });
export const thumbnailQuerySchema = pathQuerySchema.extend({ size: z.enum(['grid', 'screen']).default('grid') });

export type PhotosQuery = z.infer<typeof photosQuerySchema>;
export type PhotoOrder = PhotosQuery['order'];
export type Photo = z.infer<typeof photoSchema>;
export type PhotoDay = z.infer<typeof photoDaySchema>;
export type ThumbnailSize = z.infer<typeof thumbnailQuerySchema>['size'];
