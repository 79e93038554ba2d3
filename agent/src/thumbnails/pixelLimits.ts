import { ApiError } from '@nfa/common';

const MEGAPIXEL_LIMITS = {
    /** Formats that are read a few rows at a time. Phone cameras reach 200. */
    streamed: 250,
    /** Formats that have to be held whole. */
    heldWhole: 110,
    /** Above this, a picture that is held whole is decoded outside the agent's own process. */
    heldByTheAgent: 13,
};

type PixelLimit = keyof typeof MEGAPIXEL_LIMITS;

export function maxPixels(limit: PixelLimit): number {
    return MEGAPIXEL_LIMITS[limit] * 1e6;
}

export function tooManyPixels(limit: PixelLimit): ApiError {
    return new ApiError('too_large', `A picture of over ${MEGAPIXEL_LIMITS[limit]} megapixels has no preview`);
}
