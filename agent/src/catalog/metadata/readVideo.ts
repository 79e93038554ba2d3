import { MIB, takenAtOf } from '@nfa/common';
import { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import { positiveInteger, validTime, videoTimes, type Metadata, type OpenFile } from './metadata.ts';

/** A picture track's length costs a table of all its frames. Past this size, the sound's length stands for it. */
const LONG_VIDEO_BYTES = 256 * MIB;

function textOf(tag: unknown): string | undefined {
    return typeof tag === 'string' ? tag : undefined;
}

/** Samsung's phones record UTC, and the zone's offset as a tag like `-0800`. */
function atOffset(utcTime: string | undefined, offset: unknown): string | undefined {
    const [zone, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)$/.exec(textOf(offset) ?? '') ?? [];
    if (!utcTime || !zone) return undefined;
    return takenAtOf(new Date(utcTime), Number(`${sign}${hours}`) * 60 + Number(`${sign}${minutes}`));
}

export async function read(video: OpenFile): Promise<Metadata> {
    const source = new CustomSource({
        getSize: () => video.size,
        read: (start, end) => video.bytesAt(start, end - start),
    });
    using input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM] });
    if (!(await input.canRead())) return (await import('./readOlderVideo.ts')).read(video);

    const { raw = {}, creationTime } = await input.getMetadataTags();
    const times = [
        raw['com.apple.quicktime.creationdate'],
        raw['©day'],
        raw.DATE_RECORDED,
        creationTime?.toJSON()?.replace('.000', ''),
    ];
    const { cameraTime, utcTime } = videoTimes(times.map((time) => validTime(textOf(time))));
    const picture = await input.getPrimaryVideoTrack();
    const sound = video.size > LONG_VIDEO_BYTES || !picture ? await input.getPrimaryAudioTrack() : null;
    const tracks = [sound ?? picture].filter((track) => track !== null);
    return {
        cameraTime: cameraTime ?? atOffset(utcTime, raw['com.samsung.android.utc_offset']),
        utcTime,
        // A file that was written in fragments has no length in its header.
        durationSec:
            (await input.getDurationFromMetadata(tracks)) ?? ((await input.computeDuration(tracks)) || undefined),
        contentId: textOf(raw['com.apple.quicktime.content.identifier']),
        width: positiveInteger(await picture?.getDisplayWidth()),
        height: positiveInteger(await picture?.getDisplayHeight()),
    };
}
