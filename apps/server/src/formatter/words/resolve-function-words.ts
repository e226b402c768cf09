import { isConjunction, isInfinitive } from '../clauses/clause';
import { listReadings } from '../dictionary/dictionary';
import { isMaterial } from '../dictionary/reading';
import { hasKey, hasRole, isClitic } from '../phrases/noun-phrase';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { createToken, isDigits, joinKeys, replaceMatches, type Token, type TokenMatch } from './token';

const COLLOQUIAL_APPROXIMATOR = /^(?:tak|takych|take|nejakych|nejake|dajakych|dakych|okolo|asi|cca|zhruba)$/;
const ADVERBIAL_PREPOSITION = /^(?:vedla|okolo|blizko|mimo|oproti|uprostred)$/;
const APPROXIMATELY = createToken('približne', 'approximator');

function startsQuantity(token: Token | undefined): boolean {
  return token?.role === 'number' ? isDigits(token) : token?.noun?.category === 'unit';
}

function canFollowPreposition(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    !isConjunction(token) &&
    !hasRole(token, 'comma', 'terminator', 'verb', 'auxiliary', 'preposition', 'timeAdverb')
  );
}

function isDeterminer(token: Token, next: Token | undefined): boolean {
  if (next?.noun) return listAgreeingSlots([token], next).length > 0;
  return next?.role === 'adjective' || (next?.role === 'number' && token.key !== 'to');
}

/** Resolves "tak" and "takže", which are a filler at the start of a sentence and otherwise mean "preto". */
function resolveConsequence(token: Token, previous: Token | undefined, next: Token | undefined): Token[] {
  if (!previous || !next || previous.role === 'terminator' || next.role === 'terminator') return [];
  if (previous.key === 'tak' || previous.key === 'takze') return [];
  const isManner = next.role === 'comma' || /^(?:a|ako|aby|ze|isto)$/.test(next.key) || previous.role === 'particle';
  if (token.key === 'tak' && isManner) return [{ ...token, role: 'adverb' }];
  return [token.key === 'tak' ? createToken('preto', 'subordinator') : token];
}

function resolveWord(token: Token, previous: Token | undefined, next: Token | undefined): Token[] {
  if (COLLOQUIAL_APPROXIMATOR.test(token.key)) {
    if (next?.key === APPROXIMATELY.key || COLLOQUIAL_APPROXIMATOR.test(next?.key.replace('okolo', '') ?? ''))
      return [];
    if (startsQuantity(next)) return [APPROXIMATELY];
  }
  // "zo" with an uninflected numeral is an estimate: "zo dvesto tehál".
  if (token.key === 'zo' && next?.role === 'number' && isDigits(next) && !/\d/.test(next.key)) return [APPROXIMATELY];
  if (ADVERBIAL_PREPOSITION.test(token.key) && !canFollowPreposition(next))
    return [{ ...token, role: 'adverb', cases: undefined }];
  if (token.key === 'tak' || token.key === 'takze') return resolveConsequence(token, previous, next);
  if (
    /^(?:minus|plus)$/.test(token.key) &&
    next?.role === 'number' &&
    !isMaterial(previous?.noun) &&
    !(token.key === 'plus' && previous?.role === 'comma')
  ) {
    return [{ ...token, role: 'approximator' }];
  }
  // Eastern speech has no long vowels: "ma pršať".
  if (token.key === 'ma' && isInfinitive(next)) return [{ ...token, ...listReadings('ma')[0] }];
  // Eastern speech opens a sentence with the filler "ta".
  if (token.key === 'ta' && (!previous || !token.adjective)) return [];
  if (token.adjective?.[0] === 'ten' && !isDeterminer(token, next)) return [{ ...token, role: 'pronoun' }];
  if (token.key === 'ako' && (next?.verb !== undefined || isClitic(next))) return [{ ...token, role: 'subordinator' }];
  // In "strmene z osmičky", the size is that of the material.
  if (hasKey(token, 'z', 'zo') && next?.role === 'size' && isMaterial(previous?.noun)) return [];
  if (token.key === 'preto' && isClitic(previous)) return [{ ...token, role: 'adverb' }];
  if (token.key === 'skoro')
    return [startsQuantity(next) ? createToken('takmer', 'approximator') : { ...token, role: 'adverb' }];
  if (token.adjective?.[0] === 'ktorý') return [{ ...token, role: 'subordinator' }];
  return [token];
}

/** Reorders "vyšlo to na 9 balíkov" to "vyšlo na to 9 balíkov", whose quantity is the subject. */
function matchResultAmount(tokens: Token[], index: number): TokenMatch | undefined {
  if (tokens[index - 1]?.key !== 'vyslo' || joinKeys(tokens, index, index + 2) !== 'to na') return undefined;
  const hasStockUnit = tokens.slice(index + 2, index + 6).some(({ noun }) => noun?.unit);
  return hasStockUnit ? { tokens: tokens.slice(index, index + 2).reverse(), length: 2 } : undefined;
}

/** Joins a particle to its conjunction, so that the comma precedes both: "až keď". */
function matchLimitedCondition(tokens: Token[], index: number): TokenMatch | undefined {
  const [particle, conjunction] = [tokens[index], tokens[index + 1]];
  if (!hasKey(particle, 'az', 'len', 'iba', 'ani') || !hasKey(conjunction, 'ked', 'ak', 'kym', 'aby')) return undefined;
  return { tokens: [createToken(`${particle?.text} ${conjunction?.text}`, 'subordinator')], length: 2 };
}

/** Reads "preto" after the first phrase of a clause as an adverb, which takes no comma: "podlahu preto necháme". */
function matchInnerConsequence(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  if (token?.key !== 'preto' || !hasRole(tokens[index - 1], 'noun', 'timeAdverb', 'pronoun')) return undefined;
  const boundary = tokens
    .slice(Math.max(index - 8, 0), index)
    .findLast((word) => hasRole(word, 'verb', 'comma', 'terminator'));
  return boundary?.role === 'verb' || isClitic(tokens[index + 1])
    ? undefined
    : { tokens: [{ ...token, role: 'adverb' }], length: 1 };
}

/** Resolves the function words whose role depends on their neighbours. */
export function resolveFunctionWords(spokenTokens: Token[]): Token[] {
  const tokens = replaceMatches(
    spokenTokens,
    (index) =>
      matchResultAmount(spokenTokens, index) ??
      matchLimitedCondition(spokenTokens, index) ??
      matchInnerConsequence(spokenTokens, index),
  );
  return tokens.flatMap((token, index) => resolveWord(token, tokens[index - 1], tokens[index + 1]));
}
