import {
  type Absence,
  addDays,
  type Day,
  getInstantAtLocalTime,
  type Instant,
  type Member,
  type Project,
  type Shift,
} from '@logbook/domain';
import type { Local } from '../../../database/record-queries';

export type CrewDirection = 'in' | 'out';

export interface CrewCandidate {
  member: Local<Member>;
  /** Present for a check-out. */
  shift?: Shift;
  absence?: Absence;
  isPreselected: boolean;
}

interface CrewState {
  project: Project;
  /** Without the signed-in manager, who checks in with their own position. */
  members: Local<Member>[];
  runningShifts: Shift[];
  absences: Absence[];
  /** The members created in this form. */
  addedUids: string[];
}

/**
 * Lists the project's members first, and preselects those of them who have no account and are not absent.
 * `addedUids` stay last, so that no row moves under a finger when they join the project.
 */
function listCheckInCandidates({ project, members, runningShifts, absences, addedUids }: CrewState): CrewCandidate[] {
  const isListed = (member: Member): boolean => project.memberUids.includes(member.uid);
  return members
    .filter((member) => member.active && !runningShifts.some((shift) => shift.uid === member.uid))
    .sort((left, right) => Number(isListed(right)) - Number(isListed(left)))
    .sort((left, right) => addedUids.indexOf(left.uid) - addedUids.indexOf(right.uid))
    .map((member) => {
      const absence = absences.find(({ uid }) => uid === member.uid);
      return { member, absence, isPreselected: isListed(member) && !member.hasAccount && !absence };
    });
}

/** Preselects the members whom a manager checked in, or who cannot check out themselves. */
function listCheckOutCandidates({ project, members, runningShifts }: CrewState): CrewCandidate[] {
  return members.flatMap((member) => {
    const shift = runningShifts.find(({ uid, projectId }) => uid === member.uid && projectId === project.id);
    return shift ? { member, shift, isPreselected: !member.hasAccount || shift.inEnteredBy !== null } : [];
  });
}

export function listCrewCandidates(direction: CrewDirection, state: CrewState): CrewCandidate[] {
  return direction === 'in' ? listCheckInCandidates(state) : listCheckOutCandidates(state);
}

/** Returns `minuteOfDay` of yesterday when a shift of `candidates` was already running then, and otherwise of `today`. */
export function getCrewInstant(candidates: CrewCandidate[], today: Day, minuteOfDay: number): Instant {
  const yesterdayInstant = getInstantAtLocalTime(addDays(today, -1), minuteOfDay);
  const wasShiftRunning = candidates.some(({ shift }) => shift !== undefined && shift.inAt <= yesterdayInstant);
  return wasShiftRunning ? yesterdayInstant : getInstantAtLocalTime(today, minuteOfDay);
}
