import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** A box with two drive bays, whose lights are on while the device is. */
export function DevicePicture({ size, isOnline }: { size: number; isOnline: boolean }): ReactElement {
    const { colors } = useTheme();
    const unit = size / 10;
    const light = {
        width: unit,
        height: unit,
        borderRadius: unit,
        backgroundColor: isOnline ? colors.success : colors.divider,
    };
    const bay = (
        <View style={[styles.bay, { padding: unit, borderRadius: unit, backgroundColor: colors.page }]}>
            <View style={{ width: 3 * unit, height: unit / 2, borderRadius: unit, backgroundColor: colors.divider }} />
            <View style={light} />
        </View>
    );
    return (
        <View
            style={{
                width: size,
                height: size,
                padding: 1.2 * unit,
                gap: 0.8 * unit,
                borderRadius: 2.2 * unit,
                backgroundColor: colors.tile,
            }}
        >
            {bay}
            {bay}
        </View>
    );
}

const styles = StyleSheet.create({
    bay: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
