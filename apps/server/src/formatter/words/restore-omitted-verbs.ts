import { isConjunction, isFiniteVerb } from '../clauses/clause';
import { isFutureTense, isLinkingVerb } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { getCase } from '../morphology/grammar';
import { hasKey, hasRole, isClitic, opensPredicate } from '../phrases/constituent';
import { joinKeys } from './nearby-words';
import { applyMatchers, type TokenMatch } from './replace-matches';
import { COMMA, createWordToken, type Token } from './token';

/** Verbless remarks, as normalized words, with the words that make each a clause. `$&` stands for the first word. */
const VERBLESS_REMARKS: [remark: RegExp, completion: string][] = [
  [/^nic vazne\b/, 'nie je to $&'],
  [/^vsetko (?:v poriadku|hotove)\b/, '$& je'],
  [/^pocasie (?:dobre|pekne|zle|slnecn[eo]|zamracene|veterne|priaznive|nepriaznive|v poriadku)\b/, '$& bolo'],
];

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
  if (!token || !hasKey(token, 'nic', 'vsetko', 'pocasie')) return undefined;
  if (tokens.slice(Math.max(index - MAX_VERB_DISTANCE, 0), index).some(canGovernRemark)) return undefined;

  const words = joinKeys(tokens, index, index + 3);
  const [remark, completion] = VERBLESS_REMARKS.find(([pattern]) => pattern.test(words)) ?? [];
  if (!remark || !completion) return undefined;

  const next = tokens[index + splitWords(remark.exec(words)?.[0] ?? '').length];
  if (isClitic(next) || hasKey(next, 'to', 'nie') || next?.verb?.isNegated) return undefined;
  const clauseStart = splitWords(completion).map((word) => (word === '$&' ? token : createWordToken(word)));
  return { tokens: separateClause(clauseStart, tokens[index - 1]), length: 1 };
}

/** Matches a final plan that only names the work: "zajtra priečky na poschodí". */
function matchVerblessPlan(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  if (token?.key !== 'zajtra' || hasRole(tokens[index - 1], 'preposition', 'particle')) return undefined;

  // After a verb in the future tense, "zajtra" belongs to that verb: "dokončíme zajtra priečky".
  const boundary = tokens
    .slice(Math.max(index - MAX_PLAN_LENGTH, 0), index)
    .findLast((word) => isFiniteVerb(word) || word.role === 'terminator');
  if (boundary?.verb && isFutureTense(boundary.verb)) return undefined;

  const words = tokens.slice(index + 1, index + 1 + MAX_PLAN_LENGTH);
  const end = words.find((word) => opensPredicate(word) || word.role === 'terminator');
  const isFinal = end ? end.role === 'terminator' : words.length < MAX_PLAN_LENGTH;
  const { noun, slots = [] } = words.find((word) => !hasRole(word, 'adjective', 'particle')) ?? {};
  const slot = slots.find((candidate) => getCase(candidate) === 'nom');
  if (!isFinal || !slot || !['general', 'part', 'product', 'compound'].includes(noun?.category ?? '')) return undefined;

  const verb = createWordToken(slot === 'nom.pl' ? 'nasledujú' : 'nasleduje');
  return { tokens: separateClause([token, verb], tokens[index - 1]), length: 1 };
}

/** Gives a verb to the remarks that would otherwise join a neighbouring clause: "nič vážne", "zajtra priečky". */
export function restoreOmittedVerbs(tokens: Token[]): Token[] {
  return applyMatchers(tokens, [matchRemark, matchVerblessPlan]);
}
