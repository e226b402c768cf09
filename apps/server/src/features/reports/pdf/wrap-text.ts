type MeasureWidth = (text: string) => number;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;

/** Returns the pieces between which a line may break: words, or the characters of a word that exceeds `maxWidth`. */
function splitIntoPieces(paragraph: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  // Slovak typography keeps a one-letter word on the line of the next word.
  const wordsWithTrailingSpace = paragraph.match(/(?:\p{Letter} )?[^ ]+ ?/gu) ?? [];
  return wordsWithTrailingSpace.flatMap((word) => (measureWidth(word.trimEnd()) > maxWidth ? Array.from(word) : word));
}

function wrapParagraph(paragraph: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  if (measureWidth(paragraph) <= maxWidth) return [paragraph];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of splitIntoPieces(paragraph, maxWidth, measureWidth)) {
    if (line !== '' && lineWidth + measureWidth(piece.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += measureWidth(piece);
  }
  return [...lines, line.trimEnd()];
}

/**
 * Splits `text` into lines of at most `maxWidth`, with other control characters than line breaks as spaces. It replaces
 * the wrapping of pdfkit, whose time and memory are quadratic in the length of a word.
 */
export function wrapText(text: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(/[\p{Control} ]+/gu, ' ').trim(), maxWidth, measureWidth));
}
