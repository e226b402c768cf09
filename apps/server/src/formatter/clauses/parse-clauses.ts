import { isPluralForm } from '../morphology/conjugate-verb';
import { hasKey, hasRole, isArgument, isNounPhrase, type NounPhrase } from '../phrases/noun-phrase';
import {
  type Clause,
  hasWord,
  isFiniteVerb,
  isFirstPerson,
  isInfinitive,
  isIntransitive,
  type Segment,
  type VerbToken,
  type Voice,
} from './clause';
import { findAntecedent, findSharedObject, isObjectPronoun } from './find-antecedent';
import { findSubject } from './find-subject';
import { markObjects } from './mark-objects';

const MAX_ANTECEDENT_DISTANCE = 2;

function getVoice(
  segment: Segment,
  { verb }: VerbToken,
  subject: NounPhrase | undefined,
  previous: Clause | undefined,
): Voice {
  if (subject) return 'thirdPerson';
  // "položili sme dlažbu a minuli 9 vriec" omits the second auxiliary.
  const continuesFirstPerson = previous?.voice === 'firstPerson' && previous.finiteVerb?.verb.form === verb.form;
  const [first] = segment.parts;
  const hasOtherAgent =
    hasWord(segment, 'nam') ||
    hasRole(first, 'subordinator') ||
    (/viezť$|dodať$/.test(verb.conjugation.infinitive) && verb.verbClass === 'deliver');
  if (continuesFirstPerson && !hasOtherAgent && (!isIntransitive(verb) || hasKey(first, 'a', 'potom')))
    return 'firstPerson';
  return isPluralForm(verb.form) && !isIntransitive(verb) && !hasWord(segment, 'sa', 'oni')
    ? 'indefinite'
    : 'thirdPerson';
}

function parseClause(segment: Segment, previousClauses: Clause[]): Clause {
  const previous = previousClauses.at(-1);
  const finiteVerb = segment.parts.find(isFiniteVerb);
  const infinitive = segment.parts.findLast(isInfinitive);
  if (!finiteVerb) return { ...segment, infinitive, voice: 'thirdPerson', objects: [] };

  const hasFirstPersonForm = isFirstPerson(segment.parts, finiteVerb.verb);
  const isImpersonal = infinitive !== undefined && hasWord(segment, 'potrebne', 'mozne', 'nutne');
  const subject = hasFirstPersonForm || isImpersonal ? undefined : findSubject(segment, finiteVerb, previous);
  const voice = hasFirstPersonForm ? 'firstPerson' : getVoice(segment, finiteVerb, subject, previous);
  const takesObject =
    !isIntransitive((infinitive ?? finiteVerb).verb) && (voice !== 'thirdPerson' || !hasWord(segment, 'sa'));
  const parts = takesObject ? markObjects(segment.parts, subject) : segment.parts;
  const objects = parts
    .filter(isNounPhrase)
    .filter((part) => takesObject && part !== subject && isArgument(part, 'acc'));
  const objectPronoun = segment.parts.find(isObjectPronoun);
  const antecedent = objectPronoun
    ? findAntecedent(objectPronoun, finiteVerb.verb, previousClauses)
    : findSharedObject(segment, finiteVerb.verb, previous);
  return { ...segment, parts, finiteVerb, infinitive, voice, subject, objects, objectPronoun, antecedent };
}

/** Finds the verbs, the voice, the subject and the objects of each segment. */
export function parseClauses(segments: Segment[]): Clause[] {
  const clauses: Clause[] = [];
  for (const segment of segments) clauses.push(parseClause(segment, clauses.slice(-MAX_ANTECEDENT_DISTANCE)));
  return clauses;
}
