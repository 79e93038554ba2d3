import { useEffect, useState } from 'react';
import { useStack } from './useStack';

export interface FullScreen {
    isOn: boolean;
    /** Absent where there is no full screen to enter. */
    toggle?: () => void;
}

/** Turns the screen to suit the picture, even under rotation lock, and hides the system's bars. */
export function useFullScreen(isPortrait: boolean): FullScreen {
    const navigation = useStack();
    const [isOn, setIsOn] = useState(false);
    useEffect(() => {
        const fitting = isPortrait ? 'portrait_up' : 'landscape';
        navigation.setOptions({
            orientation: isOn ? fitting : 'default',
            navigationBarHidden: isOn,
            autoHideHomeIndicator: isOn,
        });
    }, [navigation, isOn, isPortrait]);
    return { isOn, toggle: () => setIsOn(!isOn) };
}
