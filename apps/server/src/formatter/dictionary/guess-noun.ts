import { splitWords } from '../lexicon/split-text';
import { hasSuffix } from '../morphology/affixes';
import { findLemma, type LemmaRule } from './find-lemma';
import { createUnlistedNoun, listNounReadings } from './noun-readings';
import type { Reading } from './reading';

const MIN_PERSON_STEM_LENGTH = 2;
const PERSON_SUFFIXES = splitWords('technik lóg ista ár ar ári ari áci íci éri');

const NOUN_RULES: LemmaRule[] = [
  [/(?<=ár|iar|ér)i$/, ''], // sklenári
  [/(?<=[ai]č)e$/, ''], // ističe
  [/(?<=[áí])ci$/, 'k'], // anhydriťáci
  [/(?<=[nmplvdt])k(?:ov|om|och)$/, 'ok'], // článkov
  [/(?<=[ntvbčž])(?:ie|ia|iu|ím|í)$/, 'ie'], // pažením
  [/(?:ov|om|och)$/, ''], // akvaizolom
  [/(?<=x|[ao]l|it|[ao]n|ur|op|nd)u$/, ''], // tesnolitu
  [/(?:ou|ami|ách|u|y)$/, 'a'], // balustrádu
  [/(?<=[cčšžji])e$/, 'a'], // bočnice
  [/iek$/, 'ka'], // príchytiek
  [/íc$/, 'ica'], // bočníc
  [/á$/, 'o'], // madlá
  [/(?<=[^eiíéúý])$/, ''], // A nominative singular.
];

/** These rules come first where only a genitive can stand: "3 vrecia sanovitu". */
const GENITIVE_RULES: LemmaRule[] = [
  [/(?<=dl|iv)a$/, 'o'], // tužidla
  [/(?<!i)[au]$/, ''], // sanovitu
  [/(?<=[^eo])ok$/, 'ka'], // zarážok
  [/diel$/, 'dlo'], // tužidiel
  [/ien$/, 'na'], // stien
  [/(?<!ov|iek|íc|[aeiouyáéíúwx])$/, 'a'], // balustrád
];

/** Guesses a noun from the suffix of `word`. */
export function guessNoun(word: string, isGenitive = false): Reading | undefined {
  const head = findLemma(word, isGenitive ? [...GENITIVE_RULES, ...NOUN_RULES] : NOUN_RULES);
  if (!head) return undefined;

  const endsWithConsonant = /[^aeiouyáéíú]$/.test(word);
  const options = isGenitive && endsWithConsonant ? { 'gen.pl': word } : {};
  const category = hasSuffix(word.slice(MIN_PERSON_STEM_LENGTH), PERSON_SUFFIXES) ? 'person' : 'unknown';
  return listNounReadings(createUnlistedNoun(head, options, category)).find(({ text }) => text === word);
}
