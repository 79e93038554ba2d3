import { readFile } from 'node:fs/promises';
import type { ThumbnailSize } from '@nfa/common';
import sharp, { type Sharp } from 'sharp';
import { type Dimensions, fitWithin } from '../ffmpeg/dimensions.ts';
import { SIZES } from './sizes.ts';

const MEGAPIXELS = {
    /** For formats that are read a few rows at a time. Phone cameras reach 200. */
    streamed: { quick: 65, most: 250 },
    heldWhole: { quick: 13, most: 110 },
};

export interface Picture {
    /** A file's real path, or bytes. */
    source: string | Uint8Array;
    isHeic?: boolean;
    /** Where the bytes are bare RGB pixels. */
    raw?: Dimensions;
}

export interface ShrinkJob extends Picture {
    size: ThumbnailSize;
    /** The quick lane hands back whatever takes much time or memory. */
    lane: 'quick' | 'heavy';
}

type Refusal = { refusal: 'heavy' | 'damaged' } | { refusal: 'too_large'; megapixelLimit: number };
export type ShrinkOutcome = Buffer | Refusal;

// libvips would keep files open and decoded pixels in memory, and each picture is read only once.
sharp.cache(false);
sharp.concurrency(1);

function refusalOf(
    { width, height }: Dimensions,
    reading: keyof typeof MEGAPIXELS,
    job: ShrinkJob,
): Refusal | undefined {
    const { quick, most } = MEGAPIXELS[reading];
    if (width * height > most * 1e6) return { refusal: 'too_large', megapixelLimit: most };
    return job.lane === 'quick' && width * height > quick * 1e6 ? { refusal: 'heavy' } : undefined;
}

/** JPEG, which is much the quicker to write, unless transparency calls for WebP. */
function encode(picture: Sharp, upright: Dimensions, hasAlpha: boolean, size: ThumbnailSize): Promise<Buffer> {
    return picture
        .resize({ ...fitWithin(upright, SIZES[size]), fit: 'fill', kernel: 'lanczos2' })
        .toFormat(hasAlpha ? 'webp' : 'jpeg', { quality: SIZES[size].quality, effort: 1 })
        .toBuffer();
}

/** iPhones shoot in Display P3, which looks dull unless marked. sharp can only convert bare pixels, not mark them. */
function withColourProfile(jpeg: Buffer, profile: Uint8Array): Buffer {
    const marker = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
    const length = marker.length - 2 + profile.length;
    if (length > 0xffff) return jpeg;
    marker.writeUInt16BE(length, 2);
    return Buffer.concat([jpeg.subarray(0, 2), marker, profile, jpeg.subarray(2)]);
}

async function shrinkHeic(job: ShrinkJob): Promise<ShrinkOutcome> {
    // Loaded on demand, since compiling it would delay every first JPEG.
    const { openHeic } = await import('./heic.ts');
    using owned = new DisposableStack();
    const bytes = typeof job.source === 'string' ? await readFile(job.source) : job.source;
    const image = openHeic(bytes, job.lane === 'quick' ? 'embedded' : 'whole', owned);
    if (!image) return { refusal: 'heavy' };
    const refusal = refusalOf(image, 'heldWhole', job);
    if (refusal) return refusal;

    const { data, ...raw } = image.decode();
    const hasAlpha = raw.channels === 4;
    const thumbnail = await encode(sharp(data, { raw }), raw, hasAlpha, job.size);
    return image.colourProfile && !hasAlpha ? withColourProfile(thumbnail, image.colourProfile) : thumbnail;
}

/** Runs only in a decoder process. It throws for a picture that cannot be read. */
export async function shrink(job: ShrinkJob): Promise<ShrinkOutcome> {
    if (job.isHeic) return shrinkHeic(job);

    // libvips takes brackets at the end of a path for options, and would open the file named without them.
    const source = typeof job.source === 'string' && /]\s*$/.test(job.source) ? await readFile(job.source) : job.source;
    const raw = job.raw && ({ ...job.raw, channels: 3 } as const);
    // What there is of a flawed picture is shown, as browsers do.
    const picture = sharp(source, { raw, autoOrient: true, failOn: 'none', limitInputPixels: false });
    const { format, isProgressive, hasAlpha, autoOrient: upright } = await picture.metadata();
    const isStreamed = !isProgressive && (format === 'jpeg' || format === 'png');
    if (format === 'heif' && job.lane === 'quick') return { refusal: 'heavy' };
    return (
        refusalOf(upright, isStreamed ? 'streamed' : 'heldWhole', job) ?? encode(picture, upright, hasAlpha, job.size)
    );
}
