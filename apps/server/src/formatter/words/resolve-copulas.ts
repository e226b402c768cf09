import { isFiniteVerb } from '../clauses/clause';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { hasRole } from '../phrases/constituent';
import type { Token } from './token';

/** How many words can separate an auxiliary from the verb after it. */
const MAX_VERB_DISTANCE = 16;

function isAgreeingPastForm(token: Token | undefined, auxiliary: Token): boolean {
  const form = token?.verb?.form;
  return form !== undefined && isPastForm(form) && isPluralForm(form) === (auxiliary.key === 'sme');
}

/** Returns whether the auxiliary at `index` forms the past tense of a verb. */
function hasMainVerb(tokens: Token[], index: number, auxiliary: Token): boolean {
  const host = tokens.slice(Math.max(index - 3, 0), index).findLast((token) => !hasRole(token, 'clitic', 'comma'));
  if (isAgreeingPastForm(host, auxiliary)) return true;

  const followingTokens = tokens.slice(index + 1, index + 1 + MAX_VERB_DISTANCE);
  const end = followingTokens.findIndex((token) => hasRole(token, 'auxiliary', 'terminator') || isFiniteVerb(token));
  return isAgreeingPastForm(followingTokens[end], auxiliary) && followingTokens[end + 1]?.role !== 'auxiliary';
}

/** Reads "sme" or "som" without a verb in the past tense as the copula: "sme hotoví". */
export function resolveCopulas(tokens: Token[]): Token[] {
  return tokens.map((token, index): Token => {
    if (token.role !== 'auxiliary' || hasMainVerb(tokens, index, token)) return token;
    const form = token.key === 'sme' ? 'present.1pl' : 'present.1sg';
    return {
      ...token,
      role: 'verb',
      verb: { verbClass: 'be', conjugation: PRESENT_COPULA, spokenInfinitive: 'byť', form, isNegated: false },
    };
  });
}
