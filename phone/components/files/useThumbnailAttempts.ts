import { retryDelayMs } from '@nfa/common';
import { useEffect, useState } from 'react';
import { onReconnect } from '@/lib/services/connection';

const OFF_SCREEN_DELAY_MS = 400;

interface Attempts {
    url: string | null;
    phase: 'waiting' | 'requested' | 'loaded';
    failures: number;
}

interface ThumbnailAttempts {
    isRequested: boolean;
    isLoaded: boolean;
    hasFailed: boolean;
    onLoad: () => void;
    onError: () => void;
}

/** When to ask for a picture: at once if it is on screen, then after each backoff and whenever an outage ends. */
export function useThumbnailAttempts(url: string | null, isOffScreen: boolean): ThumbnailAttempts {
    const first: Attempts = { url, phase: isOffScreen ? 'waiting' : 'requested', failures: 0 };
    const [attempts, setAttempts] = useState(first);
    const { phase, failures } = attempts;
    const hasComeOnScreen = phase === 'waiting' && failures === 0 && !isOffScreen;
    // A list hands its cells on to other files as it scrolls.
    if (attempts.url !== url || hasComeOnScreen) setAttempts(first);

    useEffect(() => {
        if (phase !== 'waiting') return;
        const request = (): void => setAttempts({ url, phase: 'requested', failures });
        const delayMs = failures === 0 ? OFF_SCREEN_DELAY_MS : retryDelayMs(failures);
        const timer = delayMs === null ? undefined : setTimeout(request, delayMs);
        const stopListening = onReconnect(request);
        return () => {
            clearTimeout(timer);
            stopListening();
        };
    }, [url, phase, failures]);

    return {
        isRequested: phase !== 'waiting',
        isLoaded: phase === 'loaded',
        hasFailed: failures > 0,
        onLoad: () => setAttempts({ url, phase: 'loaded', failures: 0 }),
        onError: () => setAttempts({ url, phase: 'waiting', failures: failures + 1 }),
    };
}
