import { type Language, LOCALE_BY_LANGUAGE } from '../text/language';

export const MAX_HOURLY_RATE = 9999;

/** Parses a rate such as `12,50`, `12.5 €/h` or `12,-`. Returns `undefined` when `text` is not an amount in cents. */
export function parseHourlyRate(text: string): number | undefined {
  const amountText = text.replace(/€|eur|\/\s*h(od)?\.?|,[-–]/gi, '').trim();
  if (!/^\d+([.,]\d{0,2})?$/.test(amountText)) return undefined;
  const hourlyRate = Number(amountText.replace(',', '.'));
  return hourlyRate <= MAX_HOURLY_RATE ? hourlyRate : undefined;
}

/** Formats `hourlyRate` with two decimals and without a unit, in a form that `parseHourlyRate` accepts. */
export function formatRateAmount(hourlyRate: number, language: Language): string {
  return hourlyRate.toLocaleString(LOCALE_BY_LANGUAGE[language], { minimumFractionDigits: 2, useGrouping: false });
}

export function formatHourlyRate(hourlyRate: number, language: Language): string {
  const amount = formatRateAmount(hourlyRate, language);
  return language === 'en' ? `€${amount}/h` : `${amount}\u00a0€/h`;
}
