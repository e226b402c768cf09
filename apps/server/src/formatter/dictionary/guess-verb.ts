import { splitWords } from '../lexicon/split-text';
import { conjugateVerb, type Conjugation, createConjugation } from '../morphology/conjugate-verb';
import { appendRhythmicEnding } from '../morphology/syllables';
import { findLemma, type LemmaRule } from './find-lemma';
import type { Reading } from './reading';
import { listUnlistedVerbReadings } from './verb-readings';

/** Endings that only a verb has. A lookbehind sets the length of the shortest stem. */
const CERTAIN_VERB_RULES: LemmaRule[] = [
  [/oval[aoi]?$/, 'ovať'], // torkrétovali
  [/uj(?:e|ú|em|eme)$/, 'ovať'], // torkrétujeme
  [/(?<=.{2})([ai])(?:li|lo|ť)$/, '$1ť'], // šramotilo
  [/(?<=.{3})neme$/, 'núť'], // cvakneme
  [/(?<=.{3})íme$/, 'iť'], // šramotíme
  [/(?<=.{3})áme$/, 'ať'], // cvakáme
];

/** Endings of the past tense that nouns have too. */
const PAST_VERB_RULES: LemmaRule[] = [
  [/([ai])l[ai]?$/, '$1ť'], // cvakal
  [/el[ai]?$/, 'ieť'], // šumel
  [/(?<=[^aeiouy])(?:ol|li)$/, 'núť'], // cvakol
];

const FREQUENT_PREFIXES = splitWords('vy za na do od roz pre pri po');
/** The shortest roots that end in a vowel ("vy-kopa-l") and in a consonant ("za-mrz-ol"). */
const MIN_VOWEL_ROOT_LENGTH = 4;
const MIN_CONSONANT_ROOT_LENGTH = 3;

function isPrefixed(stem: string, prefixes: string[], minRootLength: number): boolean {
  return prefixes.some((prefix) => stem.startsWith(prefix) && stem.length >= prefix.length + minRootLength);
}

/** Returns the infinitive of a past form whose prefix shows that it is a verb: "za-cvakal", "pri-cvakol". */
function findPrefixedInfinitive(word: string): string | undefined {
  const vowelStem = /^(.+[ai])la?$/.exec(word)?.[1];
  if (vowelStem && isPrefixed(vowelStem.replace(/^ne/, ''), FREQUENT_PREFIXES, MIN_VOWEL_ROOT_LENGTH)) {
    return `${vowelStem}ť`;
  }

  const consonantStem = /^(.+[bszdhkp])(?:l[aio]|ol)$/.exec(word)?.[1];
  if (consonantStem && isPrefixed(consonantStem, [...FREQUENT_PREFIXES, 'u'], MIN_CONSONANT_ROOT_LENGTH)) {
    return `${consonantStem}núť`;
  }
  return undefined;
}

function guessInfinitive(word: string, isVerbExpected: boolean): string | undefined {
  const certainInfinitive = findLemma(word, CERTAIN_VERB_RULES) ?? findPrefixedInfinitive(word);
  return certainInfinitive ?? (isVerbExpected ? findLemma(word, PAST_VERB_RULES) : undefined);
}

/** Guesses the present tense from a first person in "-eme", whose infinitive its stem does not reveal. */
function guessPresentConjugation(word: string): Conjugation | undefined {
  const stem = /^(.{3,}?)i?eme$/.exec(word)?.[1];
  return stem
    ? createConjugation(`${stem}ať`, [`${stem}al`, word.slice(0, -2), appendRhythmicEnding(stem, 'ú')])
    : undefined;
}

/** Guesses a verb from the suffix of `word`. An ending that nouns share counts only when `isVerbExpected`. */
export function guessVerb(word: string, isVerbExpected: boolean): Reading | undefined {
  const affirmative = word.replace(/^ne(?=.{5})/, '');
  const infinitive = guessInfinitive(affirmative, isVerbExpected);
  const conjugation = infinitive ? conjugateVerb(infinitive) : guessPresentConjugation(affirmative);
  if (!conjugation) return undefined;

  const verb = listUnlistedVerbReadings(conjugation).find(({ text }) => text === affirmative)?.verb;
  return verb && { role: 'verb', text: word, verb: { ...verb, isNegated: affirmative !== word } };
}
