import { AppState, Platform } from 'react-native';

/** Calls back each time the app comes to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
    });
    return () => subscription.remove();
}

/** iOS freezes an app that is not in front, and cuts its connections. Calls back, also at once, when that may happen. */
export function onSuspension(listener: () => void): () => void {
    const note = (state: string | null | undefined): void => {
        if (Platform.OS === 'ios' && state === 'background') listener();
    };
    note(AppState.currentState);
    const subscription = AppState.addEventListener('change', note);
    return () => subscription.remove();
}
