import { type FormattedLog, normalizeText } from '@logbook/domain';
import type { CorpusCase } from './read-corpus';

interface ItemScore {
  matchCount: number;
  /** The number of expected items plus the number of detected items. */
  itemCount: number;
}

interface CaseScore {
  materials: ItemScore;
  machines: ItemScore;
  missingPatterns: string[];
  forbiddenMatches: string[];
}

interface CorpusScore {
  materialF1: number;
  machineF1: number;
  requiredFactRate: number;
  noForbiddenPatternRate: number;
}

function matchesPattern(pattern: string, text: string): boolean {
  return new RegExp(pattern).test(normalizeText(text));
}

/** Pairs expected and detected items one-to-one by maximum bipartite matching. */
function scoreItems<Expected, Detected>(
  expectedItems: Expected[],
  detectedItems: Detected[],
  isMatch: (expected: Expected, detected: Detected) => boolean,
): ItemScore {
  const expectedByDetectedIndex = new Map<number, Expected>();

  function assignItem(expected: Expected, visitedIndexes: Set<number>): boolean {
    return detectedItems.some((detected, index) => {
      if (visitedIndexes.has(index) || !isMatch(expected, detected)) return false;
      visitedIndexes.add(index);
      const displaced = expectedByDetectedIndex.get(index);
      if (displaced !== undefined && !assignItem(displaced, visitedIndexes)) return false;
      expectedByDetectedIndex.set(index, expected);
      return true;
    });
  }

  for (const expected of expectedItems) assignItem(expected, new Set());
  return { matchCount: expectedByDetectedIndex.size, itemCount: expectedItems.length + detectedItems.length };
}

export function scoreCase(corpusCase: CorpusCase, result: FormattedLog): CaseScore {
  return {
    materials: scoreItems(
      corpusCase.materials,
      result.materials,
      (expected, detected) =>
        matchesPattern(expected.namePattern, detected.name) &&
        expected.qty === detected.qty &&
        expected.unit === detected.unit &&
        expected.direction === detected.direction,
    ),
    machines: scoreItems(corpusCase.machines, result.machines, ({ namePattern }, name) =>
      matchesPattern(namePattern, name),
    ),
    missingPatterns: corpusCase.requiredPatterns.filter((pattern) => !matchesPattern(pattern, result.formalText)),
    forbiddenMatches: corpusCase.forbiddenPatterns.filter((pattern) => matchesPattern(pattern, result.formalText)),
  };
}

function calculateF1(scores: ItemScore[]): number {
  const matchCount = scores.reduce((sum, score) => sum + score.matchCount, 0);
  const itemCount = scores.reduce((sum, score) => sum + score.itemCount, 0);
  return itemCount === 0 ? 1 : (2 * matchCount) / itemCount;
}

/** Returns the micro-averaged F1 of the items and the share of cases that satisfy their patterns. */
export function scoreCorpus(scores: CaseScore[]): CorpusScore {
  return {
    materialF1: calculateF1(scores.map((score) => score.materials)),
    machineF1: calculateF1(scores.map((score) => score.machines)),
    requiredFactRate: scores.filter((score) => score.missingPatterns.length === 0).length / scores.length,
    noForbiddenPatternRate: scores.filter((score) => score.forbiddenMatches.length === 0).length / scores.length,
  };
}
