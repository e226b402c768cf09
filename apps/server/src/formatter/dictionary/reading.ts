import type { MaterialUnit } from '@logbook/domain';
import type { Conjugation, VerbForm } from '../morphology/conjugate-verb';
import type { AdjectiveForms } from '../morphology/decline-adjective';
import type { Declension } from '../morphology/decline-noun';
import type { GrammaticalCase, Slot } from '../morphology/grammar';
import type { Expression } from './parse-entries';

export type NounCategory =
  | 'product' // A material that is laid or mounted, and can then be a surface or a location.
  | 'compound' // A material that is spread or poured.
  | 'machine'
  | 'person'
  | 'organization'
  | 'unit' // A stock unit.
  | 'measure' // Any other unit.
  | 'time'
  | 'part' // A noun that expects a genitive: "strana strechy".
  | 'parameter' // A noun that expects a value: "hrúbka 6 cm".
  | 'general'
  | 'unknown'; // Not in the lexicon. It has the option `attested` when the spelling dictionary lists it.

export const VERB_CLASSES = [
  'install', // Uses up its object.
  'consume', // Uses up its object, which is always a material.
  'treat', // Applies a compound to its object.
  'process', // Uses up a compound, and any other object only when a quantity is spoken.
  'handle', // Never uses up its object.
  'remove',
  'deliver',
  'arrive',
  'go',
  'remain',
  'plan',
  'modal',
  'phase',
  'personal', // Has no impersonal form.
  'weather',
  'be',
  'have',
] as const;

export type VerbClass = (typeof VERB_CLASSES)[number];

export type FunctionRole =
  | 'coordinator'
  | 'adversative'
  | 'subordinator'
  | 'auxiliary'
  | 'clitic'
  | 'pronoun'
  | 'timeAdverb'
  | 'adverb'
  | 'particle'
  | 'approximator'
  | 'quantifier'
  | 'correction';

export type Role =
  | FunctionRole
  | 'preposition'
  | 'noun'
  | 'adjective'
  | 'verb'
  | 'number'
  | 'clockTime'
  | 'size' // A size named by a numeral noun: "dvanástka".
  | 'code' // A grade, dimension, date or abbreviation.
  | 'name'
  | 'comma'
  | 'terminator'
  | 'symbol'
  | 'unknown';

/** A declined lexicon expression. */
export interface Term extends Expression, Declension {}

export interface Noun {
  category: NounCategory;
  spoken: Term;
  /** The term for the formal text: `standard` for slang, otherwise `spoken`. */
  written: Term;
  /** The term that names the item. */
  standard: Term;
  unit?: MaterialUnit;
}

export interface Verb {
  verbClass: VerbClass;
  /** The conjugation for the formal text, which for slang is that of the standard verb. */
  conjugation: Conjugation;
  spokenInfinitive: string;
  form: VerbForm;
  isNegated: boolean;
  /** Whether the lexicon lacks the verb, so that `verbClass` is a guess. */
  isUnlisted?: boolean;
}

/** One interpretation of a word. */
export interface Reading {
  role: Role;
  /** The spelling with diacritics. */
  text: string;
  noun?: Noun;
  /** The slots of `noun` that have this spelling. */
  slots?: Slot[];
  /** The forms for the formal text, which for slang are those of the standard adjective. */
  adjective?: AdjectiveForms;
  spokenAdjective?: AdjectiveForms;
  verb?: Verb;
  /** The class of the verb that a participle or a verbal noun derives from. */
  sourceVerbClass?: VerbClass;
  /** The cases that a preposition governs. */
  cases?: GrammaticalCase[];
}
