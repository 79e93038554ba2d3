import { documentFormatOf, extensionOf } from '@nfa/common';
import { Platform } from 'react-native';

/** Whether this is an office file that the web view cannot show, so that the device has to make a page of it. */
export function needsDevicePreview(name: string): boolean {
    const isShownByWebView = Platform.OS === 'ios' && !['odt', 'ods', 'odp'].includes(extensionOf(name));
    return documentFormatOf(name) === 'office' && !isShownByWebView;
}
