import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HAIRLINE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function Divider(): ReactElement {
    const { colors } = useTheme();
    return <View style={{ height: HAIRLINE, backgroundColor: colors.divider }} />;
}
