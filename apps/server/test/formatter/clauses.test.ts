import { describe, expect, test } from 'vitest';
import type { Segment } from '../../src/formatter/clauses/clause';
import { mergeQuantities } from '../../src/formatter/clauses/merge-quantities';
import { splitSegments } from '../../src/formatter/clauses/split-segments';
import { parsePhrases, parseTranscript } from '../../src/formatter/parse-transcript';
import { formatText } from '../../src/formatter/rewriting/format-text';

function formatSegments(segments: Segment[]): string[] {
  return segments.map((segment) => formatText([segment], false));
}

test.each([
  [
    'before a verb that hosts a clitic',
    'murovali sme štít minuli sme maltu',
    ['Murovali sme štít.', 'Spotrebovali sme maltu.'],
  ],
  [
    'before a fronted object',
    'zliezli sme zo strechy škridlu sme nekládli',
    ['Zliezli sme zo strechy.', 'Škridlu sme nekládli.'],
  ],
  [
    'before a time',
    'uložili sme 12 sietí o desiatej prišiel statik',
    ['Uložili sme 12 sietí.', 'O 10.00 h prišiel statik.'],
  ],
  [
    'before a subject after a long list',
    'minuli sme na to tehly a malty 12 vriec miešačka sa o druhej pokazila',
    ['Spotrebovali sme na to tehly a malty 12 vriec.', 'Miešačka sa o 14.00 h pokazila.'],
  ],
  ['after a verbless heading', 'fasáda ráno sme lepili polystyrén', ['Fasáda.', 'Ráno sme lepili polystyrén.']],
])('splitSegments splits %s', (_name, transcript, expected) => {
  expect(formatSegments(splitSegments(parsePhrases(transcript)))).toEqual(expected);
});

test.each([
  ['after a comma', 'liali sme betón, 3 kubíky', 'Liali sme 3 m³ betónu.'],
  ['across the verb', 'lepidla išlo 13 vriec', 'Išlo 13 vriec lepidla.'],
])('mergeQuantities merges a quantity %s', (_name, transcript, expected) => {
  expect(formatSegments([mergeQuantities({ parts: parsePhrases(transcript) })])).toEqual([expected]);
});

test('mergeQuantities does not merge a quantity in an incompatible unit', () => {
  const segment = mergeQuantities({ parts: parsePhrases('umývadlo 2 kartuše') });

  expect(formatSegments([segment])).toEqual(['Umývadlo 2 kartuše.']);
});

describe('parseClauses', () => {
  test.each([
    ['položili sme dlažbu a minuli lepidlo', 'firstPerson'],
    ['doviezli tehly', 'indefinite'],
    ['tesári osadili krokvy a zarezali konce', 'thirdPerson'],
  ])('gives the last clause of "%s" the voice %s', (transcript, expected) => {
    expect(parseTranscript(transcript).at(-1)?.voice).toBe(expected);
  });

  test('finds the antecedent of a pronoun by its gender', () => {
    expect(parseTranscript('výkop bol plný vody tak sme ju odčerpali').at(-1)?.antecedent?.head?.text).toBe('vody');
  });
});

test.each([
  ['položili sme dlažbu', 'done'],
  ['dnes murujeme priečky', 'done'],
  ['museli sme použiť tmel', 'done'],
  ['prišli okná', 'delivered'],
  ['bolo dodaných 8 paliet tehál', 'delivered'],
  ['položíme dlažbu', 'planned'],
  ['mali doviezť štuk', 'planned'],
  ['treba kúpiť lepidlo', 'planned'],
  ['betón nedoviezli', 'negated'],
  ['ostalo 5 vriec cementu', 'remaining'],
  ['došiel nám cement', 'remaining'],
  ['včera doviezli tehly', 'earlier'],
])('classifyClauses gives "%s" the status %s', (transcript, expected) => {
  expect(parseTranscript(transcript).map(({ status }) => status)).toEqual([expected]);
});

test.each([
  [
    'a day that fits only one tense',
    'atiku dokončíme zajtra zostalo sedem roliek',
    ['Atiku dokončíme zajtra.', 'Zostalo 7 roliek.'],
  ],
  [
    'a genitive before its quantity',
    'potom sme stierkovali malty išli dve vrecia',
    ['Potom sme stierkovali.', 'Malty išli 2 vrecia.'],
  ],
  [
    'the object of a perfective verb',
    'ráno sme zmerali vlhkosť bola v norme',
    ['Ráno sme zmerali vlhkosť.', 'Bola v norme.'],
  ],
  ['the adjective after a copula', 'žľaby sú namontované zvody chýbajú', ['Žľaby sú namontované.', 'Zvody chýbajú.']],
  [
    'an adjective without a noun',
    'dozor prvú vrstvu schválil druhú odmietol',
    ['Dozor prvú vrstvu schválil.', 'Druhú odmietol.'],
  ],
  [
    'the location of an event',
    'vietor odfúkol plachtu do podkrovia napršalo',
    ['Vietor odfúkol plachtu.', 'Do podkrovia napršalo.'],
  ],
  [
    'an infinitive before its auxiliary',
    'skúška vyhovela kotviť sme nemohli',
    ['Skúška vyhovela.', 'Kotviť sme nemohli.'],
  ],
  [
    'a first name after a machine',
    'tehly dvíhal žeriav Rasťo si popálil ruku',
    ['Tehly dvíhal žeriav.', 'Rasťo si popálil ruku.'],
  ],
])('splitSegments keeps %s in its clause', (_name, transcript, expected) => {
  expect(formatSegments(splitSegments(parsePhrases(transcript)))).toEqual(expected);
});

test('splitSegments does not split coordinated locations', () => {
  const segments = splitSegments(parsePhrases('v kúpeľni a na chodbe sme liali poter'));

  expect(formatSegments(segments)).toEqual(['V kúpeľni a na chodbe sme liali poter.']);
});
