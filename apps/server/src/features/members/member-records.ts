import { getCompanyScopeId, hasRole, type Membership } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { listMembers } from './member-queries';

export const memberRecordSource: RecordSource<'member'> = {
  minimumRole: 'worker',
  listByIds: listMembers,
  getId: (member) => member.uid,
  filterFields: (member, caller) =>
    hasRole(caller, 'owner') ? member : { ...member, hourlyRate: undefined, inviteCode: undefined },
};

export function createMemberChange({ companyId, uid }: Membership): Change {
  return { scopeId: getCompanyScopeId(companyId), recordType: 'member', recordId: uid };
}
