import { readFile } from 'node:fs/promises';
import type { ThumbnailSize } from '@nfa/common';
import sharp from 'sharp';
import { encodeThumbnail, mimeTypeOf, openPicture, type PictureSource } from './encode.ts';
import { decodeHeic, type HeicPart, TooManyPixels } from './heic.ts';

export interface DecodeJob {
    source: PictureSource;
    size: ThumbnailSize;
    /** Absent for the formats that sharp decodes. */
    heic?: HeicPart;
    maxPixels: number;
}

export interface DecodeReply {
    /** Absent where the picture, or the part asked for, cannot be decoded. */
    thumbnail?: Buffer;
    hasTooManyPixels?: boolean;
}

/** iPhones shoot in Display P3, which looks dull unless marked. sharp can only convert raw pixels, not mark them. */
function withColourProfile(thumbnail: Buffer, profile?: Uint8Array): Buffer {
    const marker = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
    const length = marker.length - 2 + (profile?.length ?? 0);
    if (!profile || length > 0xffff || mimeTypeOf(thumbnail) !== 'image/jpeg') return thumbnail;
    marker.writeUInt16BE(length, 2);
    return Buffer.concat([thumbnail.subarray(0, 2), marker, profile, thumbnail.subarray(2)]);
}

async function render({ source, size, heic, maxPixels }: DecodeJob): Promise<DecodeReply> {
    if (!heic) return { thumbnail: await encodeThumbnail(openPicture(source), size) };

    const pixels = decodeHeic(typeof source === 'string' ? await readFile(source) : source, heic, maxPixels);
    if (!pixels) return {};
    const { data, colourProfile, ...raw } = pixels;
    return { thumbnail: withColourProfile(await encodeThumbnail(sharp(data, { raw }), size), colourProfile) };
}

process.on('message', (job: DecodeJob) => {
    void render(job)
        .catch((error): DecodeReply => ({ hasTooManyPixels: error instanceof TooManyPixels }))
        .then((reply) => process.send?.(reply));
});
process.on('disconnect', () => process.exit());
