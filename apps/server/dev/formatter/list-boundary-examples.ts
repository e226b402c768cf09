import { calculateOpeningCost } from '../../src/formatter/clauses/calculate-order-cost';
import { listFiniteVerbs } from '../../src/formatter/clauses/clause';
import { listBoundaryFeatures } from '../../src/formatter/clauses/list-boundary-features';
import { calculateClauseCost } from '../../src/formatter/clauses/list-clause-starts';
import type { Constituent } from '../../src/formatter/phrases/noun-phrase';
import type { MarkedDictation } from './read-marked-dictations';

export interface Candidate {
  features: string[];
  /** What the grammar rules charge for the two clauses. */
  grammarCost: number;
  isMarked: boolean;
}

/** Every possible position of one marked boundary. */
export type BoundaryExample = Candidate[];

function listCandidates(parts: Constituent[], markedIndex: number): Candidate[] {
  const [left, right, surplusVerb] = listFiniteVerbs(parts);
  if (!left || !right || surplusVerb) return [];

  return Array.from({ length: right.index - left.index }, (_value, offset) => {
    const index = left.index + 1 + offset;
    const grammarCost =
      calculateClauseCost(parts.slice(0, index), left.index, left.verb) +
      calculateClauseCost(parts.slice(index), right.index - index, right.verb) +
      calculateOpeningCost(parts.slice(index, right.index + 2));
    return { features: listBoundaryFeatures(parts, left, index, right), grammarCost, isMarked: index === markedIndex };
  });
}

/** Returns an example for each pair of adjacent clauses that have one finite verb each. */
export function listBoundaryExamples({ parts, starts }: MarkedDictation): BoundaryExample[] {
  return starts
    .map((start, position) => {
      const [previousStart = -1, end = parts.length] = [starts[position - 1], starts[position + 1]];
      if (Math.min(previousStart, start, end) < 0) return [];
      return listCandidates(parts.slice(previousStart, end), start - previousStart);
    })
    .filter((candidates) => candidates.some(({ isMarked }) => isMarked));
}
