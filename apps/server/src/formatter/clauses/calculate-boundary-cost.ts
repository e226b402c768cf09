import { splitWords } from '../lexicon/split-text';
import {
  type Constituent,
  findFirstToken,
  hasKey,
  hasRole,
  isClitic,
  isDimensionAdjective,
  isWeakPronoun,
} from '../phrases/constituent';
import {
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isTimeExpression,
  isTitle,
} from '../phrases/noun-phrase';
import { findStockUnit, isBareQuantity, isCompatibleUnit } from '../phrases/quantity-predicates';
import { sliceBefore } from '../words/nearby-words';
import type { Token } from '../words/token';
import { isResultAdjective } from '../words/token-predicates';
import boundaryCosts from './boundary-costs.json';
import { UNGRAMMATICAL_COST } from './calculate-order-cost';
import { isConjunction, isInfinitive, isRelativePronoun, type VerbPosition } from './clause';
import { listBoundaryFeatures } from './list-boundary-features';

const COST_BY_FEATURE = new Map<string, number>(Object.entries(boundaryCosts));
/** Words that lean on the next one. */
const PROCLITIC_KEYS = splitWords('ako nastastie zial udajne az aj ani len iba');
const SPOKEN_COMMA_COST = -8;
const SEPARATED_PARTITIVE_COST = 4;
const RESUMED_CLAUSE_COST = -1;
/** How many constituents can separate a conjunction from its verb. */
const MAX_OPENING_LENGTH = 6;

/** Returns whether the clitic at `index` resumes a main clause: "tehly, čo zostali, | sme vyniesli". */
function isResumingClitic(parts: Constituent[], verbIndex: number, index: number): boolean {
  if (hasRole(parts[index - 1], 'comma')) return true;
  if (index > verbIndex + 1) return false;

  const opening = sliceBefore(parts, verbIndex, MAX_OPENING_LENGTH);
  const start = opening.findLastIndex((part) => hasRole(part, 'subordinator', 'verb'));
  const host = opening.slice(0, start).findLast((part) => part.role !== 'comma');
  if (hasKey(opening[start], 'ked')) return isTimeExpression(host);
  return isNounPhrase(host) && (isRelativePronoun(opening[start]) || hasKey(host.details[0], 'to', 'tomu', 'tom'));
}

/** Returns whether `adjective` completes `part`: "nič vážne", "máme hotové", "úplne mokrý", "dva nové". */
function governsAdjective(part: Constituent | undefined, adjective: Token): boolean {
  if (part?.verb) return part.verb.verbClass === 'have' && isResultAdjective(adjective);
  if (hasKey(part, 'uplne', 'velmi', 'prilis')) return true;

  const isBareNumber = isNounPhrase(part) && isBareQuantity(part) && !part.unit;
  if (isBareNumber && adjective.key.endsWith('ch')) return !/^(?:dalsich|zvysnych|hotovych)$/.test(adjective.key);

  const isLowCount = isBareNumber && (part.count?.value ?? 0) <= 4;
  const isOrdinal = /^(?:druhe|tretie|stvrte|piate|dalsie|zvysne|ostatne|posledne)$/.test(adjective.key);
  return adjective.key.endsWith('e') && (hasKey(part, 'nic', 'nieco') || (isLowCount && !isOrdinal));
}

/** Returns whether no clause can end between `last` and `first`. */
export function isInseparable(last: Constituent | undefined, first: Constituent | undefined): boolean {
  if (isConjunction(last) || hasRole(last, 'preposition') || hasKey(last, ...PROCLITIC_KEYS)) return true;
  if (hasRole(first, 'comma') || isWeakPronoun(first)) return true;

  if (last?.verb?.verbClass === 'modal' && isInfinitive(first)) return true;

  const isNegatedCopula = hasKey(last, 'nie') && first?.verb?.verbClass === 'be';
  const isTitleOfPerson = isTitle(first) && isNounPhrase(last) && isPerson(last) && isAgent(last) && !last.count;
  const isDimension = isDimensionAdjective(last) && hasRole(findFirstToken(first), 'number');
  return (
    isNegatedCopula || (first?.role === 'adjective' && governsAdjective(last, first)) || isTitleOfPerson || isDimension
  );
}

export function sumFeatureCosts(features: string[]): number {
  return features.reduce((sum, feature) => sum + (COST_BY_FEATURE.get(feature) ?? 0), 0);
}

/** Returns whether a boundary at `index` takes its material from a quantity: "penetrovali penetrácie | išlo 15 l". */
function separatesPartitive(parts: Constituent[], left: VerbPosition, index: number): boolean {
  const [last, first, second] = parts.slice(index - 1, index + 2);
  const isGenitive = isNounPhrase(last) && !last.count && isMaterialPhrase(last) && isArgument(last, 'gen');
  return (
    isGenitive &&
    left.verb.verbClass !== 'install' &&
    first?.verb?.verbClass === 'go' &&
    isNounPhrase(second) &&
    isBareQuantity(second) &&
    isCompatibleUnit(last, findStockUnit(second))
  );
}

/** Returns how unusual a clause boundary before `parts[index]` is, between the finite verbs `left` and `right`. */
export function calculateBoundaryCost(
  parts: Constituent[],
  left: VerbPosition,
  index: number,
  right: VerbPosition,
): number {
  const first = parts[index];
  if (isClitic(first)) return isResumingClitic(parts, left.index, index) ? RESUMED_CLAUSE_COST : UNGRAMMATICAL_COST;
  if (isInseparable(parts[index - 1], first)) return UNGRAMMATICAL_COST;

  const commaCost = hasRole(parts[index - 1], 'comma') ? SPOKEN_COMMA_COST : 0;
  const genitiveCost = separatesPartitive(parts, left, index) ? SEPARATED_PARTITIVE_COST : 0;
  return commaCost + genitiveCost + sumFeatureCosts(listBoundaryFeatures(parts, left, index, right));
}
