import { calculateDistanceM, type Geofence, isOnSite } from '../projects/geofence';
import type { Project } from '../projects/project';
import type { Day } from '../time/day';
import { calculateMinutesBetween, getLocalDay, type Instant } from '../time/local-time';
import type { CheckInInput, CheckOutInput } from './attendance-api';
import { type ShiftHours, type WorkRules, ZERO_HOURS } from './hours';

export const MAX_SHIFT_MIN = 16 * 60;

export type ShiftFlag = 'overlap' | 'too_long' | 'out_before_in' | 'mocked_location' | 'clock_skew';

/** The coordinates are `null` without a fix. Off-site coordinates are sent only to the member who recorded them. */
interface CheckInFields {
  inAt: Instant;
  inLat: number | null;
  inLng: number | null;
  inAccuracyM: number | null;
  /** Distance from the site pin; `null` means that the position is unverified. */
  inDistanceM: number | null;
  inOnSite: boolean;
  /** The `uid` of the manager who entered the check-in on the member's behalf, which is always without a fix. */
  inEnteredBy: string | null;
}

interface CheckOutFields {
  outAt: Instant | null;
  outDistanceM: number | null;
  /** `null` without a fix. The check-out coordinates are not stored. */
  outOnSite: boolean | null;
  outEnteredBy: string | null;
}

export type ShiftTimes = Pick<Shift, 'inAt' | 'outAt'>;

/** One decision of a manager about a shift. `duplicate` discards it in favour of an overlapping one. */
export interface ShiftCorrection {
  kind: 'added' | 'corrected' | 'confirmed' | 'discarded' | 'duplicate';
  byUid: string;
  at: Instant;
  /** `null` for `confirmed` and `duplicate`. */
  reason: string | null;
  /** Present for `corrected`. */
  times?: { before: ShiftTimes; after: ShiftTimes };
}

export interface Shift extends CheckInFields, CheckOutFields, ShiftHours {
  id: string;
  projectId: string;
  /** Copied from the project, because a shift outlives its member's access to the project. */
  projectName: string;
  uid: string;
  day: Day;
  /** A `discarded` shift stays on record, has zero hours and overlaps nothing. */
  status: 'open' | 'closed' | 'corrected' | 'discarded';
  flags: ShiftFlag[];
  /** Append-only, oldest first. */
  corrections: ShiftCorrection[];
  /** The company's rules at the day's first check-in, so that a settings change never rewrites history. */
  rules: WorkRules;
}

export interface ShiftOrigin {
  uid: string;
  project: Project;
  rules: WorkRules;
  enteredBy?: string;
}

/** Creates the shift of a check-in. The phone shows the result at once and the server stores its own. */
export function createOpenShift(
  { id, inAt, fix }: CheckInInput,
  { uid, project, rules, enteredBy }: ShiftOrigin,
): Shift {
  return {
    id,
    projectId: project.id,
    projectName: project.name,
    uid,
    day: getLocalDay(inAt),
    status: 'open',
    inAt,
    inLat: fix?.lat ?? null,
    inLng: fix?.lng ?? null,
    inAccuracyM: fix?.accuracyM ?? null,
    inDistanceM: fix && Math.round(calculateDistanceM(project, fix)),
    inOnSite: fix !== null && isOnSite(project, fix),
    inEnteredBy: enteredBy ?? null,
    outAt: null,
    outDistanceM: null,
    outOnSite: null,
    outEnteredBy: null,
    ...ZERO_HOURS,
    flags: fix?.isMocked ? ['mocked_location'] : [],
    corrections: [],
    rules: {
      standardDayMinutes: rules.standardDayMinutes,
      breakAfterMinutes: rules.breakAfterMinutes,
      breakMinutes: rules.breakMinutes,
    },
  };
}

/** Returns `shift` with each flag of `states` added or removed. Its other flags stay. */
export function setShiftFlags(shift: Shift, states: Partial<Record<ShiftFlag, boolean>>): Shift {
  const candidateFlags = new Set([...shift.flags, ...(Object.keys(states) as ShiftFlag[])]);
  return { ...shift, flags: [...candidateFlags].filter((flag) => states[flag] ?? shift.flags.includes(flag)) };
}

export function hasCorrectedTimes(shift: Shift): boolean {
  return shift.corrections.some((correction) => correction.kind === 'corrected');
}

/** `site` is absent when the project is no longer on the member's phone. */
export function createClosedShift(
  shift: Shift,
  { outAt, fix }: Pick<CheckOutInput, 'outAt' | 'fix'>,
  { site, recordedAt, enteredBy }: { site?: Geofence; recordedAt: Instant; enteredBy?: string },
): Shift {
  const grossMin = calculateMinutesBetween(shift.inAt, outAt);
  // After a forgotten check-out the worker states `outAt` from memory, so only `recordedAt` shows the delay.
  const openMin = calculateMinutesBetween(shift.inAt, recordedAt);
  const closedShift: Shift = {
    ...shift,
    status: hasCorrectedTimes(shift) ? 'corrected' : 'closed',
    outAt,
    outDistanceM: site && fix ? Math.round(calculateDistanceM(site, fix)) : null,
    outOnSite: site && fix ? isOnSite(site, fix) : null,
    outEnteredBy: enteredBy ?? null,
  };
  return setShiftFlags(closedShift, {
    too_long: grossMin > MAX_SHIFT_MIN || openMin > MAX_SHIFT_MIN,
    out_before_in: grossMin < 0,
    mocked_location: shift.flags.includes('mocked_location') || fix?.isMocked === true,
  });
}
