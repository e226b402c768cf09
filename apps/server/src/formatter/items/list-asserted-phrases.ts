import { isFutureExpression, isPastExpression, isWeekdayExpression } from '../clauses/classify-clauses';
import type { Clause } from '../clauses/clause';
import { splitWords } from '../lexicon/split-text';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { isNounPhrase, isPrepositional } from '../phrases/noun-phrase';
import { isFormOf } from '../words/token-predicates';

const DENYING_PARTICIPLES = splitWords('nedodaný nedovezený neprivezený nepoužitý nespotrebovaný neminutý');

/** Returns whether `part` denies a delivery or a use: "10 vriec nedodaných", "nepoužité 3 vrecia". */
function hasDenyingParticiple(part: Constituent): boolean {
  const words = isNounPhrase(part) ? part.qualifiers : [part];
  return words.some((word) => isFormOf(word, ...DENYING_PARTICIPLES));
}

function isOtherDay(part: Constituent): boolean {
  return isPastExpression(part) || isWeekdayExpression(part) || (isFutureExpression(part) && !isPrepositional(part));
}

/** Returns whether a verbless fragment denies what it names, or dates it to another day: "vápno nie", "štuk zajtra". */
function isDenied(fragment: Constituent[]): boolean {
  if (fragment.some((part) => part.verb)) return false;
  return fragment.some((part) => hasKey(part, 'nie') || hasDenyingParticiple(part) || isOtherDay(part));
}

/** Returns the noun phrases of `clause` to which its status applies. */
export function listAssertedPhrases(clause: Clause): NounPhrase[] {
  const fragments: Constituent[][] = [[]];
  for (const part of clause.parts) {
    if (hasRole(part, 'comma', 'adversative', 'coordinator')) fragments.push([]);
    else fragments.at(-1)?.push(part);
  }
  return fragments
    .filter((fragment) => !isDenied(fragment))
    .flatMap((fragment) => fragment.filter((_part, index) => !hasKey(fragment[index - 1], 'nie')))
    .filter(isNounPhrase)
    .filter(({ preposition }) => !hasKey(preposition, 'bez', 'namiesto', 'okrem'));
}
