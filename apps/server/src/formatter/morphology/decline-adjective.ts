import { HARD_ADJECTIVE_ENDINGS, SOFT_ADJECTIVE_ENDINGS } from '../lexicon/declension-classes';
import { splitWords } from '../lexicon/split-text';
import { findStem, hasPrefix, hasSuffix } from './affixes';
import { type Agreement, CASES, type Gender, SLOTS } from './grammar';
import { appendRhythmicEnding } from './syllables';

/** An adjective's forms, in the order of `HARD_ADJECTIVE_ENDINGS`. */
export type AdjectiveForms = readonly string[];

function listFormIndexes(hardEndings: string): number[] {
  return splitWords(hardEndings).map((ending, slotIndex) => {
    // "é" is listed twice: as the neuter singular, then as the plural. They differ in a determiner: "to", "tie".
    const isPlural = slotIndex >= CASES.length;
    return isPlural ? HARD_ADJECTIVE_ENDINGS.lastIndexOf(ending) : HARD_ADJECTIVE_ENDINGS.indexOf(ending);
  });
}

/** For each slot of `SLOTS`, the index of its form in `AdjectiveForms`, given by the ending of "nov-ý". */
const FORM_INDEXES: Record<Gender, number[]> = {
  masculine: listFormIndexes('ý ého ému ý om ým   é ých ým é ých ými'),
  animate: listFormIndexes('ý ého ému ého om ým   í ých ým ých ých ými'),
  feminine: listFormIndexes('á ej ej ú ej ou   é ých ým é ých ými'),
  neuter: listFormIndexes('é ého ému é om ým   é ých ým é ých ými'),
};

/** The endings that the rhythmic law shortens after a long syllable: "biel-y", "biel-eho". */
const SHORTENED_ENDINGS = splitWords('y a e u i eho emu ym ych ymi im ich imi');
const ADJECTIVE_ENDINGS = [...HARD_ADJECTIVE_ENDINGS, ...SOFT_ADJECTIVE_ENDINGS, ...SHORTENED_ENDINGS];

export function getAdjectiveStem(word: string): string {
  return findStem(word, ADJECTIVE_ENDINGS) ?? word;
}

/** Returns whether the adjective form `word` declines like "cudzí": "búrac-í", "tret-ia", "ps-í". */
function isSoftAdjective(word: string, stem: string): boolean {
  const hasSoftStem = hasSuffix(stem, ['c', 'č', 'š', 'ž', 'dz']);
  const hasSoftEnding = hasPrefix(word.slice(stem.length), ['ia', 'ie', 'iu']);
  return hasSoftStem || hasSoftEnding || word.endsWith('sí');
}

/** Returns every form of the regular adjective that has the form `word`. */
export function createAdjectiveForms(word: string): AdjectiveForms {
  const stem = getAdjectiveStem(word);
  const endings = isSoftAdjective(word, stem) ? SOFT_ADJECTIVE_ENDINGS : HARD_ADJECTIVE_ENDINGS;
  return endings.map((ending) => appendRhythmicEnding(stem, ending));
}

export function declineAdjective(forms: AdjectiveForms, { gender, slot }: Agreement): string {
  return forms[FORM_INDEXES[gender][SLOTS.indexOf(slot)] ?? 0] ?? '';
}
