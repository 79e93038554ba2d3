import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

/** Scrolls sideways from edge to edge, and brings its own gutters. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
    const { colors } = useTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
        >
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={option.value === value}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View
                            style={[
                                styles.chip,
                                { backgroundColor: option.value === value ? colors.accent : colors.sheet },
                            ]}
                        >
                            <AppText
                                variant="detail"
                                weight="medium"
                                tone={option.value === value ? 'onAccent' : 'text'}
                                centered
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    chips: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    chip: { paddingVertical: 7, paddingHorizontal: 14, borderRadius: 999 },
});
