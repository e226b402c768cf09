import { formatSiteAddress, formatTemperature, type Language, type LogEntry, type Weather } from '@logbook/domain';
import type { TFunction } from 'i18next';

/** A long-term average is left to the day summary, which has room to say what it is. */
export function formatShortWeather(weather: Weather | null, t: TFunction, language: Language): string | null {
  if (!weather) return t('weather.entryUnavailable');
  return weather.source === 'climate' ? null : formatTemperature(weather.tempC, language);
}

export function formatShortAddress({ address, lat, lng, isOffSite }: LogEntry, t: TFunction): string | undefined {
  if (isOffSite) return [address, t('log.recordedOffSite')].filter(Boolean).join(', ');
  if (address !== null) return address.split(',')[0];
  return lat === null || lng === null ? undefined : formatSiteAddress({ address: '', lat, lng });
}
