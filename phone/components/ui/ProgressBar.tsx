import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
    const { colors } = useTheme();
    const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={[styles.track, { backgroundColor: colors.tile }]}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: 3, marginVertical: 4, overflow: 'hidden', alignSelf: 'stretch' },
    fill: { height: 6, borderRadius: 3 },
});
