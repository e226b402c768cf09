import { ADJECTIVES, DETERMINERS, SLANG_ADJECTIVES } from '../lexicon/adjectives';
import { FUNCTION_WORDS, PREPOSITIONS } from '../lexicon/function-words';
import { type AdjectiveForms, createAdjectiveForms, getAdjectiveStem } from '../morphology/decline-adjective';
import type { GrammaticalCase } from '../morphology/grammar';
import { NOUN_ENTRIES, VERB_ENTRIES } from './lexicon-entries';
import { createNouns, isInflectedModifier, listNounReadings } from './noun-readings';
import { parseEntries, splitRows, splitWords } from './parse-entries';
import type { FunctionRole, Reading } from './reading';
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

/** Inflects the whole lexicon, in the order that decides between equally good readings. */
export function listLexiconReadings(): Reading[] {
  return [
    ...listFunctionWordReadings(),
    ...PRESENT_COPULA_READINGS,
    ...NOUN_ENTRIES.flatMap((entry) => createNouns(entry, entry.section, entry.unit)).flatMap(listNounReadings),
    ...VERB_ENTRIES.flatMap(({ standard, slang, section }) =>
      [standard, ...slang].flatMap(({ head }) => listVerbReadings(head, standard.head, section)),
    ),
    ...listSlangAdjectiveReadings(),
    ...splitRows(DETERMINERS).flatMap((forms) => listFormReadings(forms)),
    ...listRegularAdjectives().flatMap((word) => listFormReadings(createAdjectiveForms(word))),
  ];
}
