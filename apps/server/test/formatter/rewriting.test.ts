import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';

test.each([
  ['minuli sme paletu tehál', 'Spotrebovala sa 1 paleta tehál.'],
  ['minuli sme tri vrecia malty', 'Spotrebovali sa 3 vrecia malty.'],
  ['minuli sme osem vriec malty', 'Spotrebovalo sa 8 vriec malty.'],
  ['minuli sme vrece a pol malty', 'Spotrebovalo sa 1,5 vreca malty.'],
  ['doviezli nám 4 palety cihiel', 'Boli dodané 4 palety tehál.'],
  ['prišli okná, 14 kusov', 'Bolo dodaných 14 ks okien.'],
])('makes the verb agree with the quantity in "%s"', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['dokončili sme starý šalung', 'Dokončilo sa staré debnenie.'],
  ['bager prišiel a začal kopať', 'Rýpadlo prišlo a začalo kopať.'],
  ['žaba je pokazená', 'Vibračné ubíjadlo je pokazené.'],
  ['doviezli vatu a murári ju vyniesli', 'Bola dodaná minerálna vlna a murári ju vyniesli.'],
  ['prišla penetrácia a maliar ju naniesol', 'Bol dodaný penetračný náter a maliar ho naniesol.'],
])('follows the gender of the standard term in "%s"', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a modal verb', 'musíme prerobiť stenu', 'Je potrebné prerobiť stenu.'],
  ['the future', 'zajtra budeme murovať priečky', 'Zajtra sa budú murovať priečky.'],
  ['remaining stock', 'tmelu máme ešte tri vrecia', 'Zostávajú ešte 3 vrecia tmelu.'],
  ['a headcount', 'bolo nás šesť', 'Na stavbe bolo 6 pracovníkov.'],
  ['a person as the object', 'zavolali sme statika', 'Bol zavolaný statik.'],
  ['a reflexive verb', 'dohodli sme sa s investorom', 'Pracovníci sa dohodli s investorom.'],
  ['a shared object', 'stenu sme obrúsili a natreli', 'Stena sa obrúsila a natrela.'],
  ['a running machine', 'miešačka išla celý deň', 'Miešačka bola v prevádzke celý deň.'],
  ['unlisted words', 'torkrétovali sme čadičovú balustrádu', 'Torkrétovala sa čadičová balustráda.'],
  ['a reason', 'nebetónovali sme lebo pršalo', 'Nebetónovalo sa, pretože pršalo.'],
  ['a leading condition', 'keď prestalo pršať murovali sme', 'Keď prestalo pršať, murovalo sa.'],
])('rewrites %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  'Uložilo sa 14,5 m³ betónu C25/30, ktorý sa zhutnil ponorným vibrátorom.',
  'Stavebný dozor Ing. Novák prevzal výstuž stropu nad 1. NP (bez pripomienok) a povolil betonáž.',
  'Stena má v strede odchýlku 2 cm a je potrebné ju prerobiť.',
  'Teplota o 7.00 h: -2 °C, o 13.00 h: +4 °C.',
  'Muroval sa štít z tvárnic Ytong hrúbky 30 cm. Okolo 14.00 h došlo k poruche miešačky.',
])('leaves the formal text "%s" unchanged', (text) => {
  expect(formatTranscript(text).formalText).toBe(text);
});
