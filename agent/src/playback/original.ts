import { extensionOf, kindOf, type MediaFormat, mediaFormatNamed, type StreamQuality } from '@nfa/common';
import type { MediaFacts, VideoTrack } from '../ffmpeg/mediaFacts.ts';
import type { Located } from '../share/share.ts';
import { readSongTags } from '../songs/songTags.ts';
import { ENCODINGS } from './qualities.ts';

/** Converting to save less than this share of the bytes would only lose quality. */
const RATE_TOLERANCE = 1.1;
const PLAIN_PCM = new Set(['pcm_u8', 'pcm_s16le', 'pcm_s16be', 'pcm_s24le', 'pcm_s24be', 'pcm_s32le', 'pcm_f32le']);
const WEBM_CODECS = new Set(['vp8', 'vp9', 'av1', 'opus', 'vorbis']);

/** Any one of these names in `accept` covers a container or a track. None does where the list is empty. */
type Alternatives = MediaFormat[];

/** What decides whether a file can be sent as it is. */
export interface Original {
    needs: Alternatives[];
    isVideo: boolean;
    bitRate?: number;
    durationSec?: number;
}

function named(name: string): Alternatives {
    const format = mediaFormatNamed(name);
    return format ? [format] : [];
}

function containerNeed({ demuxer, isQuickTime, video, audio }: MediaFacts): Alternatives {
    if (demuxer === 'mov') return [isQuickTime ? 'mov' : 'mp4'];
    if (demuxer === 'aac') return ['adts'];
    // To ffmpeg this is a DVD's program stream. In `accept` it is MP3.
    if (demuxer === 'mpeg') return [];
    const fitsWebm = [video, audio].every((track) => !track || WEBM_CODECS.has(track.codec));
    return demuxer === 'matroska' && fitsWebm ? ['mkv', 'webm'] : named(demuxer);
}

function videoNeed({ codec, codecTag, pixelFormat }: VideoTrack): Alternatives {
    if (codec === 'h264' && !/^yuvj?420p$/.test(pixelFormat)) return ['h264hi'];
    return codecTag === 'hvc1' ? ['hevc', 'hvc1'] : named(codec);
}

export function originalOf({ stats }: Located, facts: MediaFacts): Original {
    const { video, audio, durationSec } = facts;
    const needs = [containerNeed(facts)];
    if (video) needs.push(videoNeed(video));
    if (audio) needs.push(PLAIN_PCM.has(audio.codec) ? ['pcm'] : named(audio.codec));
    // A song's own rate leaves out its cover.
    const bitRate = (video ? undefined : audio?.bitRate) ?? (stats.size * 8) / durationSec;
    return { needs, isVideo: !!video, bitRate, durationSec: durationSec || undefined };
}

/** The best that can be told without ffprobe: the container by the name, the rest by the tag reader. */
export async function guessOriginal(file: Located): Promise<Original> {
    const { format } = await readSongTags(file);
    const isVideo = kindOf({ name: file.path }) === 'video';
    const needs = [named(extensionOf(file.path)).filter((container) => !isVideo || container !== 'mp3')];
    if (format?.codec === 'ALAC') needs.push(['alac']);
    const durationSec = format?.duration || undefined;
    const bitRate = isVideo ? durationSec && (file.stats.size * 8) / durationSec : format?.bitrate;
    return { needs, isVideo, bitRate, durationSec };
}

export function isPlayable({ needs }: Original, accept: MediaFormat[]): boolean {
    return needs.every((alternatives) => alternatives.some((format) => accept.includes(format)));
}

export function fitsRate({ isVideo, bitRate = Infinity }: Original, quality: StreamQuality): boolean {
    if (quality === 'original') return true;
    const { videoBitRate, audioBitRate } = ENCODINGS[quality];
    return bitRate <= ((isVideo ? videoBitRate : 0) + audioBitRate) * RATE_TOLERANCE;
}
