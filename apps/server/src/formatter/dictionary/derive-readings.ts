import { normalizeText } from '@logbook/domain';
import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { conjugateVerb, negateVerb } from '../morphology/conjugate-verb';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import { listFormReadings, listReadings } from './dictionary';
import { createNouns, listNounReadings } from './noun-readings';
import { parseEntries } from './parse-entries';
import type { Reading, Verb, VerbClass } from './reading';
import { listVerbReadings } from './verb-readings';

const MIN_ROOT_LENGTH = 5;
const PREFIXABLE_CLASSES: VerbClass[] = [
  'install',
  'consume',
  'treat',
  'process',
  'handle',
  'remove',
  'weather',
  'plan',
];
const PARTICIPLE_PATTERN = /^(.{3,}?)(an|en|ut|it|yt|et|at)(?:[yaeui]|eho|emu|ej|o[mu]|ych|ymi?|i[aeum])$/;
const INFINITIVE_SUFFIXES: Record<string, string> = { an: 'at', en: 'it', et: 'iet' };

function listPrefixedVerbs(key: string): Reading[] {
  const prefixes = VERB_PREFIXES.filter(
    (prefix) => key.startsWith(prefix) && key.length - prefix.length >= MIN_ROOT_LENGTH,
  );
  return prefixes.flatMap((prefix) =>
    listReadings(key.slice(prefix.length)).flatMap(({ verb }) => {
      if (!verb || !PREFIXABLE_CLASSES.includes(verb.verbClass)) return [];
      const verbClass = prefix === 'od' ? 'remove' : verb.verbClass;
      const readings = listVerbReadings(
        prefix + verb.spokenInfinitive,
        prefix + verb.conjugation.infinitive,
        verbClass,
      );
      return readings.filter((reading) => reading.verb?.form === verb.form);
    }),
  );
}

function listAffirmativeVerbs(key: string): Reading[] {
  const listedVerbs = listReadings(key).filter((reading) => reading.verb);
  return listedVerbs.length > 0 ? listedVerbs : listPrefixedVerbs(key);
}

function listNegatedVerbs(key: string): Reading[] {
  if (!key.startsWith('ne')) return [];
  return listAffirmativeVerbs(key.slice(2).replace(/^(?=s(?:iel|l[aoi])$)|^j(?=d)/, 'i')).flatMap(
    ({ text, verb }): Reading[] =>
      verb ? [{ role: 'verb', text: negateVerb(text), verb: { ...verb, isNegated: true } }] : [],
  );
}

/** Returns the forms of the passive participle and the verbal noun of `verb`: "zašalovaný", "zašalovanie". */
function listNominalForms({ spokenInfinitive, conjugation, verbClass }: Verb): Reading[] {
  const { participle } = conjugateVerb(spokenInfinitive);
  if (participle === '' || conjugation.participle === '') return [];

  const verbalNouns = new Set([conjugation.participle, participle].map((word) => `${word.slice(0, -1)}ie`));
  const nouns = parseEntries([...verbalNouns].join(' < ')).flatMap((entry) => createNouns(entry, 'part'));
  return [
    ...listFormReadings(createAdjectiveForms(participle), createAdjectiveForms(conjugation.participle)),
    ...nouns.flatMap(listNounReadings),
  ].map((reading) => ({ ...reading, sourceVerbClass: verbClass }));
}

function listDeverbalWords(key: string): Reading[] {
  const [, stem, suffix = ''] = PARTICIPLE_PATTERN.exec(key) ?? [];
  if (!stem) return [];
  const infinitive = stem + (INFINITIVE_SUFFIXES[suffix] ?? suffix);
  return listAffirmativeVerbs(infinitive.replace(/vezit$/, 'viezt').replace(/nesit$/, 'niest'))
    .flatMap(({ verb }) => (verb ? listNominalForms(verb) : []))
    .filter((reading) => normalizeText(reading.text) === key);
}

/** Returns the readings of `key` as a negated or prefixed lexicon verb, or as its participle or verbal noun. */
export function deriveReadings(key: string): Reading[] {
  return [...listNegatedVerbs(key), ...listPrefixedVerbs(key), ...listDeverbalWords(key)];
}
