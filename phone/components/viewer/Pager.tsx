import type { FileEntry } from '@nfa/common';
import { useEffectEvent, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import {
    GestureDetector,
    useExclusiveGestures,
    usePanGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MovingPage } from './MovingPage';
import { useZoom } from './useZoom';

const PAGE_GAP = 24;
/** A drag is judged by where its speed would carry it in this time. */
const COAST_SEC = 0.2;
const DECIDING_DRAG = 4;
const CLOSING_DRAG = 160;
const END_RESISTANCE = 0.3;
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

export type Direction = -1 | 1;

/** Three pictures of a sequence of any length. `position` moves by one with each step. */
export interface Pages {
    position: number;
    previous?: FileEntry;
    current: FileEntry;
    next?: FileEntry;
}

interface PagerProps {
    pages: Pages;
    renderPage: (entry: FileEntry) => ReactNode;
    onStep: (direction: Direction) => void;
    onTap: () => void;
    onZoomIn: () => void;
    onClose: () => void;
}

/** Swipe sideways to page and down to close; while zoomed in, a drag moves the picture instead. */
export function Pager({ pages, renderPage, onStep, onTap, onZoomIn, onClose }: PagerProps): ReactElement {
    const { position, previous, current, next } = pages;
    const [frame, onLayout] = useMeasuredSize();
    const aspectRatio = current.width && current.height ? current.width / current.height : undefined;
    const { values, pinch, doubleTap, moveBy, coast, letGo, reset } = useZoom({
        frame,
        aspectRatio,
        onZoomIn,
        onClose,
    });
    const { scale, y } = values;
    const stride = frame.width + PAGE_GAP;
    const [first, last] = [position - (previous ? 1 : 0), position + (next ? 1 : 0)];
    const shownPosition = useSharedValue(position);
    const drag = useSharedValue<'undecided' | 'page' | 'close' | 'move' | 'pinch'>('undecided');

    const arrive = useEffectEvent(() => {
        reset();
        shownPosition.set(withTiming(position, SLIDE));
    });
    useLayoutEffect(() => arrive(), [position]);

    const pan = usePanGesture({
        testID: 'viewer-pan',
        averageTouches: true,
        onActivate: () => {
            'worklet';
            drag.set(scale.get() > 1 ? 'move' : 'undecided');
        },
        onUpdate: ({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
            'worklet';
            if (numberOfPointers > 1 && drag.get() !== 'pinch') {
                drag.set('pinch');
                shownPosition.set(withTiming(position, SLIDE));
            }
            if (drag.get() === 'undecided') {
                if (Math.hypot(translationX, translationY) < DECIDING_DRAG) return;
                drag.set(translationY > Math.abs(translationX) ? 'close' : 'page');
            }
            if (drag.get() === 'close') y.set(y.get() + changeY);
            else if (drag.get() !== 'page') moveBy(changeX, changeY);
            else {
                const isPastEnd = shownPosition.get() < first || shownPosition.get() > last;
                shownPosition.set(shownPosition.get() - (changeX / stride) * (isPastEnd ? END_RESISTANCE : 1));
            }
        },
        onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
            'worklet';
            if (drag.get() === 'move') return coast(velocityX, velocityY);
            if (drag.get() === 'page') {
                const reach = translationX + velocityX * COAST_SEC;
                const direction = reach < 0 ? 1 : -1;
                const canStep = !canceled && position + direction >= first && position + direction <= last;
                const isStep = canStep && Math.abs(reach) > stride / 3;
                shownPosition.set(withTiming(position + (isStep ? direction : 0), SLIDE));
                if (isStep) scheduleOnRN(onStep, direction);
            } else if (drag.get() === 'close' && !canceled && translationY + velocityY * COAST_SEC > CLOSING_DRAG) {
                scheduleOnRN(onClose);
            } else letGo();
        },
    });
    const tap = useTapGesture({
        maxDistance: 10,
        onActivate: () => {
            'worklet';
            scheduleOnRN(onTap);
        },
    });
    const gestures = useSimultaneousGestures(pinch, pan, useExclusiveGestures(doubleTap, tap));
    // A screen reader keeps swipes for itself. The web has buttons instead.
    const forScreenReaders: ViewProps = {
        accessible: true,
        accessibilityRole: 'adjustable',
        accessibilityValue: { text: current.name },
        accessibilityLabel: 'Picture',
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    };

    return (
        <GestureDetector gesture={gestures}>
            <View
                style={styles.frame}
                onLayout={onLayout}
                collapsable={false}
                {...(Platform.OS !== 'web' && forScreenReaders)}
            >
                {[previous, current, next].map(
                    (entry, place) =>
                        entry && (
                            <MovingPage
                                key={entry.path}
                                position={position + place - 1}
                                shownPosition={shownPosition}
                                stride={stride}
                                zoom={values}
                                isCurrent={entry === current}
                            >
                                {renderPage(entry)}
                            </MovingPage>
                        ),
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
});
