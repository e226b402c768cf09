import {
  type Constituent,
  findFirstToken,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isClitic,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { isConjunction } from './clause';

const HEADING_COST = 2.4;
const FILLER_COST = -1;
const LEADING_PLACE_COST = 0.4;

function calculateStartCost(first: Constituent | undefined): number {
  if (findFirstToken(first)?.followsPause) return FILLER_COST;
  // A place after the heading's noun usually belongs to it: "násyp pod novú halu | od 6.30 h …".
  return isPrepositional(first) && !isTimeExpression(first) ? LEADING_PLACE_COST : 0;
}

/** Returns the cost of a verbless heading before the first clause: "fasáda východná strana | ráno sme …". */
export function calculateHeadingCost(parts: Constituent[], length: number, verbIndex: number): number {
  if (length === 0) return 0;
  const [last, first, second] = parts.slice(length - 1, length + 2);
  if (hasRole(first, 'comma') || isClitic(first)) return Infinity;
  if (hasRole(last, 'comma')) return isArgument(first, 'nom', 'acc') ? HEADING_COST : 0;
  if (parts.slice(length, verbIndex).some((part) => hasRole(part, 'comma'))) return Infinity;
  // A verb can open the clause after a heading only as the host of an unstressed word.
  if (first?.verb && !isClitic(second) && !hasKey(second, 'tu', 'tam', 'to')) return Infinity;
  const heading = parts.slice(0, length);
  if (heading.some(isClitic) || isConjunction(last) || hasRole(last, 'particle', 'preposition')) return Infinity;

  const startCost = calculateStartCost(first);
  if (hasKey(heading[0], 'dnes') && isArgument(heading[1], 'nom') && !isAgent(heading[1])) return startCost;
  return startCost + (heading.some((part) => isArgument(part, 'nom')) ? HEADING_COST : 2 * HEADING_COST);
}
