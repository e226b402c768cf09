/** Slovak typography does not end a line with a one-letter word. In Barlow, the caron of ď fills one space. */
export function applySlovakSpacing(text: string): string {
  return text.replace(/(?<=(?:^|\s)[aikosuvz]) /gi, '\u00a0').replaceAll('ď ', 'ď\u00a0 ');
}

/** Prepares a user's text for display. It also keeps `820 kg`, `2. NP` and `č. 4` on one line. */
export function applyDisplaySpacing(text: string): string {
  return applySlovakSpacing(text)
    .replace(/(?<=\d\.?) (?![aikosuvz]\s)(?=[^\s.,]{1,2}(?:[\s.,]|$))/g, '\u00a0')
    .replace(/(?<=č\.) (?=\d)/g, '\u00a0');
}
