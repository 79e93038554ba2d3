import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from '@/hooks/useTheme';

interface OverlayProps extends Pick<ViewProps, 'style'> {
    label: string;
    isClear?: boolean;
    onClose: () => void;
    children: ReactNode;
}

/** The layer of sheets, dialogs and menus. A tap beside its content, Back and Escape all close it. */
export function Overlay({ label, isClear, onClose, style, children }: OverlayProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            animationType={isClear ? 'none' : 'fade'}
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.fill, !isClear && { backgroundColor: colors.scrim }]}
            >
                <View style={[styles.content, style]}>{children}</View>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
