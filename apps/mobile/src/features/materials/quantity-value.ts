import { isAmbiguousQuantity, type MaterialUnit, parseQuantity } from '@logbook/domain';

/** A quantity as typed; `parseQuantity` reads `qtyText`. */
export interface QuantityValue {
  qtyText: string;
  unit: MaterialUnit | null;
}

export type QuantityError = 'ambiguous' | 'invalid' | 'unitMissing';

/** Formats `qty` for an input. A decimal comma is unambiguous to `parseQuantity` in every language. */
export function formatQuantityInput(qty: number | null): string {
  return qty === null ? '' : String(qty).replace('.', ',');
}

export function findQuantityError({ qtyText, unit }: QuantityValue): QuantityError | undefined {
  if (isAmbiguousQuantity(qtyText)) return 'ambiguous';
  if (parseQuantity(qtyText) === null) return 'invalid';
  return unit === null ? 'unitMissing' : undefined;
}
