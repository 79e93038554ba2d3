import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** The buttons at the right of a header. Native headers bring their own margins, and the web's does not. */
export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', marginRight: Platform.OS === 'web' ? 6 : 0 },
});
