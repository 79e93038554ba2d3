import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
    const { colors } = useTheme();
    return <ActivityIndicator accessible aria-label={label} size="large" color={colors.muted} style={styles.spinner} />;
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: 24 },
});
