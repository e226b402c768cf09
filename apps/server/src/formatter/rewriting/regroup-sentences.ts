import { hasWord, isConjunction, type Segment } from '../clauses/clause';
import type { Mention } from '../items/mention';
import { type Constituent, hasKey, hasRole } from '../phrases/constituent';
import { isMaterialPhrase, isNounPhrase, isPrepositional } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { convertToSubject, mergeQuantity } from '../phrases/transform-noun-phrase';
import { AND, COMMA, FULL_STOP } from '../words/token';
import { isDigits } from '../words/token-predicates';
import { isConsumptionVerb } from './predicate';

/** Returns whether `parts` only state a consumed quantity: "spotrebovali sa 3 vrecia". */
function isConsumption(parts: Constituent[]): boolean {
  const last = parts.at(-1);
  const [verb, reflexive] = parts;
  return isConsumptionVerb(verb) && hasKey(reflexive, 'sa') && isNounPhrase(last) && isDigits(last.count);
}

function removeOpeningAnd({ parts }: Segment): Constituent[] {
  return hasKey(parts[0], 'a') ? parts.slice(1) : parts;
}

/** Adds its material to a bare quantity, which would otherwise seem to measure the next material of a list. */
function addMaterial(part: Constituent, mentions: Mention[]): Constituent {
  if (!isNounPhrase(part) || !isBareQuantity(part)) return part;
  const material = mentions.find(({ source }) => source?.count === part.count)?.phrase;
  return material ? mergeQuantity({ ...convertToSubject(material), details: [], attribute: undefined }, part) : part;
}

/** Returns one list of the amounts that two adjacent segments consume, if the second adds only its amounts. */
function findMergedConsumption(first: Segment | undefined, second: Segment, mentions: Mention[]): Segment | undefined {
  const secondParts = removeOpeningAnd(second);
  if (!first || !isConsumption(first.parts) || !isConsumption(secondParts) || hasWord(first, 'ich')) return undefined;

  const amounts = secondParts.slice(secondParts.findIndex((part) => hasKey(part, 'sa')) + 1);
  if (!isMaterialPhrase(amounts[0]) || isPrepositional(amounts[0])) return undefined;
  const parts = [...first.parts, COMMA, ...amounts].map((part) =>
    hasKey(part, 'a') ? COMMA : addMaterial(part, mentions),
  );
  return { ...first, parts: parts.with(parts.lastIndexOf(COMMA), AND), punctuation: second.punctuation };
}

function mergeConsumptions(segments: Segment[], mentions: Mention[]): Segment[] {
  const result: Segment[] = [];
  for (const segment of segments) {
    const merged = findMergedConsumption(result.at(-1), segment, mentions);
    if (merged) result.pop();
    result.push(merged ?? segment);
  }

  return result;
}

/** Returns whether the "a" that opens `next` joins unrelated statements, or is one of several in a row. */
function isLooseCoordination(segment: Segment, next: Segment | undefined, afterNext: Segment | undefined): boolean {
  if (!next || next.isResumed) return false;
  const [conjunction, first, second] = next.parts;
  if (!hasKey(conjunction, 'a') || isConjunction(first)) return false;

  const hasOwnOpening = !hasRole(first, 'verb') || hasKey(second, 'sa');
  const isChained = hasKey(afterNext?.parts[0], 'a') && !next.punctuation && !hasRole(segment.parts[0], 'subordinator');
  return hasOwnOpening && (isChained || isConsumption(segment.parts));
}

/** Merges consecutive statements of consumption, and ends a sentence where speech only strings clauses with "a". */
export function regroupSentences(spokenSegments: Segment[], mentions: Mention[]): Segment[] {
  return mergeConsumptions(spokenSegments, mentions).map((segment, index, segments) =>
    isLooseCoordination(segment, segments[index + 1], segments[index + 2])
      ? { ...segment, punctuation: FULL_STOP }
      : segment,
  );
}
