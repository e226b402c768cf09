import { type AbsenceInput, type AbsenceKey, getAttendanceScopeId } from '@logbook/domain';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { listAbsences } from './absence-queries';

export type AbsenceValues = Omit<AbsenceInput, keyof AbsenceKey>;

/** Creates one absence for each of `uids`. If some of them are already absent, it creates none and returns those. */
export function createAbsences(
  runtime: MemberRuntime,
  uids: string[],
  values: AbsenceValues,
): Promise<{ conflictingUids: string[] }> {
  const scopeId = getAttendanceScopeId(runtime.companyId);
  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const storedAbsences = await listAbsences(transaction, runtime.companyId, values);
    const conflictingUids = uids.filter((uid) => storedAbsences.some((absence) => absence.uid === uid));
    if (conflictingUids.length > 0) return { conflictingUids };

    for (const uid of uids) {
      const input = { ...values, uid, id: runtime.services.createId() };
      const data = { ...input, createdBy: runtime.uid };
      await enqueueCommand({
        name: 'createAbsence',
        input,
        patches: [{ type: 'absence', id: input.id, scopeId, operation: 'create', data }],
      });
    }
    return { conflictingUids };
  });
}

export function deleteAbsence(runtime: MemberRuntime, { uid, id }: AbsenceKey): Promise<void> {
  const scopeId = getAttendanceScopeId(runtime.companyId);
  return runtime.runAction(({ enqueueCommand }) =>
    enqueueCommand({
      name: 'deleteAbsence',
      input: { uid, id },
      patches: [{ type: 'absence', id, scopeId, operation: 'delete', data: null }],
    }),
  );
}
