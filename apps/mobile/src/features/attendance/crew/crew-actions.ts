import { createClosedShift, createOpenShift, type Instant, isShiftRunning, type ShiftOrigin } from '@logbook/domain';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { createShiftPatches } from '../shift-patches';
import { listMemberOpenShifts } from '../shift-queries';

/** Queues one command per member, so that a refusal affects no one else. Skips members with a running shift. */
export function checkInCrew(
  runtime: MemberRuntime,
  uids: string[],
  { project, rules, inAt }: Pick<ShiftOrigin, 'project' | 'rules'> & { inAt: Instant },
): Promise<void> {
  const { companyId, uid: enteredBy, services } = runtime;
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    for (const uid of uids) {
      const openShifts = await listMemberOpenShifts(transaction, { companyId, uid });
      if (openShifts.some((shift) => isShiftRunning(shift, services.clock.getNow()))) continue;

      const input = { id: services.createId(), projectId: project.id, uid, inAt };
      const shift = createOpenShift({ ...input, fix: null }, { uid, project, rules, enteredBy });
      const patches = await createShiftPatches(transaction, companyId, shift);
      await enqueueCommand({ name: 'checkInMember', input, patches });
    }
  });
}

/** Closes the running shift of each of `uids`, and any duplicate of it. */
export function checkOutCrew(runtime: MemberRuntime, uids: string[], outAt: Instant): Promise<void> {
  const { companyId, uid: enteredBy, services } = runtime;
  const recordedAt = services.clock.getNow();
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    for (const uid of uids) {
      const openShifts = await listMemberOpenShifts(transaction, { companyId, uid });
      for (const shift of openShifts.filter((openShift) => isShiftRunning(openShift, recordedAt))) {
        const input = { id: shift.id, projectId: shift.projectId, uid, outAt };
        const closedShift = createClosedShift(shift, { outAt, fix: null }, { recordedAt, enteredBy });
        const patches = await createShiftPatches(transaction, companyId, closedShift);
        await enqueueCommand({ name: 'checkOutMember', input, patches });
      }
    }
  });
}
