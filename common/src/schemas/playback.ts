import { z } from 'zod';
import { pathQuerySchema } from './files.ts';

/** The names that `accept` takes, each with its other spellings. `mp3` and `flac` name a container and a codec. */
const FORMAT_ALIASES = {
    mp4: 'm4a m4b m4v 3gp',
    mov: 'quicktime qt',
    mkv: 'matroska mka',
    webm: '',
    avi: 'msvideo',
    ts: 'mpegts mp2t m2ts mts',
    asf: 'wmv',
    ogg: 'oga ogv',
    wav: 'wave',
    aiff: 'aif aifc',
    caf: '',
    /** A bare `.aac` file. */
    adts: '',
    mp3: 'mpeg mpga',
    flac: '',

    h264: 'avc avc1 avc3 x264',
    /** H.264 in 10 bits, 4:2:2 or 4:4:4, which phones cannot decode. */
    h264hi: 'hi10p',
    hevc: 'h265 hev1 x265',
    /** Only HEVC that is tagged `hvc1`, as Apple's players demand. */
    hvc1: '',
    vp8: 'vp08',
    vp9: 'vp09',
    av1: 'av01',
    mpeg4: 'mp4v xvid divx',

    aac: 'mp4a aaclc heaac',
    alac: '',
    opus: '',
    vorbis: '',
    pcm: 'lpcm pcms16le',
    ac3: '',
    eac3: 'ec3',
    wma: 'wmav1 wmav2',
} as const;

export type MediaFormat = keyof typeof FORMAT_ALIASES;

const FORMATS_BY_SPELLING = new Map(
    (Object.keys(FORMAT_ALIASES) as MediaFormat[]).flatMap((format) =>
        `${format} ${FORMAT_ALIASES[format]}`
            .trim()
            .split(' ')
            .map((spelling) => [spelling, format] as const),
    ),
);

/** Reads `H.264`, `video/x-matroska` and `avc1.64001f` as well as the plain names. */
export function mediaFormatNamed(name: string): MediaFormat | undefined {
    const bare = name.toLowerCase().replace(/^.*[/=](x-)?|[^a-z0-9.]/g, '');
    return FORMATS_BY_SPELLING.get(bare.replace(/\./g, '')) ?? FORMATS_BY_SPELLING.get(bare.replace(/\..*/, ''));
}

const DEFAULT_ACCEPT = 'mp4,mov,h264,aac,mp3';

/** Unknown names are passed over, so that a newer app can speak to an older agent. */
const acceptSchema = z
    .string()
    .max(500)
    .optional()
    .transform((list) => (list?.trim() || DEFAULT_ACCEPT).split(/[,;\s]+/))
    .transform((names) => names.flatMap((name) => mediaFormatNamed(name) ?? []));

export const streamQualitySchema = z.enum(['original', 'medium', 'low']);

export const playbackQuerySchema = pathQuerySchema.extend({
    quality: z.string().trim().toLowerCase().pipe(streamQualitySchema).default('original'),
    accept: acceptSchema,
    /** Where the player will begin, so that a conversion can start there while the answer travels. */
    startSec: z.coerce.number().min(0).default(0),
});

export const playbackSchema = z.object({
    /** `DELETE` it when the player closes, to stop its conversion at once. */
    url: z.string(),
    kind: z.enum(['file', 'hls']),
    /** The quality really served. */
    quality: streamQualitySchema,
    /** Of the original, in bytes. */
    size: z.int(),
    /** Whether the client's `accept` covers the original. */
    originalPlayable: z.boolean(),
    /** Why `url` is the original although a conversion was called for. The player asks before it plays that. */
    notConverted: z.enum(['ffmpeg_missing', 'too_slow']).optional(),
    /** With `hls`: where a player that is kept waiting reads a `ConversionStatus`. */
    statusUrl: z.string().optional(),
    /** With an original MP3: the same sound without its tag. Players read all of a cover before they start. */
    soundUrl: z.string().optional(),
    durationSec: z.number().optional(),
    /** Of a video's original, as displayed. */
    width: z.int().optional(),
    height: z.int().optional(),
    /** A song's tags, where it has them. */
    title: z.string().optional(),
    artist: z.string().optional(),
    album: z.string().optional(),
    /** Whether `GET /thumbnail` has a cover for this song. */
    hasCover: z.boolean().optional(),
});

export const conversionStatusSchema = z.object({
    /** `too_slow`: the device converts this file more slowly than it plays. */
    state: z.enum(['ok', 'too_slow', 'failed']),
    /** Fit to show. Absent with `ok`. */
    message: z.string().optional(),
});

export type StreamQuality = z.infer<typeof streamQualitySchema>;
export type PlaybackQuery = z.infer<typeof playbackQuerySchema>;
export type Playback = z.infer<typeof playbackSchema>;
export type ConversionStatus = z.infer<typeof conversionStatusSchema>;
