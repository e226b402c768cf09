import { parseQuantity } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { LABELLED_WORD_KEYS } from '../lexicon/names';
import { hasKey, hasRole } from '../phrases/constituent';
import { MULTIPLICATION_KEYS } from './parse-multiplier';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const GROUPED_NUMBER = /^[1-9]\d{0,2} \d{3}(?:,\d+)?$/;
/** No number starts with a zero, so these groups are always one number: "12 000", "1 050". */
const INDIVISIBLE_GROUPS = /^\d{1,2} 0/;
/** The first of these groups is seldom a size: "tehly 1 250 kusov", "roxor 2 400 kg". */
const LOW_THOUSANDS = /^(?:1 \d{3}|[2-4] \d00)$/;

/** Returns whether a number after `token` can be its size or its label: "roxor 12", "hala 5", "CYKY 3 x 4". */
function canTakeLabel(token: Token | undefined): boolean {
  if (!token || hasRole(token, 'comma', 'terminator')) return false;
  const readings = listReadings(token.key);
  const isLabelledNoun = readings.some(({ noun }) => noun !== undefined && !('amount' in noun.standard.options));
  return readings.length === 0 || isLabelledNoun || hasKey(token, ...MULTIPLICATION_KEYS);
}

/** Returns whether the digit groups `text` are one number between the tokens `previous` and `next`. */
function isSingleNumber(text: string, previous: Token | undefined, next: Token | undefined): boolean {
  if (INDIVISIBLE_GROUPS.test(text)) return true;

  // The first group is a cross-section in "kábel 3 x 4 200 m", and a label in "byt 4 200 m".
  const endsSize = hasKey(previous, ...MULTIPLICATION_KEYS) && hasReading(next, ({ noun }) => noun?.unit === 'm');
  if (endsSize || hasKey(previous, ...LABELLED_WORD_KEYS)) return false;

  const countsNoun = hasReading(next, ({ role, slots = [] }) => role === 'noun' && slots.includes('gen.pl'));
  return LOW_THOUSANDS.test(text) || (countsNoun && !canTakeLabel(previous));
}

/** Joins the digit groups of a number: "doviezli 12 500 kg", unlike the size and quantity of "roxor 12 500 kg". */
export function matchGroupedNumber(tokens: Token[], index: number): TokenMatch | undefined {
  const [thousands, units] = [tokens[index], tokens[index + 1]];
  if (thousands?.role !== 'number' || !units) return undefined;

  const text = `${thousands.text} ${units.text}`;
  const value = GROUPED_NUMBER.test(text) ? parseQuantity(text) : null;
  if (value === null || !isSingleNumber(text, tokens[index - 1], tokens[index + 2])) return undefined;
  return { tokens: [{ ...createToken(text, 'number'), value }], length: 2 };
}
