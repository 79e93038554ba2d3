import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// A photo's date is the camera's wall clock. Read as UTC, it escapes the phone's zone and the hours that zone skips.
dayjs.extend(utc);

/** Formats a month (`2024-01`), a day or a `takenAt` as it is written, whatever its offset. */
export function formatWallClock(time: string, template: string): string {
    return dayjs.utc(time.slice(0, 'YYYY-MM-DDTHH:mm'.length)).format(template);
}

export function formatTakenAt(takenAt: string): string {
    return formatWallClock(takenAt, 'D MMM YYYY, HH:mm');
}

export function formatDay(day: string): string {
    return formatWallClock(day, 'dddd, D MMMM YYYY');
}

export function formatMonth(month: string): string {
    return formatWallClock(month, 'MMMM YYYY');
}

export function monthOf(day: string): string {
    return day.slice(0, 'YYYY-MM'.length);
}

export function yearOf(month: string): string {
    return month.slice(0, 'YYYY'.length);
}

function numbered(prefix: string, length: number): string[] {
    return Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`);
}

export function daysOfMonth(month: string): string[] {
    return numbered(month, dayjs.utc(month).daysInMonth());
}

export function monthsOfYear(year: string): string[] {
    return numbered(year, 12);
}
