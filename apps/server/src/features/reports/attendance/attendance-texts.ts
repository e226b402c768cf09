import {
  type AbsenceKind,
  formatDistance,
  formatShiftTimes,
  type Instant,
  isResolutionNeeded,
  listShiftLabels,
  type Shift,
  type ShiftCorrection,
  type ShiftLabel,
} from '@logbook/domain';
import type { MemberNameLookup } from '../member-name-lookup';
import { formatDateTime } from '../report-texts';

export interface TextContext {
  /** The time at which the report is created. */
  now: Instant;
  getMemberName: MemberNameLookup;
}

export const ABSENCE_NAMES: Record<AbsenceKind, string> = {
  leave: 'Dovolenka',
  sickness: 'PN',
  doctor: 'Lekár',
  bad_weather: 'Zlé počasie',
};

const LABEL_FORMATTERS: Record<ShiftLabel, (shift: Shift, context: TextContext) => string> = {
  discarded: () => 'Vyradená',
  overlap: () => 'Duplicita',
  too_long: () => 'Vyše 16\u00a0h',
  unconfirmed: () => 'Na potvrdenie',
  out_before_in: () => 'Odchod pred príchodom',
  mocked_location: () => 'Falošná poloha',
  in_off_site: (shift) => `Mimo stavby (${formatDistance(shift.inDistanceM ?? 0, 'sk')})`,
  clock_skew: () => 'Nesprávny čas v telefóne',
  out_off_site: (shift) => `Odchod mimo stavby (${formatDistance(shift.outDistanceM ?? 0, 'sk')})`,
  unverified: () => 'Poloha neoverená',
  corrected: () => 'Opravené',
  in_entered: (shift, { getMemberName }) => `Zápis: ${getMemberName(shift.inEnteredBy)}`,
  on_site: () => 'Na stavbe',
  out_entered: (shift, { getMemberName }) => `Zápis odchodu: ${getMemberName(shift.outEnteredBy)}`,
};

const CORRECTION_NAMES: Record<ShiftCorrection['kind'], string> = {
  added: 'Doplnenie',
  corrected: 'Oprava',
  confirmed: 'Potvrdenie',
  discarded: 'Vyradenie',
  duplicate: 'Vyradenie duplicity',
};

export function formatShiftLabels(shift: Shift, context: TextContext): string {
  return listShiftLabels(shift, context.now)
    .map((label) => LABEL_FORMATTERS[label](shift, context))
    .join(' · ');
}

/** States whether the hours of `shift` are in the totals. */
export function formatShiftState(shift: Shift, now: Instant): string {
  if (shift.status === 'discarded') return 'Vyradená';
  if (isResolutionNeeded(shift, now)) return 'Nevyriešená';
  return shift.status === 'open' ? 'Prebieha' : 'Započítaná';
}

/** Formats who changed what and when, without the reason. */
export function formatCorrection({ kind, byUid, at, times }: ShiftCorrection, { getMemberName }: TextContext): string {
  const summary = `${CORRECTION_NAMES[kind]}: ${getMemberName(byUid)}, ${formatDateTime(at)}.`;
  if (!times) return summary;
  return `${summary} Pôvodne ${formatShiftTimes(times.before, 'sk')}, po oprave ${formatShiftTimes(times.after, 'sk')}.`;
}
