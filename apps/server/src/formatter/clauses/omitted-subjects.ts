import type { Verb } from '../dictionary/reading';
import { isIntransitive } from '../dictionary/verb-predicates';
import { isPluralForm } from '../morphology/conjugate-verb';
import { hasKey, type NounPhrase } from '../phrases/constituent';
import { isAgent } from '../phrases/noun-phrase';
import { convertToSubject } from '../phrases/transform-noun-phrase';
import { canBeSubject } from './agreement';
import { type Clause, endsSentence, hasWord, type Segment } from './clause';
import { findRelativeReferent } from './resolve-relative-pronouns';

/** Returns the subject of the clause before when `verb` continues it: "bager prišiel a začal kopať". */
export function findInheritedSubject(
  segment: Segment,
  verb: Verb,
  previous: Clause | undefined,
): NounPhrase | undefined {
  const subject = (segment.isResumed ? previous?.antecedent : undefined) ?? previous?.subject;
  const isPlural = isPluralForm(verb.form);
  const isNewDelivery = verb.verbClass === 'deliver' && isPlural && !hasKey(segment.parts[0], 'a');
  if (!subject || !canBeSubject(subject, verb) || isNewDelivery) return undefined;
  if (isAgent(subject)) return subject;

  return !endsSentence(previous) && (!isPlural || isObjectless(segment, verb)) ? subject : undefined;
}

/** Returns the object of the clause before when it is the omitted subject: "naniesli sme penetráciu, kým schla". */
export function findFormerObject(segment: Segment, verb: Verb, previous: Clause | undefined): NounPhrase | undefined {
  const object = previous?.objects.length === 1 ? previous.objects[0] : undefined;
  const needsSubject = isObjectless(segment, verb) && verb.form !== 'past.neuter' && verb.verbClass !== 'go';
  if (!object?.head || !needsSubject) return undefined;

  const subject = convertToSubject(object);
  return canBeSubject(subject, verb) ? subject : undefined;
}

/** Returns the noun for which "ktorý" is the subject: "žabu, ktorá sa pokazila". */
export function findRelativeSubject(
  segment: Segment,
  verb: Verb,
  previous: Clause | undefined,
): NounPhrase | undefined {
  const referent = hasKey(segment.parts[0], 'ktory', 'ktora', 'ktore', 'ktori')
    ? findRelativeReferent(previous)
    : undefined;
  const canAct = isObjectless(segment, verb) || isAgent(referent);
  return referent && canAct && canBeSubject(referent, verb) ? referent : undefined;
}

export function isObjectless(segment: Segment, verb: Verb): boolean {
  return isIntransitive(verb) || hasWord(segment, 'sa');
}
