import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { listMaterials } from './list-materials';

test.each([
  ['a multiplier before a product', 'osadili sme 4x okno', ['Okno|4|ks|used']],
  ['a multiplier with a space', 'doviezli 4 x okno', ['Okno|4|ks|in']],
  ['a multiplier after a product', 'doviezli okno 4x, parapet 2x', ['Okno|4|ks|in', 'Parapet|2|ks|in']],
  ['a multiplier before a unit', 'doviezli 3x paletu tehál', ['Tehla|3|paleta|in']],
  ['packages of a weight as pieces', 'minuli sme 2 x 25 kg cementu', ['Cement|2|ks|used']],
  ['packages without spaces', 'minuli sme 2x25kg cementu', ['Cement|2|ks|used']],
  ['named loads of a weight', 'doviezli 2 x 12 t fúry štrku', ['Štrk|2|fúra|in']],
  ['a multiplied volume as its total', 'doviezli 2 x 7 m3 betónu', ['Betón|14|m³|in']],
  ['multiplied tonnes as their total', 'doviezli 2x12 ton štrku', ['Štrk|24|t|in']],
  ['a multiplied volume without its material', 'betónovali sme strop, 3x8 kubíkov', ['Betón|24|m³|used']],
  ['a multiplied unit with its adjective last', 'doviezli 3x8 metrov kubických betónu', ['Betón|24|m³|in']],
  ['a multiplied unit with its adjective first', 'doviezli 3x50 štvorcových metrov fólie', ['Fólia|150|m²|in']],
  ['a product after its factors once', 'doviezli 3x8 m3 betónu, čiže 24 kubíkov', ['Betón|24|m³|in']],
  ['factors after their product once', 'doviezli 10 paliet tehál, 2 x 5 paliet', ['Tehla|10|paleta|in']],
  ['a further quantity after factors', 'doviezli 2x3 m3 štrku a ešte 5 m3', ['Štrk|6|m³|in', 'Štrk|5|m³|in']],
  ['metres of a square product as a length', 'doviezli 10 metrov štvorcového profilu', ['Štvorcový profil|10|m|in']],
  ['a multiplied length as its total', 'minuli sme 3 x 50 m kábla', ['Kábel|150|m|used']],
  ['a multiplied length without spaces', 'minuli sme 3x50m kábla', ['Kábel|150|m|used']],
  ['multiplied pallets as their total', 'doviezli 2 x 5 paliet tehál', ['Tehla|10|paleta|in']],
  ['a multiplied quantity after its material', 'doviezli tehly, 2 x 5 paliet', ['Tehla|10|paleta|in']],
  ['a board size in metres as no quantity', 'doviezli dosky 2 x 4 m', ['Doska 2x4 m|null|null|in']],
  ['a pipe diameter and length as no quantity', 'doviezli rúry, 110 x 2 m', ['Rúra 110x2 m|null|null|in']],
  ['digit groups as one number', 'doviezli 5 500 kusov tehál', ['Tehla|5500|ks|in']],
  ['digit groups with decimals', 'doviezli 1 250,5 kg cementu', ['Cement|1250.5|kg|in']],
  ['digit groups after „v množstve“', 'doviezli cement v množstve 2 450 kg', ['Cement|2450|kg|in']],
  ['a size and a quantity as no digit groups', 'doviezli roxor 12 500 kg', ['Betonárska výstuž 12|500|kg|in']],
  ['a cross-section and a length as no digit groups', 'doviezli kábel 3 x 4 200 metrov', ['Kábel 3x4|200|m|in']],
  ['a label and a quantity as no digit groups', 'v byte 4 200 metrov kábla', ['Kábel|200|m|used']],
  ['an hour and a quantity as no digit groups', 'doviezli o 7 200 tehál', ['Tehla|200|ks|in']],
  ['low thousands after a noun', 'položili sme v hale 1 200 m2 dlažby', ['Dlažba|1200|m²|used']],
  ['multiplied round thousands', 'doviezli 2 x 1 000 m kábla', ['Kábel|2000|m|in']],
  [
    'a count and a package size as no digit groups',
    'minuli sme 6 750 ml kartuší peny',
    ['Montážna pena|6|kartuša|used'],
  ],
  ['millilitres as no material', 'minuli sme 6 kartuší peny 750 ml', ['Montážna pena|6|kartuša|used']],
  ['a count before a split size adjective', 'doviezli 2 100 metrové kotúče kábla', ['Kábel|2|rolka|in']],
  ['a split size adjective as no count', 'doviezli 25 kilové vrecia cementu', ['Cement|null|null|in']],
  ['a count that agrees with a unit adjective', 'doviezli 20 metrových tyčí', ['Metrová tyč|20|ks|in']],
  ['a split cubic metre', 'naliali sme 3 m 3 betónu', ['Betón|3|m³|used']],
  ['a split square metre', 'položili sme 20 m 2 dlažby', ['Dlažba|20|m²|used']],
  ['a count after metres', 'doviezli kábel 20 m 3 zásuvky', ['Kábel|20|m|in', 'Zásuvka|3|ks|in']],
  ['a cable size as no quantity', 'ťahali sme kábel CYKY 3 x 2,5', ['Kábel CYKY 3x2,5|null|null|used']],
  ['a tile size as no quantity', 'kládli sme dlažbu 60x60', ['Dlažba 60x60|null|null|used']],
  ['repeated deliveries as no quantity', 'doviezli 2-krát okná', ['Okno|null|null|in']],
  ['coats as no packages', 'natreli sme to dva krát 10 litrov farby', ['Farba|10|l|used']],
])('reads %s', (_name, transcript, expected) => {
  expect(listMaterials(transcript)).toEqual(expected);
});

test('reads layers as no quantity', () => {
  expect(formatTranscript('položili sme 2x fóliu').materials).toMatchObject([{ name: 'Fólia', qty: null }]);
});

test.each([
  ['a counted noun in its case', 'osadili sme 5x plastové okno', 'Osadilo sa 5 plastových okien.'],
  ['both numbers of packages', 'minuli sme 2 x 25 kg cementu', 'Spotrebovali sa 2 ks cementu po 25 kg.'],
  ['both factors of a multiplied quantity', 'doviezli 3 x 2 palety tehál', 'Boli dodané 3 x 2 palety tehál.'],
  ['both factors of a volume', 'doviezli 3x8 metrov kubických betónu', 'Bolo dodaných 3 x 8 m³ betónu.'],
  ['a digit with „krát“', 'chodbu sme maľovali 2 krát', 'Chodba sa maľovala 2-krát.'],
  ['an hour before a quantity', 'doviezli o 7 200 tehál', 'Bolo dodaných o 7.00 h 200 tehál.'],
])('writes %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each(['maľovali sme chodbu dva krát', 'malovali sme chodbu dva krat'])(
  'joins the numeral of "%s"',
  (transcript) => {
    expect(formatTranscript(transcript)).toEqual(formatTranscript('maľovali sme chodbu dvakrát'));
  },
);

test.each([
  ['a difference', 'doviezli o 7 200 tehál viac'],
  ['a request', 'požiadali sme o 7 200 tehál'],
  ['a loss', 'prišli sme o 7 200 tehál'],
])('keeps the digit groups of %s after „o“', (_name, transcript) => {
  expect(formatTranscript(transcript).formalText).toContain('o 7 200 tehál');
});
