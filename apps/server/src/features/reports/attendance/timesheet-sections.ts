import {
  ABSENCE_KINDS,
  capitalizeText,
  type DayRange,
  formatDay,
  formatDuration,
  formatOptionalDuration,
  getMonthRange,
  intersectDayRanges,
  isResolutionNeeded,
  listDays,
  type WorkRules,
} from '@logbook/domain';
import type { ReportSection } from '../pdf/render-report';
import { drawSignatureLines } from '../pdf/signature-lines';
import { drawStatBox, type LabelledValue } from '../pdf/stat-box';
import { drawMultiPageText, measureTextHeight } from '../pdf/text';
import { BLOCK_GAP, PAGE, TEXT_STYLES } from '../pdf/theme';
import { formatSingleLine, NO_VALUE } from '../report-texts';
import { ABSENCE_NAMES, formatCorrection, type TextContext } from './attendance-texts';
import { type AttendanceReport, hasEntries, type Timesheet } from './load-attendance-report';
import { formatFootnoteMarker, listTimesheetRows, type RowContext } from './timesheet-rows';
import { drawTimesheetTable } from './timesheet-table';
import { calculateReportTotals, countAbsenceDays, listWeekTotals, type ReportTotals } from './timesheet-totals';

/** Notes up to this height share a page with the total, so that the signatures below them do too. */
const MAX_KEPT_NOTES_HEIGHT = 400;

function formatBreakRule({ breakMinutes, breakAfterMinutes }: WorkRules): string {
  return breakMinutes > 0 ? `${formatDuration(breakMinutes)} po ${formatDuration(breakAfterMinutes)}` : NO_VALUE;
}

function listStats({ shifts }: Timesheet, totals: ReportTotals): LabelledValue[] {
  // The company's rules can change within a month.
  const formatRules = (formatRule: (rules: WorkRules) => string): string =>
    [...new Set(shifts.map((shift) => formatRule(shift.rules)))].join(', ') || NO_VALUE;

  return [
    { label: 'Odpracované dni', value: String(totals.workedDayCount) },
    { label: 'Odpracované hodiny', value: formatOptionalDuration(totals.workedMin) },
    { label: 'Z toho nadčas', value: formatOptionalDuration(totals.overtimeMin) },
    { label: 'Dĺžka zmeny', value: formatRules((rules) => formatDuration(rules.standardDayMinutes)) },
    { label: 'Prestávka', value: formatRules(formatBreakRule) },
  ];
}

function listSummaryLines(timesheet: Timesheet, { premiums }: ReportTotals, { now }: TextContext): string[] {
  const premiumTexts = [
    `v noci ${formatDuration(premiums.nightMin)}`,
    `v sobotu ${formatDuration(premiums.saturdayMin)}`,
    `v nedeľu ${formatDuration(premiums.sundayMin)}`,
    `vo sviatok ${formatDuration(premiums.holidayMin)}`,
  ];
  const absenceTexts = ABSENCE_KINDS.flatMap((kind) => {
    const dayCount = countAbsenceDays(timesheet, kind);
    return dayCount > 0 ? `${ABSENCE_NAMES[kind]} ${dayCount}` : [];
  });
  const unresolvedCount = timesheet.shifts.filter((shift) => isResolutionNeeded(shift, now)).length;

  const lines = [`Z toho ${premiumTexts.join(' · ')}`];
  if (absenceTexts.length > 0) lines.push(`Dni neprítomnosti: ${absenceTexts.join(' · ')}`);
  if (unresolvedCount > 0) lines.push(`Nevyriešené zmeny, ktoré nie sú v súčtoch: ${unresolvedCount}`);
  return lines;
}

function listFootnotes(context: RowContext): string[] {
  return context.footnotedShifts.map(({ corrections }, index) => {
    const texts = corrections.map(
      (correction) => formatCorrection(correction, context) + (correction.reason ? ` Dôvod: ${correction.reason}` : ''),
    );
    return formatSingleLine(`${formatFootnoteMarker(index)} ${texts.join(' · ')}`);
  });
}

function createMonthSection(timesheet: Timesheet, context: RowContext): ReportSection {
  const name = formatSingleLine(timesheet.member.displayName);
  return {
    title: name,
    detail: capitalizeText(formatDay(timesheet.range.from, 'monthYear', 'sk')),
    draw(document) {
      const totals = calculateReportTotals(timesheet.shifts);
      drawStatBox(document, listStats(timesheet, totals));
      document.y -= BLOCK_GAP / 2;
      const totalRow = {
        weekday: 'Spolu',
        break: formatOptionalDuration(totals.breakMin),
        worked: formatOptionalDuration(totals.workedMin),
        overtime: formatOptionalDuration(totals.overtimeMin),
      };
      const notes = [...listSummaryLines(timesheet, totals, context), ...listFootnotes(context)].join('\n');
      const notesHeight = measureTextHeight(document, notes, TEXT_STYLES.note, PAGE.width);
      const rows = listTimesheetRows(timesheet, context);
      drawTimesheetTable(document, rows, totalRow, notesHeight <= MAX_KEPT_NOTES_HEIGHT ? notesHeight : 0);
      drawMultiPageText(document, notes, TEXT_STYLES.note, { x: PAGE.left, y: document.y, width: PAGE.width });
      drawSignatureLines(document, [{ label: `Pracovník: ${name}` }, { label: 'Za zhotoviteľa' }]);
    },
  };
}

function splitIntoMonths(range: DayRange): DayRange[] {
  return listDays(range)
    .filter((day) => day === range.from || day.endsWith('-01'))
    .map((day) => intersectDayRanges(getMonthRange(day), range));
}

/** Returns one section for each member and month. A week that spans two months has its total in the second. */
export function createTimesheetSections(
  { project, timesheets }: AttendanceReport,
  context: TextContext,
): ReportSection[] {
  return timesheets.flatMap((timesheet) => {
    const weekTotalMinByDay = new Map(listWeekTotals(timesheet).map((week) => [week.to, week.workedMin]));
    return splitIntoMonths(timesheet.range)
      .map((range) => ({
        ...timesheet,
        range,
        shifts: timesheet.shifts.filter(({ day }) => day >= range.from && day <= range.to),
      }))
      .filter(hasEntries)
      .map((monthTimesheet) =>
        createMonthSection(monthTimesheet, {
          ...context,
          hasProjectNames: project === undefined,
          footnotedShifts: monthTimesheet.shifts.filter((shift) => shift.corrections.length > 0),
          weekTotalMinByDay,
        }),
      );
  });
}
