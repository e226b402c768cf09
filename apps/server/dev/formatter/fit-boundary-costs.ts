import type { BoundaryExample, Candidate } from './list-boundary-examples';

const EPOCH_COUNT = 20;
const LEARNING_RATE = 0.04;
const WEIGHT_DECAY = 0.003;
/** Smaller costs are left out, which keeps the table short. */
const MIN_COST = 0.15;

function calculateWeight({ features, grammarCost }: Candidate, costs: Map<string, number>): number {
  return Math.exp(-features.reduce((sum, feature) => sum + (costs.get(feature) ?? 0), grammarCost));
}

/** Takes one gradient step that makes the marked candidate of `example` more probable. */
function updateCosts(costs: Map<string, number>, example: BoundaryExample): void {
  const weights = example.map((candidate) => calculateWeight(candidate, costs));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);

  for (const [index, { features, isMarked }] of example.entries()) {
    const excessProbability = (weights[index] ?? 0) / totalWeight - Number(isMarked);
    for (const feature of features) {
      const cost = costs.get(feature) ?? 0;
      costs.set(feature, cost + LEARNING_RATE * (excessProbability - WEIGHT_DECAY * cost));
    }
  }
}

/** Fits the cost of each feature by multinomial logistic regression. The result is deterministic. */
export function fitBoundaryCosts(examples: BoundaryExample[]): Record<string, number> {
  const costs = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const example of examples) updateCosts(costs, example);
  }

  return Object.fromEntries(
    [...costs]
      .filter(([, cost]) => Math.abs(cost) >= MIN_COST)
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .map(([feature, cost]) => [feature, Number(cost.toFixed(1))]),
  );
}
