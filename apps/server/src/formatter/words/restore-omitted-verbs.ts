import { isConjunction } from '../clauses/clause';
import { splitWords } from '../dictionary/parse-entries';
import { hasKey, hasRole, isClitic } from '../phrases/constituent';
import { COMMA, createWordToken, isLinkingVerb, joinKeys, replaceMatches, type Token, type TokenMatch } from './token';

/** Verbless remarks, as normalized words, with the words that make each a clause. `$&` stands for the first word. */
const VERBLESS_REMARKS: [remark: RegExp, completion: string][] = [
  [/^nic vazne\b/, 'nie je to $&'],
  [/^vsetko (?:v poriadku|hotove)\b/, '$& je'],
  [/^pocasie (?:dobre|pekne|zle|slnecn[eo]|zamracene|veterne|priaznive|nepriaznive|v poriadku)\b/, '$& bolo'],
];

/** How many words before a remark can be its verb: "nebolo to nič vážne". */
const MAX_VERB_DISTANCE = 3;

function canGovernRemark({ verb }: Token): boolean {
  return isLinkingVerb(verb) || verb?.spokenInfinitive === 'stať' || verb?.isNegated === true;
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
  const previous = tokens[index - 1];
  const isSeparated = !previous || isConjunction(previous) || hasRole(previous, 'comma', 'terminator', 'timeAdverb');
  const clauseStart = splitWords(completion).map((word) => (word === '$&' ? token : createWordToken(word)));
  return { tokens: isSeparated ? clauseStart : [COMMA, ...clauseStart], length: 1 };
}

/** Gives a verb to the remarks that would otherwise join a neighbouring clause: "nič vážne", "počasie dobré". */
export function restoreOmittedVerbs(tokens: Token[]): Token[] {
  return replaceMatches(tokens, (index) => matchRemark(tokens, index));
}
