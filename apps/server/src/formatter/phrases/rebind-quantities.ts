import { isConjunction } from '../clauses/clause';
import { PARTITIVE_PRONOUN_KEYS } from '../lexicon/function-words';
import { sliceAfter } from '../words/nearby-words';
import { type Constituent, hasKey, hasRole, isCliticHost, type NounPhrase, opensPredicate } from './constituent';
import { hasCategory, hasOption, isArgument, isMaterialPhrase, isNounPhrase, isPrepositional } from './noun-phrase';
import { findStockUnit, hasCount, isBareQuantity, isCompatibleUnit } from './quantity-predicates';
import { resolveCases } from './resolve-cases';
import { removeNoun, removeQuantity } from './transform-noun-phrase';

const MAX_DISTANCE = 4;

function isPredicateWord(part: Constituent): boolean {
  return hasRole(part, 'verb', 'auxiliary', 'clitic', 'particle', 'adverb', 'timeAdverb');
}

/** Returns whether the last of `precedingParts` is a material or a pronoun that still expects its quantity. */
function expectsQuantity(precedingParts: Constituent[]): boolean {
  const adjacent = precedingParts.findLast((part) => !isPrepositional(part) || isMaterialPhrase(part));
  if (isNounPhrase(adjacent) && isMaterialPhrase(adjacent)) return !adjacent.count;

  const owner = precedingParts.findLast((part) => !isPredicateWord(part));
  if (!isNounPhrase(owner)) return hasKey(owner, ...PARTITIVE_PRONOUN_KEYS);
  if (owner.count || !isMaterialPhrase(owner)) return false;

  const ownerIndex = precedingParts.indexOf(owner);
  const isObject = hasRole(precedingParts[ownerIndex - 1], 'verb', 'auxiliary') && isArgument(owner, 'acc');
  return isArgument(owner, 'gen') && !isObject;
}

/** Returns whether the unit of `phrase` measures the work instead of its material: "210 m² | omietky išlo 80 vriec". */
function isExtent(phrase: NounPhrase): boolean {
  return (
    phrase.unit?.noun?.category === 'measure' || (findStockUnit(phrase) === 'm²' && hasCategory(phrase, 'compound'))
  );
}

/** Returns whether the noun of `phrase` is a plural that opens a clause: "hrebenáče 60 kusov | laty neprišli". */
function opensNextClause(phrase: NounPhrase, precedingParts: Constituent[], next: Constituent | undefined): boolean {
  if (!phrase.head?.slots?.includes('nom.pl')) return false;
  const isCountable = hasCategory(phrase, 'product') && !hasOption(phrase, 'mass');
  if (!phrase.unit) return phrase.count?.role === 'quantifier' && isCountable && expectsQuantity(precedingParts);
  if (isCountable && !isCompatibleUnit(phrase, phrase.unit.noun?.unit)) return true;

  // Speech seldom fronts a counted object, so the noun alone is that of the next verb: "44 m² | zárubne sme rezali".
  const previous = precedingParts.at(-1);
  const precedesFirstPerson = next?.role === 'auxiliary' || next?.verb?.form === 'present.1pl';
  const isSubstance = hasCategory(phrase, 'compound') || hasOption(phrase, 'mass') || hasOption(phrase, 'unstocked');
  const opensSentence = !previous || isConjunction(previous) || hasRole(previous, 'comma', 'terminator');
  if (precedesFirstPerson && !isSubstance && !opensSentence) return true;
  const followsOwner = isMaterialPhrase(previous) ? isArgument(previous, 'nom', 'acc', 'gen') : opensPredicate(next);
  return followsOwner && expectsQuantity(precedingParts);
}

/** Returns whether `followingParts` state a quantity that lacks its material: "išlo 7 kg", "sme natiahli 40 m". */
function startsBareConsumption(followingParts: Constituent[]): boolean {
  const verbClass = followingParts.find((part) => part.verb)?.verb?.verbClass;
  const quantity = followingParts.find((part) => !isPredicateWord(part));
  const hasOwnOpening = hasRole(followingParts[0], 'verb') && hasKey(followingParts[1], 'tam');
  const isUse = verbClass === 'go' || verbClass === 'consume' || hasRole(followingParts[0], 'auxiliary');
  return isUse && isBareQuantity(quantity) && !isPrepositional(quantity) && !hasOwnOpening;
}

/** Returns whether the material of `phrase` opens the next clause, whose own quantity is in `followingParts`. */
function ownsLaterQuantity(phrase: NounPhrase, precedingParts: Constituent[], followingParts: Constituent[]): boolean {
  const [first, second] = followingParts;
  const canOpenClause = opensPredicate(first) && !isCliticHost(first, second);
  if (canOpenClause && isExtent(phrase)) return true;
  if (phrase.preposition) return false;

  if (canOpenClause && startsBareConsumption(followingParts)) return true;
  if (isExtent(phrase) && isPrepositional(first) && startsBareConsumption(followingParts.slice(1))) return true;
  return !isCompatibleUnit(phrase, findStockUnit(phrase)) || expectsQuantity(precedingParts);
}

function isMisbound(phrase: NounPhrase, precedingParts: Constituent[], followingParts: Constituent[]): boolean {
  // The quantity already has its material in "išlo ho 40 metrov".
  const [first, second] = followingParts;
  const followsPartitive = hasKey(precedingParts.at(-1), 'ho', 'jej', 'toho') && hasRole(precedingParts.at(-2), 'verb');
  if (followsPartitive && !phrase.preposition && opensPredicate(first) && !isCliticHost(first, second)) return true;

  const next = followingParts.find((part) => !isPredicateWord(part) && !isPrepositional(part));
  if (isMaterialPhrase(phrase) && hasCount(next)) return ownsLaterQuantity(phrase, precedingParts, followingParts);

  const nextWord = followingParts.find((part) => !hasRole(part, 'particle', 'adverb'));
  return !phrase.preposition && opensNextClause(phrase, precedingParts, nextWord);
}

function splitPhrase(phrase: NounPhrase): NounPhrase[] {
  return [removeNoun(phrase), resolveCases({ ...removeQuantity(phrase), preposition: undefined })];
}

/**
 * Separates a quantity from the material after it in a list whose quantities follow their materials. In "cementu
 * 5 vriec piesku 2 tony", the 5 bags are not sand.
 */
export function rebindQuantities(parts: Constituent[]): Constituent[] {
  const result: Constituent[] = [];
  for (const [index, part] of parts.entries()) {
    const isSplit =
      isNounPhrase(part) &&
      part.count &&
      part.head &&
      isMisbound(part, result.slice(-1 - MAX_DISTANCE), sliceAfter(parts, index, MAX_DISTANCE));
    result.push(...(isSplit ? splitPhrase(part) : [part]));
  }
  return result;
}
