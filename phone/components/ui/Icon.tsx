import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/colors';
import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

export interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
}

export function Icon({ name, size = 24, tone = 'text' }: IconProps): ReactElement {
    const { colors } = useTheme();
    return <MaterialIcons aria-hidden name={ICONS[name][1]} size={size} color={colors[tone]} />;
}
