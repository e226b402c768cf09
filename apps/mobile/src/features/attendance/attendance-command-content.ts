import {
  type absenceCommands,
  type attendanceCommands,
  formatDay,
  formatDayRange,
  formatShiftTimes,
  formatTime,
  getLocalDay,
  type Language,
  type MemberShiftKey,
  type ShiftCorrectionInput,
} from '@logbook/domain';
import { type ContentContext, type ContentFormatters, joinContentParts } from '../../sync/command-content';

function formatMemberShift(
  { uid, projectId }: MemberShiftKey,
  context: ContentContext,
  details: string[] = [],
): string {
  return joinContentParts([context.getMemberName(uid), context.findProjectName(projectId), ...details]);
}

function formatCorrection(input: ShiftCorrectionInput, language: Language, context: ContentContext): string {
  const dayText = formatDay(getLocalDay(input.inAt), 'numeric', language);
  return formatMemberShift(input, context, [`${dayText}, ${formatShiftTimes(input, language)}`, input.reason]);
}

export const attendanceContentFormatters: ContentFormatters<typeof attendanceCommands & typeof absenceCommands> = {
  checkIn: ({ fix }, _language, { t }) => (fix ? '' : t('attendance.withoutPosition')),
  // A check-out without a fix can be a forgotten one, whose time differs from the time at which it was queued.
  checkOut: ({ outAt, fix }, _language, { t }) => (fix ? '' : t('attendance.shiftUntil', { time: formatTime(outAt) })),
  checkInMember: (input, _language, context) => formatMemberShift(input, context, [formatTime(input.inAt)]),
  checkOutMember: (input, _language, context) => formatMemberShift(input, context, [formatTime(input.outAt)]),
  addShift: formatCorrection,
  correctShift: formatCorrection,
  confirmShift: (input, _language, context) => formatMemberShift(input, context),
  discardShift: (input, _language, context) => formatMemberShift(input, context, [input.reason]),
  keepShift: (input, _language, context) => formatMemberShift(input, context),
  createAbsence: (input, language, { t, getMemberName }) =>
    joinContentParts([
      getMemberName(input.uid),
      t(`absences.kinds.${input.kind}`),
      formatDayRange(input, language),
      input.note,
    ]),
  deleteAbsence: ({ uid }, _language, { getMemberName }) => getMemberName(uid),
};
