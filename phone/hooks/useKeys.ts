import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onKeyPress } from '@/lib/platform/keyPresses';

/** Keyboard shortcuts by key name, for as long as the screen is in front. */
export function useKeys(shortcuts: Record<string, () => void>): void {
    const isFocused = useIsFocused();
    const run = useEffectEvent((key: string) => shortcuts[key]?.());
    useEffect(() => (isFocused ? onKeyPress((key) => run(key)) : undefined), [isFocused]);
}
