import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput, View, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = Omit<ComponentProps<typeof TextInput>, 'style'> & Pick<ViewProps, 'style'> & { label: string };

export function SearchField({ label, style, ...input }: SearchFieldProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={[styles.box, { backgroundColor: colors.sheet }, style]}>
            <Icon name="search" size={20} tone="muted" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                cursorColor={colors.accent}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                {...input}
                style={[styles.input, { color: colors.text }]}
            />
            {input.value ? (
                <IconButton icon="clear" label="Clear" tone="muted" onPress={() => input.onChangeText?.('')} />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { flexDirection: 'row', alignItems: 'center', borderRadius: 999, paddingLeft: 14 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
