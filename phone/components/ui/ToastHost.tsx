import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, NARROW_FORM_WIDTH } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const HEADER_HEIGHT = 64;

function ToastPill({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
    const { colors } = useTheme();
    useEffect(() => {
        if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
    }, [isVisible, text1]);
    if (!isVisible) return null;
    return (
        <View role="status" style={[styles.pill, { backgroundColor: colors.text }]}>
            <Icon name={type === 'error' ? 'error' : 'info'} size={20} tone="page" />
            <AppText variant="detail" weight="medium" tone="page" style={styles.text}>
                {text1}
            </AppText>
        </View>
    );
}

const renderPill: ToastConfig[string] = (toast) => <ToastPill {...toast} />;
const CONFIG: ToastConfig = { info: renderPill, error: renderPill };

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    return <Toast type="info" config={CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: NARROW_FORM_WIDTH,
        marginHorizontal: GUTTER,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 12,
        paddingHorizontal: GUTTER,
        borderRadius: 22,
    },
    text: { flexShrink: 1 },
});
