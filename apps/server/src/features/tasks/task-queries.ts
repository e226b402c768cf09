import type { Task } from '@logbook/domain';
import { matchAny } from '../../database/match-any';
import type { Database } from '../../database/tables';

/** Returns the stored rows, in which a reopened task still has its last `doneAt` and `doneBy`. */
export function listTaskRows(database: Database, companyId: string, ids: string[]): Promise<Task[]> {
  return database
    .selectFrom('tasks')
    .select(['id', 'projectId', 'title', 'description', 'assigneeUid', 'dueDate', 'photoId'])
    .select(['status', 'createdBy', 'createdAt', 'doneAt', 'doneBy'])
    .where('companyId', '=', companyId)
    .where('id', '=', matchAny(ids))
    .execute();
}

export async function insertTask(database: Database, companyId: string, task: Task): Promise<void> {
  await database
    .insertInto('tasks')
    .values({ ...task, companyId })
    .execute();
}

export async function updateTaskRow(
  database: Database,
  companyId: string,
  { id, ...changes }: Partial<Task> & { id: string },
): Promise<void> {
  await database.updateTable('tasks').set(changes).where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function deleteTaskRow(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('tasks').where('companyId', '=', companyId).where('id', '=', id).execute();
}
