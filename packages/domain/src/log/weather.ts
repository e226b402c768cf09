import Joi from 'joi';

const WEATHER_SOURCES = ['climate', 'provider', 'observed'] as const;

export interface Weather {
  tempC: number;
  /** `null` for `observed` weather. */
  precipMm: number | null;
  /** `null` for `observed` weather. */
  windKmh: number | null;
  /** WMO weather code; `null` for `climate` values. */
  code: number | null;
  /** A `climate` value is a long-term average: show only its temperature, and never as that day's weather. */
  source: (typeof WEATHER_SOURCES)[number];
}

export type SkyCondition = 'clear' | 'partlyCloudy' | 'overcast' | 'fog' | 'rain' | 'snow' | 'thunderstorm';

export const weatherSchema = Joi.object<Weather, true>({
  tempC: Joi.number().min(-60).max(60),
  precipMm: Joi.number().min(0).max(1000).allow(null),
  windKmh: Joi.number().min(0).max(500).allow(null),
  code: Joi.number().integer().min(0).max(99).allow(null),
  source: Joi.string().valid(...WEATHER_SOURCES),
});

/** Groups the WMO weather `code` into the conditions that the app and the reports name. */
export function getSkyCondition(code: number): SkyCondition {
  if (code <= 1) return 'clear';
  if (code === 2) return 'partlyCloudy';
  if (code < 45) return 'overcast';
  if (code < 50) return 'fog';
  if (code >= 95) return 'thunderstorm';
  return (code >= 70 && code < 80) || code >= 85 ? 'snow' : 'rain';
}

/** The licence of `provider` weather requires this link wherever that weather is shown. */
export const WEATHER_ATTRIBUTION = { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' };

export function hasProviderWeather(readings: (Weather | null)[]): boolean {
  return readings.some((reading) => reading?.source === 'provider');
}

/** Leaves out the long-term averages. */
export function listActualReadings(readings: Weather[]): Weather[] {
  return readings.filter((reading) => reading.source !== 'climate');
}
