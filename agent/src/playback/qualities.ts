import type { StreamQuality } from '@nfa/common';
import type { Bounds } from '../ffmpeg/dimensions.ts';

export type ConvertedQuality = Exclude<StreamQuality, 'original'>;

interface Encoding extends Bounds {
    videoBitRate: number;
    audioBitRate: number;
    /** x264's trade of effort against quality. A smaller picture leaves time for more effort. */
    preset: string;
}

export const ENCODINGS: Record<ConvertedQuality, Encoding> = {
    medium: { shortSide: 720, longSide: 1280, videoBitRate: 2_000_000, audioBitRate: 192_000, preset: 'superfast' },
    low: { shortSide: 360, longSide: 640, videoBitRate: 650_000, audioBitRate: 96_000, preset: 'veryfast' },
};
