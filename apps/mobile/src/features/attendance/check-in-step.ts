import { calculateMinutesBetween, type Instant, type LocationFix, type Project, type Shift } from '@logbook/domain';

/** `inAt` is the time of the tap, so that waiting for GPS costs the worker nothing. */
export interface Attempt {
  project: Project;
  inAt: Instant;
  /** The project of the running shift that this check-in ends. */
  previousProjectId?: string;
}

export interface LocatedAttempt extends Attempt {
  fix: LocationFix | null;
}

export type CheckInStep =
  | { kind: 'notice'; attempt: Attempt }
  | { kind: 'noFix'; attempt: Attempt; isServiceEnabled: boolean }
  | { kind: 'otherSite'; attempt: Attempt; fix: LocationFix; otherProject: Project }
  | { kind: 'switchSite'; runningShift: Shift; project?: Project }
  | { kind: 'offSite'; shift: Shift; project: Project };

const MAX_PROMPT_DELAY_MIN = 5;

/** Moves `inAt` to `now` after a long prompt, because the worker can have been elsewhere at the tap. */
export function renewExpiredAttempt(attempt: Attempt, now: Instant): Attempt {
  return calculateMinutesBetween(attempt.inAt, now) > MAX_PROMPT_DELAY_MIN ? { ...attempt, inAt: now } : attempt;
}

/** Returns the check-in to save when the app leaves the foreground during `step`. */
export function findUnansweredAttempt(step: CheckInStep): LocatedAttempt | undefined {
  if (step.kind === 'otherSite') return { ...step.attempt, fix: step.fix };
  // With the location service off, the worker leaves the app to switch it on.
  if (step.kind === 'noFix' && step.isServiceEnabled) return { ...step.attempt, fix: null };
  return undefined;
}
