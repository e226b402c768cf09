import {
  capitalizeText,
  type Day,
  formatCheckOutTime,
  formatDay,
  formatDuration,
  formatOptionalDuration,
  formatTime,
  getPrimaryShiftLabel,
  groupBy,
  type Instant,
  isHoliday,
  isResolutionNeeded,
  isShiftCounted,
  isWorkday,
  listAbsenceDays,
  listDays,
  SEVERITY_BY_SHIFT_LABEL,
  type Shift,
} from '@logbook/domain';
import { COLORS } from '../pdf/theme';
import { formatSingleLine, NO_VALUE } from '../report-texts';
import { ABSENCE_NAMES, formatShiftLabels, formatShiftState, type TextContext } from './attendance-texts';
import type { Timesheet } from './load-attendance-report';
import type { TimesheetRow } from './timesheet-table';

export interface RowContext extends TextContext {
  hasProjectNames: boolean;
  /** The shifts that have a footnote, in the order of the footnotes. */
  footnotedShifts: Shift[];
  /** Keyed by the last day of each week. */
  weekTotalMinByDay: Map<Day, number>;
}

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function formatFootnoteMarker(index: number): string {
  return String(index + 1).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

function findNoteColor(shift: Shift, now: Instant): string | undefined {
  const label = getPrimaryShiftLabel(shift, now);
  const severity = SEVERITY_BY_SHIFT_LABEL[label];
  // Every shift of a member without a phone is entered by a manager, so that label is not highlighted.
  return severity === 'success' || label === 'in_entered' ? undefined : COLORS[severity];
}

function createShiftRow(shift: Shift, context: RowContext): TimesheetRow {
  const footnoteIndex = context.footnotedShifts.indexOf(shift);
  const projectPrefix = context.hasProjectNames ? `${formatSingleLine(shift.projectName)} · ` : '';
  const footnoteSuffix = footnoteIndex < 0 ? '' : `\u00a0${formatFootnoteMarker(footnoteIndex)}`;
  return {
    checkIn: formatTime(shift.inAt),
    checkOut: formatCheckOutTime(shift) ?? (isResolutionNeeded(shift, context.now) ? 'chýba' : NO_VALUE),
    break: formatOptionalDuration(shift.breakMin),
    worked: isShiftCounted(shift)
      ? formatDuration(shift.workedMin)
      : formatShiftState(shift, context.now).toLowerCase(),
    overtime: formatOptionalDuration(shift.overtimeMin),
    note: projectPrefix + formatShiftLabels(shift, context) + footnoteSuffix,
    noteColor: findNoteColor(shift, context.now),
  };
}

function createEmptyDayRow(day: Day): TimesheetRow {
  if (isHoliday(day)) return { note: 'Sviatok' };
  return isWorkday(day) ? { note: 'Bez záznamu' } : {};
}

/** Returns at least one row for each day of `timesheet.range`. */
export function listTimesheetRows({ range, shifts, absences }: Timesheet, context: RowContext): TimesheetRow[] {
  const shiftsByDay = groupBy(shifts, (shift) => shift.day);
  const absenceByDay = new Map(
    absences.flatMap((absence) => listAbsenceDays(absence, range).map((day) => [day, absence])),
  );

  return listDays(range).flatMap((day) => {
    const rows = shiftsByDay.get(day)?.map((shift) => createShiftRow(shift, context)) ?? [];
    const absence = absenceByDay.get(day);
    if (absence) {
      const note = formatSingleLine([ABSENCE_NAMES[absence.kind], absence.note].filter(Boolean).join(' · '));
      rows.push({ note, noteColor: COLORS.text });
    }
    if (rows.length === 0) rows.push(createEmptyDayRow(day));

    const weekTotalMin = context.weekTotalMinByDay.get(day);
    const dayCells = {
      weekday: capitalizeText(formatDay(day, 'shortWeekday', 'sk')),
      date: formatDay(day, 'numericDayMonth', 'sk'),
    };
    return rows.map((row, index) => ({
      ...row,
      ...(index === 0 && dayCells),
      ...(index === rows.length - 1 && weekTotalMin !== undefined && { week: formatDuration(weekTotalMin) }),
      isShaded: !isWorkday(day),
    }));
  });
}
