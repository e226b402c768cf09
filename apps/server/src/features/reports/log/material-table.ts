import {
  calculateStock,
  formatQuantity,
  groupBy,
  listMaterialMoves,
  type LogEntry,
  type MaterialDirection,
  type MaterialMove,
  type MaterialUnit,
  normalizeText,
  omitDeletedEntries,
  type StockItem,
} from '@logbook/domain';
import type { Table } from '../pdf/table';
import { formatItemName, NO_VALUE } from '../report-texts';
import type { LogReportDay } from './load-log-report';

function formatMovedQuantity(qty: number, unit: MaterialUnit): string {
  return qty === 0 ? NO_VALUE : formatQuantity(qty, unit, 'sk');
}

function listMovedRows(moves: MaterialMove[], closingStock: StockItem[]): string[][] {
  return calculateStock(moves).map(({ key, name, unit, inQty, usedQty }) => {
    const closingItem = closingStock.find((item) => item.key === key);
    const remainder = closingItem ? formatQuantity(closingItem.remainingQty, closingItem.unit, 'sk') : NO_VALUE;
    return [formatItemName(name), formatMovedQuantity(inQty, unit), formatMovedQuantity(usedQty, unit), remainder];
  });
}

/** Lists the materials that `entries` name without a quantity, which therefore have no move. */
function listUnquantifiedRows(entries: LogEntry[]): string[][] {
  const materials = entries.flatMap((entry) => entry.materials).filter((material) => material.qty === null);
  return [...groupBy(materials, (material) => normalizeText(material.name)).values()].map((group) => {
    const formatCell = (direction: MaterialDirection): string =>
      group.some((material) => material.direction === direction) ? 'bez množstva' : NO_VALUE;
    return [formatItemName(group[0].name), formatCell('in'), formatCell('used'), NO_VALUE];
  });
}

function createStockTable(title: string, rows: string[][]): Table {
  return {
    title,
    columns: [
      { header: 'Názov', width: 120 },
      { header: 'Dodané', width: 66, align: 'right' },
      { header: 'Spotrebované', width: 75, align: 'right' },
      { header: 'Zostatok', width: 75, align: 'right' },
    ],
    rows,
  };
}

/** On a signed day the quantities are those of the signed revisions. The remainder always counts every current move. */
export function createMaterialTable({ entries, moves, closingStock, signatures }: LogReportDay): Table {
  const printedMoves = signatures.length > 0 ? entries.flatMap(listMaterialMoves) : moves;
  const rows = [...listMovedRows(printedMoves, closingStock), ...listUnquantifiedRows(omitDeletedEntries(entries))];
  return createStockTable('Materiál', rows);
}

/** Lists the manual moves of a signed day, which no signature covers. */
export function createManualMoveTable({ moves, closingStock, signatures }: LogReportDay): Table {
  const manualMoves = signatures.length > 0 ? moves.filter((move) => move.source === 'manual') : [];
  return createStockTable('Materiál zapísaný mimo denníka', listMovedRows(manualMoves, closingStock));
}
