import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { ZoomValues } from './useZoom';

interface MovingPageProps {
    position: number;
    shownPosition: SharedValue<number>;
    stride: number;
    zoom: ZoomValues;
    isCurrent: boolean;
    children: ReactNode;
}

export function MovingPage({
    position,
    shownPosition,
    stride,
    zoom,
    isCurrent,
    children,
}: MovingPageProps): ReactElement {
    const { scale, x, y } = zoom;
    const place = useAnimatedStyle(() => ({
        transform: [
            { translateX: (position - shownPosition.get()) * stride + (isCurrent ? x.get() : 0) },
            { translateY: isCurrent ? y.get() : 0 },
            { scale: isCurrent ? scale.get() : 1 },
        ],
    }));
    return (
        <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, place]}>
            {children}
        </Animated.View>
    );
}
