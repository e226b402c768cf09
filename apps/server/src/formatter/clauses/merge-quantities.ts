import { isIntransitive } from '../dictionary/verb-predicates';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  isAgent,
  isArgument,
  isMachineInstrument,
  isMaterialPhrase,
  isMeasurable,
  isNounPhrase,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import {
  findStockUnit,
  hasProductUnit,
  isBarePieceCount,
  isBareQuantity,
  isCompatibleUnit,
  isExtentUnit,
} from '../phrases/quantity-predicates';
import { mergeQuantity, selectCase } from '../phrases/transform-noun-phrase';
import { sliceBefore } from '../words/nearby-words';
import { isDigits } from '../words/token-predicates';
import { isFiniteVerb, type Segment } from './clause';

const MAX_MERGE_DISTANCE = 8;

function canTakeQuantity(phrase: Constituent | undefined, quantity: NounPhrase): phrase is NounPhrase {
  if (!isNounPhrase(phrase) || phrase.count || !isArgument(phrase, 'nom', 'acc', 'gen')) return false;
  if (hasCategory(phrase, 'compound') && !quantity.unit) return false;
  if (isMaterialPhrase(phrase)) return isDigits(quantity.count) && isCompatibleUnit(phrase, findStockUnit(quantity));
  return (hasCategory(phrase, 'unknown') || hasOption(phrase, 'unstocked')) && quantity.unit !== undefined;
}

/** Returns the index of the last constituent that can own a later quantity or that separates it from its owner. */
function findTopicIndex(parts: Constituent[]): number {
  return parts.findLastIndex(
    (part) =>
      isArgument(part, 'nom', 'acc', 'gen') ||
      (isArgument(part, 'ins') && isMaterialPhrase(part)) ||
      hasRole(part, 'comma'),
  );
}

/** Merges `quantity` with its material in `parts`, or returns `undefined` when it has none there. */
function mergeIntoParts(parts: Constituent[], quantity: NounPhrase): Constituent[] | undefined {
  const adjacentIndex = parts.length - (hasRole(parts.at(-1), 'comma') ? 2 : 1);
  const adjacent = parts[adjacentIndex];
  // "zásuvky a vypínače, spolu 40 kusov" counts both materials.
  const conjunction = isNounPhrase(parts[adjacentIndex - 2]) ? parts[adjacentIndex - 1] : undefined;
  const isSharedTotal = quantity.qualifiers.some(({ key }) => key === 'spolu') && hasRole(conjunction, 'coordinator');
  if (isSharedTotal || hasKey(conjunction, 'aj')) return undefined;
  if (canTakeQuantity(adjacent, quantity)) return [...parts.slice(0, adjacentIndex), mergeQuantity(adjacent, quantity)];

  const topicIndex = findTopicIndex(parts);
  const topic = parts[topicIndex];
  // In a list, the verb stands before the first item: "minuli sme 4 palety tehál, malty z miešačky 11 vriec".
  const followsAmount = sliceBefore(parts, topicIndex, 2).some((part) => isNounPhrase(part) && part.unit);
  const precedesVerb = parts.slice(topicIndex).some(isFiniteVerb);
  const isPartitive = isArgument(topic, 'gen') && (followsAmount || precedesVerb);
  if (!isPartitive || !canTakeQuantity(topic, quantity)) return undefined;
  const amount = mergeQuantity(selectCase(topic, 'gen'), quantity);
  return precedesVerb ? [...parts.toSpliced(topicIndex, 1), amount] : parts.with(topicIndex, amount);
}

/** Returns whether `part` can stand between a product and its `quantity` without being able to own that quantity. */
function isUnrelatedAdverbial(part: Constituent, quantity: NounPhrase): boolean {
  if (!isNounPhrase(part)) {
    return hasRole(part, 'adverb', 'timeAdverb', 'comma', 'auxiliary', 'particle') || isFiniteVerb(part);
  }
  if (hasCategory(part, 'product', 'unknown') || hasCategory(part.attribute, 'product')) return false;
  if (hasCategory(part, 'compound')) return isPrepositional(part) && hasProductUnit(quantity);
  return isPrepositional(part) || isTimeExpression(part) || isMachineInstrument(part);
}

function isCountableObject(object: NounPhrase, quantity: NounPhrase): boolean {
  if (hasCategory(object, 'product')) return canTakeQuantity(object, quantity);
  if (hasCategory(object, 'compound')) {
    return !isExtentUnit(findStockUnit(quantity)) && !hasOption(object, 'surface') && canTakeQuantity(object, quantity);
  }
  const isPluralObject = isArgument(object, 'acc') && !object.count && object.slots.includes('acc.pl');
  return hasCategory(object, 'general') && isPluralObject && !quantity.unit && isDigits(quantity.count);
}

/** Merges a final `quantity` with the product that the clause installs: "kládli sme dlažbu na terče, 22 m²". */
function mergeIntoObject(parts: Constituent[], quantity: NounPhrase): Constituent[] | undefined {
  const verbIndex = parts.findIndex(isFiniteVerb);
  const verb = parts[verbIndex]?.verb;
  // A number without a unit counts the object only directly after the verb: "okná sme osadili dve".
  const followsVerb = parts.slice(verbIndex + 1).every((part) => hasRole(part, 'particle'));
  if (!verb || verb.isNegated || isIntransitive(verb)) return undefined;
  if (!followsVerb && !(quantity.unit && verb.verbClass === 'install')) return undefined;

  const objectIndex = parts.findLastIndex((part) => !isUnrelatedAdverbial(part, quantity));
  const object = parts[objectIndex];
  const isOnlyObject = parts.every((part) => part === object || !isArgument(part, 'acc') || isAgent(part));
  if (!isOnlyObject || !isNounPhrase(object) || !isCountableObject(object, quantity)) return undefined;

  const statement = hasRole(parts.at(-1), 'comma') ? parts.slice(0, -1) : parts;
  const amount = mergeQuantity(object, quantity);
  // A written sentence does not start with a digit, so a fronted object moves after the verb.
  const amountIndex = followsVerb ? statement.length : Math.max(objectIndex, verbIndex);
  return statement.toSpliced(objectIndex, 1).toSpliced(amountIndex, 0, amount);
}

/** Returns whether `phrase` counts containers without naming their content: "dve plechovky", "tri kontajnery". */
function isEmptyContainer(phrase: NounPhrase): boolean {
  const isVessel = isBarePieceCount(phrase) && hasCategory(phrase, 'part');
  const isWasteContainer = ['kontajner', 'fúrik'].includes(phrase.head?.noun?.standard.head ?? '');
  return isVessel || (isWasteContainer && phrase.count !== undefined && !phrase.attribute);
}

/** Makes a fronted material the genitive of its `container`: "laku išli dve plechovky". */
function mergeIntoContainer(parts: Constituent[], container: NounPhrase): Constituent[] | undefined {
  const index = findTopicIndex(parts);
  const material = parts[index];
  if (!isNounPhrase(material) || material.count || !isArgument(material, 'gen')) return undefined;

  if (!isMeasurable(material) || !parts.slice(index).some(isFiniteVerb)) return undefined;
  return [...parts.toSpliced(index, 1), { ...container, attribute: selectCase(material, 'gen') }];
}

function mergeIntoClause(
  parts: Constituent[],
  part: Constituent,
  next: Constituent | undefined,
): Constituent[] | undefined {
  if (!isNounPhrase(part) || part.preposition) return undefined;
  if (isEmptyContainer(part)) return mergeIntoContainer(parts, part);
  if (!isBareQuantity(part)) return undefined;
  const isFinal = !next || hasRole(next, 'comma', 'coordinator');
  return mergeIntoParts(parts, part) ?? (isFinal ? mergeIntoObject(parts, part) : undefined);
}

/** Joins a material and its later quantity in one clause: "betón, 3 kubíky", "lepidla išlo 13 vriec". */
export function mergeQuantities(segment: Segment): Segment {
  const parts: Constituent[] = [];
  for (const [index, part] of segment.parts.entries()) {
    const recentParts = parts.splice(-MAX_MERGE_DISTANCE);
    parts.push(...(mergeIntoClause(recentParts, part, segment.parts[index + 1]) ?? [...recentParts, part]));
  }

  return { ...segment, parts };
}
