import { describe, expect, test } from 'vitest';
import { parseWords } from '../../src/formatter/parse-transcript';
import { joinQuantityWords } from '../../src/formatter/words/join-quantity-words';
import { parseClockTimes } from '../../src/formatter/words/parse-clock-times';
import { parseNumbers } from '../../src/formatter/words/parse-numbers';
import { replaceIdioms } from '../../src/formatter/words/replace-idioms';
import type { Token } from '../../src/formatter/words/token';
import { tokenizeTranscript } from '../../src/formatter/words/tokenize-transcript';

function joinTexts(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join('|');
}

test.each([
  ['a decimal comma', '12,5 kubíka, hej', '12,5|kubíka|,|hej'],
  ['grades and dimensions', 'C25/30 3x2,5', 'C25/30|3x2,5'],
  ['a unit attached to its number', '250kg', '250|kg'],
  ['an ordinal and an abbreviation', 'Ing. Novák 15. marca.', 'Ing.|Novák|15.|marca|.'],
])('tokenizeTranscript tokenizes %s', (_name, transcript, expected) => {
  expect(joinTexts(tokenizeTranscript(transcript))).toBe(expected);
});

test('joinQuantityWords joins the digit groups around a thousands separator', () => {
  expect(joinTexts(joinQuantityWords(tokenizeTranscript('1 250 kusov')))).toBe('1 250|kusov');
});

test.each([
  ['removes fillers', 'no proste pršalo', 'pršalo'],
  ['removes swearing with both of its commas', 'bagrista, do frasa, meškal', 'bagrista|meškal'],
  ['replaces dialect', 'neška zme lem', 'dnes|sme|len'],
  ['replaces spoken punctuation', 'vata čiarka tmel bodka', 'vata|,|tmel|.'],
  ['replaces a correction word', '5 moment 6', '5|pardon|6'],
  ['keeps a torque before its unit', '24 skrutiek, moment 120 Nm', '24|skrutiek|,|moment|120|Nm'],
  ['keeps a torque after an adjective', 'uťahovací moment', 'uťahovací|moment'],
  ['keeps a reported mistake', 'bol to omyl', 'bol|to|omyl'],
  ['replaces „OK“ as a predicate', 'výstuž je OK', 'výstuž|je|v|poriadku'],
  ['keeps „OK“ as an object', 'montovali sme OK haly', 'montovali|sme|OK|haly'],
  ['keeps „OK“ before a genitive', 'hotová je OK haly', 'hotová|je|OK|haly'],
  ['replaces „pár“ as a quantifier', 'pár vriec', 'niekoľko|vriec'],
  ['keeps „pár“ after a numeral', 'jeden pár rukavíc', 'jeden|pár|rukavíc'],
  ['keeps „pár“ after an adjective', 'posledný pár krokiev', 'posledný|pár|krokiev'],
])('replaceIdioms %s', (_name, transcript, expected) => {
  expect(joinTexts(replaceIdioms(tokenizeTranscript(transcript)))).toBe(expected);
});

test.each([
  ['dvestoštyridsať', '240'],
  ['tisíc dvesto', '1200'],
  ['sto dvadsať päť', '125'],
  ['tri celé päť', '3,5'],
  ['dve celé nula päť', '2,05'],
  ['2 celé 05', '2,05'],
  ['nula celá nula nula päť', '0,005'],
  ['jedna celá päť stotín', '1,05'],
  ['dva a pol', '2,5'],
  ['kubík a pol', '1,5|kubík'],
  ['kubík a štvrť', '1,25|kubík'],
  ['meter dvadsať', '1,2|meter'],
  ['tri krát dva a pol', '3x2,5'],
  ['100 x 25 x 15 cm', '100x25x15 cm'],
  ['60x60 cm', '60x60 cm'],
  ['dve tri', '2|až|3'],
  ['cé dvadsaťpäť tridsať', 'C25/30'],
  ['dvadsať tridsať', '20|30'],
])('parseNumbers reads "%s" as %s', (transcript, expected) => {
  expect(joinTexts(parseNumbers(tokenizeTranscript(transcript)))).toBe(expected);
});

test.each([
  ['o pol deviatej', 'o|8.30 h'],
  ['o druhej', 'o|14.00 h'],
  ['o štvrť na osem', 'o|7.15 h'],
  ['od šiestej do šiestej', 'od|6.00 do 18.00 h'],
  ['robili do šiestej ráno', 'robili|do|6.00 h|ráno'],
  ['o druhej v noci pršalo', 'o|2.00 h|v|noci|pršalo'],
  ['v noci o pol dvanástej', 'v|noci|o|23.30 h'],
  ['prišiel o šiestej popoludní', 'prišiel|o|18.00 h|popoludní'],
  ['robili do šiestej ráno pršalo', 'robili|do|18.00 h|ráno|pršalo'],
  ['o 14:15', 'o|14.15 h'],
  ['do druhej izby', 'do|druhej|izby'],
])('parseClockTimes reads "%s" as %s', (transcript, expected) => {
  expect(joinTexts(parseClockTimes(parseNumbers(tokenizeTranscript(transcript))))).toBe(expected);
});

describe('tagWords', () => {
  test('restores the diacritics of lexicon words', () => {
    expect(joinTexts(parseWords('polozili sme dlazbu'))).toBe('položili|sme|dlažbu');
  });

  test('joins the words of a term', () => {
    expect(joinTexts(parseWords('hutnili vibračnou doskou'))).toBe('hutnili|vibračnou doskou');
  });

  test('does not read an unlisted instrumental after a material as its brand', () => {
    expect(parseWords('omietka podhodnotením').at(-1)?.role).toBe('noun');
  });

  test('reads a capitalised lexicon word inside a sentence as a name', () => {
    expect(parseWords('prišiel Murár').at(-1)?.role).toBe('name');
  });

  test.each([
    ['ubili sme to žabou', 'vibračné ubíjadlo'],
    ['v šachte sme našli žabu', 'žaba'],
    ['vodu ťahala pumpa', 'kalové čerpadlo'],
    ['bol tu mix aj pumpa', 'čerpadlo na betón'],
    ['vymenili sme hadicu na pumpe', 'čerpadlo'],
    ['zabudol to na pumpe', 'čerpacia stanica'],
  ])('resolves the homonym in "%s" to %s', (transcript, expected) => {
    expect(parseWords(transcript).at(-1)?.noun?.standard.forms['nom.sg']).toBe(expected);
  });

  test.each([
    ['pokazená pumpa na benzín', 'čerpadlo'],
    ['požičaná pumpa žerie naftu', 'čerpadlo'],
    ['z pumpy na naftu tečie olej', 'čerpadlo'],
    ['na pumpe na benzín praskla hadica', 'čerpadlo'],
    ['z pumpy doniesol naftu', 'čerpacia stanica'],
  ])('resolves the pump near a fuel in "%s" to %s', (transcript, expected) => {
    expect(parseWords(transcript)[1]?.noun?.standard.forms['nom.sg']).toBe(expected);
  });
});

test.each([
  ['takže pršalo', 'pršalo'],
  ['pršalo tak stáli', 'pršalo|preto|stáli'],
  ['minuli tak zhruba 4', 'minuli|približne|4'],
  ['okolo komína', 'okolo|komína'],
])('resolveFunctionWords reads "%s" as %s', (transcript, expected) => {
  expect(joinTexts(parseWords(transcript))).toBe(expected);
});
