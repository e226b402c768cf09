import type { Verb } from '../dictionary/reading';
import { type Constituent, hasRole } from '../phrases/constituent';
import { calculateBoundaryCost, sumFeatureCosts } from './calculate-boundary-cost';
import { calculateHeadingCost, listHeadingFeatures } from './calculate-heading-cost';
import { calculateInfinitiveCost } from './calculate-infinitive-cost';
import { calculateOpeningCost, calculateOrderCost, calculateVerbFormCost } from './calculate-order-cost';
import { calculateValencyCost } from './calculate-valency-cost';
import { isConjunction, isInfinitive, listFiniteVerbs, type VerbPosition } from './clause';

/** A clause boundary with the cheapest sequence of boundaries before it. */
interface Boundary {
  index: number;
  cost: number;
  previous?: Boundary;
}

/** How many constituents on each side of a verb are scored. The limit keeps the search linear. */
const MAX_SIDE_LENGTH = 9;

/** The search extends this many paths at each verb, and only those within `BEAM_COST` of the cheapest. */
const BEAM_WIDTH = 3;
const BEAM_COST = 4;

function listIndexes(first: number, last: number): number[] {
  const start = Math.max(first, last - MAX_SIDE_LENGTH);
  return Array.from({ length: last - start + 1 }, (_value, offset) => start + offset);
}

function pruneBoundaries(boundaries: Boundary[]): Boundary[] {
  if (boundaries.length === 1) return boundaries;
  const sorted = boundaries.toSorted((left, right) => left.cost - right.cost);
  const maxCost = (sorted[0]?.cost ?? 0) + BEAM_COST;
  return sorted.filter(({ cost }) => cost <= maxCost);
}

export function calculateClauseCost(clause: Constituent[], verbIndex: number, verb: Verb): number {
  return (
    calculateOrderCost(clause, verbIndex, verb) +
    calculateVerbFormCost(clause, verb) +
    calculateInfinitiveCost(clause, verb) +
    calculateValencyCost(clause.slice(0, verbIndex + MAX_SIDE_LENGTH), verbIndex, verb)
  );
}

/** Returns whether a comma or a conjunction marks a boundary before `parts[index]`. */
function isMarked(parts: Constituent[], index: number): boolean {
  const opensRelativeClause = hasRole(parts[index], 'preposition') && hasRole(parts[index + 1], 'subordinator');
  return hasRole(parts[index - 1], 'comma') || isConjunction(parts[index]) || opensRelativeClause;
}

/** Returns the possible boundaries between the verbs `left` and `right`. A comma or "lebo" leaves few of them. */
function listEnds(parts: Constituent[], left: VerbPosition, right: VerbPosition): Boundary[] {
  const allIndexes = listIndexes(left.index + 1, right.index);
  const gap = parts.slice(allIndexes[0], right.index);
  const hasMarker = gap.some((part) => hasRole(part, 'comma', 'subordinator')) && !gap.some(isInfinitive);
  const indexes = hasMarker ? allIndexes.filter((index) => isMarked(parts, index)) : allIndexes;
  if (indexes.length === 1) return indexes.map((index) => ({ index, cost: 0 }));

  // The opening cost is cheaper to calculate, so it prunes first.
  const openings = indexes.map((index) => ({ index, cost: calculateOpeningCost(parts.slice(index, right.index + 2)) }));
  return openings
    .filter(({ cost }) => hasMarker || cost < BEAM_COST)
    .map(({ index, cost }) => ({ index, cost: cost + calculateBoundaryCost(parts, left, index, right) }));
}

/** Returns the cheapest path to each of `ends` through the clause of `finiteVerb`. */
function extendPaths(parts: Constituent[], finiteVerb: VerbPosition, starts: Boundary[], ends: Boundary[]): Boundary[] {
  const hasAlternatives = starts.length * ends.length > 1;
  return ends.flatMap((end) => {
    const paths = starts.map((start) => {
      const clause = parts.slice(start.index, end.index);
      const clauseCost = hasAlternatives
        ? calculateClauseCost(clause, finiteVerb.index - start.index, finiteVerb.verb)
        : 0;
      return { index: end.index, cost: start.cost + clauseCost + end.cost, previous: start };
    });
    return pruneBoundaries(paths).slice(0, 1);
  });
}

/** Returns where each clause of a sentence starts. A beam search minimises the total cost of the clauses. */
export function listClauseStarts(parts: Constituent[]): number[] {
  const verbs = listFiniteVerbs(parts);
  const firstVerbIndex = verbs[0]?.index ?? 0;
  let boundaries: Boundary[] = listIndexes(0, firstVerbIndex).map((index) => ({
    index,
    cost:
      calculateHeadingCost(parts, index, firstVerbIndex) +
      sumFeatureCosts(listHeadingFeatures(parts, index, firstVerbIndex)) +
      calculateOpeningCost(parts.slice(index, firstVerbIndex + 2)),
  }));

  for (const [clauseIndex, verb] of verbs.entries()) {
    const nextVerb = verbs[clauseIndex + 1];
    const starts = pruneBoundaries(boundaries).slice(0, clauseIndex === 0 ? MAX_SIDE_LENGTH : BEAM_WIDTH);
    const ends = nextVerb ? listEnds(parts, verb, nextVerb) : [{ index: parts.length, cost: 0 }];
    boundaries = extendPaths(parts, verb, starts, pruneBoundaries(ends));
  }

  const indexes: number[] = [];
  for (let boundary = boundaries[0]?.previous; boundary; boundary = boundary.previous) indexes.push(boundary.index);
  return [0, ...indexes.reverse()];
}
