import { ApiError, type logEndpoints } from '@logbook/domain';
import type { RouteHandlers } from '../../http/register-route';
import { formatTranscript } from './format-transcript';
import { lookUpWeather } from './location-lookups';

export const logRoutes: RouteHandlers<typeof logEndpoints> = {
  formatTranscript: ({ logFormatter }, { transcript }) => formatTranscript(logFormatter, transcript),
  async getWeather(services, query) {
    const weather = await lookUpWeather(services, query);
    if (!weather) throw new ApiError('weather_unavailable', 'no weather is available for this position and time');
    return weather;
  },
};
