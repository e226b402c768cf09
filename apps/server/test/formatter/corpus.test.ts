import { normalizeText } from '@logbook/domain';
import { describe, expect, test } from 'vitest';
import { CORPUS_SETS, type CorpusCase, readCorpusSet } from '../../dev/formatter/read-corpus';
import { scoreCase, scoreCorpus } from '../../dev/formatter/score-corpus';
import { formatTranscript } from '../../src/formatter/format-transcript';

function formatItems(transcript: string): string {
  const { materials, machines } = formatTranscript(transcript);
  return normalizeText(JSON.stringify({ materials, machines }));
}

describe.each(CORPUS_SETS)('the corpus set %s', (name) => {
  const corpus = readCorpusSet(name);
  const figures = scoreCorpus(
    corpus.map((corpusCase) => scoreCase(corpusCase, formatTranscript(corpusCase.transcript))),
  );

  test.each([
    ['materialF1', 0.97],
    ['machineF1', 0.98],
    ['requiredFactRate', 0.99],
    ['noForbiddenPatternRate', 0.97],
  ] as const)('reaches a %s of %d', (figure, minimum) => {
    expect(figures[figure]).toBeGreaterThanOrEqual(minimum);
  });

  test('gives the same items without diacritics', () => {
    const transcripts = corpus.map(({ transcript }) => transcript);

    const plainTranscripts = transcripts.map((transcript) => transcript.normalize('NFD').replace(/\p{M}/gu, ''));

    expect(plainTranscripts.map(formatItems)).toEqual(transcripts.map(formatItems));
  });
});

describe('scoreCase', () => {
  const emptyCase: CorpusCase = {
    id: 'case',
    transcript: '',
    referenceText: '',
    materials: [],
    machines: [],
    requiredPatterns: [],
    forbiddenPatterns: [],
  };
  const emptyResult = { formalText: '', materials: [], machines: [] };

  test('finds the pairing in which overlapping patterns all match', () => {
    const machines = [
      { name: 'píla', namePattern: 'pila' },
      { name: 'motorová píla', namePattern: 'motorova' },
    ];

    const score = scoreCase(
      { ...emptyCase, machines },
      { ...emptyResult, machines: ['Motorová píla', 'Okružná píla'] },
    );

    expect(score.machines).toEqual({ matchCount: 2, itemCount: 4 });
  });

  test('does not match a material with another quantity', () => {
    const material = { name: 'Betón', qty: 3, unit: 'm³', direction: 'used' } as const;

    const score = scoreCase(
      { ...emptyCase, materials: [{ ...material, namePattern: 'beton' }] },
      { ...emptyResult, materials: [{ ...material, qty: 4 }] },
    );

    expect(score.materials).toEqual({ matchCount: 0, itemCount: 2 });
  });

  test('reports a required pattern that formalText lacks', () => {
    const corpusCase = { ...emptyCase, requiredPatterns: ['rano', 'obed'] };

    const score = scoreCase(corpusCase, { ...emptyResult, formalText: 'Ráno sme murovali.' });

    expect(score.missingPatterns).toEqual(['obed']);
  });

  test('reports a forbidden pattern that formalText contains', () => {
    const corpusCase = { ...emptyCase, forbiddenPatterns: ['sme', 'kubik'] };

    const score = scoreCase(corpusCase, { ...emptyResult, formalText: 'Ráno sme murovali.' });

    expect(score.forbiddenMatches).toEqual(['sme']);
  });
});
