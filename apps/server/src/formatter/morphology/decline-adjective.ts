import { HARD_ADJECTIVE_ENDINGS, SOFT_ADJECTIVE_ENDINGS } from '../lexicon/declension-classes';
import { type Agreement, type Gender, SLOTS } from './grammar';
import { appendRhythmicEnding } from './syllables';

/** An adjective's forms, in the order of `HARD_ADJECTIVE_ENDINGS`. */
export type AdjectiveForms = readonly string[];

/** For each slot of `SLOTS`, the index of its form in `AdjectiveForms`. */
const FORM_INDEXES: Record<Gender, number[]> = {
  masculine: [0, 3, 4, 0, 5, 6, 10, 12, 6, 10, 12, 13],
  animate: [0, 3, 4, 3, 5, 6, 11, 12, 6, 12, 12, 13],
  feminine: [1, 8, 8, 7, 8, 9, 10, 12, 6, 10, 12, 13],
  neuter: [2, 3, 4, 2, 5, 6, 10, 12, 6, 10, 12, 13],
};

const ADJECTIVE_ENDING = /(?:i?[eé]ho|i?[eé]mu|[ýyíi]ch|[ýyíi]mi?|ej|o[um]|i[aeu]|[ýyáaéeúuíi])$/;

export function getAdjectiveStem(word: string): string {
  return word.replace(ADJECTIVE_ENDING, '');
}

/** Returns every form of the regular adjective that has the form `word`. */
export function createAdjectiveForms(word: string): AdjectiveForms {
  const stem = getAdjectiveStem(word);
  const isSoft = /(?:[cčšž]|dz)$/.test(stem) || /^i[aeu]/.test(word.slice(stem.length)) || word.endsWith('sí');
  return (isSoft ? SOFT_ADJECTIVE_ENDINGS : HARD_ADJECTIVE_ENDINGS).map((ending) => appendRhythmicEnding(stem, ending));
}

export function declineAdjective(forms: AdjectiveForms, { gender, slot }: Agreement): string {
  return forms[FORM_INDEXES[gender][SLOTS.indexOf(slot)] ?? 0] ?? '';
}
