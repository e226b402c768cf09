import { expect, test } from 'vitest';
import { deriveReadings } from '../../src/formatter/dictionary/derive-readings';
import { listReadings } from '../../src/formatter/dictionary/dictionary';
import { listGeneralReadings } from '../../src/formatter/dictionary/general-vocabulary';
import { isPerfective } from '../../src/formatter/dictionary/is-perfective';
import { listSpellingEntries } from '../../src/formatter/dictionary/spelling-dictionary';
import { parseWords } from '../../src/formatter/parse-transcript';

test.each([
  ['a lemma near the start', 'abdikacia', [{ lemma: 'abdikácia', flags: 'U' }]],
  ['a lemma near the end', 'zuvacka', [{ lemma: 'žuvačka', flags: 'zZ' }]],
  ['an infinitive without flags', 'preplachovat', [{ lemma: 'preplachovať', flags: '' }]],
  ['nothing for the start of a lemma', 'abdikac', []],
])('listSpellingEntries returns %s', (_name, key, expected) => {
  expect(listSpellingEntries(key)).toEqual(expected);
});

test.each([
  ['a person', 'farari', { text: 'farári', noun: { category: 'person' } }],
  ['a woman whose masculine noun is a person', 'matrikarka', { noun: { category: 'person' } }],
  ['the gender of a noun', 'podium', { noun: { spoken: { gender: 'neuter' } } }],
  ['a noun without a singular', 'leginami', { text: 'legínami', slots: ['ins.pl'] }],
  ['a noun that drops a vowel', 'cukrarni', { text: 'cukrárni' }],
  ['a verb whose stem changes', 'placeme', { text: 'plačeme', verb: { form: 'present.1pl' } }],
  ['a negated verb', 'neabdikoval', { verb: { isNegated: true, isUnlisted: true } }],
])('listGeneralReadings recognises %s', (_name, key, expected) => {
  expect(listGeneralReadings(key)[0]).toMatchObject(expected);
});

test.each([
  ['a verb with two prefixes', 'pozasalovali', { verb: { conjugation: { infinitive: 'pozadebniť' } } }],
  ['an iterative verb', 'premalovavali', { text: 'premaľovávali', verb: { verbClass: 'treat' } }],
  ['the prefix ob- as covering', 'obviazali', { verb: { verbClass: 'treat' } }],
  ['a prefixed intransitive verb', 'potrva', { verb: { verbClass: 'personal' } }],
  ['a possessive adjective', 'investorovho', { role: 'adjective' }],
])('deriveReadings derives %s', (_name, key, expected) => {
  expect(deriveReadings(key)[0]).toMatchObject(expected);
});

test.each([
  ['namontovat', true],
  ['polozit', true],
  ['opravovat', false],
  ['zametat', false],
])('isPerfective of %s is %s', (key, expected) => {
  expect(listReadings(key).map(({ verb }) => verb && isPerfective(verb))).toEqual([expected]);
});

test.each([
  ['a Czech ending', 'nalepily tmelem', ['nalepili', 'tmelom']],
  ['an unlisted diminutive', 'parapetíčkom', ['parapetom']],
  ['a verb without diacritics by its noun', 'prejezkovali', ['preježkovali']],
  ['a dimension with its unit', 'dva krát dva metre', ['2x2 m']],
  ['an hour as a cardinal', 'od siedmej do dvoch', ['od', '7.00 do 14.00 h']],
  ['an eastern verb', 'pridze', ['príde']],
  ['a dictionary word that resembles slang', 'látka', ['látka']],
  ['an acronym that resembles slang', 'nosníky IPE', ['nosníky', 'IPE']],
  ['a fraction of aggregate', 'štrk osem šestnásť', ['štrk', '8/16']],
  ['a cable size', 'kábel trikrát dva a pol', ['kábel', '3x2,5']],
  ['tonnes with kilograms', 'tona dvesto', ['1,2', 'tona']],
  ['a length named by a noun', 'rúry dvojmetrovky', ['rúry', '(2 m)']],
  ['a swearing adjective in any case', 's posratým žeriavom', ['s', 'žeriavom']],
])('parseWords reads %s', (_name, transcript, expected) => {
  expect(parseWords(transcript).map(({ text }) => text)).toEqual(expected);
});
