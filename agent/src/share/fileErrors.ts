import { ApiError, MESSAGES } from '@nfa/common';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import type { ErrorRequestHandler } from 'express';

/** What a failed file operation means to the user. Other errors come back unchanged. */
export function explainFileError(error: unknown): unknown {
    switch (systemCodeOf(error)) {
        case 'ENOENT':
        case 'ENOTDIR':
        case 'ELOOP':
            return new ApiError('not_found', MESSAGES.fileGone);
        case 'EEXIST':
            return new ApiError('name_taken', MESSAGES.nameTaken);
        case 'EACCES':
        case 'EPERM':
            return new ApiError('forbidden', "The device's file permissions do not allow this");
        case 'EROFS':
            return new ApiError('forbidden', 'The shared folder is read-only');
        case 'ENOSPC':
        case 'EDQUOT':
            return new ApiError('device_full', MESSAGES.deviceFull);
        case 'ENAMETOOLONG':
            return new ApiError('invalid', 'This name is too long for the device');
        default:
            return error;
    }
}

export const translateFileErrors: ErrorRequestHandler = (error, _request, _response, next) =>
    next(explainFileError(error));
