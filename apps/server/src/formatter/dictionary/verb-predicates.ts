import { INTRANSITIVE_WORK_VERBS, LINKING_VERBS, OPTIONAL_OBJECT_VERB_STARTS } from '../lexicon/verb-valency';
import { hasPrefix } from '../morphology/affixes';
import { isImpersonalForm, isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { isPerfective } from './is-perfective';
import type { Verb, VerbClass } from './reading';
import { PRESENT_COPULA } from './verb-readings';

const INTRANSITIVE_CLASSES: VerbClass[] = ['arrive', 'go', 'remain', 'personal', 'weather', 'be'];
const TRANSITIVE_CLASSES: VerbClass[] = ['install', 'treat', 'process', 'handle', 'remove', 'deliver'];

export function hasClass(verb: Verb | undefined, ...classes: VerbClass[]): boolean {
  return verb !== undefined && classes.includes(verb.verbClass);
}

/** Returns whether `verb` was spoken as one of `infinitives`, whichever standard verb replaces it. */
export function isSpokenAs(verb: Verb | undefined, infinitives: string[]): boolean {
  return verb !== undefined && infinitives.includes(verb.spokenInfinitive);
}

/** Returns whether `verbClass` names building work, which can use up a material. */
export function isWorkClass(verbClass: VerbClass | undefined): boolean {
  return verbClass === 'install' || verbClass === 'treat' || verbClass === 'process';
}

/** Returns whether an adjective can be the predicate after `verb`: "máme strop hotový". */
export function isLinkingVerb(verb: Verb | undefined): boolean {
  return isSpokenAs(verb, LINKING_VERBS);
}

export function isSlangVerb({ conjugation, spokenInfinitive }: Verb): boolean {
  return conjugation.infinitive !== spokenInfinitive;
}

export function isFutureTense(verb: Verb): boolean {
  if (isPastForm(verb.form)) return false;
  return verb.verbClass === 'be' ? verb.conjugation !== PRESENT_COPULA : isPerfective(verb);
}

/** Returns whether `verb` describes the weather, as the impersonal "lialo" does. */
export function isWeatherVerb({ verbClass, spokenInfinitive, form }: Verb): boolean {
  return verbClass === 'weather' || (spokenInfinitive === 'liať' && isImpersonalForm(form));
}

export function isIntransitive({ verbClass, conjugation }: Verb): boolean {
  return INTRANSITIVE_CLASSES.includes(verbClass) || INTRANSITIVE_WORK_VERBS.includes(conjugation.infinitive);
}

/** Returns whether the transitive verb `infinitive` is complete without an object: "upratali sme". */
export function hasOptionalObject(infinitive: string): boolean {
  return hasPrefix(infinitive, OPTIONAL_OBJECT_VERB_STARTS);
}

export function needsObject({ verbClass, conjugation }: Verb): boolean {
  return TRANSITIVE_CLASSES.includes(verbClass) && !hasOptionalObject(conjugation.infinitive);
}

/** Returns whether `verb` forms the past tense with the normalized auxiliary "sme" or "som". */
export function agreesWithAuxiliary(verb: Verb | undefined, auxiliaryKey: string | undefined): boolean {
  return verb !== undefined && isPastForm(verb.form) && isPluralForm(verb.form) === (auxiliaryKey === 'sme');
}
