import { ApiError, type CheckInInput, createOpenShift, getLocalDay } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { getCompany } from '../company/company-queries';
import { getProjectForNewShift } from '../projects/get-writable-project';
import { getRecalculationRange, recalculateShifts } from './recalculate-shifts';
import { saveRecalculatedShifts } from './save-recalculated-shifts';
import { hasClockSkew, setFlags } from './shift-flags';
import { listMemberShifts } from './shift-queries';

/** Stores the shift even when the caller has an open one, because refusing it would lose work recorded offline. */
export async function checkIn(context: WriteContext, input: CheckInInput): Promise<void> {
  const { database, caller } = context;
  const project = await getProjectForNewShift(context, input.projectId);
  const day = getLocalDay(input.inAt);
  const storedShifts = await listMemberShifts(database, caller, getRecalculationRange(day));

  const sameIdShift = storedShifts.find((shift) => shift.id === input.id);
  if (sameIdShift?.inAt === input.inAt && sameIdShift.projectId === input.projectId) return;
  if (sameIdShift) throw new ApiError('id_conflict', `shift ${input.id} exists with another inAt or projectId`);

  // One formula covers a member's whole day, so a further shift keeps the rules of that day.
  const rules =
    storedShifts.find((shift) => shift.day === day)?.rules ?? (await getCompany(database, caller.companyId));
  const openShift = setFlags(createOpenShift(input, { uid: caller.uid, project, rules }), {
    clock_skew: hasClockSkew(context, input.inAt),
  });
  await saveRecalculatedShifts(context, storedShifts, recalculateShifts([...storedShifts, openShift], day));
}
