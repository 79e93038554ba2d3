import { z } from 'zod';

/** The time that the camera showed, and its zone's offset if it recorded one. It stays in that zone. */
export const takenAtSchema = z
    .string()
    .trim()
    .toUpperCase()
    // Also the spellings of EXIF and SQL: 2024:01:12 19:01:14-0800.
    .overwrite((time) =>
        time.replace(/^(\d{4})[:-](\d\d)[:-](\d\d)[ T]/, '$1-$2-$3T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2'),
    )
    .pipe(z.iso.datetime({ offset: true, local: true, error: 'takenAt must look like 2024-01-12T19:01:14-08:00' }));

export const daySchema = z.iso.date('A day must look like 2024-01-12');

export function dayOf(takenAt: string): string {
    return takenAt.slice(0, 10);
}

/** An instant as the wall clock at an offset from UTC: by default, the one that this machine's zone had then. */
export function takenAtOf(instant: Date, offsetMinutes = -Math.round(instant.getTimezoneOffset())): string {
    const wallClock = new Date(instant.getTime() + offsetMinutes * 60_000).toISOString().slice(0, 19);
    const offset = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
    return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}
