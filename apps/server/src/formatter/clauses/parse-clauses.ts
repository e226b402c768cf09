import type { Verb } from '../dictionary/reading';
import { isIntransitive, needsObject } from '../dictionary/verb-predicates';
import { MODAL_ADJECTIVE_KEYS } from '../lexicon/function-words';
import { hasKey, hasRole, isClitic } from '../phrases/constituent';
import { isAgent, isArgument, isNounPhrase } from '../phrases/noun-phrase';
import {
  type Clause,
  getObjectGovernor,
  hasWord,
  isFiniteVerb,
  isFirstPerson,
  isInfinitive,
  type Segment,
} from './clause';
import { findAntecedent, isObjectPronoun, omitsObject } from './find-antecedent';
import { findSubject } from './find-subject';
import { getVoice } from './get-voice';
import { markObjects } from './mark-objects';

const MAX_ANTECEDENT_DISTANCE = 2;

/** Returns whether `clause` interrupts the crew's actions without a new agent: "išli dve rolky", "čo zostalo". */
function isParenthetical({ subject, voice, parts }: Clause): boolean {
  return (
    voice === 'thirdPerson' && !isAgent(subject) && (subject?.count !== undefined || hasRole(parts[0], 'subordinator'))
  );
}

/** Returns the earlier clause whose agent `verb` can continue. A third-person singular can skip the crew's clause. */
function findAgentClause({ form }: Verb, previousClauses: Clause[]): Clause | undefined {
  const isGendered = form === 'past.masculine' || form === 'past.feminine';
  const isSkipped = (clause: Clause): boolean =>
    isParenthetical(clause) || (isGendered && clause.voice === 'firstPerson' && clause.infinitive !== undefined);
  const clause = previousClauses.findLast((candidate) => !isSkipped(candidate));
  return isAgent(clause?.subject) ? clause : undefined;
}

function parseClause(segment: Segment, previousClauses: Clause[]): Clause {
  const previous = previousClauses.at(-1);
  const mainClause = previousClauses.findLast((clause) => !isParenthetical(clause));
  const finiteVerb = segment.parts.find(isFiniteVerb);
  const infinitive = segment.parts.findLast(isInfinitive);
  if (!finiteVerb) return { ...segment, infinitive, voice: 'thirdPerson', objects: [] };

  const hasFirstPersonForm = isFirstPerson(segment.parts, finiteVerb.verb);
  const isImpersonal =
    infinitive !== undefined &&
    (infinitive.verb.verbClass === 'weather' || hasWord(segment, ...MODAL_ADJECTIVE_KEYS, 'podarilo', 'nepodarilo'));
  const subject =
    hasFirstPersonForm || isImpersonal
      ? undefined
      : findSubject(segment, finiteVerb, findAgentClause(finiteVerb.verb, previousClauses) ?? previous);
  const voice = hasFirstPersonForm ? 'firstPerson' : getVoice(segment, finiteVerb.verb, subject, mainClause);
  const takesObject =
    !isIntransitive(getObjectGovernor(segment.parts, finiteVerb.verb)) &&
    (voice !== 'thirdPerson' || !hasWord(segment, 'sa'));
  const parts = takesObject ? markObjects(segment.parts, subject) : segment.parts;
  const objects = parts
    .filter(isNounPhrase)
    .filter((part) => takesObject && part !== subject && isArgument(part, 'acc'));
  const ownPronoun = segment.parts.find(isObjectPronoun);
  const source = previous && omitsObject(segment, finiteVerb.verb, previous) ? previous : undefined;
  const antecedent = ownPronoun
    ? findAntecedent(ownPronoun, finiteVerb.verb, previousClauses)
    : (source?.objects[0] ?? source?.antecedent);
  const sharedAdjective = antecedent ? undefined : source?.parts.slice(0, 1).find((part) => part.role === 'adjective');
  const objectPronoun = ownPronoun ?? source?.objectPronoun ?? sharedAdjective;
  const { punctuation, isResumed } = segment;
  return { parts, punctuation, isResumed, finiteVerb, infinitive, voice, subject, objects, objectPronoun, antecedent };
}

/** Gives a verb the voice and the object of the coordinated verb after it: "narezali a osadili sme hranoly". */
function shareFollowingObject(clause: Clause, next: Clause | undefined): Clause {
  const { finiteVerb, parts } = clause;
  if (!finiteVerb || parts.findLast((part) => !isClitic(part)) !== finiteVerb || !next) return clause;
  const isCoordinated = hasKey(next.parts[0], 'a') && next.parts[1]?.verb?.form === finiteVerb.verb.form;
  const hasArgument =
    clause.objects.length > 0 || clause.subject !== undefined || parts.some((part) => hasRole(part, 'pronoun'));
  if (!isCoordinated || hasArgument || next.voice === 'thirdPerson' || isIntransitive(finiteVerb.verb)) return clause;
  const sharedObject = needsObject(finiteVerb.verb) ? next.objects[0] : undefined;
  return {
    ...clause,
    voice: clause.voice === 'indefinite' ? next.voice : clause.voice,
    antecedent: clause.antecedent ?? sharedObject,
  };
}

/** Finds the verbs, the voice, the subject and the objects of each segment. */
export function parseClauses(segments: Segment[]): Clause[] {
  const clauses: Clause[] = [];
  for (const segment of segments) clauses.push(parseClause(segment, clauses.slice(-MAX_ANTECEDENT_DISTANCE)));
  return clauses.map((clause, index) => shareFollowingObject(clause, clauses[index + 1]));
}
