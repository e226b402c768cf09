import {
  type Constituent,
  hasCategory,
  hasKey,
  hasRole,
  isMaterialPhrase,
  isNounPhrase,
  isTimeExpression,
  type NounPhrase,
  selectCase,
} from './noun-phrase';

/** How many constituents can separate a quantity from its correction. */
const MAX_CORRECTION_DISTANCE = 3;
const MAX_MARKER_LENGTH = 8;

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

  const areMaterials = isMaterialPhrase(original) && isMaterialPhrase(correction);
  const category = original.head?.noun?.category;
  if (correction.preposition || !(areMaterials || (category && hasCategory(correction, category)))) return undefined;
  const isGenitive = original.unit !== undefined && correction.cases.includes('gen');
  const { modifiers, head, details, slots, attribute } = isGenitive ? selectCase(correction, 'gen') : correction;
  return correction.count ? correction : { ...original, modifiers, head, details, slots, attribute };
}

/** Returns the commas and correction words at the end of `parts`. */
function listTrailingMarkers(parts: Constituent[]): Constituent[] {
  const lastParts = parts.slice(-MAX_MARKER_LENGTH);
  return lastParts.slice(
    lastParts.findLastIndex((part) => !hasRole(part, 'comma', 'correction') && part.key !== 'nie') + 1,
  );
}

/** Replaces the phrase of `parts` that `correction` retracts, and returns whether there was one. */
function applyCorrection(parts: Constituent[], correction: NounPhrase): boolean {
  const markers = listTrailingMarkers(parts);
  if (markers.every((marker) => marker.role === 'comma')) return false;

  const end = parts.length - markers.length;
  // "vatu, nie polystyrén" is a contrast; "šesť, nie sedem" and "vatu, nie, polystyrén" are corrections.
  const isContrast =
    hasKey(markers.at(-1), 'nie') &&
    !markers.some(({ role }) => role === 'correction') &&
    correction.head !== undefined;
  for (let index = end - 1; index >= end - MAX_CORRECTION_DISTANCE; index--) {
    const original = parts[index];
    if (!isNounPhrase(original)) continue;
    const correctedNoun = index === end - 1 && !isContrast ? correctNoun(original, correction) : undefined;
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
  for (const part of parts) {
    if (!isNounPhrase(part) || !applyCorrection(result, part)) result.push(part);
  }
  return result.filter((part) => part.role !== 'correction');
}
