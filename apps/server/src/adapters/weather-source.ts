import type { Weather, WeatherQuery } from '@logbook/domain';

export interface WeatherSource {
  /** Returns `null` when the source does not cover `query`, and throws when the source fails. */
  fetchWeather(query: WeatherQuery): Promise<Weather | null>;
}
