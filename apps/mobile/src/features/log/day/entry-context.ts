import {
  formatSiteAddress,
  formatTemperature,
  type Language,
  type LogEntry,
  removePostalCode,
  type Weather,
} from '@logbook/domain';
import type { TFunction } from 'i18next';

/** A long-term average is left to the day summary, which has room to say what it is. */
export function formatShortWeather(weather: Weather | null, t: TFunction, language: Language): string | null {
  if (!weather) return t('weather.entryUnavailable');
  return weather.source === 'climate' ? null : formatTemperature(weather.tempC, language);
}

export function formatEntryAddress({ address, lat, lng, isOffSite }: LogEntry, t: TFunction): string | undefined {
  if (isOffSite) return [address, t('log.recordedOffSite')].filter(Boolean).join(', ');
  if (address !== null) return removePostalCode(address);
  return lat === null || lng === null ? undefined : formatSiteAddress({ address: '', lat, lng });
}

/** Like `formatEntryAddress`, without the town of an entry recorded on site. */
export function formatShortAddress(entry: LogEntry, t: TFunction): string | undefined {
  return entry.address === null || entry.isOffSite ? formatEntryAddress(entry, t) : entry.address.split(',')[0];
}
