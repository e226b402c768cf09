import {
  countDays,
  getLocalDay,
  getMonthRange,
  getWallClockDate,
  HOUR_MS,
  type Weather,
  type WeatherQuery,
} from '@logbook/domain';
import { CLIMATE_STATIONS } from './climate-stations';
import { findNearest } from './find-nearest';
import type { WeatherSource } from './weather-source';

const MAX_STATION_DISTANCE_M = 200_000;
const WARMEST_UTC_HOUR = 14;
const HOURS_PER_DAY = 24;
const KMH_PER_MPS = 3.6;

function getMonthValue(values: number[], monthIndex: number): number {
  const value = values[monthIndex];
  if (value === undefined) throw new RangeError(`no climate value for monthIndex ${monthIndex}`);
  return value;
}

function calculateClimateWeather(query: WeatherQuery): Weather | null {
  const station = findNearest(CLIMATE_STATIONS, query, MAX_STATION_DISTANCE_M);
  if (!station) return null;

  const monthIndex = getWallClockDate(query.recordedAt).getUTCMonth();
  const monthHourCount = countDays(getMonthRange(getLocalDay(query.recordedAt))) * HOURS_PER_DAY;
  const minC = getMonthValue(station.meanDailyMinC, monthIndex);
  const maxC = getMonthValue(station.meanDailyMaxC, monthIndex);
  const utcHour = (Date.parse(query.recordedAt) / HOUR_MS) % HOURS_PER_DAY;
  const phaseRadians = (2 * Math.PI * (utcHour - WARMEST_UTC_HOUR)) / HOURS_PER_DAY;
  const tempC = minC + ((maxC - minC) * (1 + Math.cos(phaseRadians))) / 2;

  return {
    tempC: Number(tempC.toFixed(1)),
    precipMm: Number((getMonthValue(station.monthlyPrecipMm, monthIndex) / monthHourCount).toFixed(2)),
    windKmh: Number((getMonthValue(station.meanWindMps, monthIndex) * KMH_PER_MPS).toFixed(1)),
    code: null,
    source: 'climate',
  };
}

/** Creates a source of the nearest station's long-term averages for the month and hour. */
export function createClimateWeatherSource(): WeatherSource {
  return { fetchWeather: (query) => Promise.resolve(calculateClimateWeather(query)) };
}
