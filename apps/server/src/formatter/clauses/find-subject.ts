import { isPerfective } from '../dictionary/is-perfective';
import { needsObject } from '../dictionary/verb-predicates';
import { isImpersonalForm, isPluralForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, type NounPhrase } from '../phrases/constituent';
import { hasCategory, isAgent, isArgument, isNounPhrase, isPerson } from '../phrases/noun-phrase';
import { canBeSubject } from './agreement';
import { type Clause, continuesFirstPerson, hasWord, type Segment, type VerbToken } from './clause';
import { isObjectPronoun } from './find-antecedent';
import { findFormerObject, findInheritedSubject, findRelativeSubject, isObjectless } from './omitted-subjects';

/** Returns whether `part` opens a list that takes a plural verb: "bager a valec prišli". */
function opensSubjectList(part: Constituent, next: Constituent | undefined): boolean {
  return isArgument(part, 'nom') && (hasKey(next, 'a', 'aj') || (isPerson(part) && isPerson(next)));
}

/** Returns whether an object follows the verb: "korene nadvihli dlažbu". */
function hasObjectAfterVerb({ parts }: Segment, finiteVerb: VerbToken): boolean {
  const next = parts[parts.indexOf(finiteVerb) + 1];
  return (
    isNounPhrase(next) && isArgument(next, 'acc') && next.head !== undefined && finiteVerb.verb.verbClass !== 'deliver'
  );
}

function isFronted({ parts }: Segment, phrase: NounPhrase, finiteVerb: VerbToken): boolean {
  return parts.indexOf(phrase) < parts.indexOf(finiteVerb);
}

/** Returns the agent among `candidates`. Machines after a transitive plural are its object: "doviezli dva bagre". */
function findAgent(candidates: NounPhrase[], segment: Segment, finiteVerb: VerbToken): NounPhrase | undefined {
  const { parts } = segment;
  const { verb } = finiteVerb;
  const hasOtherObject = parts.some(
    (part) => isObjectPronoun(part) || part.key === 'to' || (isArgument(part, 'acc') && !hasCategory(part, 'machine')),
  );
  const requiresObject = isPluralForm(verb.form) && needsObject(verb) && (isPerfective(verb) || hasKey(parts[0], 'a'));
  const agents = candidates.filter(isAgent);
  if (hasOtherObject || !requiresObject) return agents[0];
  return agents.find((phrase) => isPerson(phrase) || isFronted(segment, phrase, finiteVerb));
}

/** A reflexive verb can agree with the unit of a fraction: "minula sa paleta a pol". */
function findFraction({ parts }: Segment): NounPhrase | undefined {
  return parts
    .filter(isNounPhrase)
    .find((phrase) => isArgument(phrase, 'nom') && !Number.isInteger(phrase.count?.value ?? 1));
}

/** Returns the inanimate subject of a transitive verb, unless the noun is more probably its object. */
function findInanimateSubject(
  candidates: NounPhrase[],
  segment: Segment,
  finiteVerb: VerbToken,
  previous: Clause | undefined,
): NounPhrase | undefined {
  const { verb } = finiteVerb;
  const canBeFirstPerson = continuesFirstPerson(verb, previous);
  if (!isPluralForm(verb.form) && (!canBeFirstPerson || verb.verbClass === 'plan')) return candidates[0];

  // An unlisted verb can be intransitive ("dvere vŕzgali"), and an object leaves the other noun to be the subject.
  const canHaveSubject = verb.isUnlisted === true || (!canBeFirstPerson && hasObjectAfterVerb(segment, finiteVerb));
  return canHaveSubject ? candidates.find((phrase) => isFronted(segment, phrase, finiteVerb)) : undefined;
}

/** Returns the subject of a verb in the third person. A transitive verb prefers an agent to an inanimate noun. */
export function findSubject(
  segment: Segment,
  finiteVerb: VerbToken,
  previous: Clause | undefined,
): NounPhrase | undefined {
  const { verb } = finiteVerb;
  const candidates = segment.parts.filter(
    (part, index, parts): part is NounPhrase =>
      isNounPhrase(part) &&
      (canBeSubject(part, verb) || (isPluralForm(verb.form) && opensSubjectList(part, parts[index + 1]))),
  );
  const ownSubject = isObjectless(segment, verb)
    ? (candidates[0] ?? findFraction(segment))
    : findAgent(candidates, segment, finiteVerb);
  const subject = ownSubject ?? findRelativeSubject(segment, verb, previous);
  if (subject) return subject;

  const hasPronounSubject = hasWord(segment, 'to', 'co', 'vsetko', 'nic') && isImpersonalForm(verb.form);
  if (hasPronounSubject && !isAgent(previous?.subject)) return undefined;
  return (
    findInheritedSubject(segment, verb, previous) ??
    findInanimateSubject(candidates, segment, finiteVerb, previous) ??
    findFormerObject(segment, verb, previous)
  );
}
