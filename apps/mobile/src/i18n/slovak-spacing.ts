/** Slovak typography does not end a line with a one-letter word. In Barlow, the caron of ď fills one space. */
export function applySlovakSpacing(text: string): string {
  return text.replace(/(?<=(?:^|\s)[aikosuvz]) /gi, '\u00a0').replaceAll('ď ', 'ď\u00a0 ');
}

/** Prepares a log text for display. It also keeps a number with a short unit, as in `820 kg` and `2. NP`. */
export function applyLogTextSpacing(text: string): string {
  return applySlovakSpacing(text).replace(/(?<=\d\.?) (?=[^\s.,]{1,2}(?:[\s.,]|$))/g, '\u00a0');
}
