import {
  capitalizeText,
  type DaySummary,
  formatNumber,
  formatTemperature,
  formatWorkingHours,
  listActualReadings,
  type Weather,
} from '@logbook/domain';
import type { LabelledValue } from '../pdf/stat-box';
import { NO_VALUE } from '../report-texts';
import { findSkyName } from './entry-texts';

function formatTemperatureRange(readings: Weather[]): string {
  const temperatures = readings.map((reading) => Math.round(reading.tempC));
  const minC = Math.min(...temperatures);
  const maxC = Math.max(...temperatures);
  return minC === maxC
    ? formatTemperature(maxC, 'sk')
    : `${formatNumber(minC, 'sk')} až ${formatTemperature(maxC, 'sk')}`;
}

function formatMaximum(values: (number | null)[], unit: string): string {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length === 0 ? NO_VALUE : `${formatNumber(Math.max(...knownValues), 'sk')}\u00a0${unit}`;
}

function listActualWeatherStats(readings: Weather[]): LabelledValue[] {
  const skyNames = new Set(readings.flatMap((reading) => findSkyName(reading) ?? []));
  const windSpeeds = readings.map((reading) => reading.windKmh);
  const precipitations = readings.map((reading) => reading.precipMm);
  return [
    { label: 'Počasie', value: capitalizeText([...skyNames].join(', ')) || NO_VALUE },
    { label: 'Teplota', value: formatTemperatureRange(readings) },
    { label: 'Vietor', value: formatMaximum(windSpeeds, 'km/h') },
    { label: 'Zrážky', value: formatMaximum(precipitations, 'mm') },
  ];
}

/** A `climate` value is a long-term average, so it is labelled as one and never mixed with actual weather. */
function listWeatherStats(readings: Weather[]): LabelledValue[] {
  const actualReadings = listActualReadings(readings);
  if (actualReadings.length > 0) return listActualWeatherStats(actualReadings);
  if (readings.length === 0) return [{ label: 'Počasie', value: 'Nedostupné' }];
  return [
    { label: 'Počasie', value: 'Nezaznamenané' },
    { label: 'Teplota (dlhodobý priemer)', value: formatTemperatureRange(readings) },
  ];
}

export function listDayStats(summary: DaySummary): LabelledValue[] {
  const workingHours = { label: 'Pracovný čas', value: formatWorkingHours(summary, 'sk') ?? NO_VALUE };
  return [...listWeatherStats(summary.weatherReadings), workingHours];
}
