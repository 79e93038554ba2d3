import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/hooks/useTheme';
import { RootNavigator } from '@/navigation/RootNavigator';

export default function App(): ReactElement {
    const { colors } = useTheme();
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StatusBar style="auto" />
                    <ErrorBoundary>
                        <StartupGate>
                            <RootNavigator />
                        </StartupGate>
                    </ErrorBoundary>
                    <DialogHost />
                    <ToastHost />
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
