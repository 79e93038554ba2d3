import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
    const { colors, isDark } = useTheme();
    const raised = { backgroundColor: isDark ? colors.divider : colors.page, borderColor: colors.divider };
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.sheet }]}>
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.pill, isChosen && raised]}>
                            <AppText variant="detail" weight="semibold" tone={isChosen ? 'text' : 'muted'} centered>
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: 999 },
    segment: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
    pill: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderRadius: 999,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: 'transparent',
    },
});
