import { POSSESSIVE_ENDINGS } from '../lexicon/declension-classes';
import { splitWords } from '../lexicon/split-text';
import { findStem } from '../morphology/affixes';
import { conjugateVerb } from '../morphology/conjugate-verb';
import { type AdjectiveForms, createAdjectiveForms } from '../morphology/decline-adjective';
import { listAdjectiveReadings } from './adjective-readings';
import { listReadings } from './dictionary';
import { findLemma, type LemmaRule } from './find-lemma';
import { listPrefixedVerbs } from './list-prefixed-verbs';
import { normalizeWord } from './normalize-word';
import { createNoun, listNounReadings } from './noun-readings';
import { listExpressions, parseEntries } from './parse-entries';
import type { Reading, Verb } from './reading';
import { listNegatedReadings, listVerbReadings } from './verb-readings';

const NEGATION = 'ne';
const ITERATIVE_SUFFIXES = splitWords('ovavat ovaval ovavala ovavalo ovavali ovavam ovavame ovava ovavaju');
/** The normalized endings of a passive participle ("osaden-ý") and of a verbal noun ("osaden-ie"). */
const DEVERBAL_ENDINGS = splitWords('y a e u i eho emu ej om ou ych ym ymi ie ia iu im');
const MIN_PARTICIPLE_STEM_LENGTH = 5;
/** The normalized infinitive for the stem of a participle. */
const INFINITIVE_RULES: LemmaRule[] = [
  [/vez(?:en|it)$/, 'viezt'], // dovezený
  [/nes(?:en|it)$/, 'niest'], // nanesený
  [/an$/, 'at'], // murovaný
  [/en$/, 'it'], // osadený
  [/et$/, 'iet'], // natretý
  [/([uiya])t$/, '$1t'], // minutý, pribitý, zakrytý, zaliaty
];
const POSSESSIVE_ENDING_KEYS = POSSESSIVE_ENDINGS.filter((ending) => ending !== '').map(normalizeWord);

/** Returns the readings of a verb in "-ovávať" by those of its base in "-ovať". */
function listIterativeVerbs(key: string): Reading[] {
  const stem = findStem(key, ITERATIVE_SUFFIXES);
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

/** Removes "ne" from `key`, and restores the "i" that a form of "ísť" loses after it: "nešiel", "nejde". */
function getAffirmativeKey(key: string): string {
  const remainder = key.slice(NEGATION.length);
  return ['siel', 'sla', 'slo', 'sli'].includes(remainder) ? `i${remainder}` : remainder.replace(/^jd/, 'id');
}

function listNegatedVerbs(key: string): Reading[] {
  return key.startsWith(NEGATION) ? listAffirmativeVerbs(getAffirmativeKey(key)).flatMap(listNegatedReadings) : [];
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
  const stem = findStem(key, DEVERBAL_ENDINGS, MIN_PARTICIPLE_STEM_LENGTH);
  const infinitive = stem && findLemma(stem, INFINITIVE_RULES);
  if (!infinitive) return [];

  return listAffirmativeVerbs(infinitive)
    .flatMap(({ verb }) => (verb ? listNominalForms(verb) : []))
    .filter((reading) => normalizeWord(reading.text) === key);
}

function listNegatedParticiples(key: string): Reading[] {
  if (!key.startsWith(NEGATION)) return [];
  const negateForms = (forms: AdjectiveForms): string[] => forms.map((form) => NEGATION + form);
  return listDeverbalWords(key.slice(NEGATION.length))
    .flatMap(({ adjective, spokenAdjective }) =>
      adjective && spokenAdjective ? listAdjectiveReadings(negateForms(spokenAdjective), negateForms(adjective)) : [],
    )
    .filter(({ text }) => normalizeWord(text) === key);
}

/** Returns the readings of the possessive adjective of a person: "susedova", "investorovho". */
function listPossessives(key: string): Reading[] {
  const ownerKey = findStem(key, POSSESSIVE_ENDING_KEYS);
  if (!ownerKey?.endsWith('ov')) return [];

  // The stem is spelled like the owner's genitive plural: "susedov".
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
