import { addDays, type Day, getWeekday } from '../time/day';

export const SATURDAY = 6;
export const SUNDAY = 7;

/** The days of Act 241/1993 with the holiday premium. 1 September, 28 October and 17 November carry none. */
const FIXED_HOLIDAYS = [
  '01-01',
  '01-06',
  '05-01',
  '05-08',
  '07-05',
  '08-29',
  '09-15',
  '11-01',
  '12-24',
  '12-25',
  '12-26',
];

/** Gauss's algorithm, in Lichtenberg's form. */
function calculateEasterSunday(year: number): Day {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + 15 + solarCorrection - lunarCorrection) % 30;
  const exceptionOffset = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
  const fullMoonDay = addDays(`${year}-03-21`, moonOffset - exceptionOffset);
  return addDays(fullMoonDay, 7 - (getWeekday(fullMoonDay) % 7));
}

export function isHoliday(day: Day): boolean {
  if (FIXED_HOLIDAYS.includes(day.slice(5))) return true;
  const easterSunday = calculateEasterSunday(Number(day.slice(0, 4)));
  return day === addDays(easterSunday, -2) || day === addDays(easterSunday, 1);
}

export function isWorkday(day: Day): boolean {
  return getWeekday(day) < SATURDAY && !isHoliday(day);
}
