import { COMPATIBLE_MODELS, OTHER_APP } from '../compatibility.ts';
import { ApiError } from '../errors.ts';

/** Compares numerically by part, so 1.10 is above 1.9. Missing parts count as zero. */
export function compareFirmware(left: string, right: string): number {
    const leftParts = left.match(/\d+/g) ?? [];
    const rightParts = right.match(/\d+/g) ?? [];
    for (let index = 0; index < Math.max(leftParts.length, rightParts.length); index++) {
        const difference = Number(leftParts[index] ?? 0) - Number(rightParts[index] ?? 0);
        if (difference !== 0) return Math.sign(difference);
    }
    return 0;
}

export function supportsMediaLibrary(model: string, firmware: string): boolean {
    const minimum = COMPATIBLE_MODELS.get(model)?.mediaLibraryFirmware;
    return minimum !== undefined && compareFirmware(firmware, minimum) >= 0;
}

export function assertCompatibleModel(model: string): void {
    if (COMPATIBLE_MODELS.has(model)) return;
    throw new ApiError(
        'unsupported_model',
        `The model ${model} does not work with this app. Use ${OTHER_APP} instead.`,
        {
            otherApp: OTHER_APP,
        },
    );
}
