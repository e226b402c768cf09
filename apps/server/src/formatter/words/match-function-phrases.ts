import { isMaterial } from '../dictionary/reading';
import { hasKey, hasRole, isClitic } from '../phrases/constituent';
import { createToken, joinKeys, type Token, type TokenMatch } from './token';

/** Reorders "vyšlo to na 9 balíkov" to "vyšlo na to 9 balíkov", whose quantity is the subject. */
export function matchResultAmount(tokens: Token[], index: number): TokenMatch | undefined {
  if (tokens[index - 1]?.key !== 'vyslo' || joinKeys(tokens, index, index + 2) !== 'to na') return undefined;
  const hasStockUnit = tokens.slice(index + 2, index + 9).some(({ noun }) => noun?.unit);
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
  const boundary = tokens
    .slice(Math.max(index - 8, 0), index)
    .findLast((word) => hasRole(word, 'verb', 'comma', 'terminator'));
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
