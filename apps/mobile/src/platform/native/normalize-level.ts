/** Maps `value` from the range `minimum` to `maximum` onto 0 to 1, clamping values outside it. */
export function normalizeLevel(value: number, { minimum, maximum }: { minimum: number; maximum: number }): number {
  return Math.min(1, Math.max(0, (value - minimum) / (maximum - minimum)));
}
