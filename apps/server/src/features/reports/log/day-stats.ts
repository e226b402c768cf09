import {
  formatNumber,
  formatTemperature,
  formatTime,
  getSkyCondition,
  isShiftUnresolved,
  type Shift,
  type SkyCondition,
  type Weather,
  capitalizeText,
} from '@logbook/domain';
import type { LabelledValue } from '../pdf/stat-box';
import { NO_VALUE } from '../report-texts';
import type { LogReportDay } from './load-log-report';

const SKY_NAMES: Record<SkyCondition, string> = {
  clear: 'jasno',
  partlyCloudy: 'polooblačno',
  overcast: 'zamračené',
  fog: 'hmla',
  rain: 'dážď',
  snow: 'sneženie',
  thunderstorm: 'búrka',
};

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
  const skyNames = new Set(readings.flatMap(({ code }) => (code === null ? [] : SKY_NAMES[getSkyCondition(code)])));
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
  const actualReadings = readings.filter((reading) => reading.source !== 'climate');
  if (actualReadings.length > 0) return listActualWeatherStats(actualReadings);
  if (readings.length === 0) return [{ label: 'Počasie', value: 'Nedostupné' }];
  return [
    { label: 'Počasie', value: 'Nezaznamenané' },
    { label: 'Teplota (dlhodobý priemer)', value: formatTemperatureRange(readings) },
  ];
}

function formatWorkingTime(shifts: Shift[]): string {
  const validShifts = shifts.filter((shift) => !isShiftUnresolved(shift));
  const [firstInAt] = validShifts.map((shift) => shift.inAt).sort();
  const outTimes = validShifts.flatMap((shift) => shift.outAt ?? []).sort();
  const lastOutAt = outTimes.at(-1);
  if (!firstInAt) return NO_VALUE;
  if (!lastOutAt || validShifts.some((shift) => shift.status === 'open')) return `od ${formatTime(firstInAt)}`;
  return `${formatTime(firstInAt)} – ${formatTime(lastOutAt)}`;
}

export function listDayStats({ entries, shifts }: LogReportDay): LabelledValue[] {
  const readings = entries.flatMap((entry) => entry.weather ?? []);
  return [...listWeatherStats(readings), { label: 'Pracovný čas', value: formatWorkingTime(shifts) }];
}
