const DOT_SEPARATOR = '\u00a0· ';

/**
 * A text longer than `maxLineLength` breaks after its longest leading detail, so that no dot ends a line.
 * If that first line would wrap too, commas join the details, because a line limit could hide the second line.
 */
export function joinWithDots(details: string[], maxLineLength: number): string {
  const line = details.join(DOT_SEPARATOR);
  if (line.length <= maxLineLength || details.length < 2) return line;

  const leadingLengths = details.slice(0, -1).map((detail) => detail.length);
  const breakIndex = leadingLengths.indexOf(Math.max(...leadingLengths)) + 1;
  const firstLine = details.slice(0, breakIndex).join(DOT_SEPARATOR);
  if (firstLine.length > maxLineLength) return details.join(', ');
  return `${firstLine}\n${details.slice(breakIndex).join(DOT_SEPARATOR)}`;
}
