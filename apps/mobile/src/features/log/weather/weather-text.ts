import { formatNumber, formatTemperature, getSkyCondition, type Language, type Weather } from '@logbook/domain';
import type { TFunction } from 'i18next';

/** Formats `6 °C, polooblačno`. A climate value always says that it is a long-term average. */
export function formatWeather(weather: Weather | null, t: TFunction, language: Language): string {
  if (!weather) return t('weather.unavailable');

  const temperature = formatTemperature(weather.tempC, language);
  if (weather.source === 'climate') return `${temperature}, ${t('weather.sources.climate')}`;
  return weather.code === null ? temperature : `${temperature}, ${t(`weather.sky.${getSkyCondition(weather.code)}`)}`;
}

/** Formats the wind and precipitation of a provider's value, or else names the source. */
export function formatWeatherDetail({ source, windKmh, precipMm }: Weather, t: TFunction, language: Language): string {
  if (source !== 'provider' || windKmh === null || precipMm === null) return t(`weather.sources.${source}`);
  return t('weather.windAndPrecipitation', {
    wind: Math.round(windKmh),
    precipitation: formatNumber(precipMm, language),
  });
}
