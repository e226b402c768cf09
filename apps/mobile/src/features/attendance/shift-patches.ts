import { getAttendanceScopeId, recalculateShifts, type Shift } from '@logbook/domain';
import type { Database } from '../../database/tables';
import { pickChangedFields } from '../../sync/pick-changed-fields';
import type { RecordPatch } from '../../sync/rebuild-record';
import { listRelatedShifts } from './shift-queries';

/** Returns the patches that save `changedShift` and recalculate the member's related shifts, as the server will. */
export async function createShiftPatches(
  database: Database,
  companyId: string,
  changedShift: Shift,
): Promise<RecordPatch[]> {
  const storedShifts = await listRelatedShifts(database, companyId, changedShift);

  return recalculateShifts(storedShifts, changedShift).flatMap((shift): RecordPatch[] => {
    const key = { type: 'shift', id: shift.id, scopeId: getAttendanceScopeId(companyId) } as const;
    const storedShift = storedShifts.find(({ id }) => id === shift.id);
    if (!storedShift) return [{ ...key, operation: 'create', data: shift }];

    const data = pickChangedFields(storedShift, shift);
    return Object.keys(data).length > 0 ? [{ ...key, operation: 'update', data }] : [];
  });
}
