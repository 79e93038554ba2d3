import { ApiError, MESSAGES } from '@nfa/common';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import type { ErrorRequestHandler } from 'express';

export function isMissing(error: unknown): boolean {
    return ['ENOENT', 'ENOTDIR', 'ELOOP'].includes(systemCodeOf(error) ?? '');
}

/** For `.catch`, where it is no fault that nothing has that path. */
export function undefinedIfMissing(error: unknown): undefined {
    if (!isMissing(error) && !(error instanceof ApiError && error.code === 'not_found')) throw error;
}

/** What a failed file operation means to the user. Other errors come back unchanged. */
export function explainFileError(error: unknown): unknown {
    if (isMissing(error)) return new ApiError('not_found', MESSAGES.fileGone);
    switch (systemCodeOf(error)) {
        case 'EEXIST':
            return new ApiError('name_taken', MESSAGES.nameTaken);
        case 'EACCES':
        case 'EPERM':
            return new ApiError('forbidden', "The device's file permissions do not allow this");
        case 'EBUSY':
            return new ApiError('forbidden', 'The device is using this item, so it cannot be changed');
        case 'EROFS':
            return new ApiError('forbidden', 'The shared folder is read-only');
        case 'ENOSPC':
        case 'EDQUOT':
            return new ApiError('device_full', MESSAGES.deviceFull);
        case 'EFBIG':
            return new ApiError('too_large', "This file is too large for the device's disk");
        case 'ENAMETOOLONG':
            return new ApiError('invalid', 'This name is too long for the device');
        case 'EILSEQ':
            return new ApiError('invalid', "The device's disk cannot store this name");
        default:
            return error;
    }
}

export const translateFileErrors: ErrorRequestHandler = (error, _request, _response, next) =>
    next(explainFileError(error));
