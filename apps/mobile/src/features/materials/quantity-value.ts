import { isAmbiguousQuantity, type Language, type MaterialUnit, parseQuantity } from '@logbook/domain';

/** A quantity as typed. `qtyText` uses Slovak separators in every language; `parseQuantity` reads it. */
export interface QuantityValue {
  qtyText: string;
  unit: MaterialUnit | null;
}

export type QuantityError = 'ambiguous' | 'invalid' | 'unitMissing';

/** Formats `qty` as a `qtyText`. */
export function formatQuantityInput(qty: number | null): string {
  return qty === null ? '' : String(qty).replace('.', ',');
}

/** Converts between `qtyText` and an input's text, in either direction. English swaps the comma and the dot. */
export function convertSeparators(text: string, language: Language): string {
  return language === 'en' ? text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.')) : text;
}

export function findQuantityError({ qtyText, unit }: QuantityValue): QuantityError | undefined {
  if (isAmbiguousQuantity(qtyText)) return 'ambiguous';
  if (parseQuantity(qtyText) === null) return 'invalid';
  return unit === null ? 'unitMissing' : undefined;
}
