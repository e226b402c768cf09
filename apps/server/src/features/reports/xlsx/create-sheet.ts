import type { Row as CellRow, SheetOptions } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';
import { COLORS } from '../pdf/theme';
import type { SheetColumn } from './columns';

/** A table that starts at `HEADER_ROW_NUMBER`. `renderWorkbook` fills the rows above it. */
export interface ReportSheet extends SheetOptions<Buffer> {
  tableRows: CellRow[];
}

const HEADER_ROW_NUMBER = 4;

const HEADER_STYLE = {
  fontWeight: 'bold',
  backgroundColor: COLORS.accent,
  alignVertical: 'top',
  wrap: true,
  height: 32,
} as const;
const TOTAL_STYLE = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;

/** `SUBTOTAL` follows the sheet's filter. Each cell also stores its value, for viewers that do not calculate. */
function createTotalRow<Row>(columns: SheetColumn<Row>[], rows: Row[]): CellRow {
  return columns.map(({ calculateTotal }, columnIndex) => {
    if (!calculateTotal) return { ...TOTAL_STYLE, value: columnIndex === 0 ? 'Spolu' : '' };
    const firstAddress = getCellAddress(HEADER_ROW_NUMBER, columnIndex);
    const lastAddress = getCellAddress(HEADER_ROW_NUMBER + rows.length - 1, columnIndex);
    return { ...TOTAL_STYLE, ...calculateTotal(rows), formula: `SUBTOTAL(9,${firstAddress}:${lastAddress})` };
  });
}

/** Creates a filterable table with a frozen header, and a total row if one of `columns` has a total. */
export function createSheet<Row>(name: string, rows: Row[], columns: SheetColumn<NoInfer<Row>>[]): ReportSheet {
  const hasTotalRow = rows.length > 0 && columns.some((column) => column.calculateTotal);
  return {
    sheet: name,
    orientation: 'landscape',
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: HEADER_ROW_NUMBER,
    autoFilter: {
      from: { row: HEADER_ROW_NUMBER, column: 1 },
      to: { row: HEADER_ROW_NUMBER + rows.length, column: columns.length },
    },
    tableRows: [
      columns.map(({ header, align }) => ({ ...HEADER_STYLE, value: header, align })),
      ...rows.map((row) => columns.map((column) => column.createCell(row))),
      ...(hasTotalRow ? [createTotalRow(columns, rows)] : []),
    ],
  };
}
