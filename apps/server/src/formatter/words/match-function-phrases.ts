import { isMaterial } from '../dictionary/noun-predicates';
import { hasKey, hasRole, isClitic, opensPredicate } from '../phrases/constituent';
import { joinKeys, sliceAfter, sliceBefore } from './nearby-words';
import type { TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

/** How many words on each side of a function word are searched for the rest of its clause. */
const LOOKBEHIND_COUNT = 8;
const LOOKAHEAD_COUNT = 7;

/** Reorders "vyšlo to na 9 balíkov" to "vyšlo na to 9 balíkov", whose quantity is the subject. */
export function matchResultAmount(tokens: Token[], index: number): TokenMatch | undefined {
  if (tokens[index - 1]?.key !== 'vyslo' || joinKeys(tokens, index, index + 2) !== 'to na') return undefined;
  const hasStockUnit = sliceAfter(tokens, index + 1, LOOKAHEAD_COUNT).some(({ noun }) => noun?.unit);
  return hasStockUnit ? { tokens: tokens.slice(index, index + 2).reverse(), length: 2 } : undefined;
}

/** Joins a particle to its conjunction, so that the comma precedes both: "až keď". */
export function matchLimitedCondition(tokens: Token[], index: number): TokenMatch | undefined {
  const [particle, conjunction] = [tokens[index], tokens[index + 1]];
  if (!hasKey(particle, 'az', 'len', 'iba', 'ani') || !hasKey(conjunction, 'ked', 'ak', 'kym', 'aby')) return undefined;
  return { tokens: [createToken(`${particle?.text} ${conjunction?.text}`, 'subordinator')], length: 2 };
}

/** Reads "preto" after the first phrase of a clause as an adverb, which takes no comma: "podlahu preto necháme". */
export function matchInnerConsequence(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  if (token?.key !== 'preto' || !hasRole(tokens[index - 1], 'noun', 'timeAdverb', 'pronoun')) return undefined;
  const boundary = sliceBefore(tokens, index, LOOKBEHIND_COUNT).findLast((word) =>
    hasRole(word, 'verb', 'comma', 'terminator'),
  );
  return boundary?.role === 'verb' || isClitic(tokens[index + 1])
    ? undefined
    : { tokens: [{ ...token, role: 'adverb' }], length: 1 };
}

/** Removes the preposition of "strmene z osmičky", in which the size is that of the material before it. */
export function matchSizePreposition(tokens: Token[], index: number): TokenMatch | undefined {
  if (!hasKey(tokens[index], 'z', 'zo') || tokens[index + 1]?.role !== 'size') return undefined;
  return isMaterial(tokens[index - 1]?.noun) && !isMaterial(tokens[index + 2]?.noun)
    ? { tokens: [], length: 1 }
    : undefined;
}

/** Reads "tak" as an adverb when no clause follows it, or when it completes "chcieť": "chcel to tak investor". */
export function matchMannerAdverb(tokens: Token[], index: number): TokenMatch | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.key !== 'tak' || !hasRole(next, 'noun', 'name', 'particle') || next?.noun?.unit) return undefined;

  const verb = (hasKey(previous, 'to') ? tokens[index - 2] : previous)?.verb;
  const isManner = verb?.spokenInfinitive === 'chcieť' && !verb.isNegated;
  const endsSentence = verb !== undefined && !sliceAfter(tokens, index, LOOKAHEAD_COUNT).some(opensPredicate);
  return isManner || endsSentence ? { tokens: [createToken('takto', 'adverb')], length: 1 } : undefined;
}
