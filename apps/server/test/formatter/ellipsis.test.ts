import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';

test.each([
  ['the paint after a colour', 'minuli sme dve vedrá bielej', 'Spotrebovali sa 2 vedrá bielej farby.'],
  [
    'the product before a second size',
    'položili sme rúry stovky osem metrov a päťdesiatky tri metre',
    'Položilo sa 8 m rúr s priemerom 100 mm a 3 m rúr s priemerom 50 mm.',
  ],
  ['the room after its adjective', 'v detskej sme maľovali', 'V detskej izbe sa maľovalo.'],
  ['the surface that „to“ stands for', 'prešli sme to valcom', 'Plocha sa zhutnila valcom.'],
  ['the copula of a result', 'šalung hotový', 'Debnenie je hotové.'],
  ['the copula of an event', 'o desiatej porada', 'O 10.00 h bola porada.'],
  [
    'the verb of a remark between two clauses',
    'murovali sme počasie dobré zajtra príde geodet',
    'Murovalo sa. Počasie bolo dobré. Zajtra príde geodet.',
  ],
  ['the verb of a final plan', 'stenu sme opravili zajtra podhľady', 'Stena sa opravila. Zajtra nasledujú podhľady.'],
  ['a possessive without its noun', 'miešačka zhorela, naša funguje', 'Miešačka zhorela. Vlastná funguje.'],
])('restores %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});
