import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isCompatibleUnit,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  isTimeExpression,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import { isDigits } from '../words/token';
import { isFiniteVerb, type Segment } from './clause';

const MAX_MERGE_DISTANCE = 8;

function canTakeQuantity(phrase: Constituent | undefined, quantity: NounPhrase): phrase is NounPhrase {
  if (!isNounPhrase(phrase) || phrase.count || !isArgument(phrase, 'nom', 'acc', 'gen')) return false;
  if (hasCategory(phrase, 'compound') && !quantity.unit) return false;
  if (isMaterialPhrase(phrase)) return isDigits(quantity.count) && isCompatibleUnit(phrase, quantity.unit?.noun?.unit);
  return (hasCategory(phrase, 'unknown') || hasOption(phrase, 'unstocked')) && quantity.unit !== undefined;
}

export function mergeQuantity(material: NounPhrase, quantity: NounPhrase): NounPhrase {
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

/** Returns whether `part` can stand between a product and its `quantity` without being able to own that quantity. */
function isUnrelatedAdverbial(part: Constituent, quantity: NounPhrase): boolean {
  if (!isNounPhrase(part)) return hasRole(part, 'adverb', 'timeAdverb', 'comma', 'auxiliary') || isFiniteVerb(part);
  if (hasCategory(part, 'product', 'unknown') || hasCategory(part.attribute, 'product')) return false;
  const isProductUnit = ['ks', 'm', 'm²'].includes(quantity.unit?.noun?.unit ?? 'ks');
  if (hasCategory(part, 'compound')) return isPrepositional(part) && isProductUnit;
  return isPrepositional(part) || isTimeExpression(part) || (hasCategory(part, 'machine') && isArgument(part, 'ins'));
}

/** Merges a final `quantity` with the product that the clause installs: "kládli sme dlažbu na terče, 22 m²". */
function mergeIntoObject(parts: Constituent[], quantity: NounPhrase): Constituent[] | undefined {
  const verbIndex = parts.findIndex(isFiniteVerb);
  const verb = parts[verbIndex]?.verb;
  if (verb?.verbClass !== 'install' || verb.isNegated || !quantity.unit) return undefined;

  const objectIndex = parts.findLastIndex((part) => !isUnrelatedAdverbial(part, quantity));
  const object = parts[objectIndex];
  const isOnlyObject = parts.every((part) => part === object || !isArgument(part, 'acc') || isAgent(part));
  if (!isOnlyObject || !hasCategory(object, 'product') || !canTakeQuantity(object, quantity)) return undefined;

  const statement = hasRole(parts.at(-1), 'comma') ? parts.slice(0, -1) : parts;
  const amount = mergeQuantity(object, quantity);
  // A written sentence does not start with a digit, so a fronted object moves after the verb.
  return statement.toSpliced(objectIndex, 1).toSpliced(Math.max(objectIndex, verbIndex), 0, amount);
}

function mergeIntoClause(
  parts: Constituent[],
  part: Constituent,
  next: Constituent | undefined,
): Constituent[] | undefined {
  if (!isNounPhrase(part) || !isBareQuantity(part) || part.preposition) return undefined;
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

/** Returns whether `part` is an amount that completes no verb: "natreli lazúrou dve plechovky". */
export function isTrailingAmount(part: Constituent, previous: Constituent | undefined): boolean {
  if (!isNounPhrase(part) || !part.count || part.preposition) return false;
  if (hasRole(previous, 'comma')) return true;
  if (!hasCategory(previous, 'product', 'compound', 'unknown')) return false;
  return part.head ? hasOption(part, 'piece') && !part.attribute : isBareQuantity(part) && part.unit !== undefined;
}
