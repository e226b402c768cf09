import type { Role } from '../dictionary/reading';
import { type Constituent, hasKey, hasRole, isClitic } from '../phrases/constituent';
import { replaceMatches, type TokenMatch } from './replace-matches';
import { createToken, type Token } from './token';

const MAX_MARKER_LENGTH = 6;
const REPLACEABLE_ROLES: Role[] = ['timeAdverb', 'adjective', 'verb', 'name'];

export function isCorrectionMarker(part: Constituent | undefined): boolean {
  return hasRole(part, 'comma', 'correction') || hasKey(part, 'nie');
}

/** Returns the commas and correction words from `tokens[start]` on. */
function listMarkers(tokens: Token[], start: number): Token[] {
  const followingTokens = tokens.slice(start, start + MAX_MARKER_LENGTH);
  const endIndex = followingTokens.findIndex((token) => !isCorrectionMarker(token));
  return endIndex < 0 ? [] : followingTokens.slice(0, endIndex);
}

/** Reduces a correction that repeats the retracted word to a plain one: "šesť, nie šesť, ale sedem". */
function matchRepeatedWord(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  const markers = listMarkers(tokens, index + 1);
  const repeatedIndex = index + 1 + markers.length;
  if (!token || !hasKey(markers.at(-1), 'nie') || tokens[repeatedIndex]?.key !== token.key) return undefined;

  let end = repeatedIndex + 1;
  if (hasKey(tokens[end], ',')) end++;
  if (hasKey(tokens[end], 'ale')) end++;
  return { tokens: [token, createToken('pardon', 'correction')], length: end - index };
}

/** Returns whether `replacement` is the same part of speech as `retracted`, in the same form. */
function isParallelWord(retracted: Token, replacement: Token | undefined): boolean {
  if (replacement?.role !== retracted.role || replacement.verb?.form !== retracted.verb?.form) return false;
  return !retracted.adjective || retracted.key.at(-1) === replacement.key.at(-1);
}

/** Matches a word that the next one retracts, with its markers: "na južnej, pardon, na severnej strane". */
function matchRetractedWord(tokens: Token[], index: number): TokenMatch | undefined {
  const token = tokens[index];
  if (!token || !REPLACEABLE_ROLES.includes(token.role)) return undefined;
  const markers = listMarkers(tokens, index + 1);
  if (!markers.some(({ role }) => role === 'correction')) return undefined;

  const [previous, next] = [tokens[index - 1], tokens[index + 1 + markers.length]];
  const repeatsPreposition = previous?.role === 'preposition' && previous.key === next?.key;
  const length = 1 + markers.length + (repeatsPreposition ? 1 : 0);
  // Between two verbs, "teda" more often means "therefore".
  const isConsequence = token.verb !== undefined && markers.some(({ key }) => key === 'teda') && !isClitic(previous);
  return isParallelWord(token, tokens[index + length]) && !isConsequence ? { tokens: [], length } : undefined;
}

/** Applies the self-corrections of single words. `applyCorrections` applies those of noun phrases. */
export function applyWordCorrections(tokens: Token[]): Token[] {
  return replaceMatches(tokens, (index) =>
    isCorrectionMarker(tokens[index + 1])
      ? (matchRepeatedWord(tokens, index) ?? matchRetractedWord(tokens, index))
      : undefined,
  );
}
