export const MAX_QUANTITY = 999_999_999;

/** Each pattern captures the integer digits with their group separators, then the decimal digits. */
const QUANTITY_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 2,5 and 2.5
  /^([1-9]\d{0,2}(?:\s+\d{3})+)(?:[.,](\d+))?$/, // 1 250,5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.250,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/, // 1,250.5
];

/** Returns whether the only dot in `text` can be a decimal point or a thousands separator, as in `1.250`. */
export function isAmbiguousQuantity(text: string): boolean {
  return /^[1-9]\d{0,2}\.\d{3}$/.test(text.trim());
}

export function roundQuantity(qty: number): number {
  return Math.round(qty * 1000) / 1000;
}

/** Returns the positive number in `text`, rounded to three decimals, or `null` when it is invalid or ambiguous. */
export function parseQuantity(text: string): number | null {
  if (isAmbiguousQuantity(text)) return null;

  const match = QUANTITY_PATTERNS.map((pattern) => pattern.exec(text.trim())).find((result) => result !== null);
  if (!match) return null;

  const [, integerDigits = '', decimalDigits = ''] = match;
  const qty = roundQuantity(Number(`0${integerDigits.replace(/\D/g, '')}.${decimalDigits}`));
  return qty > 0 && qty <= MAX_QUANTITY ? qty : null;
}
