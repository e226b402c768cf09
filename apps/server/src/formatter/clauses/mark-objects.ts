import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  hasRole,
  isArgument,
  isNounPhrase,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import { isFiniteVerb } from './clause';
import { isObjectPronoun } from './find-antecedent';
import { isTrailingAmount } from './merge-quantities';

function isListSeparator(part: Constituent | undefined): boolean {
  return hasRole(part, 'coordinator', 'comma');
}

function governsAccusative(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.preposition !== undefined && part.cases.includes('acc');
}

/** Narrows the objects in `parts` to the accusative, and removes that case from the phrases that only resemble one. */
export function markObjects(parts: Constituent[], subject: NounPhrase | undefined): Constituent[] {
  const candidates = new Set(parts.filter((part) => part !== subject && isArgument(part, 'acc')));
  const verbIndex = parts.findIndex(isFiniteVerb);
  const subordinatorIndex = parts.findIndex((part, index) => index > verbIndex && hasRole(part, 'subordinator'));
  const objectCount = parts.filter(
    (part, index) => candidates.has(part) && !isTrailingAmount(part, parts[index - 1]),
  ).length;
  const hasSeveralObjects = objectCount > 1 || parts.some((part) => part.key === 'to' || isObjectPronoun(part));

  return parts.map((part, index) => {
    if (!isNounPhrase(part) || !candidates.has(part)) return part;
    // The verb of a later subordinate clause was not recognised, and the phrase is its argument.
    if (subordinatorIndex >= 0 && index > subordinatorIndex) return { ...part, cases: [] };

    // An object before the verb has no second part after a preposition: "štít sme obili doskami na pero a drážku".
    const sharesPreposition = hasKey(parts[index - 1], 'a') && governsAccusative(parts[index - 2]);
    if (
      sharesPreposition &&
      !part.count &&
      parts.slice(0, Math.min(verbIndex, index)).some((word) => candidates.has(word))
    )
      return { ...part, cases: [] };
    const isSurplus =
      hasSeveralObjects && !part.count && !isListSeparator(parts[index - 1]) && !isListSeparator(parts[index + 1]);
    // An indeclinable machine is the instrument ("skladali sme to manitou"), and an unknown word can be an adverb.
    if (isSurplus && hasCategory(part, 'machine') && isArgument(part, 'ins')) return selectCase(part, 'ins');
    return isSurplus && hasCategory(part, 'unknown') && !hasOption(part, 'attested') && part.modifiers.length === 0
      ? { ...part, cases: [] }
      : selectCase(part, 'acc');
  });
}
