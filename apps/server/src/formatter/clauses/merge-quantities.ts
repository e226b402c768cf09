import {
  type Constituent,
  hasCategory,
  hasOption,
  hasRole,
  isArgument,
  isBareQuantity,
  isCompatibleUnit,
  isMaterialPhrase,
  isNounPhrase,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import { isDigits } from '../words/token';
import { isFiniteVerb, type Segment } from './clause';

const MAX_MERGE_DISTANCE = 7;

function canTakeQuantity(phrase: Constituent | undefined, quantity: NounPhrase): phrase is NounPhrase {
  if (!isNounPhrase(phrase) || phrase.count || !isArgument(phrase, 'nom', 'acc', 'gen')) return false;
  if (isMaterialPhrase(phrase)) return isDigits(quantity.count) && isCompatibleUnit(phrase, quantity.unit?.noun?.unit);
  return (hasCategory(phrase, 'unknown') || hasOption(phrase, 'unstocked')) && quantity.unit !== undefined;
}

function mergeQuantity(material: NounPhrase, quantity: NounPhrase): NounPhrase {
  const { qualifiers, count, unitModifiers, unit, cases } = quantity;
  // "malty" is the genitive of a mass noun, and "laty" is the plural of a countable one.
  const isMass = hasCategory(material, 'compound') || hasOption(material, 'mass') || unit?.noun?.unit === 'rolka';
  const { slots } = isMass && material.cases.includes('gen') ? selectCase(material, 'gen') : material;
  return {
    ...material,
    qualifiers,
    count,
    unitModifiers,
    unit,
    cases,
    slots,
    details: [...material.details, ...quantity.details],
  };
}

/** Merges `quantity` with its material in `parts`, or returns `undefined` when it has none there. */
function mergeIntoParts(parts: Constituent[], quantity: NounPhrase): Constituent[] | undefined {
  const adjacentIndex = parts.length - (hasRole(parts.at(-1), 'comma') ? 2 : 1);
  const adjacent = parts[adjacentIndex];
  if (canTakeQuantity(adjacent, quantity)) return [...parts.slice(0, adjacentIndex), mergeQuantity(adjacent, quantity)];

  const topicIndex = parts.findLastIndex((part) => isArgument(part, 'nom', 'acc', 'gen') || hasRole(part, 'comma'));
  const topic = parts[topicIndex];
  const isPartitive = isArgument(topic, 'gen') && parts.slice(topicIndex).some(isFiniteVerb);
  if (!isPartitive || !canTakeQuantity(topic, quantity)) return undefined;
  return [...parts.toSpliced(topicIndex, 1), mergeQuantity(selectCase(topic, 'gen'), quantity)];
}

/** Joins a material and its later quantity in one clause: "betón, 3 kubíky", "lepidla išlo 13 vriec". */
export function mergeQuantities(segment: Segment): Segment {
  const parts: Constituent[] = [];
  for (const part of segment.parts) {
    const recentParts = parts.splice(-MAX_MERGE_DISTANCE);
    const isQuantity = isNounPhrase(part) && isBareQuantity(part) && !part.preposition;
    parts.push(...((isQuantity ? mergeIntoParts(recentParts, part) : undefined) ?? [...recentParts, part]));
  }
  return { ...segment, parts };
}

/** Returns whether `part` is the unmerged amount of the material `previous`: "natreli lazúrou dve plechovky". */
export function isTrailingAmount(part: Constituent, previous: Constituent | undefined): boolean {
  if (!isMaterialPhrase(previous) || !isNounPhrase(part) || !part.count || part.preposition) return false;
  return part.head ? hasOption(part, 'piece') && !part.attribute : isBareQuantity(part) && part.unit !== undefined;
}
