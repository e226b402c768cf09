import { formatNumber } from '../text/format-number';
import type { Language } from '../text/language';

// prettier-ignore
export const MATERIAL_UNITS = [
  'm³', 'm²', 'm', 'kg', 't', 'l', 'ks', 'vrece', 'paleta', 'balík', 'rolka', 'vedro', 'kartuša', 'fúra',
] as const;

export type MaterialUnit = (typeof MATERIAL_UNITS)[number];

interface UnitForms {
  sk: [one: string, twoToFour: string, otherInteger: string, fraction: string];
  en: [one: string, other: string];
}

/** Units that are words. The other units are symbols and never inflect. */
const UNIT_FORMS: Partial<Record<MaterialUnit, UnitForms>> = {
  ks: { sk: ['ks', 'ks', 'ks', 'ks'], en: ['pc', 'pcs'] },
  vrece: { sk: ['vrece', 'vrecia', 'vriec', 'vreca'], en: ['bag', 'bags'] },
  paleta: { sk: ['paleta', 'palety', 'paliet', 'palety'], en: ['pallet', 'pallets'] },
  balík: { sk: ['balík', 'balíky', 'balíkov', 'balíka'], en: ['pack', 'packs'] },
  rolka: { sk: ['rolka', 'rolky', 'roliek', 'rolky'], en: ['roll', 'rolls'] },
  vedro: { sk: ['vedro', 'vedrá', 'vedier', 'vedra'], en: ['bucket', 'buckets'] },
  kartuša: { sk: ['kartuša', 'kartuše', 'kartuší', 'kartuše'], en: ['tube', 'tubes'] },
  fúra: { sk: ['fúra', 'fúry', 'fúr', 'fúry'], en: ['load', 'loads'] },
};

export const SLOVAK_UNIT_WORDS: string[] = Object.values(UNIT_FORMS).flatMap((forms) => forms.sk);

/** Returns the form of `unit` that agrees with `qty`. */
export function formatUnit(unit: MaterialUnit, qty: number, language: Language): string {
  const forms = UNIT_FORMS[unit];
  if (!forms) return unit;

  const count = Math.abs(qty);
  if (language === 'en') return forms.en[count === 1 ? 0 : 1];

  const [one, twoToFour, otherInteger, fraction] = forms.sk;
  if (!Number.isInteger(count)) return fraction;
  if (count === 1) return one;
  return count >= 2 && count <= 4 ? twoToFour : otherInteger;
}

/** Formats a quantity such as `3,5 m³` or `8 paliet`. */
export function formatQuantity(qty: number, unit: MaterialUnit, language: Language): string {
  return `${formatNumber(qty, language)}\u00a0${formatUnit(unit, qty, language)}`;
}
