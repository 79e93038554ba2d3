export function prepareOfflineStart(): void {
    // Private windows may have no service workers. The app then needs its gateway in order to start.
    if ('serviceWorker' in navigator) navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
