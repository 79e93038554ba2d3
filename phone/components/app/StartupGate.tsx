import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Placeholder } from '@/components/ui/Placeholder';
import { onForeground } from '@/lib/platform/foreground';
import { Failure } from '@/lib/services/api/failure';
import { startServices } from '@/lib/services/startServices';

/** Keeps the splash screen up until the stored sign-in and settings are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
    const [outcome, setOutcome] = useState<'started' | Failure>();
    const start = useCallback(() => {
        void startServices()
            .then(
                () => setOutcome('started'),
                (error: unknown) => setOutcome(Failure.from(error)),
            )
            .finally(SplashScreen.hide);
    }, []);

    useEffect(start, [start]);
    // iOS may launch the app in the background before the phone's first unlock, when the keychain is still shut.
    useEffect(() => (outcome instanceof Failure ? onForeground(start) : undefined), [outcome, start]);

    if (!(outcome instanceof Failure)) return outcome && children;
    return (
        <Placeholder
            icon="error"
            title="The app could not start"
            message={outcome.message}
            action={{ label: 'Retry', onPress: start }}
        />
    );
}
