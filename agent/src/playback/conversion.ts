import { ApiError } from '@nfa/common';
import { type MediaFacts, type Ratio, valueOf } from '../ffmpeg/mediaFacts.ts';
import type { Located } from '../share/share.ts';
import { versionKey } from '../share/versions.ts';
import type { ConvertedQuality } from './qualities.ts';

export const AAC_FRAME_SAMPLES = 1024;
/** Sound is packed in blocks of eight AAC frames, and segments are cut between blocks. */
export const AUDIO_BLOCK_SAMPLES = 8 * AAC_FRAME_SAMPLES;
/** What the stream's clock reads at the start of the file. Decoding begins a little earlier, and it cannot go below 0. */
export const CLOCK_START_SEC = 1;

const VIDEO_SEGMENT_SEC = 2;
const SONG_SEGMENT_BLOCKS = 24;
const FRAME_RATES = { lowest: 10, highest: 31, forVariable: 30 };
const MAX_HOURS = 100;

/**
 * One file at one quality. Every frame, audio block and segment has a fixed place counted from the start of the file,
 * so segments fit together whichever run of ffmpeg made them.
 */
export interface Conversion {
    /** Also its folder in URLs. */
    key: string;
    realPath: string;
    facts: MediaFacts;
    quality: ConvertedQuality;
    frameRate: Ratio;
    framesPerSegment: number;
    sampleRate: number;
    segmentSec: number;
    /** The last segment takes what remains: from half a segment to one and a half. */
    segmentCount: number;
}

/** A whole fraction or multiple of the source's rate, so that motion stays even. */
function frameRateFor(source: Ratio = [FRAME_RATES.forVariable, 1]): Ratio {
    const rate = valueOf(source);
    return [source[0] * Math.ceil(FRAME_RATES.lowest / rate), source[1] * Math.ceil(rate / FRAME_RATES.highest)];
}

export function planConversion(file: Located, facts: MediaFacts, quality: ConvertedQuality): Conversion {
    if (facts.durationSec > MAX_HOURS * 3600) {
        throw new ApiError('too_large', `This file runs for over ${MAX_HOURS} hours, too long to convert`);
    }
    const frameRate = frameRateFor(facts.video?.frameRate);
    const framesPerSegment = Math.round(VIDEO_SEGMENT_SEC * valueOf(frameRate));
    const sampleRate = (facts.audio?.sampleRate ?? 1) % 11_025 === 0 ? 44_100 : 48_000;
    const segmentSec = facts.video
        ? framesPerSegment / valueOf(frameRate)
        : (SONG_SEGMENT_BLOCKS * AUDIO_BLOCK_SAMPLES) / sampleRate;
    const segmentCount = Math.max(1, Math.round(facts.durationSec / segmentSec));
    const key = `${quality}/${versionKey(file)}`;
    const { realPath } = file;
    return { key, realPath, facts, quality, frameRate, framesPerSegment, sampleRate, segmentSec, segmentCount };
}

export function segmentAt({ segmentSec, segmentCount }: Conversion, timeSec: number): number {
    return Math.max(0, Math.min(segmentCount - 1, Math.floor(timeSec / segmentSec)));
}

export function playlistOf({ facts, segmentSec, segmentCount }: Conversion): string {
    // Lengths are differences of rounded times, so that rounding never adds up along a film.
    const startMs = (index: number): number =>
        Math.round(1000 * (index === segmentCount ? facts.durationSec : index * segmentSec));
    const lengthSec = (index: number): number => (startMs(index + 1) - startMs(index)) / 1000;
    return [
        '#EXTM3U',
        '#EXT-X-VERSION:3',
        `#EXT-X-TARGETDURATION:${Math.ceil(Math.max(segmentSec, lengthSec(segmentCount - 1)))}`,
        '#EXT-X-MEDIA-SEQUENCE:0',
        '#EXT-X-PLAYLIST-TYPE:VOD',
        '#EXT-X-INDEPENDENT-SEGMENTS',
        ...Array.from({ length: segmentCount }, (_, index) => `#EXTINF:${lengthSec(index).toFixed(3)},\n${index}.ts`),
        '#EXT-X-ENDLIST\n',
    ].join('\n');
}
