import type { Verb, VerbClass } from '../dictionary/reading';
import { isIntransitive, isWeatherVerb, needsObject } from '../dictionary/verb-predicates';
import { isImpersonalForm, isPluralForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
} from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { isPersonCount } from '../words/token-predicates';
import { canBeSubject } from './agreement';
import { canBeAttribute } from './attach-surplus-genitives';
import { getObjectGovernor, hasWord, isFirstPerson } from './clause';
import { groupArguments, isDirectArgument } from './group-arguments';
import { getMissingObjectCost, getMissingSubjectCost } from './missing-argument-costs';

const SURPLUS_ARGUMENT_COST = 3;
const SURPLUS_AGENT_COST = 5;
const PLURAL_COMPOUND_COST = 2;
const APPENDED_AMOUNT_COST = 1.4;
const INANIMATE_AGENT_COST = 0.9;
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
    if (isNounPhrase(part)) {
      return canBeSubject(part, verb) || (group.length > 1 && isPluralForm(verb.form) && isArgument(part, 'nom'));
    }
    if (hasKey(part, 'to', 'vsetko', 'nic', 'ich')) return isImpersonalForm(verb.form);
    return !hasKey(part, 'ho', 'ju', 'tu', 'ktoru');
  });
}

/** Returns the cost of `part` when no later quantity explains its genitive. A compound is seldom plural: "malty". */
function getGenitiveCost(part: Constituent): number {
  if (!isNounPhrase(part) || !isArgument(part, 'gen')) return 0;
  if (!isDirectArgument(part)) return SURPLUS_ARGUMENT_COST;
  return hasCategory(part, 'compound') && !part.count ? PLURAL_COMPOUND_COST : 0;
}

function calculateGenitiveCost(parts: Constituent[]): number {
  const quantityIndex = parts.findLastIndex(
    (part) => isBareQuantity(part) || (isNounPhrase(part) && part.count?.role === 'quantifier'),
  );
  return parts.slice(quantityIndex + 1).reduce((sum, part) => sum + getGenitiveCost(part), 0);
}

function canTakeObject(parts: Constituent[], verb: Verb): boolean {
  const hasPhaseComplement = verb.verbClass === 'phase' && parts.some((part) => hasPreposition(part, 's', 'so'));
  const hasAwaitedComplement = verb.spokenInfinitive === 'čakať' && parts.some((part) => hasPreposition(part, 'na'));
  return !isIntransitive(verb) && !hasPhaseComplement && !hasAwaitedComplement && !hasWord({ parts }, 'sa');
}

/** Returns the cost of the argument `groups` that are neither the subject nor the object of `verb`. */
function calculateSurplusCost(groups: Constituent[][], parts: Constituent[], verbIndex: number, verb: Verb): number {
  const costs = groups.map(([first]): number => {
    const index = first ? parts.indexOf(first) : 0;
    if (canBeAttribute(first, parts[index - 1])) return 0;
    if (hasCategory(first, 'person') && isAgent(first) && !isHeadcountPhrase(first)) return SURPLUS_AGENT_COST;

    const canAppend = AMOUNT_CLASSES.includes(verb.verbClass) || hasRole(parts[index - 1], 'comma');
    const isAppended = isAmount(first) && index > verbIndex && canAppend;
    return isAppended ? APPENDED_AMOUNT_COST : SURPLUS_ARGUMENT_COST;
  });
  return costs.reduce((sum, cost) => sum + cost, calculateGenitiveCost(parts));
}

/** Returns whether the verb continues a series, and so shares the subject and the object of the verb before. */
function isInSeries(parts: Constituent[], verbIndex: number, verb: Verb): boolean {
  return (parts.length === 1 && verb.form === 'past.plural') || (verbIndex === 1 && hasKey(parts[0], 'a'));
}

function findSubjectGroup(
  groups: Constituent[][],
  opening: Constituent[],
  verb: Verb,
  takesObject: boolean,
): Constituent[] | undefined {
  const candidates = groups.filter((group) => isPossibleSubject(group, verb));
  const agent = candidates.find((group) => group.some(isAgent));
  if (agent || !takesObject) return agent ?? candidates[0];

  // An inanimate subject of a verb with an object must precede that verb.
  const isFronted = opening.some((part) => candidates[0]?.includes(part));
  const isUnambiguous = groups.length > 1 && (!isPluralForm(verb.form) || verb.verbClass === 'have');
  return isFronted && (verb.isUnlisted === true || isUnambiguous) ? candidates[0] : undefined;
}

function isHeadcountPhrase(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && isPersonCount(part.count);
}

function canBeObject(part: Constituent | undefined): boolean {
  return !isNounPhrase(part) || isArgument(part, 'acc');
}

/** Returns how badly the subjects and objects in `parts` fit the finite `verb` at `verbIndex`. */
export function calculateValencyCost(parts: Constituent[], verbIndex: number, verb: Verb): number {
  const mainVerb = getObjectGovernor(parts, verb);
  const takesObject = canTakeObject(parts, mainVerb);
  const takesSubject = !isFirstPerson(parts, verb) && !hasWord({ parts }, 'potrebne');
  const sharesArguments = takesSubject && isInSeries(parts, verbIndex, verb);

  // A headcount restates the subject "we": "ťahali sme kábel štyria".
  const groups = groupArguments(parts, verbIndex).filter(([first]) => takesSubject || !isHeadcountPhrase(first));
  const subject = takesSubject ? findSubjectGroup(groups, parts.slice(0, verbIndex), verb, takesObject) : undefined;
  const otherGroups = groups.filter((group) => group !== subject);
  const hasPronounSubject = takesSubject ? hasKey(subject?.[0], 'to', 'co') : !parts.some(isHeadcountPhrase);
  const takesNominal = verb.verbClass === 'be' && hasPronounSubject;
  const hasObject = otherGroups.some(([first]) => takesNominal || (takesObject && canBeObject(first)));

  let cost = calculateSurplusCost(otherGroups.slice(Number(hasObject)), parts, verbIndex, mainVerb);
  if (takesSubject && !subject) cost += getMissingSubjectCost(parts, verb, takesObject, sharesArguments);
  if (hasObject && needsObject(mainVerb) && subject?.every(isInanimate)) cost += INANIMATE_AGENT_COST;
  if (takesObject && !hasObject && !isWeatherVerb(verb)) cost += getMissingObjectCost(mainVerb, sharesArguments);
  return cost;
}
