import * as fc from 'fast-check';
import { daysOfMonth, formatTakenAt } from '@/lib/services/photos/calendar';
import { GridLayout } from '@/lib/services/photos/gridLayout';
import { photoIn, Timeline } from '@/lib/services/photos/timeline';

const anyDay = fc.nat(120).map((days) => new Date(Date.UTC(2023, 11, 1 + days)).toISOString().slice(0, 10));
const anyDays = fc.uniqueArray(fc.record({ day: anyDay, count: fc.integer({ min: 1, max: 230 }) }), {
    selector: ({ day }) => day,
    minLength: 1,
    maxLength: 6,
});
const anyOrder = fc.constantFrom('newest', 'oldest');
const metrics = (columns: number) => ({ columns, headingHeight: 48, rowHeight: 131 });

test('every slot leads to the photo that the device has in that place', () =>
    fc.assert(
        fc.asyncProperty(anyDays, anyOrder, async (days, order) => {
            const photos = days
                .toSorted((one, other) => one.day.localeCompare(other.day))
                .flatMap(({ day, count }) =>
                    Array.from({ length: count }, () => ({ takenAt: `${day}T23:30:00-08:00` })),
                );
            if (order === 'newest') photos.reverse();
            const answer = ({ from, skip, limit }) => {
                const first = photos.findIndex(({ takenAt }) =>
                    order === 'newest' ? takenAt.slice(0, 10) <= from : takenAt >= from,
                );
                return photos.slice(first + skip, first + skip + limit);
            };

            const timeline = new Timeline('device', days, order);
            const misplaced = photos.findIndex((photo, index) => {
                const slot = timeline.slotAt(index);
                return photoIn(answer(slot.batch.params), slot) !== photo;
            });
            expect(misplaced).toBe(-1);
            expect([timeline.slotAt(-1), timeline.slotAt(photos.length)]).toEqual([undefined, undefined]);
        }),
    ));

test('a day stays in view when the columns change and newer photos arrive', () =>
    fc.assert(
        fc.asyncProperty(anyDays, fc.nat(), fc.integer({ min: 3, max: 12 }), async (days, scroll, columns) => {
            const before = new GridLayout(new Timeline('device', days, 'newest'), metrics(3));
            const after = new GridLayout(
                new Timeline('device', [...days, { day: '2030-01-01', count: 7 }], 'newest'),
                metrics(columns),
            );
            const offset = 1 + (scroll % (before.height - 1));
            const { day } = before.rowAt(offset).group;
            expect(after.rowAt(after.carryOver(before, offset)).group.day).toBe(day);
            expect(after.rowAt(after.offsetOf(day))).toMatchObject({ group: { day }, indexInDay: null });
            expect(after.carryOver(before, 0)).toBe(0);
        }),
    ));

test('an outdated batch never puts a photo under another day', () => {
    const slot = new Timeline('device', [{ day: '2024-01-13', count: 1 }], 'newest').slotAt(0);
    expect(photoIn([{ takenAt: '2024-01-12T10:00:00' }], slot)).toBeUndefined();
});

test.each(['-08:00', '+14:00', 'Z', ''])(
    'B7: a time with the offset "%s" is shown as the camera wrote it',
    (offset) => {
        expect(formatTakenAt(`2024-01-12T19:01:14${offset}`)).toBe('12 Jan 2024, 19:01');
    },
);

test('the calendar knows leap years', () => {
    expect([daysOfMonth('2024-02').at(-1), daysOfMonth('2023-02').at(-1)]).toEqual(['2024-02-29', '2023-02-28']);
});
