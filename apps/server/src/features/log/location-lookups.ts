import type { Coordinates, Weather, WeatherQuery } from '@logbook/domain';
import { awaitWithTimeout } from '../../adapters/await-with-timeout';
import type { Services } from '../../services';

const LOOKUP_TIMEOUT_MS = 5000;

/** Returns `null` when the weather source has no value, fails or times out. */
export async function lookUpWeather(services: Services, query: WeatherQuery): Promise<Weather | null> {
  try {
    return await awaitWithTimeout(services.weatherSource.fetchWeather(query), LOOKUP_TIMEOUT_MS);
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'lookUpWeather' });
    return null;
  }
}

/** Returns `null` when the geocoder knows no town, fails or times out. */
export async function lookUpTown(services: Services, { lat, lng }: Coordinates): Promise<string | null> {
  try {
    const { town } = await awaitWithTimeout(services.geocoder.findAddress({ lat, lng }), LOOKUP_TIMEOUT_MS);
    return town;
  } catch (error) {
    services.errorReporter.reportError(error, { operation: 'lookUpTown' });
    return null;
  }
}
