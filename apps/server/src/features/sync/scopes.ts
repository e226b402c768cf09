import {
  canReadProject,
  getAttendanceScopeId,
  getCompanyScopeId,
  getProjectScopeId,
  type Project,
} from '@logbook/domain';
import type { Database } from '../../database/tables';
import type { Caller, RecordKey } from '../../database/write-context';
import { listOpenShifts } from '../attendance/shift-queries';
import { listMembers } from '../members/member-queries';
import { listProjects } from '../projects/project-queries';

export interface Scope {
  id: string;
  canRead: (caller: Caller) => boolean;
  /** Returns the records of a reset page: those that check-in needs. */
  listResetKeys: (database: Database, caller: Caller) => Promise<RecordKey[]>;
}

function createCompanyScope(companyId: string): Scope {
  return {
    id: getCompanyScopeId(companyId),
    canRead: () => true,
    async listResetKeys(database) {
      const members = await listMembers(database, companyId);
      const memberKeys = members.map((member): RecordKey => ({ recordType: 'member', recordId: member.uid }));
      return [{ recordType: 'company', recordId: companyId }, ...memberKeys];
    },
  };
}

function createAttendanceScope(companyId: string): Scope {
  return {
    id: getAttendanceScopeId(companyId),
    canRead: () => true,
    async listResetKeys(database, caller) {
      const openShifts = await listOpenShifts(database, caller);
      return openShifts.map((shift) => ({ recordType: 'shift', recordId: shift.id }));
    },
  };
}

function createProjectScope(project: Project): Scope {
  return {
    id: getProjectScopeId(project.id),
    canRead: (caller) => canReadProject(caller, project),
    listResetKeys: () => Promise.resolve([{ recordType: 'project', recordId: project.id }]),
  };
}

/** Returns every scope of `companyId`, in the order in which a phone should pull them. */
export async function listScopes(database: Database, companyId: string): Promise<Scope[]> {
  const projects = await listProjects(database, companyId);
  return [createCompanyScope(companyId), createAttendanceScope(companyId), ...projects.map(createProjectScope)];
}
