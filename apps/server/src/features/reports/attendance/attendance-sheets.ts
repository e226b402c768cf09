import {
  ABSENCE_KINDS,
  intersectDayRanges,
  isResolutionNeeded,
  listAbsenceDays,
  type ShiftHours,
} from '@logbook/domain';
import {
  createDateTimeColumn,
  createDayColumn,
  createDurationColumn,
  createSummedColumn,
  createTextColumn,
  type SheetColumn,
} from '../xlsx/columns';
import { createSheet, type ReportSheet } from '../xlsx/create-sheet';
import {
  ABSENCE_NAMES,
  formatCorrection,
  formatShiftLabels,
  formatShiftState,
  type TextContext,
} from './attendance-texts';
import type { Timesheet } from './load-attendance-report';
import { calculateReportTotals, countAbsenceDays, listWeekTotals, type ReportTotals } from './timesheet-totals';

type HoursRow = ShiftHours & Pick<ReportTotals, 'premiums'>;

const NAME_WIDTH = 24;

/** A duration of zero is an empty cell, so that the few premium hours stand out. */
function createHoursColumn(header: string, getMinutes: (row: HoursRow) => number): SheetColumn<HoursRow> {
  return createDurationColumn(header, (row) => getMinutes(row) || null);
}

const HOURS_COLUMNS = [
  createHoursColumn('Prestávka', (row) => row.breakMin),
  createHoursColumn('Odpracované', (row) => row.workedMin),
  createHoursColumn('Nadčas', (row) => row.overtimeMin),
  createHoursColumn('Noc', (row) => row.premiums.nightMin),
  createHoursColumn('Sobota', (row) => row.premiums.saturdayMin),
  createHoursColumn('Nedeľa', (row) => row.premiums.sundayMin),
  createHoursColumn('Sviatok', (row) => row.premiums.holidayMin),
];

function createSummarySheet(timesheets: Timesheet[], { now }: TextContext): ReportSheet {
  const rows = timesheets.map((timesheet) => ({ ...timesheet, ...calculateReportTotals(timesheet.shifts) }));
  return createSheet('Súhrn', rows, [
    createTextColumn('Pracovník', NAME_WIDTH, (row) => row.member.displayName),
    createTextColumn('Profesia', 18, (row) => row.member.trade),
    createSummedColumn('Odpracované dni', (row) => row.workedDayCount),
    ...HOURS_COLUMNS,
    createSummedColumn('Odpracované v hodinách', (row) => Math.round((row.workedMin * 100) / 60) / 100),
    ...ABSENCE_KINDS.map((kind) =>
      createSummedColumn<Timesheet>(`${ABSENCE_NAMES[kind]} (dni)`, (row) => countAbsenceDays(row, kind)),
    ),
    createSummedColumn(
      'Nevyriešené zmeny',
      (row) => row.shifts.filter((shift) => isResolutionNeeded(shift, now)).length,
    ),
  ]);
}

function createShiftSheet(timesheets: Timesheet[], context: TextContext): ReportSheet {
  const shifts = timesheets.flatMap((timesheet) => timesheet.shifts);
  return createSheet('Zmeny', shifts, [
    createTextColumn('Pracovník', NAME_WIDTH, (shift) => context.getMemberName(shift.uid)),
    createTextColumn('Zákazka', 26, (shift) => shift.projectName),
    createDayColumn('Deň', (shift) => shift.day),
    createDateTimeColumn('Príchod', (shift) => shift.inAt),
    createDateTimeColumn('Odchod', (shift) => shift.outAt),
    ...HOURS_COLUMNS,
    createTextColumn('Stav', 13, (shift) => formatShiftState(shift, context.now)),
    createTextColumn('Poloha a poznámka', 34, (shift) => formatShiftLabels(shift, context)),
    createDateTimeColumn('Príchod prijatý', (shift) => shift.inReceivedAt),
    createDateTimeColumn('Odchod prijatý', (shift) => shift.outReceivedAt),
    createTextColumn('Dôvod opravy', 30, (shift) => shift.corrections.flatMap(({ reason }) => reason ?? []).join('; ')),
    createTextColumn('História opráv', 80, (shift) =>
      shift.corrections.map((correction) => formatCorrection(correction, context)).join(' '),
    ),
  ]);
}

function createWeekSheet(timesheets: Timesheet[]): ReportSheet {
  const rows = timesheets.flatMap((timesheet) =>
    listWeekTotals(timesheet).map((week) => ({ ...week, member: timesheet.member })),
  );
  return createSheet('Týždne', rows, [
    createTextColumn('Pracovník', NAME_WIDTH, (row) => row.member.displayName),
    createDayColumn('Od', (row) => row.from),
    createDayColumn('Do', (row) => row.to),
    createSummedColumn('Odpracované dni', (row) => row.workedDayCount),
    ...HOURS_COLUMNS,
  ]);
}

function createAbsenceSheet(timesheets: Timesheet[], { getMemberName }: TextContext): ReportSheet {
  const rows = timesheets.flatMap(({ absences, range }) =>
    absences.map((absence) => ({
      ...absence,
      ...intersectDayRanges(absence, range),
      dayCount: listAbsenceDays(absence, range).length,
    })),
  );
  return createSheet('Neprítomnosti', rows, [
    createTextColumn('Pracovník', NAME_WIDTH, (row) => getMemberName(row.uid)),
    createTextColumn('Druh', 14, (row) => ABSENCE_NAMES[row.kind]),
    createDayColumn('Od', (row) => row.from),
    createDayColumn('Do', (row) => row.to),
    createSummedColumn('Dni', (row) => row.dayCount),
    createTextColumn('Zápis', NAME_WIDTH, (row) => getMemberName(row.createdBy)),
    createTextColumn('Poznámka', 50, (row) => row.note),
  ]);
}

export function createAttendanceSheets(timesheets: Timesheet[], context: TextContext): ReportSheet[] {
  return [
    createSummarySheet(timesheets, context),
    createShiftSheet(timesheets, context),
    createWeekSheet(timesheets),
    createAbsenceSheet(timesheets, context),
  ];
}
