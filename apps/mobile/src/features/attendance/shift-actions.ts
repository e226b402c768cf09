import {
  type CheckInInput,
  type CheckOutInput,
  createClosedShift,
  createOpenShift,
  type Instant,
  isShiftRunning,
  type Project,
  type Shift,
  type WorkRules,
} from '@logbook/domain';
import { upsertLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-queries';
import type { ActionWrite, MemberRuntime } from '../../sync/member-runtime';
import { createShiftPatches } from './shift-patches';
import { listMemberOpenShifts } from './shift-queries';

interface CheckIn extends Pick<CheckInInput, 'inAt' | 'fix'> {
  project: Project;
  rules: WorkRules;
}

type CheckOut = Pick<CheckOutInput, 'outAt' | 'fix'>;

async function enqueueCheckIn(
  runtime: MemberRuntime,
  { transaction, enqueueCommand }: ActionWrite,
  { project, rules, inAt, fix }: CheckIn,
): Promise<Shift> {
  const openShifts = await listMemberOpenShifts(transaction, runtime);
  const runningShift = openShifts.findLast((shift) => isShiftRunning(shift, inAt));
  if (runningShift) return runningShift;

  const input = { id: runtime.services.createId(), projectId: project.id, inAt, fix };
  const shift = createOpenShift(input, { uid: runtime.uid, project, rules });
  const patches = await createShiftPatches(transaction, runtime.companyId, shift);
  await enqueueCommand({ name: 'checkIn', input, patches });
  return shift;
}

/** Closes each of the member's open shifts for which `shouldClose` holds. */
async function enqueueCheckOuts(
  runtime: MemberRuntime,
  { transaction, enqueueCommand }: ActionWrite,
  { outAt, fix }: CheckOut,
  shouldClose: (shift: Shift) => boolean,
): Promise<void> {
  const openShifts = await listMemberOpenShifts(transaction, runtime);
  for (const shift of openShifts.filter(shouldClose)) {
    const input = { id: shift.id, projectId: shift.projectId, outAt, fix };
    const site = await findRecord(transaction, 'project', shift.projectId);
    const closedShift = createClosedShift(shift, input, { site, recordedAt: runtime.services.clock.getNow() });
    const patches = await createShiftPatches(transaction, runtime.companyId, closedShift);
    await enqueueCommand({ name: 'checkOut', input, patches });
  }
}

/** Returns the running shift. When one exists already, as after a double tap, nothing is written. */
export function checkIn(runtime: MemberRuntime, values: CheckIn): Promise<Shift> {
  return runtime.runAction((write) => enqueueCheckIn(runtime, write, values));
}

/** Closes the member's running shift, and any duplicate of it. */
export function checkOut(runtime: MemberRuntime, values: CheckOut): Promise<void> {
  return runtime.runAction((write) =>
    enqueueCheckOuts(runtime, write, values, (shift) => isShiftRunning(shift, values.outAt)),
  );
}

/** Checks out and in at one instant. The fix belongs to the new site, so the check-out has none. */
export function switchSite(runtime: MemberRuntime, values: CheckIn): Promise<Shift> {
  const shouldClose = (shift: Shift): boolean =>
    isShiftRunning(shift, values.inAt) && shift.projectId !== values.project.id;
  return runtime.runAction(async (write) => {
    await enqueueCheckOuts(runtime, write, { outAt: values.inAt, fix: null }, shouldClose);
    return enqueueCheckIn(runtime, write, values);
  });
}

export function closeForgottenShift(runtime: MemberRuntime, shiftId: string, outAt: Instant): Promise<void> {
  return runtime.runAction((write) =>
    enqueueCheckOuts(runtime, write, { outAt, fix: null }, (shift) => shift.id === shiftId),
  );
}

export function selectCurrentProject({ store, services }: MemberRuntime, projectId: string): Promise<void> {
  return store.runWrite((write) =>
    upsertLocalValue(write, 'projectSelection', { projectId, selectedAt: services.clock.getNow() }),
  );
}

export function acknowledgeLocationNotice({ store }: MemberRuntime): Promise<void> {
  return store.runWrite((write) => upsertLocalValue(write, 'isLocationNoticeAcknowledged', true));
}
