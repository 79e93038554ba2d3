import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The one thing that a placeholder or banner offers to do. */
export interface Action {
    label: string;
    onPress: () => void;
    isBusy?: boolean;
}

type ButtonProps = Omit<TouchableProps, 'children'> & {
    label: string;
    kind?: 'filled' | 'tonal' | 'plain' | 'quiet';
    icon?: IconName;
    isBusy?: boolean;
    isDestructive?: boolean;
};

export function Button({
    label,
    kind = 'filled',
    icon,
    isBusy,
    isDestructive,
    disabled,
    style,
    ...touchable
}: ButtonProps): ReactElement {
    const { colors } = useTheme();
    const emphasis: Tone = isDestructive ? 'danger' : 'accent';
    const tone = ({ filled: 'onAccent', tonal: 'text', plain: emphasis, quiet: 'text' } as const)[kind];
    const backgroundColor = { filled: colors[emphasis], tonal: colors.tile, plain: undefined, quiet: undefined }[kind];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            {...touchable}
            disabled={disabled || isBusy}
            style={[styles.button, !backgroundColor && styles.plain, { backgroundColor }, style]}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[tone]} />
            ) : (
                icon && <Icon name={icon} size={20} tone={tone} />
            )}
            <AppText weight="semibold" tone={tone} centered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        minWidth: TOUCH_TARGET,
        paddingVertical: 10,
        paddingHorizontal: 22,
        borderRadius: 999,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    plain: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
    label: { flexShrink: 1 },
});
