import { extensionOf } from '@nfa/common';
import { Platform } from 'react-native';

const UNDECODABLE = Platform.select({
    ios: [],
    android: ['tif', 'tiff'],
    default: ['tif', 'tiff', 'heic', 'heif', 'hif'],
});

/** Whether a photo can be shown as it is stored. The device converts the others. */
export function canShowOriginal(name: string): boolean {
    return !UNDECODABLE.includes(extensionOf(name));
}
