import { type Constituent, hasKey, hasRole, isClitic, isPrepositional } from '../phrases/noun-phrase';
import { UNGRAMMATICAL_COST } from './calculate-boundary-cost';
import { isConjunction } from './clause';

const INNER_CONJUNCTION_COST = 4;
const INCOMPLETE_CLAUSE_COST = 1.5;

/** Returns the cost of the constituents before a clause's first clitic, which Slovak puts in second position. */
export function calculateOpeningCost(opening: Constituent[]): number {
  const cliticIndex = opening.findIndex((part) => isClitic(part) || (part.role === 'adverb' && part.key === 'tu'));
  if (cliticIndex < 0) return 0;

  const hosts = opening
    .slice(0, cliticIndex)
    .filter((part) => !hasRole(part, 'coordinator', 'adversative', 'particle', 'preposition'));
  const extraHostCosts = hosts.slice(1).map((host, index): number => {
    if (host.verb) return hasRole(hosts[index], 'subordinator', 'comma') ? 0.5 : 4;
    return isPrepositional(host) || hasRole(hosts[index], 'timeAdverb') ? 0.8 : 1.5;
  });
  return extraHostCosts.reduce((sum, cost) => sum + cost, 0);
}

/** Returns the cost of the words that belong to another clause, and of a clause that ends too early. */
export function calculateOrderCost(parts: Constituent[], verbIndex: number): number {
  const misplacedWordCosts = parts.slice(1).map((part, previousIndex): number => {
    const previous = parts[previousIndex];
    if (isClitic(part))
      return previousIndex > verbIndex && !isClitic(previous) && !previous?.verb ? UNGRAMMATICAL_COST : 0;
    const opensClause = hasRole(part, 'subordinator', 'adversative');
    return opensClause && !isConjunction(previous) && !hasRole(previous, 'preposition', 'particle')
      ? INNER_CONJUNCTION_COST
      : 0;
  });
  const isIncomplete =
    parts.every((part) => part.verb !== undefined || isClitic(part)) ||
    hasKey(parts.at(-1), 'je', 'su', 'bol', 'bola', 'bolo', 'boli');
  return misplacedWordCosts.reduce((sum, cost) => sum + cost, isIncomplete ? INCOMPLETE_CLAUSE_COST : 0);
}
