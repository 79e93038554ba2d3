import type { ThumbnailSize } from '@nfa/common';
import sharp, { type Sharp } from 'sharp';
import { type Bounds, fitWithin } from '../ffmpeg/dimensions.ts';

export const THUMBNAIL_BOUNDS: Record<ThumbnailSize, Bounds> = {
    grid: { shortSide: 360, longSide: 8192 },
    screen: { shortSide: 2048, longSide: 2048 },
};

const QUALITY: Record<ThumbnailSize, number> = { grid: 72, screen: 82 };

/** A file's real path, or the bytes of a picture. */
export type PictureSource = string | Uint8Array;

// libvips would keep files open and decoded pixels in memory, and each picture is read only once.
sharp.cache(false);

/** Shows what there is of a flawed picture, as browsers do. The caller checks the pixel limit. */
export function openPicture(source: PictureSource): Sharp {
    return sharp(source, { autoOrient: true, failOn: 'none', limitInputPixels: false });
}

/** JPEG, which is much the quicker to write, unless transparency calls for WebP. */
export async function encodeThumbnail(picture: Sharp, size: ThumbnailSize): Promise<Buffer> {
    const { autoOrient: upright, hasAlpha } = await picture.metadata();
    return picture
        .resize({ ...fitWithin(upright, THUMBNAIL_BOUNDS[size]), fit: 'fill' })
        .toFormat(hasAlpha ? 'webp' : 'jpeg', { quality: QUALITY[size], effort: 1 })
        .timeout({ seconds: 60 })
        .toBuffer();
}

export function mimeTypeOf(thumbnail: Buffer): string {
    return thumbnail.toString('latin1', 0, 4) === 'RIFF' ? 'image/webp' : 'image/jpeg';
}
