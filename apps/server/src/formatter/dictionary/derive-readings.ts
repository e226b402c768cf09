import { POSSESSIVE_ENDINGS } from '../lexicon/declension-classes';
import { conjugateVerb } from '../morphology/conjugate-verb';
import { type AdjectiveForms, createAdjectiveForms } from '../morphology/decline-adjective';
import { listAdjectiveReadings } from './adjective-readings';
import { listReadings } from './dictionary';
import { listPrefixedVerbs } from './list-prefixed-verbs';
import { normalizeWord } from './normalize-word';
import { createNoun, listNounReadings } from './noun-readings';
import { listExpressions, parseEntries } from './parse-entries';
import type { Reading, Verb } from './reading';
import { listNegatedReadings, listVerbReadings } from './verb-readings';

const PARTICIPLE_PATTERN = /^(.{3,}?)(an|en|ut|it|yt|et|at)(?:[yaeui]|eho|emu|ej|o[mu]|ych|ymi?|i[aeum])$/;
const INFINITIVE_SUFFIXES: Record<string, string> = { an: 'at', en: 'it', et: 'iet' };

/** Returns the readings of a verb in "-ovávať" by those of its base in "-ovať". */
function listIterativeVerbs(key: string): Reading[] {
  const stem = /^(.+)ovava(?:t|l[aoi]?|me?|ju)?$/.exec(key)?.[1];
  const verb = stem && listAffirmativeVerbs(`${stem}ovat`)[0]?.verb;
  if (!verb) return [];
  const spoken = verb.spokenInfinitive.replace(/ovať$/, 'ovávať');
  const standard = verb.spokenInfinitive === verb.conjugation.infinitive ? spoken : verb.conjugation.infinitive;
  return listVerbReadings(spoken, standard, verb.verbClass).filter(({ text }) => normalizeWord(text) === key);
}

function listAffirmativeVerbs(key: string): Reading[] {
  const listedVerbs = listReadings(key).filter((reading) => reading.verb);
  return listedVerbs.length > 0 ? listedVerbs : [...listPrefixedVerbs(key), ...listIterativeVerbs(key)];
}

function listNegatedVerbs(key: string): Reading[] {
  if (!key.startsWith('ne')) return [];
  return listAffirmativeVerbs(key.slice(2).replace(/^(?=s(?:iel|l[aoi])$)|^j(?=d)/, 'i')).flatMap(listNegatedReadings);
}

/** Returns the forms of the passive participle and the verbal noun of `verb`: "zašalovaný", "zašalovanie". */
function listNominalForms({ spokenInfinitive, conjugation, verbClass }: Verb): Reading[] {
  const { participle } = conjugateVerb(spokenInfinitive);
  if (participle === '' || conjugation.participle === '') return [];

  const verbalNouns = new Set([conjugation.participle, participle].map((word) => `${word.slice(0, -1)}ie`));
  const nouns = parseEntries([...verbalNouns].join(' < ')).flatMap((entry) =>
    listExpressions(entry).map((expression) => createNoun(expression, entry, 'part')),
  );
  return [
    ...listAdjectiveReadings(createAdjectiveForms(participle), createAdjectiveForms(conjugation.participle)),
    ...nouns.flatMap(listNounReadings),
  ].map((reading) => ({ ...reading, sourceVerbClass: verbClass }));
}

function listDeverbalWords(key: string): Reading[] {
  const [, stem, suffix = ''] = PARTICIPLE_PATTERN.exec(key) ?? [];
  if (!stem) return [];
  const infinitive = stem + (INFINITIVE_SUFFIXES[suffix] ?? suffix);
  return listAffirmativeVerbs(infinitive.replace(/vezit$/, 'viezt').replace(/nesit$/, 'niest'))
    .flatMap(({ verb }) => (verb ? listNominalForms(verb) : []))
    .filter((reading) => normalizeWord(reading.text) === key);
}

function listNegatedParticiples(key: string): Reading[] {
  if (!key.startsWith('ne')) return [];
  const negateForms = (forms: AdjectiveForms): string[] => forms.map((form) => `ne${form}`);
  return listDeverbalWords(key.slice(2))
    .flatMap(({ adjective, spokenAdjective }) =>
      adjective && spokenAdjective ? listAdjectiveReadings(negateForms(spokenAdjective), negateForms(adjective)) : [],
    )
    .filter(({ text }) => normalizeWord(text) === key);
}

/** Returns the readings of the possessive adjective of a person: "susedova", "investorovho". */
function listPossessives(key: string): Reading[] {
  const ownerKey = /^(.+ov)(?:[aeiou]|ho|mu|ej|o[mu]|ych|ymi?)$/.exec(key)?.[1] ?? '';
  const owner = listReadings(ownerKey).find(({ noun }) => noun?.category === 'person');
  if (!owner) return [];
  const forms = POSSESSIVE_ENDINGS.map((ending) => owner.text + ending);
  return listAdjectiveReadings(forms).filter(({ text }) => normalizeWord(text) === key);
}

/** Returns the readings of `key` as a word that derives from a lexicon word by a regular affix. */
export function deriveReadings(key: string): Reading[] {
  return [
    ...listNegatedVerbs(key),
    ...listPrefixedVerbs(key),
    ...listIterativeVerbs(key),
    ...listDeverbalWords(key),
    ...listNegatedParticiples(key),
    ...listPossessives(key),
  ];
}
