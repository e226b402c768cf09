import { isFutureExpression } from '../clauses/classify-clauses';
import type { Clause } from '../clauses/clause';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { isNounPhrase, isPrepositional } from '../phrases/noun-phrase';

/** Returns whether a verbless fragment denies or postpones what it names: "ale vápno nie", "štuk až zajtra". */
function isDenied(fragment: Constituent[]): boolean {
  if (fragment.some((part) => part.verb)) return false;
  return fragment.some((part) => hasKey(part, 'nie') || (isFutureExpression(part) && !isPrepositional(part)));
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
