import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';
import { listMaterials } from './list-materials';

test.each([
  ['a day', 'zajtra, vlastne pozajtra príde geodet', 'Pozajtra príde geodet.'],
  ['an adjective', 'maľovali sme na južnej, pardon, na severnej strane', 'Maľovalo sa na severnej strane.'],
  ['a verb', 'stenu sme omietli teda vystierkovali', 'Stena sa vystierkovala.'],
  ['an hour without its preposition', 'geodet prišiel o ôsmej, teda deviatej', 'Geodet prišiel o 9.00 h.'],
  ['a repeated noun', 'minuli sme dve vedrá farby, nie farby, laku', 'Spotrebovali sa 2 vedrá laku.'],
  ['a repeated number', 'osadili sme šesť, nie šesť, ale sedem okien', 'Osadilo sa 7 okien.'],
  ['an unfinished quantity', 'osadili sme šesť nie sedem okien', 'Osadilo sa 7 okien.'],
  ['a quantity by „nie“ between commas', 'doviezli 5 paliet tehál, nie, 6', 'Bolo dodaných 6 paliet tehál.'],
  ['a unit', 'minuli sme 5 vriec, teda 5 vedier lepidla', 'Spotrebovalo sa 5 vedier lepidla.'],
  ['a quantity by a clause', 'cementu išlo osem vriec, nie, bolo ich desať', 'Spotrebovalo sa 10 vriec cementu.'],
  ['a quantity after a hesitation', 'položili sme 25 štvorcov dlažby eee 28 štvorcov', 'Položilo sa 28 m² dlažby.'],
])('applies the self-correction of %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['„nie“ after a complete quantity', 'doviezli 5 paliet tehál, nie 6'],
  ['„nie“ after a location', 'doviezli 5 paliet tehál na stavbu, nie 6'],
  ['„a nie“', 'doviezli 5 paliet tehál a nie 6'],
  ['„len“ and „nie“', 'doviezli len 5 paliet tehál, nie 6'],
  ['„nie“ and a comparison', 'doviezli 5 paliet tehál, nie 6 ako sme objednali'],
  ['„nie“ and another material', 'doviezli 5 paliet tehál, nie 5 paliet tvárnic'],
  ['„teda“ and another unit', 'doviezli 5 paliet tehál, teda 300 kusov'],
])('reads %s as no self-correction', (_name, transcript) => {
  expect(listMaterials(transcript)).toEqual(['Tehla|5|paleta|in']);
});

test.each([
  ['quantities', 'doviezli 5 paliet tehál, nie 6', 'Bolo dodaných 5 paliet tehál, nie 6.'],
  ['numbers after „len“', 'doviezli len 5, nie 6 paliet tehál', 'Bolo dodaných len 5, nie 6 paliet tehál.'],
  ['hours', 'geodet prišiel o ôsmej, nie o deviatej', 'Geodet prišiel o 8.00 h, nie o 9.00 h.'],
])('keeps both %s when „nie“ can be a contrast', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test('keeps the hours before „teda“ and a headcount', () => {
  expect(formatTranscript('robili sme 8 hodín, teda 3 chlapi').formalText).toContain('8 hodín');
});

test('reads adjacent numbers around a comma as a range', () => {
  expect(formatTranscript('minuli sme sedem, osem vriec malty').formalText).toBe('Spotrebovalo sa 7 až 8 vriec malty.');
});
