import { formatCount } from '@/lib/format';

export const NOT_REPORTED = 'Not reported';

/** The two largest units: `12 days, 3 hours` or `3 hours, 5 minutes`. */
export function formatUptime(seconds: number): string {
    const days = formatCount(Math.floor(seconds / 86_400), 'day');
    const hours = formatCount(Math.floor(seconds / 3600) % 24, 'hour');
    const minutes = formatCount(Math.floor(seconds / 60) % 60, 'minute');
    if (seconds >= 86_400) return `${days}, ${hours}`;
    return seconds >= 3600 ? `${hours}, ${minutes}` : minutes;
}
