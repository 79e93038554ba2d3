/** For a JSON call, the whole call; for a transfer, the time without progress. */
export const REQUEST_TIMEOUT_MS = 15_000;

const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];

/** How long to wait after this many failures, or null once the retries are used up. */
export function retryDelayMs(failures: number): number | null {
    return RETRY_DELAYS_MS[failures - 1] ?? null;
}
