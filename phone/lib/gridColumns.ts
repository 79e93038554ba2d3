const COLUMN_WIDTH = 120;
const FEWEST_COLUMNS = 3;

export function gridColumns(width: number): number {
    return Math.max(FEWEST_COLUMNS, Math.floor(width / COLUMN_WIDTH));
}
