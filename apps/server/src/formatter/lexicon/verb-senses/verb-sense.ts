import type { NounCategory } from '../../dictionary/reading';

export type ArgumentCategory =
  | NounCategory
  | 'absent'
  | 'quantity' // A quantity without a listed noun: "3 vrecia".
  | 'pronoun' // "to", "všetko" or "nič" as the object.
  | 'reflexive' // The subject of a verb with "sa".
  | 'impersonal' // The missing subject of a neuter verb: "lialo".
  | 'other'; // A phrase without a noun, such as a name.

/** The subject, the object or the instrument of a verb. */
export interface Argument {
  category: ArgumentCategory;
  /** The standard term in the nominative singular, or an empty string. */
  term: string;
}

/** The conditions on one argument, all of which must hold. */
export interface ArgumentCue {
  categories?: ArgumentCategory[];
  excludedCategories?: ArgumentCategory[];
  /** The term contains one of these. */
  roots?: string[];
  /** The term starts with one of these. */
  prefixes?: string[];
  /** Any other condition. */
  isMatch?: (argument: Argument) => boolean;
}

/**
 * Tests the adverbials of a clause. Each is written as a normalized adverb or as `preposition+case category:term`, and
 * ends with a semicolon: "tam; do+gen general:výkop;".
 */
export type AdverbialCue = (adverbials: string) => boolean;

/** The conditions on the arguments of a clause, all of which must hold. */
export interface SenseCue {
  subject?: ArgumentCue;
  object?: ArgumentCue;
  instrument?: ArgumentCue;
  adverbials?: AdverbialCue;
}

export type VerbSense = [spokenVerbs: string, cue: SenseCue, standardVerb: string];
