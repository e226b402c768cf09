import { hasClass } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasKey } from '../phrases/constituent';
import { isAfternoon } from './is-afternoon';
import { sliceAfter, sliceBefore } from './nearby-words';
import { hasReading, isCountedMaterialWord, isStockUnitWord } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const HOUR = /^(?:[1-9]|1\d)$/;
/** A group that starts with a zero continues the number before it: "7 000". */
const COUNT = /^[1-9]\d*$/;
const CONTEXT_WORD_COUNT = 5;
/** With one of these, "o" introduces a difference: "o 7 200 tehál viac". */
const COMPARATIVE_KEYS = splitWords('viac viacej menej navyse naviac');

/** A verb of arrival delivers only in the neuter, because "prišli sme o 7 200 tehál" is a loss. */
function isDeliveryVerb(token: Token | undefined): boolean {
  return hasReading(
    token,
    ({ verb }) => hasClass(verb, 'deliver') || (hasClass(verb, 'arrive') && verb?.form === 'past.neuter'),
  );
}

/** Matches an hour in digits between a delivery verb and its quantity: the 7 of "doviezli o 7 200 tehál". */
export function matchDeliveryHour(tokens: Token[], index: number): TokenMatch | undefined {
  if (!hasKey(tokens[index - 1], 'o')) return undefined;

  const [hourToken, count, countedWord] = tokens.slice(index, index + 3);
  if (!hourToken || !HOUR.test(hourToken.text) || !COUNT.test(count?.text ?? '')) return undefined;
  if (!isStockUnitWord(countedWord) && !isCountedMaterialWord(countedWord)) return undefined;

  const wordsBefore = sliceBefore(tokens, index, CONTEXT_WORD_COUNT);
  const nearbyWords = [...wordsBefore, ...sliceAfter(tokens, index + 1, CONTEXT_WORD_COUNT)];
  const lastVerb = wordsBefore.findLast((word) => hasReading(word, ({ role }) => role === 'verb'));
  if (!isDeliveryVerb(lastVerb) || nearbyWords.some((word) => hasKey(word, ...COMPARATIVE_KEYS))) return undefined;

  const hour = Number(hourToken.text);
  const hourOfDay = isAfternoon(hour, tokens, index, index + 1) ? hour + 12 : hour;
  return { tokens: [createToken(`${hourOfDay}:00`, 'clockTime')], length: 1 };
}
