import type { Membership, Project, Shift } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findLocalValue } from '../../database/local-values';
import type { Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listProjects } from '../projects/project-queries';
import { findLatestShift, findOpenShift } from './shift-queries';

export interface WorkStatus {
  openShift: Local<Shift> | undefined;
  activeProjects: Project[];
  /** The project that the member last chose or worked on, or else their first active one. */
  currentProject: Project | undefined;
}

async function getWorkStatus(database: Database, membership: Membership): Promise<WorkStatus> {
  const activeProjects = (await listProjects(database)).filter((project) => project.status === 'active');
  const openShift = await findOpenShift(database, membership);
  const latestShift = await findLatestShift(database, membership);
  const selection = await findLocalValue(database, 'projectSelection');

  const isSelectionNewer = selection !== undefined && (!latestShift || selection.selectedAt > latestShift.inAt);
  const projectId = (openShift ?? (isSelectionNewer ? selection : latestShift))?.projectId;
  const currentProject = activeProjects.find((project) => project.id === projectId) ?? activeProjects[0];
  return { openShift, activeProjects, currentProject };
}

export function useWorkStatus(): UseQueryResult<WorkStatus> {
  const runtime = useRuntime();
  return useLocalQuery({
    key: ['workStatus'],
    topics: ['project', 'shift', 'localValue'],
    read: (database) => getWorkStatus(database, runtime),
  });
}
