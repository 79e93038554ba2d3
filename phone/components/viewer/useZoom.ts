import { usePinchGesture, useTapGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/hooks/useMeasuredSize';

const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 5;
const SMALLEST_SCALE = 0.4;
const CLOSING_SCALE = 0.7;

/** The picture is scaled about the frame's centre, then moved by `x` and `y`. */
export interface ZoomValues {
    scale: SharedValue<number>;
    x: SharedValue<number>;
    y: SharedValue<number>;
}

interface Zoom {
    values: ZoomValues;
    pinch: PinchGesture;
    doubleTap: TapGesture;
    moveBy: (changeX: number, changeY: number) => void;
    coast: (velocityX: number, velocityY: number) => void;
    letGo: () => void;
    reset: () => void;
}

interface ZoomOptions {
    frame: Size;
    aspectRatio: number | undefined;
    onZoomIn: () => void;
    onClose: () => void;
}

export function useZoom({ frame: { width, height }, aspectRatio, onZoomIn, onClose }: ZoomOptions): Zoom {
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    const pictureWidth = Math.min(width, height * (aspectRatio ?? Infinity));
    const pictureHeight = aspectRatio ? pictureWidth / aspectRatio : height;

    /** How far the picture can move before its edge comes into the frame. */
    const slackAt = (atScale: number): [number, number] => {
        'worklet';
        return [Math.max(0, (pictureWidth * atScale - width) / 2), Math.max(0, (pictureHeight * atScale - height) / 2)];
    };
    const settle = (toScale: number, toX: number, toY: number): void => {
        'worklet';
        const [slackX, slackY] = slackAt(toScale);
        scale.set(withTiming(toScale));
        x.set(withTiming(clamp(toX, -slackX, slackX)));
        y.set(withTiming(clamp(toY, -slackY, slackY)));
        if (toScale > 1) scheduleOnRN(onZoomIn);
    };
    const letGo = (): void => {
        'worklet';
        if (scale.get() < CLOSING_SCALE) scheduleOnRN(onClose);
        else settle(Math.max(1, scale.get()), x.get(), y.get());
    };

    const pinch = usePinchGesture({
        testID: 'viewer-pinch',
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            'worklet';
            const toScale = clamp(scale.get() * scaleChange, SMALLEST_SCALE, LARGEST_SCALE);
            const growth = toScale / scale.get();
            // The point between the fingers stays between them.
            x.set(x.get() * growth + (focalX - width / 2) * (1 - growth));
            y.set(y.get() * growth + (focalY - height / 2) * (1 - growth));
            scale.set(toScale);
        },
        onDeactivate: letGo,
    });
    const doubleTap = useTapGesture({
        testID: 'viewer-double-tap',
        numberOfTaps: 2,
        maxDelay: 250,
        maxDistance: 24,
        onActivate: (tap) => {
            'worklet';
            const toScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
            settle(toScale, (tap.x - width / 2) * (1 - toScale), (tap.y - height / 2) * (1 - toScale));
        },
    });

    return {
        values: { scale, x, y },
        pinch,
        doubleTap,
        letGo,
        moveBy: (changeX, changeY) => {
            'worklet';
            const [slackX, slackY] = slackAt(scale.get());
            // A pinch may have carried the picture past its slack; it goes no further, and does not jump back.
            const [reachX, reachY] = [Math.max(slackX, Math.abs(x.get())), Math.max(slackY, Math.abs(y.get()))];
            x.set(clamp(x.get() + changeX, -reachX, reachX));
            y.set(clamp(y.get() + changeY, -reachY, reachY));
        },
        coast: (velocityX, velocityY) => {
            'worklet';
            const [slackX, slackY] = slackAt(scale.get());
            x.set(withDecay({ velocity: velocityX, clamp: [-slackX, slackX] }));
            y.set(withDecay({ velocity: velocityY, clamp: [-slackY, slackY] }));
        },
        reset: () => {
            scale.set(1);
            x.set(0);
            y.set(0);
        },
    };
}
