import { isConjunction, isInfinitive } from '../clauses/clause';
import type { Role } from '../dictionary/reading';
import { splitWords } from '../lexicon/split-text';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import { hasRole, isClitic, opensPredicate } from '../phrases/constituent';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import {
  matchInnerConsequence,
  matchLimitedCondition,
  matchMannerAdverb,
  matchResultAmount,
  matchSizePreposition,
} from './match-function-phrases';
import { applyMatchers } from './replace-matches';
import { resolveConsequence, resolveEstimate, resolveSign } from './resolve-qualifiers';
import { createWordToken, type Token } from './token';
import { isFormOf } from './token-predicates';

/** Prepositions that are adverbs when no complement follows them: "stál vedľa". */
const ADVERBIAL_PREPOSITION_KEYS = splitWords('vedla okolo blizko mimo oproti uprostred');

function canFollowPreposition(token: Token | undefined): boolean {
  if (!token || isConjunction(token)) return false;
  return !hasRole(token, 'comma', 'terminator', 'verb', 'auxiliary', 'preposition', 'timeAdverb');
}

function isDeterminer(token: Token, next: Token | undefined): boolean {
  if (next?.noun) return listAgreeingSlots([token], next).length > 0;
  return next?.role === 'adjective' || (next?.role === 'number' && token.key !== 'to');
}

/** Eastern speech has no long vowels ("ma pršať"), and opens a sentence with the filler "ta". Czech has "taky". */
function resolveDialectWord(token: Token, previous: Token | undefined, next: Token | undefined): Token[] | undefined {
  if (token.key === 'ma' && isInfinitive(next)) return [createWordToken('má')];
  if (token.key === 'taky' && !isDeterminer(token, next) && previous?.verb?.verbClass !== 'be') {
    return [createWordToken('tiež')];
  }
  return token.key === 'ta' && (!previous || !token.adjective) ? [] : undefined;
}

/** Without a noun, the first-person "náš" and "môj" become "vlastný": "naša zhorela". */
function resolvePossessive(token: Token, _previous: Token | undefined, next: Token | undefined): Token[] | undefined {
  if (!isFormOf(token, 'náš', 'môj') || isDeterminer(token, next)) return undefined;
  return [
    token.key === 'nasi' ? createWordToken('pracovníci') : { ...token, adjective: createAdjectiveForms('vlastný') },
  ];
}

function findContextualRole(token: Token, previous: Token | undefined, next: Token | undefined): Role | undefined {
  if (ADVERBIAL_PREPOSITION_KEYS.includes(token.key) && !canFollowPreposition(next)) return 'adverb';
  if (token.key === 'preto' && isClitic(previous)) return 'adverb';
  if (isFormOf(token, 'ten') && !isDeterminer(token, next)) return 'pronoun';
  const isConjunctionUse = isFormOf(token, 'ktorý') || (token.key === 'ako' && opensPredicate(next));
  return isConjunctionUse ? 'subordinator' : undefined;
}

/** Returns the replacement of `token`, or `undefined` when the rule does not apply to it. */
type WordRule = (token: Token, previous: Token | undefined, next: Token | undefined) => Token[] | undefined;

const WORD_RULES: WordRule[] = [
  resolveEstimate,
  resolveConsequence,
  resolveSign,
  resolveDialectWord,
  resolvePossessive,
];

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
