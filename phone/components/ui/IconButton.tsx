import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconDiscProps {
    icon: IconName;
    kind?: 'plain' | 'round' | 'filled';
    /** Of the whole button; the icon grows with it. */
    size?: number;
    tone?: Tone;
}

/** The face of an icon button, for controls that handle the tap themselves. */
export function IconDisc({ icon, kind = 'plain', size = TOUCH_TARGET, tone }: IconDiscProps): ReactElement {
    const { colors, isDark } = useTheme();
    const side = Math.max(size, TOUCH_TARGET);
    const shape = [styles.disc, { width: side, height: side, borderRadius: side / 2 }];
    const glyph = (
        <Icon name={icon} size={Math.round(side * 0.55)} tone={tone ?? (kind === 'filled' ? 'onAccent' : 'text')} />
    );
    if (kind === 'round' && isLiquidGlassAvailable()) {
        return (
            <GlassView colorScheme={isDark ? 'dark' : 'light'} style={shape}>
                {glyph}
            </GlassView>
        );
    }
    const backgroundColor = { plain: undefined, round: colors.tile, filled: colors.accent }[kind];
    return <View style={[shape, { backgroundColor }]}>{glyph}</View>;
}

type IconButtonProps = IconDiscProps & Omit<TouchableProps, 'children'> & { label: string };

export function IconButton({ icon, kind, size, tone, label, ...touchable }: IconButtonProps): ReactElement {
    return (
        <Touchable aria-label={label} {...touchable}>
            <IconDisc icon={icon} kind={kind} size={size} tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center' },
});
