/** The allow-list: each compatible model, with the lowest firmware that has the media library. */
export const COMPATIBLE_MODELS: ReadonlyMap<string, { mediaLibraryFirmware: string }> = new Map([
    ['linux-x64', { mediaLibraryFirmware: '0.1.0' }],
    ['linux-arm64', { mediaLibraryFirmware: '0.1.0' }],
    ['darwin-arm64', { mediaLibraryFirmware: '0.1.0' }],
    ['darwin-x64', { mediaLibraryFirmware: '0.1.0' }],
]);

/** Where owners of other models are sent. */
export const OTHER_APP = 'VLC';
