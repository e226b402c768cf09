import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';

test.each([
  [
    'an amount after an instrumental',
    'prestupy sme utesnili tesnolitom jedna kartuša',
    'Prestupy sa utesnili Tesnolitom. Spotrebovala sa 1 kartuša.',
  ],
  [
    'a list after the object',
    'omietli sme sokel, tri vrecia cementu, vrece vápna',
    'Omietol sa sokel. Spotrebovali sa 3 vrecia cementu a 1 vrece vápna.',
  ],
  ['a count after a result', 'komín je hotový, 13 tvárnic', 'Komín je hotový. Použilo sa 13 tvárnic.'],
  [
    'an amount after the noun „spotreba“',
    'lepili sme polystyrén, spotreba 17 balíkov',
    'Lepil sa polystyrén. Spotrebovalo sa 17 balíkov.',
  ],
  [
    'an amount with its own adverbial',
    'omietli sme štít, na sokel dve vrecia malty',
    'Omietol sa štít. Na sokel sa spotrebovali 2 vrecia malty.',
  ],
  [
    'an amount between two actions',
    'dosku sme odliali z betónu, 6 kubíkov, a zahladili',
    'Doska sa odliala z betónu a zahladila. Spotrebovalo sa 6 m³.',
  ],
  [
    'an amount before an instrument',
    'natreli sme strop, dve vedrá farby, airlessom',
    'Natrel sa strop striekacím zariadením. Spotrebovali sa 2 vedrá farby.',
  ],
])('writes a separate sentence for %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a delivered amount', 'doviezli rezivo na krov, 6 kubíkov', 'Bolo dodané rezivo na krov v množstve 6 m³.'],
  ['the extent of work', 'vykopali sme ryhu, 48 metrov', 'Vykopala sa ryha v dĺžke 48 m.'],
  ['a count of pieces', 'doviezli sadroš štyridsať dosiek', 'Bol dodaný sadrokartón v množstve 40 dosiek.'],
])('labels %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  [
    'its product across an adverbial',
    'kládli sme dlažbu do lepidla, 22 štvorcov',
    'Kládlo sa 22 m² dlažby do lepidla.',
  ],
  ['its fronted object', 'okná sme osadili len dve', 'Osadili sa len 2 okná.'],
  ['the content of its container', 'laku išli dve plechovky', 'Spotrebovali sa 2 plechovky laku.'],
  [
    'the next consumed amount',
    'lepili sme obklad dali sme ho 12 štvorcov lepidla išli tri vrecia',
    'Lepil sa obklad. Použilo sa 12 m² obkladu a 3 vrecia lepidla.',
  ],
])('joins an amount to %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test('ends the sentence between a consumed amount and the next action', () => {
  expect(formatTranscript('minuli sme vrece malty a umyli sme náradie').formalText).toBe(
    'Spotrebovalo sa 1 vrece malty. Umylo sa náradie.',
  );
});

test.each([
  ['a copula', 'peny je v aute päť kartuší', 'Peny je v aute 5 kartuší.'],
  ['a quantifier', 'vápna máme dosť', 'Vápna je k dispozícii dosť.'],
])('keeps the genitive of a material before %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test('states an amount after the last action of a named subject', () => {
  expect(formatTranscript('Tesári zadebnili veniec, 24 dosiek, a odišli.').formalText).toBe(
    'Tesári zadebnili veniec a odišli. Použilo sa 24 dosiek.',
  );
});

test.each([
  ['a mixer truck', 'hruška doviezla sedem kubíkov', 'Betón'],
  ['plastering', 'omietli sme stenu, minuli sme 12 vriec', 'Omietka'],
  ['painting', 'vymaľovali sme dve izby, tri vedrá', 'Farba'],
])('assigns a bare quantity to the material implied by %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).materials.map(({ name }) => name)).toEqual([expected]);
});

test.each([
  ['the past tense of „potrebovať“', 'na pätky sme potrebovali šesť vriec cementu'],
  ['a verb of taking with a structure as its subject', 'strop si vypýtal desať kubíkov betónu'],
])('reads %s as a consumption', (_name, transcript) => {
  expect(formatTranscript(transcript).materials).toMatchObject([{ direction: 'used' }]);
});

test('lists the total of a material instead of its rate', () => {
  expect(formatTranscript('dali sme šesť hmoždiniek na meter, spolu päťsto kusov').materials).toMatchObject([
    { qty: 500 },
  ]);
});

test.each([
  ['a size after a comma', 'Dali sme polystyrén, desiatku, 64 štvorcov.', 'Polystyrén 10 cm'],
  ['a numeral noun in digits', 'Dali sme 10-ku polystyrén, 30 m2.', 'Polystyrén 10 cm'],
  ['a grade with a spoken slash', 'vyliali sme kubík betónu cé dvadsať lomeno dvadsaťpäť', 'Betón C20/25'],
])('adds %s to the name of a material', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).materials).toMatchObject([{ name: expected }]);
});

test.each([
  ['a range in digits', 'nalepili sme 35-40 m2 obkladu', 40],
  ['a fraction in digits', 'minuli sme 1/2 palety tehál', 0.5],
  ['a fraction of thousands', 'doviezli tri a pol tisíc kusov škridly', 3500],
  ['containers whose content is counted', 'doviezli dve palety po 48 vriec cementu', 2],
  ['the noun „spotreba“', 'spotreba bola dva kubíky betónu', 2],
])('finds the quantity in %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).materials).toMatchObject([{ qty: expected }]);
});

test('writes a decimal comma for a decimal point', () => {
  expect(formatTranscript('minuli sme 1.5 t cementu').formalText).toContain('1,5 t');
});

test('adds no count of one to a unit after digits that form no number', () => {
  expect(formatTranscript('minuli sme 3x50 m fólie').materials).toMatchObject([{ qty: null }]);
});
