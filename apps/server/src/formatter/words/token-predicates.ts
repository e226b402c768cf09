import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';
import type { Token } from './token';

/** Returns whether `count` is a numeral that only counts persons: "traja", "piati". */
export function isPersonCount(count: Token | undefined): boolean {
  return count?.role === 'number' && /^\D+(?:[ij]a|[^m]i|[ds]mi)$/.test(count.text);
}

/** Returns whether `count` is written in digits, unlike "traja", "dvoch" or "pár". */
export function isDigits(count: Token | undefined): boolean {
  return /\d/.test(count?.text ?? '');
}

/** Returns whether `token` is a passive participle or "hotový". */
export function isResultAdjective({ adjective: [lemma = ''] = [], sourceVerbClass }: Token): boolean {
  if (lemma === '' || PRODUCT_ADJECTIVES.has(lemma)) return false;
  return sourceVerbClass !== undefined || /(?:an|en|ut|hotov)[ýy]$/.test(lemma);
}

/** Returns whether the adjective names a kind, unlike a state or an amount: "medený", not "mokrý" or "celý". */
export function isKindAdjective({ adjective: [lemma = ''] = [] }: Token): boolean {
  return PRODUCT_ADJECTIVES.has(lemma) || /(?:(?<!hot|^n)ový|[sc]k[ýy]|[ai]c[íi]|čn[ýy])$/.test(lemma);
}
