import { type Constituent, hasKey, hasRole, isClitic, isPrepositional } from '../phrases/noun-phrase';
import { UNGRAMMATICAL_COST } from './calculate-boundary-cost';
import { isConjunction } from './clause';

/** Clitics stand second in their clause, so each further constituent before them has a cost. */
function calculateCliticCost(parts: Constituent[], verbIndex: number): number {
  const cliticIndex = parts.findIndex((part) => isClitic(part) || (part.role === 'adverb' && part.key === 'tu'));
  if (cliticIndex < 0) return 0;
  const strayClitics = parts.filter(
    (part, index) => isClitic(part) && index > verbIndex + 1 && !isClitic(parts[index - 1]) && !parts[index - 1]?.verb,
  );
  const hosts = parts
    .slice(0, cliticIndex)
    .filter((part) => !hasRole(part, 'coordinator', 'adversative', 'particle', 'preposition'));
  const extraHostCosts = hosts.slice(1).map((host, index): number => {
    if (host.verb) return hasRole(hosts[index], 'subordinator', 'comma') ? 0.5 : 4;
    return isPrepositional(host) || hasRole(hosts[index], 'timeAdverb') ? 0.8 : 1.5;
  });
  return extraHostCosts.reduce((sum, cost) => sum + cost, strayClitics.length * UNGRAMMATICAL_COST);
}

/** Returns how unusual the word order of `parts` is for one clause. */
export function calculateOrderCost(parts: Constituent[], verbIndex: number): number {
  const innerConjunctions = parts.filter(
    (part, index) =>
      index > 0 &&
      hasRole(part, 'subordinator', 'adversative') &&
      !isConjunction(parts[index - 1]) &&
      !hasRole(parts[index - 1], 'preposition', 'particle'),
  );
  const isIncomplete =
    parts.every((part) => part.verb !== undefined || isClitic(part)) ||
    hasKey(parts.at(-1), 'je', 'su', 'bol', 'bola', 'bolo', 'boli');
  return calculateCliticCost(parts, verbIndex) + innerConjunctions.length * 4 + (isIncomplete ? 1.5 : 0);
}
