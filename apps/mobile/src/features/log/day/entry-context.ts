import { formatSiteAddress, formatTemperature, type Language, type LogEntry, type Weather } from '@logbook/domain';
import type { TFunction } from 'i18next';

/** A long-term average is left to the day summary, which has room to say what it is. */
function formatShortWeather(weather: Weather | null, t: TFunction, language: Language): string | null {
  if (!weather) return t('weather.entryUnavailable');
  return weather.source === 'climate' ? null : formatTemperature(weather.tempC, language);
}

export function formatShortAddress({ address, lat, lng, isOffSite }: LogEntry, t: TFunction): string | undefined {
  if (isOffSite) return [address, t('log.recordedOffSite')].filter(Boolean).join(', ');
  if (address !== null) return address.split(',')[0];
  return lat === null || lng === null ? undefined : formatSiteAddress({ address: '', lat, lng });
}

/** Formats the temperature and the street of `entry`, such as `6 °C · Lipová 14`. */
export function formatEntryContext(entry: LogEntry, t: TFunction, language: Language): string {
  return [formatShortWeather(entry.weather, t, language), formatShortAddress(entry, t)].filter(Boolean).join(' · ');
}
