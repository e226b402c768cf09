import { INTRANSITIVE_WORK_VERBS, LINKING_VERBS, OBJECTLESS_VERBS } from '../lexicon/verb-valency';
import { isImpersonalForm, isPastForm } from '../morphology/conjugate-verb';
import { isPerfective } from './is-perfective';
import type { Verb } from './reading';
import { PRESENT_COPULA } from './verb-readings';

/** Returns whether an adjective can be the predicate after `verb`: "máme strop hotový". */
export function isLinkingVerb(verb: Verb | undefined): boolean {
  return verb !== undefined && LINKING_VERBS.test(verb.spokenInfinitive);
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
  return (
    INTRANSITIVE_WORK_VERBS.includes(conjugation.infinitive) ||
    ['arrive', 'go', 'remain', 'personal', 'weather', 'be'].includes(verbClass)
  );
}

export function needsObject({ verbClass, conjugation }: Verb): boolean {
  const isTransitive = ['install', 'treat', 'process', 'handle', 'remove', 'deliver'].includes(verbClass);
  return isTransitive && !OBJECTLESS_VERBS.test(conjugation.infinitive);
}
