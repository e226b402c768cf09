import { isLinkingVerb } from '../dictionary/verb-predicates';
import { STATE_ADJECTIVES } from '../lexicon/adjectives';
import { hasCase } from '../morphology/grammar';
import type { Token } from '../words/token';
import { getAdjectiveLemma, isResultAdjective } from '../words/token-predicates';
import { type Constituent, hasKey, hasRole, isClitic } from './constituent';
import { hasPreposition, isAgent, isArgument, isNounPhrase, isTimeExpression } from './noun-phrase';
import { listAgreeingSlots } from './resolve-cases';

const LOOKBEHIND_COUNT = 6;

function describesPhrase(adjective: Token, part: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || !isArgument(part, 'nom', 'acc') || isAgent(part)) return false;
  return hasCase(listAgreeingSlots([adjective], part.head), 'nom', 'acc');
}

/** Returns whether `token` completes a verb instead of modifying the next noun: "žľaby sú hotové | zvody chýbajú". */
export function isPredicateAdjective(token: Token | undefined, precedingParts: Constituent[]): boolean {
  const lemma = getAdjectiveLemma(token);
  if (!token || lemma === '') return false;

  const recentParts = precedingParts
    .slice(-LOOKBEHIND_COUNT)
    .filter((part) => !hasRole(part, 'particle', 'adverb') && !isClitic(part));
  const [previous, secondLast, thirdLast] = recentParts.reverse();
  if (hasKey(previous, 'nic', 'nieco') && token.key.endsWith('e')) return true;
  // A comparative follows its difference: "o 3 cm užší".
  if (/š[íi]$/.test(lemma) && isNounPhrase(previous)) {
    return hasPreposition(previous, 'o') && !isTimeExpression(previous);
  }
  if (isLinkingVerb(previous?.verb) && describesPhrase(token, secondLast) && !thirdLast?.verb) return true;

  const governor = hasKey(previous, 'a') && hasRole(secondLast, 'adjective') ? thirdLast : previous;
  return (isResultAdjective(token) || STATE_ADJECTIVES.includes(lemma)) && governor?.verb?.verbClass === 'be';
}
