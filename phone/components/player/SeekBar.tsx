import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TOUCH_TARGET } from '@/constants/layout';
import { useKeys } from '@/hooks/useKeys';
import { useStream } from '@/hooks/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/format';
import type { Stream } from '@/lib/services/playback/stream';

export const SKIP_SEC = 10;

export function SeekBar({ stream, onTouch }: { stream: Stream; onTouch?: () => void }): ReactElement {
    const { colors, isDark } = useTheme();
    const positionSec = useStream(stream, 'positionSec');
    const durationSec = useStream(stream, 'durationSec');
    /** The slider's own value stays put under a finger, or playback would tug at it. */
    const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
    const fraction = durationSec > 0 ? Math.min(positionSec / durationSec, 1) : 0;
    const elapsed = formatDuration(drag ? drag.to * durationSec : positionSec);
    const length = durationSec > 0 ? formatDuration(durationSec) : '–:––';

    const skip = (direction: 1 | -1): void => {
        onTouch?.();
        stream.seekBy(direction * SKIP_SEC);
    };
    useKeys({ ArrowLeft: () => skip(-1), ArrowRight: () => skip(1), ' ': () => stream.toggle() });

    return (
        <View>
            <View
                accessible
                role="slider"
                tabIndex={0}
                aria-label="Position"
                aria-valuemin={0}
                aria-valuemax={Math.ceil(durationSec)}
                aria-valuenow={Math.floor(fraction * durationSec)}
                aria-valuetext={`${elapsed} of ${length}`}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={({ nativeEvent }) => skip(nativeEvent.actionName === 'increment' ? 1 : -1)}
            >
                <View aria-hidden>
                    <Slider
                        testID="seek-slider"
                        tapToSeek
                        disabled={durationSec === 0}
                        value={drag?.from ?? fraction}
                        minimumTrackTintColor={colors.accent}
                        maximumTrackTintColor={isDark ? colors.muted : colors.divider}
                        thumbTintColor={colors.accent}
                        onSlidingStart={(to) => setDrag({ from: fraction, to })}
                        onValueChange={(to) => {
                            onTouch?.();
                            setDrag((begun) => begun && { ...begun, to });
                        }}
                        onSlidingComplete={(to) => {
                            stream.seekTo(to * durationSec);
                            setDrag(null);
                        }}
                        style={styles.slider}
                    />
                </View>
            </View>
            <View aria-hidden style={styles.times}>
                {[elapsed, length].map((time, side) => (
                    <AppText key={side} variant="caption" tone="muted" style={styles.time}>
                        {time}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { height: TOUCH_TARGET },
    times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -8, pointerEvents: 'none' },
    time: { fontVariant: ['tabular-nums'] },
});
