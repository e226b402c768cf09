import type { Weather, WeatherQuery } from '@logbook/domain';
import type { WeatherSource } from '../../src/adapters/weather-source';

export class FakeWeatherSource implements WeatherSource {
  isFailing = false;
  result: Weather | null = { tempC: 4, precipMm: 0, windKmh: 12, code: 2, source: 'provider' };
  readonly queries: WeatherQuery[] = [];

  fetchWeather(query: WeatherQuery): Promise<Weather | null> {
    this.queries.push(query);
    return this.isFailing ? Promise.reject(new Error('isFailing is set')) : Promise.resolve(this.result);
  }
}
