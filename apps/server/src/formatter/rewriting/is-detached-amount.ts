import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, isConjunction } from '../clauses/clause';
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
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPrepositional,
} from '../phrases/noun-phrase';
import { isDigits } from '../words/token-predicates';

function isInanimateArgument(part: Constituent): boolean {
  return isNounPhrase(part) ? isArgument(part, 'nom', 'acc') && !isAgent(part) : hasKey(part, 'to', 'vsetko');
}

/** Returns whether `amount` is another item of the list whose last item is `previous`. */
function continuesList({ parts, action }: ClassifiedClause, previous: NounPhrase, amount: NounPhrase): boolean {
  const isFirstAmount =
    previous.unit !== undefined && !hasCategory(previous, 'general') && previous === parts.find(isInanimateArgument);
  if (!isMaterialPhrase(previous) && !isFirstAmount) return false;
  const separators = parts.slice(parts.indexOf(previous), parts.indexOf(amount));
  if (separators.findLast(isListSeparator)?.role === 'coordinator') return true;
  const needsOtherVerb = action === 'install' && hasCategory(previous, 'product') && hasCategory(amount, 'compound');
  return previous.count !== undefined && !needsOtherVerb;
}

/** Returns whether `part` is a quantity that no verb, participle or list of `clause` governs. */
export function isDetachedAmount(clause: ClassifiedClause, part: Constituent, index: number): part is NounPhrase {
  if (!isNounPhrase(part) || !isDigits(part.count) || !isArgument(part, 'nom', 'acc')) return false;
  const { parts, finiteVerb, action } = clause;
  const earlierParts = parts.slice(0, index);
  const previous = earlierParts.at(-1);
  if (part.qualifiers.some(({ adjective }) => adjective)) return false;
  const opener = earlierParts.findLast((word) => !isPrepositional(word) && !hasRole(word, 'adverb'));
  const continuesObjects = hasKey(opener, 'a') && !hasCategory(part, 'compound');
  if (continuesObjects || isConjunction(previous) || hasKey(previous, ':', 'az', 'aj', 'ako')) return false;
  if (isDimensionAdjective(previous)) return false;
  if (!finiteVerb) return action === undefined && !earlierParts.some((word) => hasKey(word, ':'));
  if (!earlierParts.includes(finiteVerb) || action === 'go') return false;
  if (previous === finiteVerb && clause.voice === 'thirdPerson' && hasWord(clause, 'sa')) return false;

  if (action === 'consume' && clause.subject && clause.objects[0] === part) return false;

  const argument = earlierParts.findLast(isInanimateArgument);
  if (!argument) {
    return isTrailingAmount(part, previous) || (clause.antecedent !== undefined && part.head !== undefined);
  }
  return isNounPhrase(argument) ? !continuesList(clause, argument, part) : finiteVerb.verb.verbClass !== 'be';
}
