import { type Clock, DAY_MS, getUtcDay, HOUR_MS, parseInput, weatherSchema } from '@logbook/domain';
import type { WeatherSource } from './weather-source';

interface OpenMeteoOptions {
  /** The origin that serves `/v1/forecast`. */
  forecastUrl: string;
  /** The origin that serves `/v1/archive`. A self-hosted instance serves both. */
  archiveUrl?: string;
  apiKey?: string;
  clock: Clock;
  timeoutMs?: number;
}

const HOURLY_VARIABLES = ['temperature_2m', 'precipitation', 'wind_speed_10m', 'weather_code'] as const;

type HourlyValues = Record<(typeof HOURLY_VARIABLES)[number], (number | null)[]> & { time: number[] };

/** The forecast endpoint reaches back 92 calendar days. */
const MAX_FORECAST_AGE_MS = 90 * DAY_MS;
const DEFAULT_TIMEOUT_MS = 4000;

/** Creates a source that returns Open-Meteo's values for the full hour nearest to `recordedAt`. */
export function createOpenMeteoWeatherSource(options: OpenMeteoOptions): WeatherSource {
  const { forecastUrl, archiveUrl = forecastUrl, apiKey, clock, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  return {
    async fetchWeather({ lat, lng, recordedAt }) {
      const hourMs = Math.round(Date.parse(recordedAt) / HOUR_MS) * HOUR_MS;
      const isArchived = Date.parse(clock.getNow()) - hourMs > MAX_FORECAST_AGE_MS;
      const url = isArchived ? new URL('/v1/archive', archiveUrl) : new URL('/v1/forecast', forecastUrl);
      // A named time zone would apply today's UTC offset to a day in the other half of the year.
      url.search = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lng),
        start_date: getUtcDay(hourMs),
        end_date: getUtcDay(hourMs),
        hourly: HOURLY_VARIABLES.join(','),
        timezone: 'GMT',
        timeformat: 'unixtime',
      }).toString();

      const response = await fetch(url, {
        headers: apiKey ? { 'x-api-key': apiKey } : {},
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        // Error reports keep only the code.
        const code = `status ${response.status}`;
        throw Object.assign(new Error(`Open-Meteo responded with ${code}`), { code });
      }

      const { hourly } = (await response.json()) as { hourly: HourlyValues };
      const index = hourly.time.indexOf(hourMs / 1000);
      const [tempC, precipMm, windKmh, code] = HOURLY_VARIABLES.map((variable) => hourly[variable][index] ?? null);
      return tempC === null ? null : parseInput(weatherSchema, { tempC, precipMm, windKmh, code, source: 'provider' });
    },
  };
}
