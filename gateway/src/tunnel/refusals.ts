import { ApiError, MESSAGES } from '@nfa/common';

export function deviceUnreachable(): ApiError {
    return new ApiError('device_unreachable', MESSAGES.deviceUnreachable);
}

export function deviceBusy(): ApiError {
    return new ApiError('rate_limited', 'The device is busy. Try again in a moment.');
}
