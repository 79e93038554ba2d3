import { definedTasks } from './expo-task-manager';

export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };
export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** The system keeps these when the app's process ends. */
export const registeredTasks = new Map<string, { minimumInterval?: number }>();
const expirationListeners = new Set<() => void>();

export function resetMock() {
    registeredTasks.clear();
    expirationListeners.clear();
}

/** What the system does when it wakes the app. */
export const runRegisteredTasks = () =>
    Promise.all([...registeredTasks.keys()].map((name) => definedTasks.get(name)()));

export const expireTasks = () => expirationListeners.forEach((listener) => listener());

export const getStatusAsync = async () => BackgroundTaskStatus.Available;

export async function registerTaskAsync(name: string, options = {}) {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    if (!registeredTasks.has(name)) registeredTasks.set(name, options);
}

export async function unregisterTaskAsync(name: string) {
    registeredTasks.delete(name);
}

export function addExpirationListener(listener: () => void) {
    expirationListeners.add(listener);
    return { remove: () => expirationListeners.delete(listener) };
}
