import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ToggleProps } from './Toggle';

/** Only a picture: the web's Switch holds an input, which may not sit inside the row that is the control. */
export function Toggle({ value }: ToggleProps): ReactElement {
    const { colors, isDark } = useTheme();
    return (
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.divider }]}>
            <View style={[styles.thumb, value && styles.on, { backgroundColor: isDark ? colors.text : colors.page }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: 50, height: 30, borderRadius: 15, padding: 2 },
    thumb: { width: 26, height: 26, borderRadius: 13 },
    on: { alignSelf: 'flex-end' },
});
