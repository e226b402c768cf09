import { ADJECTIVES, DETERMINERS, SLANG_ADJECTIVES } from '../lexicon/adjectives';
import { FUNCTION_WORDS, PREPOSITIONS } from '../lexicon/function-words';
import { splitRows, splitWords } from '../lexicon/split-text';
import { listSections } from '../lexicon/vocabulary';
import { createAdjectiveForms, getAdjectiveStem } from '../morphology/decline-adjective';
import { isGrammaticalCase } from '../morphology/grammar';
import { listAdjectiveReadings } from './adjective-readings';
import { NOUN_ENTRIES, VERB_ENTRIES } from './lexicon-entries';
import { createNoun, isInflectedModifier, listNounReadings } from './noun-readings';
import { listExpressions, parseEntries } from './parse-entries';
import type { Reading } from './reading';
import { listVerbReadings, PRESENT_COPULA_READINGS } from './verb-readings';

/** A word or a term of the lexicon, which is inflected on demand. */
export interface Lexeme {
  /** The dictionary form of the first word. */
  lemma: string;
  createReadings: () => Reading[];
}

function listUninflectedLexemes(): Lexeme[] {
  const prepositions = splitRows(PREPOSITIONS).map(([text = '', ...cases]): Reading => ({
    role: 'preposition',
    text,
    cases: cases.filter(isGrammaticalCase),
  }));
  const functionWords = listSections(FUNCTION_WORDS).flatMap(([role, words]) =>
    splitWords(words).map((text): Reading => ({ role, text })),
  );
  return [...prepositions, ...functionWords, ...PRESENT_COPULA_READINGS].map((reading) => ({
    lemma: reading.text,
    createReadings: () => [reading],
  }));
}

function listNounLexemes(): Lexeme[] {
  return NOUN_ENTRIES.flatMap((entry) =>
    listExpressions(entry).map((expression) => ({
      lemma: expression.modifiers[0] ?? expression.head,
      createReadings: () => listNounReadings(createNoun(expression, entry, entry.section, entry.unit)),
    })),
  );
}

function listVerbLexemes(): Lexeme[] {
  return VERB_ENTRIES.flatMap(({ standard, slang, section }) =>
    [standard, ...slang].map(({ head }) => ({
      lemma: head,
      createReadings: () => listVerbReadings(head, standard.head, section),
    })),
  );
}

function createAdjectiveLexeme(lemma: string, standard?: string): Lexeme {
  return {
    lemma,
    createReadings: () =>
      listAdjectiveReadings(createAdjectiveForms(lemma), standard ? createAdjectiveForms(standard) : undefined),
  };
}

function listRegularAdjectives(): string[] {
  const modifiers = NOUN_ENTRIES.flatMap(listExpressions)
    .flatMap((expression) => expression.modifiers)
    .filter(isInflectedModifier);
  const wordsByStem = new Map([...modifiers, ...splitWords(ADJECTIVES)].map((word) => [getAdjectiveStem(word), word]));
  return [...wordsByStem.values()];
}

function listAdjectiveLexemes(): Lexeme[] {
  return [
    ...parseEntries(SLANG_ADJECTIVES).flatMap(({ standard, slang }) =>
      slang.map(({ head }) => createAdjectiveLexeme(head, standard.head)),
    ),
    ...splitRows(DETERMINERS).map((forms) => ({
      lemma: forms[0] ?? '',
      createReadings: () => listAdjectiveReadings(forms),
    })),
    ...listRegularAdjectives().map((word) => createAdjectiveLexeme(word)),
  ];
}

/** Returns the whole lexicon, in the order that decides between equally good readings. */
export function listLexemes(): Lexeme[] {
  return [...listUninflectedLexemes(), ...listNounLexemes(), ...listVerbLexemes(), ...listAdjectiveLexemes()];
}
