import { toCol } from '@borgar/fx';
import { convertBinary } from '@borgar/xlsx-convert';
import { format, isDateFormat } from 'numfmt';
import type { OfficeContentNode } from 'officeparser';

const DAYS_FROM_1900_TO_1904 = 1462;

/** officeparser gives a workbook's numbers as stored, where a date is a count of days and 5 % is 0.05. */
export async function applyNumberFormats(sheets: OfficeContentNode[], workbookBytes: Buffer): Promise<void> {
    const workbook = await convertBinary(workbookBytes, 'workbook.xlsx');
    const dateShift = workbook.calculationProperties?.epoch === 1904 ? DAYS_FROM_1900_TO_1904 : 0;

    for (const sheet of sheets.filter((node) => node.type === 'sheet')) {
        const stored = workbook.sheets.find(({ name }) => name === sheet.metadata?.sheetName)?.cells;
        for (const cell of sheet.children?.flatMap((row) => row.children ?? []) ?? []) {
            if (cell.type !== 'cell' || !cell.metadata) continue;
            const { v: value, s: style = 0 } = stored?.[`${toCol(cell.metadata.col)}${cell.metadata.row + 1}`] ?? {};
            const [run] = cell.children ?? [];
            if (typeof value !== 'number' || !run) continue;
            const pattern = workbook.styles?.[style]?.numberFormat ?? 'General';
            run.text = format(pattern, value + (isDateFormat(pattern) ? dateShift : 0), { throws: false });
        }
    }
}
