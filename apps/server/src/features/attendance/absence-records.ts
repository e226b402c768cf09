import { type AbsenceKey, getAttendanceScopeId } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { listAbsencesByIds } from './absence-queries';

export const absenceRecordSource: RecordSource<'absence'> = {
  minimumRole: 'manager',
  listByIds: listAbsencesByIds,
  getId: (absence) => absence.id,
};

export function createAbsenceChange(companyId: string, { id, uid }: AbsenceKey): Change {
  return { scopeId: getAttendanceScopeId(companyId), recordType: 'absence', recordId: id, subjectUid: uid };
}
