import { addMinutes, type CorrectionAuthor, type Instant, MINUTE_MS, setShiftFlags, type Shift } from '@logbook/domain';
import type { WriteContext, WriteTiming } from '../../database/write-context';

const MAX_CLOCK_SKEW_MIN = 5;

/** Returns the latest instant that a phone with an acceptable clock can report as past. */
export function getLatestPlausibleInstant({ receivedAt }: WriteTiming): Instant {
  return addMinutes(receivedAt, MAX_CLOCK_SKEW_MIN);
}

/** Flags `shift` if the phone's clock was wrong when it sent the request, or `reportedAt` lies in the future. */
export function flagClockSkew(shift: Shift, timing: WriteTiming, reportedAt: Instant): Shift {
  const hasClockSkew =
    Math.abs(timing.clockSkewMs) > MAX_CLOCK_SKEW_MIN * MINUTE_MS || reportedAt > getLatestPlausibleInstant(timing);
  return hasClockSkew ? setShiftFlags(shift, { clock_skew: true }) : shift;
}

/** A correction carries the server's time, so that a phone's clock cannot backdate it. */
export function getCorrectionAuthor({ caller, receivedAt }: WriteContext): CorrectionAuthor {
  return { byUid: caller.uid, at: receivedAt };
}
