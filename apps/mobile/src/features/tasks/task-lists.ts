import {
  type Day,
  getInstantAtLocalTime,
  getProjectScopeId,
  isTaskForDay,
  type Task,
  type TaskStatus,
} from '@logbook/domain';
import { sql } from 'kysely';
import { listRecords, type Local, readEntities, selectField, selectRecords } from '../../database/record-queries';
import { getDoneTaskSortKey, getUnfinishedTaskSortKey } from '../../database/sort-keys';
import type { Database } from '../../database/tables';

export interface TaskListing {
  tasks: Local<Task>[];
  /** The totals of the project. */
  counts: Record<TaskStatus, number>;
}

const TASK_COUNT = sql<number>`count(*)`.as('taskCount');

async function countTasks(database: Database, scopeId: string, status: TaskStatus): Promise<number> {
  const query = selectRecords(database, 'task', { scopeId, fields: { status } });
  return (await query.select(TASK_COUNT).executeTakeFirstOrThrow()).taskCount;
}

/** Reads up to `limit` tasks with `status`: unfinished ones by due date, and done ones from the latest. */
export async function getTaskListing(
  database: Database,
  { projectId, status, limit }: { projectId: string; status: TaskStatus; limit: number },
): Promise<TaskListing> {
  const scopeId = getProjectScopeId(projectId);
  const order = status === 'done' ? 'desc' : 'asc';
  return {
    tasks: await listRecords(database, 'task', { scopeId, fields: { status }, order, limit }),
    counts: {
      open: await countTasks(database, scopeId, 'open'),
      in_progress: await countTasks(database, scopeId, 'in_progress'),
      done: await countTasks(database, scopeId, 'done'),
    },
  };
}

/** Lists the tasks of member `uid` for `today` in active projects. It reads no task that was finished earlier. */
export async function listTodayTasks(database: Database, uid: string, today: Day): Promise<Local<Task>[]> {
  const activeScopeIds = selectRecords(database, 'project', { fields: { status: 'active' } }).select('scopeId');
  const query = selectRecords(database, 'task', { fields: { assigneeUid: uid } })
    .where('sortKey', '>=', getDoneTaskSortKey(getInstantAtLocalTime(today, 0)))
    // The unary plus keeps SQLite on the assignee index.
    .where(sql`+scope_id`, 'in', activeScopeIds);
  const tasks = (await readEntities<Task>(query)).filter((task) => isTaskForDay(task, today));
  // A task keeps its position when it is finished, so that the next tap does not hit another row.
  return tasks.sort((left, right) => (getUnfinishedTaskSortKey(left) < getUnfinishedTaskSortKey(right) ? -1 : 1));
}

/** Counts the open and started tasks of each project scope that has any. */
export function listUnfinishedTaskCounts(database: Database): Promise<{ scopeId: string; taskCount: number }[]> {
  return (
    selectRecords(database, 'task')
      .select(['scopeId', TASK_COUNT])
      .where(selectField('status'), 'in', ['open', 'in_progress'])
      // The unary plus keeps SQLite on the status index, which skips the done tasks.
      .groupBy(sql`+scope_id`)
      .execute()
  );
}
