import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';

interface FormGroupProps {
    title?: string;
    footnote?: string;
    children: ReactNode;
}

export function FormGroup({ title, footnote, children }: FormGroupProps): ReactElement {
    const { colors } = useTheme();
    const card =
        Platform.OS === 'android'
            ? [styles.outlined, { borderColor: colors.divider }]
            : [styles.filled, { backgroundColor: colors.sheet }];
    return (
        <View style={styles.group}>
            {title ? (
                <AppText role="heading" variant="detail" weight="semibold" tone="muted" style={styles.note}>
                    {title}
                </AppText>
            ) : null}
            <View style={card}>
                <View style={styles.rows}>{children}</View>
            </View>
            {footnote ? (
                <AppText variant="detail" tone="muted" style={styles.note}>
                    {footnote}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
    note: { marginHorizontal: GUTTER },
    filled: { borderRadius: 26, overflow: 'hidden' },
    outlined: { borderRadius: 16, borderWidth: 1, overflow: 'hidden' },
    // Each row draws a hairline along its top; this moves the first one out of sight.
    rows: { marginTop: -1 },
});
