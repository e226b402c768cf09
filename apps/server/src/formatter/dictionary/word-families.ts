import { normalizeText } from '@logbook/domain';
import { ADJECTIVES, DETERMINERS, SLANG_ADJECTIVES } from '../lexicon/adjectives';
import { FUNCTION_WORDS, PREPOSITIONS } from '../lexicon/function-words';
import { type AdjectiveForms, createAdjectiveForms, getAdjectiveStem } from '../morphology/decline-adjective';
import type { GrammaticalCase } from '../morphology/grammar';
import { NOUN_ENTRIES, VERB_ENTRIES } from './lexicon-entries';
import { createNouns, isInflectedModifier, listNounReadings } from './noun-readings';
import { type Entry, parseEntries, splitRows, splitWords } from './parse-entries';
import type { FunctionRole, Reading } from './reading';
import { listVerbReadings, PRESENT_COPULA_READINGS } from './verb-readings';

/** The words of one lexicon entry. */
export interface WordFamily {
  /** Every normalized form of the family starts with one of these. */
  prefixes: string[];
  createReadings: () => Reading[];
}

export const MAX_PREFIX_LENGTH = 4;

/** How many final letters of a lemma its inflection can change: "vietor", "vetra". */
const MAX_INFLECTED_LENGTH = 5;

function getStablePrefix(lemma: string): string {
  const length = Math.min(Math.max(lemma.length - MAX_INFLECTED_LENGTH, 1), MAX_PREFIX_LENGTH);
  return normalizeText(lemma.slice(0, length));
}

function listEntryPrefixes({ standard, synonyms, slang }: Entry): string[] {
  // A plural can have another root: "človek", "ľudia".
  return [standard, ...synonyms, ...slang]
    .flatMap(({ modifiers, head, options }) => [modifiers[0] ?? head, options['nom.pl'] ?? []].flat())
    .map(getStablePrefix);
}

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

function listRegularAdjectives(): string[] {
  const modifiers = NOUN_ENTRIES.flatMap(({ standard, synonyms, slang }) => [standard, ...synonyms, ...slang])
    .flatMap((expression) => expression.modifiers)
    .filter(isInflectedModifier);
  const wordsByStem = new Map([...modifiers, ...splitWords(ADJECTIVES)].map((word) => [getAdjectiveStem(word), word]));
  return [...wordsByStem.values()];
}

function listSlangAdjectiveReadings(): Reading[] {
  return parseEntries(SLANG_ADJECTIVES).flatMap(({ standard, slang }) =>
    slang.flatMap(({ head }) => listFormReadings(createAdjectiveForms(head), createAdjectiveForms(standard.head))),
  );
}

/** Returns the whole lexicon, in the order that decides between equally good readings. */
export function listWordFamilies(): WordFamily[] {
  return [
    { prefixes: [''], createReadings: () => [...listFunctionWordReadings(), ...PRESENT_COPULA_READINGS] },
    ...NOUN_ENTRIES.map((entry): WordFamily => ({
      prefixes: listEntryPrefixes(entry),
      createReadings: () => createNouns(entry, entry.section, entry.unit).flatMap(listNounReadings),
    })),
    ...VERB_ENTRIES.map((entry): WordFamily => ({
      prefixes: listEntryPrefixes(entry),
      createReadings: () =>
        [entry.standard, ...entry.slang].flatMap(({ head }) =>
          listVerbReadings(head, entry.standard.head, entry.section),
        ),
    })),
    { prefixes: [''], createReadings: listSlangAdjectiveReadings },
    { prefixes: [''], createReadings: () => splitRows(DETERMINERS).flatMap((forms) => listFormReadings(forms)) },
    ...listRegularAdjectives().map((word): WordFamily => ({
      prefixes: [getStablePrefix(word)],
      createReadings: () => listFormReadings(createAdjectiveForms(word)),
    })),
  ];
}
