import { useEffect } from 'react';
import { useStack } from '@/hooks/useStack';
import type { ViewerStatusBarProps } from './ViewerStatusBar';

/** iOS asks the stack's top screen about the status bar, and so never hears expo-status-bar. */
export function ViewerStatusBar({ isHidden = false }: ViewerStatusBarProps): null {
    const navigation = useStack();
    useEffect(
        () => navigation.setOptions({ statusBarStyle: 'light', statusBarHidden: isHidden }),
        [navigation, isHidden],
    );
    return null;
}
