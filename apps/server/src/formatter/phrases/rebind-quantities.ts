import {
  type Constituent,
  hasCategory,
  hasKey,
  hasRole,
  isArgument,
  isBareQuantity,
  isCompatibleUnit,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  type NounPhrase,
  removeQuantity,
} from './noun-phrase';
import { resolveCases } from './resolve-cases';

const MAX_DISTANCE = 4;

function isSkipped(part: Constituent): boolean {
  return hasRole(part, 'verb', 'auxiliary', 'clitic', 'particle', 'adverb');
}

/** Returns whether the last of `precedingParts` is a material or a pronoun that still awaits its quantity. */
function awaitsQuantity(precedingParts: Constituent[]): boolean {
  const adjacent = precedingParts.findLast((part) => !isPrepositional(part) || isMaterialPhrase(part));
  if (isNounPhrase(adjacent) && isMaterialPhrase(adjacent)) return !adjacent.count;

  const owner = precedingParts.findLast((part) => !isSkipped(part));
  if (!isNounPhrase(owner)) return hasKey(owner, 'ho', 'jej', 'ich');
  if (owner.count || !isMaterialPhrase(owner)) return false;

  const followsVerb = hasRole(precedingParts[precedingParts.indexOf(owner) - 1], 'verb', 'auxiliary');
  return isArgument(owner, 'gen') && !followsVerb;
}

function isMisbound(phrase: NounPhrase, precedingParts: Constituent[], next: Constituent | undefined): boolean {
  if (!phrase.count || phrase.preposition || !phrase.head) return false;
  if (isMaterialPhrase(phrase) && isNounPhrase(next) && next.count && !next.preposition) {
    const unit = phrase.unit?.noun?.unit;
    // An area measures the work, and the compound has the next quantity: "210 m² | omietky išlo 80 vriec".
    const isExtent =
      unit === 'm²' &&
      hasCategory(phrase, 'compound') &&
      isBareQuantity(next) &&
      !hasRole(precedingParts.at(-1), 'verb', 'auxiliary');
    return isExtent || !isCompatibleUnit(phrase, unit) || awaitsQuantity(precedingParts);
  }
  // The noun can also open the next clause: "hrebenáče 60 kusov | laty neprišli".
  const canBeDirect = phrase.head.slots?.includes('nom.pl') === true && phrase.unit !== undefined;
  return (
    canBeDirect &&
    isMaterialPhrase(precedingParts.at(-1)) &&
    isArgument(precedingParts.at(-1), 'nom', 'acc', 'gen') &&
    awaitsQuantity(precedingParts)
  );
}

function splitPhrase(phrase: NounPhrase): NounPhrase[] {
  return [{ ...phrase, modifiers: [], head: undefined, details: [], slots: [] }, resolveCases(removeQuantity(phrase))];
}

/**
 * Separates a quantity from the material after it in a list whose quantities follow their materials. In "cementu
 * 5 vriec piesku 2 tony", the 5 bags are not sand.
 */
export function rebindQuantities(parts: Constituent[]): Constituent[] {
  const result: Constituent[] = [];
  for (const [index, part] of parts.entries()) {
    const next = parts
      .slice(index + 1, index + 1 + MAX_DISTANCE)
      .find((word) => !isSkipped(word) && !isPrepositional(word));
    const precedingParts = result.slice(-1 - MAX_DISTANCE);
    result.push(...(isNounPhrase(part) && isMisbound(part, precedingParts, next) ? splitPhrase(part) : [part]));
  }
  return result;
}
