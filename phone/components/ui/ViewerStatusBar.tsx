import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

export interface ViewerStatusBarProps {
    isHidden?: boolean;
}

/** The status bar of a black screen. */
export function ViewerStatusBar({ isHidden }: ViewerStatusBarProps): ReactElement | null {
    return useIsFocused() ? <StatusBar style="light" hidden={isHidden} /> : null;
}
