import { type Constituent, hasKey, hasRole, isArgument, isClitic } from '../phrases/noun-phrase';
import { calculateOrderCost } from './calculate-order-cost';
import { calculateValencyCost } from './calculate-valency-cost';
import { isConjunction, isFiniteVerb } from './clause';

/** A clause boundary with the cheapest sequence of boundaries before it. */
interface Boundary {
  index: number;
  cost: number;
  previous?: Boundary;
}

/** How many constituents on each side of a verb are scored. The limit keeps the search linear. */
const MAX_SIDE_LENGTH = 9;
const HEADING_COST = 2.4;

/** Returns the cost of a verbless heading before the first clause: "fasáda východná strana | ráno sme …". */
function calculateHeadingCost(parts: Constituent[], length: number): number {
  if (length === 0) return 0;
  // A verb can open the clause after a heading only as the host of a clitic.
  if (parts[length]?.verb && !isClitic(parts[length + 1]) && !hasKey(parts[length + 1], 'tu')) return Infinity;

  const heading = parts.slice(0, length);
  const last = heading.at(-1);
  if (heading.some(isClitic) || isConjunction(last) || hasRole(last, 'particle', 'preposition')) return Infinity;
  return heading.some((part) => isArgument(part, 'nom')) ? HEADING_COST : 2 * HEADING_COST;
}

function listIndexes(first: number, last: number): number[] {
  const start = Math.max(first, last - MAX_SIDE_LENGTH);
  return Array.from({ length: last - start + 1 }, (_value, offset) => start + offset);
}

/** Returns where each clause of a sentence starts. A Viterbi search minimises the total cost of the clauses. */
export function listClauseStarts(parts: Constituent[]): number[] {
  const verbs = parts.flatMap((part, index) => (isFiniteVerb(part) ? [{ verb: part.verb, index }] : []));
  let boundaries = listIndexes(0, verbs[0]?.index ?? 0).map((index): Boundary => ({
    index,
    cost: calculateHeadingCost(parts, index),
  }));

  for (const [position, { verb, index: verbIndex }] of verbs.entries()) {
    const nextVerb = verbs[position + 1];
    const ends = nextVerb ? listIndexes(verbIndex + 1, nextVerb.index) : [parts.length];
    boundaries = ends.map((end) =>
      boundaries
        .map((start): Boundary => {
          const clause = parts.slice(start.index, end);
          const offset = verbIndex - start.index;
          const cost =
            calculateOrderCost(clause, offset, parts[start.index - 1]) +
            calculateValencyCost(clause.slice(0, offset + MAX_SIDE_LENGTH), offset, verb);
          return { index: end, cost: start.cost + cost, previous: start };
        })
        .reduce((cheapest, candidate) => (candidate.cost < cheapest.cost ? candidate : cheapest)),
    );
  }

  const starts: number[] = [];
  for (let boundary = boundaries[0]?.previous; boundary; boundary = boundary.previous) starts.push(boundary.index);
  return [0, ...starts.reverse()];
}
