import { parseQuantity } from '@logbook/domain';
import { listReadings } from '../dictionary/dictionary';
import { hasKey, hasRole } from '../phrases/constituent';
import { MULTIPLICATION_KEYS } from './parse-multiplier';
import { hasReading } from './possible-readings';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const GROUPED_NUMBER = /^[1-9]\d{0,2} \d{3}(?:,\d+)?$/;

/** Returns whether a number after `token` can be its size or its label: "roxor 12", "byt 5", "CYKY 3 x 4". */
function canTakeLabel(token: Token | undefined): boolean {
  if (!token || hasRole(token, 'comma', 'terminator')) return false;
  const readings = listReadings(token.key);
  const isLabelledNoun = readings.some(({ noun }) => noun !== undefined && !('amount' in noun.standard.options));
  return readings.length === 0 || isLabelledNoun || hasKey(token, ...MULTIPLICATION_KEYS);
}

/** Joins the digit groups of a quantity: "doviezli 12 500 kg", unlike the size and quantity of "roxor 12 500 kg". */
export function matchGroupedNumber(tokens: Token[], index: number): TokenMatch | undefined {
  const [thousands, units] = [tokens[index], tokens[index + 1]];
  if (thousands?.role !== 'number' || !units) return undefined;

  const text = `${thousands.text} ${units.text}`;
  const value = GROUPED_NUMBER.test(text) ? parseQuantity(text) : null;
  const countsNoun = hasReading(
    tokens[index + 2],
    ({ role, slots = [] }) => role === 'noun' && slots.includes('gen.pl'),
  );
  if (value === null || !countsNoun || canTakeLabel(tokens[index - 1])) return undefined;
  return { tokens: [{ ...createToken(text, 'number'), value }], length: 2 };
}
