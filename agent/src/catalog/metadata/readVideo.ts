import { takenAtOf } from '@nfa/common';
import mediaInfoFactory from 'mediainfo.js';
import { displayedSize, validTime, type Metadata, type OpenFile } from './metadata.ts';

const mediaInfo = await mediaInfoFactory();

/** MediaInfo joins the values of a repeated tag with slashes. */
function firstValue(tag: unknown): string | undefined {
    return typeof tag === 'string' ? tag.split(' / ')[0] : undefined;
}

function timeIn(tag: unknown): string | undefined {
    return validTime(firstValue(tag)?.replace(/ UTC$/, 'Z'));
}

/** Samsung's phones record UTC, and the zone's offset as a tag like `-0800`. */
function atOffset(utcTime: string | undefined, offset: unknown): string | undefined {
    const [zone, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)$/.exec(firstValue(offset) ?? '') ?? [];
    if (!utcTime || !zone) return undefined;
    return takenAtOf(new Date(utcTime), Number(`${sign}${hours}`) * 60 + Number(`${sign}${minutes}`));
}

export async function read({ size, bytesAt }: OpenFile): Promise<Metadata> {
    const { media } = await mediaInfo.analyzeData(size, (length, position) => bytesAt(position, length));
    const general = media?.track.find((track) => track['@type'] === 'General');
    const picture = media?.track.find((track) => track['@type'] === 'Video');
    const tags = general?.extra ?? {};

    const times = [
        tags.com_apple_quicktime_creationdate,
        general?.Recorded_Date,
        general?.Mastered_Date,
        general?.Encoded_Date,
    ].map(timeIn);
    const utcTime = times.find((time) => time?.endsWith('Z'));
    return {
        cameraTime:
            times.find((time) => time && !time.endsWith('Z')) ?? atOffset(utcTime, tags.com_samsung_android_utc_offset),
        utcTime,
        durationSec: general?.Duration,
        contentId: firstValue(tags.com_apple_quicktime_content_identifier),
        ...displayedSize(
            Math.round((picture?.Width ?? 0) * (picture?.PixelAspectRatio ?? 1)),
            picture?.Height,
            Math.round(Number(picture?.Rotation ?? 0) / 90) % 2 !== 0,
        ),
    };
}
