export const USAGE_WARNING_PERCENT = 90;

/** Rounded to one decimal. */
export function usagePercent(usedBytes: number, totalBytes: number): number {
    return totalBytes > 0 ? Math.round((usedBytes * 1000) / totalBytes) / 10 : 0;
}
