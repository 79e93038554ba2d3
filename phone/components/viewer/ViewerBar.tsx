import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';

const MARGIN = 12;

interface ViewerBarProps extends Pick<ViewProps, 'style'> {
    title?: string;
    subtitle?: string;
    onClose: () => void;
    /** Actions, at the right. */
    children?: ReactNode;
}

export function ViewerBar({ title, subtitle, onClose, style, children }: ViewerBarProps): ReactElement {
    const { colors } = useTheme();
    const { top, left, right } = useSafeAreaInsets();
    const insets = { paddingTop: top + MARGIN, paddingLeft: left + MARGIN, paddingRight: right + MARGIN };
    return (
        <View style={[styles.bar, insets, { backgroundColor: colors.scrim }, style]}>
            <IconButton icon="close" label="Close" kind="round" onPress={onClose} />
            <View style={styles.titles}>
                {title ? (
                    <AppText role="heading" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
                        {title}
                    </AppText>
                ) : null}
                {subtitle ? (
                    <AppText variant="caption" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingBottom: MARGIN,
    },
    titles: { flex: 1, marginLeft: 4 },
});
