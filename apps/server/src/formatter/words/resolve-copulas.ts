import { isFiniteVerb } from '../clauses/clause';
import { agreesWithAuxiliary } from '../dictionary/verb-predicates';
import { createPresentCopula } from '../dictionary/verb-readings';
import { hasRole } from '../phrases/constituent';
import { sliceAfter, sliceBefore } from './nearby-words';
import type { Token } from './token';

/** How many words can separate an auxiliary from the verb after it. */
const MAX_VERB_DISTANCE = 16;

/** How many words before an auxiliary can be its verb. Only clitics and commas can stand between them. */
const MAX_HOST_DISTANCE = 3;

/** Returns whether the auxiliary at `index` forms the past tense of a verb. */
function hasMainVerb(tokens: Token[], index: number, auxiliary: Token): boolean {
  const host = sliceBefore(tokens, index, MAX_HOST_DISTANCE).findLast((token) => !hasRole(token, 'clitic', 'comma'));
  if (agreesWithAuxiliary(host?.verb, auxiliary.key)) return true;

  const followingTokens = sliceAfter(tokens, index, MAX_VERB_DISTANCE);
  const end = followingTokens.findIndex((token) => hasRole(token, 'auxiliary', 'terminator') || isFiniteVerb(token));
  return (
    agreesWithAuxiliary(followingTokens[end]?.verb, auxiliary.key) && followingTokens[end + 1]?.role !== 'auxiliary'
  );
}

/** Reads "sme" or "som" without a verb in the past tense as the copula: "sme hotoví". */
export function resolveCopulas(tokens: Token[]): Token[] {
  return tokens.map((token, index): Token => {
    if (token.role !== 'auxiliary' || hasMainVerb(tokens, index, token)) return token;
    const form = token.key === 'sme' ? 'present.1pl' : 'present.1sg';
    return { ...token, role: 'verb', verb: createPresentCopula(form) };
  });
}
