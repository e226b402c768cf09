import { formatQuantity, type Language, type StockMove } from '@logbook/domain';

/** Formats a delivery as `+3 m³` and a usage as `−3 m³`. */
export function formatMoveQuantity({ qty, unit, direction }: StockMove, language: Language): string {
  return (direction === 'in' ? '+' : '−') + formatQuantity(qty, unit, language);
}
