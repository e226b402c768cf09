import { isMaterial } from '../dictionary/noun-predicates';
import { hasClass } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasKey, isClitic } from '../phrases/constituent';
import { createToken, type Token } from './token';
import { isDigits } from './token-predicates';

const COLLOQUIAL_APPROXIMATOR_KEYS = splitWords('tak takych take nejakych nejake dajakych dakych okolo asi cca zhruba');
/** The words that "tak" grades: "trvalo to tak dlho". */
const GRADABLE_KEYS = splitWords('dlho vela rychlo skoro silno zle dobre');
const APPROXIMATELY = createToken('približne', 'approximator');

function startsQuantity(token: Token | undefined): boolean {
  return token?.role === 'number' ? isDigits(token) : token?.noun?.category === 'unit';
}

/** Returns whether `token` is an uninflected numeral that was spoken as a word: "dvesto". */
function isSpokenCardinal(token: Token | undefined): boolean {
  return token?.role === 'number' && isDigits(token) && !/\d/.test(token.key);
}

/** Replaces a colloquial estimate before a quantity: "takých 20 vriec", "zo dvesto tehál". */
export function resolveEstimate(
  token: Token,
  _previous: Token | undefined,
  next: Token | undefined,
): Token[] | undefined {
  if (token.key === 'zo') return isSpokenCardinal(next) ? [APPROXIMATELY] : undefined;
  if (token.key === 'skoro') {
    return [startsQuantity(next) ? createToken('takmer', 'approximator') : { ...token, role: 'adverb' }];
  }
  if (!COLLOQUIAL_APPROXIMATOR_KEYS.includes(token.key)) return undefined;

  const isRepeated = hasKey(next, APPROXIMATELY.key, ...COLLOQUIAL_APPROXIMATOR_KEYS) && !hasKey(next, 'okolo');
  if (isRepeated) return [];
  return startsQuantity(next) ? [APPROXIMATELY] : undefined;
}

/** Returns whether "tak" between `previous` and `next` is an adverb: "bolo tak zle", "tak, ako chcel". */
function isMannerAdverb(previous: Token, next: Token): boolean {
  const isInsideClause = isClitic(previous) || previous.key === 'to' || hasClass(previous.verb, 'be');
  if (isInsideClause && GRADABLE_KEYS.includes(next.key)) return true;
  return previous.role === 'particle' || next.role === 'comma' || hasKey(next, 'a', 'ako', 'aby', 'ze', 'isto');
}

/** "tak" and "takže" are fillers at the edge of a sentence. Elsewhere "tak" mostly means "preto". */
export function resolveConsequence(
  token: Token,
  previous: Token | undefined,
  next: Token | undefined,
): Token[] | undefined {
  if (!hasKey(token, 'tak', 'takze')) return undefined;
  if (!previous || !next || previous.role === 'terminator' || next.role === 'terminator') return [];
  if (hasKey(previous, 'tak', 'takze')) return [];
  if (token.key === 'takze') return [token];

  const isEstimate =
    (previous.key === 'ze' || hasClass(previous.verb, 'remain')) && hasKey(next, 'o', 'do', 'za', 'na');
  if (isEstimate) return [APPROXIMATELY];
  return [isMannerAdverb(previous, next) ? { ...token, role: 'adverb' } : createToken('preto', 'subordinator')];
}

/** "mínus" and "plus" are the sign of a number, except where "plus" continues a list of materials. */
export function resolveSign(token: Token, previous: Token | undefined, next: Token | undefined): Token[] | undefined {
  if (!hasKey(token, 'minus', 'plus') || next?.role !== 'number') return undefined;

  const followsListItem = previous?.role === 'comma' || previous?.noun?.unit !== undefined;
  const continuesList = isMaterial(previous?.noun) || (token.key === 'plus' && followsListItem);
  return continuesList ? undefined : [{ ...token, role: 'approximator' }];
}
