import { formattedLogSchema, MAX_TRANSCRIPT_LENGTH } from '@logbook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCorpus } from '../../dev/formatter/read-corpus';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { parseWords } from '../../src/formatter/parse-transcript';

const PARAMETERS = { seed: 20_270_109, numRuns: 400 };

const corpusWords = readCorpus().flatMap(({ transcript }) => transcript.split(' '));

/** Words that become digits, alone or with their neighbours. */
function isNumeral(word: string): boolean {
  return parseWords(`o ${word}`).some(
    ({ text, value, key }) => value !== undefined || /\d/.test(text) || key.startsWith('cel'),
  );
}

function createTranscripts(words: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc
    .array(words, { minLength: 1, maxLength: 40, size: 'max' })
    .map((list) => list.join(' '))
    .filter((text) => text.trim() !== '');
}

function listNumbers(text: string): number[] {
  return (text.match(/\d+(?:,\d+)?/g) ?? []).map((digits) => Number(digits.replace(',', '.')));
}

const anyTranscripts = createTranscripts(
  fc.oneof(
    { arbitrary: fc.constantFrom(...corpusWords), weight: 8 },
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
  ),
);

const transcriptsWithDigits = createTranscripts(
  fc.oneof(
    { arbitrary: fc.constantFrom(...corpusWords.filter((word) => !isNumeral(word))), weight: 4 },
    fc.integer({ min: 2, max: 99 }).map(String),
  ),
);

test('returns a valid result for any transcript', () => {
  const unicodeTexts = fc.string({ unit: 'binary' }).filter((text) => text.trim() !== '');

  fc.assert(
    fc.property(fc.oneof(anyTranscripts, unicodeTexts), (transcript) => {
      expect(formattedLogSchema.validate(formatTranscript(transcript)).error).toBeUndefined();
    }),
    PARAMETERS,
  );
});

test('outputs no number that was not spoken, except 1 for a bare unit', () => {
  fc.assert(
    fc.property(transcriptsWithDigits, (transcript) => {
      const { formalText, materials } = formatTranscript(transcript);

      const outputNumbers = [...listNumbers(formalText), ...materials.flatMap(({ qty }) => qty ?? [])];

      expect([1, ...listNumbers(transcript)]).toEqual(expect.arrayContaining(outputNumbers));
    }),
    PARAMETERS,
  );
});

test('drops no number that was not corrected', () => {
  const uncorrectedTranscripts = transcriptsWithDigits.filter(
    (transcript) => !parseWords(transcript).some(({ role, key }) => role === 'correction' || key === 'nie'),
  );

  fc.assert(
    fc.property(uncorrectedTranscripts, (transcript) => {
      expect(listNumbers(formatTranscript(transcript).formalText)).toEqual(
        expect.arrayContaining(listNumbers(transcript)),
      );
    }),
    PARAMETERS,
  );
});

test.each(['unc, ', '2 laty ', 'x', '9', 'sme dali ', 'strechy ', 'nový ', 'sto ', 'teda ', 'kábel A1 '])(
  'returns a valid result for the longest transcript that repeats "%s"',
  (text) => {
    const transcript = text.repeat(MAX_TRANSCRIPT_LENGTH).slice(0, MAX_TRANSCRIPT_LENGTH);

    expect(formattedLogSchema.validate(formatTranscript(transcript)).error).toBeUndefined();
  },
);
