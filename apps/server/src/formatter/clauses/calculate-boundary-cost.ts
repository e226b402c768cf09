import type { Verb } from '../dictionary/reading';
import { SEQUENCE_ADVERB_KEYS } from '../lexicon/function-words';
import {
  type Constituent,
  findFirstToken,
  hasKey,
  hasPreposition,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isClitic,
  isNounPhrase,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { calculateStartCost, UNGRAMMATICAL_COST } from './calculate-start-cost';
import { isConjunction, isFutureTense, isLinkingVerb, isRelativePronoun } from './clause';

/** An ordinal, a selecting adjective, or any adjective in the genitive. */
const PRONOMINAL_ADJECTIVE =
  /^(?:prv|druh|tret|stvrt|piat|posledn|ostatn|zvysn|dals|nov|star|kazd|niektor)|(?:ej|eho|ych)$/;
const RESUMED_CLAUSE_COST = 0.5;
/** How many constituents can separate a conjunction from its verb. */
const MAX_OPENING_LENGTH = 6;

function calculateEndCost(tail: Constituent[], isPlan: boolean): number {
  const last = tail.at(-1);
  if (hasRole(last, 'comma')) return -4;
  if (hasKey(last, 'nie', 'tiez')) return 0.5;
  // An adverb is coordinated only with another adverb, so it opens the clause in "betón | a dobre to zhutnili".
  if (hasRole(last, 'adverb') && hasRole(tail.at(-2), 'coordinator') && !hasRole(tail.at(-3), 'adverb')) return 3;
  if (hasRole(last, 'pronoun') && !hasKey(last, 'nic', 'vsetko', 'nikto') && !tail.slice(0, -1).every(isClitic))
    return 3;
  if (isNounPhrase(last) && hasRole(last.details[0], 'pronoun') && isNounPhrase(tail.at(-2))) return 1.5;
  // A subject rarely follows an object that follows the verb.
  if (isAgent(last) && isArgument(tail.at(-2), 'acc') && !isAgent(tail.at(-2))) return 1.2;
  if (isConjunction(last) || hasRole(last, 'preposition')) return UNGRAMMATICAL_COST;
  if (hasRole(last, 'particle', 'approximator') || hasKey(last, ...SEQUENCE_ADVERB_KEYS)) return 3;
  // A plan usually ends with its date.
  if (hasRole(last, 'timeAdverb') && isPlan && !tail.slice(0, -1).some(isTimeExpression)) return -0.4;
  if (!hasRole(last, 'timeAdverb') && !hasKey(last, 'tu', 'tam', 'stale')) return 0;
  return tail.slice(0, -1).every(isClitic) ? 0.3 : 1.5;
}

/** Returns the negative cost of a boundary where the speaker used a filler. */
export function calculatePauseCost(first: Constituent | undefined): number {
  return findFirstToken(first)?.followsPause ? -1 : 0;
}

/** Returns whether `part` stands for a noun: "štvrté", "jedna". */
function isPronominal(part: Constituent | undefined): boolean {
  if (isNounPhrase(part)) return isBareQuantity(part) && !part.unit && part.count?.value === 1;
  return part?.role === 'adjective' && PRONOMINAL_ADJECTIVE.test(part.key);
}

/** An adjective without a noun belongs to a linking `verb` that still lacks one, and otherwise opens the next clause. */
function calculateAdjectiveCost(tail: Constituent[], [first, second]: Constituent[], verb: Verb | undefined): number {
  const last = tail.at(-1);
  const hasComplement = tail.slice(0, -1).some((part) => part.role === 'adjective') && isNounPhrase(tail.at(-2));
  if (hasRole(last, 'adjective') && hasKey(first, 'a') && hasRole(second, 'adjective')) return 3;
  if (verb?.verbClass === 'be' && !hasComplement)
    return hasRole(first, 'adjective') && !hasRole(last, 'adjective') && !hasKey(second, 'to') ? 2 : 0;
  if (hasRole(last, 'adjective') && hasRole(first, 'adjective')) return 4;
  if (isPronominal(last)) return 2;
  return hasRole(last, 'adjective') && !isLinkingVerb(verb) ? 0.8 : 0;
}

/** Returns whether `second` completes the time or the range that `first` opens: "zajtra o 9.00 h", "od plota po dom". */
function isOneExpression(first: Constituent | undefined, second: Constituent | undefined): boolean {
  if (hasPreposition(first, 'od') && hasPreposition(second, 'do', 'po'))
    return isTimeExpression(first) === isTimeExpression(second);
  const hour = findHour(first);
  if (hour !== undefined) return hasKey(second, hour < 12 ? 'rano' : 'vecer');
  const isDay = hasRole(first, 'timeAdverb') || (isTimeExpression(first) && hasPreposition(first, 'v', 'vo'));
  if (hasPreposition(first, 'na') && hasPreposition(second, 'na'))
    return isTimeExpression(first) && isTimeExpression(second);
  return isDay && findHour(second) !== undefined && hasPreposition(second, 'o');
}

function findHour(part: Constituent | undefined): number | undefined {
  const time = isNounPhrase(part) ? part.details[0] : undefined;
  return time?.role === 'clockTime' ? Number.parseInt(time.text) : undefined;
}

/** Returns whether the clitic at `index` resumes a main clause: "tehly, čo zostali, | sme vyniesli". */
function isResumingClitic(parts: Constituent[], verbIndex: number, index: number): boolean {
  if (!isClitic(parts[index]) || isClitic(parts[index - 1])) return false;
  if (hasRole(parts[index - 1], 'comma')) return true;
  const opening = parts.slice(Math.max(verbIndex - MAX_OPENING_LENGTH, 0), verbIndex);
  const start = opening.findLastIndex((part) => hasRole(part, 'subordinator', 'verb'));
  const host = opening.slice(0, start).findLast((part) => part.role !== 'comma');
  if (index > verbIndex + 1) return false;
  return hasKey(opening[start], 'ked')
    ? isTimeExpression(host)
    : isRelativePronoun(opening[start]) && isNounPhrase(host);
}

/** Returns how unusual a clause boundary before `parts[index]` is, after the clause whose verb is at `verbIndex`. */
export function calculateBoundaryCost(parts: Constituent[], verbIndex: number, index: number): number {
  if (isResumingClitic(parts, verbIndex, index)) return RESUMED_CLAUSE_COST;
  const verb = parts[verbIndex]?.verb;
  const tail = parts.slice(verbIndex + 1, index);
  return (
    calculateAdjectiveCost(tail, parts.slice(index, index + 2), verb) +
    (isOneExpression(parts[index - 1], parts[index]) ? 2 : 0) +
    calculatePauseCost(parts[index]) +
    calculateEndCost(tail, verb !== undefined && isFutureTense(verb)) +
    calculateStartCost(parts[index], parts[index + 1], parts[index - 1])
  );
}
