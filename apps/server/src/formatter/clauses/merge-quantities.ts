import {
  type Constituent,
  hasCategory,
  hasRole,
  isArgument,
  isBareQuantity,
  isMaterialPhrase,
  isNounPhrase,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import type { Segment } from './clause';

function canTakeQuantity(phrase: Constituent | undefined, quantity: NounPhrase): phrase is NounPhrase {
  if (!isNounPhrase(phrase) || phrase.count || !isArgument(phrase, 'nom', 'acc', 'gen')) return false;
  if (isMaterialPhrase(phrase)) return /\d/.test(quantity.count?.text ?? '');
  const unit = quantity.unit?.noun?.unit;
  return hasCategory(phrase, 'unknown') && unit !== undefined;
}

function mergeQuantity(material: NounPhrase, quantity: NounPhrase): NounPhrase {
  const { qualifiers, count, unitModifiers, unit, cases } = quantity;
  // "malty" is the genitive of a mass noun, and "laty" is the plural of a countable one.
  const isGenitive =
    material.cases.includes('gen') &&
    (hasCategory(material, 'compound') || !['ks', 'm', 'paleta', undefined].includes(unit?.noun?.unit));
  const { slots } =
    isGenitive && !/^(?:dosk|tehl|skrutk|tvarnic|hmozdink|srob)/.test(material.head?.key ?? '')
      ? selectCase(material, 'gen')
      : material;
  return {
    ...material,
    qualifiers,
    count,
    unitModifiers,
    unit,
    cases,
    slots,
    details: [...material.details, ...quantity.details],
  };
}

/** Moves a quantity into the material that it directly follows: "betón, 3 kubíky" becomes "3 kubíky betónu". */
export function mergeQuantities(segment: Segment): Segment {
  const parts: Constituent[] = [];
  for (const part of segment.parts) {
    const materialIndex = parts.length - (hasRole(parts.at(-1), 'comma') ? 2 : 1);
    const material = parts[materialIndex];
    if (isNounPhrase(part) && isBareQuantity(part) && !part.preposition && canTakeQuantity(material, part)) {
      parts.splice(materialIndex, 2, mergeQuantity(material, part));
    } else {
      parts.push(part);
    }
  }
  return { ...segment, parts };
}
