import { getCompanyScopeId, hasRole } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Change } from '../../database/write-context';
import { getCompany } from './company-queries';

export const companyRecordSource: RecordSource<'company'> = {
  minimumRole: 'worker',
  listByIds: async (database, companyId) => [await getCompany(database, companyId)],
  getId: (company) => company.id,
  filterFields: (company, caller) => (hasRole(caller, 'owner') ? company : { ...company, inviteCode: undefined }),
};

export function createCompanyChange(companyId: string): Change {
  return { scopeId: getCompanyScopeId(companyId), recordType: 'company', recordId: companyId };
}
