import { ApiError } from '@nfa/common';

export function damagedMedia(): ApiError {
    return new ApiError('unsupported_type', 'This file is damaged, or in a format that the device cannot read', {
        reason: 'damaged',
    });
}

export function ffmpegMissing(): ApiError {
    return new ApiError('unsupported_type', 'The device needs the ffmpeg program for this file. Install it there.', {
        reason: 'ffmpeg_missing',
    });
}

export function isRefusal(error: unknown, reason: 'damaged' | 'ffmpeg_missing'): error is ApiError {
    return error instanceof ApiError && error.details.reason === reason;
}
