import type { ThumbnailSize } from '@nfa/common';
import type { Bounds } from '../ffmpeg/dimensions.ts';

export const SIZES: Record<ThumbnailSize, Bounds & { quality: number }> = {
    grid: { shortSide: 360, longSide: 8192, quality: 72 },
    screen: { shortSide: 2048, longSide: 2048, quality: 82 },
};
