import { groupBy } from '../collections/group-by';
import { normalizeText } from '../text/search';
import type { MaterialMove } from './material-move';
import { roundQuantity } from './quantity';
import type { MaterialUnit } from './unit';

export type StockMove = Pick<MaterialMove, 'name' | 'unit' | 'qty' | 'direction'>;

export interface StockItem {
  key: string;
  name: string;
  unit: MaterialUnit;
  inQty: number;
  usedQty: number;
  remainingQty: number;
}

export const KILOGRAMS_PER_TONNE = 1000;

/** Returns the key that groups moves: the name without case, diacritics and extra spaces, and the unit, with t as kg. */
export function getStockKey({ name, unit }: Pick<StockMove, 'name' | 'unit'>): string {
  return `${normalizeText(name)}|${unit === 't' ? 'kg' : unit}`;
}

function createStockItem(key: string, moves: [StockMove, ...StockMove[]]): StockItem {
  // A group that mixes kg and t is totalled in kg, which keeps three decimals exact.
  const unit = moves.some((move) => move.unit === 'kg') ? 'kg' : moves[0].unit;
  const totals = { in: 0, used: 0 };
  for (const move of moves) {
    const qty = move.unit === unit ? move.qty : move.qty * KILOGRAMS_PER_TONNE;
    totals[move.direction] = roundQuantity(totals[move.direction] + qty);
  }
  const remainingQty = roundQuantity(totals.in - totals.used);
  return { key, name: moves[0].name, unit, inQty: totals.in, usedQty: totals.used, remainingQty };
}

/** Totals `moves` per stock key. An item takes the spelling of its first move. */
export function calculateStock(moves: readonly StockMove[]): StockItem[] {
  return [...groupBy(moves, getStockKey)].map(([key, group]) => createStockItem(key, group));
}
