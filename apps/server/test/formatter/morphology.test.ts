import { describe, expect, test } from 'vitest';
import { conjugateVerb, negateVerb, type VerbForm } from '../../src/formatter/morphology/conjugate-verb';
import { createAdjectiveForms, declineAdjective } from '../../src/formatter/morphology/decline-adjective';
import { declineNoun } from '../../src/formatter/morphology/decline-noun';
import { createGenitivePlural } from '../../src/formatter/morphology/genitive-plural';
import type { Gender, Slot } from '../../src/formatter/morphology/grammar';

describe('declineNoun', () => {
  test.each<[string, Slot, string]>([
    ['betón', 'gen.sg', 'betónu'],
    ['obrubník', 'gen.sg', 'obrubníka'],
    ['piesok', 'ins.sg', 'pieskom'],
    ['trám', 'ins.pl', 'trámami'],
    ['kúpeľňa', 'loc.sg', 'kúpeľni'],
    ['fólia', 'gen.pl', 'fólií'],
    ['debnenie', 'loc.sg', 'debnení'],
    ['schodisko', 'loc.sg', 'schodisku'],
    ['krídlo', 'nom.pl', 'krídla'],
  ])('infers the class of %s and forms its %s', (lemma, slot, expected) => {
    expect(declineNoun(lemma).forms[slot]).toBe(expected);
  });

  test('uses the class and the stem in its options', () => {
    expect(declineNoun('kábel', { stroj: '', stem: 'kábl' }).forms['nom.pl']).toBe('káble');
  });

  test('palatalises the final k in the plural of a person', () => {
    expect(declineNoun('pracovník', { person: '' }).forms['nom.pl']).toBe('pracovníci');
  });
});

test.each([
  ['dosk', 'dosiek'],
  ['drážk', 'drážok'],
  ['lat', 'lát'],
  ['palet', 'paliet'],
  ['tvárnic', 'tvárnic'],
  ['schodisk', 'schodísk'],
])('createGenitivePlural turns the stem %s into %s', (stem, expected) => {
  expect(createGenitivePlural(stem)).toBe(expected);
});

test.each<[string, Gender, Slot, string]>([
  ['nový', 'feminine', 'acc.sg', 'novú'],
  ['biela', 'masculine', 'gen.sg', 'bieleho'],
  ['búracie', 'neuter', 'ins.sg', 'búracím'],
  ['debniaca', 'feminine', 'gen.pl', 'debniacich'],
])('declineAdjective declines %s for %s %s', (word, gender, slot, expected) => {
  expect(declineAdjective(createAdjectiveForms(word), { gender, slot })).toBe(expected);
});

test.each<[string, VerbForm, string]>([
  ['murovať', 'present.1pl', 'murujeme'],
  ['natiahnuť', 'past.feminine', 'natiahla'],
  ['natiahnuť', 'present.3pl', 'natiahnu'],
  ['doviezť', 'participle', 'dovezený'],
  ['odísť', 'present.3sg', 'odíde'],
  ['kúpiť', 'present.3pl', 'kúpia'],
])('conjugateVerb conjugates %s in %s', (infinitive, form, expected) => {
  expect(conjugateVerb(infinitive)[form]).toBe(expected);
});

test.each([
  ['contracts the past tense of ísť', 'išiel', 'nešiel'],
  ['contracts the present tense of ísť', 'ide', 'nejde'],
  ['keeps the initial vowel of another verb', 'izoloval', 'neizoloval'],
])('negateVerb %s', (_name, verb, expected) => {
  expect(negateVerb(verb)).toBe(expected);
});
