import { expect, test } from 'vitest';
import { fitBoundaryCosts } from '../../dev/formatter/fit-boundary-costs';
import {
  type MarkedDictation,
  parseMarkedDictation,
  readMarkedDictations,
} from '../../dev/formatter/read-marked-dictations';
import { listClauseStarts } from '../../src/formatter/clauses/list-clause-starts';
import { formatTranscript } from '../../src/formatter/format-transcript';

/** Returns the share of the marked boundaries that `listClauseStarts` finds. */
function calculateBoundaryRecall(dictations: MarkedDictation[]): number {
  const results = dictations.flatMap(({ parts, starts }) => {
    const foundStarts = listClauseStarts(parts);
    return starts.slice(1).map((start) => foundStarts.includes(start));
  });
  return results.filter(Boolean).length / results.length;
}

test('finds at least 96 % of the marked clause boundaries', () => {
  const dictations = readMarkedDictations();

  expect(calculateBoundaryRecall(dictations)).toBeGreaterThanOrEqual(0.96);
}, 30_000);

test('parseMarkedDictation gives the index of the first constituent of each clause', () => {
  expect(parseMarkedDictation('dosku sme zakryli | v noci mrzlo').starts).toEqual([0, 3]);
});

test('fitBoundaryCosts lowers the cost of the features of a marked boundary', () => {
  const example = [
    { features: ['| time'], grammarCost: 0, isMarked: true },
    { features: ['time |'], grammarCost: 0, isMarked: false },
  ];

  expect(fitBoundaryCosts([example])).toEqual({ '| time': -0.3, 'time |': 0.3 });
});

test.each([
  [
    'an infinitive to the verb that governs it',
    'valec neprišiel hutniť budeme zajtra',
    'Valec neprišiel. Hutniť sa bude zajtra.',
  ],
  [
    'a number to the pronoun that it counts',
    'bolo nás deväť manitou podávalo palety',
    'Na stavbe bolo 9 pracovníkov. Teleskopický manipulátor podával palety.',
  ],
  [
    'an adjective to the subject that it describes',
    'steny budú farebné odtiene vyberie majiteľ',
    'Steny budú farebné. Odtiene vyberie majiteľ.',
  ],
  [
    'a compound to its own quantity',
    'odťažili sme 30 centimetrov kameniva sme naviezli 40 ton',
    'Odťažilo sa 30 cm. Naviezlo sa 40 t kameniva.',
  ],
  [
    'a past condition to the clause after it',
    'natreli sme dosku kým to schlo upratali sme',
    'Natrela sa doska. Kým to schlo, upratalo sa.',
  ],
  [
    'a future condition to the plan before it',
    'natrieme to keď to vyschne farbu kúpi šéf',
    'Natrie sa to, keď to vyschne. Farbu kúpi šéf.',
  ],
])('attaches %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});
