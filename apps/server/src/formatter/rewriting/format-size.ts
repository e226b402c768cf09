import type { Term } from '../dictionary/reading';
import { hasPrefix } from '../morphology/affixes';
import type { Token } from '../words/token';

interface Size {
  label: string;
  value: string;
}

/** A thickness below the range is in centimetres, one above it is in millimetres, and one inside it can be either. */
const AMBIGUOUS_THICKNESSES = {
  masonry: { minimum: 50, maximum: 50 },
  impactInsulation: { minimum: 10, maximum: 10 },
  other: { minimum: 30, maximum: 49 },
};

function findThicknessUnit(value: number, { head, modifiers }: Term): string | undefined {
  let range = AMBIGUOUS_THICKNESSES.other;
  if (head === 'tehla' || head === 'tvárnica') range = AMBIGUOUS_THICKNESSES.masonry;
  if (hasPrefix(modifiers[0], ['kročajov'])) range = AMBIGUOUS_THICKNESSES.impactInsulation;

  if (value < range.minimum) return 'cm';
  return value > range.maximum ? 'mm' : undefined;
}

/** Expands a `size` token by the trade convention in the `size` option of `term`. */
export function findSize({ role, value = 0 }: Token, term: Term | undefined): Size | undefined {
  if (role !== 'size' || !term) return undefined;
  const convention = term.options.size;
  if (convention === 'diameter') return { label: 's priemerom ', value: `${value} mm` };

  const unit = convention === 'cm' ? findThicknessUnit(value, term) : convention;
  if (!unit) return { label: term.tail === '' ? 's rozmerom ' : '', value: String(value) };
  return { label: 'hrúbky ', value: `${value} ${unit}` };
}
