import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import type { WordOptions } from '../morphology/decline-noun';
import { listAdjectiveReadings } from './adjective-readings';
import { listAffixedForms } from './affix-rules';
import { findPastConjugation, getAttestedConjugation } from './attested-conjugation';
import { normalizeWord } from './normalize-word';
import { createUnlistedNoun, listNounReadings } from './noun-readings';
import type { NounCategory, Reading } from './reading';
import { listSpellingEntries, type SpellingEntry } from './spelling-dictionary';
import { listUnlistedVerbReadings } from './verb-readings';

/** The declension class that a Hunspell flag names. For the last flags, the ending of the lemma implies the class. */
const NOUN_OPTIONS_BY_FLAG: [flag: RegExp, options: WordOptions][] = [
  [/[zZ]/, { žena: '' }],
  [/U/, { ulica: '' }],
  [/D/, { dlaň: '' }],
  [/K/, { kosť: '' }],
  [/J/, { stroj: '' }],
  [/[BOLMSVCcH]/, {}],
];

const PERSON_FLAG = /[CcH]/;

const ADJECTIVE_FLAG = /[YIP]/;

/** Suffixes that can derive a woman from a man: "matrik-árka", "uči-teľka". */
const FEMININE_SUFFIXES = splitWords('árka arka teľka ntka orka érka tička nička etka');

const VERBAL_NOUN_SUFFIXES = splitWords('anie enie itie utie ytie');

function isPersonEntry({ flags }: SpellingEntry): boolean {
  return PERSON_FLAG.test(flags);
}

/** "matrikárka" is a person because "matrikár" is one, and "statička" because "statik" is. */
function isFemalePerson(lemma: string): boolean {
  if (!hasSuffix(lemma, FEMININE_SUFFIXES)) return false;
  const masculineLemma = lemma.replace(/ka$/, '').replace(/č$/, 'k');
  return listSpellingEntries(normalizeWord(masculineLemma)).some(isPersonEntry);
}

function getNounCategory(entry: SpellingEntry): NounCategory {
  if (isPersonEntry(entry) || isFemalePerson(entry.lemma)) return 'person';
  return hasSuffix(entry.lemma, VERBAL_NOUN_SUFFIXES) ? 'part' : 'unknown';
}

/** The flag Q marks a noun without a singular, whose gender then matters little: "nožnice", "dreváky". */
function findPluralOptions({ lemma, flags }: SpellingEntry): WordOptions | undefined {
  if (!flags.includes('Q') || !/(?:y|[^i]e)$/.test(lemma)) return undefined;
  return { plural: '', [lemma.endsWith('y') ? 'žena' : 'ulica']: '' };
}

/** Returns the stem of a noun that drops a vowel when it inflects: "lekáreň", "lekárň-ou". */
function findShortenedStem(entry: SpellingEntry): string | undefined {
  if (!/[eo][ňlľrnt]$/.test(entry.lemma)) return undefined;
  return listAffixedForms(entry)
    .find((form) => /o[mu]$/.test(form))
    ?.replace(/o[mu]$/, '');
}

/** Returns the readings of every form of `entry`, whose flags give its part of speech and its paradigm. */
export function listEntryReadings(entry: SpellingEntry): Reading[] {
  const { lemma, flags } = entry;
  if (ADJECTIVE_FLAG.test(flags) || (flags === '' && lemma.endsWith('ý'))) {
    return /[ýyíi]$/.test(lemma) ? listAdjectiveReadings(createAdjectiveForms(lemma)) : [];
  }

  const options = NOUN_OPTIONS_BY_FLAG.find(([flag]) => flag.test(flags))?.[1] ?? findPluralOptions(entry);
  if (options) {
    const nounOptions = { ...options, stem: findShortenedStem(entry), attested: '' };
    return listNounReadings(createUnlistedNoun(lemma, nounOptions, getNounCategory(entry)));
  }

  const isVerb = lemma.endsWith('ť') && !lemma.endsWith('osť');
  const conjugation = isVerb ? getAttestedConjugation(entry) : findPastConjugation(lemma);
  return conjugation ? listUnlistedVerbReadings(conjugation) : [];
}
