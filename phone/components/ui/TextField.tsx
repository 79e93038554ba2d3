import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
    label: string;
    error?: string;
    hint?: string;
};

export function TextField({
    label,
    error,
    hint,
    secureTextEntry,
    onFocus,
    onBlur,
    ...input
}: TextFieldProps): ReactElement {
    const { colors } = useTheme();
    const [isFocused, setFocused] = useState(false);
    const [isRevealed, setRevealed] = useState(false);
    const outline = isFocused ? colors.text : colors.outline;
    return (
        <View style={styles.field}>
            <AppText variant="detail" weight="medium" aria-hidden>
                {label}
            </AppText>
            <View style={[styles.box, { borderColor: error ? colors.danger : outline }]}>
                <TextInput
                    aria-label={label}
                    autoCapitalize="none"
                    autoCorrect={false}
                    placeholderTextColor={colors.muted}
                    cursorColor={colors.accent}
                    {...input}
                    secureTextEntry={secureTextEntry && !isRevealed}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, { color: colors.text }]}
                />
                {secureTextEntry && (
                    <IconButton
                        icon={isRevealed ? 'hide' : 'show'}
                        label={isRevealed ? 'Hide characters' : 'Show characters'}
                        tone="muted"
                        onPress={() => setRevealed(!isRevealed)}
                    />
                )}
            </View>
            {error ? (
                <AppText role="alert" variant="detail" tone="danger">
                    {error}
                </AppText>
            ) : hint ? (
                <AppText variant="detail" tone="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: 12, paddingRight: 2 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingVertical: 12,
        paddingHorizontal: 16,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
