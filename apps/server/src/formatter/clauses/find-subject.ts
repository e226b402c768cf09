import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { isPluralForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasCategory,
  hasKey,
  isAgent,
  isArgument,
  isNounPhrase,
  isPerson,
  type NounPhrase,
  convertToSubject,
} from '../phrases/noun-phrase';
import { canBeSubject } from './agreement';
import { type Clause, hasWord, isIntransitive, needsObject, type Segment, type VerbToken } from './clause';
import { isObjectPronoun } from './find-antecedent';
import { findRelativeReferent } from './resolve-relative-pronouns';

/** Returns whether `part` opens a list that takes a plural verb: "bager a valec prišli". */
function opensSubjectList(part: Constituent, next: Constituent | undefined): boolean {
  return isArgument(part, 'nom') && (hasKey(next, 'a', 'aj') || (isPerson(part) && isPerson(next)));
}

/** Returns the subject of the clause before when `verb` continues it: "bager prišiel a začal kopať". */
function findInheritedSubject(segment: Segment, verb: Verb, previous: Clause | undefined): NounPhrase | undefined {
  const subject = (segment.isResumed ? previous?.antecedent : undefined) ?? previous?.subject;
  const isPlural = isPluralForm(verb.form);
  const isNewDelivery = verb.verbClass === 'deliver' && isPlural && !hasKey(segment.parts[0], 'a');
  if (!subject || !canBeSubject(subject, verb) || isNewDelivery) return undefined;
  if (isAgent(subject)) return subject;

  const isSameSentence = previous?.punctuation?.role !== 'terminator';
  return isSameSentence && (!isPlural || isObjectless(segment, verb)) ? subject : undefined;
}

/** Returns the object of the clause before when it is the omitted subject: "naniesli sme penetráciu, kým schla". */
function findFormerObject(segment: Segment, verb: Verb, previous: Clause | undefined): NounPhrase | undefined {
  const object = previous?.objects[0];
  if (!object?.head || !isObjectless(segment, verb) || verb.form === 'past.neuter' || verb.verbClass === 'go')
    return undefined;

  const subject = convertToSubject(object);
  return canBeSubject(subject, verb) ? subject : undefined;
}

/** Returns the noun for which "ktorý" is the subject: "žabu, ktorá sa pokazila". */
function findRelativeSubject(segment: Segment, verb: Verb, previous: Clause | undefined): NounPhrase | undefined {
  const referent = hasKey(segment.parts[0], 'ktory', 'ktora', 'ktore', 'ktori')
    ? findRelativeReferent(previous)
    : undefined;
  const canAct = isObjectless(segment, verb) || isAgent(referent);
  return referent && canAct && canBeSubject(referent, verb) ? referent : undefined;
}

/** Returns whether an uncounted object follows the verb: "korene nadvihli dlažbu". */
function hasObjectAfterVerb({ parts }: Segment, finiteVerb: VerbToken): boolean {
  const next = parts[parts.indexOf(finiteVerb) + 1];
  return isNounPhrase(next) && isArgument(next, 'acc') && !next.count && finiteVerb.verb.verbClass !== 'deliver';
}

function isObjectless(segment: Segment, verb: Verb): boolean {
  return isIntransitive(verb) || hasWord(segment, 'sa');
}

/** Returns the subject of a verb in the third person. With a transitive verb, an agent is preferred to an inanimate noun. */
export function findSubject(
  segment: Segment,
  finiteVerb: VerbToken,
  previous: Clause | undefined,
): NounPhrase | undefined {
  const { parts } = segment;
  const { verb } = finiteVerb;
  const isPlural = isPluralForm(verb.form);
  const candidates = parts.filter(
    (part, index): part is NounPhrase =>
      isNounPhrase(part) && (canBeSubject(part, verb) || (isPlural && opensSubjectList(part, parts[index + 1]))),
  );

  // Machines after a transitive plural are its object: "doviezli dva bagre".
  const frontedParts = new Set(parts.slice(0, parts.indexOf(finiteVerb)));
  const hasOtherObject = parts.some(
    (part) => isObjectPronoun(part) || part.key === 'to' || (isArgument(part, 'acc') && !hasCategory(part, 'machine')),
  );
  const lacksObject = isPlural && needsObject(verb) && !hasOtherObject && (isPerfective(verb) || hasKey(parts[0], 'a'));
  const agent = candidates.find(
    (phrase) => isAgent(phrase) && (!lacksObject || isPerson(phrase) || frontedParts.has(phrase)),
  );
  // A reflexive verb can agree with the unit of a fraction: "minula sa paleta a pol".
  const fraction = parts
    .filter(isNounPhrase)
    .find((phrase) => isArgument(phrase, 'nom') && !Number.isInteger(phrase.count?.value ?? 1));
  const ownSubject = isObjectless(segment, verb) ? (candidates[0] ?? fraction) : agent;
  if (ownSubject) return ownSubject;

  const referent = findRelativeSubject(segment, verb, previous);
  if (referent) return referent;

  const hasPronounSubject =
    hasWord(segment, 'to', 'co', 'vsetko', 'nic') && (verb.form === 'past.neuter' || verb.form === 'present.3sg');
  if (hasPronounSubject && !isAgent(previous?.subject)) return undefined;

  const frontedCandidate = candidates.find((phrase) => frontedParts.has(phrase));
  const continuesFirstPerson = previous?.voice === 'firstPerson' && previous.finiteVerb?.verb.form === verb.form;
  const isAmbiguous = isPlural || continuesFirstPerson;
  // An unlisted verb can be intransitive ("dvere vŕzgali"), and an object leaves the other noun to be the subject.
  const isFrontedSubject =
    verb.isUnlisted === true || (!continuesFirstPerson && hasObjectAfterVerb(segment, finiteVerb));
  const inanimateSubject = isAmbiguous ? (isFrontedSubject ? frontedCandidate : undefined) : candidates[0];
  return findInheritedSubject(segment, verb, previous) ?? inanimateSubject ?? findFormerObject(segment, verb, previous);
}
