import type { Verb } from '../dictionary/reading';
import {
  type Constituent,
  findFirstToken,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isClitic,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { calculateBoundaryCost } from './calculate-boundary-cost';
import { calculateInfinitiveCost } from './calculate-infinitive-cost';
import { calculateOpeningCost, calculateOrderCost, calculateVerbFormCost } from './calculate-order-cost';
import { calculateValencyCost } from './calculate-valency-cost';
import { isConjunction, listFiniteVerbs } from './clause';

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
const BEAM_COST = 5;

const HEADING_COST = 2.4;

/** Returns the cost of a verbless heading before the first clause: "fasáda východná strana | ráno sme …". */
function calculateHeadingCost(parts: Constituent[], length: number, verbIndex: number): number {
  if (length === 0) return 0;
  if (hasRole(parts[length], 'comma') || isClitic(parts[length])) return Infinity;
  if (hasRole(parts[length - 1], 'comma')) return isArgument(parts[length], 'nom', 'acc') ? HEADING_COST : 0;
  if (parts.slice(length, verbIndex).some((part) => hasRole(part, 'comma'))) return Infinity;
  // A verb can open the clause after a heading only as the host of a clitic.
  if (parts[length]?.verb && !isClitic(parts[length + 1]) && !hasKey(parts[length + 1], 'tu', 'tam', 'to'))
    return Infinity;

  const heading = parts.slice(0, length);
  const last = heading.at(-1);
  if (heading.some(isClitic) || isConjunction(last) || hasRole(last, 'particle', 'preposition')) return Infinity;

  // A place after the heading's noun usually belongs to it: "násyp pod novú halu | od 6.30 h …".
  const placeCost = isPrepositional(parts[length]) && !isTimeExpression(parts[length]) ? 0.4 : 0;
  const startCost = findFirstToken(parts[length])?.followsPause ? -1 : placeCost;
  if (hasKey(heading[0], 'dnes') && isArgument(heading[1], 'nom') && !isAgent(heading[1])) return startCost;
  return startCost + (heading.some((part) => isArgument(part, 'nom')) ? HEADING_COST : 2 * HEADING_COST);
}

function listIndexes(first: number, last: number): number[] {
  const start = Math.max(first, last - MAX_SIDE_LENGTH);
  return Array.from({ length: last - start + 1 }, (_value, offset) => start + offset);
}

function keepCheapest(boundaries: Boundary[]): Boundary[] {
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

/** Returns where each clause of a sentence starts. A beam search minimises the total cost of the clauses. */
export function listClauseStarts(parts: Constituent[]): number[] {
  const verbs = listFiniteVerbs(parts);
  const firstVerbIndex = verbs[0]?.index ?? 0;
  let boundaries: Boundary[] = listIndexes(0, firstVerbIndex).map((index) => ({
    index,
    cost:
      calculateHeadingCost(parts, index, firstVerbIndex) + calculateOpeningCost(parts.slice(index, firstVerbIndex + 2)),
  }));

  for (const [position, { verb, index: verbIndex }] of verbs.entries()) {
    const nextVerb = verbs[position + 1];
    const starts = keepCheapest(boundaries).slice(0, position === 0 ? MAX_SIDE_LENGTH : BEAM_WIDTH);
    const ends = nextVerb
      ? listIndexes(verbIndex + 1, nextVerb.index).map((index) => ({
          index,
          cost:
            calculateBoundaryCost(parts, { verb, index: verbIndex }, index, nextVerb) +
            calculateOpeningCost(parts.slice(index, nextVerb.index + 2)),
        }))
      : [{ index: parts.length, cost: 0 }];
    boundaries = keepCheapest(ends).flatMap((end) => {
      const paths = starts.map((start) => {
        const clauseCost = calculateClauseCost(parts.slice(start.index, end.index), verbIndex - start.index, verb);
        return { index: end.index, cost: start.cost + clauseCost + end.cost, previous: start };
      });
      return keepCheapest(paths).slice(0, 1);
    });
  }

  const indexes: number[] = [];
  for (let boundary = boundaries[0]?.previous; boundary; boundary = boundary.previous) indexes.push(boundary.index);
  return [0, ...indexes.reverse()];
}
