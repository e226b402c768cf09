import { type Constituent, hasKey, isListSeparator, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
} from '../phrases/noun-phrase';
import { hasCount } from '../phrases/quantity-predicates';
import { AND, COMMA } from '../words/token';
import { isDigits } from '../words/token-predicates';
import { needsComma } from './needs-comma';
import { isCopula } from './predicate';

function insertCommas(parts: Constituent[]): Constituent[] {
  const result: Constituent[] = [];
  let lastInanimate: NounPhrase | undefined;
  for (const [index, part] of parts.entries()) {
    const [previous, next] = [parts[index - 1], parts[index + 1]];
    const repeatsConjunction = hasKey(part, 'ani') && hasKey(parts[index - 2], 'ani');
    if (repeatsConjunction || (previous && needsComma(part, { previous, next, lastInanimate }))) result.push(COMMA);
    result.push(part);

    const hasComplement = isCopula(part) || part.verb?.verbClass === 'have';
    const endsList = part.role === 'verb' && (hasComplement || isAgent(lastInanimate) || !isPrepositional(next));
    if (endsList || isListSeparator(part)) lastInanimate = undefined;
    else if (isNounPhrase(part) && isArgument(part, 'nom', 'acc') && !hasCategory(part, 'person', 'organization')) {
      lastInanimate = part;
    }
  }
  return result;
}

/** Joins the last two amounts of a clause with "a". */
function closeList(parts: Constituent[]): Constituent[] {
  const [previous, separator, last] = parts.slice(-3);
  const areAmounts = [previous, last].every((part) => isNounPhrase(part) && isDigits(part.count) && !part.preposition);
  return areAmounts && separator?.key === ',' && isMaterialPhrase(last) ? parts.with(-2, AND) : parts;
}

/** Returns whether `parts[index]` is a comma before a plain "a", or between an amount and a last adverbial. */
function isSurplusComma(parts: Constituent[], index: number): boolean {
  const [comma, next, afterNext] = parts.slice(index, index + 3);
  if (comma?.key !== ',') return false;
  if (hasKey(next, 'a')) return !hasKey(afterNext, 'to');
  const previous = parts[index - 1];
  if (isMaterialPhrase(previous) && isPrepositional(next) && hasCategory(next, 'parameter')) return true;

  const isAdverbial = isPrepositional(next) || (isNounPhrase(next) && next.cases[0] === 'ins');
  return isAdverbial && !afterNext && hasCount(previous);
}

/** Inserts the commas that speech omits inside a clause, and removes those that writing omits. */
export function placeCommas(spokenParts: Constituent[]): Constituent[] {
  return closeList(insertCommas(spokenParts)).filter((_part, index, parts) => !isSurplusComma(parts, index));
}
