import { isFiniteVerb } from '../clauses/clause';
import { needsObject } from '../dictionary/verb-predicates';
import { getCountedSlot, isDirectCase, isPluralSlot } from '../morphology/grammar';
import type { Token } from '../words/token';
import { isDigits, isPersonCount } from '../words/token-predicates';
import { hasKey, hasRole, isClitic } from './constituent';
import { listCountedCases } from './resolve-cases';

/** Returns whether the number at `index` counts a pronoun before it: "dali sme ich tam 45", "bolo nás 9". */
function isCountingPronoun(tokens: Token[], index: number): boolean {
  const word = tokens
    .slice(Math.max(index - 4, 0), index)
    .findLast((token) => !hasRole(token, 'adverb', 'particle', 'approximator'));
  return isDigits(tokens[index]) && hasKey(word, 'ich', 'nas');
}

/** Returns whether the nominative after the number at `index` opens a clause: "použili sme 64 | spoje sme zalepili". */
function precedesClause(tokens: Token[], index: number): boolean {
  const [previous, count, noun, next] = [tokens[index - 1], ...tokens.slice(index, index + 3)];
  if (!isDigits(count) || !noun?.slots?.includes('nom.pl')) return false;

  // A high number would take the genitive, and a verb needs the number as its object.
  const takesGenitive = getCountedSlot(count?.value ?? 0, 'nom') === 'gen.pl';
  return takesGenitive
    ? isClitic(next)
    : isFiniteVerb(previous) && needsObject(previous.verb) && next?.role === 'auxiliary';
}

/** Returns whether the number at `index` counts the noun after it. */
export function isCounting(tokens: Token[], index: number): boolean {
  const count = tokens[index];
  const counted = tokens.slice(index + 1, index + 5).find(({ role }) => role !== 'adjective' && role !== 'code');
  if (!count || !counted?.noun || !counted.slots || (counted.key === 'pani' && count.value !== 1)) return false;
  if (['unit', 'measure'].includes(counted.noun.category)) return true;
  if (counted.noun.category === 'time' && !Number.isInteger(count.value)) return true;
  // Eastern speech counts with the nominative: "20 tabule".
  if ('piece' in counted.noun.spoken.options && counted.noun.category === 'part') return true;
  if (isPersonCount(count) && !['person', 'unknown'].includes(counted.noun.category)) return false;
  if (precedesClause(tokens, index)) return false;

  const isContainer =
    'portion' in counted.noun.standard.options ||
    'load' in counted.noun.standard.options ||
    counted.noun.standard.head === 'kontajner';
  const restatesPronoun =
    isContainer || (counted.slots.every(isPluralSlot) && ['person', 'time'].includes(counted.noun.category));
  if (isCountingPronoun(tokens, index) && !restatesPronoun) return false;
  return listCountedCases(count, counted.slots, ['nom', 'acc', 'gen', 'dat', 'loc', 'ins']).some(
    (grammaticalCase) =>
      isDirectCase(grammaticalCase) || !isDigits(count) || tokens[index - 1]?.cases?.includes(grammaticalCase),
  );
}
