import type { LogFormatter } from '../src/adapters/log-formatter';
import type { WeatherSource } from '../src/adapters/weather-source';

/** The failures that the preview's controls switch on and off. */
export interface Faults {
  isFormatterFailing: boolean;
  isWeatherFailing: boolean;
}

export class InjectedFaultError extends Error {}

export function injectFormatterFault(logFormatter: LogFormatter, faults: Faults): LogFormatter {
  return {
    formatTranscript: (transcript) =>
      faults.isFormatterFailing
        ? Promise.reject(new InjectedFaultError('isFormatterFailing is set'))
        : logFormatter.formatTranscript(transcript),
  };
}

export function injectWeatherFault(weatherSource: WeatherSource, faults: Faults): WeatherSource {
  return {
    fetchWeather: (query) =>
      faults.isWeatherFailing
        ? Promise.reject(new InjectedFaultError('isWeatherFailing is set'))
        : weatherSource.fetchWeather(query),
  };
}
