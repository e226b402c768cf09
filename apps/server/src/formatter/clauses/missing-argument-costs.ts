import { isPerfective } from '../dictionary/is-perfective';
import type { Verb, VerbClass } from '../dictionary/reading';
import { needsObject } from '../dictionary/verb-predicates';
import { isPluralForm } from '../morphology/conjugate-verb';
import type { Constituent } from '../phrases/constituent';
import { hasWord } from './clause';

const MISSING_SUBJECT_COST = 2;
const OMITTED_SUBJECT_COST = 0.5;
const OMITTED_AGENT_COST = 1;
const SHARED_OBJECT_COST = 0.8;
const MISSING_PERFECTIVE_OBJECT_COST = 2.9;
const MISSING_PLACED_OBJECT_COST = 5;

const MISSING_OBJECT_COSTS: Partial<Record<VerbClass, number>> = {
  consume: 3,
  deliver: 3,
  have: 3,
  install: 2.5,
  remove: 2,
  plan: 1.5,
  process: 1.2,
  treat: 1.2,
  handle: 1.2,
};

export function getMissingObjectCost(verb: Verb, sharesArguments: boolean): number {
  // An unlisted verb can be intransitive.
  if (sharesArguments || verb.isUnlisted) return SHARED_OBJECT_COST;
  if (verb.conjugation.infinitive === 'dať') return MISSING_PLACED_OBJECT_COST;

  const cost = MISSING_OBJECT_COSTS[verb.verbClass] ?? 0;
  return needsObject(verb) && isPerfective(verb) ? Math.max(cost, MISSING_PERFECTIVE_OBJECT_COST) : cost;
}

/** Returns whether the clause can lack a subject: "pršalo", "bude sa pokračovať". */
function isImpersonal(parts: Constituent[], { form, verbClass }: Verb): boolean {
  if (form === 'present.3sg' && hasWord({ parts }, 'sa')) return true;
  return verbClass === 'weather' || (form === 'past.neuter' && verbClass !== 'remain');
}

export function getMissingSubjectCost(
  parts: Constituent[],
  verb: Verb,
  takesObject: boolean,
  sharesArguments: boolean,
): number {
  if (isImpersonal(parts, verb) || (takesObject && sharesArguments)) return OMITTED_SUBJECT_COST;
  if (!takesObject || !isPluralForm(verb.form)) return MISSING_SUBJECT_COST;
  return verb.verbClass === 'deliver' ? OMITTED_SUBJECT_COST : OMITTED_AGENT_COST;
}
