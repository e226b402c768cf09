import { isConjunction, isFiniteVerb } from '../clauses/clause';
import { hasNounCategory } from '../dictionary/noun-predicates';
import { isFutureTense, isLinkingVerb } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { getCase } from '../morphology/grammar';
import { hasKey, hasRole, isClitic, opensPredicate } from '../phrases/constituent';
import { sliceAfter, sliceBefore } from './nearby-words';
import { applyMatchers, type TokenMatch } from './replace-matches';
import { COMMA, createWordToken, type Token } from './token';

interface Remark {
  /** The normalized words that can follow the remark's first word. */
  complements: string[];
  /** The words that make the remark a clause, before and after its first word. */
  wordsBefore: string[];
  wordsAfter: string[];
}

const WEATHER_KEYS = splitWords('dobre pekne zle slnecne slnecno zamracene veterne priaznive nepriaznive');
const REMARKS_BY_FIRST_KEY = new Map<string, Remark>([
  ['nic', { complements: ['vazne'], wordsBefore: ['nie', 'je', 'to'], wordsAfter: [] }],
  ['vsetko', { complements: ['v poriadku', 'hotove'], wordsBefore: [], wordsAfter: ['je'] }],
  ['pocasie', { complements: ['v poriadku', ...WEATHER_KEYS], wordsBefore: [], wordsAfter: ['bolo'] }],
]);

/** How many words before a remark can be its verb: "nebolo to nič vážne". */
const MAX_VERB_DISTANCE = 3;
const MAX_PLAN_LENGTH = 8;

function canGovernRemark({ verb }: Token): boolean {
  return isLinkingVerb(verb) || verb?.spokenInfinitive === 'stať' || verb?.isNegated === true;
}

function separateClause(clauseStart: Token[], previous: Token | undefined): Token[] {
  const isSeparated = !previous || isConjunction(previous) || hasRole(previous, 'comma', 'terminator');
  return isSeparated || hasKey(previous, 'dnes', 'rano', 'zatial') ? clauseStart : [COMMA, ...clauseStart];
}

function matchRemark(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  const remark = token && REMARKS_BY_FIRST_KEY.get(token.key);
  if (!remark || sliceBefore(tokens, index, MAX_VERB_DISTANCE).some(canGovernRemark)) return undefined;

  const complementKeys = remark.complements
    .map(splitWords)
    .find((keys) => keys.every((key, offset) => hasKey(tokens[index + 1 + offset], key)));
  if (!complementKeys) return undefined;

  const next = tokens[index + 1 + complementKeys.length];
  if (isClitic(next) || hasKey(next, 'to', 'nie') || next?.verb?.isNegated) return undefined;

  const clauseStart = [...remark.wordsBefore.map(createWordToken), token, ...remark.wordsAfter.map(createWordToken)];
  return { tokens: separateClause(clauseStart, tokens[index - 1]), length: 1 };
}

/** Matches a final plan that only names the work: "zajtra priečky na poschodí". */
function matchVerblessPlan(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  if (token?.key !== 'zajtra' || hasRole(tokens[index - 1], 'preposition', 'particle')) return undefined;

  // After a verb in the future tense, "zajtra" belongs to that verb: "dokončíme zajtra priečky".
  const boundary = sliceBefore(tokens, index, MAX_PLAN_LENGTH).findLast(
    (word) => isFiniteVerb(word) || word.role === 'terminator',
  );
  if (boundary?.verb && isFutureTense(boundary.verb)) return undefined;

  const words = sliceAfter(tokens, index, MAX_PLAN_LENGTH);
  const end = words.find((word) => opensPredicate(word) || word.role === 'terminator');
  const isFinal = end ? end.role === 'terminator' : words.length < MAX_PLAN_LENGTH;
  const { noun, slots = [] } = words.find((word) => !hasRole(word, 'adjective', 'particle')) ?? {};
  const slot = slots.find((candidate) => getCase(candidate) === 'nom');
  if (!isFinal || !slot || !hasNounCategory(noun, 'general', 'part', 'product', 'compound')) return undefined;

  const verb = createWordToken(slot === 'nom.pl' ? 'nasledujú' : 'nasleduje');
  return { tokens: separateClause([token, verb], tokens[index - 1]), length: 1 };
}

/** Gives a verb to the remarks that would otherwise join a neighbouring clause: "nič vážne", "zajtra priečky". */
export function restoreOmittedVerbs(tokens: Token[]): Token[] {
  return applyMatchers(tokens, [matchRemark, matchVerblessPlan]);
}
