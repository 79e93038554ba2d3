import {
    addExpirationListener,
    BackgroundTaskResult,
    BackgroundTaskStatus,
    getStatusAsync,
    registerTaskAsync,
    unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export interface BackgroundRuns {
    /** Call at module scope: the system may start the app for this alone, with no screen. */
    define(work: () => Promise<void>): void;
    setWanted(isWanted: boolean): Promise<void>;
    isAvailable(): Promise<boolean>;
}

const TASK = 'photo-backup';
/** The shortest that Android allows. Left out, it would be half a day. */
const INTERVAL_MINUTES = 15;
/** Android ends a run after ten minutes, and then schedules the app less often. */
const LONGEST_RUN_MS = 9 * 60_000;

async function runWhileAllowed(work: () => Promise<void>): Promise<BackgroundTaskResult> {
    let stopWatching = (): void => {};
    const timeIsUp = new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, LONGEST_RUN_MS);
        const expiration = addExpirationListener(resolve);
        stopWatching = () => {
            clearTimeout(timer);
            expiration.remove();
        };
    });
    try {
        await Promise.race([work(), timeIsUp]);
        return BackgroundTaskResult.Success;
    } catch {
        return BackgroundTaskResult.Failed;
    } finally {
        stopWatching();
    }
}

export const backgroundRuns: BackgroundRuns = {
    define: (work) => defineTask(TASK, () => runWhileAllowed(work)),
    setWanted: (isWanted) =>
        isWanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK),
    isAvailable: async () => (await getStatusAsync()) === BackgroundTaskStatus.Available,
};
