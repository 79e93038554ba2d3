import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { ICONS } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';
import type { IconProps } from './Icon';

export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactElement {
    const { colors } = useTheme();
    // A symbol fills its frame, while a Material glyph leaves a twelfth free on each side.
    const margin = size / 12;
    return (
        <SymbolView
            aria-hidden
            name={ICONS[name][0]}
            size={size - 2 * margin}
            tintColor={colors[tone]}
            style={{ margin }}
        />
    );
}
