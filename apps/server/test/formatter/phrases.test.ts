import { expect, test } from 'vitest';
import { parsePhrases } from '../../src/formatter/parse-transcript';
import { isNounPhrase } from '../../src/formatter/phrases/noun-phrase';
import { formatNounPhrase } from '../../src/formatter/rewriting/format-noun-phrase';

function formatPhrases(transcript: string): string[] {
  return parsePhrases(transcript).filter(isNounPhrase).map(formatNounPhrase);
}

test.each([
  ['a quantity with its material', 'štyri kýble bielej farby', ['4 vedrá bielej farby']],
  ['a bare unit as one', 'kubík piesku', ['1 m³ piesku']],
  ['a number after a code as a grade', 'profily CW 75', ['profily CW 75']],
  ['a brand after its material', 'kábel cyky 5x6', ['kábel CYKY 5x6']],
  ['a unit word without a material as a noun', 'zabudol meter', ['meter']],
])('parseNounPhrases reads %s', (_name, transcript, expected) => {
  expect(formatPhrases(transcript)).toEqual(expected);
});

test.each([
  ['a number', 'tri, teda štyri kubíky betónu', ['4 m³ betónu']],
  ['a number after its material', 'štyri vrecia cementu pardon päť', ['5 vriec cementu']],
  ['a material', 'päť vriec cementu teda vápna', ['5 vriec vápna']],
  ['a location', 'v kuchyni vlastne v kúpeľni', ['v kúpeľni']],
  ['a time', 'o ôsmej teda o deviatej', ['o 9.00 h']],
  ['nothing in a contrast', 'cement nie vápno', ['cement', 'vápno']],
])('applyCorrections replaces %s', (_name, transcript, expected) => {
  expect(formatPhrases(transcript)).toEqual(expected);
});

test('rebindQuantities separates a quantity from the next material of a list', () => {
  expect(formatPhrases('cementu päť vriec piesku dve tony')).toEqual(['cementu', '5 vriec', 'piesku', '2 t']);
});

test.each([
  ['a genitive', 'na stranu strechy', ['na stranu strechy']],
  ['the value of a parameter', 'do hĺbky 80 centi', ['do hĺbky 80 cm']],
  ['no genitive that a later quantity owns', 'na chodbe lepidla išlo 5 vriec', ['na chodbe', 'lepidla', '5 vriec']],
])('attachAttributes attaches %s', (_name, transcript, expected) => {
  expect(formatPhrases(transcript)).toEqual(expected);
});

test.each([
  ['declines an adjective for the gender of the standard term', 'malou žabou', 'malým vibračným ubíjadlom'],
  ['vocalises a preposition before the standard term', 's perlinkou', 'so sklotextilnou mriežkou'],
  ['expands a size by its trade convention', 'polystyrén desiatku', 'polystyrén hrúbky 10 cm'],
  ['counts a mass noun in pieces', 'dvadsať roxorov', '20 ks betonárskej výstuže'],
  ['moves a package size after the material', 'štyri 25-kilové vrecia cementu', '4 vrecia cementu po 25 kg'],
  ['does not repeat an adjective of the standard term', 'minerálnou vatou', 'minerálnou vlnou'],
])('formatNounPhrase %s', (_name, transcript, expected) => {
  expect(formatPhrases(transcript)).toEqual([expected]);
});

test('rebindQuantities keeps a material in its prepositional phrase', () => {
  expect(formatPhrases('z desiatich vriec lepidla sme minuli dve')).toEqual(['z desiatich vriec lepidla', '2']);
});
