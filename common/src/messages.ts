/** Wording that more than one part of the product shows. */
export const MESSAGES = {
    accountExists: 'Account already exists',
    deviceUnreachable: 'Device unreachable',
    deviceFull: 'Device is full',
    firmwareTooOld: 'Update device firmware to use the media library',
    sessionEnded: 'Your sign-in has ended. Sign in again.',
    shareUnavailable: 'The shared folder is not available. Check that its disk is connected.',
    fileGone: 'This file or folder is no longer on the device',
    fileChanged: 'The file has changed',
    rangePastEnd: 'The range lies past the end of the file',
    requestTooLarge: 'The request is too large',
    nameTaken: 'An item with this name already exists',
} as const;
