import { parseArgs } from 'node:util';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { readCorpus } from './read-corpus';
import { scoreCase, scoreCorpus } from './score-corpus';

const { values, positionals } = parseArgs({ options: { failures: { type: 'boolean' } }, allowPositionals: true });

const evaluations = readCorpus(positionals[0]).map((corpusCase) => {
  const result = formatTranscript(corpusCase.transcript);
  return { corpusCase, result, score: scoreCase(corpusCase, result) };
});

if (values.failures) {
  for (const { corpusCase, result, score } of evaluations) {
    if (Object.values(scoreCorpus([score])).every((figure) => figure === 1)) continue;
    const { id, transcript, materials, machines } = corpusCase;
    console.log(JSON.stringify({ id, transcript, expected: { materials, machines }, result, score }));
  }
}

const figures = scoreCorpus(evaluations.map(({ score }) => score));
console.log(`Cases                                ${evaluations.length}`);
console.log(`Material F1                          ${figures.materialF1.toFixed(3)}`);
console.log(`Machine F1                           ${figures.machineF1.toFixed(3)}`);
console.log(`Cases that keep every required fact  ${(figures.requiredFactRate * 100).toFixed(1)} %`);
console.log(`Cases with no forbidden pattern      ${(figures.noForbiddenPatternRate * 100).toFixed(1)} %`);
