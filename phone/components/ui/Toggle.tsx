import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export interface ToggleProps {
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

export function Toggle({ value, onChange, disabled }: ToggleProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Switch
            accessibilityElementsHidden
            importantForAccessibility="no-hide-descendants"
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            trackColor={{ true: colors.accent, false: colors.divider }}
            thumbColor={Platform.select({ android: value ? colors.tile : colors.muted })}
        />
    );
}
