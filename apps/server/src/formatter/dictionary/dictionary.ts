import { normalizeText } from '@logbook/domain';
import { ADJECTIVES, DETERMINERS, SLANG_ADJECTIVES } from '../lexicon/adjectives';
import { FUNCTION_WORDS, PREPOSITIONS } from '../lexicon/function-words';
import { type AdjectiveForms, createAdjectiveForms } from '../morphology/decline-adjective';
import type { GrammaticalCase } from '../morphology/grammar';
import { listNounEntries, listVerbEntries } from './lexicon-entries';
import { createNouns, isInflectedModifier, listNounReadings } from './noun-readings';
import { parseEntries, splitRows, splitWords } from './parse-entries';
import type { FunctionRole, Noun, Reading } from './reading';
import { listVerbReadings, PRESENT_COPULA_READINGS } from './verb-readings';

function listFunctionWordReadings(): Reading[] {
  return [
    ...splitRows(PREPOSITIONS).map(([text = '', ...cases]): Reading => ({
      role: 'preposition',
      text,
      cases: cases as GrammaticalCase[],
    })),
    ...(Object.entries(FUNCTION_WORDS) as [FunctionRole, string][]).flatMap(([role, words]) =>
      splitWords(words).map((text) => ({ role, text })),
    ),
  ];
}

export function listFormReadings(spokenForms: AdjectiveForms, adjective = spokenForms): Reading[] {
  return [...new Set(spokenForms)].map((text) => ({
    role: 'adjective',
    text,
    adjective,
    spokenAdjective: spokenForms,
  }));
}

function listAdjectiveReadings(nouns: Noun[]): Reading[] {
  const modifiers = nouns.flatMap((noun) => noun.spoken.modifiers.filter(isInflectedModifier));
  const regularForms = [...new Set([...splitWords(ADJECTIVES), ...modifiers])].map(createAdjectiveForms);
  const distinctForms = new Map(regularForms.map((forms) => [forms[0], forms])).values();
  return [
    ...parseEntries(SLANG_ADJECTIVES).flatMap(({ standard, slang }) =>
      slang.flatMap(({ head }) => listFormReadings(createAdjectiveForms(head), createAdjectiveForms(standard.head))),
    ),
    ...[...splitRows(DETERMINERS), ...distinctForms].flatMap((forms) => listFormReadings(forms)),
  ];
}

function buildDictionary(): Map<string, Reading[]> {
  const nouns = listNounEntries().flatMap((entry) => createNouns(entry, entry.section, entry.unit));
  const readings = [
    ...listFunctionWordReadings(),
    ...PRESENT_COPULA_READINGS,
    ...nouns.flatMap(listNounReadings),
    ...listVerbEntries().flatMap(({ standard, slang, section }) =>
      [standard, ...slang].flatMap(({ head }) => listVerbReadings(head, standard.head, section)),
    ),
    ...listAdjectiveReadings(nouns),
  ];

  const dictionary = new Map<string, Reading[]>();
  for (const reading of readings) {
    const key = normalizeText(reading.text);
    dictionary.set(key, dictionary.get(key)?.concat(reading) ?? [reading]);
  }
  return dictionary;
}

const DICTIONARY = buildDictionary();

const TERM_STARTS = new Set(
  [...DICTIONARY.keys()].filter((key) => key.includes(' ')).map((key) => key.slice(0, key.indexOf(' '))),
);

/** Returns whether the normalized word `key` is the first of a term of several words. */
export function isTermStart(key: string): boolean {
  return TERM_STARTS.has(key);
}

/** Returns the readings of the normalized word or term `key`, in lexicon order. */
export function listReadings(key: string): readonly Reading[] {
  return DICTIONARY.get(key) ?? [];
}
