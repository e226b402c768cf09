import { isCheckOutForgotten, type Membership, type Project, type Shift } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useClock } from '../../data/use-now';
import { findLocalValue } from '../../database/local-values';
import type { Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listProjects } from '../projects/project-queries';
import { findLatestShift, listMemberOpenShifts } from './shift-queries';

export interface WorkStatus {
  /** Oldest first. */
  openShifts: Local<Shift>[];
  activeProjects: Project[];
  /** The project that the member last chose or worked on, or else the active one that started first. */
  currentProject: Project | undefined;
}

interface CurrentShifts {
  runningShift: Local<Shift> | undefined;
  forgottenShift: Shift | undefined;
}

/** Unlike the first project by name, the result does not change when a project with a later start is created. */
function findOldestProject(projects: Project[]): Project | undefined {
  return [...projects].sort((left, right) => left.startDate.localeCompare(right.startDate))[0];
}

export async function getWorkStatus(database: Database, membership: Membership): Promise<WorkStatus> {
  const activeProjects = (await listProjects(database)).filter((project) => project.status === 'active');
  const openShifts = await listMemberOpenShifts(database, membership);
  const latestShift = await findLatestShift(database, membership);
  const selection = await findLocalValue(database, 'projectSelection');

  const isSelectionNewer = selection !== undefined && (!latestShift || selection.selectedAt > latestShift.inAt);
  const projectId = (isSelectionNewer ? selection : latestShift)?.projectId;
  const currentProject =
    activeProjects.find((project) => project.id === projectId) ?? findOldestProject(activeProjects);
  return { openShifts, activeProjects, currentProject };
}

export function useWorkStatus(): UseQueryResult<WorkStatus> {
  const runtime = useRuntime();
  return useLocalQuery({
    key: ['workStatus'],
    topics: ['project', 'shift', 'localValue'],
    read: (database) => getWorkStatus(database, runtime),
  });
}

/** Returns the latest running and the latest forgotten one of `openShifts`. Re-renders when a shift passes 16 h. */
export function useCurrentShifts(openShifts: Local<Shift>[]): CurrentShifts {
  const forgottenCount = useClock((now) => openShifts.filter((shift) => isCheckOutForgotten(shift, now)).length);
  return { runningShift: openShifts.slice(forgottenCount).at(-1), forgottenShift: openShifts[forgottenCount - 1] };
}
