import { itemAtOrBefore, type DayGroup, type Timeline } from './timeline';

export interface GridMetrics {
    columns: number;
    headingHeight: number;
    rowHeight: number;
}

/** A day's heading, or one row of its photos. */
export interface GridRow {
    group: DayGroup;
    /** Of the row's first photo; null for the heading. */
    indexInDay: number | null;
    offset: number;
    length: number;
}

/** The exact place of every row of the photo grid, known before any photo is. */
export class GridLayout {
    readonly rows: GridRow[] = [];
    readonly height: number;
    readonly #timeline: Timeline;
    readonly #metrics: GridMetrics;
    readonly #dayOffsets = new Map<DayGroup | undefined, number>();

    constructor(timeline: Timeline, metrics: GridMetrics) {
        this.#timeline = timeline;
        this.#metrics = metrics;
        let offset = 0;
        for (const group of timeline.groups) {
            this.#dayOffsets.set(group, offset);
            this.rows.push({ group, indexInDay: null, offset, length: metrics.headingHeight });
            offset += metrics.headingHeight;
            for (let indexInDay = 0; indexInDay < group.count; indexInDay += metrics.columns) {
                this.rows.push({ group, indexInDay, offset, length: metrics.rowHeight });
                offset += metrics.rowHeight;
            }
        }
        this.height = offset;
    }

    offsetOf(day: string): number {
        return this.#dayOffsets.get(this.#timeline.groupNear(day)) ?? 0;
    }

    rowAt(offset: number): GridRow | undefined {
        return itemAtOrBefore(this.rows, offset, (row) => row.offset);
    }

    /** Where the photos at `offset` of an earlier layout are now, after new ones came or the screen was turned. */
    carryOver(earlier: GridLayout, offset: number): number {
        const row = earlier.rowAt(offset);
        if (!row || offset <= 0) return offset;
        const { columns, headingHeight, rowHeight } = this.#metrics;
        const withinDay =
            row.indexInDay === null ? 0 : headingHeight + Math.floor(row.indexInDay / columns) * rowHeight;
        return this.offsetOf(row.group.day) + withinDay + offset - row.offset;
    }
}
