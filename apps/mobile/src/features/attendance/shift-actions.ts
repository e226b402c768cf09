import {
  calculateShiftHours,
  type CheckInInput,
  type CheckOutInput,
  createCheckOutFields,
  createOpenShift,
  getAttendanceScopeId,
  type Project,
  type Shift,
  type WorkRules,
} from '@logbook/domain';
import { upsertLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-queries';
import type { MemberRuntime } from '../../sync/member-runtime';
import { findOpenShift } from './shift-queries';

interface CheckIn extends Pick<CheckInInput, 'inAt' | 'fix'> {
  project: Project;
  rules: WorkRules;
}

/** Returns the open shift. When one exists already, as after a double tap, nothing is written. */
export function checkIn(runtime: MemberRuntime, { project, rules, inAt, fix }: CheckIn): Promise<Shift> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const existingShift = await findOpenShift(transaction, runtime);
    if (existingShift) return existingShift;

    const input = { id: runtime.services.createId(), projectId: project.id, inAt, fix };
    const shift = createOpenShift(input, { uid: runtime.uid, project, rules });
    await enqueueCommand({
      name: 'checkIn',
      input,
      patches: [
        {
          type: 'shift',
          id: shift.id,
          scopeId: getAttendanceScopeId(runtime.companyId),
          operation: 'create',
          data: shift,
        },
      ],
    });
    return shift;
  });
}

/** Closes the member's open shift, if any. */
export function checkOut(runtime: MemberRuntime, { outAt, fix }: Pick<CheckOutInput, 'outAt' | 'fix'>): Promise<void> {
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const shift = await findOpenShift(transaction, runtime);
    if (!shift) return;

    const input = { id: shift.id, projectId: shift.projectId, outAt, fix };
    // The project is absent when the member was removed from it during the shift.
    const project = await findRecord(transaction, 'project', shift.projectId);
    const data: Partial<Shift> = {
      ...(project ? createCheckOutFields(input, project) : { outAt }),
      ...calculateShiftHours({ inAt: shift.inAt, outAt }, shift.rules),
      status: 'closed',
    };
    await enqueueCommand({
      name: 'checkOut',
      input,
      patches: [
        { type: 'shift', id: shift.id, scopeId: getAttendanceScopeId(runtime.companyId), operation: 'update', data },
      ],
    });
  });
}

export function selectCurrentProject({ store, services }: MemberRuntime, projectId: string): Promise<void> {
  return store.runWrite((write) =>
    upsertLocalValue(write, 'projectSelection', { projectId, selectedAt: services.clock.getNow() }),
  );
}
