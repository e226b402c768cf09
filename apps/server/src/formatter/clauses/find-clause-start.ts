import {
  type Constituent,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { canBeSubject } from './agreement';
import { isConjunction, isIntransitive, type VerbToken } from './clause';

/** The constituents between two finite verbs, with their surroundings. */
export interface Gap {
  /** The first verb's clause, up to and including that verb. */
  before: Constituent[];
  parts: Constituent[];
  verb: VerbToken;
  /** The constituents after `verb`, up to the next finite verb. */
  after: Constituent[];
}

function isClitic(part: Constituent | undefined): boolean {
  return hasRole(part, 'auxiliary', 'clitic');
}

function isDirectArgument(part: Constituent | undefined): boolean {
  return isArgument(part, 'nom', 'acc') || hasRole(part, 'pronoun');
}

function isPrepositional(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.preposition !== undefined;
}

/** Returns whether the first clause is complete without the constituents from `index` on. */
function isCompleteBefore({ before, parts }: Gap, index: number): boolean {
  const verbClass = before.at(-1)?.verb?.verbClass;
  const ownParts = parts.slice(0, index);
  return verbClass === 'weather' || ownParts.some(isNounPhrase) || [...before, ...ownParts].some(isDirectArgument);
}

/** Returns the subject or object that directly follows the second verb. */
function findFollowingArgument({ after }: Gap): Constituent | undefined {
  const index = after.findIndex(
    (part) => isDirectArgument(part) || isConjunction(part) || hasRole(part, 'comma', 'timeAdverb'),
  );
  return isDirectArgument(after[index]) && !isClitic(after[index + 1]) ? after[index] : undefined;
}

/** A clitic stands second in its clause, so the constituent before it is the first. */
function findStartBeforeClitic(gap: Gap, cliticIndex: number): number {
  const { parts } = gap;
  let start = cliticIndex - 1;
  if (isConjunction(parts[start]) || isTimeExpression(parts[start]) || findFollowingArgument(gap)) return start;

  // The object can be the first constituent: "podlahu v garáži sme natreli", "steny a strop sme natreli".
  const hasOwnArgument = (index: number): boolean => [...gap.before, ...parts.slice(0, index)].some(isDirectArgument);
  if (isPrepositional(parts[start]) && isArgument(parts[start - 1], 'acc') && hasOwnArgument(start - 1)) start--;
  const isCoordinated =
    hasKey(parts[start - 1], 'a') && isArgument(parts[start], 'acc') && isArgument(parts[start - 2], 'acc');
  return isCoordinated &&
    isPrepositional(parts[start - 3]) &&
    isMaterialPhrase(parts[start - 2]) &&
    gap.verb.verb.verbClass === 'consume'
    ? start - 2
    : start;
}

/** Without a clitic, the clause starts at its subject or topic, or else at the verb. */
function findStartBeforeVerb(gap: Gap): number {
  const { parts, verb } = gap;
  const index = parts.findLastIndex(
    (part) => !hasRole(part, 'adverb', 'particle', 'approximator') && !isTimeExpression(part) && !isPrepositional(part),
  );
  const candidate = parts[index];
  if (
    isConjunction(candidate) &&
    (candidate?.role !== 'coordinator' || !isPrepositional(parts[index - 1]) || !isPrepositional(parts[index + 1]))
  )
    return index;

  const followingArgument = findFollowingArgument(gap);
  if (isConjunction(parts[index - 1]) && hasRole(candidate, 'pronoun')) return index;
  if (isCompleteBefore(gap, index)) {
    const isSubject = isNounPhrase(candidate) && canBeSubject(candidate, verb.verb);
    if (hasRole(candidate, 'pronoun') && !isClitic(parts[index - 1]) && index > 0) return index;
    if (isSubject && isAgent(candidate) && !isAgent(followingArgument) && !isSubjectOfFirstVerb(gap, index))
      return index;
    if (isArgument(candidate, 'gen') && isBareQuantity(followingArgument) && !isObjectOfFirstVerb(gap, index))
      return index;
    const canBeTopic = isSubject || (isArgument(candidate, 'acc') && !isIntransitive(verb.verb));
    if (canBeTopic && !followingArgument && !isObjectOfFirstVerb(gap, index) && !isSubjectOfFirstVerb(gap, index))
      return index;
  }

  const adjunctIndex = parts.findIndex(
    (part, partIndex) => partIndex > index && hasRole(part, 'timeAdverb') && isCompleteBefore(gap, partIndex),
  );
  if (adjunctIndex >= 0) return adjunctIndex;
  return isFrontedAdjunct(gap) ? parts.length - 1 : parts.length;
}

function isSubjectOfFirstVerb({ before, parts }: Gap, index: number): boolean {
  const ownParts = [...before, ...parts.slice(0, index)];
  const [phrase, firstVerb] = [parts[index], before.at(-1)?.verb];
  if (!isNounPhrase(phrase) || !firstVerb || !isIntransitive(firstVerb) || !canBeSubject(phrase, firstVerb))
    return false;
  return !ownParts.some((part) => isArgument(part, 'nom') || hasRole(part, 'auxiliary'));
}

function isObjectOfFirstVerb({ before, parts }: Gap, index: number): boolean {
  const firstVerb = before.at(-1)?.verb;
  if (!firstVerb || isIntransitive(firstVerb) || !isArgument(parts[index], 'acc')) return false;
  return ![...before, ...parts.slice(0, index)].some(isDirectArgument);
}

/** Returns whether the phrase before the second verb opens its clause: "… 12 sietí | o desiatej prišiel dozor". */
function isFrontedAdjunct({ parts, verb }: Gap): boolean {
  const last = parts.at(-1);
  if (!isNounPhrase(last) || !parts.slice(0, -1).some((part) => !isClitic(part))) return false;
  if (isTimeExpression(last)) return hasKey(last.preposition, 'o', 'okolo', 'po', 'pred', 'na', 'v', 'vo');
  return verb.verb.verbClass === 'have' || verb.verb.verbClass === 'remain'
    ? last.head?.key.startsWith('sklad') === true
    : false;
}

/** Extends the clause over the conjunctions, particles and time adverbs that introduce it. */
function includeIntroducers(parts: Constituent[], start: number): number {
  const previous = parts[start - 1];
  const isIntroducer = isConjunction(parts[start])
    ? isConjunction(previous) || hasKey(previous, 'aj', 'az', 'len')
    : isConjunction(previous) || hasRole(previous, 'particle', 'timeAdverb', 'approximator');
  const isRelative = hasRole(parts[start], 'subordinator') && hasRole(previous, 'preposition');
  return isIntroducer || isRelative ? includeIntroducers(parts, start - 1) : start;
}

function findFirstConstituent(gap: Gap): number {
  const { parts, after } = gap;
  const lastCliticIndex = parts.findLastIndex(isClitic);
  const clusterStart = parts.slice(0, Math.max(lastCliticIndex, 0)).findLastIndex((part) => !isClitic(part)) + 1;
  if (isClitic(after[0])) return parts.findLastIndex((part) => !isConjunction(part)) + 1;
  return includeIntroducers(
    parts,
    clusterStart > 0 ? findStartBeforeClitic(gap, clusterStart) : findStartBeforeVerb(gap),
  );
}

/** Returns the index in `gap.parts` at which the clause of the second verb starts. */
export function findClauseStart(gap: Gap): number {
  const start = findFirstConstituent(gap);
  if (isConjunction(gap.parts[start])) return start;

  // A spoken comma or a subordinating conjunction is stronger evidence than word order.
  const markerIndex = gap.parts
    .slice(0, start)
    .findLastIndex((part) => hasRole(part, 'comma', 'subordinator', 'adversative'));
  if (markerIndex < 0) return start;
  if (!hasRole(gap.parts[markerIndex], 'comma')) return includeIntroducers(gap.parts, markerIndex);
  return isBareQuantity(gap.parts[markerIndex + 1]) ? start : markerIndex + 1;
}
