import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, HAIRLINE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    details?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Shown under the details: a progress bar, say. */
    children?: ReactNode;
    onPress?: () => void;
}

export function ListRow({ title, details, leading, trailing, children, onPress }: ListRowProps): ReactElement {
    const { colors } = useTheme();
    const row = (
        <View style={styles.row}>
            {leading}
            <View style={[styles.body, { borderColor: colors.divider }]}>
                <View style={styles.texts}>
                    <AppText numberOfLines={1} ellipsizeMode="middle">
                        {title}
                    </AppText>
                    {details ? (
                        <AppText variant="detail" tone="muted" numberOfLines={4}>
                            {details}
                        </AppText>
                    ) : null}
                    {children}
                </View>
                {trailing}
            </View>
        </View>
    );
    return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingLeft: GUTTER },
    body: {
        flex: 1,
        minHeight: 62,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 8,
        paddingRight: GUTTER,
        borderBottomWidth: HAIRLINE,
    },
    texts: { flex: 1 },
});
