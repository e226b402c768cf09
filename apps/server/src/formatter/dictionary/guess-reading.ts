import { conjugateVerb, type Conjugation, createConjugation } from '../morphology/conjugate-verb';
import { createAdjectiveForms } from '../morphology/decline-adjective';
import { appendRhythmicEnding } from '../morphology/syllables';
import { createUnlistedNoun, listNounReadings } from './noun-readings';
import type { Reading } from './reading';
import { listUnlistedVerbReadings } from './verb-readings';

/** An inflectional ending and the ending of the lemma that it implies. */
type LemmaRule = [ending: RegExp, replacement: string];

const CERTAIN_VERB_RULES: LemmaRule[] = [
  [/(?:oval[aoi]?|uj(?:e|ú|em|eme))$/, 'ovať'],
  [/(?<=.{2})([ai])(?:li|lo|ť)$/, '$1ť'],
  [/(?<=^(?:ne)?(?:vy|za|na|do|od|roz|pre|pri|po).{3,})([ai])la?$/, '$1ť'],
  [/(?<=^(?:vy|za|na|do|od|roz|pre|pri|po|u).{2,}[bszdhkp])(?:l[aio]|ol)$/, 'núť'],
  [/(?<=.{3})ne(?:me)$/, 'núť'],
  [/(?<=.{3})íme$/, 'iť'],
  [/(?<=.{3})áme$/, 'ať'],
];

const PAST_VERB_RULES: LemmaRule[] = [
  [/([ai])l[ai]?$/, '$1ť'],
  [/el[ai]?$/, 'ieť'],
  [/(?<=[^aeiouy])(?:ol|li)$/, 'núť'],
];

const PERSON_SUFFIX = /..(?:technik|lóg|ista|[áa]ri?|[áí]ci|éri)$/;

const NOUN_RULES: LemmaRule[] = [
  [/(?<=ár|iar|ér)i$|(?<=[ai]č)e$/, ''],
  [/(?<=[áí])ci$/, 'k'],
  [/(?<=[nmplvdt])k(?:ov|om|och)$/, 'ok'],
  [/(?<=[ntvbčž])(?:ie|ia|iu|ím|í)$/, 'ie'],
  [/(?:ov|om|och)$|(?<=x|[ao]l|it|[ao]n|ur|op|nd)u$/, ''],
  [/(?:ou|ami|ách|u|y)$/, 'a'],
  [/(?<=[cčšžji])e$/, 'a'],
  [/iek$/, 'ka'],
  [/íc$/, 'ica'],
  [/á$/, 'o'],
  [/(?<=[^eiíéúý])$/, ''],
];

/** These rules come first where only a genitive can stand: "3 vrecia sanovitu". */
const GENITIVE_RULES: LemmaRule[] = [
  [/(?<=dl|iv)a$/, 'o'],
  [/(?<!i)[au]$/, ''],
  [/(?<=[^eo])ok$/, 'ka'],
  [/diel$/, 'dlo'],
  [/ien$/, 'na'],
  [/(?<!ov|iek|íc|[aeiouyáéíúwx])$/, 'a'],
];

const ADJECTIVE_ENDING =
  /..(?:[ýéú]|[nvkt]á|ého|ému|ých|ými?|ej|(?:ov|[^aeiouí]n|sk)ou|ovom|(?:ac|[^aeiouyáíú]š)(?:í|i[aeu]|i?eho|[ií]ch|ou)|[^aeiou]ov[aeuy]|ych|eho)$/;
const ADVERB_ENDING = /(?:[^aeiou]ne|ovo|[sc]ky|krát|krat)$|^na.{3,}o$/;

function findLemma(word: string, rules: LemmaRule[]): string | undefined {
  const rule = rules.find(([ending]) => ending.test(word));
  return rule && word.replace(...rule);
}

/** Guesses the present tense from a first person in "-eme", whose infinitive its stem does not reveal. */
function guessPresentConjugation(word: string): Conjugation | undefined {
  const stem = /^(.{3,}?)i?eme$/.exec(word)?.[1];
  return stem
    ? createConjugation(`${stem}ať`, [`${stem}al`, word.slice(0, -2), appendRhythmicEnding(stem, 'ú')])
    : undefined;
}

function guessVerb(word: string, rules: LemmaRule[]): Reading | undefined {
  const affirmative = word.replace(/^ne(?=.{5})/, '');
  const infinitive = findLemma(affirmative, rules);
  const conjugation = infinitive ? conjugateVerb(infinitive) : guessPresentConjugation(affirmative);
  if (!conjugation) return undefined;

  const verb = listUnlistedVerbReadings(conjugation).find(({ text }) => text === affirmative)?.verb;
  return verb && { role: 'verb', text: word, verb: { ...verb, isNegated: affirmative !== word } };
}

export function guessAdjective(word: string): Reading {
  const forms = createAdjectiveForms(word);
  return { role: 'adjective', text: word, adjective: forms, spokenAdjective: forms };
}

export function guessNoun(word: string, isGenitive = false): Reading | undefined {
  const head = findLemma(word, isGenitive ? [...GENITIVE_RULES, ...NOUN_RULES] : NOUN_RULES);
  if (!head) return undefined;
  const options = isGenitive && /[^aeiouyáéíú]$/.test(word) ? { 'gen.pl': word } : {};
  const noun = createUnlistedNoun(head, options, PERSON_SUFFIX.test(word) ? 'person' : 'unknown');
  return listNounReadings(noun).find(({ text }) => text === word);
}

/** Guesses the reading of a lower-case `word` that the lexicon lacks, from its suffix. */
export function guessReading(word: string, isVerbExpected: boolean): Reading | undefined {
  if (word.length < 3) return undefined;

  const verb = guessVerb(word, isVerbExpected ? [...CERTAIN_VERB_RULES, ...PAST_VERB_RULES] : CERTAIN_VERB_RULES);
  if (verb) return verb;
  if (ADJECTIVE_ENDING.test(word)) return guessAdjective(word);
  return ADVERB_ENDING.test(word) ? { role: 'adverb', text: word } : guessNoun(word);
}
