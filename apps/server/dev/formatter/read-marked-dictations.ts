import { readFileSync } from 'node:fs';
import { groupPhrases, parseWords } from '../../src/formatter/parse-transcript';
import { type Constituent, findFirstToken } from '../../src/formatter/phrases/constituent';

export interface MarkedDictation {
  parts: Constituent[];
  /** The index in `parts` of the start of each clause, or -1 for a start that the parser put inside a phrase. */
  starts: number[];
}

/** Parses an unpunctuated dictation whose clauses are separated by " | ". */
export function parseMarkedDictation(line: string): MarkedDictation {
  const clauses = line.split(' | ');
  const words = parseWords(clauses.join(' '));
  const parts = groupPhrases(words);
  const starts = clauses.slice(1).map((_clause, previousIndex) => {
    const firstWord = words[parseWords(clauses.slice(0, previousIndex + 1).join(' ')).length];
    return parts.findIndex((part) => findFirstToken(part) === firstWord);
  });
  return { parts, starts: [0, ...starts] };
}

export function readMarkedDictations(): MarkedDictation[] {
  const text = readFileSync(new URL('corpus/clause-boundaries.txt', import.meta.url), 'utf8');
  return text.trim().split('\n').map(parseMarkedDictation);
}
