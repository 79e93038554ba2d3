import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** A view's size and its `onLayout`. The window's size stands in at first, so that content need not wait a frame. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
    const window = useWindowDimensions();
    const [measured, setMeasured] = useState<Size>();
    const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A browser measures a covered screen as empty.
        if (layout.width > 0) setMeasured({ width: layout.width, height: layout.height });
    }, []);
    return [measured ?? window, onLayout];
}
