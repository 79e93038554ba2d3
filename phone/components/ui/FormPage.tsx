import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_WIDTH, GUTTER, NARROW_FORM_WIDTH } from '@/constants/layout';

/** Leaves a field's error, and the top of what follows it, above the keyboard. */
const ROOM_UNDER_FIELD = 96;

interface FormPageProps extends Pick<ScrollViewProps, 'refreshControl'> {
    isNarrow?: boolean;
    children: ReactNode;
}

export function FormPage({ isNarrow, refreshControl, children }: FormPageProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            bottomOffset={ROOM_UNDER_FIELD}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        >
            <View style={[styles.column, isNarrow && styles.narrow]}>{children}</View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    column: {
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: FORM_WIDTH,
        padding: GUTTER,
        paddingBottom: 24,
        gap: 24,
    },
    narrow: { maxWidth: NARROW_FORM_WIDTH, paddingHorizontal: 24, gap: 16 },
});
