import { PRODUCT_ADJECTIVES } from '../lexicon/adjectives';
import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import type { Token } from './token';

/** Matches "tra-ja", "štyr-ia", "piat-i" and "ôs-mi", but not the instrumental "piati-mi". */
const PERSON_NUMERAL = /^\D+(?:[ij]a|[^m]i|[ds]mi)$/;
const PARTICIPLE_SUFFIXES = splitWords('aný any ený eny utý uty');
/** "betón-ový", "keram-ický", "škárov-ací", "izola-čný", each also with a shortened ending. */
const KIND_SUFFIXES = splitWords('ový ský sky cký cky ací aci icí ici čný čny');

/** Returns the masculine nominative of the standard adjective, or an empty string for another part of speech. */
export function getAdjectiveLemma(token: Token | undefined): string {
  return token?.adjective?.[0] ?? '';
}

/** Returns whether `token` is a form of one of the adjectives `lemmas`. */
export function isFormOf(token: Token | undefined, ...lemmas: string[]): boolean {
  return lemmas.includes(getAdjectiveLemma(token));
}

/** Returns whether `count` is a numeral that only counts persons: "traja", "piati". */
export function isPersonCount(count: Token | undefined): boolean {
  return count?.role === 'number' && PERSON_NUMERAL.test(count.text);
}

/** Returns whether `count` is written in digits, unlike "traja", "dvoch" or "pár". */
export function isDigits(count: Token | undefined): boolean {
  return /\d/.test(count?.text ?? '');
}

/** Returns whether `token` is a passive participle or "hotový". */
export function isResultAdjective(token: Token): boolean {
  const lemma = getAdjectiveLemma(token);
  if (lemma === '' || PRODUCT_ADJECTIVES.has(lemma)) return false;
  return token.sourceVerbClass !== undefined || hasSuffix(lemma, PARTICIPLE_SUFFIXES) || lemma.endsWith('hotový');
}

/** Returns whether the adjective names a kind, unlike a state or an amount: "medený", not "mokrý" or "celý". */
export function isKindAdjective(token: Token): boolean {
  const lemma = getAdjectiveLemma(token);
  const isState = lemma === 'nový' || lemma.endsWith('hotový');
  return PRODUCT_ADJECTIVES.has(lemma) || (hasSuffix(lemma, KIND_SUFFIXES) && !isState);
}
