import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { GUTTER, HAIRLINE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface RowLabel {
    label: string;
    detail?: string;
    icon?: IconName;
    disabled?: boolean;
}

interface FormRowProps extends RowLabel {
    value?: string;
    /** A row with a tone is a command, and has no chevron. */
    tone?: Tone;
    onPress?: () => void;
    /** A control at the right. */
    children?: ReactNode;
}

export function FormRow({ label, detail, icon, value, tone, disabled, onPress, children }: FormRowProps): ReactElement {
    const { colors } = useTheme();
    const row = (
        <View style={styles.row}>
            {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
            <View style={[styles.body, { borderColor: colors.divider }]}>
                <View style={styles.texts}>
                    <View style={styles.line}>
                        <AppText tone={tone} style={styles.wrapping}>
                            {label}
                        </AppText>
                        {value ? (
                            <AppText tone="muted" style={styles.wrapping}>
                                {value}
                            </AppText>
                        ) : null}
                    </View>
                    {detail ? (
                        <AppText variant="detail" tone="muted">
                            {detail}
                        </AppText>
                    ) : null}
                </View>
                {children ?? (onPress && !tone && <Chevron />)}
            </View>
        </View>
    );
    return onPress ? (
        <Touchable onPress={onPress} disabled={disabled}>
            {row}
        </Touchable>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingLeft: GUTTER },
    body: {
        flex: 1,
        minHeight: Platform.OS === 'android' ? 56 : 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 10,
        paddingRight: GUTTER,
        borderTopWidth: HAIRLINE,
    },
    texts: { flex: 1 },
    line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
    wrapping: { maxWidth: '100%' },
});
