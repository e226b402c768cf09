import { calculateHeadingCost, listHeadingFeatures } from '../../src/formatter/clauses/calculate-heading-cost';
import { calculateOpeningCost, UNGRAMMATICAL_COST } from '../../src/formatter/clauses/calculate-order-cost';
import { listFiniteVerbs } from '../../src/formatter/clauses/clause';
import { isInseparable } from '../../src/formatter/clauses/is-inseparable';
import { listBoundaryFeatures } from '../../src/formatter/clauses/list-boundary-features';
import { calculateClauseCost } from '../../src/formatter/clauses/list-clause-starts';
import type { Constituent } from '../../src/formatter/phrases/constituent';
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
      (isInseparable(parts[index - 1], parts[index]) ? UNGRAMMATICAL_COST : 0) +
      calculateClauseCost(parts.slice(0, index), left.index, left.verb) +
      calculateClauseCost(parts.slice(index), right.index - index, right.verb) +
      calculateOpeningCost(parts.slice(index, right.index + 2));
    return { features: listBoundaryFeatures(parts, left, index, right), grammarCost, isMarked: index === markedIndex };
  });
}

/** Lists the possible ends of a verbless heading before the first clause. A length of 0 is no heading. */
function listHeadingCandidates({ parts, starts }: MarkedDictation): Candidate[] {
  const [first] = listFiniteVerbs(parts);
  if (!first || starts.includes(-1)) return [];

  const markedLength = starts.findLast((start) => start <= first.index);
  const end = starts.find((start) => start > first.index);
  return Array.from({ length: first.index + 1 }, (_value, length) => {
    const grammarCost =
      calculateHeadingCost(parts, length, first.index) +
      calculateClauseCost(parts.slice(length, end), first.index - length, first.verb) +
      calculateOpeningCost(parts.slice(length, first.index + 2));
    return {
      features: listHeadingFeatures(parts, length, first.index),
      grammarCost,
      isMarked: length === markedLength,
    };
  }).filter(({ grammarCost }) => Number.isFinite(grammarCost));
}

/** Returns an example for the heading, and for each pair of adjacent clauses that have one finite verb each. */
export function listBoundaryExamples(dictation: MarkedDictation): BoundaryExample[] {
  const { parts, starts } = dictation;
  const clauseExamples = starts.map((start, clauseIndex) => {
    const previousStart = starts[clauseIndex - 1] ?? -1;
    const end = starts[clauseIndex + 1] ?? parts.length;
    if (Math.min(previousStart, start, end) < 0) return [];
    return listCandidates(parts.slice(previousStart, end), start - previousStart);
  });
  return [listHeadingCandidates(dictation), ...clauseExamples].filter((candidates) =>
    candidates.some(({ isMarked }) => isMarked),
  );
}
