import type { Member } from '../members/member';
import { hasRole } from '../members/permissions';
import type { Day } from '../time/day';
import { getLocalDay, type Instant } from '../time/local-time';

export const TASK_STATUSES = ['open', 'in_progress', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export interface TaskKey {
  projectId: string;
  id: string;
}

/** The fields of the task editor. */
export interface TaskFields {
  title: string;
  description: string | null;
  assigneeUid: string | null;
  dueDate: Day | null;
  photoId: string | null;
}

export interface Task extends TaskKey, TaskFields {
  status: TaskStatus;
  createdBy: string;
  createdAt: Instant;
  /** `doneAt` and `doneBy` are `null` unless `status` is `done`. */
  doneAt: Instant | null;
  doneBy: string | null;
}

export function createOpenTask(input: TaskKey & TaskFields, createdBy: string, createdAt: Instant): Task {
  return { ...input, status: 'open', createdBy, createdAt, doneAt: null, doneBy: null };
}

export function canChangeTaskStatus(member: Pick<Member, 'uid' | 'role'>, task: Pick<Task, 'assigneeUid'>): boolean {
  return hasRole(member, 'manager') || task.assigneeUid === member.uid;
}

export function isTaskOverdue({ status, dueDate }: Pick<Task, 'status' | 'dueDate'>, today: Day): boolean {
  return status !== 'done' && dueDate !== null && dueDate < today;
}

/** Returns whether `task` was finished on `day`, or is unfinished and either started, undated or due by `day`. */
export function isTaskForDay(task: Pick<Task, 'status' | 'dueDate' | 'doneAt'>, day: Day): boolean {
  if (task.doneAt !== null) return getLocalDay(task.doneAt) === day;
  return task.status === 'in_progress' || task.dueDate === null || task.dueDate <= day;
}
