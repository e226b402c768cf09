import { isPerfective } from '../dictionary/is-perfective';
import type { Verb, VerbClass } from '../dictionary/reading';
import { isPluralForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasPreposition,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { isPersonCount } from '../words/token';
import { canBeSubject } from './agreement';
import { canBeAttribute } from './attach-surplus-genitives';
import { hasWord, isFirstPerson, isInfinitive, isIntransitive, isWeatherVerb, needsObject } from './clause';
import { groupArguments, isDirectArgument } from './group-arguments';

const SURPLUS_ARGUMENT_COST = 3;
const APPENDED_AMOUNT_COST = 1.4;
const MISSING_SUBJECT_COST = 2;
const OMITTED_SUBJECT_COST = 0.5;
const OMITTED_AGENT_COST = 1;
const INANIMATE_AGENT_COST = 0.9;
const SHARED_OBJECT_COST = 0.8;
const MISSING_PERFECTIVE_OBJECT_COST = 2.9;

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

/** The classes after whose verbs speech appends an amount: "poter sme zaliali, 20 vriec cementu". */
const AMOUNT_CLASSES: VerbClass[] = ['install', 'treat', 'process', 'handle', 'arrive', 'be'];

function isAmount(part: Constituent | undefined): part is NounPhrase {
  return isNounPhrase(part) && part.count !== undefined && (isMaterialPhrase(part) || isBareQuantity(part));
}

function isInanimate(part: Constituent): boolean {
  return hasCategory(part, 'product', 'compound', 'part', 'general');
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
    .slice(
      parts.findLastIndex((part) => isBareQuantity(part) || (isNounPhrase(part) && part.count?.role === 'quantifier')) +
        1,
    )
    .filter((part) => isArgument(part, 'gen') && !isDirectArgument(part)).length;
}

function canTakeObject(parts: Constituent[], verb: Verb): boolean {
  const hasPhaseComplement = verb.verbClass === 'phase' && parts.some((part) => hasPreposition(part, 's', 'so'));
  return !isIntransitive(verb) && !hasPhaseComplement && !hasWord({ parts }, 'sa');
}

function getMissingObjectCost(verb: Verb): number {
  // An unlisted verb can be intransitive.
  if (verb.isUnlisted) return SHARED_OBJECT_COST;
  const cost = MISSING_OBJECT_COSTS[verb.verbClass] ?? 0;
  return needsObject(verb) && isPerfective(verb) ? Math.max(cost, MISSING_PERFECTIVE_OBJECT_COST) : cost;
}

/** Returns whether the clause can lack a subject: "pršalo", "bude sa pokračovať". */
function isImpersonal(parts: Constituent[], { form, verbClass }: Verb): boolean {
  if (form === 'present.3sg' && hasWord({ parts }, 'sa')) return true;
  return verbClass === 'weather' || (form === 'past.neuter' && verbClass !== 'remain');
}

function getMissingSubjectCost(parts: Constituent[], verb: Verb, takesObject: boolean, isInSeries: boolean): number {
  if (isImpersonal(parts, verb) || (takesObject && isInSeries)) return OMITTED_SUBJECT_COST;
  if (!takesObject || !isPluralForm(verb.form)) return MISSING_SUBJECT_COST;
  return verb.verbClass === 'deliver' ? OMITTED_SUBJECT_COST : OMITTED_AGENT_COST;
}

/** Returns the cost of the argument `groups` that are neither the subject nor the object of `verb`. */
function calculateSurplusCost(groups: Constituent[][], parts: Constituent[], verbIndex: number, verb: Verb): number {
  const costs = groups.map(([first]): number => {
    const index = first ? parts.indexOf(first) : 0;
    if (canBeAttribute(first, parts[index - 1])) return 0;
    const canAppend = AMOUNT_CLASSES.includes(verb.verbClass) || hasRole(parts[index - 1], 'comma');
    const isAppended = isAmount(first) && index > verbIndex && canAppend;
    return isAppended ? APPENDED_AMOUNT_COST : SURPLUS_ARGUMENT_COST;
  });
  return costs.reduce((sum, cost) => sum + cost, countStrayGenitives(parts) * SURPLUS_ARGUMENT_COST);
}

/** Returns how badly the subjects and objects in `parts` fit the finite `verb` at `verbIndex`. */
export function calculateValencyCost(parts: Constituent[], verbIndex: number, verb: Verb): number {
  const mainVerb = parts.findLast(isInfinitive)?.verb ?? verb;
  const isPlural = isPluralForm(verb.form);
  const takesObject = canTakeObject(parts, mainVerb);
  const takesSubject = !isFirstPerson(parts, verb) && !hasWord({ parts }, 'potrebne');
  // A verb in a series shares the subject and the object of the verb before.
  const isInSeries =
    takesSubject && ((parts.length === 1 && verb.form === 'past.plural') || (verbIndex === 1 && hasKey(parts[0], 'a')));

  // A headcount restates the subject "we": "ťahali sme kábel štyria".
  const groups = groupArguments(parts, verbIndex).filter(
    ([first]) => takesSubject || !isNounPhrase(first) || !isPersonCount(first.count),
  );
  const candidates = takesSubject ? groups.filter((group) => isPossibleSubject(group, verb)) : [];
  const isFronted = parts.slice(0, verbIndex).some((part) => candidates[0]?.includes(part));
  const acceptsThing =
    !takesObject ||
    (isFronted && verb.isUnlisted === true) ||
    (groups.length > 1 && isFronted && (!isPlural || verb.verbClass === 'have'));
  const subject = candidates.find((group) => group.some(isAgent)) ?? (acceptsThing ? candidates[0] : undefined);
  const others = groups.filter((group) => group !== subject);
  const takesNominal = verb.verbClass === 'be' && (!takesSubject || hasKey(subject?.[0], 'to', 'co'));
  const hasObject = others.some(
    ([first]) => takesNominal || (takesObject && (!isNounPhrase(first) || isArgument(first, 'acc'))),
  );

  let cost = calculateSurplusCost(others.slice(Number(hasObject)), parts, verbIndex, mainVerb);
  if (takesSubject && !subject) cost += getMissingSubjectCost(parts, verb, takesObject, isInSeries);
  if (hasObject && needsObject(mainVerb) && subject?.every(isInanimate)) cost += INANIMATE_AGENT_COST;

  if (takesObject && !hasObject && !isWeatherVerb(verb))
    cost += isInSeries ? SHARED_OBJECT_COST : getMissingObjectCost(mainVerb);
  return cost;
}
