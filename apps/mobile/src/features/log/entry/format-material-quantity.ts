import type { Language, LogMaterial } from '@logbook/domain';
import { formatMoveQuantity } from '../../materials/format-move-quantity';

/** Formats `−3 m³` or `+8 paliet`. Returns `undefined` for a material without a quantity. */
export function formatMaterialQuantity(
  { qty, unit, ...material }: LogMaterial,
  language: Language,
): string | undefined {
  return qty === null || unit === null ? undefined : formatMoveQuantity({ ...material, qty, unit }, language);
}
