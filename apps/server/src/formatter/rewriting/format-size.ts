import type { Term } from '../dictionary/reading';
import type { Token } from '../words/token';

interface Size {
  label: string;
  value: string;
}

/** From this value on, a thickness that is usually named in centimetres is in millimetres: "vata stovka". */
const MIN_THICKNESS_MM = 50;

/** Expands a `size` token by the trade convention in the `size` option of `term`. */
export function findSize({ role, value = 0 }: Token, term: Term | undefined): Size | undefined {
  if (role !== 'size' || !term) return undefined;
  const convention = term.options.size;
  if (!convention) return { label: term.tail === '' ? 's rozmerom ' : '', value: String(value) };
  if (convention === 'diameter') return { label: 's priemerom ', value: `${value} mm` };
  return { label: 'hrúbky ', value: `${value} ${value >= MIN_THICKNESS_MM ? 'mm' : convention}` };
}
