import { dayOf, type Photo, type PhotoDay, type PhotoOrder } from '@nfa/common';
import type { Endpoint } from '../api/client';
import { daysOfMonth, monthOf } from './calendar';

const BATCH_SIZE = 100;

export interface DayGroup extends PhotoDay {
    /** How many photos come before this day's first, in the whole timeline and in its month. */
    start: number;
    startInMonth: number;
}

/** Where one photo of the timeline can be fetched. */
export interface PhotoSlot {
    day: string;
    indexInDay: number;
    batch: Endpoint;
    indexInBatch: number;
}

/** A cached batch may be older than the counts, so this goes by the photo's day and never shows it under another. */
export function photoIn(batch: readonly Photo[], { day, indexInDay, indexInBatch }: PhotoSlot): Photo | undefined {
    const isOfDay = (photo: Photo): boolean => dayOf(photo.takenAt) === day;
    return batch.filter(isOfDay)[Math.min(indexInDay, indexInBatch)];
}

/** The last item of a sorted list whose position is at or before `position`, or else the first. */
export function itemAtOrBefore<Item>(
    items: readonly Item[],
    position: number,
    positionOf: (item: Item) => number,
): Item | undefined {
    let [low, high] = [0, items.length - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (positionOf(items[middle] as Item) <= position) low = middle;
        else high = middle - 1;
    }
    return items[low];
}

/** Numbers every photo of a device from the counts of its days alone, so that any one can be fetched by itself. */
export class Timeline {
    readonly groups: readonly DayGroup[];
    readonly total: number;
    readonly order: PhotoOrder;
    readonly #deviceId: string;
    readonly #months = new Map<string, DayGroup[]>();

    constructor(deviceId: string, days: readonly PhotoDay[], order: PhotoOrder) {
        this.#deviceId = deviceId;
        this.order = order;
        const direction = order === 'oldest' ? 1 : -1;
        let total = 0;
        this.groups = [...days]
            .sort((one, other) => (one.day < other.day ? -direction : direction))
            .map(({ day, count }) => {
                const month = this.#months.get(monthOf(day)) ?? [];
                const group = { day, count, start: total, startInMonth: total - (month[0]?.start ?? total) };
                month.push(group);
                this.#months.set(monthOf(day), month);
                total += count;
                return group;
            });
        this.total = total;
    }

    /** The months that have photos, oldest first. */
    get months(): string[] {
        return [...this.#months.keys()].sort();
    }

    groupsIn(month: string): readonly DayGroup[] {
        return this.#months.get(month) ?? [];
    }

    /** That day's group or, where it has no photos, the one that follows it; failing that, the last. */
    groupNear(day: string): DayGroup | undefined {
        const isReached = (group: DayGroup): boolean => (this.order === 'oldest' ? group.day >= day : group.day <= day);
        return this.groups.find(isReached) ?? this.groups.at(-1);
    }

    /** Batches count from the edge of their month, so new photos leave the cached batches of other months right. */
    slotAt(index: number): PhotoSlot | undefined {
        const group = itemAtOrBefore(this.groups, index, ({ start }) => start);
        if (!group || index < 0 || index >= this.total) return undefined;
        const indexInDay = index - group.start;
        const indexInMonth = group.startInMonth + indexInDay;
        const indexInBatch = indexInMonth % BATCH_SIZE;
        const from = daysOfMonth(monthOf(group.day)).at(this.order === 'oldest' ? 0 : -1);
        const params = { order: this.order, from, skip: indexInMonth - indexInBatch, limit: BATCH_SIZE };
        return {
            day: group.day,
            indexInDay,
            indexInBatch,
            batch: { deviceId: this.#deviceId, route: '/photos', params },
        };
    }
}
