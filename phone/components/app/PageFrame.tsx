import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

export function PageFrame({ children }: { children: ReactNode }): ReactElement {
    return (
        <SafeAreaView edges={['left', 'right']} style={styles.fill}>
            {children}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
