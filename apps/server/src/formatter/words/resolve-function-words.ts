import { isMaterial } from '../dictionary/reading';
import { isClitic } from '../phrases/noun-phrase';
import { createToken, isDigits, type Token } from './token';

const COLLOQUIAL_APPROXIMATOR = /^(?:tak|takych|take|nejakych|nejake|dajakych|dakych|okolo|asi|cca|zhruba)$/;
const APPROXIMATELY = createToken('približne', 'approximator');

function startsQuantity(token: Token | undefined): boolean {
  return token?.role === 'number' ? isDigits(token) : token?.noun?.category === 'unit';
}

/** Resolves "tak" and "takže", which are a filler at the start of a sentence and otherwise mean "preto". */
function resolveConsequence(token: Token, previous: Token | undefined, next: Token | undefined): Token[] {
  if (!previous || !next || previous.role === 'terminator' || next.role === 'terminator') return [];
  if (previous.key === 'tak' || previous.key === 'takze') return [];
  const isManner = next.role === 'comma' || /^(?:ako|aby|ze|isto)$/.test(next.key) || previous.role === 'particle';
  if (token.key === 'tak' && isManner) return [{ ...token, role: 'adverb' }];
  return [token.key === 'tak' ? createToken('preto', 'subordinator') : token];
}

function resolveWord(token: Token, previous: Token | undefined, next: Token | undefined): Token[] {
  if (COLLOQUIAL_APPROXIMATOR.test(token.key)) {
    if (next?.key === APPROXIMATELY.key || COLLOQUIAL_APPROXIMATOR.test(next?.key.replace('okolo', '') ?? ''))
      return [];
    if (startsQuantity(next)) return [APPROXIMATELY];
  }
  if (token.key === 'tak' || token.key === 'takze') return resolveConsequence(token, previous, next);
  if (/^(?:minus|plus)$/.test(token.key) && next?.role === 'number' && !isMaterial(previous?.noun)) {
    return [{ ...token, role: 'approximator' }];
  }
  if (token.adjective?.[0] === 'ten' && !['noun', 'adjective', 'number'].includes(next?.role ?? ''))
    return [{ ...token, role: 'pronoun' }];
  if (token.key === 'preto' && isClitic(previous)) return [{ ...token, role: 'adverb' }];
  if (token.key === 'skoro')
    return [startsQuantity(next) ? createToken('takmer', 'approximator') : { ...token, role: 'adverb' }];
  if (token.adjective?.[0] === 'ktorý') return [{ ...token, role: 'subordinator' }];
  return [token];
}

/** Resolves the function words whose role depends on their neighbours. */
export function resolveFunctionWords(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => resolveWord(token, tokens[index - 1], tokens[index + 1]));
}
