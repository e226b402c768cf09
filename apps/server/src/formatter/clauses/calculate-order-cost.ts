import type { Verb } from '../dictionary/reading';
import { agreesWithAuxiliary } from '../dictionary/verb-predicates';
import { isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, hasRole, isClitic } from '../phrases/constituent';
import { isAgent, isNounPhrase, isPrepositional } from '../phrases/noun-phrase';
import { hasWord, isConjunction, isInfinitive } from './clause';

/** The cost of a word order that Slovak does not allow. The other costs are relative preferences. */
export const UNGRAMMATICAL_COST = 10;
const INNER_CONJUNCTION_COST = 4;
const INCOMPLETE_CLAUSE_COST = 1.5;
const INFINITIVE_HOST_COST = 2;
const EARLY_COMMA_COST = 1.5;
const TENSE_CONFLICT_COST = 4;
/** The costs of a second constituent before a clitic. */
const EXTRA_HOST_COSTS = { verb: 4, toleratedVerb: 0.5, adverbial: 0.8, other: 1.5 };

/** Returns the cost of the constituents before a clause's first clitic, which Slovak puts in second position. */
export function calculateOpeningCost(opening: Constituent[]): number {
  const cliticIndex = opening.findIndex((part) => isClitic(part) || (part.role === 'adverb' && part.key === 'tu'));
  if (cliticIndex < 0) return 0;

  const hosts = opening
    .slice(0, cliticIndex)
    .filter((part) => !hasRole(part, 'coordinator', 'adversative', 'particle', 'preposition'));
  const extraHostCosts = hosts.slice(1).map((host, index): number => {
    const previous = hosts[index];
    if (host.verb) {
      const isTolerated = hasRole(previous, 'subordinator', 'comma') || !isClitic(opening[cliticIndex]);
      return isTolerated ? EXTRA_HOST_COSTS.toleratedVerb : EXTRA_HOST_COSTS.verb;
    }
    return isPrepositional(host) || hasRole(previous, 'timeAdverb')
      ? EXTRA_HOST_COSTS.adverbial
      : EXTRA_HOST_COSTS.other;
  });
  return extraHostCosts.reduce((sum, cost) => sum + cost, 0);
}

/** Returns the cost of `part` after `previous`, when both stand before the finite `verb`. */
function calculatePreverbalCost(part: Constituent, previous: Constituent | undefined, verb: Verb): number {
  if (hasRole(part, 'comma')) return EARLY_COMMA_COST;
  if (hasRole(previous, 'comma')) return hasRole(part, 'pronoun') ? INNER_CONJUNCTION_COST : 0;
  if (hasRole(previous, 'coordinator')) {
    // A singular verb has no coordinated subjects: "30 cm | a traktor to vozil".
    return !isNounPhrase(part) || (isAgent(part) && !isPluralForm(verb.form)) ? INNER_CONJUNCTION_COST : 0;
  }
  return 0;
}

/** Returns the cost of a `clitic` that stands after the verb and after `previous`. */
function getLateCliticCost(clitic: Constituent, previous: Constituent | undefined): number {
  if (isClitic(previous)) return 0;
  return isInfinitive(previous) && clitic.role !== 'auxiliary' ? INFINITIVE_HOST_COST : UNGRAMMATICAL_COST;
}

function isIncomplete(parts: Constituent[], verb: Verb): boolean {
  const isEmpty = parts.every((part) => part.verb !== undefined || isClitic(part));
  if (verb.verbClass !== 'be') return isEmpty;
  return isEmpty || parts.at(-1)?.verb === verb || (parts.length === 2 && hasKey(parts[1], 'to'));
}

/** Returns the cost of the words that belong to another clause, and of a clause that ends too early. */
export function calculateOrderCost(parts: Constituent[], verbIndex: number, verb: Verb): number {
  const misplacedWordCosts = parts.slice(1).map((part, previousIndex): number => {
    const previous = parts[previousIndex];
    if (isClitic(part)) return previousIndex > verbIndex ? getLateCliticCost(part, previous) : 0;
    if (hasRole(part, 'subordinator', 'adversative')) {
      return isConjunction(previous) || hasRole(previous, 'preposition', 'particle') ? 0 : INNER_CONJUNCTION_COST;
    }
    const followsOpeningConjunction = previousIndex === 0 && isConjunction(previous);
    return previousIndex < verbIndex && !followsOpeningConjunction ? calculatePreverbalCost(part, previous, verb) : 0;
  });
  return misplacedWordCosts.reduce((sum, cost) => sum + cost, isIncomplete(parts, verb) ? INCOMPLETE_CLAUSE_COST : 0);
}

/** Returns the cost of an auxiliary or a day that contradicts the form of `verb`: "vyhovela sme", "zajtra zostalo". */
export function calculateVerbFormCost(parts: Constituent[], verb: Verb): number {
  const auxiliary = parts.find((part) => part.role === 'auxiliary');
  if (auxiliary && !agreesWithAuxiliary(verb, auxiliary.key)) return UNGRAMMATICAL_COST;

  const conflictingDays = isPastForm(verb.form) ? ['zajtra', 'pozajtra'] : ['vcera', 'predvcerom'];
  return hasWord({ parts }, ...conflictingDays) && !hasWord({ parts }, 'by', 'aby') ? TENSE_CONFLICT_COST : 0;
}
