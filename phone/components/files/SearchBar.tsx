import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useStack } from '@/hooks/useStack';
import { useTheme } from '@/hooks/useTheme';

/** Looks like the field that it leads to. */
export function SearchBar({ path }: { path: string }): ReactElement {
    const { colors } = useTheme();
    const stack = useStack();
    return (
        <Touchable
            onPress={() => stack.push('Search', { path })}
            style={[styles.bar, { backgroundColor: colors.sheet }]}
        >
            <Icon name="search" size={20} tone="muted" />
            <AppText tone="muted" numberOfLines={1}>
                Search
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bar: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginRight: 4,
        paddingHorizontal: 14,
        borderRadius: 999,
    },
});
