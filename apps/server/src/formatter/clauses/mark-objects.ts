import type { Verb } from '../dictionary/reading';
import { hasClass } from '../dictionary/verb-predicates';
import { type Constituent, hasKey, hasRole, isListSeparator, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  isArgument,
  isMachineInstrument,
  isMaterialPhrase,
  isNounPhrase,
} from '../phrases/noun-phrase';
import { isBareQuantifier } from '../phrases/quantity-predicates';
import { selectCase } from '../phrases/transform-noun-phrase';
import { isFiniteVerb } from './clause';
import { isObjectPronoun } from './find-antecedent';
import { isTrailingAmount } from './is-trailing-amount';

function governsAccusative(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.preposition !== undefined && part.cases.includes('acc');
}

/** Returns whether `phrase` is the second complement of a preposition: "zabudli na spojky a závesy". */
function sharesPreposition(phrase: NounPhrase, earlierParts: Constituent[], earlierObjects: NounPhrase[]): boolean {
  const [complement, conjunction] = earlierParts.slice(-2);
  if (phrase.count || !hasKey(conjunction, 'a') || !governsAccusative(complement)) return false;

  // Only an object after the verb can have a second part, and a material pairs with a material.
  const object = earlierObjects.at(-1);
  if (!object || earlierParts.slice(earlierParts.indexOf(object)).some(isFiniteVerb)) return true;
  return (
    isMaterialPhrase(object) && hasCategory(phrase, 'general', 'part') && hasCategory(complement, 'general', 'part')
  );
}

/** Returns whether `phrase` is the genitive of a later quantifier: "vápna máme dosť". */
function isQuantified(phrase: NounPhrase, laterParts: Constituent[]): boolean {
  const quantity = laterParts.find((part) => isArgument(part, 'nom', 'acc'));
  return !phrase.count && isArgument(phrase, 'gen') && isBareQuantifier(quantity);
}

/** Returns whether the quantifier `phrase` grades `verb` instead of counting its object: "viac ich zošikmili". */
function isDegreeAdverb({ count, head, unit }: NounPhrase, verb: Verb | undefined): boolean {
  const takesAmount = hasClass(verb, 'have', 'consume', 'install', 'deliver', 'plan');
  return !head && !unit && hasKey(count, 'viac', 'menej', 'trochu', 'dost') && !takesAmount;
}

/** An indeclinable machine is the instrument ("skladali sme to manitou"), and an unknown word can be an adverb. */
function markSurplusObject(phrase: NounPhrase): NounPhrase {
  if (isMachineInstrument(phrase)) return selectCase(phrase, 'ins');
  const isUnknownWord =
    hasCategory(phrase, 'unknown') && !hasOption(phrase, 'attested') && phrase.modifiers.length === 0;
  return isUnknownWord ? { ...phrase, cases: [] } : selectCase(phrase, 'acc');
}

/** Narrows the objects in `parts` to the accusative, and removes that case from the phrases that only resemble one. */
export function markObjects(parts: Constituent[], subject: NounPhrase | undefined): Constituent[] {
  const candidates = parts.filter(isNounPhrase).filter((part) => part !== subject && isArgument(part, 'acc'));
  const verbIndex = parts.findIndex(isFiniteVerb);
  const subordinatorIndex = parts.findIndex((part, index) => index > verbIndex && hasRole(part, 'subordinator'));
  const objectCount = candidates.filter((part) => !isTrailingAmount(part, parts[parts.indexOf(part) - 1])).length;
  const hasSeveralObjects = objectCount > 1 || parts.some((part) => part.key === 'to' || isObjectPronoun(part));

  return parts.map((part, index) => {
    if (!isNounPhrase(part) || !candidates.includes(part)) return part;
    // The verb of a later subordinate clause was not recognised, and the phrase is its argument.
    if (subordinatorIndex >= 0 && index > subordinatorIndex) return { ...part, cases: [] };
    if (sharesPreposition(part, parts.slice(0, index), candidates.slice(0, candidates.indexOf(part)))) {
      return { ...part, cases: [] };
    }
    if (isQuantified(part, parts.slice(index + 1))) return selectCase(part, 'gen');

    if (hasSeveralObjects && isDegreeAdverb(part, parts[verbIndex]?.verb)) return { ...part, cases: [] };

    const isListed = isListSeparator(parts[index - 1]) || isListSeparator(parts[index + 1]);
    return hasSeveralObjects && !part.count && !isListed ? markSurplusObject(part) : selectCase(part, 'acc');
  });
}
