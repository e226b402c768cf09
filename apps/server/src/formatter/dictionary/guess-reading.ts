import { splitWords } from '../lexicon/split-text';
import { findStem, hasSuffix } from '../morphology/affixes';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import { guessNoun } from './guess-noun';
import { guessVerb } from './guess-verb';
import type { Reading } from './reading';

const MIN_WORD_LENGTH = 3;
const MIN_ADJECTIVE_STEM_LENGTH = 2;

/** Endings that nouns lack: "čadičov-ého", "bitúme-ná". */
const HARD_ADJECTIVE_SUFFIXES = splitWords('ý é ú ná vá ká tá ého ému ým ých ými ej ych eho ovou ovom skou');
/** Suffixes that mark an adjective only after a consonant: "nos-nou", "čadič-ova", unlike "ste-nou". */
const POSTCONSONANTAL_SUFFIX = /[^aeiouí]nou$|[^aeiou]ov[aeuy]$/;
const SOFT_ENDINGS = splitWords('í ia ie iu ich ích ou');
/** The stem of an adjective of purpose ("búr-ac-í") or of a comparative ("hrub-š-í"). */
const SOFT_ADJECTIVE_STEM = /(?:ac|[^aeiouyáíú]š)$/;

const ADVERB_SUFFIXES = ['ovo', 'sky', 'cky', 'krát', 'krat'];

function hasAdjectiveSuffix(word: string): boolean {
  const wordEnd = word.slice(MIN_ADJECTIVE_STEM_LENGTH);
  const isSoft = SOFT_ADJECTIVE_STEM.test(findStem(wordEnd, SOFT_ENDINGS) ?? '');
  return isSoft || hasSuffix(wordEnd, HARD_ADJECTIVE_SUFFIXES) || POSTCONSONANTAL_SUFFIX.test(wordEnd);
}

/** Matches "bod-ovo", "dôklad-ne" and "na-hrub-o". */
function hasAdverbAffix(word: string): boolean {
  return hasSuffix(word, ADVERB_SUFFIXES) || /[^aeiou]ne$/.test(word) || /^na.{3,}o$/.test(word);
}

export function guessAdjective(word: string): Reading {
  const forms = createAdjectiveForms(word);
  return { role: 'adjective', text: word, adjective: forms, spokenAdjective: forms };
}

/** Guesses the reading of a lower-case `word` that the lexicon lacks, from its suffix. */
export function guessReading(word: string, isVerbExpected: boolean): Reading | undefined {
  if (word.length < MIN_WORD_LENGTH) return undefined;

  const verb = guessVerb(word, isVerbExpected);
  if (verb) return verb;
  if (hasAdjectiveSuffix(word)) return guessAdjective(word);
  return hasAdverbAffix(word) ? { role: 'adverb', text: word } : guessNoun(word);
}
