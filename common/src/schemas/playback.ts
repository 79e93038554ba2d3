import { z } from 'zod';
import { pathQuerySchema } from './files.ts';

export const streamQualitySchema = z.enum(['original', 'medium', 'low']);

export const playbackQuerySchema = pathQuerySchema.extend({
    quality: streamQualitySchema.default('original'),
    accept: z.string().max(500).optional(),
});

export const playbackSchema = z.object({
    url: z.string(),
    kind: z.enum(['file', 'hls']),
    /** The quality really served. */
    quality: streamQualitySchema,
    /** Of the original, in bytes. */
    size: z.int(),
});

export type StreamQuality = z.infer<typeof streamQualitySchema>;
export type Playback = z.infer<typeof playbackSchema>;
