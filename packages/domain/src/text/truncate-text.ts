/** Cuts `text` between code points, so that no emoji is split, and appends an ellipsis. */
export function truncateText(text: string, maxCodePointCount: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxCodePointCount ? text : `${codePoints.slice(0, maxCodePointCount).join('')}…`;
}
