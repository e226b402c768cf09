import { type Language, LOCALE_BY_LANGUAGE } from './language';

const NUMBER_FORMATS: Record<Language, Intl.NumberFormat> = {
  sk: new Intl.NumberFormat(LOCALE_BY_LANGUAGE.sk),
  en: new Intl.NumberFormat(LOCALE_BY_LANGUAGE.en),
};

/** Formats `value` with at most three decimals and a typographic minus sign. */
export function formatNumber(value: number, language: Language): string {
  return (value < 0 ? '−' : '') + NUMBER_FORMATS[language].format(Math.abs(value));
}

/** Formats `distanceM` as `350 m` or `2,1 km`. */
export function formatDistance(distanceM: number, language: Language): string {
  if (distanceM <= 1000) return `${formatNumber(Math.round(distanceM), language)}\u00a0m`;
  return `${formatNumber(Math.round(distanceM / 100) / 10, language)}\u00a0km`;
}

export function formatTemperature(tempC: number, language: Language): string {
  return `${formatNumber(Math.round(tempC), language)}\u00a0°C`;
}
