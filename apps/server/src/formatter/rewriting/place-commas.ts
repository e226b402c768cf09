import { isConjunction, isInfinitive } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/is-trailing-amount';
import {
  type Constituent,
  hasKey,
  hasRole,
  isDimensionAdjective,
  isListSeparator,
  type NounPhrase,
} from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  isTemperature,
  isTimeExpression,
  isTitle,
} from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { AND, COMMA } from '../words/token';
import { isDigits } from '../words/token-predicates';
import { isCopula } from './predicate';

/** Returns whether `phrase` continues a list after `lastInanimate`, or restates it by a quantity or a parameter. */
function isListItem(phrase: NounPhrase, previous: Constituent, lastInanimate: NounPhrase): boolean {
  if (hasKey(previous, 'ako', 'az') || isDimensionAdjective(previous) || hasOption(lastInanimate, 'action'))
    return false;
  if (isAgent(lastInanimate) && phrase.head && phrase.cases.join() === 'acc') return false;
  if (hasCategory(phrase, 'parameter') || hasOption(phrase, 'action')) return true;
  if (phrase.unit?.noun?.category === 'measure' && !phrase.head) return previous !== lastInanimate;
  if (isDigits(phrase.count)) return isBareQuantity(phrase) || isMaterialPhrase(phrase) || phrase.unit !== undefined;
  if (previous !== lastInanimate || !phrase.head || hasCategory(phrase, 'unknown')) return false;
  if (phrase.head.slots?.includes('gen.sg') && hasCategory(phrase, 'general')) return false;
  return isAgent(phrase) === isAgent(lastInanimate) && phrase.cases[0] === lastInanimate.cases[0];
}

function needsComma(
  [previous, part, next]: (Constituent | undefined)[],
  lastInanimate: NounPhrase | undefined,
): boolean {
  if (!previous || hasRole(previous, 'comma', 'symbol', 'particle', 'preposition') || isConjunction(previous))
    return false;
  // An ordinal opens a clause that omits its verb: "prvú vrstvu sme dali ráno, druhú večer".
  if (hasKey(part, 'druhy', 'druha', 'druhe', 'druhu')) return isTimeExpression(previous) && isTimeExpression(next);
  if (part?.role === 'adjective') return part.key.startsWith('kazd') && previous === lastInanimate;
  if (hasKey(part, 'nic') && hasRole(next, 'adjective')) return isNounPhrase(previous);
  if (hasRole(part, 'subordinator')) return !isInfinitive(next) && previous.verb?.verbClass !== 'have';
  if (!isNounPhrase(part)) return hasRole(part, 'adversative');
  if (isTrailingAmount(part, previous) || (isTemperature(previous) && isTemperature(next))) return true;
  if (isTemperature(part)) return false;
  if (isNounPhrase(previous) && hasRole(previous.details[0], 'pronoun')) return false;
  if ([previous, part].every((phrase) => hasCategory(phrase, 'person') && isAgent(phrase))) {
    return !isTitle(previous) && !isTitle(part);
  }
  if (hasPreposition(part, 'z') && hasKey(part.details[0], 'toho'))
    return isNounPhrase(previous) && previous.count !== undefined;
  // A target opens a clause that omits its verb: "na zásuvky 120 m kábla, na svetlá 80".
  if (isPrepositional(part) && isBareQuantity(next) && !isPrepositional(next))
    return previous === lastInanimate && isDigits(lastInanimate.count);
  // A phrase with a pronoun opens a list item: "geotextília, na ňu štrk".
  if (!isArgument(part, 'nom', 'acc')) {
    return previous === lastInanimate && hasRole(part.details[0], 'pronoun') && isArgument(next, 'nom', 'acc');
  }
  if (hasCategory(part, 'parameter') && isMaterialPhrase(previous)) return true;
  return lastInanimate !== undefined && isListItem(part, previous, lastInanimate);
}

function insertCommas(parts: Constituent[]): Constituent[] {
  const result: Constituent[] = [];
  let lastInanimate: NounPhrase | undefined;
  for (const [index, part] of parts.entries()) {
    const next = parts[index + 1];
    const repeatsConjunction = hasKey(part, 'ani') && hasKey(parts[index - 2], 'ani');
    if (repeatsConjunction || needsComma([parts[index - 1], part, next], lastInanimate)) result.push(COMMA);
    result.push(part);

    const hasComplement = isCopula(part) || part.verb?.verbClass === 'have';
    const endsList = part.role === 'verb' && (hasComplement || isAgent(lastInanimate) || !isPrepositional(next));
    if (endsList || isListSeparator(part)) lastInanimate = undefined;
    else if (isNounPhrase(part) && isArgument(part, 'nom', 'acc') && !hasCategory(part, 'person', 'organization'))
      lastInanimate = part;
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
  return isAdverbial && !afterNext && isNounPhrase(previous) && previous.count !== undefined;
}

/** Inserts the commas that speech omits inside a clause, and removes those that writing omits. */
export function placeCommas(spokenParts: Constituent[]): Constituent[] {
  return closeList(insertCommas(spokenParts)).filter((_part, index, parts) => !isSurplusComma(parts, index));
}
