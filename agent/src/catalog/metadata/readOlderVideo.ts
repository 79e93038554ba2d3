import { KIB } from '@nfa/common';
import { fileTypeFromBuffer } from 'file-type';
import mediaInfoFactory, { type MediaInfo } from 'mediainfo.js';
import { displayedSize, validTime, videoTimes, type Metadata, type OpenFile } from './metadata.ts';

const SIGNATURE_BYTES = 8 * KIB;

let mediaInfo: MediaInfo | undefined;

/** MediaInfo joins the values of a repeated tag with slashes. */
function timeIn(tag: string | undefined): string | undefined {
    return validTime(tag?.split(' / ')[0]?.replace(/ UTC$/, 'Z'));
}

/** For containers that no phone records, such as AVI and a camcorder's MTS. MediaInfo takes tens of megabytes. */
export async function read({ size, bytesAt }: OpenFile): Promise<Metadata> {
    // Given bytes of no known format, it would try each of its parsers on megabytes of them.
    if (!(await fileTypeFromBuffer(bytesAt(0, SIGNATURE_BYTES)))) return {};

    mediaInfo ??= await mediaInfoFactory();
    const { media } = await mediaInfo.analyzeData(size, (length, position) => bytesAt(position, length));
    const general = media?.track.find((track) => track['@type'] === 'General');
    const picture = media?.track.find((track) => track['@type'] === 'Video');
    return {
        ...videoTimes([general?.Recorded_Date, general?.Mastered_Date, general?.Encoded_Date].map(timeIn)),
        durationSec: general?.Duration,
        ...displayedSize(
            Math.round((picture?.Width ?? 0) * (picture?.PixelAspectRatio ?? 1)),
            picture?.Height,
            Math.round(Number(picture?.Rotation ?? 0) / 90) % 2 !== 0,
        ),
    };
}
