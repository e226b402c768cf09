import { PARTITIVE_PRONOUN_KEYS } from '../lexicon/function-words';
import { splitWords } from '../lexicon/split-text';
import { isCorrectionMarker } from '../words/apply-word-corrections';
import { sliceBefore } from '../words/nearby-words';
import { type Constituent, hasKey, hasRole, type NounPhrase } from './constituent';
import { hasCategory, isMaterialPhrase, isNounPhrase, isTimeExpression } from './noun-phrase';
import { findStockUnit, isBareQuantity } from './quantity-predicates';
import { selectCase } from './transform-noun-phrase';

/** How many constituents can separate a quantity from its correction. */
const MAX_CORRECTION_DISTANCE = 3;
const MAX_MARKER_LENGTH = 8;
const RESTATING_KEYS = [...splitWords('bolo boli islo isli to tam az len iba'), ...PARTITIVE_PRONOUN_KEYS];

/** Returns whether both phrases name materials, or nouns of one category. */
function isSameKind(original: NounPhrase, correction: NounPhrase): boolean {
  if (isMaterialPhrase(original) && isMaterialPhrase(correction)) return true;
  const category = original.head?.noun?.category;
  return category !== undefined && hasCategory(correction, category);
}

function correctQuantity(original: NounPhrase, correction: NounPhrase): NounPhrase | undefined {
  if (!original.count || !correction.count) return undefined;
  const unit = correction.unit ?? original.unit;
  const nominal = correction.head ? correction : original;
  return {
    ...nominal,
    preposition: original.preposition,
    cases: original.cases,
    qualifiers: correction.qualifiers,
    count: correction.count,
    unit,
  };
}

function correctNoun(original: NounPhrase, correction: NounPhrase): NounPhrase | undefined {
  const newDetail = correction.head || correction.unit ? undefined : (correction.details[0] ?? correction.count);
  if (newDetail && newDetail.role === original.details.at(-1)?.role) {
    return { ...original, details: [...original.details.slice(0, -1), newDetail] };
  }
  if (original.preposition && correction.preposition) {
    return isTimeExpression(original) === isTimeExpression(correction) ? correction : undefined;
  }

  if (correction.preposition || !isSameKind(original, correction)) return undefined;
  const isGenitive = original.unit !== undefined && correction.cases.includes('gen');
  const { modifiers, head, details, slots, attribute } = isGenitive ? selectCase(correction, 'gen') : correction;
  return correction.count ? correction : { ...original, modifiers, head, details, slots, attribute };
}

/** Returns the commas and correction words at the end of `parts`, and any of `restatingKeys` among them. */
function listTrailingMarkers(parts: Constituent[], restatingKeys: string[]): Constituent[] {
  const lastParts = parts.slice(-MAX_MARKER_LENGTH);
  const words = lastParts.slice(
    lastParts.findLastIndex((part) => !isCorrectionMarker(part) && !hasKey(part, ...restatingKeys)) + 1,
  );
  const start = words.findIndex(isCorrectionMarker);
  return start < 0 ? [] : words.slice(start);
}

/** Returns whether `correction` is a bare quantity in the unit of `original`. */
function restatesQuantity(original: Constituent | undefined, correction: NounPhrase): boolean {
  if (!isNounPhrase(original) || !original.count || !isBareQuantity(correction) || correction.preposition) return false;
  return !correction.unit || correction.unit.noun?.unit === findStockUnit(original);
}

/** Returns the words between a retracted phrase and its `correction`, or `undefined` when they mark no correction. */
function findMarkers(parts: Constituent[], correction: NounPhrase): Constituent[] | undefined {
  const markers = listTrailingMarkers(parts, []);
  if (markers.some(({ role }) => role !== 'comma')) return markers;

  // A new value can have a verb of its own ("nie, bolo ich trinásť"), or follow a mere hesitation ("25, eee, 28 m²").
  const words = listTrailingMarkers(parts, RESTATING_KEYS);
  const isHesitation =
    words.length === markers.length && correction.count?.followsPause === true && correction.unit !== undefined;
  const isMarked = isHesitation || words.some((word) => word.role === 'correction' || word.key === 'nie');
  return isMarked && restatesQuantity(parts.at(-1 - words.length), correction) ? words : undefined;
}

/** Returns whether "teda" before `phrase` means "that is": "4 palety, teda 240 kusov", "8 hodín, teda 3 chlapi". */
function isExplanation(original: NounPhrase, phrase: NounPhrase, markers: Constituent[]): boolean {
  if (!original.count || !phrase.count || !markers.every((marker) => hasKey(marker, ',', 'teda'))) return false;
  if (original.count.value === phrase.count.value) return false;
  if (original.unit && phrase.unit) return findStockUnit(original) !== findStockUnit(phrase);
  return original.head !== undefined && phrase.head !== undefined && !isSameKind(original, phrase);
}

/** Returns whether `original` breaks off before the noun or the unit that `correction` has. */
function isUnfinishedQuantity(original: Constituent | undefined, correction: NounPhrase): boolean {
  if (!isNounPhrase(original) || !original.count || original.head || !correction.count) return false;
  return correction.head !== undefined || (correction.unit !== undefined && !original.unit);
}

/**
 * Returns whether "nie" can deny `phrase`: "5 paliet tehál, nie 6", "vatu, nie polystyrén". It retracts the end of
 * `statement` only in an unfinished quantity with no "len" before it and no "ako" after it: "šesť nie sedem prekladov".
 */
function canBeContrast(statement: Constituent[], phrase: NounPhrase, nextWord: Constituent | undefined): boolean {
  if (hasKey(statement.at(-2), 'len', 'iba') || hasKey(nextWord, 'ako')) return true;
  return !isUnfinishedQuantity(statement.at(-1), phrase);
}

/** Replaces the phrase of `parts` that `correction` retracts, and returns whether there was one. */
function applyCorrection(parts: Constituent[], correction: NounPhrase, nextWord: Constituent | undefined): boolean {
  const markers = findMarkers(parts, correction);
  if (!markers) return false;

  const end = parts.length - markers.length;
  const isNegated = hasKey(markers.at(-1), 'nie') && !markers.some(({ role }) => role === 'correction');
  if (isNegated && canBeContrast(sliceBefore(parts, end, 2), correction, nextWord)) return false;

  for (let index = end - 1; index >= end - MAX_CORRECTION_DISTANCE; index--) {
    const original = parts[index];
    if (!isNounPhrase(original)) continue;
    if (isExplanation(original, correction, markers)) return false;
    const correctedNoun = index === end - 1 ? correctNoun(original, correction) : undefined;
    const corrected = correctQuantity(original, correction) ?? correctedNoun;
    if (!corrected) continue;
    parts[index] = corrected;
    parts.length = end;
    return true;
  }
  return false;
}

/** Keeps the last value of a self-correction ("tri, teda štyri kubíky") and removes the correction words. */
export function applyCorrections(parts: Constituent[]): Constituent[] {
  const result: Constituent[] = [];
  for (const [index, part] of parts.entries()) {
    const nextWord = parts[index + (hasRole(parts[index + 1], 'comma') ? 2 : 1)];
    if (!isNounPhrase(part) || !applyCorrection(result, part, nextWord)) result.push(part);
  }
  return result.filter((part) => part.role !== 'correction');
}
