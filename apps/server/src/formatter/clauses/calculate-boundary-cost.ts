import { hasClass } from '../dictionary/verb-predicates';
import { type Constituent, hasKey, hasRole, isClitic } from '../phrases/constituent';
import { isArgument, isMaterialPhrase, isNounPhrase, isTimeExpression } from '../phrases/noun-phrase';
import { findStockUnit, isBareQuantity, isCompatibleUnit } from '../phrases/quantity-predicates';
import { sliceBefore } from '../words/nearby-words';
import boundaryCosts from './boundary-costs.json';
import { UNGRAMMATICAL_COST } from './calculate-order-cost';
import { isRelativePronoun, type VerbPosition } from './clause';
import { isInseparable } from './is-inseparable';
import { listBoundaryFeatures } from './list-boundary-features';

const COST_BY_FEATURE = new Map<string, number>(Object.entries(boundaryCosts));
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

export function sumFeatureCosts(features: string[]): number {
  return features.reduce((sum, feature) => sum + (COST_BY_FEATURE.get(feature) ?? 0), 0);
}

/** Returns whether a boundary at `index` takes its material from a quantity: "penetrovali penetrácie | išlo 15 l". */
function separatesPartitive(parts: Constituent[], left: VerbPosition, index: number): boolean {
  const [last, first, second] = parts.slice(index - 1, index + 2);
  const isGenitive = isNounPhrase(last) && !last.count && isMaterialPhrase(last) && isArgument(last, 'gen');
  if (!isGenitive || left.verb.verbClass === 'install' || !hasClass(first?.verb, 'go')) return false;
  return isNounPhrase(second) && isBareQuantity(second) && isCompatibleUnit(last, findStockUnit(second));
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
