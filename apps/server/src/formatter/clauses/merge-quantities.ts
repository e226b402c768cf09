import {
  type Constituent,
  hasCategory,
  hasKey,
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
  if (hasCategory(phrase, 'compound') && !quantity.unit) return false;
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
  // "zásuvky a vypínače, spolu 40 kusov" counts both materials.
  const conjunction = isNounPhrase(parts[adjacentIndex - 2]) ? parts[adjacentIndex - 1] : undefined;
  const isTotal = quantity.qualifiers.some(({ key }) => key === 'spolu') && hasRole(conjunction, 'coordinator');
  if (isTotal || hasKey(conjunction, 'aj')) return undefined;
  if (canTakeQuantity(adjacent, quantity)) return [...parts.slice(0, adjacentIndex), mergeQuantity(adjacent, quantity)];

  const topicIndex = parts.findLastIndex((part) => isArgument(part, 'nom', 'acc', 'gen') || hasRole(part, 'comma'));
  const topic = parts[topicIndex];
  // In a list, the verb stands before the first item: "minuli sme 4 palety tehál, malty z miešačky 11 vriec".
  const followsAmount = parts
    .slice(Math.max(topicIndex - 2, 0), topicIndex)
    .some((part) => isNounPhrase(part) && part.unit);
  const precedesVerb = parts.slice(topicIndex).some(isFiniteVerb);
  const isPartitive = isArgument(topic, 'gen') && (followsAmount || precedesVerb);
  if (!isPartitive || !canTakeQuantity(topic, quantity)) return undefined;
  const amount = mergeQuantity(selectCase(topic, 'gen'), quantity);
  return precedesVerb ? [...parts.toSpliced(topicIndex, 1), amount] : parts.with(topicIndex, amount);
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

/** Returns whether `part` is an amount that completes no verb: "natreli lazúrou dve plechovky". */
export function isTrailingAmount(part: Constituent, previous: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || !part.count || part.preposition) return false;
  if (hasRole(previous, 'comma')) return true;
  if (!hasCategory(previous, 'product', 'compound', 'unknown')) return false;
  return part.head ? hasOption(part, 'piece') && !part.attribute : isBareQuantity(part) && part.unit !== undefined;
}
