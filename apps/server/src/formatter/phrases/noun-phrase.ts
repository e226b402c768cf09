import { isMaterial } from '../dictionary/noun-predicates';
import type { NounCategory } from '../dictionary/reading';
import { TITLES } from '../lexicon/names';
import type { GrammaticalCase } from '../morphology/grammar';
import { isPersonCount } from '../words/token-predicates';
import { type Constituent, hasKey, hasRole, type NounPhrase } from './constituent';

export function isNounPhrase(part: Constituent | undefined): part is NounPhrase {
  return part?.role === 'nounPhrase';
}

export function hasCategory(part: Constituent | undefined, ...categories: NounCategory[]): boolean {
  const noun = isNounPhrase(part) ? part.head?.noun : undefined;
  return noun !== undefined && categories.includes(noun.category);
}

/** Returns whether the lexicon gives the head of `phrase` the flag `option`. */
export function hasOption(phrase: NounPhrase | undefined, option: string): boolean {
  return option in (phrase?.head?.noun?.standard.options ?? {});
}

/** Returns whether `part` is a noun phrase whose normalized head is one of `keys`. */
export function hasHead(part: Constituent | undefined, ...keys: string[]): boolean {
  return isNounPhrase(part) && hasKey(part.head, ...keys);
}

export function isMaterialPhrase(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && isMaterial(part.head?.noun);
}

/** Returns whether `phrase` names a material, or something that is measured like one: "sutina". */
export function isMeasurable(phrase: NounPhrase): boolean {
  return isMaterialPhrase(phrase) || hasOption(phrase, 'unstocked');
}

export function isTimeExpression(part: Constituent | undefined): boolean {
  if (!isNounPhrase(part)) return part?.role === 'timeAdverb';
  return hasCategory(part, 'time') || hasRole(part.details[0], 'clockTime', 'timeAdverb');
}

export function isPerson(part: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || part.head) return hasCategory(part, 'person');
  return part.details[0]?.role === 'name' || isPersonCount(part.count);
}

/** Returns whether `part` is a noun phrase without a preposition that can be in one of `cases`, and is not a time. */
export function isArgument(part: Constituent | undefined, ...cases: GrammaticalCase[]): boolean {
  if (!isNounPhrase(part) || part.preposition || isTimeExpression(part)) return false;
  return cases.some((grammaticalCase) => part.cases.includes(grammaticalCase));
}

/** Returns whether `part` is a nominative that can perform an action. */
export function isAgent(part: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || !isArgument(part, 'nom')) return false;
  return isPerson(part) || hasCategory(part, 'machine', 'organization') || hasOption(part, 'animal');
}

/** Returns whether `part` is a machine in the instrumental: "bagrom". */
export function isMachineInstrument(part: Constituent | undefined): boolean {
  return hasCategory(part, 'machine') && isArgument(part, 'ins');
}

/** Returns whether `part` is a preposition with a pronoun: "na ňu". */
export function hasPronounComplement(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && hasRole(part.details[0], 'pronoun');
}

export function isTitle(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && TITLES.includes(part.head?.text ?? '');
}

export function isTemperature(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && hasKey(part.qualifiers.at(-1), 'minus', 'plus');
}

export function isPrepositional(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.preposition !== undefined;
}

export function hasPreposition(part: Constituent | undefined, ...keys: string[]): boolean {
  return isNounPhrase(part) && hasKey(part.preposition, ...keys);
}
