import { extensionOf } from '@nfa/common';
import { Platform } from 'react-native';

/** Whether the web view shows this office file itself. Otherwise the device makes a preview of it. */
export function isShownByWebView(name: string): boolean {
    return Platform.OS === 'ios' && !['odt', 'ods', 'odp'].includes(extensionOf(name));
}
