import {
  type EntityByType,
  getAttendanceScopeId,
  getCompanyScopeId,
  getProjectScopeId,
  type RecordType,
  type SyncRecord,
} from '@logbook/domain';
import { COMPANY_ID } from './test-entities';

export type TestRecords = { [Type in RecordType]?: EntityByType[Type][] };

type ScopedRecord = SyncRecord & { scopeId: string };

const KEY_FUNCTIONS: { [Type in RecordType]: (entity: EntityByType[Type]) => { id: string; scopeId: string } } = {
  company: ({ id }) => ({ id, scopeId: getCompanyScopeId(COMPANY_ID) }),
  member: ({ uid }) => ({ id: uid, scopeId: getCompanyScopeId(COMPANY_ID) }),
  tool: ({ id }) => ({ id, scopeId: getCompanyScopeId(COMPANY_ID) }),
  toolMove: ({ id }) => ({ id, scopeId: getCompanyScopeId(COMPANY_ID) }),
  project: ({ id }) => ({ id, scopeId: getProjectScopeId(id) }),
  shift: ({ id }) => ({ id, scopeId: getAttendanceScopeId(COMPANY_ID) }),
  absence: ({ id }) => ({ id, scopeId: getAttendanceScopeId(COMPANY_ID) }),
  materialMove: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
  photo: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
  task: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
  message: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
  projectDetails: ({ id }) => ({ id, scopeId: getProjectScopeId(id) }),
  daySignature: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
  logEntry: ({ id, projectId }) => ({ id, scopeId: getProjectScopeId(projectId) }),
};

function createScopedRecord<Type extends RecordType>(type: Type, data: EntityByType[Type]): ScopedRecord {
  return { ...KEY_FUNCTIONS[type](data), type, data } as ScopedRecord;
}

export function listScopedRecords(records: TestRecords): ScopedRecord[] {
  const types = Object.keys(records) as RecordType[];
  return types.flatMap((type) => records[type]?.map((entity) => createScopedRecord(type, entity)) ?? []);
}
