import type { Instant } from '../time/local-time';
import { hasCorrectedTimes, type Shift } from './shift';
import { isCheckOutForgotten } from './shift-flags';

/** Ordered from the most to the least important. */
const LABEL_PREDICATES = {
  discarded: (shift) => shift.status === 'discarded',
  overlap: (shift) => shift.flags.includes('overlap'),
  too_long: (shift, now) =>
    shift.outAt === null && (shift.flags.includes('too_long') || isCheckOutForgotten(shift, now)),
  unconfirmed: (shift) => shift.outAt !== null && shift.flags.includes('too_long'),
  out_before_in: (shift) => shift.flags.includes('out_before_in'),
  mocked_location: (shift) => shift.flags.includes('mocked_location'),
  in_off_site: (shift) => !shift.inOnSite && shift.inDistanceM !== null,
  clock_skew: (shift) => shift.flags.includes('clock_skew'),
  out_off_site: (shift) => shift.outOnSite === false,
  unverified: (shift) => shift.inDistanceM === null && shift.inEnteredBy === null,
  corrected: hasCorrectedTimes,
  in_entered: (shift) => shift.inEnteredBy !== null,
  on_site: (shift) => shift.inOnSite && !shift.flags.includes('mocked_location'),
  out_entered: (shift) => shift.outEnteredBy !== null && shift.outEnteredBy !== shift.inEnteredBy,
} satisfies Record<string, (shift: Shift, now: Instant) => boolean>;

export type ShiftLabel = keyof typeof LABEL_PREDICATES;

export const SEVERITY_BY_SHIFT_LABEL: Record<ShiftLabel, 'danger' | 'warning' | 'info' | 'success'> = {
  discarded: 'info',
  overlap: 'danger',
  too_long: 'danger',
  unconfirmed: 'danger',
  out_before_in: 'danger',
  mocked_location: 'warning',
  in_off_site: 'warning',
  clock_skew: 'warning',
  out_off_site: 'warning',
  unverified: 'warning',
  corrected: 'info',
  in_entered: 'info',
  on_site: 'success',
  out_entered: 'info',
};

const SHIFT_LABELS = Object.keys(LABEL_PREDICATES) as ShiftLabel[];

/** Returns what screens and reports state about `shift`, most important first. */
export function listShiftLabels(shift: Shift, now: Instant): ShiftLabel[] {
  return SHIFT_LABELS.filter((label) => LABEL_PREDICATES[label](shift, now));
}

/** Every shift has one of the labels that describe its check-in. */
export function getPrimaryShiftLabel(shift: Shift, now: Instant): ShiftLabel {
  return listShiftLabels(shift, now)[0] ?? 'unverified';
}

/** Returns the suspicious position or clock of `shift` on which no manager has acted. Its hours still count. */
export function findReviewLabel(shift: Shift): ShiftLabel | undefined {
  const { corrections, outAt } = shift;
  // Either end of a shift can have a mocked location or a wrong clock, so a review must follow the latest end.
  if (corrections.some(({ at }) => outAt === null || at >= outAt)) return undefined;
  if (LABEL_PREDICATES.mocked_location(shift)) return 'mocked_location';
  if (LABEL_PREDICATES.in_off_site(shift) && corrections.length === 0) return 'in_off_site';
  if (LABEL_PREDICATES.clock_skew(shift)) return 'clock_skew';

  // A worker who remembers the check-out at home in the evening records overtime that they did not work.
  return LABEL_PREDICATES.out_off_site(shift) && shift.overtimeMin > 0 ? 'out_off_site' : undefined;
}

export function isReviewNeeded(shift: Shift): boolean {
  return findReviewLabel(shift) !== undefined;
}
