import { getProjectScopeId, type Task, type TaskStatus } from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { useToday } from '../../data/use-now';
import { useRecord } from '../../data/use-record';
import type { Local } from '../../database/record-queries';
import { getTaskListing, listTodayTasks, listUnfinishedTaskCounts, type TaskListing } from './task-lists';

export function useTaskListing(projectId: string, status: TaskStatus, limit: number): UseQueryResult<TaskListing> {
  return useLocalQuery({
    key: ['taskListing', projectId, status, limit],
    topics: ['task'],
    read: (database) => getTaskListing(database, { projectId, status, limit }),
    keepsPreviousResult: true,
  });
}

/** The data is `null` for a deleted task. */
export function useTask(taskId: string): UseQueryResult<Local<Task> | null> {
  return useRecord('task', taskId);
}

export function useTodayTasks(): UseQueryResult<Local<Task>[]> {
  const { uid } = useRuntime();
  const today = useToday();
  return useLocalQuery({
    key: ['todayTasks', today],
    topics: ['task', 'project'],
    read: (database) => listTodayTasks(database, uid, today),
  });
}

export function useUnfinishedTaskCount(projectId: string): number {
  const { data: counts } = useLocalQuery({
    key: ['unfinishedTaskCounts'],
    topics: ['task'],
    read: listUnfinishedTaskCounts,
  });
  return counts?.find(({ scopeId }) => scopeId === getProjectScopeId(projectId))?.taskCount ?? 0;
}
