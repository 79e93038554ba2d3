import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

interface SheetProps {
    title: string;
    isOpen: boolean;
    onClose: () => void;
    /** As tall as its content, where by default it takes most of the screen so that a list fits. */
    isCompact?: boolean;
    footer?: ReactNode;
    children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, isCompact, footer, children }: SheetProps): ReactElement | null {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const isShort = useIsShort();
    if (!isOpen) return null;

    const isFloating = Math.min(width, height) > FORM_WIDTH;
    return (
        <Overlay
            label={title}
            onClose={onClose}
            style={{ justifyContent: isFloating ? 'center' : 'flex-end', paddingTop: insets.top + GUTTER }}
        >
            <View
                style={[
                    styles.sheet,
                    !isCompact && styles.tall,
                    isFloating ? styles.floating : { paddingBottom: insets.bottom },
                    { backgroundColor: colors.page, borderColor: colors.divider },
                ]}
            >
                <View style={styles.header}>
                    <IconButton icon="close" label="Close" kind="round" onPress={onClose} />
                    <AppText
                        role="heading"
                        variant="lead"
                        weight="semibold"
                        centered
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                </View>
                <Divider />
                <View style={isCompact ? styles.compactBody : styles.body}>{children}</View>
                {footer ? (
                    <>
                        <Divider />
                        <View style={[styles.footer, isShort && styles.sideBySide]}>{footer}</View>
                    </>
                ) : null}
            </View>
            {/* A modal is drawn above the app's own toast. */}
            <ToastHost />
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: 560,
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
        borderWidth: StyleSheet.hairlineWidth,
        overflow: 'hidden',
    },
    tall: { height: 720 },
    floating: { borderRadius: 28 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
    title: { flex: 1, marginRight: TOUCH_TARGET + 8 },
    body: { flex: 1 },
    compactBody: { flexShrink: 1 },
    footer: { padding: GUTTER, gap: 8 },
    sideBySide: { flexDirection: 'row-reverse', justifyContent: 'space-between', paddingVertical: 8 },
});
