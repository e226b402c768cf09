import { isPluralForm } from '../morphology/conjugate-verb';
import { hasKey, hasRole, isAgent, isArgument, isNounPhrase, isPerson, type NounPhrase } from '../phrases/noun-phrase';
import { canBeSubject } from './agreement';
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
import { markObjects } from './mark-objects';

const MAX_ANTECEDENT_DISTANCE = 2;

function findSubject(segment: Segment, finiteVerb: VerbToken, previous: Clause | undefined): NounPhrase | undefined {
  const { parts } = segment;
  const { verb } = finiteVerb;
  const isPlural = isPluralForm(verb.form);
  const candidates = parts.filter((part, index): part is NounPhrase => {
    const isCoordinated =
      isPlural &&
      isArgument(part, 'nom') &&
      (hasKey(parts[index + 1], 'a', 'aj') || (isPerson(part) && isPerson(parts[index + 1])));
    return isNounPhrase(part) && (isCoordinated || canBeSubject(part, verb));
  });
  const hasNoObject = isIntransitive(verb) || hasWord(segment, 'sa');
  const ownSubject = candidates.find(
    (phrase) =>
      hasNoObject ||
      (isAgent(phrase) && (!isPlural || isPerson(phrase) || parts.indexOf(phrase) < parts.indexOf(finiteVerb))),
  );
  if (ownSubject) return ownSubject;

  if (hasWord(segment, 'to', 'co', 'vsetko', 'nic') && /neuter|3sg/.test(verb.form) && !isAgent(previous?.subject))
    return undefined;

  const isNewSentence = previous?.punctuation?.role === 'terminator';
  const inherited = isNewSentence && !isAgent(previous.subject) ? undefined : previous?.subject;
  const startsNewTopic = verb.verbClass === 'deliver' && isPlural && !hasKey(parts[0], 'a');
  if (inherited && canBeSubject(inherited, verb) && !startsNewTopic && (isAgent(inherited) || hasNoObject || !isPlural))
    return inherited;
  return isPlural || previous?.voice === 'firstPerson' ? undefined : candidates[0];
}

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
