import { hasOptionalObject } from '../dictionary/verb-predicates';
import type { Constituent } from '../phrases/constituent';
import { hasCategory, isAgent, isArgument, isMaterialPhrase, isNounPhrase } from '../phrases/noun-phrase';
import { hasCount } from '../phrases/quantity-predicates';
import { selectCase } from '../phrases/transform-noun-phrase';
import { isFiniteVerb, isFirstPerson, type Segment } from './clause';

/** Returns whether `part` is an uncounted genitive after a phrase that has no attribute yet. */
function isFreeGenitive(part: Constituent | undefined, previous: Constituent | undefined): boolean {
  return isArgument(part, 'gen') && !hasCount(part) && isNounPhrase(previous) && !previous.attribute;
}

/** Returns whether `part` can be either an argument or the genitive of `previous`: "na poschodí školy". */
export function canBeAttribute(part: Constituent | undefined, previous: Constituent | undefined): boolean {
  return (
    isFreeGenitive(part, previous) && [previous, part].every((phrase) => hasCategory(phrase, 'general', 'unknown'))
  );
}

/** Returns whether `part` can be the genitive of the subject or object `previous`: "rúrka podlahovky". */
function canSpecifyProduct(part: Constituent, previous: Constituent | undefined): boolean {
  const followsMaterial = isMaterialPhrase(previous) && isArgument(previous, 'nom', 'acc');
  return followsMaterial && hasCategory(part, 'general') && isFreeGenitive(part, previous);
}

/** Reads an ambiguous noun as a genitive when its clause has another subject or object, or needs none. */
export function attachSurplusGenitives(segment: Segment): Segment {
  const hasOtherArgument = segment.parts.some(
    (part, index) =>
      isArgument(part, 'nom', 'acc') && !isAgent(part) && !canBeAttribute(part, segment.parts[index - 1]),
  );
  const verb = segment.parts.find(isFiniteVerb)?.verb;
  const isComplete =
    verb?.verbClass === 'handle' && hasOptionalObject(verb.spokenInfinitive) && isFirstPerson(segment.parts, verb);
  if (!hasOtherArgument && !isComplete) return segment;

  const parts: Constituent[] = [];
  for (const part of segment.parts) {
    const previous = parts.at(-1);
    const isAttribute = canBeAttribute(part, previous) || canSpecifyProduct(part, previous);
    if (isAttribute && isNounPhrase(part) && isNounPhrase(previous)) {
      parts[parts.length - 1] = { ...previous, attribute: selectCase(part, 'gen') };
    } else {
      parts.push(part);
    }
  }
  return { ...segment, parts };
}
