import { normalizeText } from '@logbook/domain';
import { NOUN_ENTRIES, type NounEntry } from './lexicon-entries';
import { createNouns, listNounReadings } from './noun-readings';
import type { Reading } from './reading';

/** The ending of an adjective, and the suffixes that contract its term: "lomový kameň" gives "lomák". */
const CONTRACTION_RULES: [adjectiveEnding: RegExp, suffixes: string[]][] = [
  [/ový$/, ['ák', 'ovák']],
  [/ací$/, ['ák']],
  [/n[ýy]$/, ['ák', 'ňák']],
  [/ová$/, ['ovka']],
  [/acia$/, ['ačka']],
  [/n[áa]$/, ['ka']],
];

const MIN_CONTRACTION_LENGTH = 6;

/** Indexes the entries by the normalized contraction of their term, without its ending. */
function indexContractions(): Map<string, NounEntry[]> {
  const entriesByStem = new Map<string, NounEntry[]>();
  for (const entry of NOUN_ENTRIES) {
    const [adjective = '', ...otherModifiers] = entry.standard.modifiers;
    const [ending, suffixes = []] = CONTRACTION_RULES.find(([pattern]) => pattern.test(adjective)) ?? [];
    if (!ending || otherModifiers.length > 0 || entry.standard.tail !== '') continue;

    for (const head of suffixes.map((suffix) => adjective.replace(ending, suffix))) {
      const stem = normalizeText(head).replace(/a$/, '');
      const slangEntry = { ...entry, synonyms: [], slang: [{ modifiers: [], head, tail: '', options: {} }] };
      if (head.length >= MIN_CONTRACTION_LENGTH)
        entriesByStem.set(stem, [...(entriesByStem.get(stem) ?? []), slangEntry]);
    }
  }
  return entriesByStem;
}

const ENTRIES_BY_STEM = indexContractions();

/** Returns the readings of the normalized word `key` as the contraction of exactly one lexicon term. */
export function listContractedTerms(key: string): Reading[] {
  const [entry, otherEntry] = ENTRIES_BY_STEM.get(key.replace(/(?:k(?:[aeuy]|o[muv]|ami|[ao]ch)?|iek)$/, 'k')) ?? [];
  if (!entry || otherEntry) return [];
  return createNouns(entry, entry.section)
    .flatMap(listNounReadings)
    .filter(({ text }) => normalizeText(text) === key);
}
