import { splitWords } from '../lexicon/split-text';
import { type Constituent, hasKey, isListSeparator } from '../phrases/constituent';
import { isAgent, isArgument, isMaterialPhrase, isNounPhrase, isPerson } from '../phrases/noun-phrase';
import { hasCount, isBareQuantity } from '../phrases/quantity-predicates';

const DIRECT_PRONOUNS = new Set(
  splitWords('to ho ju ich vsetko nic nieco nikto niekto ten ta tu tie ktory ktora ktoru ktore co'),
);

export function isDirectArgument(part: Constituent): boolean {
  if (isNounPhrase(part)) return isArgument(part, 'nom', 'acc');
  return part.role !== 'adverb' && DIRECT_PRONOUNS.has(part.key);
}

/** Returns whether `part` continues a list that has no conjunction: "dozor pán Kováč", "cement 2 tony piesku". */
function isParallel(part: Constituent, previous: Constituent): boolean {
  if (isPerson(part)) return isPerson(previous);
  if (!isNounPhrase(part) || !part.count || !isNounPhrase(previous)) return false;
  const followsAmount = previous.count !== undefined && (previous.unit ?? previous.head) !== undefined;
  return followsAmount || isMaterialPhrase(previous);
}

/** Lists the subjects and objects of `parts`. A list, an apposition or a material with its quantity is one group. */
export function groupArguments(parts: Constituent[], verbIndex: number): Constituent[][] {
  const groups: Constituent[][] = [];
  let previousIndex = -1;
  for (const [index, part] of parts.entries()) {
    if (!isDirectArgument(part)) continue;
    const previous = parts[previousIndex];
    const isListed = parts
      .slice(previousIndex + 1, index)
      .some((word) => isListSeparator(word) || hasKey(word, 'aj', 'ani'));
    const isQuantity = isBareQuantity(part) && !isPerson(part) && !isAgent(previous) && !hasCount(previous);
    const isOnSameSide = previousIndex > verbIndex || index < verbIndex;
    const continuesList = previous !== undefined && isOnSameSide && (isListed || isParallel(part, previous));
    if (previous && (isQuantity || continuesList)) groups.at(-1)?.push(part);
    else groups.push([part]);
    previousIndex = index;
  }
  return groups;
}
