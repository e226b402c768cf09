import type { MaterialUnit } from '@logbook/domain';
import { type Constituent, hasKey, type NounPhrase } from './constituent';
import { hasCategory, hasOption, isNounPhrase } from './noun-phrase';

export function hasCount(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.count !== undefined;
}

export function findStockUnit({ unit }: NounPhrase): MaterialUnit | undefined {
  return unit?.noun?.unit;
}

/** Returns whether `part` is a quantity that names no material: "3 kubíky", "osem". */
export function isBareQuantity(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.count?.value !== undefined && !part.head && part.unit?.noun?.category !== 'measure';
}

/** Returns whether `part` is a number without a unit or a noun: "osem". */
export function isBareNumber(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && isBareQuantity(part) && !part.unit;
}

/** Returns whether `part` is a quantifier without a noun: "dosť". */
export function isBareQuantifier(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && part.count?.role === 'quantifier' && !part.head;
}

/** Returns whether `part` counts pieces without naming their material: "22 dosiek". */
export function isBarePieceCount(part: Constituent): boolean {
  if (!isNounPhrase(part) || !part.count || !hasOption(part, 'piece')) return false;
  return !part.unit && !part.attribute && part.modifiers.length === 0;
}

/** Returns whether `phrase` is a sum: "spolu 40 kusov". */
export function isTotal({ qualifiers }: NounPhrase): boolean {
  return qualifiers.some((word) => hasKey(word, 'spolu', 'celkom'));
}

/** Returns whether `unit` can measure `material`. A product does not come in bags, buckets, cartridges or litres. */
export function isCompatibleUnit(material: NounPhrase, unit: MaterialUnit | undefined): boolean {
  if (hasCategory(material, 'compound')) return unit !== 'm';
  return !hasCategory(material, 'product') || !['vrece', 'vedro', 'kartuša', 'l'].includes(unit ?? '');
}

/** Returns whether `unit` can measure the extent of work instead of a material. */
export function isExtentUnit(unit: MaterialUnit | undefined): boolean {
  return unit === 'm' || unit === 'm²';
}

/** Returns whether `phrase` is in pieces, metres or square metres, as a product is. A bare number counts pieces. */
export function hasProductUnit(phrase: NounPhrase): boolean {
  const unit = findStockUnit(phrase) ?? 'ks';
  return unit === 'ks' || isExtentUnit(unit);
}
