import { z } from 'zod';
import { fileEntrySchema } from './files.ts';
import { pageQuerySchema } from './pages.ts';

export const UNKNOWN_ARTIST = 'Unknown artist';
export const UNKNOWN_ALBUM = 'Unknown album';

export const mediaQuerySchema = pageQuerySchema.extend({
    view: z.enum(['artists', 'albums', 'tracks', 'videos']).default('artists'),
    artist: z.string().optional(),
    album: z.string().optional(),
});

export const artistSchema = z.object({ name: z.string(), albumCount: z.int(), trackCount: z.int() });

export const albumSchema = z.object({
    name: z.string(),
    artist: z.string(),
    trackCount: z.int(),
    /** The album's first track; its thumbnail is the cover. */
    cover: fileEntrySchema,
});

export const trackSchema = fileEntrySchema.extend({
    title: z.string(),
    artist: z.string(),
    albumArtist: z.string(),
    album: z.string(),
    disc: z.int().nullable(),
    track: z.int().nullable(),
});

export type MediaQuery = z.infer<typeof mediaQuerySchema>;
export type Artist = z.infer<typeof artistSchema>;
export type Album = z.infer<typeof albumSchema>;
export type Track = z.infer<typeof trackSchema>;
