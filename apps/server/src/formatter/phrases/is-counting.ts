import { isFiniteVerb } from '../clauses/clause';
import { hasNounCategory, isPieceNoun } from '../dictionary/noun-predicates';
import type { Noun } from '../dictionary/reading';
import { needsObject } from '../dictionary/verb-predicates';
import { CASES, getCountedSlot, type GrammaticalCase, isPluralSlot, type Slot } from '../morphology/grammar';
import { sliceAfter, sliceBefore } from '../words/nearby-words';
import type { Token } from '../words/token';
import { isDigits, isPersonCount } from '../words/token-predicates';
import { hasKey, hasRole, isClitic } from './constituent';
import { listCountedCases } from './resolve-cases';

/** How many words on each side of a number are searched for what it counts. */
const MAX_DISTANCE = 4;

/** Returns whether the number at `index` counts a pronoun before it: "dali sme ich tam 45", "bolo nás 9". */
function isCountingPronoun(tokens: Token[], index: number): boolean {
  const word = sliceBefore(tokens, index, MAX_DISTANCE).findLast(
    (token) => !hasRole(token, 'adverb', 'particle', 'approximator'),
  );
  return isDigits(tokens[index]) && hasKey(word, 'ich', 'nas');
}

/** Returns whether the nominative after the number at `index` opens a clause: "použili sme 64 | spoje sme zalepili". */
function precedesClause(tokens: Token[], index: number): boolean {
  const [previous, count, noun, next] = [tokens[index - 1], ...tokens.slice(index, index + 3)];
  if (!isDigits(count) || !noun?.slots?.includes('nom.pl')) return false;

  // A high number would take the genitive, and a verb needs the number as its object.
  if (getCountedSlot(count?.value ?? 0, 'nom') === 'gen.pl') return isClitic(next);
  return isFiniteVerb(previous) && needsObject(previous.verb) && next?.role === 'auxiliary';
}

/** Returns whether a number counts `noun` although a pronoun precedes it: "odviezli sme ich 3 kontajnery". */
function canFollowCountedPronoun(noun: Noun, slots: Slot[]): boolean {
  const { options, head } = noun.standard;
  const isContainer = 'portion' in options || 'load' in options || head === 'kontajner';
  return isContainer || (hasNounCategory(noun, 'person', 'time') && slots.every(isPluralSlot));
}

/** Returns whether the number at `index` counts the noun after it. */
export function isCounting(tokens: Token[], index: number): boolean {
  const count = tokens[index];
  const { key, noun, slots } =
    sliceAfter(tokens, index, MAX_DISTANCE).find((token) => !hasRole(token, 'adjective', 'code')) ?? {};
  if (!count || !noun || !slots) return false;
  // Without diacritics, the title "pani" is spelled like the plural "páni".
  if (key === 'pani' && count.value !== 1) return false;

  if (hasNounCategory(noun, 'unit', 'measure')) return true;
  if (noun.category === 'time' && !Number.isInteger(count.value)) return true;
  // Eastern speech counts with the nominative: "20 tabule".
  if (isPieceNoun(noun)) return true;

  if (isPersonCount(count) && !hasNounCategory(noun, 'person', 'unknown')) return false;
  if (precedesClause(tokens, index)) return false;
  if (isCountingPronoun(tokens, index) && !canFollowCountedPronoun(noun, slots)) return false;

  // Digits do not show their case, so only a preposition can make it oblique.
  const governedCases = tokens[index - 1]?.cases ?? [];
  const cases: GrammaticalCase[] = isDigits(count) ? ['nom', 'acc', ...governedCases] : [...CASES];
  return listCountedCases(count, slots, cases).length > 0;
}
