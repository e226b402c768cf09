import { getAttendanceScopeId, type Shift } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { listShiftsByIds } from './shift-queries';

export const shiftRecordSource: RecordSource<'shift'> = {
  minimumRole: 'manager',
  listByIds: listShiftsByIds,
  getId: (shift) => shift.id,
  // An off-site position is often the member's home.
  filterFields: (shift, caller) =>
    shift.inOnSite || shift.uid === caller.uid ? shift : { ...shift, inLat: null, inLng: null },
};

export function createShiftChange(companyId: string, shift: Pick<Shift, 'id' | 'uid'>): Change {
  return { scopeId: getAttendanceScopeId(companyId), recordType: 'shift', recordId: shift.id, subjectUid: shift.uid };
}
