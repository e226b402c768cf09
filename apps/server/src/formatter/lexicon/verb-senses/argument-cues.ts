import { hasRoot } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import type { ArgumentCue } from './verb-sense';

export const ABSENT: ArgumentCue = { categories: ['absent'] };
export const COMPOUND: ArgumentCue = { categories: ['compound'] };
export const GENERAL_NOUN: ArgumentCue = { categories: ['general'] };

const WALL_ROOTS = splitWords('múr stena štít priečka komín atika pilier');

/** A wall, or one course of it: "rad". */
export const WALL: ArgumentCue = {
  isMatch: ({ category, term }) =>
    (category === 'general' && hasRoot(term, WALL_ROOTS)) || (category === 'part' && term.startsWith('rad')),
};
