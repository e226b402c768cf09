import { writeFileSync } from 'node:fs';
import { fitBoundaryCosts } from './fit-boundary-costs';
import { listBoundaryExamples } from './list-boundary-examples';
import { readMarkedDictations } from './read-marked-dictations';

const examples = readMarkedDictations().flatMap(listBoundaryExamples);
const costs = fitBoundaryCosts(examples);
writeFileSync(
  new URL('../../src/formatter/clauses/boundary-costs.json', import.meta.url),
  `${JSON.stringify(costs, null, 2)}\n`,
);
console.log(`Fitted ${Object.keys(costs).length} costs to ${examples.length} clause boundaries.`);
