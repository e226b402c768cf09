import { isConjunction } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/merge-quantities';
import { TITLES } from '../lexicon/names';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { createToken, isDigits } from '../words/token';

const COMMA = createToken(',', 'comma');

function isCopula(part: Constituent | undefined): boolean {
  return /^(?:ne|nie )?(?:bol[aoi]?|je|su|bud[eu])$/.test(part?.key ?? '');
}

/** Replaces "tu" by "na stavbe": "bol tu dozor" becomes "na stavbe bol dozor", and "tu bol" becomes "bol na stavbe". */
function rewriteSiteAdverb(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => part.role === 'adverb' && part.key === 'tu');
  if (index < 0) return parts;
  const followsOpeningVerb = hasRole(parts[index - 1], 'verb') && parts.slice(0, index - 1).every(isConjunction);
  const followsSubject = isCopula(parts[index + 1]) && isArgument(parts[index - 1], 'nom');
  const newIndex = index - Number(followsOpeningVerb) + Number(followsSubject);
  return parts.toSpliced(index, 1).toSpliced(newIndex, 0, createToken('na stavbe'));
}

/** Moves an unstressed "to" after the copula: "zajtra to je potrebné" becomes "zajtra je to potrebné". */
function movePronoun(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex(
    (part, partIndex) => partIndex > 0 && hasKey(part, 'to') && hasKey(parts[partIndex + 1], 'je', 'nie je'),
  );
  if (index < 0 || hasRole(parts[index - 1], 'coordinator', 'adversative')) return parts;
  return parts.toSpliced(index, 2, ...parts.slice(index, index + 2).reverse());
}

/** Returns whether `part` continues a list, or restates an earlier object by its quantity, without a spoken comma. */
function needsComma(
  part: Constituent,
  previous: Constituent | undefined,
  next: Constituent | undefined,
  previousArgument: NounPhrase | undefined,
): boolean {
  if (!previous || hasRole(previous, 'comma', 'symbol', 'particle', 'preposition') || isConjunction(previous))
    return false;
  if (hasRole(part, 'adversative', 'subordinator')) return true;
  if (isNounPhrase(part) && hasCategory(part, 'person') && isAgent(part) && isAgent(previous)) {
    return (
      hasCategory(previous, 'person') &&
      ![part, previous].some((phrase) => isNounPhrase(phrase) && TITLES.includes(phrase.head?.text ?? ''))
    );
  }
  if (
    !isNounPhrase(part) ||
    !previousArgument ||
    hasKey(previous, 'ako', 'az') ||
    hasOption(previousArgument, 'action')
  )
    return false;
  if (!isArgument(part, 'nom', 'acc'))
    return previous === previousArgument && hasRole(part.details[0], 'pronoun') && isArgument(next, 'nom', 'acc');
  if (hasCategory(part, 'parameter') || hasOption(part, 'action')) return true;
  if (isDigits(part.count)) return isBareQuantity(part) || isMaterialPhrase(part) || part.unit !== undefined;
  return (
    (isMaterialPhrase(part) && isMaterialPhrase(previous) && previous === previousArgument) ||
    (hasCategory(part, 'machine') && hasCategory(previous, 'machine'))
  );
}

function insertListCommas(parts: Constituent[]): Constituent[] {
  let previousArgument: NounPhrase | undefined;
  return parts.flatMap((part, index) => {
    const previous = parts[index - 1];

    const result =
      isTrailingAmount(part, previous) || needsComma(part, previous, parts[index + 1], previousArgument)
        ? [COMMA, part]
        : [part];
    const hasComplement = isCopula(part) || part.verb?.verbClass === 'have';
    const endsList =
      part.role === 'verb' && (hasComplement || isAgent(previousArgument) || !isPrepositional(parts[index + 1]));
    if (endsList || hasRole(part, 'coordinator', 'comma')) previousArgument = undefined;
    else if (isNounPhrase(part) && isArgument(part, 'nom', 'acc') && !hasCategory(part, 'person', 'organization'))
      previousArgument = part;
    return result;
  });
}

/** Adapts the word order and the inner commas of one rewritten clause to written Slovak. */
export function tidyWordOrder(parts: Constituent[]): Constituent[] {
  return insertListCommas(movePronoun(rewriteSiteAdverb(parts)));
}
