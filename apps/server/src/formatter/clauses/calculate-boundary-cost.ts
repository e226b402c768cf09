import {
  type Constituent,
  hasKey,
  hasOption,
  hasRole,
  isArgument,
  isBareQuantity,
  isClitic,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { isConjunction } from './clause';

/** The cost of a word order that Slovak does not allow. The other costs are relative preferences. */
export const UNGRAMMATICAL_COST = 10;

function calculateStartCost([first, second]: Constituent[], previous: Constituent | undefined): number {
  if (hasRole(first, 'comma', 'auxiliary', 'clitic') || hasKey(first, 'ho', 'ju', 'ich', 'jej'))
    return UNGRAMMATICAL_COST;
  if (hasRole(first, 'subordinator', 'adversative')) return -4;
  // "v kúpeľni a na chodbe" is more often one constituent than the end of one clause and the start of another.
  if (hasRole(first, 'coordinator')) return isPrepositional(previous) && isPrepositional(second) ? -1.5 : -2.5;
  if (first?.verb?.form === 'infinitive' || hasKey(first, 'tu') || (isBareQuantity(first) && !isPerson(first)))
    return 1.5;
  if (hasRole(first, 'timeAdverb')) return -0.2;
  if (isPerson(first) && isPerson(previous) && !isPrepositional(previous)) return 2;
  if (!isNounPhrase(first)) return hasRole(first, 'adverb', 'adjective') ? 0.4 : 0;

  const isFrontedTime =
    isTimeExpression(first) && hasKey(first.preposition, 'o', 'okolo', 'po', 'pred', 'na', 'v', 'vo', 'cez');
  const isStorage = hasOption(first, 'action') && first.cases.includes('loc');
  if ((isFrontedTime || isStorage) && !previous?.verb && !isClitic(previous)) return -0.6;
  if (!isArgument(first, 'nom', 'acc')) return previous?.verb && first.preposition ? 1.2 : 0.4;
  return isMaterialPhrase(first) && (first.count?.value ?? 1) !== 1 ? 1.5 : 0.1;
}

function calculateEndCost(tail: Constituent[]): number {
  const last = tail.at(-1);
  if (hasRole(last, 'comma')) return -4;
  if (hasKey(last, 'nie', 'tiez')) return 0.5;
  if (hasRole(last, 'pronoun') && !tail.slice(0, -1).every(isClitic)) return 3;
  if (isConjunction(last) || hasRole(last, 'preposition')) return UNGRAMMATICAL_COST;
  if (hasRole(last, 'particle', 'approximator') || hasKey(last, 'potom', 'najprv', 'nakoniec')) return 3;
  if (!hasRole(last, 'timeAdverb')) return 0;
  return tail.slice(0, -1).every(isClitic) ? 0.3 : 1.5;
}

/** Returns how unusual a clause boundary before `parts[index]` is, after the clause whose verb is at `verbIndex`. */
export function calculateBoundaryCost(parts: Constituent[], verbIndex: number, index: number): number {
  return (
    calculateEndCost(parts.slice(verbIndex + 1, index)) +
    calculateStartCost(parts.slice(index, index + 2), parts[index - 1])
  );
}
