import { SLOVAK_UNIT_WORDS } from '@logbook/domain';

const SPACE_BEFORE_UNIT_WORD_PATTERN = new RegExp(`(?<=\\d) (?=${SLOVAK_UNIT_WORDS.join('|')})`, 'g');

/** Slovak typography does not end a line with a one-letter word. In Barlow, the caron of ď fills one space. */
export function applySlovakSpacing(text: string): string {
  return text.replace(/(?<=(?:^|\s)[aikosuvz]) /gi, '\u00a0').replaceAll('ď ', 'ď\u00a0 ');
}

/** Prepares a user's text for display. It also keeps `820 kg`, `8 paliet`, `2. NP` and `č. 4` on one line. */
export function applyDisplaySpacing(text: string): string {
  return applySlovakSpacing(text)
    .replace(/(?<=\d\.?) (?![aikosuvz]\s)(?=[^\s.,]{1,2}(?:[\s.,]|$))/g, '\u00a0')
    .replace(SPACE_BEFORE_UNIT_WORD_PATTERN, '\u00a0')
    .replace(/(?<=č\.) (?=\d)/g, '\u00a0');
}
