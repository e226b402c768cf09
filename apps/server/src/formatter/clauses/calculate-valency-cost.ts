import { splitWords } from '../dictionary/parse-entries';
import type { Verb, VerbClass } from '../dictionary/reading';
import { isPluralForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
} from '../phrases/noun-phrase';
import { canBeSubject } from './agreement';
import { canBeAttribute } from './attach-surplus-genitives';
import { hasWord, isFirstPerson, isInfinitive, isIntransitive } from './clause';

const SURPLUS_ARGUMENT_COST = 3;
const MISSING_SUBJECT_COST = 2;
const OMITTED_SUBJECT_COST = 0.5;

const MISSING_OBJECT_COSTS: Partial<Record<VerbClass, number>> = {
  consume: 3,
  deliver: 3,
  have: 3,
  install: 2.5,
  remove: 2,
  plan: 1.5,
  process: 1.2,
  treat: 1.2,
  handle: 1,
};

/** The classes whose verbs govern no infinitive. */
const WORK_CLASSES: VerbClass[] = ['install', 'consume', 'treat', 'process', 'remove', 'deliver'];

const DIRECT_PRONOUNS = new Set(
  splitWords('to ho ju ich vsetko nic nieco nikto niekto ten ta tu tie ktory ktora ktoru ktore co'),
);

function isDirectArgument(part: Constituent): boolean {
  if (isNounPhrase(part)) return isArgument(part, 'nom', 'acc');
  return part.role !== 'adverb' && DIRECT_PRONOUNS.has(part.key);
}

/** Returns whether `part` continues a list that has no conjunction: "dozor pán Kováč", "cement 2 tony piesku". */
function isParallel(part: Constituent, previous: Constituent): boolean {
  if (isPerson(part)) return isPerson(previous);
  return (
    isNounPhrase(part) &&
    part.count !== undefined &&
    (isMaterialPhrase(previous) || (isNounPhrase(previous) && previous.count !== undefined))
  );
}

/** Lists the subjects and objects of `parts`. A list, an apposition or a material with its quantity is one group. */
function groupArguments(parts: Constituent[], verbIndex: number): Constituent[][] {
  const groups: Constituent[][] = [];
  let previousIndex = -1;
  for (const [index, part] of parts.entries()) {
    if (!isDirectArgument(part)) continue;
    const previous = parts[previousIndex];
    const isListed = parts
      .slice(previousIndex + 1, index)
      .some((word) => hasRole(word, 'coordinator', 'comma') || hasKey(word, 'aj', 'ani'));
    const isQuantity = isBareQuantity(part) && !isAgent(previous) && !(isNounPhrase(previous) && previous.count);
    const isOnSameSide = previousIndex > verbIndex || index < verbIndex;
    if (previous && (isQuantity || (isOnSameSide && (isListed || isParallel(part, previous)))))
      groups.at(-1)?.push(part);
    else groups.push([part]);
    previousIndex = index;
  }
  return groups;
}

function isPossibleSubject(group: Constituent[], verb: Verb): boolean {
  return group.some((part) => {
    if (isNounPhrase(part))
      return canBeSubject(part, verb) || (group.length > 1 && isPluralForm(verb.form) && isArgument(part, 'nom'));
    if (hasKey(part, 'to', 'vsetko', 'nic', 'ich')) return verb.form === 'past.neuter' || verb.form === 'present.3sg';
    return !hasKey(part, 'ho', 'ju', 'tu', 'ktoru');
  });
}

/** Counts the genitives that no later quantity explains. */
function countStrayGenitives(parts: Constituent[]): number {
  return parts
    .slice(parts.findLastIndex(isBareQuantity) + 1)
    .filter((part) => isArgument(part, 'gen') && !isDirectArgument(part)).length;
}

/** Returns how badly the subjects and objects in `parts` fit the finite `verb` at `verbIndex`. */
export function calculateValencyCost(parts: Constituent[], verbIndex: number, verb: Verb): number {
  const mainVerb = parts.findLast(isInfinitive)?.verb ?? verb;
  const takesObject = !isIntransitive(mainVerb) && !hasWord({ parts }, 'sa');
  const takesSubject = !isFirstPerson(parts, verb) && !hasWord({ parts }, 'potrebne');

  const groups = groupArguments(parts, verbIndex);
  const candidates = takesSubject ? groups.filter((group) => isPossibleSubject(group, verb)) : [];
  const isFronted = parts.slice(0, verbIndex).some((part) => candidates[0]?.includes(part));
  const acceptsInanimateSubject = !takesObject || (groups.length > 1 && isFronted && !isPluralForm(verb.form));
  const subject =
    candidates.find((group) => group.some(isAgent)) ?? (acceptsInanimateSubject ? candidates[0] : undefined);
  const others = groups.filter((group) => group !== subject);
  const takesNominal = verb.verbClass === 'be' && (!takesSubject || hasKey(subject?.[0], 'to', 'co'));
  const hasObject = others.some(
    ([first]) => takesNominal || (takesObject && (!isNounPhrase(first) || isArgument(first, 'acc'))),
  );

  const canOmitSubject =
    verb.form === 'past.neuter' || verb.verbClass === 'weather' || (takesObject && isPluralForm(verb.form));
  const subjectCost = canOmitSubject ? OMITTED_SUBJECT_COST : MISSING_SUBJECT_COST;
  const objectCost = takesObject && !hasObject ? (MISSING_OBJECT_COSTS[mainVerb.verbClass] ?? 0) : 0;
  const surplusGroups = others
    .slice(Number(hasObject))
    .filter(([first]) => !first || !canBeAttribute(first, parts[parts.indexOf(first) - 1]));
  const hasStrayInfinitive = mainVerb !== verb && WORK_CLASSES.includes(verb.verbClass);
  const surplusCount = surplusGroups.length + countStrayGenitives(parts) + Number(hasStrayInfinitive);
  return (takesSubject && !subject ? subjectCost : 0) + objectCost + surplusCount * SURPLUS_ARGUMENT_COST;
}
