import {
  calculateStock,
  type DetectedMaterial,
  getStockKey,
  normalizeText,
  type StockItem,
  type StockMove,
} from '@logbook/domain';

/** What follows a preposition names a purpose: "farba na betón" is not a kind of "betón". */
const PURPOSE_PATTERN = / (na|do|pre|pod|proti|z|zo|s|so) .*/;

function isVariantOf(variantName: string, baseName: string): boolean {
  const variant = normalizeText(variantName);
  const base = normalizeText(baseName);
  return variant.startsWith(`${base} `) || ` ${variant.replace(PURPOSE_PATTERN, '')} `.includes(` ${base} `);
}

/**
 * Returns the names of the stock rows that a material can mean: its own row when one exists, and otherwise the rows
 * with a compatible unit that differ from it only by a qualifier, such as "Betón C25/30" and "betón".
 */
export function listMatchingStockNames(
  { name, unit }: Pick<DetectedMaterial, 'name' | 'unit'>,
  stock: StockItem[],
): string[] {
  if (unit === null) return [];

  const compatibleItems = stock.filter((item) => item.key === getStockKey({ name: item.name, unit }));
  const ownItem = compatibleItems.find((item) => item.key === getStockKey({ name, unit }));
  if (ownItem) return [ownItem.name];
  return compatibleItems
    .map((item) => item.name)
    .filter((stockName) => isVariantOf(stockName, name) || isVariantOf(name, stockName));
}

/** Returns the stock as it will be after `moves`. */
export function calculateStockAfter(stock: StockItem[], moves: StockMove[]): StockItem[] {
  const openingMoves = stock.map(({ name, unit, remainingQty }): StockMove => ({
    name,
    unit,
    qty: remainingQty,
    direction: 'in',
  }));
  return calculateStock([...openingMoves, ...moves]);
}
