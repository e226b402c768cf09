export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[ -]/).map((word) => word.length));
}
