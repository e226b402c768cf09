import { describe, expect, test } from 'vitest';
import { deriveReadings } from '../../src/formatter/dictionary/derive-readings';
import { listReadings } from '../../src/formatter/dictionary/dictionary';
import { guessReading } from '../../src/formatter/dictionary/guess-reading';
import { NOUN_ENTRIES, VERB_ENTRIES } from '../../src/formatter/dictionary/lexicon-entries';
import { listLexemes } from '../../src/formatter/dictionary/list-lexemes';
import { normalizeWord } from '../../src/formatter/dictionary/normalize-word';
import { type Expression, parseEntries } from '../../src/formatter/dictionary/parse-entries';
import { HOMONYMS } from '../../src/formatter/lexicon/homonyms';
import { TRADES } from '../../src/formatter/lexicon/trades';
import { listLexiconNouns } from './list-paradigms';

function countDistinct(expressions: Expression[]): number {
  return new Set(expressions.map(({ modifiers, head, tail }) => [...modifiers, head, tail].join(' '))).size;
}

describe('lexicon size', () => {
  test.each([
    { name: 'materials', sections: ['product', 'compound'], minimum: 350 },
    { name: 'machines', sections: ['machine'], minimum: 100 },
    { name: 'work verbs', sections: ['install', 'consume', 'treat', 'process', 'remove'], minimum: 300 },
  ])('has at least $minimum $name', ({ sections, minimum }) => {
    const entries = [...NOUN_ENTRIES, ...VERB_ENTRIES].filter(({ section }) => sections.includes(section));

    expect(countDistinct(entries.map(({ standard }) => standard))).toBeGreaterThanOrEqual(minimum);
  });

  test('has at least 300 slang words, Czechisms and brands', () => {
    expect(countDistinct([...NOUN_ENTRIES, ...VERB_ENTRIES].flatMap(({ slang }) => slang))).toBeGreaterThanOrEqual(300);
  });

  test('covers 16 trades', () => {
    expect(TRADES).toHaveLength(16);
  });
});

test('has an entry for every sense of a homonym', () => {
  const listedSenses = new Set(
    listLexiconNouns().map(({ spoken, standard }) => `${spoken.forms['nom.sg']}: ${standard.forms['nom.sg']}`),
  );

  const senses = [...HOMONYMS].flatMap(([word, wordSenses]) => wordSenses.map(({ term }) => `${word}: ${term}`));

  expect(senses.filter((sense) => !listedSenses.has(sense))).toEqual([]);
});

test('finds every inflected form of the lexicon by its key', () => {
  const forms = listLexemes().flatMap((lexeme) => lexeme.createReadings().map(({ text }) => text));

  const missingForms = forms.filter((form) => !listReadings(normalizeWord(form)).some(({ text }) => text === form));

  expect(missingForms).toEqual([]);
});

describe('parseEntries', () => {
  test('parses the modifiers, options and tail of an expression', () => {
    const [entry] = parseEntries('dátový kábel(stem=kábl stroj) [UTP]');

    expect(entry?.standard).toEqual({
      modifiers: ['dátový'],
      head: 'kábel',
      tail: 'UTP',
      options: { stem: 'kábl', stroj: '' },
    });
  });

  test('separates synonyms from slang', () => {
    expect(parseEntries('skrutka = vrut < šrób, šrauba')).toMatchObject([
      { synonyms: [{ head: 'vrut' }], slang: [{ head: 'šrób' }, { head: 'šrauba' }] },
    ]);
  });

  test('continues the options on the next line', () => {
    expect(parseEntries('kábel(stem=kábl\n  stroj)')).toMatchObject([
      { standard: { options: { stem: 'kábl', stroj: '' } } },
    ]);
  });

  test('rejects an unclosed parenthesis', () => {
    expect(() => parseEntries('kábel(stem=kábl')).toThrow('lexicon expression "kábel(stem=kábl"');
  });
});

describe('deriveReadings', () => {
  test('derives a negated and prefixed slang verb', () => {
    expect(deriveReadings('nezasalovali')[0]?.verb).toMatchObject({
      isNegated: true,
      form: 'past.plural',
      conjugation: { infinitive: 'zadebniť' },
    });
  });

  test('reads the prefix od- as removal', () => {
    expect(deriveReadings('odskrutkovali')[0]?.verb?.verbClass).toBe('remove');
  });

  test('gives a participle the class of its verb', () => {
    expect(deriveReadings('objednanych')).toMatchObject([{ text: 'objednaných', sourceVerbClass: 'plan' }]);
  });
});

test.each([
  ['torkrétovali', 'verb'],
  ['čadičového', 'adjective'],
  ['balustrádu', 'noun'],
  ['dôkladne', 'adverb'],
])('guessReading tags the unlisted word %s as %s', (word, expectedRole) => {
  expect(guessReading(word, false)?.role).toBe(expectedRole);
});
