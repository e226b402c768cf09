import type { Verb } from '../dictionary/reading';
import {
  type Constituent,
  hasCategory,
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
import { isWeatherVerb, needsObject } from './clause';

/** The cost of a word order that Slovak does not allow. The other costs are relative preferences. */
export const UNGRAMMATICAL_COST = 10;

function calculateAmountStartCost(first: NounPhrase, previous: Constituent | undefined): number | undefined {
  if (first.count && hasKey(previous, 'toho', 'jej')) return 3;
  if (!isBareQuantity(first)) return undefined;
  if (isPerson(first)) return previous?.verb?.verbClass === 'be' ? 3 : undefined;
  if (previous?.verb || hasRole(previous, 'pronoun', 'clitic', 'auxiliary')) return 3;
  return first.unit ? 1.5 : 0.7;
}

function calculatePhraseStartCost(
  first: NounPhrase,
  second: Constituent | undefined,
  previous: Constituent | undefined,
): number {
  if (isPerson(first) && isPerson(previous) && !isPrepositional(previous) && !isArgument(previous, 'gen')) return 2;
  // "prišiel kamión s dlažbou" is one phrase.
  if (hasPreposition(first, 's', 'so') && isMaterialPhrase(first) && isAgent(previous)) return 2.5;
  const isFrontedTime =
    isTimeExpression(first) && hasPreposition(first, 'o', 'okolo', 'po', 'pred', 'na', 'v', 'vo', 'cez');
  const isStorage = hasOption(first, 'action') && first.cases.includes('loc');
  const isSupplier = hasPreposition(first, 'z', 'zo') && hasCategory(first, 'organization') && !isPerson(previous);
  const opensDelivery = isSupplier && ['deliver', 'arrive'].includes(second?.verb?.verbClass ?? '');
  if ((isFrontedTime || isStorage || opensDelivery) && !previous?.verb && !isClitic(previous)) return -0.6;
  if (isFrontedTime && hasPreposition(first, 'o', 'na')) return 0.6;
  if (isArgument(first, 'nom', 'acc')) return isMaterialPhrase(first) && (first.count?.value ?? 1) !== 1 ? 1.5 : 0.1;
  // A value completes the work before it: "v hrúbke 5 cm".
  if (hasCategory(first, 'parameter')) return 1.5;
  return previous?.verb && !isArgument(first, 'gen') ? 1.2 : 0.4;
}

function calculateVerbStartCost(
  verb: Verb,
  second: Constituent | undefined,
  previous: Constituent | undefined,
): number {
  if (verb.form === 'infinitive') return hasRole(second, 'auxiliary', 'clitic', 'pronoun', 'verb') ? 0.3 : 1.5;
  // A copula opens its clause mostly as the host of an unstressed word: "bol tu", "je ich".
  const hostsWord = isClitic(second) || hasRole(second, 'pronoun') || hasKey(second, 'tu', 'tam', 'potrebne');
  if (verb.verbClass === 'be' && !hostsWord && isNounPhrase(previous)) return 0.9;
  // The genitive belongs to the quantity after the verb: "omietky padlo 32 vriec".
  const takesPartitive = ['go', 'remain'].includes(verb.verbClass) && isBareQuantity(second);
  if (takesPartitive && isMaterialPhrase(previous) && isArgument(previous, 'gen')) return 1.4;
  // An event rarely opens its clause after a place or a time that can open it: "do podkrovia napršalo".
  const isEvent = verb.verbClass === 'personal' || isWeatherVerb(verb) || (verb.verbClass === 'go' && isAgent(second));
  const followsOwnTime = hasPreposition(previous, 'o') && isTimeExpression(previous) && !isTimeExpression(second);
  if (isPrepositional(previous) && !isClitic(second) && (isEvent || followsOwnTime)) return 0.8;
  // An impersonal verb follows the person that it affects: "Marošovi privrelo palec".
  if (verb.form === 'past.neuter' && isPerson(previous) && isArgument(previous, 'dat') && !hostsWord) return 1.5;
  // A transitive verb rarely precedes both its subject and its object.
  return needsObject(verb) && isAgent(second) ? 1.2 : 0;
}

/** Returns how unusual it is for a clause to open with `first` and `second` after `previous`. */
export function calculateStartCost(
  first: Constituent | undefined,
  second: Constituent | undefined,
  previous: Constituent | undefined,
): number {
  if (isNounPhrase(first))
    return calculateAmountStartCost(first, previous) ?? calculatePhraseStartCost(first, second, previous);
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
  // "až" and "len" mark what is new, which ends a clause.
  if (hasKey(first, 'az', 'len', 'iba') && isNounPhrase(second)) return 1.2;
  if (hasRole(first, 'adjective')) return isClitic(second) || second?.verb ? 0.4 : 2;
  if (hasRole(first, 'adverb')) return previous?.verb ? 0.9 : 0.4;
  return 0;
}
