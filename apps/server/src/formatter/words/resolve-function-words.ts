import { isConjunction, isInfinitive } from '../clauses/clause';
import { isMaterial } from '../dictionary/noun-predicates';
import type { Role } from '../dictionary/reading';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import { hasKey, hasRole, isClitic, opensPredicate } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import {
  matchInnerConsequence,
  matchLimitedCondition,
  matchMannerAdverb,
  matchResultAmount,
  matchSizePreposition,
} from './match-function-phrases';
import { applyMatchers } from './replace-matches';
import { createToken, createWordToken, type Token } from './token';
import { isDigits } from './token-predicates';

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

/** Returns the replacement of `token`, or `undefined` when the rule does not apply to it. */
type WordRule = (token: Token, previous: Token | undefined, next: Token | undefined) => Token[] | undefined;

const resolveEstimate: WordRule = (token, _previous, next) => {
  // "zo" with an uninflected numeral is an estimate: "zo dvesto tehál".
  if (token.key === 'zo')
    return next?.role === 'number' && isDigits(next) && !/\d/.test(next.key) ? [APPROXIMATELY] : undefined;
  if (token.key === 'skoro')
    return [startsQuantity(next) ? createToken('takmer', 'approximator') : { ...token, role: 'adverb' }];
  if (!COLLOQUIAL_APPROXIMATOR.test(token.key)) return undefined;

  const isRepeated =
    next?.key === APPROXIMATELY.key || (next?.key !== 'okolo' && COLLOQUIAL_APPROXIMATOR.test(next?.key ?? ''));
  if (isRepeated) return [];
  return startsQuantity(next) ? [APPROXIMATELY] : undefined;
};

/** "tak" and "takže" are fillers at the edge of a sentence. Elsewhere "tak" mostly means "preto". */
const resolveConsequence: WordRule = (token, previous, next) => {
  if (!hasKey(token, 'tak', 'takze')) return undefined;
  if (!previous || !next || previous.role === 'terminator' || next.role === 'terminator') return [];
  if (hasKey(previous, 'tak', 'takze')) return [];
  if (token.key === 'takze') return [token];

  const isEstimate =
    (previous.key === 'ze' || previous.verb?.verbClass === 'remain') && hasKey(next, 'o', 'do', 'za', 'na');
  if (isEstimate) return [APPROXIMATELY];
  const isDegree =
    (isClitic(previous) || previous.key === 'to' || previous.verb?.verbClass === 'be') &&
    /^(?:dlho|vela|rychlo|skoro|silno|zle|dobre)$/.test(next.key);
  const isManner =
    isDegree || next.role === 'comma' || hasKey(next, 'a', 'ako', 'aby', 'ze', 'isto') || previous.role === 'particle';
  return [isManner ? { ...token, role: 'adverb' } : createToken('preto', 'subordinator')];
};

/** "mínus" and "plus" are the sign of a number, except where "plus" continues a list of materials. */
const resolveSign: WordRule = (token, previous, next) => {
  if (!hasKey(token, 'minus', 'plus') || next?.role !== 'number') return undefined;
  const continuesList =
    isMaterial(previous?.noun) ||
    (token.key === 'plus' && (previous?.role === 'comma' || previous?.noun?.unit !== undefined));
  return continuesList ? undefined : [{ ...token, role: 'approximator' }];
};

/** Eastern speech has no long vowels ("ma pršať"), and opens a sentence with the filler "ta". Czech has "taky". */
const resolveDialectWord: WordRule = (token, previous, next) => {
  if (token.key === 'ma' && isInfinitive(next)) return [createWordToken('má')];
  if (token.key === 'taky' && !isDeterminer(token, next) && previous?.verb?.verbClass !== 'be')
    return [createWordToken('tiež')];
  return token.key === 'ta' && (!previous || !token.adjective) ? [] : undefined;
};

/** Without a noun, the first-person "náš" and "môj" become "vlastný": "naša zhorela". */
const resolvePossessive: WordRule = (token, _previous, next) => {
  if (!['náš', 'môj'].includes(token.adjective?.[0] ?? '') || isDeterminer(token, next)) return undefined;
  return [
    token.key === 'nasi' ? createWordToken('pracovníci') : { ...token, adjective: createAdjectiveForms('vlastný') },
  ];
};

function findContextualRole(token: Token, previous: Token | undefined, next: Token | undefined): Role | undefined {
  if (ADVERBIAL_PREPOSITION.test(token.key) && !canFollowPreposition(next)) return 'adverb';
  if (token.key === 'preto' && isClitic(previous)) return 'adverb';
  if (token.adjective?.[0] === 'ten' && !isDeterminer(token, next)) return 'pronoun';
  const isConjunctionUse = token.adjective?.[0] === 'ktorý' || (token.key === 'ako' && opensPredicate(next));
  return isConjunctionUse ? 'subordinator' : undefined;
}

const WORD_RULES = [resolveEstimate, resolveConsequence, resolveSign, resolveDialectWord, resolvePossessive];

function resolveWord(token: Token, previous: Token | undefined, next: Token | undefined): Token[] {
  if (token.noun) return [token];
  for (const applyRule of WORD_RULES) {
    const replacement = applyRule(token, previous, next);
    if (replacement) return replacement;
  }

  const role = findContextualRole(token, previous, next);
  return [role ? { ...token, role, cases: undefined } : token];
}

/** Resolves the function words whose role depends on their neighbours. */
export function resolveFunctionWords(spokenTokens: Token[]): Token[] {
  const tokens = applyMatchers(spokenTokens, [
    matchResultAmount,
    matchLimitedCondition,
    matchSizePreposition,
    matchMannerAdverb,
    matchInnerConsequence,
  ]);
  return tokens.flatMap((token, index) => resolveWord(token, tokens[index - 1], tokens[index + 1]));
}
