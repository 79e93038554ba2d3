import { z } from 'zod';
import type { Dimensions } from './dimensions.ts';

export type Ratio = readonly [numerator: number, denominator: number];
export type HdrCurve = 'pq' | 'hlg';

interface Track {
    /** Among the file's streams. */
    index: number;
    codec: string;
    /** Seconds from the start of the file, where the container says. */
    endSec?: number;
}

/** Its dimensions are as displayed: turned upright, with square pixels. */
export interface VideoTrack extends Track, Dimensions {
    codecTag: string;
    pixelFormat: string;
    /** Absent where the rate varies. */
    frameRate?: Ratio;
    isInterlaced: boolean;
    matrix: 'bt709' | 'smpte170m' | 'bt2020nc';
    hdr?: HdrCurve;
}

export interface AudioTrack extends Track {
    channels: number;
    sampleRate: number;
    bitRate?: number;
}

export interface MediaFacts {
    /** ffmpeg's name for the family of containers, such as `mov` or `matroska`. */
    demuxer: string;
    isQuickTime: boolean;
    /** 0 where the header does not say. */
    durationSec: number;
    video?: VideoTrack;
    audio?: AudioTrack;
}

const text = z.string().catch('');
const amount = z.coerce.number().catch(0);
const ratio = text.transform((written): Ratio | undefined => {
    const [numerator = 0, denominator = 0] = written.split(/[/:]/).map(Number);
    return numerator > 0 && denominator > 0 ? [numerator, denominator] : undefined;
});

const plainFields = {
    index: amount,
    codec_type: text,
    codec_name: text,
    codec_tag_string: text,
    start_time: amount,
    duration: amount,
    bit_rate: amount,
    channels: amount,
    sample_rate: amount,
    width: amount,
    height: amount,
    pix_fmt: text,
    field_order: text,
    color_space: text,
    color_transfer: text,
    sample_aspect_ratio: ratio,
    r_frame_rate: ratio,
    avg_frame_rate: ratio,
};

const streamSchema = z.object({
    ...plainFields,
    disposition: z.object({ default: amount, attached_pic: amount }),
    side_data_list: z.array(z.object({ rotation: amount })).catch([]),
    tags: z.object({ DURATION: text }).optional(),
});

const reportSchema = z.object({
    streams: z.array(streamSchema),
    format: z.object({
        format_name: text,
        start_time: amount,
        duration: amount,
        tags: z.object({ major_brand: text }).optional(),
    }),
});

type Stream = z.infer<typeof streamSchema>;

/** What to ask of ffprobe for `factsFromReport`. */
export const REPORT_ENTRIES = [
    'format=format_name,start_time,duration:format_tags=major_brand',
    `stream=${Object.keys(plainFields).join()}`,
    'stream_disposition=default,attached_pic:stream_side_data=rotation:stream_tags=DURATION',
].join(':');

const HDR_CURVES: Record<string, HdrCurve> = { smpte2084: 'pq', 'arib-std-b67': 'hlg' };

export function valueOf([numerator, denominator]: Ratio): number {
    return numerator / denominator;
}

function trackOf(stream: Stream, fileStartSec: number): Track {
    // Matroska keeps a track's end in a tag, as hours:minutes:seconds.
    const taggedEnd = stream.tags?.DURATION.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
    const end = stream.duration ? stream.start_time + stream.duration : taggedEnd;
    return { index: stream.index, codec: stream.codec_name, endSec: end ? end - fileStartSec : undefined };
}

function matrixOf({ color_space: space, width, height }: Stream): VideoTrack['matrix'] {
    if (space.startsWith('bt2020')) return 'bt2020nc';
    if (space === 'bt470bg' || space === 'smpte170m') return 'smpte170m';
    // Players guess an unmarked video's matrix from its size.
    return space === 'bt709' || width >= 1280 || height > 576 ? 'bt709' : 'smpte170m';
}

function videoOf(stream: Stream): Omit<VideoTrack, keyof Track> {
    const { height, r_frame_rate: nominal, avg_frame_rate: average = nominal } = stream;
    const width = Math.round(stream.width * valueOf(stream.sample_aspect_ratio ?? [1, 1]));
    const isTurned = stream.side_data_list.some(({ rotation }) => Math.abs(Math.round(rotation)) % 180 === 90);
    const ticksPerFrame = nominal && average ? valueOf(nominal) / valueOf(average) : 0;
    return {
        ...(isTurned ? { width: height, height: width } : { width, height }),
        codecTag: stream.codec_tag_string,
        pixelFormat: stream.pix_fmt,
        // The nominal rate of interlaced video counts fields.
        frameRate: [1, 2].some((ticks) => Math.abs(ticksPerFrame - ticks) < 0.02) ? nominal : undefined,
        isInterlaced: ['tt', 'bb', 'tb', 'bt'].includes(stream.field_order),
        matrix: matrixOf(stream),
        hdr: HDR_CURVES[stream.color_transfer],
    };
}

export function factsFromReport(json: string): MediaFacts {
    const { streams, format } = reportSchema.parse(JSON.parse(json));
    const defaultsFirst = streams
        .filter((stream) => stream.codec_name && !stream.disposition.attached_pic)
        .sort((one, other) => other.disposition.default - one.disposition.default);
    const video = defaultsFirst.find((stream) => stream.codec_type === 'video' && stream.width && stream.height);
    const audio = defaultsFirst.find((stream) => stream.channels && stream.sample_rate);
    const demuxer = format.format_name.replace(/,.*/, '');
    // Matroska counts its length from zero, even where its first frame comes later.
    const fileEndSec = format.duration - (demuxer === 'matroska' ? Math.max(0, format.start_time) : 0);
    const trackEnds = [video, audio].map((stream) =>
        stream ? (trackOf(stream, format.start_time).endSec ?? Infinity) : 0,
    );
    return {
        demuxer,
        isQuickTime: format.tags?.major_brand.trim() === 'qt',
        durationSec: Math.max(0, Math.min(fileEndSec, Math.max(...trackEnds))),
        video: video && { ...trackOf(video, format.start_time), ...videoOf(video) },
        audio: audio && {
            ...trackOf(audio, format.start_time),
            channels: audio.channels,
            sampleRate: audio.sample_rate,
            bitRate: audio.bit_rate || undefined,
        },
    };
}
