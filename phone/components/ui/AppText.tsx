import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

const WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

type AppTextProps = TextProps & {
    variant?: keyof typeof variants;
    tone?: Tone;
    weight?: keyof typeof WEIGHTS;
    centered?: boolean;
};

export function AppText({
    variant = 'body',
    tone = 'text',
    weight,
    centered,
    style,
    ...text
}: AppTextProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Text
            {...text}
            style={[
                variants[variant],
                { color: colors[tone] },
                weight && { fontWeight: WEIGHTS[weight] },
                centered ? styles.centered : styles.leading,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    // Or a name in Arabic or Hebrew would stand at the far side of its row, away from its picture and details.
    leading: { textAlign: 'left' },
    centered: { textAlign: 'center' },
});

const variants = StyleSheet.create({
    caption: { fontSize: 12, lineHeight: 18 },
    detail: { fontSize: 14, lineHeight: 20 },
    body: { fontSize: 16, lineHeight: 24 },
    lead: { fontSize: 18, lineHeight: 26 },
    heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
    large: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
    title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
});
