import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { waitToRetry } from '@/lib/services/api/retries';
import type { Remote } from './useRemote';

/** Reloads at intervals while the screen is in view. After a failure, the remote's own retries take over. */
export function useKeepFresh({ isLoading, error, reload }: Remote<unknown>, intervalMs: number): void {
    const isSettled = !isLoading && !error;
    useFocusEffect(
        useCallback(() => {
            if (!isSettled) return;
            const left = new AbortController();
            const repeat = async (): Promise<void> => {
                await waitToRetry(intervalMs, left.signal);
                if (left.signal.aborted) return;
                if (AppState.currentState !== 'background') await reload();
                void repeat();
            };
            void repeat();
            return () => left.abort();
        }, [isSettled, reload, intervalMs]),
    );
}
