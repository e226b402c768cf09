import type { Verb } from '../dictionary/reading';
import {
  type Constituent,
  hasKey,
  hasOption,
  hasPreposition,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isClitic,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isPrepositional,
  isTimeExpression,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { isConjunction, needsObject } from './clause';

/** The cost of a word order that Slovak does not allow. The other costs are relative preferences. */
export const UNGRAMMATICAL_COST = 10;

function calculatePhraseStartCost(first: NounPhrase, previous: Constituent | undefined): number {
  if (isBareQuantity(first) && !isPerson(first)) return previous?.verb ? 3 : 1.5;
  if (isBareQuantity(first) && previous?.verb?.verbClass === 'be') return 3;
  if (isPerson(first) && isPerson(previous) && !isPrepositional(previous)) return 2;
  // "prišiel kamión s dlažbou" is one phrase.
  if (hasPreposition(first, 's', 'so') && isMaterialPhrase(first) && isAgent(previous)) return 2.5;

  const isFrontedTime =
    isTimeExpression(first) && hasPreposition(first, 'o', 'okolo', 'po', 'pred', 'na', 'v', 'vo', 'cez');
  const isStorage = hasOption(first, 'action') && first.cases.includes('loc');
  if ((isFrontedTime || isStorage) && !previous?.verb && !isClitic(previous)) return -0.6;
  if (isFrontedTime && hasPreposition(first, 'o')) return 0.6;
  if (!isArgument(first, 'nom', 'acc')) return previous?.verb && !isArgument(first, 'gen') ? 1.2 : 0.4;
  return isMaterialPhrase(first) && (first.count?.value ?? 1) !== 1 ? 1.5 : 0.1;
}

function calculateVerbStartCost(
  verb: Verb,
  second: Constituent | undefined,
  previous: Constituent | undefined,
): number {
  if (verb.form === 'infinitive') return isClitic(second) || second?.verb?.verbClass === 'be' ? 0.3 : 1.5;
  // The genitive belongs to the quantity after the verb: "omietky padlo 32 vriec".
  const takesPartitive = ['go', 'remain'].includes(verb.verbClass) && isBareQuantity(second);
  if (takesPartitive && isMaterialPhrase(previous) && isArgument(previous, 'gen')) return 1.4;
  // An event rarely opens its clause after a place or a time that can open it: "do podkrovia napršalo".
  const isEvent = ['personal', 'weather'].includes(verb.verbClass) || (verb.verbClass === 'go' && isAgent(second));
  const followsOwnTime = hasPreposition(previous, 'o') && isTimeExpression(previous) && !isTimeExpression(second);
  if (isPrepositional(previous) && !isClitic(second) && (isEvent || followsOwnTime)) return 0.8;
  // A transitive verb rarely precedes both its subject and its object.
  return needsObject(verb) && isAgent(second) ? 1.2 : 0;
}

function calculateStartCost([first, second]: Constituent[], previous: Constituent | undefined): number {
  if (isNounPhrase(first)) return calculatePhraseStartCost(first, previous);
  if (first?.verb) return calculateVerbStartCost(first.verb, second, previous);
  if (hasRole(first, 'comma', 'auxiliary', 'clitic') || hasKey(first, 'ho', 'ju', 'ich', 'jej'))
    return UNGRAMMATICAL_COST;
  if (hasRole(first, 'subordinator', 'adversative')) return -4;
  // "v kúpeľni a na chodbe" is more often one constituent than the end of one clause and the start of another.
  if (hasRole(first, 'coordinator')) return isPrepositional(previous) && isPrepositional(second) ? -1.5 : -2.5;
  if (hasKey(first, 'tu')) return 1.5;
  if (hasKey(first, 'to'))
    return hasKey(previous, 'dalej') || (isPrepositional(previous) && !hasKey(second, 'bolo', 'je')) ? 0.7 : 0;
  if (hasRole(first, 'timeAdverb')) return -0.2;
  if (hasRole(first, 'adjective')) return isClitic(second) || second?.verb ? 0.4 : 2;
  if (hasRole(first, 'adverb')) return previous?.verb ? 0.9 : 0.4;
  return 0;
}

function calculateEndCost(tail: Constituent[]): number {
  const last = tail.at(-1);
  if (hasRole(last, 'comma')) return -4;
  if (hasKey(last, 'nie', 'tiez')) return 0.5;
  if (hasRole(last, 'pronoun') && !tail.slice(0, -1).every(isClitic)) return 3;
  if (isNounPhrase(last) && hasRole(last.details[0], 'pronoun') && isNounPhrase(tail.at(-2))) return 1.5;
  // A subject rarely follows an object that follows the verb.
  if (isAgent(last) && isArgument(tail.at(-2), 'acc') && !isAgent(tail.at(-2))) return 1.2;
  if (isConjunction(last) || hasRole(last, 'preposition')) return UNGRAMMATICAL_COST;
  if (hasRole(last, 'particle', 'approximator') || hasKey(last, 'potom', 'najprv', 'nakoniec')) return 3;
  if (!hasRole(last, 'timeAdverb') && !hasKey(last, 'tu', 'tam', 'stale')) return 0;
  return tail.slice(0, -1).every(isClitic) ? 0.3 : 1.5;
}

/** Returns whether `part` stands for a noun: "štvrté", "jedna". */
function isPronominal(part: Constituent | undefined): boolean {
  if (isNounPhrase(part)) return isBareQuantity(part) && !part.unit && part.count?.value === 1;
  return (
    part?.role === 'adjective' && /^(?:prv|druh|tret|stvrt|piat|posledn|ostatn|zvysn|dals|nov|star)/.test(part.key)
  );
}

/** Returns how unusual a clause boundary before `parts[index]` is, after the clause whose verb is at `verbIndex`. */
export function calculateBoundaryCost(parts: Constituent[], verbIndex: number, index: number): number {
  // An adjective without a noun belongs to a copula before it, and otherwise opens the next clause.
  const isCopular = parts[verbIndex]?.verb?.verbClass === 'be';
  const isAdjectiveMisplaced = isCopular ? hasRole(parts[index], 'adjective') : isPronominal(parts[index - 1]);
  return (
    (isAdjectiveMisplaced ? 2 : 0) +
    calculateEndCost(parts.slice(verbIndex + 1, index)) +
    calculateStartCost(parts.slice(index, index + 2), parts[index - 1])
  );
}
