import { calculateDistanceM, type Geofence, isOnSite } from '../projects/geofence';
import type { Project } from '../projects/project';
import type { Day } from '../time/day';
import { getLocalDay, type Instant } from '../time/local-time';
import type { CheckInInput, CheckOutInput } from './attendance-api';
import { type ShiftHours, type WorkRules, ZERO_HOURS } from './hours';

export const MAX_SHIFT_MIN = 16 * 60;

/** A shift with one of these flags has zero hours until a manager resolves it. */
const UNRESOLVED_FLAGS = ['overlap', 'too_long', 'out_before_in'] as const;

export type ShiftFlag = (typeof UNRESOLVED_FLAGS)[number] | 'mocked_location' | 'clock_skew';

/** The coordinates are `null` without a fix. Off-site coordinates are sent only to the member who recorded them. */
interface CheckInFields {
  inAt: Instant;
  inLat: number | null;
  inLng: number | null;
  inAccuracyM: number | null;
  /** Distance from the site pin; `null` means that the position is unverified. */
  inDistanceM: number | null;
  inOnSite: boolean;
}

interface CheckOutFields {
  outAt: Instant | null;
  outDistanceM: number | null;
  /** `null` without a fix. The check-out coordinates are not stored. */
  outOnSite: boolean | null;
}

export interface Shift extends CheckInFields, CheckOutFields, ShiftHours {
  id: string;
  projectId: string;
  /** Copied from the project, because a shift outlives its member's access to the project. */
  projectName: string;
  uid: string;
  day: Day;
  status: 'open' | 'closed' | 'corrected';
  flags: ShiftFlag[];
  /** The company's rules at the day's first check-in, so that a settings change never rewrites history. */
  rules: WorkRules;
}

export function isShiftUnresolved(shift: Pick<Shift, 'flags'>): boolean {
  return UNRESOLVED_FLAGS.some((flag) => shift.flags.includes(flag));
}

/** Creates the shift of a check-in. The phone shows the result at once and the server stores its own. */
export function createOpenShift(
  { id, inAt, fix }: CheckInInput,
  { uid, project, rules }: { uid: string; project: Project; rules: WorkRules },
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
    outAt: null,
    outDistanceM: null,
    outOnSite: null,
    ...ZERO_HOURS,
    flags: fix?.isMocked ? ['mocked_location'] : [],
    rules: {
      standardDayMinutes: rules.standardDayMinutes,
      breakAfterMinutes: rules.breakAfterMinutes,
      breakMinutes: rules.breakMinutes,
    },
  };
}

export function createCheckOutFields({ outAt, fix }: CheckOutInput, site: Geofence): CheckOutFields {
  return {
    outAt,
    outDistanceM: fix && Math.round(calculateDistanceM(site, fix)),
    outOnSite: fix && isOnSite(site, fix),
  };
}
