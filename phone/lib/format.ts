import dayjs from 'dayjs';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** In powers of 1000, as phones and disk makers count. */
export function formatSize(bytes: number): string {
    let value = bytes;
    let unit = 0;
    for (; value >= 999.5 && unit < SIZE_UNITS.length - 1; unit++) value /= 1000;
    return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${SIZE_UNITS[unit]}`;
}

export function formatDate(time: string): string {
    return dayjs(time).format('D MMM YYYY');
}

export function formatDateTime(time: string): string {
    return dayjs(time).format('D MMM YYYY, HH:mm');
}

/** `3:07` or `1:03:07`. */
export function formatDuration(seconds: number): string {
    const whole = Math.max(0, Math.floor(seconds));
    const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
    const padded = (part: number): string => String(part).padStart(2, '0');
    return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

export function formatNumber(value: number): string {
    return value.toLocaleString('en-US');
}

/** `1 photo`, `1,204 photos`. */
export function formatCount(count: number, noun: string): string {
    return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** The muted line under a name. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' • ');
}
